package sample

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/importer"
	"saybite/internal/interpreter"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

const defaultRadiusKm = 5

var (
	weekStart = time.Date(2026, time.January, 5, 0, 0, 0, 0, time.UTC)
	weekEnd   = weekStart.AddDate(0, 0, 7)

	marfaCenter   = geo.Point{Lat: 30.3095, Lng: -104.0206}
	centersByCity = map[string]geo.Point{
		"New York":      {Lat: 40.7295, Lng: -73.9965},
		"San Francisco": {Lat: 37.7793, Lng: -122.4192},
		"Chicago":       {Lat: 41.8900, Lng: -87.6340},
	}

	exampleRequests = []string{
		"good ramen nearby", "cheap Thai food open late", "coffee with a drive-thru", "vegan tacos",
		"pizza with a patio", "ramen", "tacos", "pizza", "salad", "coffee", "sushi",
	}
)

func importSample(t *testing.T) (*places.Repository, importer.Summary) {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, WriteCSV(&content))
	path := filepath.Join(t.TempDir(), "sample.csv")
	require.NoError(t, os.WriteFile(path, content.Bytes(), 0o600))

	db := testdb.CreateDatabase(t)
	summary, err := importer.New(db).ImportFile(t.Context(), path, importer.Options{IsSample: true})
	require.NoError(t, err)
	return places.NewRepository(db), summary
}

// searchTranscript interprets transcript and searches for its intent, as the app does.
func searchTranscript(t *testing.T, repository *places.Repository, transcript string, center geo.Point, radiusKm float64, now time.Time) []api.Place {
	t.Helper()
	intent := interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{Transcript: transcript}).Intent
	require.NotNil(t, intent.Cuisine)
	results, err := repository.SearchPlaces(t.Context(), api.SearchPlacesParams{
		Lat:            center.Lat,
		Lng:            center.Lng,
		RadiusKm:       radiusKm,
		Text:           new(strings.Join(append([]string{*intent.Cuisine}, intent.Keywords...), " ")),
		OpenLate:       &intent.OpenLate,
		MaxPriceLevel:  intent.MaxPriceLevel,
		MinRating:      intent.MinRating,
		Dietary:        intent.Dietary,
		Amenities:      intent.Amenities,
		EvaluationTime: &now,
	})
	require.NoError(t, err)
	return results
}

// findFirstClosing returns the time until which every one of results stays open.
func findFirstClosing(results []api.Place) time.Time {
	firstClosing := weekEnd
	for _, place := range results {
		if place.ClosesAt != nil && place.ClosesAt.Before(firstClosing) {
			firstClosing = *place.ClosesAt
		}
	}
	return firstClosing
}

func TestExampleRequestsFindThreeOpenPlacesAtAnyTime(t *testing.T) {
	repository, _ := importSample(t)
	for city, center := range centersByCity {
		for _, transcript := range exampleRequests {
			t.Run(city+"/"+transcript, func(t *testing.T) {
				for now := weekStart; now.Before(weekEnd); {
					results := searchTranscript(t, repository, transcript, center, defaultRadiusKm, now)
					require.GreaterOrEqual(t, len(results), 3, "at %v", now)
					for _, place := range results[:3] {
						require.Equal(t, new(true), place.OpenNow, "%s at %v", place.Name, now)
						require.Empty(t, place.UnmetCriteria, "%s at %v", place.Name, now)
					}
					now = findFirstClosing(results[:3])
				}
			})
		}
	}
}

// The app doubles the radius once by itself: 1 km covers 2 km, and "Widen search" then covers 4 km.
func TestGeorgianFoodInMarfaNeedsAWiderSearch(t *testing.T) {
	repository, _ := importSample(t)
	assert.Empty(t, searchTranscript(t, repository, "Georgian food", marfaCenter, 2, weekStart))
	assert.Len(t, searchTranscript(t, repository, "Georgian food", marfaCenter, 4, weekStart), 1)
}

func TestEveryRowBecomesAPlace(t *testing.T) {
	_, summary := importSample(t)
	rowCount := bytes.Count(restaurantsCSV, []byte("\n")) - 1
	assert.Equal(t, rowCount, summary.PlaceCount)
}

func TestEveryValueIsSupported(t *testing.T) {
	_, summary := importSample(t)
	assert.Empty(t, summary.Warnings)
}
