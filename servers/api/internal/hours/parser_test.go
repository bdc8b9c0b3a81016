package hours

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var weekdayNames = strings.Fields("Mo Tu We Th Fr Sa Su")

func mustParse(t testing.TB, value string) Schedule {
	t.Helper()
	schedule, err := Parse(value)
	require.NoError(t, err)
	return schedule
}

// formatSchedule lists every interval with its start day.
func formatSchedule(schedule Schedule) string {
	var parts []string
	for _, interval := range schedule.GetWeeklyHours() {
		parts = append(parts, fmt.Sprintf("%s %s-%s", weekdayNames[interval.WeekdayIndex], interval.StartTime, interval.EndTime))
	}
	return strings.Join(parts, ", ")
}

func repeatDaily(span string) string {
	return strings.Join(weekdayNames, " "+span+", ") + " " + span
}

type parseCase struct{ name, value, expected string }

func runParseCases(t *testing.T, testCases []parseCase) {
	t.Helper()
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, formatSchedule(mustParse(t, testCase.value)))
		})
	}
}

func TestParseSelectsDays(t *testing.T) {
	runParseCases(t, []parseCase{
		{"range", "Tu-Th 09:00-17:00", "Tu 09:00-17:00, We 09:00-17:00, Th 09:00-17:00"},
		{"range across Sunday", "Sa-Mo 09:00-17:00", "Mo 09:00-17:00, Sa 09:00-17:00, Su 09:00-17:00"},
		{"list", "Mo,Fr-Sa 09:00-17:00", "Mo 09:00-17:00, Fr 09:00-17:00, Sa 09:00-17:00"},
		{"every day without a selector", "08:15-16:45", repeatDaily("08:15-16:45")},
		{"always open", "24/7", repeatDaily("00:00-00:00")},
	})
}

func TestParseReadsTimeRanges(t *testing.T) {
	runParseCases(t, []parseCase{
		{"afternoon closure", "We 11:00-14:00,17:00-23:00", "We 11:00-14:00, We 17:00-23:00"},
		{"unordered", "We 17:00-23:00,11:00-14:00", "We 11:00-14:00, We 17:00-23:00"},
		{"overlapping", "We 11:00-15:00,14:00-18:00", "We 11:00-18:00"},
		{"until midnight", "We 18:00-24:00", "We 18:00-00:00"},
		{"past midnight", "Su 18:00-02:00", "Su 18:00-02:00"},
		{"past midnight as an hour above 24", "We 18:00-26:30", "We 18:00-02:30"},
		{"equal start and end", "We 06:00-06:00", "We 06:00-06:00"},
		{"longer than a day", "Su 00:00-27:00", "Mo 00:00-03:00, Su 00:00-00:00"},
		{"start at 24:00", "Su 24:00-03:00", "Mo 00:00-03:00"},
	})
}

func TestParseCombinesRules(t *testing.T) {
	runParseCases(t, []parseCase{
		{"semicolon replaces", "Mo-Tu 09:00-17:00; Tu 12:00-13:00", "Mo 09:00-17:00, Tu 12:00-13:00"},
		{"comma adds", "Mo-Tu 09:00-12:00, Tu 18:00-20:00", "Mo 09:00-12:00, Tu 09:00-12:00, Tu 18:00-20:00"},
		{"off closes a day", "Mo-We 09:00-17:00; Tu off", "Mo 09:00-17:00, We 09:00-17:00"},
		{"off after a comma closes a day", "Mo-Tu 09:00-17:00, Tu off", "Mo 09:00-17:00"},
		{"off with times closes part of a day", "Fr 09:00-17:00; Fr 12:00-13:00 off", "Fr 09:00-12:00, Fr 13:00-17:00"},
		{"next day's rule keeps the night", "Fr 18:00-02:00; Sa 12:00-22:00", "Fr 18:00-02:00, Sa 12:00-22:00"},
		{"next day's closure keeps the night", "Sa 18:00-02:00; Su off", "Sa 18:00-02:00"},
		{"fallback fills closed times", `Mo 09:00-15:00 open "deli" || Mo 12:00-20:00 open "bar"`, "Mo 09:00-20:00"},
		{"later rule settles an uncertain day", "Mo 18:00+; Mo 18:00-23:00", "Mo 18:00-23:00"},
	})
}

