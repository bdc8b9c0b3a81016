package formats

import "fmt"

// emitter passes the content of a file to a Sink, and collects the facts about it.
type emitter struct {
	fieldParser
	sink Sink
	info FileInfo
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

func (e *emitter) buildFileInfo() FileInfo {
	info := e.info
	for _, field := range e.ignoredFields {
		info.Warnings = append(info.Warnings,
			fmt.Sprintf("Unsupported %s values were ignored: %d, such as %q.", field.name, field.valueCount, field.firstValue))
	}
	return info
}
