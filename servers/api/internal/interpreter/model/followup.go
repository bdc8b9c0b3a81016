package model

import (
	"strings"

	"saybite/internal/api"
)

// resolveFollowUp merges previous into intent, the meaning of the transcript alone, if the
// transcript is a follow-up. The parser's decision stands unless the model added or removed the subject.
func (v verifier) resolveFollowUp(intent api.Intent, findings findings, previous api.Intent) (merged api.Intent, isFollowUp bool) {
	parsed := v.parse(v.transcript, &previous)
	isSubjectRemoved := hasSubject(v.parsedIntent) && !hasSubject(intent)
	isSubjectAdded := !hasSubject(v.parsedIntent) && hasSubject(intent)
	switch {
	case isSubjectRemoved:
		return findings.applyTo(inheritIntent(intent, previous)), true
	case !parsed.IsFollowUp, isSubjectAdded && v.startsNewSearch(intent, previous):
		return intent, false
	case findings.hasFilters() && !v.hasKnownFilter(v.transcript):
		return findings.applyTo(inheritIntent(intent, parsed.Intent)), true
	default:
		// Only the parser can apply a relative filter, such as "cheaper", to the previous intent.
		return findings.applyTo(parsed.Intent), true
	}
}

// startsNewSearch lets the parser decide as if the diner had also named the subject of intent.
func (v verifier) startsNewSearch(intent, previous api.Intent) bool {
	subject := strings.Join(prependOptional(intent.Cuisine, intent.Keywords), " ")
	return !v.parse(subject+", "+v.transcript, &previous).IsFollowUp
}

// inheritIntent takes the subject, and the filters that intent does not set, from previous.
func inheritIntent(intent, previous api.Intent) api.Intent {
	intent.Cuisine, intent.Keywords = previous.Cuisine, previous.Keywords
	return mergeFilters(intent, previous)
}
