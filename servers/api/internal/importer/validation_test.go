package importer

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUnrelatedFileOfTheSameNameIsRefused(t *testing.T) {
	for name, contents := range map[string]struct{ previous, next string }{
		"distant city":                    {lucaCSV, chicagoCSV},
		"neighboring city":                {generateCSV(100), lucaCSV},
		"small part of the previous file": {generateCSV(100), generateCSV(49)},
	} {
		t.Run(name, func(t *testing.T) {
			importer := createImporter(t)
			importContent(t, importer, contents.previous, Options{})
			expected := listPlaceNames(t, importer)

			_, err := importer.ImportFile(t.Context(), writeFile(t, "restaurants", contents.next), Options{})

			assert.ErrorIs(t, err, ErrInvalidOptions)
			assert.Equal(t, expected, listPlaceNames(t, importer))
		})
	}
}

func TestFileOfTheSameNameMayRemoveHalfOfTheRestaurants(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, generateCSV(100), Options{})

	importContent(t, importer, generateCSV(50), Options{})

	assert.Len(t, listPlaceNames(t, importer), 50)
}

func TestExplicitNameReplacesAnUnrelatedDataset(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, lucaCSV, mapOptions)

	importContent(t, importer, chicagoCSV, mapOptions)

	assert.Equal(t, []string{"Ember"}, listPlaceNames(t, importer))
}

func TestCSVThatIsCutInALastCellLeavesThePreviousData(t *testing.T) {
	importer := createImporter(t)
	content := generateCSV(100)
	importContent(t, importer, content, mapOptions)

	_, err := importer.ImportFile(t.Context(), writeFile(t, "cut.csv", content[:len(generateCSV(90))-3]), mapOptions)

	assert.ErrorContains(t, err, "truncated")
	assert.Len(t, listPlaceNames(t, importer), 100)
}

func TestEditedCSVNeedsNoFinalLineBreak(t *testing.T) {
	importer := createImporter(t)
	importContent(t, importer, generateCSV(100), mapOptions)

	importContent(t, importer, strings.TrimSpace(generateCSV(98)), mapOptions)

	assert.Len(t, listPlaceNames(t, importer), 98)
}
