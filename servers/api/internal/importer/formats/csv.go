package formats

import (
	"bufio"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const (
	maximumTitleLineCount = 50
	// maximumRowLength keeps an unclosed quote from pulling the rest of a file into memory.
	maximumRowLength = 1 << 20
)

var errRowTooLong = errors.New("row is too long")

func readCSV(ctx context.Context, file *inputFile, columnMapping map[string]string, output *emitter) error {
	stream, err := file.openText(ctx)
	if err != nil {
		return err
	}
	defer stream.Close()
	rows, err := newRowScanner(stream, columnMapping)
	if err != nil {
		return err
	}
	if ignored := rows.header.listIgnoredHeaders(); len(ignored) > 0 {
		output.warnings = append(output.warnings, fmt.Sprintf("These columns were ignored: %s.", strings.Join(ignored, ", ")))
	}

	converter := newRowConverter(&rows.header, output)
	for {
		cells, reason, err := rows.readRow()
		if errors.Is(err, io.EOF) {
			return rows.checkLastRow()
		}
		if err != nil {
			return err
		}
		file.reportProgress()
		var record Record
		if reason == nil {
			record, reason = converter.convertRow(cells)
		}
		if reason != nil {
			output.skipRecord(fmt.Sprintf("line %d", rows.lineNumber), reason)
		} else if err := output.sink.AddRecord(record); err != nil {
			return err
		}
	}
}

// rowScanner streams the data rows of a CSV file.
type rowScanner struct {
	header csvHeader
	source *rowLimitReader
	reader *csv.Reader
	// lineNumber and cellCount describe the latest row.
	lineNumber int
	cellCount  int
	// shortRowCount counts the rows with fewer cells than the header.
	shortRowCount int
}

func newRowScanner(text io.Reader, columnMapping map[string]string) (*rowScanner, error) {
	buffered := bufio.NewReaderSize(text, readBufferSize)
	prefix, err := buffered.Peek(readBufferSize)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, classifyReadError(err)
	}
	header, err := findHeader(string(prefix), columnMapping)
	if err != nil {
		return nil, err
	}
	if _, err := buffered.Discard(header.byteOffset); err != nil {
		return nil, classifyReadError(err)
	}
	source := &rowLimitReader{source: buffered}
	reader := newCSVReader(source, header.separator)
	reader.ReuseRecord = true
	return &rowScanner{header: header, source: source, reader: reader}, nil
}

// readRow returns the next row that is neither empty nor the header, or the reason for skipping it.
func (s *rowScanner) readRow() ([]string, *rejection, error) {
	for {
		s.source.rowLength = 0
		cells, err := s.reader.Read()
		if err != nil {
			reason, err := s.classifyRowError(err)
			return nil, reason, err
		}
		line, _ := s.reader.FieldPos(0)
		s.lineNumber, s.cellCount = s.header.lineOffset+line, len(cells)
		headerCount := len(s.header.cells)
		switch {
		case isEmptyRow(cells) || slices.Equal(cells, s.header.cells):
			s.cellCount = headerCount
			continue
		case len(cells) < headerCount:
			s.shortRowCount++
		case !isEmptyRow(cells[headerCount:]):
			detail := fmt.Sprintf("the row has %d cells and the header %d; quote values that contain %q", len(cells), headerCount, s.header.separator)
			return nil, &rejection{CauseMalformedRow, detail}, nil
		}
		return cells, nil, nil
	}
}

// classifyRowError separates errors that cost one row from those that make later rows unreliable.
func (s *rowScanner) classifyRowError(err error) (*rejection, error) {
	parseError, isParseError := errors.AsType[*csv.ParseError](err)
	if isParseError {
		s.lineNumber = s.header.lineOffset + parseError.StartLine
	}
	switch {
	case errors.Is(err, io.EOF):
		return nil, err
	case errors.Is(err, csv.ErrBareQuote):
		return &rejection{CauseMalformedRow, `a value contains " but is not quoted`}, nil
	case isParseError:
		return nil, newInvalidFileError("a quoted value on line %d is not closed correctly; the file is truncated or malformed", s.lineNumber)
	case errors.Is(err, errRowTooLong):
		return nil, newInvalidFileError("the row after line %d exceeds %d bytes; check it for an unclosed quote", s.lineNumber, maximumRowLength)
	default:
		return nil, classifyReadError(err)
	}
}

// checkLastRow detects a file that ends within a row. Some programs omit trailing empty cells, so
// a short last row is only suspect when it lacks a line break and all other rows are complete.
func (s *rowScanner) checkLastRow() error {
	if s.cellCount < len(s.header.cells) && s.shortRowCount == 1 && s.source.lastByte != '\n' {
		return newInvalidFileError("the file is truncated: line %d ends after %d of %d cells", s.lineNumber, s.cellCount, len(s.header.cells))
	}
	return nil
}

func isEmptyRow(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}

// rowLimitReader fails when rowLength, which its user resets for each row, exceeds maximumRowLength.
type rowLimitReader struct {
	source    io.Reader
	rowLength int
	lastByte  byte
}

func (r *rowLimitReader) Read(buffer []byte) (int, error) {
	if r.rowLength > maximumRowLength {
		return 0, errRowTooLong
	}
	count, err := r.source.Read(buffer)
	if count > 0 {
		r.rowLength += count
		r.lastByte = buffer[count-1]
	}
	return count, err
}
