// Command dev runs the API server for development. Unlike `saybite serve`, it creates and migrates
// its database, loads the sample dataset and accepts requests from the browser preview. It also runs
// a worker, stand-ins for Redis, S3 and SMTP, and a test login.
package main

import (
	"context"
	"fmt"
	"io"
	"log"
	"log/slog"
	"os"

	"saybite/internal/config"
	"saybite/internal/database"
	"saybite/internal/server"
)

func main() {
	// Standard error is for start-up failures, the only output that Playwright prints.
	log.SetOutput(os.Stdout)
	settings, err := config.LoadServer()
	if err == nil {
		err = runServer(server.NewSignalContext(), settings, slog.Default(), os.Stdout)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, settings config.Server, logger *slog.Logger, output io.Writer) error {
	if len(settings.AllowedOrigins) == 0 {
		// The preview's origin varies: localhost, a LAN address, or another port in end-to-end tests.
		settings.AllowedOrigins = []string{"*"}
	}

	db, err := database.OpenOrCreate(ctx, config.GetDatabaseURL())
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	if err := loadSampleDataset(ctx, db, logger); err != nil {
		return fmt.Errorf("load the sample dataset: %w", err)
	}
	fmt.Fprintf(output, "The API and its reference: http://localhost:%d/docs\n", settings.Port)
	return runWithStandIns(ctx, server.Options{Settings: settings, DB: db, Logger: logger}, output)
}
