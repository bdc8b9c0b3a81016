package formats

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
)

// ReadFile streams the file at path into sink. It recognizes OpenStreetMap PBF, Overpass JSON,
// GeoJSON and CSV, each optionally gzipped, by their content. After an error, the caller must
// discard what sink has received, because a truncated file is only detected at its end.
func ReadFile(ctx context.Context, path string, options Options, sink Sink) (FileInfo, error) {
	file, err := newInputFile(path, options.OnProgress)
	if err != nil {
		return FileInfo{}, err
	}
	prefix, err := readPrefix(ctx, file)
	if err != nil {
		return FileInfo{}, err
	}

	output := &emitter{sink: sink}
	attribution := OpenStreetMapAttribution
	text := bytes.TrimLeft(prefix, "\ufeff \t\r\n")
	switch {
	case len(text) == 0:
		err = newInvalidFileError("the file is empty")
	case isPBF(prefix):
		err = readPBF(ctx, file, output)
	case text[0] == '{':
		err = readJSON(ctx, file, output)
	case text[0] == '<':
		err = newInvalidFileError("the file is XML or HTML; expected .osm.pbf, Overpass JSON ([out:json]), GeoJSON or CSV")
	case bytes.HasPrefix(prefix, []byte("PK\x03\x04")):
		err = newInvalidFileError("the file is a workbook or a ZIP archive; save it as CSV UTF-8, or unpack it")
	default:
		attribution = ""
		err = readCSV(ctx, file, options.ColumnMapping, output)
	}
	if err != nil {
		return FileInfo{}, err
	}
	file.onProgress(1)
	return FileInfo{Attribution: attribution, Warnings: output.listWarnings()}, nil
}

func readPrefix(ctx context.Context, file *inputFile) ([]byte, error) {
	const prefixLength = 1024
	stream, err := file.openStream(ctx)
	if err != nil {
		return nil, err
	}
	defer stream.Close()
	prefix, err := io.ReadAll(io.LimitReader(stream, prefixLength))
	file.readByteCount.Store(0)
	return prefix, classifyReadError(err)
}

func newInvalidFileError(format string, arguments ...any) error {
	return fmt.Errorf("%w: %s", ErrInvalidFile, fmt.Sprintf(format, arguments...))
}

// isAnyError reports whether err wraps one of targets.
func isAnyError(err error, targets ...error) bool {
	for _, target := range targets {
		if errors.Is(err, target) {
			return true
		}
	}
	return false
}
