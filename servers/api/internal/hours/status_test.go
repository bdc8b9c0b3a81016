package hours

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// referenceMonday starts a week without a daylight-saving change.
var referenceMonday = time.Date(2026, time.January, 5, 0, 0, 0, 0, time.UTC)

// parseWeekTime converts "Fr 20:00" to that time in the week of referenceMonday.
func parseWeekTime(t *testing.T, weekTime string) time.Time {
	t.Helper()
	clock, err := time.Parse("15:04", weekTime[3:])
	require.NoError(t, err)
	day := referenceMonday.AddDate(0, 0, slices.Index(weekdayNames, weekTime[:2]))
	return day.Add(time.Duration(clock.Hour())*time.Hour + time.Duration(clock.Minute())*time.Minute)
}

func getStatusAt(t *testing.T, value, weekTime string) Status {
	t.Helper()
	return mustParse(t, value).GetStatus(parseWeekTime(t, weekTime), time.UTC)
}

func getNewYorkStatus(t *testing.T, value, timestamp string) Status {
	t.Helper()
	location, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	instant, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(t, err)
	return mustParse(t, value).GetStatus(instant, location)
}

func containsMinute(ranges []Interval, minute int) bool {
	return slices.ContainsFunc(ranges, func(interval Interval) bool { return interval.Start <= minute && minute < interval.End })
}

func TestOpenNow(t *testing.T) {
	for _, testCase := range []struct {
		name, value, weekTime string
		expected              bool
	}{
		{"at the opening minute", "Fr 11:00-22:00", "Fr 11:00", true},
		{"at the closing minute", "Fr 11:00-22:00", "Fr 22:00", false},
		{"after midnight in the previous day's interval", "Fr 18:00-02:00", "Sa 00:30", true},
		{"on Monday in Sunday's interval", "Su 18:00-02:00", "Mo 01:00", true},
		{"during an afternoon closure", "11:00-14:00,17:00-23:00", "Tu 15:00", false},
		{"on a closed day", "Mo-Sa 00:00-24:00; Su off", "Su 12:00", false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, &testCase.expected, getStatusAt(t, testCase.value, testCase.weekTime).OpenNow)
		})
	}
}

func TestOpenNowUsesTheTimeZoneOfThePlace(t *testing.T) {
	status := getNewYorkStatus(t, "11:00-22:00", "2026-01-09T23:30:00Z")
	assert.Equal(t, new(true), status.OpenNow)
}

func TestUnknownHoursHaveNoStatus(t *testing.T) {
	assert.Zero(t, Schedule(nil).GetStatus(referenceMonday, time.UTC))
}

func TestUnknownHoursHaveNoWeeklyHours(t *testing.T) {
	assert.Nil(t, Schedule{}.GetWeeklyHours())
}

func TestClosingTime(t *testing.T) {
	for _, testCase := range []struct {
		name, value, weekTime string
		expected              *string
	}{
		{"is the last closing of the day", "11:00-14:00,17:00-23:00", "Tu 12:00", new("23:00")},
		{"is known before opening", "Tu 17:00-21:30", "Tu 09:00", new("21:30")},
		{"may be past midnight", "Fr 18:00-02:00", "Fr 20:00", new("02:00")},
		{"stays with the previous day until it closes", "Fr 18:00-02:00; Sa 12:00-22:00", "Sa 00:30", new("02:00")},
		{"moves on after the previous day has closed", "Fr 18:00-02:00; Sa 12:00-22:00", "Sa 02:00", new("22:00")},
		{"joins intervals that meet at midnight", "Su 18:00-24:00; Mo 00:00-03:00", "Su 20:00", new("03:00")},
		{"is absent on a closed day", "Sa 18:00-02:00", "Su 12:00", nil},
		{"is absent when always open", "24/7", "We 12:00", nil},
		{"is absent when open through the next day", "Fr-Sa 00:00-24:00; Su 00:00-20:00", "Sa 21:00", nil},
		{"ends a run of several days", "Fr-Sa 00:00-24:00; Su 00:00-20:00", "Su 09:00", new("20:00")},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, getStatusAt(t, testCase.value, testCase.weekTime).ClosingTime)
		})
	}
}

