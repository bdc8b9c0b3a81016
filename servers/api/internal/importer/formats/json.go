package formats

import (
	"context"
	"encoding/json"
	"errors"
	"io"
)

// readJSON reads an Overpass reply ("elements") or a GeoJSON FeatureCollection ("features").
// GeoJSON features carry their coordinates, so they never cause a second pass.
func readJSON(ctx context.Context, file *inputFile, output *emitter) error {
	return readElements(func(filter elementFilter, visit func(element) error) error {
		stream, err := file.openText(ctx)
		if err != nil {
			return err
		}
		defer stream.Close()
		document := jsonDocument{decoder: json.NewDecoder(stream), file: file}

		err = document.readMembers(func(key string) error {
			switch key {
			case "elements":
				return document.readOverpassElements(filter, visit)
			case "remark":
				return document.checkOverpassRemark()
			case "features":
				return document.readGeoJSONFeatures(output)
			default:
				return document.decodeValue(new(json.RawMessage))
			}
		})
		if err == nil && !document.hasRecordArray {
			return newInvalidFileError(`the JSON object has neither "elements" (Overpass) nor "features" (GeoJSON)`)
		}
		return err
	}, outlineBatchSize, output)
}

// jsonDocument streams one top-level JSON object.
type jsonDocument struct {
	decoder        *json.Decoder
	file           *inputFile
	hasRecordArray bool
}

// readMembers calls readValue for each key of the object. readValue must consume the key's value.
func (d *jsonDocument) readMembers(readValue func(key string) error) error {
	if err := d.expectDelimiter('{'); err != nil {
		return err
	}
	for d.decoder.More() {
		token, err := d.decoder.Token()
		if err != nil {
			return classifyReadError(err)
		}
		key, _ := token.(string)
		if err := readValue(key); err != nil {
			return err
		}
	}
	if err := d.expectDelimiter('}'); err != nil {
		return err
	}
	return d.expectEnd()
}

// readRecordArray calls readItem for each item of the next value. readItem must consume the item.
func (d *jsonDocument) readRecordArray(readItem func() error) error {
	d.hasRecordArray = true
	if err := d.expectDelimiter('['); err != nil {
		return err
	}
	for d.decoder.More() {
		if err := readItem(); err != nil {
			return err
		}
		d.file.reportProgress()
	}
	return d.expectDelimiter(']')
}

// decodeValue leaves a field of the wrong JSON type unset, so that it costs one record at most.
func (d *jsonDocument) decodeValue(target any) error {
	err := d.decoder.Decode(target)
	if _, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		return nil
	}
	return classifyReadError(err)
}

func (d *jsonDocument) expectDelimiter(expected json.Delim) error {
	token, err := d.decoder.Token()
	if err == nil && token != expected {
		return newInvalidFileError("expected %q before byte %d of the JSON text", expected, d.decoder.InputOffset())
	}
	return classifyReadError(err)
}

// expectEnd reads to the end of the stream, which also verifies a gzip checksum.
func (d *jsonDocument) expectEnd() error {
	_, err := d.decoder.Token()
	switch {
	case errors.Is(err, io.EOF):
		return nil
	case err == nil:
		return newInvalidFileError("the file has several JSON values; expected one Overpass reply or one FeatureCollection")
	default:
		return classifyReadError(err)
	}
}
