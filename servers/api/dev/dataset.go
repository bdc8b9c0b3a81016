package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"gorm.io/gorm"

	"saybite/dev/sample"
	"saybite/internal/importer"
)

const sampleAttribution = "Sample data. This restaurant is fictional."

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
