package formats

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/hours"
)

const completeCSV = `id,name,lat,lng,address,city,state,postcode,types,rating,review_count,price_level,opening_hours,time_zone,dietary,amenities,phone,website
a1,Luca,43.65,-70.25,12 Oak St,Portland,ME,04101,pizza;restaurant,4.5,812,$$,Mo 01:00-02:00,America/New_York,vegan;halal,wifi;no_parking,207-555-0142,https://luca.example.com
`

// buildCSV returns a file with one valid row, which also has value in the column named header.
func buildCSV(header, value string) string {
	return fmt.Sprintf("name,lat,lng,%s\nLuca,1,2,\"%s\"\n", header, value)
}

func TestCSVFillsEveryField(t *testing.T) {
	assert.Equal(t, Record{
		SourceID: "a1", Name: "Luca", Lat: 43.65, Lng: -70.25,
		Address: Address{StreetLine: "12 Oak St", HouseNumber: "12", Street: "Oak St", City: "Portland", State: "ME", Postcode: "04101"},
		Types:   []string{"pizza", "restaurant"},
		Rating:  new(4.5), ReviewCount: new(812), PriceLevel: new(2),
		Hours:           hours.Schedule{{Start: 60, End: 120}},
		TimeZone:        "America/New_York",
		Dietary:         []api.Diet{api.DietVegan, api.DietHalal},
		Amenities:       []api.Amenity{api.AmenityWifi},
		AbsentAmenities: []api.Amenity{api.AmenityParking},
		Phone:           "207-555-0142",
		Website:         "https://luca.example.com",
	}, readOnlyRecord(t, completeCSV))
}

func TestCSVReadsPriceLevels(t *testing.T) {
	for _, value := range []string{"2", "2.0", "$$", "€€"} {
		assert.Equal(t, new(2), readOnlyRecord(t, buildCSV("price", value)).PriceLevel, value)
	}
}

func TestCSVReadsReviewCounts(t *testing.T) {
	for _, value := range []string{"1200", "1200.0", "1,200", "1.200", "1\u202f200"} {
		assert.Equal(t, new(1200), readOnlyRecord(t, buildCSV("reviews", value)).ReviewCount, value)
	}
}

func TestCSVTreatsRatingZeroWithoutReviewsAsUnknown(t *testing.T) {
	assert.Nil(t, readOnlyRecord(t, "name,lat,lng,rating,review_count\nLuca,1,2,0,0\n").Rating)
	assert.Nil(t, readOnlyRecord(t, buildCSV("rating", "0")).Rating)
}

func TestCSVCombinesTheColumnsOfTypes(t *testing.T) {
	record := readOnlyRecord(t, "name,lat,lng,amenity,cuisine\nLuca,1,2,cafe,\"['Thai', 'Cafe']\"\n")
	assert.Equal(t, []string{"thai", "cafe"}, record.Types)
}

func TestCSVReadsDietsInAnySpelling(t *testing.T) {
	assert.Equal(t, []api.Diet{api.DietGlutenFree}, readOnlyRecord(t, buildCSV("dietary", "Gluten-Free, gluten free")).Dietary)
}

func TestCSVReadsSynonymsOfAmenities(t *testing.T) {
	expected := []api.Amenity{api.AmenityWifi, api.AmenityDriveThrough, api.AmenityOutdoorSeating}
	assert.Equal(t, expected, readOnlyRecord(t, buildCSV("amenities", "Wi-Fi; Drive-thru; patio")).Amenities)
}

func TestCSVRemovesTheFractionOfANumericPostcode(t *testing.T) {
	assert.Equal(t, "60654", readOnlyRecord(t, buildCSV("zip", "60654.0")).Address.Postcode)
}

func TestCSVKeepsANameThatResemblesANullMarker(t *testing.T) {
	assert.Equal(t, "Nan", readOnlyRecord(t, "name,lat,lng\nNan,1,2\n").Name)
}

