package formats

import (
	"errors"
	"slices"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	cafeTags      = osm.Tags{{Key: "amenity", Value: "cafe"}, {Key: "name", Value: "Café Perch"}}
	cafeNode      = &osm.Node{ID: 7, Lat: 41.5, Lon: -87.25, Tags: cafeTags}
	southwestNode = &osm.Node{ID: 1, Lat: 10, Lon: 20}
	northeastNode = &osm.Node{ID: 2, Lat: 10.002, Lon: 20.004}
	outlineNodes  = osm.WayNodes{{ID: 1}, {ID: 2}, {ID: 1}}
)

func TestPBFReadsANode(t *testing.T) {
	expected := Record{SourceID: "node/7", Name: "Café Perch", Lat: 41.5, Lng: -87.25, Types: []string{"cafe"}}
	assert.Equal(t, expected, readOnlyRecord(t, encodePBF(cafeNode)))
}

func TestPBFLocatesAWayAtTheCenterOfItsNodes(t *testing.T) {
	content := encodePBF(southwestNode, northeastNode, &osm.Way{ID: 1, Nodes: outlineNodes, Tags: cafeTags})
	assertCoordinates(t, 10.001, 20.002, readOnlyRecord(t, content))
}

func TestPBFLocatesARelationAtTheCenterOfItsWays(t *testing.T) {
	content := encodePBF(southwestNode, northeastNode, &osm.Way{ID: 3, Nodes: outlineNodes},
		&osm.Relation{ID: 3, Members: osm.Members{{Type: osm.TypeWay, Ref: 3}}, Tags: cafeTags})
	assertCoordinates(t, 10.001, 20.002, readOnlyRecord(t, content))
}

func TestPBFLocatesAWayThatCrossesTheBorderOfTheExtract(t *testing.T) {
	content := encodePBF(southwestNode, &osm.Way{ID: 3, Nodes: outlineNodes, Tags: cafeTags})
	assertCoordinates(t, 10, 20, readOnlyRecord(t, content))
}

func TestPBFSkipsAWayWithoutItsNodes(t *testing.T) {
	content := encodePBF(&osm.Way{ID: 3, Nodes: outlineNodes, Tags: cafeTags})
	assert.Equal(t, SkippedRecord{Position: "way/3", Cause: CauseMissingCoordinates}, readOnlySkippedRecord(t, content))
}

func TestPBFLocatesTheOutlinesOfEveryBatch(t *testing.T) {
	file, err := newInputFile(writeFile(t, encodePBF(southwestNode, northeastNode,
		&osm.Way{ID: 3, Nodes: osm.WayNodes{{ID: 1}}, Tags: cafeTags},
		&osm.Way{ID: 4, Nodes: osm.WayNodes{{ID: 2}}, Tags: cafeTags})), nil)
	require.NoError(t, err)
	scan := func(filter elementFilter, visit func(element) error) error {
		return scanPBF(t.Context(), file, filter, visit)
	}
	sink := &recordingSink{}

	require.NoError(t, readElements(scan, 1, &emitter{sink: sink}))

	latBySourceID := map[string]float64{}
	for _, record := range sink.records {
		latBySourceID[record.SourceID] = record.Lat
	}
	assert.InDeltaMapValues(t, map[string]float64{"way/3": southwestNode.Lat, "way/4": northeastNode.Lat}, latBySourceID, 1e-7)
}

func TestPBFStopsAtAnErrorOfTheSinkWhileItsQueueIsFull(t *testing.T) {
	content := encodePBF(slices.Repeat([]osm.Object{cafeNode}, 3*elementQueueLength)...)
	sink := &recordingSink{addError: errors.New("connection lost")}

	_, err := ReadFile(t.Context(), writeFile(t, content), Options{}, sink)

	require.Equal(t, sink.addError, err)
	assert.Len(t, sink.records, 1)
}

func TestPBFReadsLandmarks(t *testing.T) {
	parkTags := osm.Tags{{Key: "leisure", Value: "park"}, {Key: "name", Value: "Alder Park"}}
	sink := readContent(t, encodePBF(southwestNode, northeastNode, &osm.Way{ID: 3, Nodes: outlineNodes, Tags: parkTags}))
	require.Len(t, sink.landmarks, 1)
	assert.Equal(t, "Alder Park", sink.landmarks[0].Name)
}

func TestPBFDropsBytesThatAreNotUTF8(t *testing.T) {
	node := &osm.Node{ID: 7, Lat: 1, Lon: 1, Tags: osm.Tags{{Key: "amenity", Value: "cafe"}, {Key: "name", Value: "Perch\xff"}}}
	assert.Equal(t, "Perch", readOnlyRecord(t, encodePBF(node)).Name)
}

func TestSampleIDsSpreadsOverALongOutline(t *testing.T) {
	ids := []int64{0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15}
	assert.Equal(t, []int64{0, 4, 8, 12}, sampleIDs(ids))
}
