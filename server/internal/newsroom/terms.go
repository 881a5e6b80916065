package newsroom

import (
	"maps"
	"math"
	"slices"
	"strings"
	"unicode"

	"kilocycle.app/server/internal/brief"
)

// A headline says more about the event than the text does.
const titleTermWeight = 2

var stopWords = strings.Fields(`a about after against all also an and are as at be been before being but by can could
	did do does for from had has have he her his how i if in into is it its may more most new no not of on one or our out
	over s said say says she so some t than that the their them there these they this those to under up us was we were
	what when where which while who why will with would you your`)

// termVector has a length of 1, or no terms. It is sorted by term, so that sums over it are reproducible.
type termVector []weightedTerm

type weightedTerm struct {
	term   string
	weight float64
}

// buildTermVectors weights each term by TF-IDF, so that words common to the day's reports count little.
func buildTermVectors(reports []brief.Report) []termVector {
	frequencies := make([]map[string]float64, len(reports))
	reportCountByTerm := map[string]float64{}
	for index, report := range reports {
		frequencies[index] = weighTerms(report)
		for term := range frequencies[index] {
			reportCountByTerm[term]++
		}
	}

	vectors := make([]termVector, len(reports))
	for index, frequencyByTerm := range frequencies {
		var squaredLength float64
		for _, term := range slices.Sorted(maps.Keys(frequencyByTerm)) {
			weight := frequencyByTerm[term] * (1 + math.Log(float64(len(reports))/reportCountByTerm[term]))
			vectors[index] = append(vectors[index], weightedTerm{term, weight})
			squaredLength += weight * weight
		}
		for termIndex := range vectors[index] {
			vectors[index][termIndex].weight /= math.Sqrt(squaredLength)
		}
	}
	return vectors
}

func weighTerms(report brief.Report) map[string]float64 {
	weightByTerm := map[string]float64{}
	for _, term := range listTerms(report.Excerpt) {
		weightByTerm[term] = 1
	}
	for _, term := range listTerms(report.Title) {
		weightByTerm[term] = titleTermWeight
	}
	return weightByTerm
}

func listTerms(text string) []string {
	var terms []string
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.L, unicode.M, unicode.N) }
	for word := range strings.FieldsFuncSeq(strings.ToLower(text), isSeparator) {
		if !slices.Contains(stopWords, word) {
			terms = append(terms, stemWord(word))
		}
	}
	return terms
}

// stemWord gives "flood", "floods", "flooded" and "flooding" one form.
func stemWord(word string) string {
	const minStemBytes = 3
	for _, suffix := range []string{"ing", "ed", "es", "s", "e"} {
		if stem, hasSuffix := strings.CutSuffix(word, suffix); hasSuffix && len(stem) >= minStemBytes {
			return stem
		}
	}
	return word
}
