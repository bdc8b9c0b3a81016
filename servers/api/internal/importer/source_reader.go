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

// readTiles calls visit for each of tileIDs that has source records, in spatial order. It reads
// through a cursor, so that visit can write on the same connection.
func readTiles(tx bulk.Transaction, tileIDs []int32, visit func(tile) error) error {
	datasets, err := listDatasets(tx.DB)
	if err != nil {
		return err
	}
	datasetByID := map[int32]*Dataset{}
	for _, dataset := range datasets {
		datasetByID[dataset.ID] = &dataset
	}
	var current *tile
	err = readSourceRows(tx, tileIDs, func(row sourceRow) error {
		if current != nil && current.id != row.TileID {
			if err := visit(*current); err != nil {
				return err
			}
			current = nil
		}
		if current == nil {
			current = &tile{id: row.TileID}
		}
		return current.addContent(row.Content, datasetByID[row.DatasetID])
	})
	if err != nil || current == nil {
		return err
	}
	return visit(*current)
}

func readSourceRows(tx bulk.Transaction, tileIDs pq.Int32Array, visit func(sourceRow) error) error {
	const statement = "DECLARE source_cursor NO SCROLL CURSOR FOR SELECT * FROM source_records WHERE tile_id = ANY(?) ORDER BY tile_id"
	if err := tx.Exec(statement, tileIDs).Error; err != nil {
		return fmt.Errorf("open a cursor on source_records: %w", err)
	}
	for {
		var rows []sourceRow
		if err := tx.Raw(fmt.Sprintf("FETCH %d FROM source_cursor", batchSize)).Scan(&rows).Error; err != nil {
			return fmt.Errorf("read source_records: %w", err)
		}
		if len(rows) == 0 {
			return nil
		}
		for _, row := range rows {
			if err := visit(row); err != nil {
				return err
			}
		}
	}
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
