package formats

import (
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
)

const (
	// elementPassCount is the number of passes that readElements makes at most.
	elementPassCount = 4
	// maximumChildCount bounds the memory per outline. That many evenly spaced nodes locate a building.
	maximumChildCount = 4
)

// element is a node, way or relation of a PBF or Overpass file.
type element struct {
	elementType osm.Type
	id          int64
	tags        tags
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

// elementFilter selects the elements of a pass. It may run on several goroutines, during visits.
type elementFilter func(elementType osm.Type, id int64, hasRelevantTag bool) bool

// elementScanner streams a file once, and visits the elements that filter selects.
type elementScanner func(filter elementFilter, visit func(element) error) error

type elementKey struct {
	elementType osm.Type
	id          int64
}

// readElements emits the venues and landmarks of a file. Ways and relations without coordinates
// take further passes, so that only their own nodes are ever held in memory.
func readElements(scan elementScanner, output *emitter) error {
	outlines := outlineIndex{pending: map[elementKey]children{}}
	isRelevant := func(_ osm.Type, _ int64, hasRelevantTag bool) bool { return hasRelevantTag }
	err := scan(isRelevant, func(current element) error {
		if current.center != nil || len(current.children.nodeIDs)+len(current.children.wayIDs) == 0 {
			return output.emitElement(current)
		}
		outlines.pending[current.getKey()] = children{sampleIDs(current.children.nodeIDs), sampleIDs(current.children.wayIDs)}
		return nil
	})
	if err != nil || len(outlines.pending) == 0 {
		return err
	}
	if err := outlines.loadMemberWays(scan); err != nil {
		return err
	}
	if err := outlines.loadNodes(scan); err != nil {
		return err
	}
	return scan(outlines.isPending, func(current element) error {
		current.center = outlines.computeCenter(current.getKey())
		return output.emitElement(current)
	})
}

func (e element) getKey() elementKey {
	return elementKey{e.elementType, e.id}
}

func (e *emitter) emitElement(source element) error {
	sourceID := fmt.Sprintf("%s/%d", source.elementType, source.id)
	return e.emitFeature(feature{sourceID: sourceID, position: sourceID, tags: source.tags, center: source.center})
}

// outlineIndex locates the ways and relations that have no coordinates of their own.
type outlineIndex struct {
	pending        map[elementKey]children
	nodeIDsByWayID map[int64][]int64
	// nodeIDs is sorted, and points is parallel to it. A map would take several times the memory.
	nodeIDs []int64
	points  []orb.Point
}

func (o *outlineIndex) isPending(elementType osm.Type, id int64, hasRelevantTag bool) bool {
	if !hasRelevantTag {
		return false
	}
	_, isPending := o.pending[elementKey{elementType, id}]
	return isPending
}

func (o *outlineIndex) loadMemberWays(scan elementScanner) error {
	wayIDs := o.collectIDs(func(outline children) []int64 { return outline.wayIDs })
	o.nodeIDsByWayID = make(map[int64][]int64, len(wayIDs))
	return scanByID(scan, osm.TypeWay, wayIDs, func(_ int, way element) {
		o.nodeIDsByWayID[way.id] = sampleIDs(way.children.nodeIDs)
	})
}

func (o *outlineIndex) loadNodes(scan elementScanner) error {
	o.nodeIDs = o.collectIDs(o.listNodeIDs)
	o.points = make([]orb.Point, len(o.nodeIDs))
	return scanByID(scan, osm.TypeNode, o.nodeIDs, func(index int, node element) {
		if node.center != nil {
			o.points[index] = *node.center
		}
	})
}

// collectIDs returns the sorted, distinct results of listIDs for all pending outlines.
func (o *outlineIndex) collectIDs(listIDs func(children) []int64) []int64 {
	var ids []int64
	for _, outline := range o.pending {
		ids = append(ids, listIDs(outline)...)
	}
	slices.Sort(ids)
	return slices.Compact(ids)
}

// scanByID visits the elements of expectedType that are in sortedIDs, each with its index there.
func scanByID(scan elementScanner, expectedType osm.Type, sortedIDs []int64, visit func(index int, found element)) error {
	if len(sortedIDs) == 0 {
		return nil
	}
	filter := func(elementType osm.Type, id int64, _ bool) bool {
		if elementType != expectedType {
			return false
		}
		_, isFound := slices.BinarySearch(sortedIDs, id)
		return isFound
	}
	return scan(filter, func(found element) error {
		index, _ := slices.BinarySearch(sortedIDs, found.id)
		visit(index, found)
		return nil
	})
}

func (o *outlineIndex) listNodeIDs(outline children) []int64 {
	nodeIDs := slices.Clone(outline.nodeIDs)
	for _, wayID := range outline.wayIDs {
		nodeIDs = append(nodeIDs, o.nodeIDsByWayID[wayID]...)
	}
	return nodeIDs
}

// computeCenter uses the nodes that the file has: an extract omits those beyond its border.
func (o *outlineIndex) computeCenter(key elementKey) *orb.Point {
	var points orb.MultiPoint
	for _, nodeID := range o.listNodeIDs(o.pending[key]) {
		if index, _ := slices.BinarySearch(o.nodeIDs, nodeID); o.points[index] != (orb.Point{}) {
			points = append(points, o.points[index])
		}
	}
	return computeCenter(points)
}

// sampleIDs returns at most maximumChildCount evenly spaced items of ids.
func sampleIDs(ids []int64) []int64 {
	if len(ids) <= maximumChildCount {
		return ids
	}
	sample := make([]int64, maximumChildCount)
	for index := range sample {
		sample[index] = ids[index*len(ids)/maximumChildCount]
	}
	return sample
}
