package interpreter

import (
	"slices"
	"strings"

	"saybite/internal/api"
	"saybite/internal/taxonomy"
)

// Requirement is one thing that a place must serve or be. A place meets it when
// its search terms overlap either list. "Pizza or sushi" is one requirement.
type Requirement struct {
	// DirectTerms match the places that list the category or a descendant.
	DirectTerms []string
	// RelatedTerms match the places that typically serve it.
	RelatedTerms []string
	// IsSecondary is true for a type of place beside a food: "buffet" in "Chinese buffet".
	IsSecondary bool
}

// Subject is what a search text asks for.
type Subject struct {
	// Requirements come from the known cuisines, foods and types of place.
	Requirements []Requirement
	// UnknownWords are the stems of the words that can only match a name or an unknown type.
	UnknownWords []string
	// NameText is the subject as written, without the filler and filters around it.
	NameText string
	// IsCategory is true when the text has only categories, diets and words such as "food".
	IsCategory bool
	// IsName is true when UnknownWords do more than describe a known food, so that
	// Requirements alone are no answer: "burger king", but not "gnarly burger".
	IsName bool
	// IsDrink is true when a bar without food can answer the request.
	IsDrink bool
	// Dietary and ExcludedTerms are the hard filters in a text that is a raw transcript.
	Dietary       []api.Diet
	ExcludedTerms []string
}

// ExtractSubject analyzes the text parameter of GET /places: an intent's cuisine
// and keywords, one of its excluded terms, or a raw transcript.
func ExtractSubject(text string) Subject {
	intent := newIntent(api.CommandSearch)
	clauses := parseClauses(text)
	var subjects spanList
	for _, part := range clauses {
		part.applyTo(&intent)
		if clauseSubjects := part.listSubjects(); len(clauseSubjects) > 0 {
			subjects = clauseSubjects
		}
	}

	subject := Subject{
		IsCategory:    len(clauses) == 1 && isOnlyCategories(clauses[0].spans),
		Dietary:       intent.Dietary,
		ExcludedTerms: intent.ExcludedTerms,
	}
	var texts []string
	for _, s := range subjects {
		texts = append(texts, s.formatText())
		subject.UnknownWords = taxonomy.AppendUnique(subject.UnknownWords, listUnknownStems(s)...)
		subject.IsName = subject.IsName || isNameOnly(s)
	}
	subject.NameText = strings.Join(texts, " ")
	subject.Requirements, subject.IsDrink = buildRequirements(subjects)
	return subject
}

func isOnlyCategories(spans spanList) bool {
	return !slices.ContainsFunc(spans, func(s *span) bool {
		return !s.hasTag(tagFood, tagDining, tagVenue) && !isDietFilter(s)
	})
}

// listUnknownStems omits the words that may only describe the name: "new" in "the new luca".
func listUnknownStems(subject *span) []string {
	var stems []string
	for _, part := range subject.parts.selectByTag(tagUnknown, tagProperNoun, tagNumber, tagLocationNoun) {
		stems = append(stems, taxonomy.ListStems(part.words)...)
	}
	return dropUnlessAll(stems, taxonomy.IsOptionalNameWord)
}

// dishPrepositions introduce a modifier after a food, as in "tacos al carbon".
var dishPrepositions = []string{"al", "alla", "alle", "au", "aux", "con", "de", "di", "en"}

// styleSuffixes end the adjectives that Romance languages put after a food, as in "pizza napoletana".
var styleSuffixes = []string{"ana", "ano", "ese", "esca", "osa", "aise", "oise"}

// startsDishStyle reports whether s, which follows a food, begins to say how that food is made.
func startsDishStyle(s *span) bool {
	if slices.ContainsFunc(dishPrepositions, s.isWord) {
		return true
	}
	return s.hasTag(tagUnknown) && slices.ContainsFunc(styleSuffixes, func(suffix string) bool {
		return strings.HasSuffix(s.words[0].Normalized, suffix)
	})
}

// isNameOnly is false when the unknown words may describe a known food: they precede it
// or name its style, and are not spelled as a name.
func isNameOnly(subject *span) bool {
	parts := subject.parts
	foodIndex := parts.findIndex(tagCategory)
	if foodIndex < 0 {
		return true
	}
	hasDishStyle := parts[foodIndex].category.IsMenuItem() && startsDishStyle(parts.get(foodIndex+1))
	if parts[len(parts)-1].hasTag(tagUnknown) && !hasDishStyle {
		return true
	}
	return parts.containsTag(tagUnknown) &&
		(slices.ContainsFunc(parts, (*span).hasPossessiveEnding) || slices.ContainsFunc(parts[1:], hasUnexpectedCapital))
}

// categoryChoice lists the categories of which a place must match one.
type categoryChoice []*taxonomy.Category

func buildRequirements(subjects spanList) (requirements []Requirement, isDrink bool) {
	var choices []categoryChoice
	for _, subject := range subjects {
		choices = append(choices, listChoices(subject)...)
	}
	// With a meal, a drink is the alcohol amenity: few pizzerias list beer.
	choices = dropUnlessAll(choices, isOnlyDrinks)
	hasPrimary := slices.ContainsFunc(choices, isPrimary)

	for _, choice := range choices {
		requirement := Requirement{IsSecondary: hasPrimary && !isPrimary(choice)}
		for _, category := range choice {
			isDrink = isDrink || category.IsAlcohol()
			requirement.DirectTerms = taxonomy.AppendUnique(requirement.DirectTerms, category.SearchTerm())
			for _, related := range category.TypicalOf {
				requirement.RelatedTerms = taxonomy.AppendUnique(requirement.RelatedTerms, related.SearchTerm())
			}
		}
		requirements = append(requirements, requirement)
	}
	return requirements, isDrink
}

func listChoices(subject *span) []categoryChoice {
	var categories []*taxonomy.Category
	for _, item := range splitFoodItems(subject) {
		categories = append(categories, dropModifiers(listCategories(item))...)
	}
	if len(categories) > 0 && hasAlternatives(subject) {
		return []categoryChoice{categories}
	}
	var choices []categoryChoice
	for _, category := range categories {
		choices = append(choices, categoryChoice{category})
	}
	return choices
}

// dropModifiers reduces "chicken burrito" to burrito, "chicken soup" to soup and "Thai duck" to Thai.
func dropModifiers(categories []*taxonomy.Category) []*taxonomy.Category {
	categories = dropUnlessAll(categories, func(category *taxonomy.Category) bool { return !isNotIngredient(category) })
	var head *taxonomy.Category
	for _, category := range categories {
		if category.IsMenuItem() && (head == nil || head.IsModifier) {
			head = category
		}
	}
	return slices.DeleteFunc(categories, func(category *taxonomy.Category) bool {
		return category.IsModifier && category != head
	})
}

func isOnlyDrinks(choice categoryChoice) bool {
	return !slices.ContainsFunc(choice, func(category *taxonomy.Category) bool {
		return category.IsVenue() || !category.IsAlcohol()
	})
}

func isPrimary(choice categoryChoice) bool {
	return slices.ContainsFunc(choice, func(category *taxonomy.Category) bool {
		return !category.IsVenue() && isNotIngredient(category)
	})
}

// dropUnlessAll removes the values that match, unless that would leave none.
func dropUnlessAll[Value any](values []Value, matches func(Value) bool) []Value {
	if remaining := slices.DeleteFunc(slices.Clone(values), matches); len(remaining) > 0 {
		return remaining
	}
	return values
}
