package interpreter

import (
	"fmt"
	"math"
	"slices"
)

const (
	minutesPerHour = 60
	hoursPerDay    = 24
	minutesPerDay  = hoursPerDay * minutesPerHour
	noonHour       = 12
	// A time from lateHour until dawnHour is late at night.
	lateHour = 22
	dawnHour = 5
)

// dayNames is indexed by the value of a span with tagDay.
var dayNames = []string{"monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday", "today", "tomorrow"}

const (
	weekdayCount = 7
	todayIndex   = 7
)

// markClockTimes reads "7 am", "10:30" and "at eight". The value of the resulting span is in hours.
func markClockTimes(spans spanList) spanList {
	for index := 0; index < len(spans); index++ {
		if !spans[index].hasTag(tagNumber) || spans[index].value != math.Trunc(spans[index].value) {
			continue
		}
		hour, minute, end := readClockDigits(spans, index)
		if hour > hoursPerDay || minute >= minutesPerHour || !isClockTime(spans, index, end) {
			continue
		}
		start, offsetHours := readSpokenFraction(spans, index)
		hour = convertTo24Hour(hour, spans, spans.get(start-1), spans.get(end))
		spans, index = spans.mergeRange(start, end, tagClockTime), start
		spans[index].value = math.Mod(float64(hoursPerDay+hour)+float64(minute)/minutesPerHour+offsetHours, hoursPerDay)
	}
	return spans
}

// readSpokenFraction reads "half past" or "a quarter to" before the hour at index.
func readSpokenFraction(spans spanList, index int) (start int, offsetHours float64) {
	fraction, direction := spans.get(index-2), spans.get(index-1)
	isFraction := fraction.hasTag(tagNumber) && fraction.value < 1
	switch {
	case isFraction && direction.hasTag(tagAfter):
		return index - 2, fraction.value
	case isFraction && direction.hasTag(tagUntil):
		return index - 2, -fraction.value
	default:
		return index, 0
	}
}

func readClockDigits(spans spanList, index int) (hour, minute, end int) {
	hour = int(spans[index].value)
	switch next := spans.get(index + 1); {
	case next.hasTag(tagNumber) && (next.value >= 10 || len(next.words[0].Text) == 2):
		return hour, int(next.value), index + 2
	case hour >= 100 && next.hasTag(tagAM, tagPM):
		return hour / 100, hour % 100, index + 1
	default:
		return hour, 0, index + 1
	}
}

func isClockTime(spans spanList, start, end int) bool {
	next := spans.get(end)
	if next.hasTag(tagAM, tagPM, tagOClock) || (end-start > 1 && spans[end-1].followsAny(":")) {
		return true
	}
	// "At 12 Oak Street" and "at Nine Lanterns" are not times.
	return spans.get(start-1).hasTag(tagAt, tagUntil, tagAfter, tagBefore) && !next.hasTag(tagUnknown, tagLocationNoun)
}

// convertTo24Hour uses "am" or "pm", else the part of the day that the request
// names, else the hours at which people usually ask.
func convertTo24Hour(hour int, spans spanList, cue, suffix *span) int {
	if hour == 0 || hour > noonHour {
		return hour
	}
	hour %= noonHour
	dayPart := spans.get(spans.findIndex(tagDayPart))
	var isAM bool
	switch {
	case hour == 0 && cue.hasTag(tagUntil):
		// People say "until 12 pm" for midnight.
		isAM = true
	case suffix.hasTag(tagAM, tagPM):
		isAM = suffix.hasTag(tagAM)
	case dayPart.hasTag(tagDayPart):
		isAM = countHoursApart(hour, dayPart.value) < countHoursApart(hour+noonHour, dayPart.value)
	case cue.hasTag(tagBefore) || slices.ContainsFunc(spans, isMorningFood):
		isAM = hour >= dawnHour
	case cue.hasTag(tagUntil, tagAfter):
		isAM = hour < dawnHour
	}
	if isAM {
		return hour
	}
	return hour + noonHour
}

func countHoursApart(hour int, otherHour float64) float64 {
	difference := math.Abs(float64(hour) - otherHour)
	return min(difference, hoursPerDay-difference)
}

