package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/api"
	"saybite/internal/hours"
	"saybite/internal/importer/formats"
)

func TestMergeFields(t *testing.T) {
	wifi, delivery := []api.Amenity{api.AmenityWifi}, []api.Amenity{api.AmenityDelivery}
	fullAddress := formats.Address{StreetLine: "12 Oak St", HouseNumber: "12", Street: "Oak St", City: "Salem", State: "OR", Postcode: "97301"}
	detailed := formats.Record{
		Address: fullAddress, Rating: new(4.5), ReviewCount: new(20), PriceLevel: new(2),
		Hours: hours.Schedule{{Start: 600, End: 900}}, Phone: "+1 503 555 0100", Website: "https://example.com",
		Amenities: wifi, AbsentAmenities: delivery,
	}

	for name, testCase := range map[string]struct{ first, second, expected formats.Record }{
		"the second record fills unknown fields": {second: detailed, expected: detailed},
		"the first record wins a conflict": {
			first:    detailed,
			second:   formats.Record{PriceLevel: new(4), Hours: hours.Schedule{{Start: 0, End: 60}}, Phone: "+1 503 555 0199"},
			expected: detailed,
		},
		"an amenity is never both present and absent": {
			first:    formats.Record{Amenities: wifi, AbsentAmenities: delivery},
			second:   formats.Record{Amenities: delivery, AbsentAmenities: wifi},
			expected: formats.Record{Amenities: wifi, AbsentAmenities: delivery},
		},
		"the rating with more reviews wins": {
			first:    formats.Record{Rating: new(5.0), ReviewCount: new(2)},
			second:   formats.Record{Rating: new(4.2), ReviewCount: new(300)},
			expected: formats.Record{Rating: new(4.2), ReviewCount: new(300)},
		},
		"lists are combined": {
			first:    formats.Record{Types: []string{"pizza", "restaurant"}},
			second:   formats.Record{Types: []string{"italian", "pizza"}, Dietary: []api.Diet{api.DietVegan}},
			expected: formats.Record{Types: []string{"pizza", "restaurant", "italian"}, Dietary: []api.Diet{api.DietVegan}},
		},
		"an address with a house number replaces a street alone": {
			first:    formats.Record{Address: formats.Address{StreetLine: "Oak Street", Street: "Oak Street"}},
			second:   formats.Record{Address: fullAddress},
			expected: formats.Record{Address: fullAddress},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, *mergeFields(testCase.first, testCase.second))
		})
	}
}
