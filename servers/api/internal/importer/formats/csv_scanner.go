package formats

import (
	"bufio"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
)

// maxRowLength keeps an unclosed quote from pulling the rest of a file into memory.
const maxRowLength = 1 << 20

var errRowTooLong = errors.New("row is too long")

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

func newRowScanner(text *bufio.Reader, columnMapping map[string]string) (*rowScanner, error) {
	prefix, err := text.Peek(readBufferSize)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, classifyReadError(err)
	}
	if slices.Contains(prefix, '\r') && !slices.Contains(prefix, '\n') {
		return newRowScanner(convertCarriageReturns(text), columnMapping)
	}
	header, err := findHeader(string(prefix), columnMapping)
	if err != nil {
		return nil, err
	}
	if _, err := text.Discard(header.byteOffset); err != nil {
		return nil, classifyReadError(err)
	}
	source := &rowLimitReader{source: text}
	return &rowScanner{header: header, source: source, reader: newCSVReader(source, header.separator)}, nil
}

// convertCarriageReturns reads Excel's "CSV (Macintosh)", whose lines end in a lone carriage return.
func convertCarriageReturns(text io.Reader) *bufio.Reader {
	return bufio.NewReaderSize(transform.NewReader(text, runes.Map(func(character rune) rune {
		if character == '\r' {
			return '\n'
		}
		return character
	})), readBufferSize)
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
		return nil, newInvalidFileError("the row after line %d exceeds %d bytes; check it for an unclosed quote", s.lineNumber, maxRowLength)
	default:
		return nil, classifyReadError(err)
	}
}

// checkLastRow detects a file that ends within a row. Some programs omit trailing empty cells, so
// a short last row is only suspect when it lacks a line break and all other rows are complete.
func (s *rowScanner) checkLastRow() error {
	if s.cellCount < len(s.header.cells) && s.shortRowCount == 1 && !s.endsWithLineBreak() {
		return newInvalidFileError("the file is truncated: line %d ends after %d of %d cells", s.lineNumber, s.cellCount, len(s.header.cells))
	}
	return nil
}

func (s *rowScanner) endsWithLineBreak() bool {
	return s.source.lastByte == '\n'
}

func isEmptyRow(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}

// rowLimitReader fails when rowLength, which its user resets for each row, exceeds maxRowLength.
type rowLimitReader struct {
	source    io.Reader
	rowLength int
	lastByte  byte
}

func (r *rowLimitReader) Read(buffer []byte) (int, error) {
	if r.rowLength > maxRowLength {
		return 0, errRowTooLong
	}
	count, err := r.source.Read(buffer)
	if count > 0 {
		r.rowLength += count
		r.lastByte = buffer[count-1]
	}
	return count, err
}
