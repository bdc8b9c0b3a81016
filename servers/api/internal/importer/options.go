package importer

import (
	"errors"
	"fmt"
	"path/filepath"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxOptionLength = 200

// ErrInvalidOptions is wrapped by every error of Options.Validate.
var ErrInvalidOptions = errors.New("invalid import options")

// Options adjusts ImportFile. The zero value is valid.
type Options struct {
	// Dataset names the dataset to create or replace. The default is GetDefaultDatasetName.
	Dataset string
	// IsDefaultName is true when Dataset is the file's name instead of the operator's choice. Unrelated
	// files can share a name, so such an import may not remove most of a dataset's restaurants.
	IsDefaultName bool
	// Attribution is displayed with the dataset's places, after any credit that the format implies.
	Attribution string
	// IsSample marks fictional data. A sample is ignored when the database has real data, and any
	// other import removes it.
	IsSample bool
	// ColumnMapping maps a CSV column, such as "name", to the header that the file uses for it.
	ColumnMapping map[string]string
	// OnProgress runs on the goroutine that called ImportFile, and delays the import while it runs.
	OnProgress func(Progress)
}

// Phase is a step of an import.
type Phase string

// The phases of an import, in order. PhaseWaiting lasts until every earlier import has ended.
const (
	PhaseWaiting    Phase = "waiting"
	PhaseReading    Phase = "reading"
	PhaseIndexing   Phase = "indexing"
	PhaseOptimizing Phase = "optimizing"
)

// percentRangeByPhase approximates each phase's share of the duration.
var percentRangeByPhase = map[Phase]struct{ start, end float64 }{
	PhaseWaiting:    {0, 0},
	PhaseReading:    {0, 40},
	PhaseIndexing:   {40, 95},
	PhaseOptimizing: {95, 100},
}

// Progress is the state of a running import.
type Progress struct {
	Phase Phase
	// Percent covers the whole import. It goes from 0 to 100 and never decreases.
	Percent int
}

// GetDefaultDatasetName returns the file name of path without ".gz". It keeps the other extensions,
// so that the ratings in boston.csv do not replace the restaurants in boston.json.
func GetDefaultDatasetName(path string) string {
	return strings.TrimSuffix(filepath.Base(path), ".gz")
}

// Validate returns an error when Dataset or Attribution cannot be stored and displayed.
func (o Options) Validate() error {
	return errors.Join(validateText("dataset", o.Dataset), validateText("attribution", o.Attribution))
}

func validateText(name, value string) error {
	if length := utf8.RuneCountInString(value); length > maxOptionLength {
		return fmt.Errorf("%w: %s has %d characters, and the maximum is %d", ErrInvalidOptions, name, length, maxOptionLength)
	}
	if !utf8.ValidString(value) || strings.ContainsFunc(value, unicode.IsControl) {
		return fmt.Errorf("%w: %s %q must be UTF-8 without control characters", ErrInvalidOptions, name, value)
	}
	return nil
}

func (o Options) reportProgress(phase Phase, fraction float64) {
	if o.OnProgress != nil {
		percents := percentRangeByPhase[phase]
		o.OnProgress(Progress{Phase: phase, Percent: int(percents.start + min(fraction, 1)*(percents.end-percents.start))})
	}
}
