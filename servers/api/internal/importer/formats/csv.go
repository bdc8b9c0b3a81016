package formats

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
)

func readCSV(ctx context.Context, file *inputFile, columnMapping map[string]string, output *emitter) error {
	stream, err := file.openText(ctx)
	if err != nil {
		return err
	}
	defer stream.Close()
	scanner, err := newRowScanner(stream.Reader, columnMapping)
	if err != nil {
		return err
	}
	if ignored := scanner.header.listIgnoredHeaders(); len(ignored) > 0 {
		output.info.Warnings = append(output.info.Warnings, fmt.Sprintf("These columns were ignored: %s.", strings.Join(ignored, ", ")))
	}

	converter := rowConverter{fieldParser: &output.fieldParser, header: &scanner.header}
	for {
		cells, reason, err := scanner.readRow()
		if errors.Is(err, io.EOF) {
			output.info.MayBeTruncated = !scanner.endsWithLineBreak()
			return scanner.checkLastRow()
		}
		if err != nil {
			return err
		}
		var record Record
		if reason == nil {
			record, reason = converter.convertRow(cells)
		}
		if reason != nil {
			output.skipRecord(fmt.Sprintf("line %d", scanner.lineNumber), reason)
		} else if err := output.sink.AddRecord(record); err != nil {
			return err
		}
		file.reportProgress()
	}
}
