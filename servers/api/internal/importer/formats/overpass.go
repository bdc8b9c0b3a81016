package formats

import (
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
)

// overpassPoint is untyped so that a missing or non-numeric coordinate does not become 0.
type overpassPoint struct {
	Lat any `json:"lat"`
	Lon any `json:"lon"`
}

// overpassElement covers the output modes "body", "center", "bb" and "geom".
type overpassElement struct {
	overpassPoint
	Type     osm.Type         `json:"type"`
	ID       int64            `json:"id"`
	Tags     tags             `json:"tags"`
	Center   overpassPoint    `json:"center"`
	Bounds   *osm.Bounds      `json:"bounds"`
	Geometry []overpassPoint  `json:"geometry"`
	Nodes    []int64          `json:"nodes"`
	Members  []overpassMember `json:"members"`
}

type overpassMember struct {
	overpassPoint
	Type     osm.Type        `json:"type"`
	Ref      int64           `json:"ref"`
	Geometry []overpassPoint `json:"geometry"`
}

func (d *jsonDocument) readOverpassElements(filter elementFilter, visit func(element) error) error {
	return d.readRecordArray(func() error {
		decoded := overpassElement{Type: osm.TypeNode}
		if err := d.decodeValue(&decoded); err != nil {
			return err
		}
		key := elementKey{decoded.Type, decoded.ID}
		if !slices.Contains(filter.types, decoded.Type) || !filter.matches(key, decoded.Tags.isRelevant()) {
			return nil
		}
		converted := element{
			elementKey: key,
			tags:       decoded.Tags,
			center:     computeCenter(decoded.listPoints()),
			children:   children{nodeIDs: decoded.Nodes},
		}
		for _, member := range decoded.Members {
			converted.children.addMember(member.Type, member.Ref)
		}
		return visit(converted)
	})
}

// checkOverpassRemark refuses a partial reply. After a timeout or running out of memory, Overpass
// still sends valid JSON with status 200, and reports the failure only in "remark".
func (d *jsonDocument) checkOverpassRemark() error {
	var remark string
	if err := d.decodeValue(&remark); err != nil {
		return err
	}
	for _, failure := range []string{"error", "timed out", "timeout", "out of memory"} {
		if strings.Contains(strings.ToLower(remark), failure) {
			return newInvalidFileError("the Overpass reply is incomplete; raise the query's timeout or select a smaller area: remark is %q", cleanText(remark))
		}
	}
	return nil
}

func (e *overpassElement) listPoints() orb.MultiPoint {
	if points := appendPoints(nil, e.overpassPoint, e.Center); len(points) > 0 {
		return points
	}
	if e.Bounds != nil {
		return orb.MultiPoint{{e.Bounds.MinLon, e.Bounds.MinLat}, {e.Bounds.MaxLon, e.Bounds.MaxLat}}
	}
	points := appendPoints(nil, e.Geometry...)
	for _, member := range e.Members {
		points = appendPoints(appendPoints(points, member.overpassPoint), member.Geometry...)
	}
	return points
}

func appendPoints(points orb.MultiPoint, candidates ...overpassPoint) orb.MultiPoint {
	for _, candidate := range candidates {
		lat, hasLat := candidate.Lat.(float64)
		lon, hasLon := candidate.Lon.(float64)
		if hasLat && hasLon {
			points = append(points, orb.Point{lon, lat})
		}
	}
	return points
}
