package geo

import "math"

// maxCoveringCellCount is the number of index lookups above which a coarser grid is faster.
const maxCoveringCellCount = 40

// grid divides the Earth into cells that span an equal angle of latitude and longitude.
type grid struct {
	cellsPerDegree int
	// firstCellID keeps the cell identifiers of different grids disjoint.
	firstCellID int
}

// grids is ordered from finest to coarsest. Changing it invalidates every stored cell identifier.
var grids = []grid{
	{cellsPerDegree: 128, firstCellID: 100_000_000},
	{cellsPerDegree: 32, firstCellID: 10_000_000},
	{cellsPerDegree: 8, firstCellID: 1_000_000},
	{cellsPerDegree: 2, firstCellID: 0},
}

// cellRange is an inclusive rectangle of cells. Its columns may extend past the antimeridian.
type cellRange struct {
	grid                    grid
	firstRow, lastRow       int
	firstColumn, lastColumn int
}

// ListCellIDs returns the cell that contains point in each grid.
func ListCellIDs(point Point) []int32 {
	cellIDs := make([]int32, len(grids))
	for index, grid := range grids {
		cellIDs[index] = grid.getCellID(grid.getRow(point.Lat), grid.getColumn(point.Lng))
	}
	return cellIDs
}

// ListCoveringCellIDs returns cells of one grid that contain every point within radiusM of center.
func ListCoveringCellIDs(center Point, radiusM float64) []int32 {
	southWest, northEast := computeBoundingBox(center, radiusM)
	var cells cellRange
	for _, grid := range grids {
		cells = grid.getCellRange(southWest, northEast)
		if cells.countCells() <= maxCoveringCellCount {
			break
		}
	}
	return cells.listCellIDs()
}

// ListCoarseCellIDs is ListCoveringCellIDs in the coarsest grid.
func ListCoarseCellIDs(center Point, radiusM float64) []int32 {
	return grids[len(grids)-1].getCellRange(computeBoundingBox(center, radiusM)).listCellIDs()
}

// ComputeSpatialKey returns the position of point on a Z-order curve. When rows are sorted by it,
// the rows of any cell of any grid are adjacent.
func ComputeSpatialKey(point Point) int64 {
	const bitsPerAxis = 17 // 2^17 exceeds the 360 * 256 columns of keyGrid.
	keyGrid := grid{cellsPerDegree: 256}
	row, column := int64(keyGrid.getRow(point.Lat)), int64(keyGrid.getColumn(point.Lng))
	var key int64
	for bit := range bitsPerAxis {
		key |= (row>>bit&1)<<(2*bit+1) | (column>>bit&1)<<(2*bit)
	}
	return key
}

// ComputeSpatialKeyRange returns an inclusive range that contains the key of every point within
// radiusM of center, except for the points across the antimeridian.
func ComputeSpatialKeyRange(center Point, radiusM float64) (firstKey, lastKey int64) {
	southWest, northEast := computeBoundingBox(center, radiusM)
	southWest.Lng, northEast.Lng = max(southWest.Lng, -180), min(northEast.Lng, 180)
	return ComputeSpatialKey(southWest), ComputeSpatialKey(northEast)
}

// computeBoundingBox returns the corners of a box around a circle. They are not wrapped, so their
// longitudes may lie outside ±180° and their latitudes outside ±90°.
func computeBoundingBox(center Point, radiusM float64) (southWest, northEast Point) {
	const roundingMarginM = 0.001
	radiusRadians := (radiusM + roundingMarginM) / EarthRadiusM
	latMargin := radiusRadians / radiansPerDegree
	lngMargin := 180.0 // A circle that contains a pole spans every longitude.
	if sine := math.Sin(radiusRadians) / math.Cos(center.Lat*radiansPerDegree); sine < 1 {
		lngMargin = math.Asin(sine) / radiansPerDegree
	}
	return Point{center.Lat - latMargin, center.Lng - lngMargin}, Point{center.Lat + latMargin, center.Lng + lngMargin}
}

func (g grid) countColumns() int {
	return 360 * g.cellsPerDegree
}

func (g grid) getRow(lat float64) int {
	row := int(math.Floor((lat + 90) * float64(g.cellsPerDegree)))
	return min(max(row, 0), 180*g.cellsPerDegree-1)
}

func (g grid) getColumn(lng float64) int {
	return int(math.Floor((lng + 180) * float64(g.cellsPerDegree)))
}

// getCellID wraps column around the antimeridian.
func (g grid) getCellID(row, column int) int32 {
	columnCount := g.countColumns()
	return int32(g.firstCellID + row*columnCount + (column+columnCount)%columnCount)
}

func (g grid) getCellRange(southWest, northEast Point) cellRange {
	firstColumn := g.getColumn(southWest.Lng)
	return cellRange{
		grid:        g,
		firstRow:    g.getRow(southWest.Lat),
		lastRow:     g.getRow(northEast.Lat),
		firstColumn: firstColumn,
		lastColumn:  min(g.getColumn(northEast.Lng), firstColumn+g.countColumns()-1),
	}
}

func (r cellRange) countCells() int {
	return (r.lastRow - r.firstRow + 1) * (r.lastColumn - r.firstColumn + 1)
}

func (r cellRange) listCellIDs() []int32 {
	cellIDs := make([]int32, 0, r.countCells())
	for row := r.firstRow; row <= r.lastRow; row++ {
		for column := r.firstColumn; column <= r.lastColumn; column++ {
			cellIDs = append(cellIDs, r.grid.getCellID(row, column))
		}
	}
	return cellIDs
}
