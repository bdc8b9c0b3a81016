package hours

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

type tokenKind int

const (
	tokenEnd tokenKind = iota
	tokenFiller
	tokenWeekday
	tokenWeekdayGroup
	tokenHoliday
	tokenTime
	tokenAllDay
	tokenDash
	tokenPlus
	tokenComma
	tokenSemicolon
	tokenFallback
	tokenOpen
	tokenClosed
	tokenUnknown
	tokenComment
)

type token struct {
	kind tokenKind
	text string
	// value is a tokenWeekday's index, a tokenWeekdayGroup's weekdaySet or a tokenTime's minutes.
	value int
}

var (
	tokensByWord = buildTokensByWord()

	tokenKindsBySymbol = map[rune]tokenKind{
		'-': tokenDash, '–': tokenDash, '—': tokenDash, '−': tokenDash, '~': tokenDash, '〜': tokenDash, '～': tokenDash,
		',': tokenComma, '&': tokenComma, '/': tokenComma,
		';': tokenSemicolon, '|': tokenSemicolon,
		'+': tokenPlus,
		':': tokenFiller, '.': tokenFiller,
	}

	// datePattern matches days within one month, such as "dec 24", "dec 24-26" and "nov th[4]".
	datePattern = regexp.MustCompile(`^((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec) ?(?:\d\d?(?:-\d\d?)?|[a-z]{2}\[-?\d\]))(?:[ ,]|: )`)
)

func buildTokensByWord() map[string]token {
	tokens := map[string]token{}
	addWords := func(kind tokenKind, value int, words string) {
		for word := range strings.FieldsSeq(words) {
			tokens[word] = token{kind, word, value}
		}
	}
	// German names are the most common deviation from the grammar in real data.
	addWords(tokenWeekday, 0, "mo mon monday mondays montag")
	addWords(tokenWeekday, 1, "tu tue tues tuesday tuesdays di dienstag")
	addWords(tokenWeekday, 2, "we wed weds wednesday wednesdays mi mittwoch")
	addWords(tokenWeekday, 3, "th thu thur thurs thursday thursdays do donnerstag")
	addWords(tokenWeekday, 4, "fr fri friday fridays freitag")
	addWords(tokenWeekday, 5, "sa sat saturday saturdays samstag")
	addWords(tokenWeekday, 6, "su sun sunday sundays so sonntag")
	addWords(tokenWeekdayGroup, int(allWeekdays), "daily everyday täglich")
	addWords(tokenWeekdayGroup, int(newWeekdayRange(0, 4)), "weekdays")
	addWords(tokenWeekdayGroup, int(newWeekdayRange(5, 6)), "weekend weekends")
	addWords(tokenHoliday, 0, "ph sh holiday holidays easter feiertag feiertage")
	addWords(tokenTime, noonMinute, "noon")
	addWords(tokenTime, 0, "midnight")
	addWords(tokenDash, 0, "to till until through thru bis")
	addWords(tokenComma, 0, "and und")
	addWords(tokenOpen, 0, "open")
	addWords(tokenClosed, 0, "off closed geschlossen ruhetag")
	addWords(tokenUnknown, 0, "unknown")
	addWords(tokenFiller, 0, "from h uhr")
	return tokens
}

// tokenizeValue returns the tokens of value, of which the last is a tokenEnd.
func tokenizeValue(value string) ([]token, error) {
	tokens := make([]token, 0, len(value)/2)
	remainder := strings.ToLower(value)
	for {
		remainder = strings.TrimSpace(remainder)
		if remainder == "" {
			return append(tokens, token{kind: tokenEnd}), nil
		}
		next := scanToken(remainder)
		if next.text == "" {
			return nil, fmt.Errorf("unsupported text at %q", remainder)
		}
		if next.kind != tokenFiller {
			tokens = append(tokens, next)
		}
		remainder = remainder[len(next.text):]
	}
}

// scanToken returns the token at the start of text, or the zero token if there is none.
func scanToken(text string) token {
	first, size := utf8.DecodeRuneInString(text)
	switch {
	case isDigit(first):
		if prefix := findPrefix(text, "24/7", "24 hours", "24 hrs", "24hrs", "24h"); prefix != "" {
			return token{kind: tokenAllDay, text: prefix}
		}
		return scanTime(text)
	case unicode.IsLetter(first):
		return scanWord(text)
	case first == '"':
		if comment, _, isClosed := strings.Cut(text[1:], `"`); isClosed {
			return token{kind: tokenComment, text: text[:len(comment)+2]}
		}
	case strings.HasPrefix(text, "||"):
		return token{kind: tokenFallback, text: "||"}
	}
	if kind, isKnown := tokenKindsBySymbol[first]; isKnown {
		return token{kind: kind, text: text[:size]}
	}
	return token{}
}

func scanWord(text string) token {
	if wordToken, isKnown := tokensByWord[takeWhile(text, unicode.IsLetter)]; isKnown {
		return wordToken
	}
	if match := datePattern.FindStringSubmatch(text); match != nil {
		return token{kind: tokenHoliday, text: match[1]}
	}
	return token{}
}

// scanTime reads a time such as "9", "09:30", "9.30" or "9:30 pm".
func scanTime(text string) token {
	hourText := takeWhile(text, isDigit)
	remainder := text[len(hourText):]
	minuteText := "00"
	if findPrefix(remainder, ":", ".", "h") != "" && len(takeWhile(remainder[1:], isDigit)) == 2 {
		minuteText, remainder = remainder[1:3], remainder[3:]
	}
	hour, hourError := strconv.Atoi(hourText)
	minute, minuteError := strconv.Atoi(minuteText)
	if hourError != nil || minuteError != nil || hour > maxHour || minute >= MinutesPerHour {
		return token{}
	}

	suffix := strings.TrimSpace(remainder)
	if meridiem := findPrefix(suffix, "am", "pm", "a.m", "p.m"); meridiem != "" {
		remainder = suffix[len(meridiem):]
		if meridiem[0] == 'a' && hour == 12 {
			hour = 0
		} else if meridiem[0] == 'p' && hour < 12 {
			hour += 12
		}
	}
	return token{tokenTime, text[:len(text)-len(remainder)], hour*MinutesPerHour + minute}
}

func findPrefix(text string, prefixes ...string) string {
	for _, prefix := range prefixes {
		if strings.HasPrefix(text, prefix) {
			return prefix
		}
	}
	return ""
}

func takeWhile(text string, predicate func(rune) bool) string {
	for index, character := range text {
		if !predicate(character) {
			return text[:index]
		}
	}
	return text
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9'
}
