package hours

import (
	"errors"
	"fmt"
	"unicode"
)

const (
	// maxValueLength is four times OpenStreetMap's limit, for values with full day names.
	maxValueLength = 1020
	// maxHour allows the grammar's times past midnight, such as 26:00.
	maxHour    = 48
	noonMinute = 12 * MinutesPerHour
)

// ErrAlwaysClosed reports a value, such as "closed", that declares every day closed.
var ErrAlwaysClosed = errors.New("closed on every day")

// Parse converts an opening_hours value to its weekly schedule. It ignores rules for holidays and
// single dates. It returns an error when the value leaves any part of an ordinary week uncertain:
// seasons, open ends ("18:00+"), days without times, or conditions in comments.
func Parse(value string) (Schedule, error) {
	if len(value) > maxValueLength {
		return nil, fmt.Errorf("value has %d bytes, and the limit is %d", len(value), maxValueLength)
	}
	tokens, err := tokenizeValue(value)
	if err != nil {
		return nil, err
	}
	ruleParser := parser{tokens}
	var combined week
	for {
		alternative, err := ruleParser.parseWeek()
		if err != nil {
			return nil, err
		}
		// The rules after "||" apply whenever the rules before it leave the place closed.
		combined.addWeek(alternative)
		if !ruleParser.accept(tokenFallback) {
			return combined.buildSchedule()
		}
	}
}

// parser holds the tokens that are not consumed yet.
type parser struct {
	tokens []token
}

// startsWith reports whether the next tokens have the given kinds.
func (p *parser) startsWith(kinds ...tokenKind) bool {
	for index, kind := range kinds {
		if p.tokens[index].kind != kind {
			return false
		}
	}
	return true
}

// accept consumes the next tokens if they have the given kinds.
func (p *parser) accept(kinds ...tokenKind) bool {
	isMatch := p.startsWith(kinds...)
	if isMatch {
		p.tokens = p.tokens[len(kinds):]
	}
	return isMatch
}

// parseWeek applies the rules up to the next "||". A missing separator counts as a semicolon.
func (p *parser) parseWeek() (week, error) {
	var result week
	for !p.startsWith(tokenEnd) && !p.startsWith(tokenFallback) {
		isAdditional := p.accept(tokenComma)
		if p.accept(tokenSemicolon) || p.startsWith(tokenEnd) {
			continue
		}
		parsedRule, err := p.parseRule()
		if err != nil {
			return week{}, err
		}
		parsedRule.isAdditional = isAdditional
		result.applyRule(parsedRule)
	}
	return result, nil
}

func (p *parser) parseRule() (rule, error) {
	tokenCount := len(p.tokens)
	isOpen := p.accept(tokenOpen)
	weekdays, hasSelector := p.parseSelector()
	isOpen = p.accept(tokenOpen) || isOpen
	spans, err := p.parseSpans()
	if err != nil {
		return rule{}, err
	}
	hasOpenEnd := p.accept(tokenPlus) || p.accept(tokenTime, tokenPlus)
	isOpen = p.accept(tokenOpen) || isOpen
	isClosed := p.accept(tokenClosed)
	isUnknown := p.accept(tokenUnknown)
	hasCondition := p.accept(tokenComment) && !isOpen

	// In "closed Mo" and "11:00-15:00 Sa", the weekday does not start a new rule.
	hasTrailingSelector := !hasSelector && p.tokens[0].isSelector()
	if len(p.tokens) == tokenCount || hasTrailingSelector {
		return rule{}, fmt.Errorf("unexpected %q", p.tokens[0].text)
	}

	parsedRule := rule{weekdays: weekdays, hasSelector: hasSelector, spans: spans, state: stateOpen}
	if isClosed {
		parsedRule.state = stateClosed
	} else if isUnknown || hasOpenEnd || hasCondition || len(spans) == 0 {
		parsedRule.state = stateUnknown
	}
	return parsedRule, nil
}

// parseSelector returns the days of an ordinary week that a rule applies to.
func (p *parser) parseSelector() (weekdays weekdaySet, hasSelector bool) {
	if !p.tokens[0].isSelector() {
		return allWeekdays, false
	}
	isHolidayOnly := false
	for {
		next := p.tokens
		switch {
		case p.accept(tokenWeekday, tokenDash, tokenWeekday):
			weekdays |= newWeekdayRange(next[0].value, next[2].value)
		case p.accept(tokenWeekday):
			weekdays |= newWeekdayRange(next[0].value, next[0].value)
		case p.accept(tokenWeekdayGroup):
			weekdays |= weekdaySet(next[0].value)
		case p.accept(tokenHoliday):
			// Without a comma, "SH Mo-Fr" selects weekdays during the holidays.
			isHolidayOnly = isHolidayOnly || p.startsWith(tokenWeekday)
		case p.startsWith(tokenComma) && next[1].isSelector():
			p.accept(tokenComma)
		case isHolidayOnly:
			return 0, true
		default:
			return weekdays, true
		}
	}
}

// parseSpans returns a rule's time ranges, in minutes since the start of the day.
func (p *parser) parseSpans() ([]Interval, error) {
	if p.accept(tokenAllDay) {
		return []Interval{{0, MinutesPerDay}}, nil
	}
	var spans []Interval
	for {
		if p.startsWith(tokenComma, tokenTime) {
			p.accept(tokenComma)
		}
		next := p.tokens
		if !p.accept(tokenTime, tokenDash, tokenTime) {
			return mergeIntervals(spans), nil
		}
		span, err := buildSpan(next[0], next[2])
		if err != nil {
			return nil, err
		}
		spans = append(spans, span)
	}
}

func buildSpan(start, end token) (Interval, error) {
	span := Interval{start.value, end.value}
	startLacksMeridiem := start.mayLackMeridiem() && end.hasMeridiem()
	endLacksMeridiem := end.mayLackMeridiem() && (start.hasMeridiem() || start.mayLackMeridiem() && end.isBareHour())
	switch {
	case span.Start > MinutesPerDay:
		return Interval{}, fmt.Errorf("start time %q is after 24:00", start.text)
	case endLacksMeridiem, startLacksMeridiem && span.End <= span.Start:
		return Interval{}, fmt.Errorf("the range from %q to %q needs am or pm", start.text, end.text)
	case startLacksMeridiem && span.Start+noonMinute < span.End:
		// The "pm" of "5-10 pm" applies to both times.
		span.Start += noonMinute
	case span.End <= span.Start:
		span.End = span.Start + countMinutes(span.Start, span.End)
	}
	return span, nil
}

// countMinutes returns the time from start until the clock next shows end, from 1 minute to 24 hours.
func countMinutes(start, end int) int {
	return (end-start+2*MinutesPerDay-1)%MinutesPerDay + 1
}

func (t token) isSelector() bool {
	return t.kind == tokenWeekday || t.kind == tokenWeekdayGroup || t.kind == tokenHoliday
}

// hasMeridiem reports whether a time is on the 12-hour clock: "9 pm", "noon" or "midnight".
func (t token) hasMeridiem() bool {
	return unicode.IsLetter(rune(t.text[len(t.text)-1]))
}

// mayLackMeridiem reports whether a time, such as "9" or "11:30", is valid on both clocks.
func (t token) mayLackMeridiem() bool {
	return !t.hasMeridiem() && t.text[0] != '0' && t.value < noonMinute+MinutesPerHour
}

func (t token) isBareHour() bool {
	return takeWhile(t.text, isDigit) == t.text
}
