// Package formats streams restaurants and landmarks out of data files, and validates them.
package formats

import (
	"errors"

	"saybite/internal/api"
	"saybite/internal/hours"
)

// ErrInvalidFile is wrapped by every error that reading the same file again cannot fix.
var ErrInvalidFile = errors.New("invalid file")

// OpenStreetMapAttribution is the credit that the ODbL requires for OpenStreetMap data.
const OpenStreetMapAttribution = "© OpenStreetMap contributors"

// Record is one validated restaurant of a file. Name, Lat and Lng are always set; any other field
// is unknown when it is empty. All text is UTF-8 without control characters, and has at most 200
// characters, Website aside. The importer stores records and landmarks under their JSON names.
type Record struct {
	// SourceID is "node/42" for OpenStreetMap, or a CSV file's id. A file may repeat or omit it.
	SourceID string  `json:"sourceId,omitempty"`
	Name     string  `json:"name"`
	Lat      float64 `json:"lat"`
	Lng      float64 `json:"lng"`
	Address  Address `json:"address,omitzero"`
	// Types holds cuisines, then venue types, in lower case but otherwise as the file spells them.
	Types       []string       `json:"types,omitempty"`
	Rating      *float64       `json:"rating,omitempty"`
	ReviewCount *int           `json:"reviewCount,omitempty"`
	PriceLevel  *int           `json:"priceLevel,omitempty"`
	Hours       hours.Schedule `json:"hours,omitempty"`
	// TimeZone is an IANA name.
	TimeZone string     `json:"timeZone,omitempty"`
	Dietary  []api.Diet `json:"dietary,omitempty"`
	// An amenity that is in neither Amenities nor AbsentAmenities is unknown.
	Amenities       []api.Amenity `json:"amenities,omitempty"`
	AbsentAmenities []api.Amenity `json:"absentAmenities,omitempty"`
	Phone           string        `json:"phone,omitempty"`
	// Website is an http or https URL.
	Website string `json:"website,omitempty"`
}

// Address holds the known parts of a postal address.
type Address struct {
	// StreetLine is the house number and street as they are displayed, such as "12 Oak St".
	StreetLine   string `json:"streetLine,omitempty"`
	HouseNumber  string `json:"houseNumber,omitempty"`
	Street       string `json:"street,omitempty"`
	Neighborhood string `json:"neighborhood,omitempty"`
	City         string `json:"city,omitempty"`
	State        string `json:"state,omitempty"`
	Postcode     string `json:"postcode,omitempty"`
	Country      string `json:"country,omitempty"`
}

// LandmarkKind is the type that GET /geocode reports for a Landmark.
type LandmarkKind string

// The kinds of Landmark. KindCity includes towns and villages.
const (
	KindCity         LandmarkKind = "city"
	KindNeighborhood LandmarkKind = "neighborhood"
	KindStation      LandmarkKind = "station"
	KindLandmark     LandmarkKind = "landmark"
)

// Landmark is a named location that a diner can search around.
type Landmark struct {
	Name string `json:"name"`
	// AlternateNames holds the English, short and other names, such as "Munich" or "MIT".
	AlternateNames []string     `json:"alternateNames,omitempty"`
	Kind           LandmarkKind `json:"kind"`
	Lat            float64      `json:"lat"`
	Lng            float64      `json:"lng"`
	City           string       `json:"city,omitempty"`
	State          string       `json:"state,omitempty"`
	Country        string       `json:"country,omitempty"`
	// Population is 0 when it is unknown.
	Population int `json:"population,omitempty"`
}

// SkipCause is the reason for skipping a restaurant. Its value is fit for a summary.
type SkipCause string

// The causes of a SkippedRecord.
const (
	CauseMissingName        SkipCause = "missing name"
	CauseMissingCoordinates SkipCause = "missing coordinates"
	CauseInvalidCoordinates SkipCause = "invalid coordinates"
	CauseInvalidRating      SkipCause = "invalid rating"
	CauseInvalidReviewCount SkipCause = "invalid review count"
	CauseInvalidPriceLevel  SkipCause = "invalid price level"
	CauseInvalidTimeZone    SkipCause = "invalid time zone"
	CauseMalformedRow       SkipCause = "malformed row"
	CauseDisused            SkipCause = "disused"
	CausePrivate            SkipCause = "private"
)

// SkippedRecord is a restaurant that cannot be imported. Features that are not restaurants, such
// as roads, are not reported.
type SkippedRecord struct {
	// Position locates the record in the file: "line 12", "feature 3" or "node/42".
	Position string
	Cause    SkipCause
	// Detail names the field and its value. It may be empty.
	Detail string
}

// Sink receives the content of a file, on the goroutine that called ReadFile. It may keep the
// values. An error stops the read, and ReadFile returns it.
type Sink interface {
	AddRecord(record Record) error
	AddLandmark(landmark Landmark) error
	AddSkippedRecord(skipped SkippedRecord)
}

// Options adjusts ReadFile. The zero value is valid.
type Options struct {
	// ColumnMapping maps a CSV column, such as "name", to the header that the file uses for it.
	ColumnMapping map[string]string
	// OnProgress receives the share of the work that is done, from 0 to 1, about once per percent.
	// It runs on the goroutine that called ReadFile.
	OnProgress func(fraction float64)
}

// FileInfo describes a file that was read to its end.
type FileInfo struct {
	// Attribution is the credit that the file's format implies. It is empty for CSV.
	Attribution string
	// MayBeTruncated is true for CSV without a final line break, which may be cut in its last cell.
	MayBeTruncated bool
	// Warnings holds one sentence for each kind of value or column that was ignored.
	Warnings []string
}
