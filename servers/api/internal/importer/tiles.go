package importer

import (
	"math"
	"slices"

	"saybite/internal/geo"
)

const (
	// keysPerTile makes a tile a square of 1/8°, about 14 km, whose places are one range of spatial keys.
	keysPerTile = 1 << 10
	// tileMarginDegrees is about 330 m of latitude: several times the merge distance, so that the
	// tiles on both sides of an edge see the same candidates and agree on how to merge them.
	tileMarginDegrees = 0.003
)

func getTileID(position geo.Point) int32 {
	return int32(geo.ComputeSpatialKey(position) / keysPerTile)
}

// listNearbyTileIDs returns the tile of position, and every tile whose margin contains position.
func listNearbyTileIDs(position geo.Point) []int32 {
	lngMargin := min(tileMarginDegrees/math.Cos(position.Lat*math.Pi/180), 180)
	tileIDs := []int32{getTileID(position)}
	for _, lat := range []float64{position.Lat - tileMarginDegrees, position.Lat + tileMarginDegrees} {
		for _, lng := range []float64{position.Lng - lngMargin, position.Lng + lngMargin} {
			corner := geo.Point{Lat: lat, Lng: math.Remainder(lng, 360)} // Wraps at ±180°.
			if tileID := getTileID(corner); !slices.Contains(tileIDs, tileID) {
				tileIDs = append(tileIDs, tileID)
			}
		}
	}
	return tileIDs
}
