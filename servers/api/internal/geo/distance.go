// Package geo computes distances on a spherical Earth and the grid cells that index positions.
package geo

import "math"

// EarthRadiusM is the mean radius of the Earth in meters.
const EarthRadiusM = 6_371_009

const radiansPerDegree = math.Pi / 180

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// ComputeDistanceM returns the haversine distance between two points in meters.
func ComputeDistanceM(from, to Point) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	latCosines := math.Cos(from.Lat*radiansPerDegree) * math.Cos(to.Lat*radiansPerDegree)
	haversine := latSine*latSine + latCosines*lngSine*lngSine
	// Rounding can put the haversine of antipodal points above 1.
	return 2 * EarthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