func TestParseIgnoresHolidays(t *testing.T) {
	runParseCases(t, []parseCase{
		{"public holiday", "Mo 09:00-17:00; PH off", "Mo 09:00-17:00"},
		{"holiday in a list", "Su,PH 10:00-14:00", "Su 10:00-14:00"},
		{"weekday during school holidays", "Mo 09:00-17:00; SH Mo 10:00-12:00", "Mo 09:00-17:00"},
		{"uncertain holiday", `Mo 09:00-17:00; PH 11:00+ "call us"`, "Mo 09:00-17:00"},
		{"one weekday of a month", "Mo 09:00-17:00; Nov Th[4] off; May Mo[-1] off", "Mo 09:00-17:00"},
		{"dates", "Mo 09:00-17:00; Jul 4,Dec 24-26 off; Dec 31 09:00-12:00", "Mo 09:00-17:00"},
	})
}

func TestParseAcceptsCommonMisspellings(t *testing.T) {
	runParseCases(t, []parseCase{
		{"full day names", "Monday to Tuesday: 09:00-17:00", "Mo 09:00-17:00, Tu 09:00-17:00"},
		{"German", "Di.-Mi. 9.30 bis 17 Uhr; Mi Ruhetag", "Tu 09:30-17:00"},
		{"group of days", "weekends 10:00-14:00", "Sa 10:00-14:00, Su 10:00-14:00"},
		{"case, spaces and dashes", " SA – su 9:00 — 13:00 ;", "Sa 09:00-13:00, Su 09:00-13:00"},
		{"hours without minutes", "Sa 10-18", "Sa 10:00-18:00"},
		{"h as the separator", "Sa 9h30-18h", "Sa 09:30-18:00"},
		{"ampersand", "Sa 11:00-14:00 & 17:00-21:00", "Sa 11:00-14:00, Sa 17:00-21:00"},
		{"missing rule separator", "Fr 08:00-20:00 Sa 10:00-14:00", "Fr 08:00-20:00, Sa 10:00-14:00"},
		{"am and pm", "Sa 7am-9:30 p.m.", "Sa 07:00-21:30"},
		{"12 pm and 12 am", "Sa 12 PM - 12 AM", "Sa 12:00-00:00"},
		{"noon and midnight", "Sa noon to midnight", "Sa 12:00-00:00"},
		{"pm shared by both times", "Sa 5-10 pm", "Sa 17:00-22:00"},
		{"pm of the end time only", "Sa 11-10 pm", "Sa 11:00-22:00"},
		{"open 24 hours", "Saturday: Open 24 hours", "Sa 00:00-00:00"},
	})
}

func TestParseRefusesToGuess(t *testing.T) {
	for name, value := range map[string]string{
		"empty":                         "",
		"free text":                     "ask at the counter",
		"season":                        "May-Sep Mo-Su 10:00-20:00",
		"season with days":              "Mo-Su 10:00-18:00; May 15-Sep 15 10:00-22:00",
		"nth weekday":                   "Mo-Fr 09:00-17:00; Sa[1] 09:00-12:00",
		"open end":                      "Mo-Sa 19:00+",
		"open end after a range":        "Mo-Sa 19:00-23:00+",
		"sunset":                        "Mo-Su 09:00-sunset",
		"days without times":            "We-Sa",
		"closed days only":              "Tu,We off",
		"condition in a comment":        `Mo-Fr 12:00-18:00 "if it is sunny"`,
		"unknown day":                   "Mo-Fr 09:00-17:00; Sa unknown",
		"semicolon between time ranges": "Mo-Fr 11:15-14:15; 17:15-22:15",
		"hours on either clock":         "Mo-Fr 9-5",
		"end without pm":                "Mo-Fr 9am-5",
		"start without am or pm":        "Mo-Fr 6-1am",
		"days after their times":        "09:00-17:00 Mo-Fr",
		"days after closed":             "closed Mo, Tu-Su 09:00-17:00",
		"minute above 59":               "Mo 09:75-17:00",
		"start after 24:00":             "Mo 25:00-27:00",
		"missing end":                   "Mo 09:00-",
		"unclosed comment":              `Mo 09:00-17:00 open "bar`,
		"over the length limit":         strings.Repeat("Mo 09:00-17:00;", 100),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Parse(value)
			require.Error(t, err)
			assert.NotErrorIs(t, err, ErrAlwaysClosed)
		})
	}
}

func TestParseReportsAPlaceThatNeverOpens(t *testing.T) {
	for _, value := range []string{"closed", "Mo-Su off", `off "moved away"`} {
		_, err := Parse(value)
		assert.ErrorIs(t, err, ErrAlwaysClosed, value)
	}
}

func BenchmarkParse(b *testing.B) {
	for b.Loop() {
		_, _ = Parse("Mo-Fr 11:30-14:30,17:00-22:00; Sa-Su 12:00-02:00; PH off")
	}
}
