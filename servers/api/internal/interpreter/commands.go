package interpreter

import (
	"regexp"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// The app resolves every other command itself, without a request.
var (
	openCommandPattern    = regexp.MustCompile(`^(?:open|directions to) number (\S+)$`)
	showMapCommandPattern = regexp.MustCompile(`^show (?:the )?map$`)
)

var resultNumbersByWord = map[string]int{
	"1": 1, "one": 1, "won": 1, "first": 1,
	"2": 2, "two": 2, "to": 2, "too": 2, "second": 2,
	"3": 3, "three": 3, "third": 3,
}

// parseCommand recognizes "open number N", "directions to number N" and "show
// map". CommandIndex is nil when N is not from 1 to 3.
func parseCommand(transcript string) (intent api.Intent, isCommand bool) {
	text := taxonomy.NormalizeText(transcript)
	if showMapCommandPattern.MatchString(text) {
		return newIntent(api.CommandShowMap), true
	}
	match := openCommandPattern.FindStringSubmatch(text)
	if match == nil {
		return api.Intent{}, false
	}
	intent = newIntent(api.CommandOpen)
	if number, isResultNumber := resultNumbersByWord[match[1]]; isResultNumber {
		intent.CommandIndex = &number
	}
	return intent, true
}
