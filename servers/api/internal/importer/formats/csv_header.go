package formats

import (
	"encoding/csv"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"unicode"
)

const maxTitleLineCount = 50

type column int

const (
	columnName column = iota
	columnLat
	columnLng
	columnID
	columnAddress
	columnHouseNumber
	columnStreet
	columnNeighborhood
	columnCity
	columnState
	columnPostcode
	columnCountry
	columnTypes
	columnRating
	columnReviewCount
	columnPriceLevel
	columnOpeningHours
	columnTimeZone
	columnDietary
	columnAmenities
	columnPhone
	columnWebsite
	columnCount
)

// headerTable lists the headers of each column, in order of preference.
type headerTable [columnCount][]string

// defaultHeaders holds each column's own name, then its aliases.
var defaultHeaders = headerTable{
	columnName:         {"name", "restaurant_name", "business_name", "place_name", "restaurant", "dba", "title"},
	columnLat:          {"lat", "latitude", "y"},
	columnLng:          {"lng", "longitude", "lon", "long", "x"},
	columnID:           {"id", "place_id", "restaurant_id", "business_id", "osm_id"},
	columnAddress:      {"address", "street_address", "address1", "address_line_1", "full_address", "formatted_address"},
	columnHouseNumber:  {"house_number", "addr:housenumber", "street_number"},
	columnStreet:       {"street", "addr:street", "street_name"},
	columnNeighborhood: {"neighborhood", "neighbourhood", "suburb", "addr:suburb"},
	columnCity:         {"city", "addr:city", "town", "locality"},
	columnState:        {"state", "addr:state", "province", "region"},
	columnPostcode:     {"postcode", "addr:postcode", "postal_code", "zip_code", "zip"},
	columnCountry:      {"country", "addr:country", "country_code"},
	columnTypes:        {"types", "cuisine", "cuisines", "cuisine_type", "categories", "category", "type", "amenity", "shop"},
	columnRating:       {"rating", "stars", "star_rating", "average_rating", "avg_rating"},
	columnReviewCount:  {"review_count", "reviews_count", "number_of_reviews", "num_reviews", "rating_count", "user_ratings_total", "reviews", "votes"},
	columnPriceLevel:   {"price_level", "price_range", "price_tier", "price"},
	columnOpeningHours: {"opening_hours", "business_hours", "opening_times", "hours"},
	columnTimeZone:     {"time_zone", "tz"},
	columnDietary:      {"dietary", "dietary_options", "diets", "diet"},
	columnAmenities:    {"amenities", "features"},
	columnPhone:        {"phone", "phone_number", "telephone", "tel", "contact:phone"},
	columnWebsite:      {"website", "contact:website", "homepage", "web", "url"},
}

var (
	requiredColumns = []column{columnName, columnLat, columnLng}
	csvSeparators   = []rune{',', ';', '\t', '|'}
)

func (c column) String() string {
	return defaultHeaders[c][0]
}

// csvHeader describes the header row of a file.
type csvHeader struct {
	// byteOffset and lineOffset measure the title above the header.
	byteOffset int
	lineOffset int
	separator  rune
	cells      []string
	// cellIndexes lists the cells that match each column, in order of preference.
	cellIndexes [columnCount][]int
}

// findHeader returns the first line of prefix that has the required columns with some separator.
func findHeader(prefix string, columnMapping map[string]string) (csvHeader, error) {
	headers, expectedColumns, err := applyColumnMapping(columnMapping)
	if err != nil {
		return csvHeader{}, err
	}
	var closest csvHeader
	byteOffset, lineOffset := 0, 0
	for line := range strings.Lines(prefix) {
		for _, separator := range csvSeparators {
			// A line that is not valid CSV is a title, or has another separator.
			cells, _ := newCSVReader(strings.NewReader(prefix[byteOffset:]), separator).Read()
			candidate := csvHeader{byteOffset, lineOffset, separator, cells, matchColumns(cells, headers)}
			if len(candidate.listMissing(expectedColumns)) == 0 {
				return candidate, candidate.checkDuplicates()
			}
			if candidate.countColumns() > closest.countColumns() {
				closest = candidate
			}
		}
		byteOffset += len(line)
		if lineOffset++; lineOffset > maxTitleLineCount {
			break
		}
	}
	missing := closest.listMissing(expectedColumns)[0]
	return csvHeader{}, newInvalidFileError("the CSV header has no %s column; name it %q, or pass --column %[1]s=HEADER",
		missing, headers[missing][0])
}

