package places

import (
	"math"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/geo"
)

// The functions of this package that return a clause.Expr build SQL over one row of the places
// table. Every value of a request is a bound parameter.

// joinExpressions puts operator between operands. It returns emptyValue when there are none.
func joinExpressions(operands []clause.Expr, operator, emptyValue string) clause.Expr {
	if len(operands) == 0 {
		return gorm.Expr(emptyValue)
	}
	variables := make([]any, len(operands))
	for index, operand := range operands {
		variables[index] = operand
	}
	return gorm.Expr("(?"+strings.Repeat(" "+operator+" ?", len(operands)-1)+")", variables...)
}

func matchAll(conditions ...clause.Expr) clause.Expr {
	return joinExpressions(conditions, "AND", "TRUE")
}

func matchAny(conditions ...clause.Expr) clause.Expr {
	return joinExpressions(conditions, "OR", "FALSE")
}

func buildSum(terms ...clause.Expr) clause.Expr {
	return joinExpressions(terms, "+", "0")
}

// bindFloat casts value, because PostgreSQL types a parameter beside an integer as an integer.
func bindFloat(value float64) clause.Expr {
	return gorm.Expr("?::float8", value)
}

// inlineInteger writes a constant into the statement. A generic plan assumes that a LIMIT with a
// bound parameter keeps a tenth of the rows.
func inlineInteger(value int) clause.Expr {
	return gorm.Expr(strconv.Itoa(value))
}

func matchAnySearchTerm(terms []string) clause.Expr {
	return gorm.Expr("search_terms && ?", bindTexts(terms))
}

// matchAllSearchTerms omits the operator for no terms, with which it would scan the whole index.
func matchAllSearchTerms(terms []string) clause.Expr {
	if len(terms) == 0 {
		return matchAll()
	}
	return gorm.Expr("search_terms @> ?", bindTexts(terms))
}

// bindArray returns one array parameter. GORM would expand a plain slice into a list.
func bindArray[Element any](elements []Element) pgtype.Array[Element] {
	return pgtype.Array[Element]{Elements: elements, Dims: pgtype.FlatArray[Element](elements).Dimensions(), Valid: true}
}

func bindTexts[Text ~string](texts []Text) pgtype.Array[string] {
	return bindArray(convertStrings[string](texts))
}

// buildDistanceM is geo.ComputeDistanceM in SQL.
func buildDistanceM(origin geo.Point) clause.Expr {
	lat, lng := roundCoordinate(origin.Lat), roundCoordinate(origin.Lng)
	return gorm.Expr(
		`? * asin(sqrt(least(sin(radians(lat - ?) / 2) ^ 2 + ? * cos(radians(lat)) * sin(radians(lng - ?) / 2) ^ 2, 1)))`,
		bindFloat(2*geo.EarthRadiusM), lat, bindFloat(math.Cos(lat*math.Pi/180)), lng,
	)
}

// roundCoordinate turns a value such as 1e-300 into 0, because PostgreSQL reports an underflow as
// an error.
func roundCoordinate(degrees float64) float64 {
	const stepsPerDegree = 1e9
	return math.Round(degrees*stepsPerDegree) / stepsPerDegree
}

// matchCoveringCells selects a superset of the circle through the index.
func matchCoveringCells(center geo.Point, radiusM float64) clause.Expr {
	return gorm.Expr("cell_ids && ?", bindArray(geo.ListCoveringCellIDs(center, radiusM)))
}

// matchCoarseCells selects a larger superset with fewer index lookups, which is faster beside a
// condition that few places meet.
func matchCoarseCells(center geo.Point, radiusM float64) clause.Expr {
	return gorm.Expr("cell_ids && ?", bindArray(geo.ListCoarseCellIDs(center, radiusM)))
}

func matchMaxDistance(center geo.Point, radiusM float64) clause.Expr {
	return gorm.Expr("? <= ?", buildDistanceM(center), radiusM)
}
