package formats

import (
	"context"
	"fmt"
	"strings"
	"sync"
)

const (
	csvBatchSize = 1000
	// pendingBatchCount is the number of batches that convert in parallel while the sink is busy.
	pendingBatchCount = 4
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
		output.warnings = append(output.warnings, fmt.Sprintf("These columns were ignored: %s.", strings.Join(ignored, ", ")))
	}

	var queue []*csvBatch
	for {
		rows, err := scanner.readRows(csvBatchSize)
		if err != nil || len(rows)+len(queue) == 0 {
			return err
		}
		if len(rows) > 0 {
			queue = append(queue, startBatch(&scanner.header, rows))
		}
		if len(queue) > pendingBatchCount || len(rows) == 0 {
			if err := output.emitBatch(queue[0]); err != nil {
				return err
			}
			queue = queue[1:]
		}
		file.reportProgress()
	}
}

// csvBatch holds rows that convert on a goroutine of their own.
type csvBatch struct {
	rows       []csvRow
	records    []Record
	converter  rowConverter
	conversion sync.WaitGroup
}

func startBatch(header *csvHeader, rows []csvRow) *csvBatch {
	batch := &csvBatch{rows: rows, converter: rowConverter{header: header}}
	batch.conversion.Go(func() {
		batch.records = make([]Record, len(rows))
		for index, row := range rows {
			if row.reason == nil {
				batch.records[index], rows[index].reason = batch.converter.convertRow(row.cells)
			}
		}
	})
	return batch
}

func (e *emitter) emitBatch(batch *csvBatch) error {
	batch.conversion.Wait()
	for _, field := range batch.converter.ignoredFields {
		e.addIgnoredField(field)
	}
	for index, row := range batch.rows {
		if row.reason != nil {
			e.skipRecord(fmt.Sprintf("line %d", row.lineNumber), row.reason)
		} else if err := e.sink.AddRecord(batch.records[index]); err != nil {
			return err
		}
	}
	return nil
}
