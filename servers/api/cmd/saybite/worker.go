package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"saybite/internal/config"
	"saybite/internal/importer"
	"saybite/internal/jobs"
)

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Import the files that operators upload, and mail the reports",
		Args:  cobra.NoArgs,
		RunE:  runWorker,
	}
}

func runWorker(command *cobra.Command, _ []string) error {
	limitImportMemory()
	settings, err := config.LoadWorker()
	if err != nil {
		return err
	}
	return runWithDatabase(command, func(db *gorm.DB) error {
		return jobs.RunWorker(command.Context(), jobs.WorkerOptions{
			Settings: settings,
			Timing:   jobs.DefaultTiming,
			DB:       db,
			Importer: importer.New(db),
			Logger:   newLogger(command),
		})
	})
}
