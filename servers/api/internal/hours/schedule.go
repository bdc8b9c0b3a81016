// Package hours parses weekly OpenStreetMap opening_hours values and evaluates them.
//
// Times are minutes of the week on the place's wall clock: minute 0 is Monday 00:00.
package hours

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"saybite/internal/api"
)

// Lengths of the units that a Schedule counts in.
const (
	MinutesPerHour = 60
	MinutesPerDay  = 24 * MinutesPerHour
	DaysPerWeek    = 7
	MinutesPerWeek = DaysPerWeek * MinutesPerDay
)

// Interval is the half-open range [Start, End) in minutes of the week.
type Interval struct {
	Start int `json:"start"`
	End   int `json:"end"`
}

// Schedule lists the opening intervals of one week, ordered by Start. An interval belongs to the
// day on which it starts and lasts at most 24 hours, so Sunday's End may exceed MinutesPerWeek.
// An empty Schedule means that the hours are unknown.
type Schedule []Interval

// GetMinuteOfWeek returns the minute of the week on the wall clock of localTime's location.
func GetMinuteOfWeek(localTime time.Time) int {
	weekdayIndex := (int(localTime.Weekday()) + DaysPerWeek - 1) % DaysPerWeek
	return weekdayIndex*MinutesPerDay + localTime.Hour()*MinutesPerHour + localTime.Minute()
}

// GetWeeklyHours returns the schedule in the API's form, or nil when the hours are unknown.
func (s Schedule) GetWeeklyHours() []api.OpeningInterval {
	if len(s) == 0 {
		return nil
	}
	weeklyHours := make([]api.OpeningInterval, len(s))
	for index, interval := range s {
		weeklyHours[index] = api.OpeningInterval{
			WeekdayIndex: interval.Start / MinutesPerDay,
			StartTime:    formatTime(interval.Start),
			EndTime:      formatTime(interval.End),
		}
	}
	return weeklyHours
}

// GetOpenRanges returns the minutes in which the place is open, as ordered, disjoint ranges
// within [0, MinutesPerWeek].
func (s Schedule) GetOpenRanges() []Interval {
	return wrapIntoWeek(s)
}

// wrapIntoWeek moves the minutes past Sunday 24:00 to Monday, and merges the result.
func wrapIntoWeek(intervals []Interval) []Interval {
	wrapped := make([]Interval, 0, len(intervals)+1)
	for _, interval := range intervals {
		wrapped = append(wrapped, Interval{interval.Start, min(interval.End, MinutesPerWeek)})
		if interval.End > MinutesPerWeek {
			wrapped = append(wrapped, Interval{0, min(interval.End-MinutesPerWeek, MinutesPerWeek)})
		}
	}
	return mergeIntervals(wrapped)
}

// mergeIntervals sorts intervals and joins those that overlap or touch, reusing their memory.
func mergeIntervals(intervals []Interval) []Interval {
	slices.SortFunc(intervals, compareIntervals)
	merged := intervals[:0]
	for _, interval := range intervals {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && interval.Start <= merged[lastIndex].End {
			merged[lastIndex].End = max(merged[lastIndex].End, interval.End)
		} else {
			merged = append(merged, interval)
		}
	}
	return merged
}

func compareIntervals(first, second Interval) int {
	return cmp.Compare(first.Start, second.Start)
}

func formatTime(minuteOfWeek int) string {
	return timesByMinuteOfDay[minuteOfWeek%MinutesPerDay]
}

// timesByMinuteOfDay holds every HH:mm text, because one search formats several hundred times.
var timesByMinuteOfDay = func() (times [MinutesPerDay]string) {
	for minute := range times {
		times[minute] = fmt.Sprintf("%02d:%02d", minute/MinutesPerHour, minute%MinutesPerHour)
	}
	return times
}()
