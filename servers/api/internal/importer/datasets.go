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
	"saybite/internal/importer/formats"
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
		if _, err := deleteDataset(tx, datasets[index]); err != nil {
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

// createDataset stores the file at path as a new dataset, and returns the sorted signatures of its records.
func createDataset(ctx context.Context, tx bulk.Transaction, path string, options Options, summary *Summary) (Dataset, []uint64, error) {
	dataset := Dataset{Name: options.Dataset, IsSample: options.IsSample}
	if err := tx.Omit("Attributions", "TileIDs").Create(&dataset).Error; err != nil {
		return Dataset{}, nil, fmt.Errorf("create dataset %q: %w", dataset.Name, err)
	}
	writer, err := newSourceWriter(tx, dataset, summary)
	if err != nil {
		return Dataset{}, nil, err
	}
	options.reportProgress(PhaseReading, 0)
	fileInfo, err := writer.copyFile(ctx, path, formats.Options{
		ColumnMapping: options.ColumnMapping,
		OnProgress:    func(fraction float64) { options.reportProgress(PhaseReading, fraction) },
	})
	if err != nil {
		return Dataset{}, nil, err
	}
	if err := checkRecordCount(*summary, fileInfo); err != nil {
		return Dataset{}, nil, err
	}
	summary.Warnings = append(summary.Warnings, fileInfo.Warnings...)
	dataset.Attributions = listNonEmpty(fileInfo.Attribution, options.Attribution)
	dataset.RecordCount, dataset.TileIDs = summary.RecordCount, writer.listTileIDs()
	if err := tx.Save(&dataset).Error; err != nil {
		return Dataset{}, nil, fmt.Errorf("update dataset %q: %w", dataset.Name, err)
	}
	slices.Sort(writer.signatures)
	return dataset, writer.signatures, nil
}

// deleteDataset returns the signatures of the deleted records. rebuildTiles must replace the derived rows.
func deleteDataset(tx bulk.Transaction, dataset Dataset) ([]uint64, error) {
	const statement = `
		WITH deleted_dataset AS (DELETE FROM datasets WHERE id = @ID),
		deleted_records AS (DELETE FROM source_records WHERE tile_id = ANY(@TileIDs) AND dataset_id = @ID RETURNING content)
		SELECT DISTINCT ON (id) signature
		FROM deleted_records, json_to_record(CAST(content AS json)) AS record (id numeric, signature text)
		WHERE signature IS NOT NULL`
	var signatures []uint64
	if err := tx.Raw(statement, dataset).Scan(&signatures).Error; err != nil {
		return nil, fmt.Errorf("delete dataset %q: %w", dataset.Name, err)
	}
	return signatures, nil
}
