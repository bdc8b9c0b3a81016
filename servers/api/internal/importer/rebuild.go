package importer

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"github.com/lib/pq"
	"golang.org/x/sync/errgroup"

	"saybite/internal/bulk"
	"saybite/internal/geocoding"
	"saybite/internal/importer/formats"
	"saybite/internal/places"
)

// maxOverlappedCount is the size of the largest batch that stays in memory beside the next one.
// A batch has whole tiles, so a dense city center exceeds batchSize.
const maxOverlappedCount = 2 * batchSize

// derivedBatch holds what the source records of one tileBatch give.
type derivedBatch struct {
	restaurants []restaurant
	locations   geocoding.IndexBatch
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
	err = deriveBatches(tx, tileIDs, func(batch derivedBatch) error {
		buildRow := func(r restaurant) []any { return places.BuildRow(r.buildPlace()) }
		if err := bulk.Copy(tx, "places", places.Columns, batch.restaurants, buildRow); err != nil {
			return err
		}
		onBatch(batch.restaurants)
		return locations.WriteBatch(batch.locations)
	})
	if err != nil {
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

// deriveBatches calls write for each batch of tileIDs, in spatial order. It derives the next batch
// meanwhile, because write mostly waits for PostgreSQL.
func deriveBatches(tx bulk.Transaction, tileIDs []int32, write func(derivedBatch) error) error {
	datasets, err := listDatasets(tx.DB)
	if err != nil {
		return err
	}
	batches, err := listTileBatches(tx, tileIDs)
	if err != nil {
		return err
	}
	var latest derivedBatch
	for _, batch := range batches {
		if len(latest.restaurants) > maxOverlappedCount {
			if err := write(latest); err != nil {
				return err
			}
			latest = derivedBatch{}
		}
		rows, err := readSourceRows(tx, batch)
		if err != nil {
			return err
		}
		previous := latest
		var derivation errgroup.Group
		derivation.Go(func() (err error) {
			latest, err = deriveBatch(rows, datasets)
			return err
		})
		if err := errors.Join(write(previous), derivation.Wait()); err != nil {
			return err
		}
	}
	return write(latest)
}

func deriveBatch(rows []sourceRow, datasets []Dataset) (derivedBatch, error) {
	tiles, err := decodeTiles(rows, datasets)
	if err != nil {
		return derivedBatch{}, err
	}
	var batch derivedBatch
	for _, source := range tiles {
		batch.addTile(source)
	}
	slices.SortFunc(batch.restaurants, func(a, b restaurant) int { return cmp.Compare(a.spatialKey, b.spatialKey) })
	return batch, nil
}

func (d *derivedBatch) addTile(source tile) {
	var records []*formats.Record
	for _, group := range groupRecords(source.records) {
		// A group whose first record lies in the margin belongs to the neighboring tile.
		if getTileID(group[0].position) == source.id {
			merged := mergeRecords(group)
			d.restaurants = append(d.restaurants, merged)
			records = append(records, merged.Record)
		}
	}
	// Rows arrive in import order, which must not decide between two spellings of a name.
	slices.SortFunc(source.landmarks, func(a, b formats.Landmark) int {
		return cmp.Or(cmp.Compare(a.Name, b.Name), cmp.Compare(a.Lat, b.Lat), cmp.Compare(a.Lng, b.Lng))
	})
	d.locations.AddTile(source.id, records, source.landmarks)
}
