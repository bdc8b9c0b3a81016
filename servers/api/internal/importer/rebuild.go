package importer

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/lib/pq"

	"saybite/internal/bulk"
	"saybite/internal/geocoding"
	"saybite/internal/importer/formats"
	"saybite/internal/places"
)

// tileWriter writes the places and locations that it derives from tiles, in batches.
type tileWriter struct {
	tx          bulk.Transaction
	locations   *geocoding.IndexUpdate
	onBatch     func([]restaurant)
	restaurants []restaurant
}

// rebuildTiles replaces the places and locations of tileIDs with those that the source records
// give. onBatch receives the restaurants after they are written.
func rebuildTiles(tx bulk.Transaction, tileIDs []int32, onBatch func([]restaurant)) error {
	tileIDs = slices.Compact(slices.Sorted(slices.Values(tileIDs)))
	// Every deletion precedes the first insertion, because a place can move to another tile.
	if err := deletePlaces(tx, tileIDs); err != nil {
		return err
	}
	locations, err := geocoding.StartIndexUpdate(tx, tileIDs)
	if err != nil {
		return err
	}
	writer := tileWriter{tx: tx, locations: locations, onBatch: onBatch}
	if err := readTiles(tx, tileIDs, writer.addTile); err != nil {
		return err
	}
	if err := writer.flush(); err != nil {
		return err
	}
	return locations.Finish()
}

func deletePlaces(tx bulk.Transaction, tileIDs pq.Int32Array) error {
	const statement = `
		DELETE FROM places USING unnest(CAST(@tile_ids AS bigint[])) AS tile_id
		WHERE spatial_key >= tile_id * @keys_per_tile AND spatial_key < (tile_id + 1) * @keys_per_tile`
	if err := tx.Exec(statement, map[string]any{"tile_ids": tileIDs, "keys_per_tile": keysPerTile}).Error; err != nil {
		return fmt.Errorf("delete the places of %d tiles: %w", len(tileIDs), err)
	}
	return nil
}

func (w *tileWriter) addTile(source tile) error {
	var records []*formats.Record
	for _, group := range groupRecords(source.records) {
		// A group whose first record lies in the margin belongs to the neighboring tile.
		if getTileID(group[0].position) == source.id {
			merged := mergeRecords(group)
			w.restaurants = append(w.restaurants, merged)
			records = append(records, merged.Record)
		}
	}
	// Rows arrive in import order, which must not decide between two spellings of a name.
	slices.SortFunc(source.landmarks, func(a, b formats.Landmark) int {
		return cmp.Or(cmp.Compare(a.Name, b.Name), cmp.Compare(a.Lat, b.Lat), cmp.Compare(a.Lng, b.Lng))
	})
	w.locations.AddTile(source.id, records, source.landmarks)
	if len(w.restaurants) < batchSize {
		return nil
	}
	return w.flush()
}

func (w *tileWriter) flush() error {
	restaurants := w.restaurants
	w.restaurants = nil
	slices.SortFunc(restaurants, func(a, b restaurant) int { return cmp.Compare(a.spatialKey, b.spatialKey) })
	buildRow := func(r restaurant) []any { return places.BuildRow(r.buildPlace()) }
	if err := bulk.Copy(w.tx, "places", places.Columns, restaurants, buildRow); err != nil {
		return err
	}
	w.onBatch(restaurants)
	return w.locations.Flush()
}
