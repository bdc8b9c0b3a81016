package hours

import (
	"slices"
	"time"
)

const (
	// lateClosingMinute is the earliest closing time that counts as open late.
	lateClosingMinute = 22 * MinutesPerHour
	// nightEndMinute is the time at which "open late" starts to mean the coming night.
	nightEndMinute = 5 * MinutesPerHour
	// serviceDayLength bounds a service day: a place that is still open at noon on the next day
	// has started another.
	serviceDayLength = 36 * MinutesPerHour
)

// Status holds the fields of api.Place that depend on the time. All are nil for unknown hours.
type Status struct {
	OpenNow *bool
	// ClosingTime is the last closing of the current service day, as HH:mm. It is nil when the
	// place is closed all day or does not close.
	ClosingTime *string
	// ClosesAt is the end of the current interval. It is nil when closed or always open.
	ClosesAt *time.Time
	// OpensAt is the next opening. It is nil when open.
	OpensAt *time.Time
}

// GetStatus evaluates the schedule at instant, on the wall clock of location.
func (s Schedule) GetStatus(instant time.Time, location *time.Location) Status {
	if len(s) == 0 {
		return Status{}
	}
	localTime := instant.In(location)
	// The second week of the timeline has a week before it and a week after it.
	minute := MinutesPerWeek + GetMinuteOfWeek(localTime)
	ranges := s.buildTimeline()
	next := ranges[slices.IndexFunc(ranges, func(openRange Interval) bool { return openRange.End > minute })]
	isOpen := next.Start <= minute

	status := Status{OpenNow: &isOpen}
	if !isOpen {
		status.OpensAt = new(advanceWallClock(localTime, next.Start-minute))
	} else if next.End-next.Start < MinutesPerWeek {
		status.ClosesAt = new(advanceWallClock(localTime, next.End-minute))
	}

	dayStart := minute - minute%MinutesPerDay
	if previousDayStart := dayStart - MinutesPerDay; next.Start < dayStart && next.End <= previousDayStart+serviceDayLength {
		dayStart = previousDayStart
	}
	if closing, isFound := ranges.findLastClosing(dayStart); isFound && closing <= dayStart+serviceDayLength {
		status.ClosingTime = new(formatTime(closing))
	}
	return status
}

// GetOpenLateRanges returns the minutes in which a search for "open late" keeps the place, in the
// form of GetOpenRanges. On a day that closes at 22:00 or later, they run from 05:00 to that
// closing. Between midnight and 05:00, the place must be open.
func (s Schedule) GetOpenLateRanges() []Interval {
	ranges := s.buildTimeline()
	lateRanges := make([]Interval, 0, 2*DaysPerWeek)
	for dayStart := 0; dayStart < MinutesPerWeek; dayStart += MinutesPerDay {
		nightEnd := dayStart + nightEndMinute
		for _, openRange := range ranges {
			if openRange.Start < nightEnd && openRange.End > dayStart {
				lateRanges = append(lateRanges, Interval{max(openRange.Start, dayStart), min(openRange.End, nightEnd)})
			}
		}
		if closing, isFound := ranges.findLastClosing(dayStart); isFound && closing >= dayStart+lateClosingMinute {
			lateRanges = append(lateRanges, Interval{nightEnd, closing})
		}
	}
	return wrapIntoWeek(lateRanges)
}

// timeline holds the open ranges of three consecutive weeks, so that no range is cut at the start
// or end of the second week.
type timeline []Interval

func (s Schedule) buildTimeline() timeline {
	const weekCount = 3
	openRanges := s.GetOpenRanges()
	repeated := make([]Interval, 0, weekCount*len(openRanges))
	for offset := 0; offset < weekCount*MinutesPerWeek; offset += MinutesPerWeek {
		for _, openRange := range openRanges {
			repeated = append(repeated, Interval{openRange.Start + offset, openRange.End + offset})
		}
	}
	return mergeIntervals(repeated)
}

// findLastClosing returns the end of the last range of the service day that starts at dayStart.
func (t timeline) findLastClosing(dayStart int) (closing int, isFound bool) {
	previousServiceDayEnd := dayStart - MinutesPerDay + serviceDayLength
	for _, openRange := range t {
		if openRange.Start >= dayStart+MinutesPerDay {
			break
		}
		if openRange.Start >= dayStart || openRange.End > previousServiceDayEnd {
			closing, isFound = openRange.End, true
		}
	}
	return closing, isFound
}

// advanceWallClock returns the instant at which the wall clock has advanced by minuteCount. When a
// daylight-saving change skips that wall time, it returns the instant of the change.
func advanceWallClock(localTime time.Time, minuteCount int) time.Time {
	unadjusted := localTime.Truncate(time.Minute).Add(time.Duration(minuteCount) * time.Minute)
	_, startOffset := localTime.Zone()
	_, endOffset := unadjusted.Zone()
	adjusted := unadjusted.Add(time.Duration(startOffset-endOffset) * time.Second)
	if transition, _ := unadjusted.ZoneBounds(); adjusted.Before(transition) {
		return transition
	}
	return adjusted
}
