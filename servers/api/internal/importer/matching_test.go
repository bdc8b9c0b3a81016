package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saybite/internal/importer/formats"
)

// listing describes a record that lies northM meters north of a fixed point.
type listing struct {
	name                string
	northM              float64
	houseNumber, street string
}

// groupListings returns the indexes of listings, partitioned by restaurant.
func groupListings(listings ...listing) [][]uint64 {
	const metersPerDegree = 111_195
	var records []*sourceRecord
	for index, l := range listings {
		record := formats.Record{Name: l.name, Lat: 40.7 + l.northM/metersPerDegree, Address: formats.Address{HouseNumber: l.houseNumber, Street: l.street}}
		records = append(records, newSourceRecord(uint64(index), &record, &Dataset{}))
	}
	groups := groupRecords(records)
	indexes := make([][]uint64, len(groups))
	for groupIndex, group := range groups {
		for _, record := range group {
			indexes[groupIndex] = append(indexes[groupIndex], record.id)
		}
	}
	return indexes
}

func TestRecordsOfOneRestaurantAreGrouped(t *testing.T) {
	for name, listings := range map[string][]listing{
		"equal names within 75 m":       {{"Luca", 0, "", ""}, {"Luca", 70, "", ""}},
		"spellings of one name":         {{"The Salt & Pepper Café", 0, "", ""}, {"salt and pepper cafe", 10, "", ""}},
		"one address is missing":        {{"Luca", 0, "12", "Oak St"}, {"Luca", 10, "", ""}},
		"longer name at one address":    {{"Luca", 0, "12", "Oak St"}, {"Luca Trattoria", 10, "12", "Oak Street"}},
		"synonyms at one address":       {{"Nino's Pizza", 0, "12", "Oak St"}, {"Pizzeria Nino", 10, "12", "Oak St"}},
		"shortened street name":         {{"Luca", 0, "12", "Lex Ave"}, {"Luca", 10, "12", "North Lexington Avenue"}},
		"building with several numbers": {{"Luca", 0, "12", "Oak St"}, {"Luca", 10, "12A-14", "Oak St"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, groupListings(listings...), 1)
		})
	}
}

func TestDifferentRestaurantsStayApart(t *testing.T) {
	for name, listings := range map[string][]listing{
		"equal names beyond 75 m":          {{"Luca", 0, "", ""}, {"Luca", 80, "", ""}},
		"branches at different numbers":    {{"Luca", 0, "12", "Oak St"}, {"Luca", 30, "15", "Oak St"}},
		"branches at hyphenated numbers":   {{"Luca", 0, "61-09", "Oak St"}, {"Luca", 30, "61-20", "Oak St"}},
		"branches at different letters":    {{"Luca", 0, "12a", "Oak St"}, {"Luca", 30, "12B", "Oak St"}},
		"branches on different streets":    {{"Luca", 0, "12", "Oak St"}, {"Luca", 30, "12", "Elm St"}},
		"longer name without an address":   {{"Luca", 0, "12", "Oak St"}, {"Luca Trattoria", 10, "", ""}},
		"different names at one address":   {{"Luca", 0, "12", "Oak St"}, {"Kumo", 0, "12", "Oak St"}},
		"different numbers in the names":   {{"Pier 1", 0, "12", "Oak St"}, {"Pier 12", 18, "12", "Oak St"}},
		"two venues of one owner":          {{"Nino's Pizza", 0, "12", "Oak St"}, {"Nino's Bakery", 10, "12", "Oak St"}},
		"generic name within another name": {{"Café", 0, "12", "Oak St"}, {"Café Luca", 10, "12", "Oak St"}},
		"different names of symbols only":  {{"🍕", 0, "", ""}, {"🍜", 10, "", ""}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, groupListings(listings...), 2)
		})
	}
}

func TestRecordWithoutAnAddressDoesNotJoinTwoBranches(t *testing.T) {
	actual := groupListings(listing{"Luca", 0, "", ""}, listing{"Luca", 10, "12", "Oak St"}, listing{"Luca", 20, "15", "Oak St"})

	assert.Equal(t, [][]uint64{{0, 1}, {2}}, actual)
}

func TestRecordJoinsTheNearestBranch(t *testing.T) {
	actual := groupListings(listing{"Luca", 0, "12", "Oak St"}, listing{"Luca", 60, "15", "Oak St"}, listing{"Luca", 50, "", ""})

	assert.Equal(t, [][]uint64{{0}, {1, 2}}, actual)
}

func TestRecordPrefersAnEqualNameToANearerSimilarOne(t *testing.T) {
	actual := groupListings(listing{"Luca", 0, "12", "Oak St"}, listing{"Luca Rooftop", 40, "", ""}, listing{"Luca Rooftop", 5, "12", "Oak St"})

	assert.Equal(t, [][]uint64{{0}, {1, 2}}, actual)
}
