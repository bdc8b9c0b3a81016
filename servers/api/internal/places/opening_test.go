package places_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saybite/internal/places"
	"saybite/internal/testdb"
)

type hoursCase struct {
	name           string
	openingHours   string
	now            *time.Time
	expectedIsKept bool
}

// runHoursCases searches with filter for one place. Empty openingHours are unknown hours.
func runHoursCases(t *testing.T, filter params, testCases []hoursCase) {
	t.Helper()
	db := testdb.CreateDatabase(t)
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			place := newPlace("Verona")
			if testCase.openingHours != "" {
				place.Hours = parseHours(t, testCase.openingHours)
			}
			replacePlaces(t, db, place)
			filter.EvaluationTime = testCase.now

			assert.Equal(t, testCase.expectedIsKept, len(searchPlaces(t, db, filter)) == 1)
		})
	}
}

func TestOpenNow(t *testing.T) {
	runHoursCases(t, params{OpenNow: new(true)}, []hoursCase{
		{"at the opening minute", "Tu 09:00-17:00", getInstant(time.Tuesday, 9, 0), true},
		{"in the last second", "Tu 09:00-17:00", new(getInstant(time.Tuesday, 17, 0).Add(-time.Second)), true},
		{"at the closing minute", "Tu 09:00-17:00", getInstant(time.Tuesday, 17, 0), false},
		{"between lunch and dinner", "Tu 11:30-14:30,17:30-22:30", getInstant(time.Tuesday, 16, 0), false},
		{"on a closed day", "Mo-Sa 09:00-17:00", getInstant(time.Sunday, 12, 0), false},
		{"after midnight in the previous day's interval", "Th 19:00-03:00; Fr 11:00-21:00", getInstant(time.Friday, 1, 0), true},
		{"after midnight at the start of the week", "Su 19:00-03:00", getInstant(time.Monday, 1, 0), true},
		{"in daylight-saving time", "09:00-10:00", new(time.Date(2027, time.July, 1, 13, 30, 0, 0, time.UTC)), true},
		{"with unknown hours", "", getInstant(time.Sunday, 4, 0), true},
	})
}

func TestOpenLate(t *testing.T) {
	runHoursCases(t, params{OpenLate: new(true)}, []hoursCase{
		{"closing at 22:00", "Th 11:00-22:00", getInstant(time.Thursday, 19, 0), true},
		{"closing at 21:30", "Th 11:00-21:30", getInstant(time.Thursday, 19, 0), false},
		{"closing after midnight", "Th 19:00-03:00", getInstant(time.Thursday, 20, 0), true},
		{"never closing", "24/7", getInstant(time.Thursday, 19, 0), true},
		{"not open yet", "Th 19:00-23:00", getInstant(time.Thursday, 12, 0), true},
		{"closed all day", "Fr 11:00-23:00", getInstant(time.Thursday, 19, 0), false},
		{"already closed for the night", "11:00-22:00", getInstant(time.Thursday, 22, 30), false},
		{"with unknown hours", "", getInstant(time.Thursday, 19, 0), true},
	})
}

func TestOpenAt(t *testing.T) {
	fixtures := []places.Place{
		{Name: "Sunday Morning", Hours: parseHours(t, "Su 07:00-11:00")},
		{Name: "Sunday Night", Hours: parseHours(t, "Su 19:00-02:00")},
		{Name: "Monday Morning", Hours: parseHours(t, "Mo 07:00-11:00")},
	}
	askOnSundayNoon := func(openAt string) params {
		return params{OpenAt: &openAt, EvaluationTime: getInstant(time.Sunday, 12, 0)}
	}
	runSearchCases(t, []searchCase{
		{"weekday and time", fixtures, askOnSundayNoon("sunday 07:00"), []string{"Sunday Morning"}},
		{"time in the previous day's interval", fixtures, askOnSundayNoon("monday 01:00"), []string{"Sunday Night"}},
		{"time at which all are closed", fixtures, askOnSundayNoon("sunday 11:00"), nil},
		{"today and a time", fixtures, askOnSundayNoon("today 20:00"), []string{"Sunday Night"}},
		{"tomorrow and a time", fixtures, askOnSundayNoon("tomorrow 08:00"), []string{"Monday Morning"}},
		{"later time alone is today", fixtures, askOnSundayNoon("20:00"), []string{"Sunday Night"}},
		{"earlier time alone is tomorrow", fixtures, askOnSundayNoon("08:00"), []string{"Monday Morning"}},
		{"weekday alone is any time of it", fixtures, askOnSundayNoon("sunday"), []string{"Sunday Morning", "Sunday Night"}},
		{"day alone ignores the previous day's interval", fixtures, askOnSundayNoon("tomorrow"), []string{"Monday Morning"}},
		{"today alone is the rest of the day", fixtures, askOnSundayNoon("today"), []string{"Sunday Night"}},
		{"unknown hours", []places.Place{newPlace("Verona")}, askOnSundayNoon("monday 04:00"), []string{"Verona"}},
	})
}

func TestOpenLateOnAnotherDay(t *testing.T) {
	fixtures := []places.Place{
		{Name: "Late Today", Hours: parseHours(t, "We 17:00-23:00; Fr 17:00-21:00")},
		{Name: "Late Friday", Hours: parseHours(t, "Fr 17:00-02:00")},
	}
	runSearchCases(t, []searchCase{
		{"day alone", fixtures, params{OpenLate: new(true), OpenAt: new("friday")}, []string{"Late Friday"}},
		{"day and time", fixtures, params{OpenLate: new(true), OpenAt: new("saturday 01:00")}, []string{"Late Friday"}},
	})
}

func TestHoursUseTheTimeZoneOfEachPlace(t *testing.T) {
	schedule := parseHours(t, "17:00-18:00")
	fixtures := []places.Place{
		{Name: "Eastern", Hours: schedule, TimeZone: "America/New_York"},
		{Name: "Central", Hours: schedule, TimeZone: "America/Chicago"},
	}
	askAtUTCHour := func(hour int) params {
		return params{OpenNow: new(true), EvaluationTime: new(time.Date(2027, time.January, 12, hour, 0, 0, 0, time.UTC))}
	}
	runSearchCases(t, []searchCase{
		{"17:00 in New York", fixtures, askAtUTCHour(22), []string{"Eastern"}},
		{"17:00 in Chicago", fixtures, askAtUTCHour(23), []string{"Central"}},
		{"17:00 in the zone of the request", fixtures, askAtUTCHour(17), nil},
	})
}
