package formats

import (
	"cmp"
	"fmt"
	"strconv"

	"github.com/paulmach/orb"
)

type geoJSONFeature struct {
	ID         any             `json:"id"`
	Properties map[string]any  `json:"properties"`
	Geometry   geoJSONGeometry `json:"geometry"`
}

// geoJSONGeometry covers every type of geometry, because only the bounding box matters here.
type geoJSONGeometry struct {
	Coordinates []any             `json:"coordinates"`
	Geometries  []geoJSONGeometry `json:"geometries"`
}

func (d *jsonDocument) readGeoJSONFeatures(output *emitter) error {
	featureCount := 0
	return d.readRecordArray(func() error {
		var decoded geoJSONFeature
		if err := d.decodeValue(&decoded); err != nil {
			return err
		}
		featureCount++
		featureTags := convertProperties(decoded.Properties)
		if !featureTags.isRelevant() {
			return nil
		}
		return output.emitFeature(feature{
			sourceID: cleanText(cmp.Or(formatProperty(decoded.ID), featureTags.getFirst("@id", "id"))),
			position: fmt.Sprintf("feature %d", featureCount),
			tags:     featureTags,
			center:   computeCenter(decoded.Geometry.listPoints()),
		})
	})
}

// convertProperties accepts tags as the properties themselves, or nested under "tags".
func convertProperties(properties map[string]any) tags {
	if nested, isNested := properties["tags"].(map[string]any); isNested {
		properties = nested
	}
	converted := make(tags, len(properties))
	for key, value := range properties {
		converted[key] = formatProperty(value)
	}
	return converted
}

// formatProperty restores the text of a tag that an exporter converted to a number or a boolean.
func formatProperty(value any) string {
	switch value := value.(type) {
	case string:
		return value
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	case bool:
		if value {
			return "yes"
		}
		return "no"
	default:
		return ""
	}
}

func (g geoJSONGeometry) listPoints() orb.MultiPoint {
	points := appendPositions(nil, g.Coordinates)
	for _, member := range g.Geometries {
		points = append(points, member.listPoints()...)
	}
	return points
}

// appendPositions appends every [longitude, latitude] array in coordinates, at any depth.
func appendPositions(points orb.MultiPoint, coordinates []any) orb.MultiPoint {
	var position []float64
	for _, item := range coordinates {
		switch item := item.(type) {
		case []any:
			points = appendPositions(points, item)
		case float64:
			position = append(position, item)
		}
	}
	if len(position) < 2 {
		return points
	}
	return append(points, orb.Point(position))
}
