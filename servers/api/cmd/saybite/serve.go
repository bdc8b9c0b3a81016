package main

import (
	"log/slog"

	"github.com/spf13/cobra"

	"saybite/internal/config"
	"saybite/internal/database"
	"saybite/internal/server"
)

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
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer database.Close(db)
	logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil))
	return server.Run(command.Context(), server.Options{Settings: settings, DB: db, Logger: logger})
}
