package formats

import (
	"cmp"
	"encoding/json"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

// geoJSONFeature defers decoding the geometry, so that an invalid one costs only its own feature.
type geoJSONFeature struct {
	ID         any             `json:"id"`
	Properties map[string]any  `json:"properties"`
	Geometry   json.RawMessage `json:"geometry"`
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
			center:   computeGeometryCenter(decoded.Geometry),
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
	case json.Number:
		return value.String()
	case bool:
		if value {
			return "yes"
		}
		return "no"
	default:
		return ""
	}
}

// computeGeometryCenter returns nil for a null, empty or invalid geometry.
func computeGeometryCenter(encoded json.RawMessage) *orb.Point {
	geometry, err := geojson.UnmarshalGeometry(encoded)
	if err != nil {
		return nil
	}
	bound := geometry.Geometry().Bound()
	if bound.IsEmpty() {
		return nil
	}
	return new(bound.Center())
}
