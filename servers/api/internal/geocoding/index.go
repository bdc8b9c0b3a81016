package geocoding

import (
	"fmt"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5/pgtype"
	"github.com/lib/pq"

	"saybite/internal/bulk"
	"saybite/internal/geo"
	"saybite/internal/importer/formats"
)

const (
	// minMajorCitySize is the size from which a city is suggested for a short prefix at any distance.
	minMajorCitySize  = 20
	cityNameBatchSize = 2_000
)

// Tables lists the tables that an IndexUpdate writes.
var Tables = []string{"locations", "city_fragments"}

// IndexUpdate replaces the locations of some tiles. A tile is an area of a few kilometers that the
// caller defines. Call WriteBatch until every tile is written, and then Finish.
type IndexUpdate struct {
	tx              bulk.Transaction
	changedCityKeys map[string]bool
}

// IndexBatch collects the locations of some tiles. The zero value is empty.
type IndexBatch struct {
	locations     []location
	cityFragments []location
}

// StartIndexUpdate deletes the locations of tileIDs.
func StartIndexUpdate(tx bulk.Transaction, tileIDs []int32) (*IndexUpdate, error) {
	const statement = `
		WITH deleted_locations AS (DELETE FROM locations WHERE tile_id = ANY(@tile_ids))
		DELETE FROM city_fragments WHERE tile_id = ANY(@tile_ids) RETURNING name_key`
	var cityKeys []string
	if err := tx.Raw(statement, map[string]any{"tile_ids": pq.Int32Array(tileIDs)}).Scan(&cityKeys).Error; err != nil {
		return nil, fmt.Errorf("delete the locations of %d tiles: %w", len(tileIDs), err)
	}
	update := &IndexUpdate{tx: tx, changedCityKeys: map[string]bool{}}
	for _, key := range cityKeys {
		update.changedCityKeys[key] = true
	}
	return update, nil
}

// AddTile adds the locations of one tile. Every Country must be a result of ResolveCountry.
func (b *IndexBatch) AddTile(tileID int32, restaurants []*formats.Record, landmarks []formats.Landmark) {
	var localMentions []location
	for _, mention := range extractSpellings(restaurants, landmarks) {
		mention.TileID = tileID
		if mention.Kind == kindCity {
			b.cityFragments = append(b.cityFragments, mention)
		} else {
			localMentions = append(localMentions, mention)
		}
	}
	b.locations = append(b.locations, mergeSpellings(localMentions)...)
}

// WriteBatch writes the locations of batch.
func (u *IndexUpdate) WriteBatch(batch IndexBatch) error {
	for _, fragment := range batch.cityFragments {
		u.changedCityKeys[fragment.NameKey] = true
	}
	if err := u.copyLocations(batch.locations); err != nil {
		return err
	}
	columns := []string{"tile_id", "kind", "name", "name_key", "state", "country", "lat", "lng", "is_mapped", "place_count", "population"}
	return bulk.Copy(u.tx, "city_fragments", columns, batch.cityFragments, func(l location) []any {
		return []any{l.TileID, string(l.Kind), l.Name, l.NameKey, l.State, l.Country, l.Lat, l.Lng, l.IsMapped, l.PlaceCount, l.Population}
	})
}

// Finish rebuilds every city that has the name of an added or deleted fragment.
func (u *IndexUpdate) Finish() error {
	for nameKeys := range slices.Chunk(slices.Sorted(maps.Keys(u.changedCityKeys)), cityNameBatchSize) {
		if err := u.rebuildCities(nameKeys); err != nil {
			return fmt.Errorf("rebuild cities: %w", err)
		}
	}
	return nil
}

func (u *IndexUpdate) rebuildCities(nameKeys pq.StringArray) error {
	if err := u.tx.Exec("DELETE FROM locations WHERE name_key = ANY(?) AND kind = ?", nameKeys, kindCity).Error; err != nil {
		return err
	}
	var fragments []location
	// The order breaks ties between spellings, which would otherwise depend on the import order.
	const query = "SELECT * FROM city_fragments WHERE name_key = ANY(?) ORDER BY name, state, lat, lng"
	if err := u.tx.Raw(query, nameKeys).Scan(&fragments).Error; err != nil {
		return err
	}
	return u.copyLocations(mergeSpellings(fragments))
}

func (u *IndexUpdate) copyLocations(locations []location) error {
	columns := []string{
		"kind", "name", "name_key", "area_name", "area_keys",
		"lat", "lng", "cell_id", "tile_id",
		"importance", "place_count", "is_major",
	}
	return bulk.Copy(u.tx, "locations", columns, locations, func(l location) []any {
		isCity := l.Kind == kindCity
		cellIDs := geo.ListCellIDs(l.Point)
		coarsestCellID := cellIDs[len(cellIDs)-1]
		return []any{
			string(l.Kind), l.Name, l.NameKey, l.formatAreaName(), l.buildAreaKeys(),
			l.Lat, l.Lng, coarsestCellID, pgtype.Int4{Int32: l.TileID, Valid: !isCity},
			l.computeImportance(), l.PlaceCount, isCity && l.estimateSize() >= minMajorCitySize,
		}
	})
}
