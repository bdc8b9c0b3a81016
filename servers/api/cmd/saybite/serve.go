package main

import (
	"os"
	"runtime/debug"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"saybite/internal/config"
	"saybite/internal/operators"
	"saybite/internal/server"
)

// defaultGCPercent applies unless GOGC is set. The live heap is only a few megabytes, so Go's own
// default of 100 collects garbage after every few dozen searches.
const defaultGCPercent = 200

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API on HOST and PORT",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	}
}

func runServe(command *cobra.Command, _ []string) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	adminSettings, err := config.LoadAdmin()
	if err != nil {
		return err
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	return runWithDatabase(command, func(db *gorm.DB) error {
		options := server.Options{Settings: settings, DB: db, Logger: newLogger(command)}
		if adminSettings != nil {
			options.Admin = &server.AdminOptions{Settings: *adminSettings, Operators: operators.NewRepository(db)}
		}
		return server.Run(command.Context(), options)
	})
}
