package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"saybite/migrations"
)

const (
	lockRetryIntervalSeconds = 1
	lockRetryCount           = 600
)

// Migrate applies the pending migrations. An advisory lock serializes concurrent callers.
func Migrate(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	// Up accepts a schema that is newer than this binary.
	return VerifySchema(ctx, db)
}

// VerifySchema returns an error unless the schema has the version of the last embedded migration.
func VerifySchema(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	actualVersion, expectedVersion, err := provider.GetVersions(ctx)
	switch {
	case err != nil:
		return fmt.Errorf("read schema version: %w", err)
	case actualVersion < expectedVersion:
		return fmt.Errorf("schema version %d is older than this binary's version %d. Run `saybite migrate`",
			actualVersion, expectedVersion)
	case actualVersion > expectedVersion:
		return fmt.Errorf("schema version %d is newer than this binary's version %d. Upgrade saybite to the release that migrated the database",
			actualVersion, expectedVersion)
	}
	return nil
}

func newMigrationProvider(db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryIntervalSeconds, lockRetryCount))
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}
