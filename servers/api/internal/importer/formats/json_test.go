package formats

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const (
	cafeJSON  = `{"amenity": "cafe", "name": "Café Perch"}`
	pointJSON = `{"type": "Point", "coordinates": [-87.25, 41.5]}`
)

func buildOverpassReply(elements ...string) string {
	return `{"version": 0.6, "osm3s": {"copyright": "ODbL"}, "elements": [` + strings.Join(elements, ",") + `]}`
}

func buildFeatureCollection(properties, geometry string) string {
	return fmt.Sprintf(`{"type": "FeatureCollection", "features": [{"type": "Feature", "properties": %s, "geometry": %s}]}`, properties, geometry)
}

func TestOverpassLocatesOutlinesInEveryOutputMode(t *testing.T) {
	const (
		way      = `{"type": "way", "id": 3, "tags": ` + cafeJSON + `, `
		relation = `{"type": "relation", "id": 4, "tags": ` + cafeJSON + `, `
		geometry = `"geometry": [{"lat": 10, "lon": 20}, null, {"lat": 12, "lon": 24}]`
		nodes    = `{"type": "node", "id": 1, "lat": 10, "lon": 20}, {"type": "node", "id": 2, "lat": 12, "lon": 24}`
	)
	for name, elements := range map[string][]string{
		"center":                    {way + `"center": {"lat": 11, "lon": 22}, "nodes": [1, 2]}`},
		"bounds":                    {way + `"bounds": {"minlat": 10, "minlon": 20, "maxlat": 12, "maxlon": 24}}`},
		"way geometry":              {way + geometry + `}`},
		"member geometry":           {relation + `"members": [{"type": "way", "ref": 3, ` + geometry + `}]}`},
		"nodes before the way":      {nodes, way + `"nodes": [1, 2]}`},
		"nodes after the way":       {way + `"nodes": [1, 2]}`, nodes},
		"way repeated without tags": {way + `"nodes": [1, 2]}`, `{"type": "way", "id": 3, "nodes": [1, 2]}`, nodes},
		"members after the relation": {
			relation + `"members": [{"type": "way", "ref": 3}]}`, nodes, `{"type": "way", "id": 3, "nodes": [1, 2]}`,
		},
	} {
		t.Run(name, func(t *testing.T) {
			assertCoordinates(t, 11, 22, readOnlyRecord(t, buildOverpassReply(elements...)))
		})
	}
}

func TestOverpassSkipsANodeWithoutUsableCoordinates(t *testing.T) {
	for _, testCase := range []struct {
		name, members string
		expected      SkipCause
	}{
		{"absent", `"version": 1`, CauseMissingCoordinates},
		{"text instead of a number", `"lat": "north", "lon": 20`, CauseMissingCoordinates},
		{"out of range", `"lat": 95, "lon": 20`, CauseInvalidCoordinates},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			content := buildOverpassReply(`{"type": "node", "id": 7, ` + testCase.members + `, "tags": ` + cafeJSON + `}`)
			assert.Equal(t, testCase.expected, readOnlySkippedRecord(t, content).Cause)
		})
	}
}

func TestOverpassAcceptsARemarkWithoutAFailure(t *testing.T) {
	_, err := readWithOptions(t, `{"elements": [], "remark": "exported for Springfield"}`, Options{})
	assert.NoError(t, err)
}

func TestJSONMayStartWithAByteOrderMark(t *testing.T) {
	assert.Equal(t, "Café Perch", readOnlyRecord(t, byteOrderMark+buildFeatureCollection(cafeJSON, pointJSON)).Name)
}

func TestGeoJSONLocatesEveryGeometryAtItsCenter(t *testing.T) {
	for name, geometry := range map[string]string{
		"point with an altitude": `{"type": "Point", "coordinates": [22, 11, 140]}`,
		"polygon":                `{"type": "Polygon", "coordinates": [[[20, 10], [24, 10], [24, 12], [20, 10]]]}`,
		"multipolygon":           `{"type": "MultiPolygon", "coordinates": [[[[20, 10], [21, 10], [21, 11], [20, 10]]], [[[23, 11], [24, 11], [24, 12], [23, 11]]]]}`,
		"collection":             `{"type": "GeometryCollection", "geometries": [null, {"type": "LineString", "coordinates": [[20, 10], [24, 12]]}]}`,
	} {
		t.Run(name, func(t *testing.T) {
			assertCoordinates(t, 11, 22, readOnlyRecord(t, buildFeatureCollection(cafeJSON, geometry)))
		})
	}
}

func TestGeoJSONSkipsAFeatureWithoutAPosition(t *testing.T) {
	for _, geometry := range []string{`null`, `{"type": "Point", "coordinates": [22]}`, `{"type": "Point", "coordinates": "22 11"}`} {
		actual := readOnlySkippedRecord(t, buildFeatureCollection(cafeJSON, geometry))
		assert.Equal(t, SkippedRecord{Position: "feature 1", Cause: CauseMissingCoordinates}, actual, geometry)
	}
}

func TestGeoJSONSkipsProjectedCoordinates(t *testing.T) {
	content := buildFeatureCollection(cafeJSON, `{"type": "Point", "coordinates": [-9712625, 5086373]}`)
	assert.Equal(t, CauseInvalidCoordinates, readOnlySkippedRecord(t, content).Cause)
}

func TestGeoJSONReadsNestedTags(t *testing.T) {
	assert.Equal(t, "Café Perch", readOnlyRecord(t, buildFeatureCollection(`{"tags": `+cafeJSON+`}`, pointJSON)).Name)
}

func TestGeoJSONReadsTheIdentifierFromTheProperties(t *testing.T) {
	content := buildFeatureCollection(`{"@id": "way/3", "amenity": "cafe", "name": "Perch"}`, pointJSON)
	assert.Equal(t, "way/3", readOnlyRecord(t, content).SourceID)
}

func TestGeoJSONReadsANumberAsText(t *testing.T) {
	content := buildFeatureCollection(`{"amenity": "cafe", "name": "Perch", "addr:postcode": 1600023}`, pointJSON)
	assert.Equal(t, "1600023", readOnlyRecord(t, content).Address.Postcode)
}
