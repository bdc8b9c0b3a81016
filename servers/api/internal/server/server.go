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
	"saybite/internal/jobs"
	"saybite/internal/operators"
	"saybite/internal/places"
	"saybite/internal/routes"
)

// Options holds what an entry point passes to the server.
type Options struct {
	Settings config.Server
	DB       *gorm.DB
	Logger   *slog.Logger
	// Admin is nil for a server without the /admin routes.
	Admin *AdminOptions
}

// AdminOptions holds what the /admin routes need.
type AdminOptions struct {
	Settings  config.Admin
	Operators operators.Finder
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
	adminServices, err := startAdminServices(ctx, options)
	if err != nil {
		return nil, err
	}
	placeRepository := places.NewRepository(options.DB)
	return routes.NewRouter(options.Settings, routes.Services{
		Interpreter:  startInterpreter(ctx, options),
		Places:       placeRepository,
		Geocoder:     geocoding.NewRepository(options.DB, placeRepository),
		PingDatabase: func(ctx context.Context) error { return database.Ping(ctx, options.DB) },
		Admin:        adminServices,
	}, options.Logger)
}

// startAdminServices contacts neither Redis nor S3, so search starts while they are down.
func startAdminServices(ctx context.Context, options Options) (*routes.AdminServices, error) {
	if options.Admin == nil {
		return nil, nil
	}
	settings := options.Admin.Settings
	authenticator, err := operators.NewAuthenticator(options.Admin.Operators, settings.JWTSecret)
	if err != nil {
		return nil, err
	}
	jobService, err := jobs.NewService(options.DB, settings.Queue, settings.Storage, options.Logger)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, jobService.Close)
	return &routes.AdminServices{Authenticator: authenticator, Jobs: jobService, MaxUploadBytes: int64(settings.MaxUploadMiB) << 20}, nil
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