// applyColumnMapping returns the headers to look for, and the columns that the file must have.
func applyColumnMapping(columnMapping map[string]string) (headerTable, []column, error) {
	headers := defaultHeaders
	// A mapped header no longer counts as an alias of another column.
	for _, mappedHeader := range columnMapping {
		for index, aliases := range headers {
			headers[index] = slices.DeleteFunc(slices.Clone(aliases), func(alias string) bool {
				return normalizeKey(alias) == normalizeKey(mappedHeader)
			})
		}
	}
	expectedColumns := slices.Clone(requiredColumns)
	columnNames := make([]string, columnCount)
	for current := range columnCount {
		columnNames[current] = current.String()
	}
	for _, name := range slices.Sorted(maps.Keys(columnMapping)) {
		index := slices.Index(columnNames, name)
		if index < 0 {
			return headerTable{}, nil, newInvalidFileError("the column mapping names %q; expected one of %s", name, strings.Join(columnNames, ", "))
		}
		headers[index] = []string{columnMapping[name]}
		expectedColumns = append(expectedColumns, column(index))
	}
	return headers, expectedColumns, nil
}

func matchColumns(cells []string, headers headerTable) (cellIndexes [columnCount][]int) {
	indexesByKey := map[string][]int{}
	for index, cell := range cells {
		key := normalizeKey(cell)
		indexesByKey[key] = append(indexesByKey[key], index)
	}
	for current, aliases := range headers {
		for _, alias := range aliases {
			cellIndexes[current] = append(cellIndexes[current], indexesByKey[normalizeKey(alias)]...)
		}
	}
	return cellIndexes
}

// normalizeKey makes "Review Count", "reviewCount" and "review_count" equal.
func normalizeKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

func (h *csvHeader) listMissing(columns []column) []column {
	return slices.DeleteFunc(slices.Clone(columns), func(current column) bool { return len(h.cellIndexes[current]) > 0 })
}

func (h *csvHeader) countColumns() int {
	return len(slices.Concat(h.cellIndexes[:]...))
}

// listUsedIndexes returns the cells that a column reads: the preferred one, or all for types.
func (h *csvHeader) listUsedIndexes(current column) []int {
	indexes := h.cellIndexes[current]
	if current == columnTypes || len(indexes) == 0 {
		return indexes
	}
	return indexes[:1]
}

func (h *csvHeader) checkDuplicates() error {
	for current, indexes := range h.cellIndexes {
		if column(current) != columnTypes && len(indexes) > 1 && normalizeKey(h.cells[indexes[0]]) == normalizeKey(h.cells[indexes[1]]) {
			return newInvalidFileError("the CSV header has %q in columns %d and %d; rename or remove one",
				h.cells[indexes[0]], indexes[0]+1, indexes[1]+1)
		}
	}
	return nil
}

func (h *csvHeader) listIgnoredHeaders() []string {
	isUsed := make([]bool, len(h.cells))
	for current := range columnCount {
		for _, index := range h.listUsedIndexes(current) {
			isUsed[index] = true
		}
	}
	var ignored []string
	for index, cell := range h.cells {
		if cell = cleanText(cell); cell != "" && !isUsed[index] {
			ignored = append(ignored, fmt.Sprintf("%q", cell))
		}
	}
	return ignored
}

func newCSVReader(source io.Reader, separator rune) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// With tabs as separators, trimming would swallow empty cells.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}
