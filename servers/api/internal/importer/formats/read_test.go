package formats

import (
	"context"
	"errors"
	"io/fs"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// contentByFormat holds the same restaurant in every format.
var contentByFormat = map[string]string{
	"PBF":      encodePBF(cafeNode),
	"Overpass": buildOverpassReply(`{"type": "node", "id": 7, "lat": 41.5, "lon": -87.25, "tags": ` + cafeJSON + `}`),
	"GeoJSON":  buildFeatureCollection(cafeJSON, pointJSON),
	"CSV":      "name,lat,lng,types\nCafé Perch,41.5,-87.25,cafe\n",
}

func runForEachFormat(t *testing.T, test func(t *testing.T, content string)) {
	t.Helper()
	for format, content := range contentByFormat {
		t.Run(format, func(t *testing.T) { test(t, content) })
		t.Run(format+" gzipped", func(t *testing.T) { test(t, compressText(t, content)) })
	}
}

func TestReadFileRecognizesTheFormatByContent(t *testing.T) {
	runForEachFormat(t, func(t *testing.T, content string) {
		assert.Equal(t, "Café Perch", readOnlyRecord(t, content).Name)
	})
}

func TestReadFileRefusesATruncatedFile(t *testing.T) {
	runForEachFormat(t, func(t *testing.T, content string) {
		_, err := readWithOptions(t, content[:len(content)-7], Options{})
		require.ErrorIs(t, err, ErrInvalidFile)
		assert.ErrorContains(t, err, "truncated")
	})
}

func TestReadFileRefusesJSONThatIsCutAtAnyByte(t *testing.T) {
	content := contentByFormat["Overpass"]
	for length := range len(content) {
		_, err := readWithOptions(t, content[:length], Options{})
		require.ErrorIs(t, err, ErrInvalidFile, content[:length])
	}
}

func TestReadFileReturnsTheErrorOfTheSink(t *testing.T) {
	runForEachFormat(t, func(t *testing.T, content string) {
		sink := &recordingSink{addError: errors.New("connection lost")}
		_, err := ReadFile(t.Context(), writeFile(t, content), Options{}, sink)
		assert.Equal(t, sink.addError, err)
	})
}

func TestReadFileNamesTheCauseOfARefusal(t *testing.T) {
	for _, testCase := range []struct{ name, content, expected string }{
		{"no bytes", "", "empty"},
		{"only blank lines", "\r\n\n", "empty"},
		{"Windows-1252 CSV", "name,lat,lng\nCaf\xe9,1,2\n", "not UTF-8"},
		{"Windows-1252 far into a CSV", buildLargeCSV(20_000) + "Caf\xe9,1,2\n", "not UTF-8"},
		{"Windows-1252 JSON", `{"elements": [{"tags": {"name": "Caf` + "\xe9" + `"}}]}`, "not UTF-8"},
		{"UTF-16", "\xff\xfen\x00a\x00m\x00e\x00", "not UTF-8"},
		{"UTF-16 without a byte-order mark", "n\x00a\x00m\x00e\x00", "not UTF-8"},
		{"Overpass error page", "<?xml version=\"1.0\"?>\n<html></html>", "XML or HTML"},
		{"workbook", "PK\x03\x04\x14\x00", "workbook"},
		{"PBF without dense nodes", encodeBlock("OSMHeader", message{}.addBytes(4, []byte("OsmSchema-V0.6"))), "dense nodes"},
		{"other JSON object", `{"restaurants": []}`, `neither "elements"`},
		{"JSON array", `[{"name": "Luca", "lat": 1, "lng": 2}]`, "JSON array"},
		{"JSON syntax error", `{"elements": [{"id": 1,}]}`, "malformed"},
		{"elements that are no array", `{"elements": {}}`, `expected "["`},
		{"concatenated replies", `{"elements": []}{"elements": []}`, "several JSON values"},
		{"Overpass timeout", `{"elements": [], "remark": "runtime error: Query timed out after 26 seconds."}`, "Query timed out"},
		{"CSV without coordinates", "name,city\nLuca,Boston\n", "no lat column"},
		{"CSV with a repeated column", "name,lat,lng,Name\nLuca,1,2,Ember\n", `"name" in columns 1 and 4`},
		{"CSV with an unclosed quote", "name,lat,lng\nLuca,1,2\n\"Ember,1,2\nOwl,1,2\n", "line 3"},
		{"CSV with an endless row", "name,lat,lng\n\"" + strings.Repeat("x", 2*maxRowLength), "row after line 1 exceeds"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := readWithOptions(t, testCase.content, Options{})
			require.ErrorIs(t, err, ErrInvalidFile)
			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestReadFileReportsAMissingFile(t *testing.T) {
	_, err := ReadFile(t.Context(), filepath.Join(t.TempDir(), "missing.csv"), Options{}, &recordingSink{})
	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestReadFileStopsWhenTheContextIsCanceled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	options := Options{OnProgress: func(float64) { cancel() }}
	_, err := ReadFile(ctx, writeFile(t, buildLargeCSV(20_000)), options, &recordingSink{})
	assert.Equal(t, context.Canceled, err)
}

func TestReadFileReportsProgressThatRisesToOne(t *testing.T) {
	var fractions []float64
	_, err := readWithOptions(t, buildLargeCSV(20_000), Options{OnProgress: func(fraction float64) { fractions = append(fractions, fraction) }})
	require.NoError(t, err)
	require.Greater(t, len(fractions), 2)
	assert.IsIncreasing(t, fractions)
	assert.Equal(t, 1.0, fractions[len(fractions)-1])
}

func TestReadFileCreditsOpenStreetMapForItsFormats(t *testing.T) {
	for _, format := range []string{"PBF", "Overpass", "GeoJSON"} {
		assert.Equal(t, OpenStreetMapAttribution, readContent(t, contentByFormat[format]).info.Attribution, format)
	}
}

func TestReadFileImpliesNoCreditForCSV(t *testing.T) {
	assert.Empty(t, readContent(t, contentByFormat["CSV"]).info.Attribution)
}
