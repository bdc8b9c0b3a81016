package geo_test

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/geo"
)

func isCovered(point geo.Point, coveringCellIDs []int32) bool {
	return slices.ContainsFunc(geo.ListCellIDs(point), func(cellID int32) bool {
		return slices.Contains(coveringCellIDs, cellID)
	})
}

func TestComputeDistanceM(t *testing.T) {
	testCases := []struct {
		name      string
		from, to  geo.Point
		expectedM float64
	}{
		{"one degree of latitude", geo.Point{Lat: 40, Lng: -74}, geo.Point{Lat: 41, Lng: -74}, 111_195},
		{"one degree of longitude at 60° north", geo.Point{Lat: 60, Lng: 10}, geo.Point{Lat: 60, Lng: 11}, 55_597},
		{"across the antimeridian", geo.Point{Lng: 179.5}, geo.Point{Lng: -179.5}, 111_195},
		{"across a pole", geo.Point{Lat: 89.5}, geo.Point{Lat: 89.5, Lng: 180}, 111_195},
		{"antipodes", geo.Point{Lat: 10, Lng: 20}, geo.Point{Lat: -10, Lng: -160}, 20_015_115},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedM, geo.ComputeDistanceM(testCase.from, testCase.to), 1)
		})
	}
}

func TestCoveringCellsContainEveryPointOnTheCircle(t *testing.T) {
	testCases := []struct {
		name      string
		center    geo.Point
		lngSpread float64
	}{
		{"middle latitude", geo.Point{Lat: 40.73, Lng: -73.99}, 1},
		{"cell corner", geo.Point{}, 1},
		{"east end of the longitudes", geo.Point{Lat: -16.8, Lng: 180}, 1},
		{"west end of the longitudes", geo.Point{Lat: 65, Lng: -179.999}, 1},
		{"near the north pole", geo.Point{Lat: 89.8, Lng: 30}, 360},
		{"north pole", geo.Point{Lat: 90}, 360},
		{"south pole", geo.Point{Lat: -90, Lng: -180}, 360},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			random := rand.New(rand.NewPCG(1, 2))
			for range 2000 {
				scale := random.Float64()
				point := geo.Point{
					Lat: min(max(testCase.center.Lat+scale*(random.Float64()-0.5), -90), 90),
					Lng: math.Remainder(testCase.center.Lng+scale*testCase.lngSpread*(random.Float64()-0.5), 360),
				}
				radiusM := geo.ComputeDistanceM(testCase.center, point)
				require.True(t, isCovered(point, geo.ListCoveringCellIDs(testCase.center, radiusM)), "point %v", point)
				require.True(t, isCovered(point, geo.ListCoarseCellIDs(testCase.center, radiusM)), "point %v in the coarsest grid", point)
			}
		})
	}
}

func TestCoveringCellsExcludeADistantPoint(t *testing.T) {
	cellIDs := geo.ListCoveringCellIDs(geo.Point{Lat: 40.73, Lng: -73.99}, 1000)

	assert.False(t, isCovered(geo.Point{Lat: 40.8, Lng: -73.99}, cellIDs))
}

func TestLargeRadiusUsesACoarseGrid(t *testing.T) {
	cellIDs := geo.ListCoveringCellIDs(geo.Point{Lat: 40.73, Lng: -73.99}, 50_000)

	assert.LessOrEqual(t, len(cellIDs), 40)
}

func TestSpatialOrderKeepsThePointsOfACellAdjacent(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	points := make([]geo.Point, 2000)
	for index := range points {
		points[index] = geo.Point{Lat: 40.4 + 0.2*random.Float64(), Lng: -74.1 + 0.2*random.Float64()}
	}

	slices.SortFunc(points, func(first, second geo.Point) int {
		return cmp.Compare(geo.ComputeSpatialKey(first), geo.ComputeSpatialKey(second))
	})

	lastIndexByCellID := map[int32]int{}
	for index, point := range points {
		for _, cellID := range geo.ListCellIDs(point) {
			if lastIndex, isSeen := lastIndexByCellID[cellID]; isSeen {
				require.Equal(t, index-1, lastIndex, "cell %d", cellID)
			}
			lastIndexByCellID[cellID] = index
		}
	}
}

func TestSpatialKeyRangeContainsEveryPointOnTheCircle(t *testing.T) {
	random := rand.New(rand.NewPCG(5, 6))
	center := geo.Point{Lat: 51.5, Lng: -179.9}
	for range 2000 {
		point := geo.Point{Lat: center.Lat + random.Float64() - 0.5, Lng: -180 + random.Float64()}

		firstKey, lastKey := geo.ComputeSpatialKeyRange(center, geo.ComputeDistanceM(center, point))

		key := geo.ComputeSpatialKey(point)
		require.True(t, firstKey <= key && key <= lastKey, "point %v", point)
	}
}
