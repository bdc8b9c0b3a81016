package places

import (
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saybite/internal/api"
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
		conditions = append(conditions, matchOpenNow(request.localMinute))
	}
	if getValue(request.OpenLate) {
		conditions = append(conditions, matchOpenLate(getValue(request.OpenAt), request.localMinute))
	}
	if request.OpenAt != nil {
		conditions = append(conditions, matchOpenAt(*request.OpenAt, request.localMinute))
	}
	return conditions
}

func matchOpenNow(localMinute clause.Expr) clause.Expr {
	return gorm.Expr("open_minutes @> ?", localMinute)
}

// matchOpenLate applies to the day of openAt, or else to tonight.
func matchOpenLate(openAt api.OpenAt, localMinute clause.Expr) clause.Expr {
	switch day, _, hasTime := parseOpenAt(openAt); {
	case day == "" || day == "today":
		return gorm.Expr("open_late_minutes @> ?", localMinute)
	case hasTime:
		return matchAll() // The time of openAt is the more exact request.
	default:
		return gorm.Expr("open_late_minutes @> ? * 1440 + ?", buildWeekdayIndex(day, localMinute), noonMinute)
	}
}

// matchOpenAt resolves a relative day in each place's own time zone.
func matchOpenAt(openAt api.OpenAt, localMinute clause.Expr) clause.Expr {
	day, minuteOfDay, hasTime := parseOpenAt(openAt)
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
