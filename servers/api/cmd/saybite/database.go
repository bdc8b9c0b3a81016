package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"saybite/internal/config"
	"saybite/internal/database"
)

// runWithDatabase connects to DATABASE_URL for the duration of operation. It refuses a schema that
// is older or newer than this binary.
func runWithDatabase(command *cobra.Command, operation func(db *gorm.DB) error) error {
	db, err := database.Open(command.Context(), config.GetDatabaseURL())
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.VerifySchema(command.Context(), db); err != nil {
		return err
	}
	return operation(db)
}
