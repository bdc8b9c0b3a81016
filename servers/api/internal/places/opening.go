package places

import (
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/api"
	"saybite/internal/geo"
	"saybite/internal/hours"
)

// Times are minutes since Monday 00:00 at the place. A day has 1440 minutes and a week 10080.

const noonMinute = 12 * hours.MinutesPerHour

var (
	weekdayNames    = []string{"monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"}
	hasUnknownHours = gorm.Expr("open_minutes IS NULL")
)

// listHoursConditions returns what the request demands of a place with known hours.
func listHoursConditions(request request) []clause.Expr {
	var conditions []clause.Expr
	if getValue(request.OpenNow) {
		conditions = append(conditions, matchOpenNow(request.now))
	}
	if getValue(request.OpenLate) {
		conditions = append(conditions, matchOpenLate(getValue(request.OpenAt), request.now))
	}
	if request.OpenAt != nil {
		conditions = append(conditions, matchOpenAt(*request.OpenAt, request.now))
	}
	return conditions
}

func matchOpenNow(now time.Time) clause.Expr {
	return gorm.Expr("open_minutes @> ?", buildLocalMinute(now))
}

// matchOpenLate applies to the day of openAt, or else to tonight.
func matchOpenLate(openAt api.OpenAt, now time.Time) clause.Expr {
	switch day, _, hasTime := parseOpenAt(openAt); {
	case day == "" || day == "today":
		return gorm.Expr("open_late_minutes @> ?", buildLocalMinute(now))
	case hasTime:
		return matchAll() // The time of openAt is the more exact request.
	default:
		return gorm.Expr("open_late_minutes @> ? * 1440 + ?", buildWeekdayIndex(day, buildLocalMinute(now)), noonMinute)
	}
}

// matchOpenAt resolves a relative day in each place's own time zone.
func matchOpenAt(openAt api.OpenAt, now time.Time) clause.Expr {
	day, minuteOfDay, hasTime := parseOpenAt(openAt)
	localMinute := buildLocalMinute(now)
	switch {
	case day == "":
		minutesAhead := gorm.Expr("(? + 1440 - ? % 1440) % 1440", minuteOfDay, localMinute)
		return gorm.Expr("open_minutes @> (? + ?) % 10080", localMinute, minutesAhead)
	case hasTime:
		return gorm.Expr("open_minutes @> ? * 1440 + ?", buildWeekdayIndex(day, localMinute), minuteOfDay)
	case day == "today":
		return gorm.Expr("open_minutes && int4range(?, (? / 1440 + 1) * 1440)", localMinute, localMinute)
	default:
		return gorm.Expr("open_weekdays & (1 << ?) <> 0", buildWeekdayIndex(day, localMinute))
	}
}

// parseOpenAt splits "sunday 07:00", of which either part may be missing.
func parseOpenAt(openAt api.OpenAt) (day string, minuteOfDay int, hasTime bool) {
	for part := range strings.FieldsSeq(openAt) {
		if clockTime, err := time.Parse("15:04", part); err == nil {
			minuteOfDay, hasTime = clockTime.Hour()*hours.MinutesPerHour+clockTime.Minute(), true
		} else {
			day = part
		}
	}
	return day, minuteOfDay, hasTime
}

func buildWeekdayIndex(day string, localMinute clause.Expr) clause.Expr {
	switch day {
	case "today":
		return gorm.Expr("(? / 1440)", localMinute)
	case "tomorrow":
		return gorm.Expr("((? / 1440 + 1) % 7)", localMinute)
	default:
		return gorm.Expr("?::integer", slices.Index(weekdayNames, day))
	}
}

// buildLocalMinute returns the minute of the week at a place. Converting a time zone is costly, so
// the places in the zone of the statement's expected_clock share one conversion.
func buildLocalMinute(now time.Time) clause.Expr {
	return gorm.Expr(
		"CASE WHEN time_zone = (SELECT time_zone FROM expected_clock) THEN (SELECT local_minute FROM expected_clock) ELSE ? END",
		convertToLocalMinute(now),
	)
}

// selectExpectedClock reads the time zone of a place that is probably near origin. A wrong zone
// makes a search slower and does not change its result.
func selectExpectedClock(origin geo.Point, now time.Time) clause.Expr {
	return gorm.Expr(
		"SELECT time_zone, ? AS local_minute FROM places WHERE spatial_key >= ? ORDER BY spatial_key LIMIT 1",
		convertToLocalMinute(now), geo.ComputeSpatialKey(origin),
	)
}

// convertToLocalMinute is hours.GetMinuteOfWeek in SQL.
func convertToLocalMinute(now time.Time) clause.Expr {
	// 0001-01-01 is a Monday.
	return gorm.Expr(
		"(floor(date_part('epoch', (?::timestamptz AT TIME ZONE time_zone) - '0001-01-01') / 60)::bigint % 10080)::integer",
		now.Truncate(time.Minute),
	)
}
