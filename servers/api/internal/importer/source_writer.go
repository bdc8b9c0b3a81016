package importer

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"maps"
	"slices"

	"github.com/goccy/go-json"
	"golang.org/x/sync/errgroup"

	"saybite/internal/bulk"
	"saybite/internal/geo"
	"saybite/internal/geocoding"
	"saybite/internal/importer/formats"
)

// batchSize is the number of rows that one statement reads or writes. It bounds memory use.
const batchSize = 5_000

const (
	causeDuplicateID         formats.SkipCause = "duplicate id"
	causeUnsupportedTimeZone formats.SkipCause = "time zone unknown to PostgreSQL"
)

// sourceRow is a row of the source_records table.
type sourceRow struct {
	DatasetID int32
	TileID    int32
	// Content is a sourceContent in JSON. encoding/json would be the slowest step of a large import.
	Content []byte
}

// sourceContent has either a Restaurant with its ID and Signature, or a Landmark.
type sourceContent struct {
	ID uint64 `json:"id,omitempty"`
	// Signature hashes the name and the tile. Unlike ID, it differs between the first rows of two cities.
	Signature  uint64            `json:"signature,omitempty"`
	Restaurant *formats.Record   `json:"restaurant,omitempty"`
	Landmark   *formats.Landmark `json:"landmark,omitempty"`
}

// sourceWriter is the formats.Sink that stores a file as the source records of a dataset.
type sourceWriter struct {
	tx                 bulk.Transaction
	dataset            Dataset
	summary            *Summary
	supportedTimeZones map[string]bool
	recordIDs          map[uint64]bool
	signatures         []uint64
	tileIDs            map[int32]bool
	rows               []sourceRow
	// pendingCopy writes one batch while the next is read. It has the connection until it ends.
	pendingCopy errgroup.Group
}

func newSourceWriter(tx bulk.Transaction, dataset Dataset, summary *Summary) (*sourceWriter, error) {
	timeZones, err := listSupportedTimeZones(tx.DB)
	if err != nil {
		return nil, err
	}
	return &sourceWriter{
		tx: tx, dataset: dataset, summary: summary, supportedTimeZones: timeZones,
		recordIDs: map[uint64]bool{}, tileIDs: map[int32]bool{},
	}, nil
}

// copyFile stores the records of the file at path.
func (w *sourceWriter) copyFile(ctx context.Context, path string, options formats.Options) (formats.FileInfo, error) {
	fileInfo, err := formats.ReadFile(ctx, path, options, w)
	if err == nil {
		err = w.startCopy()
	}
	copyErr := w.pendingCopy.Wait()
	return fileInfo, cmp.Or(err, copyErr)
}

func (w *sourceWriter) AddRecord(record formats.Record) error {
	id := w.computeRecordID(record)
	if w.recordIDs[id] {
		w.skipRecord(record, causeDuplicateID, fmt.Sprintf("id is %q", record.SourceID))
		return nil
	}
	w.recordIDs[id] = true
	position := geo.Point{Lat: record.Lat, Lng: record.Lng}
	if record.TimeZone == "" {
		var err error
		if record.TimeZone, err = findTimeZone(position); err != nil {
			return err
		}
	}
	if !w.supportedTimeZones[record.TimeZone] {
		w.skipRecord(record, causeUnsupportedTimeZone, record.TimeZone)
		return nil
	}
	record.Address = record.Address.WithCountry(geocoding.ResolveCountry(record.Address.Country, record.TimeZone))
	w.summary.RecordCount++
	signature := hashText(fmt.Sprint(getTileID(position), "\n", record.Name))
	w.signatures = append(w.signatures, signature)
	return w.addRows(sourceContent{ID: id, Signature: signature, Restaurant: &record}, listNearbyTileIDs(position)...)
}

func (w *sourceWriter) AddLandmark(landmark formats.Landmark) error {
	position := geo.Point{Lat: landmark.Lat, Lng: landmark.Lng}
	timeZone, err := findTimeZone(position)
	if err != nil {
		return err
	}
	landmark.Country = geocoding.ResolveCountry(landmark.Country, timeZone)
	w.summary.LandmarkCount++
	return w.addRows(sourceContent{Landmark: &landmark}, getTileID(position))
}

func (w *sourceWriter) AddSkippedRecord(skipped formats.SkippedRecord) {
	w.summary.addSkippedRecord(skipped)
}

func (w *sourceWriter) skipRecord(record formats.Record, cause formats.SkipCause, detail string) {
	position := fmt.Sprintf("%q at %g, %g", record.Name, record.Lat, record.Lng)
	w.AddSkippedRecord(formats.SkippedRecord{Position: position, Cause: cause, Detail: detail})
}

// computeRecordID returns an identifier that is the same in every import of the dataset. A record
// without a SourceID is identified by its name and position, and by its order among equal records.
func (w *sourceWriter) computeRecordID(record formats.Record) uint64 {
	if record.SourceID != "" {
		return hashText(w.dataset.Name + "\n" + record.SourceID)
	}
	id := hashText(fmt.Sprintf("%s\n%s\n%.5f,%.5f", w.dataset.Name, record.Name, record.Lat, record.Lng))
	for w.recordIDs[id] {
		id++
	}
	return id
}

func (w *sourceWriter) addRows(content sourceContent, tileIDs ...int32) error {
	encodedContent, err := json.Marshal(content)
	if err != nil {
		return fmt.Errorf("encode a source record: %w", err)
	}
	for _, tileID := range tileIDs {
		w.tileIDs[tileID] = true
		w.rows = append(w.rows, sourceRow{DatasetID: w.dataset.ID, TileID: tileID, Content: encodedContent})
	}
	if len(w.rows) < batchSize {
		return nil
	}
	return w.startCopy()
}

// startCopy waits for the previous batch, and starts to write the buffered rows.
func (w *sourceWriter) startCopy() error {
	if err := w.pendingCopy.Wait(); err != nil {
		return err
	}
	rows := w.rows
	w.rows = nil
	w.pendingCopy.Go(func() error {
		return bulk.Copy(w.tx, "source_records", []string{"dataset_id", "tile_id", "content"}, rows, func(row sourceRow) []any {
			return []any{row.DatasetID, row.TileID, row.Content}
		})
	})
	return nil
}

func (w *sourceWriter) listTileIDs() []int32 {
	return slices.Sorted(maps.Keys(w.tileIDs))
}

func hashText(text string) uint64 {
	digest := sha256.Sum256([]byte(text))
	return binary.BigEndian.Uint64(digest[:])
}
