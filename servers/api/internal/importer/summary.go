package importer

import (
	"slices"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"saybite/internal/importer/formats"
)

const maxExamplesPerCause = 10

// venueTypes are the record types that say nothing about the food.
var venueTypes = []string{"restaurant", "fast_food", "food_court", "cafe", "bar", "pub", "biergarten"}

// printer formats numbers with thousands separators.
var printer = message.NewPrinter(language.English)

// Summary describes a finished import. Its String method returns the report for an operator.
type Summary struct {
	Dataset string
	// RecordCount counts the restaurant records that were imported.
	RecordCount int
	// MergedCount counts those of them that joined a place which another record already gives.
	MergedCount int
	// PlaceCount counts the places that have a record of the dataset. The next three count among them.
	PlaceCount       int
	WithHoursCount   int
	WithCuisineCount int
	WithRatingCount  int
	LandmarkCount    int
	// PreviousRecordCount is 0 unless the import replaced a dataset of the same name.
	PreviousRecordCount int
	// RemovedCount counts the records of that dataset whose name the file no longer has in their tile.
	RemovedCount    int
	IsSampleRemoved bool
	// IsSampleIgnored is true when a sample was not imported, because the database has real data.
	IsSampleIgnored bool
	Skipped         []SkippedGroup
	Warnings        []string
}

// SkippedGroup counts the records that were skipped for one cause.
type SkippedGroup struct {
	Cause string
	Count int
	// Examples holds the positions of the first records, each with its invalid value.
	Examples []string
}

func (s *Summary) addSkippedRecord(skipped formats.SkippedRecord) {
	index := slices.IndexFunc(s.Skipped, func(group SkippedGroup) bool { return group.Cause == string(skipped.Cause) })
	if index < 0 {
		index = len(s.Skipped)
		s.Skipped = append(s.Skipped, SkippedGroup{Cause: string(skipped.Cause)})
	}
	group := &s.Skipped[index]
	group.Count++
	if len(group.Examples) < maxExamplesPerCause {
		group.Examples = append(group.Examples, strings.TrimSuffix(skipped.Position+": "+skipped.Detail, ": "))
	}
}

// addRestaurant counts r if the dataset contributes to it, and returns the number of its records
// that come from the dataset.
func (s *Summary) addRestaurant(r restaurant, datasetID int32) int {
	recordCount := 0
	for _, source := range r.sources {
		if source.dataset.ID == datasetID {
			recordCount++
		}
	}
	if recordCount == 0 {
		return 0
	}
	s.PlaceCount++
	s.MergedCount += min(recordCount, len(r.sources)-1)
	if len(r.Hours) > 0 {
		s.WithHoursCount++
	}
	if slices.ContainsFunc(r.Types, func(recordType string) bool { return !slices.Contains(venueTypes, recordType) }) {
		s.WithCuisineCount++
	}
	if r.Rating != nil {
		s.WithRatingCount++
	}
	return recordCount
}

// String returns the report as lines of plain text.
func (s Summary) String() string {
	if s.IsSampleIgnored {
		return "The sample dataset was not imported, because the database has real data.\n"
	}
	report := printer.Sprintf("Imported dataset %q.\n", s.Dataset)
	if s.IsSampleRemoved {
		report += "It replaces the sample dataset.\n"
	}
	report += formatCount("Records imported", s.RecordCount)
	if s.PreviousRecordCount > 0 {
		report += formatCount("Records before", s.PreviousRecordCount) + formatCount("Removed or renamed", s.RemovedCount)
	}
	report += formatCount("Records merged", s.MergedCount) +
		formatCount("Places", s.PlaceCount) +
		s.formatShare("  with hours", s.WithHoursCount) +
		s.formatShare("  with a cuisine", s.WithCuisineCount) +
		s.formatShare("  with a rating", s.WithRatingCount) +
		formatCount("Landmarks", s.LandmarkCount) +
		s.formatSkipped()
	for _, warning := range s.Warnings {
		report += "Warning: " + warning + "\n"
	}
	return report
}

func formatCount(label string, count int) string {
	return printer.Sprintf("  %-18s%10d\n", label, count)
}

func (s Summary) formatShare(label string, count int) string {
	return printer.Sprintf("  %-18s%10d  %3.0f%%\n", label, count, 100*float64(count)/float64(max(s.PlaceCount, 1)))
}

func (s Summary) formatSkipped() string {
	var report string
	for _, group := range s.Skipped {
		report += printer.Sprintf("Skipped %d (%s):\n", group.Count, group.Cause)
		for _, example := range group.Examples {
			report += "  " + example + "\n"
		}
		if omittedCount := group.Count - len(group.Examples); omittedCount > 0 {
			report += printer.Sprintf("  and %d more\n", omittedCount)
		}
	}
	return report
}
