package routes

import (
	"context"
	"errors"
	"time"

	"github.com/gin-gonic/gin"

	"saybite/internal/api"
)

// databaseTimeout turns an unresponsive database into a 503 well before the app's 8 s timeout.
const databaseTimeout = 3 * time.Second

var errIncompletePosition = errors.New("lat and lng must be sent together")

// handlers implements api.StrictServerInterface.
type handlers struct {
	services Services
}

func (h handlers) InterpretTranscript(ctx context.Context, request api.InterpretTranscriptRequestObject) (api.InterpretTranscriptResponseObject, error) {
	interpretation := h.services.Interpreter.InterpretRequest(getRequestContext(ctx), *request.Body)
	return api.InterpretTranscript200JSONResponse(interpretation), nil
}

func (h handlers) SearchPlaces(ctx context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	ctx, cancel := withDatabaseTimeout(ctx)
	defer cancel()
	places, err := h.services.Places.SearchPlaces(ctx, request.Params)
	return api.SearchPlaces200JSONResponse(places), err
}

func (h handlers) GeocodeLocation(ctx context.Context, request api.GeocodeLocationRequestObject) (api.GeocodeLocationResponseObject, error) {
	if err := validatePosition(request.Params.Lat, request.Params.Lng); err != nil {
		return nil, err
	}
	ctx, cancel := withDatabaseTimeout(ctx)
	defer cancel()
	locations, err := h.services.Geocoder.GeocodeLocation(ctx, request.Params)
	return api.GeocodeLocation200JSONResponse(locations), err
}

func (h handlers) GetCoverage(ctx context.Context, request api.GetCoverageRequestObject) (api.GetCoverageResponseObject, error) {
	if err := validatePosition(request.Params.Lat, request.Params.Lng); err != nil {
		return nil, err
	}
	ctx, cancel := withDatabaseTimeout(ctx)
	defer cancel()
	coverage, err := h.services.Geocoder.GetCoverage(ctx, request.Params)
	return api.GetCoverage200JSONResponse(coverage), err
}

func (h handlers) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := withDatabaseTimeout(ctx)
	defer cancel()
	return api.GetReadiness200JSONResponse{Status: "ok"}, h.services.PingDatabase(ctx)
}

// validatePosition checks a dependency between two parameters, which OpenAPI 3.0 cannot express.
func validatePosition(lat, lng *float64) error {
	if (lat == nil) != (lng == nil) {
		return errIncompletePosition
	}
	return nil
}

func withDatabaseTimeout(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(getRequestContext(ctx), databaseTimeout)
}

// getRequestContext unwraps the gin.Context that a strict handler receives. Gin reuses that value
// for another request, while a driver's goroutine can read its context after the handler returns.
func getRequestContext(ctx context.Context) context.Context {
	return ctx.(*gin.Context).Request.Context()
}
