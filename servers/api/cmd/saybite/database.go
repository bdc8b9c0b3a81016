package main

import (
	"context"

	"gorm.io/gorm"

	"saybite/internal/config"
	"saybite/internal/database"
)

// openDatabase connects to DATABASE_URL and refuses a schema that is older or newer than this
// binary. The caller releases the result with database.Close.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	db, err := database.Open(ctx, config.GetDatabaseURL())
	if err != nil {
		return nil, err
	}
	if err := database.VerifySchema(ctx, db); err != nil {
		database.Close(db)
		return nil, err
	}
	return db, nil
}