func TestCSVSplitsAnAddress(t *testing.T) {
	for value, expected := range map[string]Address{
		"12B Oak St, Suite 4": {StreetLine: "12B Oak St, Suite 4", HouseNumber: "12B", Street: "Oak St"},
		"Eichenweg 12":        {StreetLine: "Eichenweg 12", HouseNumber: "12", Street: "Eichenweg"},
		"5th Ave":             {StreetLine: "5th Ave", Street: "5th Ave"},
		"12 Oak St, Portland, ME 04101, USA": {
			StreetLine: "12 Oak St", HouseNumber: "12", Street: "Oak St", City: "Portland", State: "ME", Postcode: "04101",
		},
	} {
		assert.Equal(t, expected, readOnlyRecord(t, buildCSV("address", value)).Address, value)
	}
}

func TestCSVFindsTheStreetAmongUnitsAndCommas(t *testing.T) {
	for _, value := range []string{"Suite 4, 12 Oak St", "12 Oak St #4", "12 Oak St Ste. 200", "12 Oak St Unit B", "12, Oak St", "Oak St, 12"} {
		expected := Address{StreetLine: value, HouseNumber: "12", Street: "Oak St"}
		assert.Equal(t, expected, readOnlyRecord(t, buildCSV("address", value)).Address)
	}
}

func TestCSVRemovesTheCityFromTheStreetLine(t *testing.T) {
	record := readOnlyRecord(t, "name;lat;lng;address;city\nLuca;1;2;Eichenweg 12, 10115 Berlin;Berlin\n")
	assert.Equal(t, "Eichenweg 12", record.Address.StreetLine)
}

func TestCSVSkipsARowWithoutANameOrPosition(t *testing.T) {
	for row, expected := range map[string]SkipCause{
		",1,2":          CauseMissingName,
		"Luca,,2":       CauseMissingCoordinates,
		"Luca,NaN,2":    CauseMissingCoordinates,
		"Luca,north,2":  CauseInvalidCoordinates,
		"Luca,1,Inf":    CauseInvalidCoordinates,
		"Luca,-122,37":  CauseInvalidCoordinates,
		"Luca,37,180.5": CauseInvalidCoordinates,
		"Luca,0,0":      CauseInvalidCoordinates,
	} {
		assert.Equal(t, expected, readOnlySkippedRecord(t, "name,lat,lng\n"+row+"\n").Cause, row)
	}
}

func TestCSVSkipsARowWithAnInvalidValue(t *testing.T) {
	for _, testCase := range []struct {
		header, value string
		expected      SkipCause
	}{
		{"rating", "5.1", CauseInvalidRating},
		{"rating", "great", CauseInvalidRating},
		{"review_count", "-3", CauseInvalidReviewCount},
		{"review_count", "1.5", CauseInvalidReviewCount},
		{"review_count", "3000000000", CauseInvalidReviewCount},
		{"price_level", "5", CauseInvalidPriceLevel},
		{"price_level", "$12", CauseInvalidPriceLevel},
		{"time_zone", "America/Gotham", CauseInvalidTimeZone},
		{"time_zone", "America//Chicago", CauseInvalidTimeZone},
		{"time_zone", "Local", CauseInvalidTimeZone},
		{"time_zone", "EST", CauseInvalidTimeZone},
	} {
		assert.Equal(t, testCase.expected, readOnlySkippedRecord(t, buildCSV(testCase.header, testCase.value)).Cause, testCase.value)
	}
}

func TestCSVLeavesAnUnsupportedOptionalValueUnknown(t *testing.T) {
	for header, value := range map[string]string{
		"opening_hours": "dawn to dusk", "phone": "call us", "website": "javascript:alert(1)", "dietary": "paleo", "amenities": "jukebox",
	} {
		assert.Equal(t, Record{Name: "Luca", Lat: 1, Lng: 2}, readOnlyRecord(t, buildCSV(header, value)), header)
	}
}
