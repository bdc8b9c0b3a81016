package geocoding_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
)

const (
	bostonLabel         = "Boston (Massachusetts, United States)"
	portlandMaineLabel  = "Portland (Maine, United States)"
	portlandOregonLabel = "Portland (Oregon, United States)"
	saintLouisLabel     = "St. Louis (Missouri, United States)"
	newburyStreetLabel  = "Newbury Street (Boston, Massachusetts)"
	harvardSquareLabel  = "Harvard Square (Cambridge, Massachusetts)"
)

func TestEveryKindOfLocationIsFound(t *testing.T) {
	f := createPopulatedFixture(t)

	for query, expected := range map[string]string{
		"Berlin": "city", "Back Bay": "neighborhood", "Fore Street": "street",
		"CB2 3NJ": "postcode", "Harvard": "station", "Marienplatz": "landmark",
	} {
		t.Run(query, func(t *testing.T) {
			results := f.geocodeQuery(t, query, nil)

			require.NotEmpty(t, results)
			assert.Equal(t, query, results[0].Name)
			assert.Equal(t, []string{expected}, results[0].Types)
		})
	}
}

func TestSpellingsOfANameAreEqual(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{
		"St. Louis":            saintLouisLabel,
		"Saint Louis":          saintLouisLabel,
		"saint-louis":          saintLouisLabel,
		"NEWBURY ST":           newburyStreetLabel,
		"Fifth Avenue":         "5th Ave (New York, New York)",
		"southwest oak street": "SW Oak Street (Portland, Oregon)",
		"Friedrichstr.":        "Friedrichstraße (Berlin, Germany)",
		"munchen":              "München (Germany)",
		"Munich":               "München (Germany)",
		"the Back Bay":         "Back Bay (Boston, Massachusetts)",
	})
}

func TestPrefixSuggestsALocation(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{
		"b":              bostonLabel,
		"newbury stre":   newburyStreetLabel,
		"sain":           saintLouisLabel,
		"st lo":          saintLouisLabel,
		"0211":           "02116 (Boston, Massachusetts)",
		"Portland, Mai":  portlandMaineLabel,
		"Portland, Oreg": portlandOregonLabel,
	})
}

func TestLastWordIsBothAnAbbreviationAndAPrefix(t *testing.T) {
	labels := listLabels(createPopulatedFixture(t).geocodeQuery(t, "st", nil))

	assert.Subset(t, labels, []string{saintLouisLabel, "Stanford (California, United States)"})
}

func TestAreaAfterTheNameExcludesOtherLocations(t *testing.T) {
	f := createPopulatedFixture(t)

	for query, expected := range map[string]string{
		"Portland, ME":               portlandMaineLabel,
		"Portland, Oregon":           portlandOregonLabel,
		"portland oregon usa":        portlandOregonLabel,
		"Kansas City, KS":            "Kansas City (Kansas, United States)",
		"Cambridge, UK":              "Cambridge (United Kingdom)",
		"Main St, Cambridge, MA":     "Main Street (Cambridge, Massachusetts)",
		"Fifth Avenue, New York, NY": "5th Ave (New York, New York)",
	} {
		t.Run(query, func(t *testing.T) {
			assert.Equal(t, []string{expected}, listLabels(f.geocodeQuery(t, query, boston)))
		})
	}
}

func TestAreaOutsideTheAddressLocatesAName(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{
		"Harvard Square, Boston":     harvardSquareLabel,
		"Newbury Street, Back Bay":   newburyStreetLabel,
		"Newbury, Boston":            newburyStreetLabel,
		"Market Street, Saint Louis": "Market Street (St. Louis, Missouri)",
		"Marienplatz, Munich":        "Marienplatz (München, Germany)",
	})
}

func TestVagueWordsAndNumbersAreIgnored(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{
		"downtown Boston":    bostonLabel,
		"the Boston area":    bostonLabel,
		"Boston, MA 02116":   bostonLabel,
		"New York City":      "New York (New York, United States)",
		"175 Newbury Street": newburyStreetLabel,
	})
}

func TestDowntownAloneIsTheCenterOfTheSurroundingCity(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, boston, map[string]string{"downtown": bostonLabel})
}

func TestNearMatchComesFirst(t *testing.T) {
	f := createPopulatedFixture(t)

	assert.Equal(t, []string{portlandMaineLabel, portlandOregonLabel}, listLabels(f.geocodeQuery(t, "Portland", boston)))
	assert.Equal(t, []string{portlandOregonLabel, portlandMaineLabel}, listLabels(f.geocodeQuery(t, "Portland", seattle)))
}

func TestLargerCityComesFirstWithoutAPosition(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{"Portland": portlandOregonLabel})
}

func TestDistantExactNameComesBeforeANearPrefix(t *testing.T) {
	expected := []string{"Cambridge (Massachusetts, United States)", "Cambridge (United Kingdom)", "Cambridge Street (Boston, Massachusetts)"}

	assert.Equal(t, expected, listLabels(createPopulatedFixture(t).geocodeQuery(t, "Cambridge", boston)))
}

func TestSquareAndNeighborhoodOfOneNameAreOneResult(t *testing.T) {
	assert.Equal(t, []string{harvardSquareLabel}, listLabels(createPopulatedFixture(t).geocodeQuery(t, "Harvard Square", boston)))
}

func TestNearStreetIsFoundAmongHundredsWithItsName(t *testing.T) {
	content := "name,lat,lng,address,city\n"
	for index := range 300 {
		lat, lng := 35+index/20, -110+index%20
		content += fmt.Sprintf("Luca,%[1]d,%[2]d,1 Main St,Town %[3]d\nKumo,%[1]d,%[2]d,2 Main St,Town %[3]d\n", lat, lng, index)
	}
	content += "Ember,47.6,-122.3,3 Main St,Seattle\n"

	createFixture(t, writeFile(t, "streets.csv", content)).assertFirstResults(t, seattle, map[string]string{
		"Main Street": "Main St (Seattle, Washington)",
		"m":           "Main St (Seattle, Washington)",
	})
}

func TestUnknownLocationGivesAnEmptyList(t *testing.T) {
	f := createPopulatedFixture(t)

	for _, query := range []string{"Atlantis", "Portland, Texas", "%", "_oston", "Boston x|.*(", "' OR 1=1 --", "?!", strings.Repeat("x ", 100)} {
		t.Run(query, func(t *testing.T) {
			assert.Equal(t, []api.Place{}, f.geocodeQuery(t, query, boston))
		})
	}
}
