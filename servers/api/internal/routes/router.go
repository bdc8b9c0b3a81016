// Package routes is the HTTP layer: the handlers of openapi.yaml and their middleware.
package routes

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/swaggest/swgui/v5emb"

	"saybite"
	"saybite/internal/api"
	"saybite/internal/config"
)

// Interpreter converts a transcript to an intent, and rates places against it.
type Interpreter interface {
	InterpretRequest(ctx context.Context, request api.InterpretRequest) api.Interpretation
}

// PlaceSearcher finds restaurants.
type PlaceSearcher interface {
	SearchPlaces(ctx context.Context, params api.SearchPlacesParams) ([]api.Place, error)
}

// Geocoder finds locations, and the areas that have restaurant data.
type Geocoder interface {
	GeocodeLocation(ctx context.Context, params api.GeocodeLocationParams) ([]api.Place, error)
	GetCoverage(ctx context.Context, params api.GetCoverageParams) (api.Coverage, error)
}

// Services holds what the handlers call.
type Services struct {
	Interpreter  Interpreter
	Places       PlaceSearcher
	Geocoder     Geocoder
	PingDatabase func(ctx context.Context) error
	// Admin is nil on a server without the /admin routes.
	Admin *AdminServices
}

// NewRouter returns a router with the routes of openapi.yaml and the API reference.
func NewRouter(settings config.Server, services Services, logger *slog.Logger) (*gin.Engine, error) {
	router, err := newEngine(settings, logger)
	if err != nil {
		return nil, err
	}
	validator, err := newRequestValidator()
	if err != nil {
		return nil, err
	}
	registerOperations(router.Group("", validator.requireValidRequest), services)
	if services.Admin != nil {
		registerAdminOperations(router, *services.Admin, validator)
	}
	registerReference(router)
	return router, nil
}

// newEngine returns a router with no routes, and the middleware that applies to every request.
func newEngine(settings config.Server, logger *slog.Logger) (*gin.Engine, error) {
	// Gin's debug mode logs URLs.
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	// A redirect bypasses the middleware, and is cacheable with its query string.
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, err
	}

	router.Use(logRequests(logger), recoverPanics(logger), setResponseHeaders)
	if len(settings.AllowedOrigins) > 0 {
		router.Use(allowOrigins(settings.AllowedOrigins))
	}
	if settings.RateLimitPerMinute > 0 {
		router.Use(limitRequestRate(newRateLimiter(settings.RateLimitPerMinute)))
	}
	router.NoRoute(func(c *gin.Context) {
		abortWithProblem(c, problemNotFound, "No route has this path. GET /docs lists the routes.")
	})
	router.NoMethod(func(c *gin.Context) {
		abortWithProblem(c, problemMethodNotAllowed, "The Allow header lists the methods of this route.")
	})
	return router, nil
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func allowOrigins(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins: origins,
		AllowMethods: []string{http.MethodGet, http.MethodPost},
		AllowHeaders: []string{"Content-Type"},
		MaxAge:       time.Hour,
	})
}

// registerOperations replaces each generated error handler, because those send the error's text.
func registerOperations(router gin.IRouter, services Services) {
	strictHandler := api.NewStrictHandlerWithOptions(handlers{services}, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithRequestError,
		HandlerErrorFunc:         abortWithHandlerError,
		ResponseErrorHandlerFunc: abortWithHandlerError,
	})
	api.RegisterHandlersWithOptions(router, strictHandler, api.GinServerOptions{ErrorHandler: abortWithParameterError})
}

func registerReference(router gin.IRouter) {
	const documentPath = "/openapi.yaml"
	router.GET(documentPath, func(c *gin.Context) {
		c.Data(http.StatusOK, "application/yaml", saybite.OpenAPIDocument)
	})
	swaggerUI := gin.WrapH(v5emb.New(api.GetSpecification().Info.Title, documentPath, "/docs"))
	router.GET("/docs", swaggerUI)
	router.GET("/docs/*asset", swaggerUI)
}