func TestClosesAtEndsTheCurrentInterval(t *testing.T) {
	status := getStatusAt(t, "11:00-14:00,17:00-23:00", "Tu 12:00")
	assert.Equal(t, new(parseWeekTime(t, "Tu 14:00")), status.ClosesAt)
}

func TestClosesAtIsAbsentWhenAlwaysOpen(t *testing.T) {
	assert.Nil(t, getStatusAt(t, "24/7", "Su 23:59").ClosesAt)
}

func TestOpensAtMayBeInTheNextWeek(t *testing.T) {
	status := getStatusAt(t, "Tu 11:00-14:00", "Tu 15:00")
	assert.Equal(t, new(parseWeekTime(t, "Tu 11:00").AddDate(0, 0, DaysPerWeek)), status.OpensAt)
}

// In New York, clocks skip from 02:00 to 03:00 on 2026-03-08, and repeat 01:00 on 2026-11-01.
func TestClosesAtFollowsTheWallClock(t *testing.T) {
	for _, testCase := range []struct{ name, value, now, expected string }{
		{"without a change", "20:00-23:00", "2026-01-09T21:15:42-05:00", "2026-01-09T23:00:00-05:00"},
		{"after the skipped hour", "20:00-04:00", "2026-03-07T22:00:00-05:00", "2026-03-08T04:00:00-04:00"},
		{"within the skipped hour", "20:00-02:30", "2026-03-07T22:00:00-05:00", "2026-03-08T03:00:00-04:00"},
		{"after the repeated hour", "20:00-02:00", "2026-10-31T22:00:00-04:00", "2026-11-01T02:00:00-05:00"},
		{"within the repeated hour", "20:00-01:30", "2026-10-31T22:00:00-04:00", "2026-11-01T01:30:00-04:00"},
		{"during the repetition", "20:00-01:30", "2026-11-01T01:10:00-05:00", "2026-11-01T01:30:00-05:00"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			status := getNewYorkStatus(t, testCase.value, testCase.now)
			require.NotNil(t, status.ClosesAt)
			assert.Equal(t, testCase.expected, status.ClosesAt.Format(time.RFC3339))
		})
	}
}

func TestOpensAtFollowsTheWallClock(t *testing.T) {
	status := getNewYorkStatus(t, "Mo 09:00-17:00", "2026-03-06T12:00:00-05:00")
	require.NotNil(t, status.OpensAt)
	assert.Equal(t, "2026-03-09T09:00:00-04:00", status.OpensAt.Format(time.RFC3339))
}

func TestOpenRangesWrapSundayNightToMonday(t *testing.T) {
	expected := []Interval{{0, 120}, {MinutesPerWeek - 60, MinutesPerWeek}}
	assert.Equal(t, expected, mustParse(t, "Su 23:00-02:00").GetOpenRanges())
}

func TestOpenLate(t *testing.T) {
	for _, testCase := range []struct {
		name, value, weekTime string
		expected              bool
	}{
		{"closes at 22:00", "11:00-22:00", "Fr 19:00", true},
		{"closes at 21:30", "11:00-21:30", "Fr 19:00", false},
		{"closes at 02:00", "Fr 18:00-02:00", "Fr 20:00", true},
		{"always open", "24/7", "Su 23:30", true},
		{"opens later today", "Fr 11:00-14:00,17:00-23:00", "Fr 15:00", true},
		{"closed all day", "Mo-Th 11:00-23:00", "Fr 12:00", false},
		{"closed all day after a late night", "Th 18:00-02:00", "Fr 12:00", false},
		{"already closed before midnight", "11:00-22:00", "Fr 22:30", false},
		{"already closed after midnight", "11:00-23:00", "Sa 00:30", false},
		{"still open after midnight", "Su 18:00-02:00", "Mo 00:30", true},
		{"opens at midnight", "Sa 00:00-04:00", "Sa 01:00", true},
		{"opens early on the next day", "03:00-14:00", "Fr 19:00", false},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			minute := GetMinuteOfWeek(parseWeekTime(t, testCase.weekTime))
			assert.Equal(t, testCase.expected, containsMinute(mustParse(t, testCase.value).GetOpenLateRanges(), minute))
		})
	}
}
