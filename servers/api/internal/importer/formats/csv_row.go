package formats

import (
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"
	_ "time/tzdata" // Time zone names must validate on a host without a zone database.

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// nullMarkers are what people and exporters write for an unknown value.
var nullMarkers = []string{"-", "--", "–", "—", "?", "n/a", "na", "#n/a", "nan", "null", "none", "unknown", `\N`}

// timeZonePattern excludes what else time.LoadLocation accepts: "Local", other spellings of a file
// path, and "EST", which has no daylight-saving time.
var timeZonePattern = regexp.MustCompile(`^(?:UTC|[A-Z]\w+(?:/[A-Z][\w+-]+)+)$`)

// validTimeZones caches time.LoadLocation, which reads the zone database on every call.
var validTimeZones sync.Map

// rowConverter converts CSV rows to records.
type rowConverter struct {
	*fieldParser
	header *csvHeader
	// cells is the current row.
	cells []string
}

func (c *rowConverter) convertRow(cells []string) (Record, *rejection) {
	c.cells = cells
	// A name such as "Nan" is not a null marker.
	record := Record{Name: cleanText(c.getCell(c.header.cellIndexes[columnName][0]))}
	if record.Name == "" {
		return Record{}, &rejection{cause: CauseMissingName}
	}
	var reason *rejection
	if record.Lat, record.Lng, reason = c.parseCoordinates(); reason != nil {
		return Record{}, reason
	}
	if reason = c.parseNumbers(&record); reason != nil {
		return Record{}, reason
	}
	if record.TimeZone, reason = c.parseTimeZone(); reason != nil {
		return Record{}, reason
	}
	if record.Hours, reason = c.parseHours(c.getValue(columnOpeningHours)); reason != nil {
		return Record{}, reason
	}
	record.SourceID = c.getCode(columnID)
	record.Address = c.parseAddress()
	record.Types = parseTypes(c.getValue(columnTypes))
	record.Dietary = c.parseDiets()
	record.Amenities, record.AbsentAmenities = c.parseAmenities()
	record.Phone = c.parseOptionalText("phone", c.getCode(columnPhone), normalizePhone)
	record.Website = c.parseOptionalText("website", c.getValue(columnWebsite), normalizeWebsite)
	return record, nil
}

func (c *rowConverter) getCell(index int) string {
	if index >= len(c.cells) {
		return ""
	}
	return strings.TrimSpace(c.cells[index])
}

// getValue returns the known cells of a column, joined as a list.
func (c *rowConverter) getValue(current column) string {
	value := ""
	for _, index := range c.header.listUsedIndexes(current) {
		switch cell := c.getCell(index); {
		case cell == "" || isNullMarker(cell):
		case value == "":
			value = cell
		default:
			value += ";" + cell
		}
	}
	return value
}

func isNullMarker(cell string) bool {
	return slices.ContainsFunc(nullMarkers, func(marker string) bool {
		return len(marker) == len(cell) && strings.EqualFold(marker, cell)
	})
}

func (c *rowConverter) getText(current column) string {
	return cleanText(c.getValue(current))
}

// getCode removes the ".0" that exporters append to a column of digits, such as the postcode.
func (c *rowConverter) getCode(current column) string {
	text := c.getText(current)
	if code, hasFraction := strings.CutSuffix(text, ".0"); hasFraction && strings.Trim(code, digits) == "" {
		return code
	}
	return text
}

func (c *rowConverter) rejectValue(cause SkipCause, current column, expectation string) *rejection {
	return newRejection(cause, current.String(), c.getValue(current), expectation)
}

func (c *rowConverter) parseCoordinates() (lat, lng float64, reason *rejection) {
	latText, lngText := c.getValue(columnLat), c.getValue(columnLng)
	if latText == "" || lngText == "" {
		return 0, 0, &rejection{cause: CauseMissingCoordinates}
	}
	lat, isValid := parseDecimal(latText)
	if !isValid {
		return 0, 0, c.rejectValue(CauseInvalidCoordinates, columnLat, "decimal degrees")
	}
	lng, isValid = parseDecimal(lngText)
	if !isValid {
		return 0, 0, c.rejectValue(CauseInvalidCoordinates, columnLng, "decimal degrees")
	}
	return lat, lng, validateCoordinates(lat, lng)
}

// parseNumbers sets the rating, review count and price level of record.
func (c *rowConverter) parseNumbers(record *Record) *rejection {
	if value := c.getValue(columnRating); value != "" {
		if record.Rating = parseRating(value); record.Rating == nil {
			return c.rejectValue(CauseInvalidRating, columnRating, "a number from 0 to 5")
		}
	}
	if value := c.getValue(columnReviewCount); value != "" {
		if record.ReviewCount = parseCount(value); record.ReviewCount == nil {
			return c.rejectValue(CauseInvalidReviewCount, columnReviewCount, "a whole number")
		}
	}
	if value := c.getValue(columnPriceLevel); value != "" {
		if record.PriceLevel = parsePriceLevel(value); record.PriceLevel == nil {
			return c.rejectValue(CauseInvalidPriceLevel, columnPriceLevel, "1 to 4, or $ to $$$$")
		}
	}
	// Exports give a restaurant without reviews the rating 0.
	if record.Rating != nil && *record.Rating == 0 && (record.ReviewCount == nil || *record.ReviewCount == 0) {
		record.Rating = nil
	}
	return nil
}

func (c *rowConverter) parseTimeZone() (string, *rejection) {
	name := c.getValue(columnTimeZone)
	if _, isValid := validTimeZones.Load(name); isValid || name == "" {
		return name, nil
	}
	if _, err := time.LoadLocation(name); err == nil && timeZonePattern.MatchString(name) {
		validTimeZones.Store(name, true)
		return name, nil
	}
	return "", c.rejectValue(CauseInvalidTimeZone, columnTimeZone, "an IANA name such as America/New_York")
}

func (c *rowConverter) parseAddress() Address {
	address := Address{
		StreetLine:   c.getText(columnAddress),
		HouseNumber:  c.getCode(columnHouseNumber),
		Street:       c.getText(columnStreet),
		Neighborhood: c.getText(columnNeighborhood),
		City:         c.getText(columnCity),
		State:        c.getText(columnState),
		Postcode:     c.getCode(columnPostcode),
		Country:      c.getText(columnCountry),
	}
	// Without a house_number column, the street column includes the number.
	if address.StreetLine == "" && len(c.header.cellIndexes[columnHouseNumber]) == 0 {
		address.StreetLine, address.Street = address.Street, ""
	}
	return completeAddress(address)
}

func (c *rowConverter) parseDiets() []api.Diet {
	var diets []api.Diet
	for item := range splitList(c.getValue(columnDietary)) {
		if diet, isKnown := dietVocabulary.findValue(item); isKnown {
			diets = taxonomy.AppendUnique(diets, diet)
		} else {
			c.ignoreValue(columnDietary.String(), item)
		}
	}
	return diets
}

// parseAmenities reads a list such as "wifi;no_parking".
func (c *rowConverter) parseAmenities() (present, absent []api.Amenity) {
	for item := range splitList(c.getValue(columnAmenities)) {
		spelling, isAbsent := strings.CutPrefix(item, "no")
		amenity, isKnown := amenityVocabulary.findValue(spelling)
		switch {
		case !isKnown:
			c.ignoreValue(columnAmenities.String(), item)
		case slices.Contains(present, amenity) || slices.Contains(absent, amenity):
		case isAbsent:
			absent = append(absent, amenity)
		default:
			present = append(present, amenity)
		}
	}
	return present, absent
}
