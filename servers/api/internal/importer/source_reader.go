package importer

import (
	"fmt"

	"github.com/goccy/go-json"
	"github.com/lib/pq"

	"saybite/internal/bulk"
	"saybite/internal/importer/formats"
)

// tile holds the source records of every dataset in one tile and its margin.
type tile struct {
	id        int32
	records   []*sourceRecord
	landmarks []formats.Landmark
}

// tileBatch lists consecutive tiles that have about batchSize source records together.
type tileBatch struct {
	TileIDs pq.Int32Array `gorm:"column:tile_ids;type:integer[]"`
}

// listTileBatches partitions those of tileIDs that have source records, in spatial order.
func listTileBatches(tx bulk.Transaction, tileIDs pq.Int32Array) ([]tileBatch, error) {
	const query = `
		SELECT array_agg(tile_id) AS tile_ids FROM (
			SELECT tile_id, div(sum(count(*)) OVER (ORDER BY tile_id), ?) AS batch_index
			FROM source_records WHERE tile_id = ANY(?) GROUP BY tile_id
		) AS tile GROUP BY batch_index ORDER BY batch_index`
	var batches []tileBatch
	if err := tx.Raw(query, batchSize, tileIDs).Scan(&batches).Error; err != nil {
		return nil, fmt.Errorf("count the source records of %d tiles: %w", len(tileIDs), err)
	}
	return batches, nil
}

func readSourceRows(tx bulk.Transaction, batch tileBatch) ([]sourceRow, error) {
	var rows []sourceRow
	if err := tx.Raw("SELECT * FROM source_records WHERE tile_id = ANY(?) ORDER BY tile_id", batch.TileIDs).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read the source records of %d tiles: %w", len(batch.TileIDs), err)
	}
	return rows, nil
}

// decodeTiles requires rows that are ordered by tile.
func decodeTiles(rows []sourceRow, datasets []Dataset) ([]tile, error) {
	datasetByID := map[int32]*Dataset{}
	for _, dataset := range datasets {
		datasetByID[dataset.ID] = &dataset
	}
	var tiles []tile
	for index, row := range rows {
		if index == 0 || row.TileID != rows[index-1].TileID {
			tiles = append(tiles, tile{id: row.TileID})
		}
		if err := tiles[len(tiles)-1].addContent(row.Content, datasetByID[row.DatasetID]); err != nil {
			return nil, err
		}
	}
	return tiles, nil
}

func (t *tile) addContent(encodedContent []byte, dataset *Dataset) error {
	var content sourceContent
	if err := json.Unmarshal(encodedContent, &content); err != nil {
		return fmt.Errorf("decode a source record of dataset %q: %w", dataset.Name, err)
	}
	if content.Landmark != nil {
		t.landmarks = append(t.landmarks, *content.Landmark)
	} else {
		t.records = append(t.records, newSourceRecord(content.ID, content.Restaurant, dataset))
	}
	return nil
}
