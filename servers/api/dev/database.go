package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"gorm.io/gorm"

	"saybite/dev/sample"
	"saybite/internal/database"
	"saybite/internal/importer"
)

const sampleAttribution = "Sample data. This restaurant is fictional."

func openOrCreateDatabase(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	db, err := database.Open(ctx, databaseURL)
	if !database.IsMissing(err) {
		return db, err
	}
	if err := database.Create(ctx, databaseURL); err != nil {
		return nil, err
	}
	return database.Open(ctx, databaseURL)
}

// loadSampleDataset replaces an earlier sample. The importer ignores it when there is real data.
func loadSampleDataset(ctx context.Context, db *gorm.DB, logger *slog.Logger) error {
	file, err := os.CreateTemp("", "saybite-sample-*.csv")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())
	if err := errors.Join(sample.WriteCSV(file), file.Close()); err != nil {
		return err
	}

	options := importer.Options{Dataset: "sample", Attribution: sampleAttribution, IsSample: true}
	summary, err := importer.New(db).ImportFile(ctx, file.Name(), options)
	if err != nil {
		return err
	}
	if summary.IsSampleIgnored {
		logger.Info("serving the imported datasets instead of the sample")
	} else {
		logger.Info("loaded the fictional sample dataset", "restaurants", summary.RecordCount)
	}
	return nil
}
