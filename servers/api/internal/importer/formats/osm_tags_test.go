package formats

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/hours"
)

// buildTaggedNode returns an Overpass reply with one node, which has the given "key=value" tags.
func buildTaggedNode(t *testing.T, pairs ...string) string {
	t.Helper()
	nodeTags := tags{}
	for _, pair := range pairs {
		key, value, _ := strings.Cut(pair, "=")
		nodeTags[key] = value
	}
	encoded, err := json.Marshal(nodeTags)
	require.NoError(t, err)
	return buildOverpassReply(`{"type": "node", "id": 7, "lat": 10, "lon": 20, "tags": ` + string(encoded) + `}`)
}

func buildRestaurantNode(t *testing.T, pairs ...string) string {
	t.Helper()
	return buildTaggedNode(t, append([]string{"amenity=restaurant", "name=Luca"}, pairs...)...)
}

func TestTagsFillEveryField(t *testing.T) {
	content := buildRestaurantNode(t, "cuisine=Pizza; italian", "addr:housenumber=12", "addr:street=Oak Street",
		"addr:suburb=Old Port", "addr:city=Portland", "addr:state=ME", "addr:postcode=04101", "addr:country=US",
		"opening_hours=Mo 01:00-02:00", "diet:vegan=only", "takeaway=yes", "delivery=no", "price_range=$$",
		"contact:phone=+1 207 555 0142;+1 207 555 0143", "contact:website=luca.example.com")
	assert.Equal(t, Record{
		SourceID: "node/7", Name: "Luca", Lat: 10, Lng: 20,
		Address: Address{
			StreetLine: "12 Oak Street", HouseNumber: "12", Street: "Oak Street", Neighborhood: "Old Port",
			City: "Portland", State: "ME", Postcode: "04101", Country: "US",
		},
		Types:           []string{"pizza", "italian", "restaurant"},
		PriceLevel:      new(2),
		Hours:           hours.Schedule{{Start: 60, End: 120}},
		Dietary:         []api.Diet{api.DietVegan},
		Amenities:       []api.Amenity{api.AmenityTakeaway},
		AbsentAmenities: []api.Amenity{api.AmenityDelivery},
		Phone:           "+1 207 555 0142",
		Website:         "https://luca.example.com",
	}, readOnlyRecord(t, content))
}

func TestTagsSelectPlacesToEatAndDrink(t *testing.T) {
	for _, tag := range []string{"amenity=fast_food", "amenity=pub", "amenity=ice_cream", "amenity=nightclub;bar", "shop=bakery"} {
		assert.Len(t, readContent(t, buildTaggedNode(t, tag, "name=Luca")).records, 1, tag)
	}
}

func TestTagsOfOtherFeaturesProduceNothing(t *testing.T) {
	for _, tag := range []string{"amenity=bank", "shop=supermarket", "highway=bus_stop", "disused:amenity=restaurant"} {
		sink := readContent(t, buildTaggedNode(t, tag, "name=Luca"))
		assert.Equal(t, &recordingSink{info: sink.info}, sink, tag)
	}
}

func TestTagsSkipAVenueThatADinerCannotUse(t *testing.T) {
	for tag, expected := range map[string]SkipCause{
		"name=":                CauseMissingName,
		"disused=yes":          CauseDisused,
		"opening_hours=closed": CauseDisused,
		"access=private":       CausePrivate,
	} {
		assert.Equal(t, expected, readOnlySkippedRecord(t, buildRestaurantNode(t, tag)).Cause, tag)
	}
}

func TestTagsNameAVenueByItsBrand(t *testing.T) {
	assert.Equal(t, "Patty Wagon", readOnlyRecord(t, buildTaggedNode(t, "amenity=fast_food", "brand=Patty Wagon")).Name)
}

func TestTagsGiveAnAmenityThreeValues(t *testing.T) {
	type amenities struct{ present, absent []api.Amenity }
	for tag, expected := range map[string]amenities{
		"drive_through=yes":        {present: []api.Amenity{api.AmenityDriveThrough}},
		"drive_through=no":         {absent: []api.Amenity{api.AmenityDriveThrough}},
		"outdoor_seating=terrace":  {present: []api.Amenity{api.AmenityOutdoorSeating}},
		"internet_access=wlan":     {present: []api.Amenity{api.AmenityWifi}},
		"internet_access=terminal": {},
		"wheelchair=limited":       {},
		"min_age=21":               {absent: []api.Amenity{api.AmenityKidFriendly}},
		"amenity=pub":              {present: []api.Amenity{api.AmenityAlcohol}},
		"bar=no":                   {},
	} {
		record := readOnlyRecord(t, buildRestaurantNode(t, tag))
		assert.Equal(t, expected, amenities{record.Amenities, record.AbsentAmenities}, tag)
	}
}

func TestTagsDoNotConfirmALimitedDiet(t *testing.T) {
	assert.Empty(t, readOnlyRecord(t, buildRestaurantNode(t, "diet:vegan=no", "diet:gluten_free=limited")).Dietary)
}

func TestTagsOrderTheStreetLineByCountry(t *testing.T) {
	content := buildRestaurantNode(t, "addr:housenumber=12", "addr:street=Eichenweg", "addr:country=DE")
	assert.Equal(t, "Eichenweg 12", readOnlyRecord(t, content).Address.StreetLine)
}

func TestTagsClassifyLandmarks(t *testing.T) {
	for tag, expected := range map[string]LandmarkKind{
		"place=village":       KindCity,
		"place=neighbourhood": KindNeighborhood,
		"railway=station":     KindStation,
		"tourism=museum":      KindLandmark,
	} {
		actual := readContent(t, buildTaggedNode(t, tag, "name=Alder")).landmarks
		assert.Equal(t, []Landmark{{Name: "Alder", Kind: expected, Lat: 10, Lng: 20}}, actual, tag)
	}
}

func TestTagsDescribeACity(t *testing.T) {
	content := buildTaggedNode(t, "place=city", "name=München", "name:en=Munich", "population=1,500,000", "is_in:country_code=DE")
	expected := Landmark{Name: "München", AlternateNames: []string{"Munich"}, Kind: KindCity, Lat: 10, Lng: 20, Country: "DE", Population: 1_500_000}
	assert.Equal(t, []Landmark{expected}, readContent(t, content).landmarks)
}

func TestTagsWithoutANameAreNoLandmark(t *testing.T) {
	assert.Empty(t, readContent(t, buildTaggedNode(t, "leisure=park")).landmarks)
}
