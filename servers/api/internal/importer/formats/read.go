package formats

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"regexp"

	"golang.org/x/text/encoding"
)

var jsonArrayPattern = regexp.MustCompile(`^\[\s*\{`)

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

	output := &emitter{sink: sink, info: FileInfo{Attribution: OpenStreetMapAttribution}}
	text := bytes.TrimLeft(prefix, byteOrderMark+" \t\r\n")
	switch {
	case len(text) == 0:
		err = newInvalidFileError("the file is empty")
	case isPBF(prefix):
		err = readPBF(ctx, file, prefix, output)
	case bytes.HasPrefix(prefix, []byte("PK\x03\x04")):
		err = newInvalidFileError("the file is a workbook or a ZIP archive; save it as CSV UTF-8, or unpack it")
	case bytes.Count(prefix, []byte{0}) > len(prefix)/4:
		// Without a byte-order mark, UTF-16 passes as UTF-8 in which every second byte is NUL.
		err = classifyReadError(encoding.ErrInvalidUTF8)
	case text[0] == '{':
		err = readJSON(ctx, file, output)
	case jsonArrayPattern.Match(text):
		err = newInvalidFileError("the file is a JSON array; expected an Overpass reply or a GeoJSON FeatureCollection")
	case text[0] == '<':
		err = newInvalidFileError("the file is XML or HTML; expected .osm.pbf, Overpass JSON ([out:json]), GeoJSON or CSV")
	default:
		output.info.Attribution = ""
		err = readCSV(ctx, file, options.ColumnMapping, output)
	}
	if err != nil {
		return FileInfo{}, err
	}
	file.onProgress(1)
	return output.buildFileInfo(), nil
}

func readPrefix(ctx context.Context, file *inputFile) ([]byte, error) {
	stream, err := file.openStream(ctx)
	if err != nil {
		return nil, err
	}
	defer stream.Close()
	prefix, err := io.ReadAll(io.LimitReader(stream, readBufferSize))
	file.readByteCount.Store(0)
	return prefix, classifyReadError(err)
}

func newInvalidFileError(format string, arguments ...any) error {
	return fmt.Errorf("%w: %s", ErrInvalidFile, fmt.Sprintf(format, arguments...))
}
