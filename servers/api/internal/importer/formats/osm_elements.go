package formats

import (
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
)

const (
	// elementPassCount is the number of passes that readElements makes for one batch of outlines.
	elementPassCount = 5
	// outlineBatchSize bounds the memory for locating outlines. Each further batch takes four passes.
	outlineBatchSize = 150_000
	// maxChildCount bounds the memory per outline. That many evenly spaced nodes locate a building.
	maxChildCount = 4
)

// element is a node, way or relation of a PBF or Overpass file.
type element struct {
	elementKey
	tags tags
	// center is nil when the element only refers to its children.
	center   *orb.Point
	children children
}

// children holds the nodes of a way, or the member nodes and ways of a relation.
type children struct {
	nodeIDs []int64
	wayIDs  []int64
}

func (c *children) addMember(memberType osm.Type, id int64) {
	switch memberType {
	case osm.TypeNode:
		c.nodeIDs = append(c.nodeIDs, id)
	case osm.TypeWay:
		c.wayIDs = append(c.wayIDs, id)
	}
}

// elementFilter selects the elements of a pass.
type elementFilter struct {
	types []osm.Type
	// matches may run on several goroutines, during visits.
	matches func(key elementKey, hasRelevantTag bool) bool
}

// elementScanner streams a file once, and visits the elements that filter selects, in any order.
type elementScanner func(filter elementFilter, visit func(element) error) error

type elementKey struct {
	elementType osm.Type
	id          int64
}

// readElements emits the venues and landmarks of a file. Ways and relations without coordinates
// take further passes, so that only the nodes of batchSize outlines are ever held in memory.
func readElements(scan elementScanner, batchSize int, output *emitter) error {
	var outlineKeys []elementKey
	relevantElements := elementFilter{
		types:   []osm.Type{osm.TypeNode, osm.TypeWay, osm.TypeRelation},
		matches: func(_ elementKey, hasRelevantTag bool) bool { return hasRelevantTag },
	}
	err := scan(relevantElements, func(current element) error {
		if current.center != nil || len(current.children.nodeIDs)+len(current.children.wayIDs) == 0 {
			return output.emitElement(current)
		}
		outlineKeys = append(outlineKeys, current.elementKey)
		return nil
	})
	if err != nil {
		return err
	}
	for keys := range slices.Chunk(outlineKeys, batchSize) {
		if err := readOutlines(scan, keys, output); err != nil {
			return err
		}
	}
	return nil
}

func readOutlines(scan elementScanner, keys []elementKey, output *emitter) error {
	indexByKey := make(map[elementKey]int, len(keys))
	for index, key := range keys {
		indexByKey[key] = index
	}
	filter := elementFilter{types: []osm.Type{osm.TypeWay, osm.TypeRelation}, matches: func(key elementKey, hasRelevantTag bool) bool {
		_, isInBatch := indexByKey[key]
		return isInBatch && hasRelevantTag
	}}
	outlines := make([]children, len(keys))
	err := scan(filter, func(outline element) error {
		outlines[indexByKey[outline.elementKey]] = children{sampleIDs(outline.children.nodeIDs), sampleIDs(outline.children.wayIDs)}
		return nil
	})
	if err != nil {
		return err
	}
	if err := addMemberWayNodes(scan, outlines); err != nil {
		return err
	}
	centers, err := locateOutlines(scan, outlines)
	if err != nil {
		return err
	}
	return scan(filter, func(outline element) error {
		outline.center = centers[indexByKey[outline.elementKey]]
		return output.emitElement(outline)
	})
}

func (e *emitter) emitElement(source element) error {
	sourceID := fmt.Sprintf("%s/%d", source.elementType, source.id)
	return e.emitFeature(feature{sourceID: sourceID, position: sourceID, tags: source.tags, center: source.center})
}

// addMemberWayNodes adds the nodes of each relation's ways to its own.
func addMemberWayNodes(scan elementScanner, outlines []children) error {
	var wayIDs []int64
	for _, outline := range outlines {
		wayIDs = append(wayIDs, outline.wayIDs...)
	}
	getNodeIDs, err := loadByID(scan, osm.TypeWay, wayIDs, func(way element) []int64 { return sampleIDs(way.children.nodeIDs) })
	if err != nil {
		return err
	}
	for index, outline := range outlines {
		for _, wayID := range outline.wayIDs {
			outlines[index].nodeIDs = append(outlines[index].nodeIDs, getNodeIDs(wayID)...)
		}
	}
	return nil
}

// locateOutlines uses the nodes that the file has: an extract omits those beyond its border.
func locateOutlines(scan elementScanner, outlines []children) ([]*orb.Point, error) {
	var nodeIDs []int64
	for _, outline := range outlines {
		nodeIDs = append(nodeIDs, outline.nodeIDs...)
	}
	getPoint, err := loadByID(scan, osm.TypeNode, nodeIDs, func(node element) *orb.Point { return node.center })
	if err != nil {
		return nil, err
	}
	centers := make([]*orb.Point, len(outlines))
	for index, outline := range outlines {
		var points orb.MultiPoint
		for _, nodeID := range outline.nodeIDs {
			if point := getPoint(nodeID); point != nil {
				points = append(points, *point)
			}
		}
		centers[index] = computeCenter(points)
	}
	return centers, nil
}

// loadByID reads one value from each element in ids, and returns a function that looks it up by ID.
// It keeps the values in a slice, because a map would take several times the memory.
func loadByID[Value any](scan elementScanner, elementType osm.Type, ids []int64, getValue func(element) Value) (func(id int64) Value, error) {
	slices.Sort(ids)
	values := make([]Value, len(ids))
	findValue := func(id int64) Value {
		index, _ := slices.BinarySearch(ids, id)
		return values[index]
	}
	if len(ids) == 0 {
		return findValue, nil
	}
	filter := elementFilter{types: []osm.Type{elementType}, matches: func(key elementKey, _ bool) bool {
		_, isFound := slices.BinarySearch(ids, key.id)
		return isFound
	}}
	return findValue, scan(filter, func(found element) error {
		index, _ := slices.BinarySearch(ids, found.id)
		values[index] = getValue(found)
		return nil
	})
}

// sampleIDs returns at most maxChildCount evenly spaced items of ids.
func sampleIDs(ids []int64) []int64 {
	if len(ids) <= maxChildCount {
		return ids
	}
	sample := make([]int64, maxChildCount)
	for index := range sample {
		sample[index] = ids[index*len(ids)/maxChildCount]
	}
	return sample
}
