// Package server is the composition root: it connects the repositories, the interpreter and the
// routes, and runs the HTTP server. `saybite serve` and the development entry both call Run.
package server

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"

	"gorm.io/gorm"

	"saybite/internal/config"
	"saybite/internal/database"
	"saybite/internal/geocoding"
	"saybite/internal/interpreter"
	"saybite/internal/interpreter/model"
	"saybite/internal/places"
	"saybite/internal/routes"
)

// Options holds what an entry point passes to the server.
type Options struct {
	Settings config.Server
	DB       *gorm.DB
	Logger   *slog.Logger
}

// Run serves the API until ctx is canceled, and then drains the requests in flight.
func Run(ctx context.Context, options Options) error {
	handler, err := NewHandler(ctx, options)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", options.Settings.Address())
	if err != nil {
		return fmt.Errorf("cannot listen on %s. Stop the process that uses the port, or change HOST or PORT.\nCause: %w",
			options.Settings.Address(), err)
	}
	options.Logger.Info("listening", "address", listener.Addr().String())
	return serveRequests(ctx, listener, handler, options.Logger)
}

// NewHandler returns the complete API without listening. Its background work stops with ctx.
func NewHandler(ctx context.Context, options Options) (http.Handler, error) {
	placeRepository := places.NewRepository(options.DB)
	return routes.NewRouter(options.Settings, routes.Services{
		Interpreter:  startInterpreter(ctx, options),
		Places:       placeRepository,
		Geocoder:     geocoding.NewRepository(options.DB, placeRepository),
		PingDatabase: func(ctx context.Context) error { return database.Ping(ctx, options.DB) },
	}, options.Logger)
}

// startInterpreter does not wait for the model to load: the built-in parser responds until then.
func startInterpreter(ctx context.Context, options Options) routes.Interpreter {
	parser := interpreter.NewParser()
	if options.Settings.Model.BaseURL == "" {
		return parser
	}
	modelInterpreter := model.NewInterpreter(options.Settings.Model, model.DefaultLimits, parser, options.Logger)
	go modelInterpreter.KeepModelLoaded(ctx)
	return modelInterpreter
}
