package geocoding_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/api"
	"saybite/internal/geocoding"
)

const (
	bostonLabel         = "Boston (Massachusetts, United States)"
	portlandMaineLabel  = "Portland (Maine, United States)"
	portlandOregonLabel = "Portland (Oregon, United States)"
	newYorkLabel        = "New York (New York, United States)"
	postcodeLabel       = "02116 (Boston, Massachusetts)"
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
		"5 Ave":                "5th Ave (New York, New York)",
		"N.Y.C.":               newYorkLabel,
		"the Back Bay":         "Back Bay (Boston, Massachusetts)",
	})
}

func TestPrefixSuggestsALocation(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{
		"b":              bostonLabel,
		"newbury stre":   newburyStreetLabel,
		"sain":           saintLouisLabel,
		"st lo":          saintLouisLabel,
		"0211":           postcodeLabel,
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
		"downtown Boston":   bostonLabel,
		"the Boston area":   bostonLabel,
		"Boston, MA 02116":  bostonLabel,
		"New York City":     newYorkLabel,
		"near the Back Bay": "Back Bay (Boston, Massachusetts)",
		"175 Newbury St, Boston, MA 02116-2802, USA": newburyStreetLabel,
		"175 Newbury Street":                         newburyStreetLabel,
	})
}

func TestZIPCodeMayHaveALabelOrASuffix(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{"zip code 02116": postcodeLabel, "02116-2802": postcodeLabel})
}

func TestNicknameFindsACity(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, nil, map[string]string{"NY": newYorkLabel, "New York City, NY": newYorkLabel})
}

func TestStreetNumberEqualsItsOrdinal(t *testing.T) {
	for name, expected := range map[string]string{"W 42 St": "west 42nd street", "113 Ave": "113th avenue", "21 Street": "21st street", "Route 66": "route 66"} {
		assert.Equal(t, expected, geocoding.NormalizeName(name))
	}
}

// createStreetFixture returns one restaurant in Boston on each of streets.
func createStreetFixture(t *testing.T, streets ...string) fixture {
	t.Helper()
	content := "name,lat,lng,address,city\n"
	for _, street := range streets {
		content += fmt.Sprintf("Luca,42.35,-71.08,1 %s,Boston\n", street)
	}
	return createFixture(t, writeFile(t, "streets.csv", content))
}

func TestStreetIsFoundWithoutItsDirection(t *testing.T) {
	createStreetFixture(t, "W 14th St").assertFirstResults(t, boston, map[string]string{"14th Street": "W 14th St (Boston, Massachusetts)"})
}

func TestUnknownSideOfACityIsNotAStreet(t *testing.T) {
	assert.Empty(t, createStreetFixture(t, "North Street").geocodeQuery(t, "North Boston", boston))
}

func TestMisspelledNameIsFoundNearby(t *testing.T) {
	createPopulatedFixture(t).assertFirstResults(t, boston, map[string]string{
		"Cambrydge":  "Cambridge (Massachusetts, United States)",
		"Newbery St": newburyStreetLabel,
		"Backbay":    "Back Bay (Boston, Massachusetts)",
	})
}

func TestDistantSimilarNameIsNoMisspelling(t *testing.T) {
	assert.Empty(t, createPopulatedFixture(t).geocodeQuery(t, "Stamford", boston))
}

func TestOtherNumberOrLetterIsNoMisspelling(t *testing.T) {
	f := createStreetFixture(t, "Avenue A", "Route 128")

	assert.Empty(t, f.geocodeQuery(t, "Avenue D", boston))
	assert.Empty(t, f.geocodeQuery(t, "Route 129", boston))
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

func TestDistantMajorCityComesBeforeANearPrefix(t *testing.T) {
	f := createStreetFixture(t, "Denver Street")

	f.importFile(t, writeFile(t, "denver.csv", cityHeader+generateCityRows(30, 39.74, -104.99, "Denver", "CO")))

	f.assertFirstResults(t, boston, map[string]string{"Denver": "Denver (Colorado, United States)"})
}

func TestNearPrefixComesBeforeADistantSmallCity(t *testing.T) {
	expected := []string{"Cambridge (Massachusetts, United States)", "Cambridge Street (Boston, Massachusetts)", "Cambridge (United Kingdom)"}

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
