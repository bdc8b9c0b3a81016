package importer

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"saybite/internal/bulk"
)

// ErrDatasetNotFound is wrapped by the error of RemoveDataset for an unknown name.
var ErrDatasetNotFound = errors.New("dataset not found")

// Dataset is the imported content of one file.
type Dataset struct {
	ID           int32
	Name         string
	Attributions pq.StringArray `gorm:"type:text[]"`
	IsSample     bool
	// RecordCount counts restaurants before merging.
	RecordCount int
	TileIDs     pq.Int32Array `gorm:"column:tile_ids;type:integer[]"`
	ImportedAt  time.Time     `gorm:"autoCreateTime"`
}

// ListDatasets returns every dataset, ordered by name.
func (i *Importer) ListDatasets(ctx context.Context) ([]Dataset, error) {
	return listDatasets(i.db.WithContext(ctx))
}

// RemoveDataset deletes a dataset. A place that it shares with other datasets keeps their fields.
func (i *Importer) RemoveDataset(ctx context.Context, name string) error {
	err := i.runExclusively(ctx, func(tx bulk.Transaction) error {
		datasets, err := listDatasets(tx.DB)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(datasets, func(dataset Dataset) bool { return dataset.Name == name })
		if index < 0 {
			return fmt.Errorf("%w: %q", ErrDatasetNotFound, name)
		}
		if err := deleteDataset(tx, datasets[index]); err != nil {
			return err
		}
		return rebuildTiles(tx, datasets[index].TileIDs, func([]restaurant) {})
	})
	if err != nil {
		return err
	}
	if err := i.vacuumTables(ctx); err != nil {
		return fmt.Errorf("dataset %q was removed, but VACUUM failed: %w", name, err)
	}
	return nil
}

func listDatasets(db *gorm.DB) ([]Dataset, error) {
	var datasets []Dataset
	if err := db.Order("name").Find(&datasets).Error; err != nil {
		return nil, fmt.Errorf("list datasets: %w", err)
	}
	return datasets, nil
}

// deleteDataset leaves the derived rows for rebuildTiles to replace.
func deleteDataset(tx bulk.Transaction, dataset Dataset) error {
	const statement = `
		WITH deleted_records AS (DELETE FROM source_records WHERE tile_id = ANY(@TileIDs) AND dataset_id = @ID)
		DELETE FROM datasets WHERE id = @ID`
	if err := tx.Exec(statement, dataset).Error; err != nil {
		return fmt.Errorf("delete dataset %q: %w", dataset.Name, err)
	}
	return nil
}
