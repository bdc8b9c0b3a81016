// Package places stores restaurants in an indexed form and searches them.
package places

import (
	"encoding/binary"
	"slices"

	"github.com/jackc/pgx/v5/pgtype"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/hours"
	"saybite/internal/taxonomy"
)

// bytesPerInterval is the size of one opening interval in the schedule column.
const bytesPerInterval = 4

// Place is one restaurant as its datasets describe it. ID, Name, the position and TimeZone are
// required; any other field is unknown when it is empty.
type Place struct {
	ID      string
	Name    string
	Address string
	Lat     float64
	Lng     float64
	// Types holds cuisines and venue types in any spelling.
	Types       []string
	Rating      *float64
	ReviewCount *int
	PriceLevel  *int
	Hours       hours.Schedule
	// TimeZone is an IANA name.
	TimeZone string
	Dietary  []api.Diet
	// An amenity that is in neither Amenities nor AbsentAmenities is unknown.
	Amenities       []api.Amenity
	AbsentAmenities []api.Amenity
	Phone           string
	Website         string
	Attribution     string
}

// Columns names the columns of the places table, in the order of the values of BuildRow.
var Columns = []string{
	"id", "name", "address", "phone", "website", "attribution",
	"lat", "lng", "spatial_key", "cell_ids",
	"rating", "review_count", "price_level",
	"types", "dietary", "is_drinks_only",
	"search_terms", "name_terms",
	"amenities", "absent_amenities",
	"time_zone", "schedule", "open_weekdays",
	"open_minutes", "open_late_minutes",
}

// BuildRow derives every indexed column of place, and returns the values of Columns for a COPY.
// Searches read fewer pages when the rows are inserted in spatial_key order.
func BuildRow(place Place) []any {
	position := geo.Point{Lat: place.Lat, Lng: place.Lng}
	classification := taxonomy.ClassifyPlace(place.Name, place.Types, place.Dietary)
	return []any{
		place.ID, place.Name, place.Address, encodeOptionalText(place.Phone), encodeOptionalText(place.Website), place.Attribution,
		roundCoordinate(place.Lat), roundCoordinate(place.Lng), geo.ComputeSpatialKey(position), geo.ListCellIDs(position),
		place.Rating, place.ReviewCount, place.PriceLevel,
		convertStrings[string](classification.Types), convertStrings[string](classification.Dietary), classification.IsDrinksOnly,
		append(classification.SearchTerms, buildBoundingTerms(place)...), buildNameTerms(place.Name),
		convertStrings[string](place.Amenities), convertStrings[string](place.AbsentAmenities),
		place.TimeZone, encodeSchedule(place.Hours), encodeOpenWeekdays(place.Hours),
		encodeRanges(place.Hours, hours.Schedule.GetOpenRanges), encodeRanges(place.Hours, hours.Schedule.GetOpenLateRanges),
	}
}

// convertStrings never returns nil, which PostgreSQL and JSON would receive as null.
func convertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}

func encodeOptionalText(text string) pgtype.Text {
	return pgtype.Text{String: text, Valid: text != ""}
}

func encodeSchedule(schedule hours.Schedule) []byte {
	encoded := make([]byte, 0, bytesPerInterval*len(schedule))
	for _, interval := range schedule {
		encoded = binary.BigEndian.AppendUint16(encoded, uint16(interval.Start))
		encoded = binary.BigEndian.AppendUint16(encoded, uint16(interval.End))
	}
	return encoded
}

// DecodeSchedule decodes a value of the schedule column.
func DecodeSchedule(encoded []byte) hours.Schedule {
	schedule := make(hours.Schedule, 0, len(encoded)/bytesPerInterval)
	for interval := range slices.Chunk(encoded, bytesPerInterval) {
		start, end := binary.BigEndian.Uint16(interval[:2]), binary.BigEndian.Uint16(interval[2:])
		schedule = append(schedule, hours.Interval{Start: int(start), End: int(end)})
	}
	return schedule
}

func encodeOpenWeekdays(schedule hours.Schedule) int16 {
	var weekdayBits int16
	for _, interval := range schedule {
		weekdayBits |= 1 << (interval.Start / hours.MinutesPerDay)
	}
	return weekdayBits
}

// encodeRanges returns NULL for unknown hours, which a search treats differently from no ranges.
func encodeRanges(schedule hours.Schedule, getRanges func(hours.Schedule) []hours.Interval) pgtype.Multirange[pgtype.Range[int32]] {
	if len(schedule) == 0 {
		return nil
	}
	intervals := getRanges(schedule)
	ranges := make(pgtype.Multirange[pgtype.Range[int32]], len(intervals))
	for index, interval := range intervals {
		ranges[index] = pgtype.Range[int32]{
			Lower: int32(interval.Start), LowerType: pgtype.Inclusive,
			Upper: int32(interval.End), UpperType: pgtype.Exclusive,
			Valid: true,
		}
	}
	return ranges
}
