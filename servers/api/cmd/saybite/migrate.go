package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"saybite/internal/config"
	"saybite/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create or update the database schema",
		Args:  cobra.NoArgs,
		RunE:  runMigrate,
	}
}

func runMigrate(command *cobra.Command, _ []string) error {
	db, err := database.Open(command.Context(), config.GetDatabaseURL())
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(command.Context(), db); err != nil {
		return err
	}
	fmt.Fprintln(command.OutOrStdout(), "The database schema is up to date.")
	return nil
}
