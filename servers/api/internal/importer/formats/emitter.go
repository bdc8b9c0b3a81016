package formats

import (
	"errors"
	"fmt"
	"slices"

	"saybite/internal/hours"
)

// emitter applies the rules that all formats share, and passes the results to a Sink.
type emitter struct {
	sink          Sink
	warnings      []string
	ignoredFields []ignoredField
}

// ignoredField counts the unsupported values of one optional field.
type ignoredField struct {
	name       string
	valueCount int
	firstValue string
}

// rejection is a SkippedRecord whose position is not known yet.
type rejection struct {
	cause  SkipCause
	detail string
}

func newRejection(cause SkipCause, fieldName, value, expectation string) *rejection {
	return &rejection{cause, fmt.Sprintf("%s is %q; expected %s", fieldName, cleanText(value), expectation)}
}

func (e *emitter) skipRecord(position string, reason *rejection) {
	e.sink.AddSkippedRecord(SkippedRecord{Position: position, Cause: reason.cause, Detail: reason.detail})
}

// ignoreValue notes a value that leaves its field unknown without costing the whole record.
func (e *emitter) ignoreValue(fieldName, value string) {
	index := slices.IndexFunc(e.ignoredFields, func(field ignoredField) bool { return field.name == fieldName })
	if index < 0 {
		index = len(e.ignoredFields)
		e.ignoredFields = append(e.ignoredFields, ignoredField{name: fieldName, firstValue: cleanText(value)})
	}
	e.ignoredFields[index].valueCount++
}

func (e *emitter) listWarnings() []string {
	warnings := e.warnings
	for _, field := range e.ignoredFields {
		warnings = append(warnings,
			fmt.Sprintf("Unsupported %s values were ignored: %d, such as %q.", field.name, field.valueCount, field.firstValue))
	}
	return warnings
}

// parseHours returns no schedule for an unsupported value, and rejects a place that never opens.
func (e *emitter) parseHours(value string) (hours.Schedule, *rejection) {
	if value == "" {
		return nil, nil
	}
	schedule, err := hours.Parse(value)
	if errors.Is(err, hours.ErrAlwaysClosed) {
		return nil, newRejection(CauseDisused, "opening_hours", value, "at least one open day")
	}
	if err != nil {
		e.ignoreValue("opening_hours", value)
	}
	return schedule, nil
}

// parseOptionalText applies normalize, which returns "" for an unsupported value.
func (e *emitter) parseOptionalText(fieldName, value string, normalize func(string) string) string {
	if value == "" {
		return ""
	}
	normalized := normalize(value)
	if normalized == "" {
		e.ignoreValue(fieldName, value)
	}
	return normalized
}
