package places_test

import (
	"cmp"
	"strconv"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/hours"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

const (
	metersPerDegree = 111_195
	defaultTimeZone = "America/New_York"
	// denseFixtureCount is high enough for a search without a subject to sample the area first.
	denseFixtureCount = 1000
)

var origin = geo.Point{Lat: 40.73, Lng: -73.99}

type params = api.SearchPlacesParams

// searchCase is one search from origin. Places without a position lie north of it, nearest first.
type searchCase struct {
	name          string
	places        []places.Place
	params        params
	expectedNames []string
}

// runSearchCases compares the names of each case's results, in order.
func runSearchCases(t *testing.T, testCases []searchCase) {
	t.Helper()
	db := testdb.CreateDatabase(t)
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			replacePlaces(t, db, testCase.places...)
			assert.Equal(t, testCase.expectedNames, listNames(searchPlaces(t, db, testCase.params)))
		})
	}
}

func newPlace(name string, types ...string) places.Place {
	return places.Place{Name: name, Types: types}
}

// getLatNorth returns the latitude at distanceM north of origin.
func getLatNorth(distanceM float64) float64 {
	return origin.Lat + distanceM/metersPerDegree
}

func parseHours(t *testing.T, value string) hours.Schedule {
	t.Helper()
	schedule, err := hours.Parse(value)
	require.NoError(t, err)
	return schedule
}

// getInstant returns a New York time in the week that starts on Sunday, January 10, 2027.
func getInstant(weekday time.Weekday, hour, minute int) *time.Time {
	return new(time.Date(2027, time.January, 10+int(weekday), hour, minute, 0, 0, time.FixedZone("EST", -5*60*60)))
}

// replacePlaces stores fixtures as the only places, with a default for each required field.
func replacePlaces(t *testing.T, db *gorm.DB, fixtures ...places.Place) {
	t.Helper()
	require.NoError(t, db.Exec("DELETE FROM places").Error)
	rows := make([][]any, len(fixtures))
	for index, place := range fixtures {
		place.ID = strconv.Itoa(index)
		place.Lat = cmp.Or(place.Lat, getLatNorth(10*float64(index+1)))
		place.Lng = cmp.Or(place.Lng, origin.Lng)
		place.TimeZone = cmp.Or(place.TimeZone, defaultTimeZone)
		rows[index] = places.BuildRow(place)
	}

	pool, err := db.DB()
	require.NoError(t, err)
	connection, err := pool.Conn(t.Context())
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.Raw(func(driverConnection any) error {
		_, err := driverConnection.(*stdlib.Conn).Conn().CopyFrom(t.Context(), pgx.Identifier{"places"}, places.Columns, pgx.CopyFromRows(rows))
		return err
	}))
}

// searchPlaces defaults to 5 km around origin on a Wednesday at noon.
func searchPlaces(t *testing.T, db *gorm.DB, request params) []api.Place {
	t.Helper()
	request.Lat = cmp.Or(request.Lat, origin.Lat)
	request.Lng = cmp.Or(request.Lng, origin.Lng)
	request.RadiusKm = cmp.Or(request.RadiusKm, 5)
	request.EvaluationTime = cmp.Or(request.EvaluationTime, getInstant(time.Wednesday, 12, 0))
	results, err := places.NewRepository(db).SearchPlaces(t.Context(), request)
	require.NoError(t, err)
	return results
}

func listNames(results []api.Place) []string {
	var names []string
	for _, result := range results {
		names = append(names, result.Name)
	}
	return names
}
