package formats

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildLargeCSV(rowCount int) string {
	var content strings.Builder
	content.WriteString("name,lat,lng\n")
	for index := range rowCount {
		fmt.Fprintf(&content, "Restaurant %d,40.5,-73.25\n", index)
	}
	return content.String()
}

func TestCSVReadsFilesAsPeopleSaveThem(t *testing.T) {
	for name, content := range map[string]string{
		"header case and spaces":        " NAME , Lat,LNG, Rating \nLuca, 40.5, -73.25, 4.5\n",
		"header aliases":                "Restaurant Name,Latitude,Longitude,Stars\nLuca,40.5,-73.25,4.5\n",
		"column's own name over alias":  "title,name,lat,lng,rating\nOwner,Luca,40.5,-73.25,4.5\n",
		"semicolons and decimal commas": "name;lat;lng;rating\nLuca;40,5;-73,25;4,5\n",
		"quoted decimal commas":         "name,lat,lng,rating\nLuca,\"40,5\",\"-73,25\",\"4,5\"\n",
		"tabs with an empty cell":       "name\tcity\tlat\tlng\trating\nLuca\t\t40.5\t-73.25\t4.5\n",
		"byte-order mark and quotes":    byteOrderMark + "\"name\",\"lat\",\"lng\",\"rating\"\nLuca,40.5,-73.25,4.5\n",
		"Windows line breaks":           "name,lat,lng,rating\r\nLuca,40.5,-73.25,4.5\r\n",
		"Macintosh line breaks":         "name,lat,lng,rating\rLuca,40.5,-73.25,4.5\r",
		"no final line break":           "name,lat,lng,rating\nLuca,40.5,-73.25,4.5",
		"empty rows":                    "\nname,lat,lng,rating\n,,,\n\nLuca,40.5,-73.25,4.5\n ,\n",
		"title above the header":        "Our \"best\" restaurants, 2026\n\nname;lat;lng;rating\nLuca;40.5;-73.25;4.5\n",
		"repeated header":               "name,lat,lng,rating\nLuca,40.5,-73.25,4.5\nname,lat,lng,rating\n",
		"trailing separators":           "name,lat,lng,rating\nLuca,40.5,-73.25,4.5,,\n",
		"omitted trailing cells":        "name,lat,lng,rating,phone\nLuca,40.5,-73.25,4.5\n",
		"null markers":                  "name,lat,lng,rating,price,city\nLuca,40.5,-73.25,4.5,N/A,-\n",
		"typographic minus":             "name,lat,lng,rating\nLuca,40.5,−73.25,4.5\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, Record{Name: "Luca", Lat: 40.5, Lng: -73.25, Rating: new(4.5)}, readOnlyRecord(t, content))
		})
	}
}

func TestCSVFollowsAColumnMapping(t *testing.T) {
	mapping := map[string]string{"name": "Lokal", "lat": "x", "lng": "y"}
	sink, err := readWithOptions(t, "name,LOKAL,x,y\nOwner,Luca,40.5,-73.25\n", Options{ColumnMapping: mapping})
	require.NoError(t, err)
	assert.Equal(t, []Record{{Name: "Luca", Lat: 40.5, Lng: -73.25}}, sink.records)
}

func TestCSVUsesAMappedHeaderOnlyOnce(t *testing.T) {
	sink, err := readWithOptions(t, "name,lat,lng,region\nLuca,1,2,Old Port\n", Options{ColumnMapping: map[string]string{"neighborhood": "region"}})
	require.NoError(t, err)
	assert.Equal(t, Address{Neighborhood: "Old Port"}, sink.records[0].Address)
}

func TestCSVRefusesAMappingThatDoesNotFit(t *testing.T) {
	for expected, mapping := range map[string]map[string]string{
		`names "stars"`:    {"stars": "Score"},
		"no rating column": {"rating": "Grade"},
	} {
		_, err := readWithOptions(t, "name,lat,lng,Score\nLuca,1,2,4\n", Options{ColumnMapping: mapping})
		require.ErrorIs(t, err, ErrInvalidFile)
		assert.ErrorContains(t, err, expected)
	}
}

func TestCSVWarnsOfIgnoredColumns(t *testing.T) {
	sink := readContent(t, "name,lat,lng,Owner,Seats\nLuca,1,2,Ada,40\n")
	assert.Equal(t, []string{`These columns were ignored: "Owner", "Seats".`}, sink.info.Warnings)
}

func TestCSVCountsUnsupportedValues(t *testing.T) {
	sink := readContent(t, "name,lat,lng,hours\n"+strings.Repeat("Luca,1,2,ask us\n", 3))
	assert.Equal(t, []string{`Unsupported opening_hours values were ignored: 3, such as "ask us".`}, sink.info.Warnings)
}

func TestCSVReportsTheLineThatAnEditorShows(t *testing.T) {
	content := "Title\n\nname,lat,lng,rating\n\"Two\nLines\",1,2,4\nLuca,1,2,9\n"
	expected := SkippedRecord{Position: "line 6", Cause: CauseInvalidRating, Detail: `rating is "9"; expected a number from 0 to 5`}
	assert.Equal(t, expected, readOnlySkippedRecord(t, content))
}

func TestCSVContinuesAfterAMalformedRow(t *testing.T) {
	for _, row := range []string{`Salt, Pepper,1,2`, `The "Best" Pie,1,2`} {
		sink := readContent(t, "name,lat,lng\n"+row+"\nLuca,1,2\n")
		require.Len(t, sink.skipped, 1, row)
		assert.Equal(t, CauseMalformedRow, sink.skipped[0].Cause, row)
		assert.Equal(t, []Record{{Name: "Luca", Lat: 1, Lng: 2}}, sink.records, row)
	}
}

// discardingSink keeps no record, so that a benchmark measures only the reader.
type discardingSink struct{ recordingSink }

func (*discardingSink) AddRecord(Record) error { return nil }

func BenchmarkReadCSV(b *testing.B) {
	const rowCount = 100_000
	header, row, _ := strings.Cut(completeCSV, "\n")
	path := writeFile(b, header+"\n"+strings.Repeat(row, rowCount))
	for b.Loop() {
		_, err := ReadFile(b.Context(), path, Options{}, &discardingSink{})
		require.NoError(b, err)
	}
	b.ReportMetric(float64(b.N)*rowCount/b.Elapsed().Seconds(), "rows/s")
}