func isMorningFood(s *span) bool {
	return s.category != nil && slices.Contains([]string{"breakfast", "brunch", "coffee", "bagel", "bakery"}, s.category.ID)
}

// markOpeningHours turns the day, the time and the word "open" into one filter, on the first of them.
// The intent has one day and one time, so further ones are unsupported.
func markOpeningHours(spans spanList) spanList {
	hours := buildHoursFilter(spans)
	if hours == (filter{}) {
		return spans
	}
	for _, repeatedTag := range []tag{tagDay, tagClockTime} {
		repeated := spans.selectByTag(repeatedTag)
		for _, s := range repeated {
			if s.value != repeated[0].value {
				s.setTag(tagUnsupported)
			}
		}
	}
	for index, s := range spans.selectByTag(tagOpen, tagDay, tagClockTime, tagLaterToday) {
		s.tags, s.filter = slices.Concat(s.tags, []tag{tagFilter}), &filter{}
		if index == 0 {
			s.filter = &hours
		}
	}
	return spans
}

func buildHoursFilter(spans spanList) filter {
	asksIfOpen := spans.containsTag(tagOpen) && !spans.containsTag(tagHoursQuestion)
	dayIndex, hasDay := findDay(spans)
	// "Tacos today" and "tacos for lunch" mean now, unless the request asks what is open then.
	isScheduled := asksIfOpen || (hasDay && dayIndex != todayIndex)
	hasHoursFilter := slices.ContainsFunc(spans, func(s *span) bool {
		return s.filter != nil && (s.filter.OpenLate || s.filter.OpenNow)
	})

	switch timeIndex, partIndex := spans.findIndex(tagClockTime), spans.findIndex(tagDayPart); {
	case timeIndex >= 0:
		return buildTimeFilter(spans, timeIndex)
	case isScheduled && partIndex >= 0 && !hasHoursFilter:
		return buildTimeFilter(spans, partIndex)
	case isScheduled && hasDay && (dayIndex != todayIndex || !hasHoursFilter):
		return filter{OpenAt: dayNames[dayIndex]}
	case hasHoursFilter:
		return filter{}
	case spans.containsTag(tagLaterToday) && !spans.containsTag(tagHoursQuestion):
		return filter{OpenAt: dayNames[todayIndex]}
	default:
		return filter{OpenNow: asksIfOpen && !asksForOtherHours(spans)}
	}
}

// asksForOtherHours is true for "open in an hour", and for "open for breakfast", which the subject answers.
func asksForOtherHours(spans spanList) bool {
	openIndex := spans.findIndex(tagOpen)
	next := spans.get(openIndex + 1)
	isDelay := next.hasTag(tagUnsupported) && next.parts.get(0).isWord("in")
	return isDelay || (next.hasTag(tagFeatureCue) && isMorningFood(spans.get(openIndex+2)))
}

func findDay(spans spanList) (dayIndex int, hasDay bool) {
	day := spans.get(spans.findIndex(tagDay))
	return int(day.value), day.hasTag(tagDay)
}

func buildTimeFilter(spans spanList, timeIndex int) filter {
	cue := spans.get(timeIndex - 1)
	if cue.hasTag(tagLowerBound) {
		cue = spans.get(timeIndex - 2)
	}
	minute := int(math.Round(spans[timeIndex].value*minutesPerHour)) % minutesPerDay
	// In "Friday until 2 am", the time belongs to the night that starts on Friday.
	if minute < dawnHour*minutesPerHour {
		minute += minutesPerDay
	}
	isLate := minute >= lateHour*minutesPerHour && !cue.hasTag(tagBefore)
	// A place that is open until 23:00 is closed at 23:00.
	if cue.hasTag(tagUntil, tagBefore) {
		minute--
	}
	openAt := fmt.Sprintf("%02d:%02d", minute%minutesPerDay/minutesPerHour, minute%minutesPerHour)

	switch dayIndex, hasDay := findDay(spans); {
	case hasDay && dayIndex < weekdayCount:
		openAt = dayNames[(dayIndex+minute/minutesPerDay)%weekdayCount] + " " + openAt
	case hasDay && (dayIndex != todayIndex || minute < minutesPerDay):
		openAt = dayNames[dayIndex] + " " + openAt
	}
	return filter{OpenAt: openAt, OpenLate: isLate}
}
