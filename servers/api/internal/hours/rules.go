package hours

import (
	"errors"
	"slices"
)

// weekdaySet has one bit for each weekday. Bit 0 is Monday.
type weekdaySet uint8

const allWeekdays weekdaySet = 1<<DaysPerWeek - 1

// newWeekdayRange returns the days from firstIndex to lastIndex, wrapping around after Sunday.
func newWeekdayRange(firstIndex, lastIndex int) weekdaySet {
	weekdays := weekdaySet(1) << lastIndex
	for index := firstIndex; index != lastIndex; index = (index + 1) % DaysPerWeek {
		weekdays |= 1 << index
	}
	return weekdays
}

type ruleState int

const (
	stateOpen ruleState = iota
	stateClosed
	stateUnknown
)

type rule struct {
	weekdays    weekdaySet
	hasSelector bool
	// spans are ordered and disjoint, and count minutes since the start of each selected day.
	spans []Interval
	state ruleState
	// isAdditional is true after a comma. Such a rule extends earlier rules instead of replacing them.
	isAdditional bool
}

// week accumulates rules. Spans stay with the day on which they start, so that a rule for Saturday
// never removes the end of Friday night.
type week struct {
	spansByDay    [DaysPerWeek][]Interval
	specifiedDays weekdaySet
	unknownDays   weekdaySet
}

func (w *week) applyRule(applied rule) {
	// The grammar makes the second rule of "11:00-14:00; 17:00-22:00" erase the first, whereas its
	// author almost always means both.
	isAmbiguous := !applied.hasSelector && !applied.isAdditional && w.specifiedDays != 0
	isPartialClosure := applied.state == stateClosed && len(applied.spans) > 0
	isReplacement := !isPartialClosure && (applied.state == stateClosed || !applied.isAdditional)

	w.specifiedDays |= applied.weekdays
	if applied.state == stateUnknown || isAmbiguous && isReplacement {
		w.unknownDays |= applied.weekdays
	} else if isReplacement {
		w.unknownDays &^= applied.weekdays
	}

	for dayIndex, spans := range w.spansByDay {
		switch {
		case applied.weekdays&(1<<dayIndex) == 0:
		case isPartialClosure:
			w.spansByDay[dayIndex] = subtractSpans(spans, applied.spans)
		case isReplacement:
			w.spansByDay[dayIndex] = applied.spans
		default:
			w.spansByDay[dayIndex] = uniteSpans(spans, applied.spans)
		}
	}
}

func (w *week) addWeek(other week) {
	for dayIndex, spans := range other.spansByDay {
		w.spansByDay[dayIndex] = uniteSpans(w.spansByDay[dayIndex], spans)
	}
	w.specifiedDays |= other.specifiedDays
	w.unknownDays |= other.unknownDays
}

func (w *week) buildSchedule() (Schedule, error) {
	if w.unknownDays != 0 {
		return nil, errors.New("the hours of at least one day are uncertain")
	}
	schedule := make(Schedule, 0, DaysPerWeek)
	for dayIndex, spans := range w.spansByDay {
		for _, span := range spans {
			// A span such as 00:00-26:00 becomes two intervals of at most 24 hours.
			for start := span.Start; start < span.End; start += MinutesPerDay {
				weekStart := (dayIndex*MinutesPerDay + start) % MinutesPerWeek
				schedule = append(schedule, Interval{weekStart, weekStart + min(span.End-start, MinutesPerDay)})
			}
		}
	}
	switch {
	case len(schedule) > 0:
		slices.SortFunc(schedule, compareIntervals)
		return schedule, nil
	case w.specifiedDays == allWeekdays:
		return nil, ErrAlwaysClosed
	default:
		return nil, errors.New("no opening time is given")
	}
}

// uniteSpans modifies neither argument, because the days of one rule share their spans.
func uniteSpans(first, second []Interval) []Interval {
	if len(first) == 0 {
		return second
	}
	return mergeIntervals(slices.Concat(first, second))
}

func subtractSpans(spans, closures []Interval) []Interval {
	for _, closure := range closures {
		var remaining []Interval
		for _, span := range spans {
			if span.Start < closure.Start {
				remaining = append(remaining, Interval{span.Start, min(span.End, closure.Start)})
			}
			if span.End > closure.End {
				remaining = append(remaining, Interval{max(span.Start, closure.End), span.End})
			}
		}
		spans = remaining
	}
	return spans
}
