package formats

import (
	"errors"
	"slices"

	"saybite/internal/hours"
)

// fieldParser parses the optional fields, in which an unsupported value does not cost the record.
type fieldParser struct {
	ignoredFields []ignoredField
}

// ignoredField counts the unsupported values of one field.
type ignoredField struct {
	name       string
	valueCount int
	firstValue string
}

// parseHours returns no schedule for an unsupported value, and rejects a place that never opens.
func (p *fieldParser) parseHours(value string) (hours.Schedule, *rejection) {
	if value == "" {
		return nil, nil
	}
	schedule, err := hours.Parse(value)
	if errors.Is(err, hours.ErrAlwaysClosed) {
		return nil, newRejection(CauseDisused, "opening_hours", value, "at least one open day")
	}
	if err != nil {
		p.ignoreValue("opening_hours", value)
	}
	return schedule, nil
}

// parseOptionalText applies normalize, which returns "" for an unsupported value.
func (p *fieldParser) parseOptionalText(fieldName, value string, normalize func(string) string) string {
	if value == "" {
		return ""
	}
	normalized := normalize(value)
	if normalized == "" {
		p.ignoreValue(fieldName, value)
	}
	return normalized
}

func (p *fieldParser) ignoreValue(fieldName, value string) {
	index := slices.IndexFunc(p.ignoredFields, func(field ignoredField) bool { return field.name == fieldName })
	if index < 0 {
		index = len(p.ignoredFields)
		p.ignoredFields = append(p.ignoredFields, ignoredField{name: fieldName, firstValue: cleanText(value)})
	}
	p.ignoredFields[index].valueCount++
}
