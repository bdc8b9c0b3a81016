package places_test

import (
	"cmp"
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/hours"
	"saybite/internal/interpreter"
	"saybite/internal/places"
	"saybite/internal/testdb"
)

// typesByText lists the generated types that each generated text matches.
var typesByText = map[string][]string{
	"food":     {"ramen", "japanese", "burrito", "mexican"},
	"japanese": {"ramen", "japanese"},
	"ramen":    {"ramen"},
	"burrito":  {"burrito", "mexican"},
}

func TestSearchEqualsBruteForce(t *testing.T) {
	centersByName := map[string]geo.Point{
		"middle latitude": origin,
		"antimeridian":    {Lat: -16.8, Lng: 180},
		"pole":            {Lat: 89.9, Lng: 40},
	}
	db := testdb.CreateDatabase(t)
	// One repository serves every request, so that its cached time zones are both right and wrong.
	repository := places.NewRepository(db)
	for name, center := range centersByName {
		t.Run(name, func(t *testing.T) {
			random := rand.New(rand.NewPCG(5, 6))
			fixtures := generatePlaces(t, random, center)
			replacePlaces(t, db, fixtures...)

			for index := range 100 {
				request := generateParams(random, center)
				results, err := repository.SearchPlaces(t.Context(), request)
				require.NoError(t, err)
				require.Equal(t, searchByBruteForce(t, fixtures, request), listNames(results), "request %d for %q", index, *request.Text)
			}
		})
	}
}

func selectValue[T any](random *rand.Rand, values ...T) T {
	return values[random.IntN(len(values))]
}

// generatePoint is densest at center, like the restaurants of a city.
func generatePoint(random *rand.Rand, center geo.Point) geo.Point {
	spread := selectValue(random, 0.01, 0.05, 0.19)
	lngSpread := spread / math.Cos(center.Lat*math.Pi/180)
	return geo.Point{
		Lat: center.Lat + spread*(random.Float64()-0.5),
		Lng: math.Remainder(center.Lng+lngSpread*(random.Float64()-0.5), 360),
	}
}

func generatePlaces(t *testing.T, random *rand.Rand, center geo.Point) []places.Place {
	schedules := []hours.Schedule{nil, parseHours(t, "24/7"), parseHours(t, "Mo-Fr 08:00-15:00"), parseHours(t, "We-Su 17:00-02:00")}
	fixtures := make([]places.Place, denseFixtureCount)
	for index := range fixtures {
		point := generatePoint(random, center)
		fixtures[index] = places.Place{
			Name:       fmt.Sprintf("Fixture %d", index),
			Lat:        point.Lat,
			Lng:        point.Lng,
			Types:      []string{selectValue(random, "ramen", "japanese", "burrito", "mexican", "bar")},
			Rating:     selectValue(random, nil, new(1+4*random.Float64()), new(4+random.Float64())),
			PriceLevel: selectValue(random, nil, new(1), new(2), new(4)),
			Hours:      selectValue(random, schedules...),
			TimeZone:   selectValue(random, defaultTimeZone, "Asia/Kathmandu"),
			Amenities:  selectValue(random, nil, []api.Amenity{api.AmenityWifi}),
		}
		if hasRareAmenity := random.IntN(50) == 0; hasRareAmenity {
			fixtures[index].Amenities = append(fixtures[index].Amenities, api.AmenityLiveMusic)
		}
	}
	return fixtures
}

func generateParams(random *rand.Rand, center geo.Point) params {
	point := generatePoint(random, center)
	return params{
		Lat:            point.Lat,
		Lng:            point.Lng,
		RadiusKm:       selectValue(random, 0.5, 5, 25, 50),
		Text:           new(selectValue(random, "food", "food", "japanese", "ramen", "burrito")),
		OpenNow:        new(selectValue(random, false, true)),
		MaxPriceLevel:  selectValue(random, nil, nil, new(2)),
		Amenities:      selectValue(random, nil, nil, []api.Amenity{api.AmenityWifi}, []api.Amenity{api.AmenityLiveMusic}),
		SortBy:         new(selectValue(random, api.SortByScore, api.SortByScore, api.SortByDistance)),
		EvaluationTime: getInstant(time.Sunday, 0, random.IntN(52*hours.MinutesPerWeek)),
	}
}

type rankedPlace struct {
	name       string
	unmetCount int
	score      float64
	distanceM  float64
}

// searchByBruteForce ranks every fixture as the app does, and returns the first 30 names.
func searchByBruteForce(t *testing.T, fixtures []places.Place, request params) []string {
	relevanceByType := getRelevanceByType(t, *request.Text)
	var matches []rankedPlace
	for _, place := range fixtures {
		relevance, hasSubject := relevanceByType[place.Types[0]]
		isClosed := isKnownToBeClosed(t, place, *request.EvaluationTime)
		ranked := rankPlace(place, request, relevance, isClosed)
		if hasSubject && ranked.distanceM <= request.RadiusKm*1000 && (!isClosed || !*request.OpenNow) {
			matches = append(matches, ranked)
		}
	}
	slices.SortFunc(matches, func(first, second rankedPlace) int {
		return cmp.Or(first.unmetCount-second.unmetCount, cmp.Compare(second.score, first.score), cmp.Compare(first.distanceM, second.distanceM))
	})
	var names []string
	for _, match := range matches[:min(len(matches), 30)] {
		names = append(names, match.name)
	}
	return names
}

// getRelevanceByType asks the parser, so that the test fails when the SQL disagrees with it.
func getRelevanceByType(t *testing.T, text string) map[string]float64 {
	var summaries []api.PlaceSummary
	for _, placeType := range typesByText[text] {
		summaries = append(summaries, api.PlaceSummary{PlaceID: placeType, Name: "Fixture", Types: []string{placeType}})
	}
	return interpreter.NewParser().InterpretRequest(t.Context(), api.InterpretRequest{Transcript: text, Places: summaries}).Relevance
}

func isKnownToBeClosed(t *testing.T, place places.Place, now time.Time) bool {
	location, err := time.LoadLocation(place.TimeZone)
	require.NoError(t, err)
	isOpen := place.Hours.GetStatus(now, location).OpenNow
	return isOpen != nil && !*isOpen
}

func rankPlace(place places.Place, request params, relevance float64, isClosed bool) rankedPlace {
	ranked := rankedPlace{
		name:      place.Name,
		distanceM: geo.ComputeDistanceM(geo.Point{Lat: request.Lat, Lng: request.Lng}, geo.Point{Lat: place.Lat, Lng: place.Lng}),
	}
	priceFit := 1.0
	if request.MaxPriceLevel != nil && (place.PriceLevel == nil || *place.PriceLevel > *request.MaxPriceLevel) {
		priceFit = 0.3
		ranked.unmetCount++
	}
	if len(request.Amenities) > 0 && !slices.Contains(place.Amenities, request.Amenities[0]) {
		ranked.unmetCount++
	}
	if isClosed || (*request.OpenNow && place.Hours == nil) {
		ranked.unmetCount++
	}
	if *request.SortBy == api.SortByScore {
		rating := *cmp.Or(place.Rating, new(3.0))
		ranked.score = 0.35*relevance + 0.3*rating/5 + 0.2*(1-ranked.distanceM/(request.RadiusKm*1000)) + 0.15*priceFit
	}
	return ranked
}
