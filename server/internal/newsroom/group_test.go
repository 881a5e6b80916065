package newsroom

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"pgregory.net/rapid"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/propertytest"
)

func listEventURLs(events []event) [][]string {
	return mapSlice(events, func(event event) []string {
		return mapSlice(event, func(article article) string { return article.URL })
	})
}

func TestGroupArticlesJoinsRewordedReportsAndSeparatesRelatedEvents(t *testing.T) {
	reports := []brief.Report{
		{URL: "flood-1", Title: "Coastal cities agree on a shared flood-warning network", Excerpt: "Twelve port cities will pool their tide gauges to warn residents of storm surges hours earlier."},
		{URL: "flood-2", Title: "Twelve ports sign pact on flood warnings", Excerpt: "Mayors of coastal cities signed an agreement on Friday to share tide gauge readings."},
		{URL: "levee", Title: "River flood closes mountain railway", Excerpt: "Engineers warn that repairs to the washed-out bridge could take the whole summer."},
		{URL: "moon-1", Title: "Lunar probe sends back its first ice readings", Excerpt: "The lander drilled into a shadowed crater near the south pole of the Moon and detected water ice."},
		{URL: "moon-2", Title: "Water ice found in Moon crater, lander data shows", Excerpt: "First readings from the lunar south pole point to more ice than scientists expected."},
		{URL: "rates", Title: "Central bank holds interest rates", Excerpt: "The bank said on Friday that inflation was falling more slowly than expected."},
		{URL: "robbery", Title: "Police arrest two after bank robbery", Excerpt: "Officers said on Friday that the money had been recovered from a van."},
	}
	articles := mapSlice(reports, func(report brief.Report) article { return article{Report: report} })

	actual := listEventURLs(groupArticles(articles, nil))

	expect.Equal(t, [][]string{{"flood-1", "flood-2"}, {"levee"}, {"moon-1", "moon-2"}, {"rates"}, {"robbery"}}, actual)
}

// drawArticles returns articles with distinct URLs, whose words come from a vocabulary small enough to overlap.
func drawArticles(t *rapid.T, wordPrefix string) []article {
	word := rapid.Map(rapid.IntRange(0, 30), func(number int) string { return fmt.Sprint(wordPrefix, number) })
	text := rapid.Map(rapid.SliceOfN(word, 1, 8), func(words []string) string { return strings.Join(words, " ") })

	articles := make([]article, rapid.IntRange(1, 20).Draw(t, "count"))
	for index := range articles {
		articles[index] = article{
			Report: brief.Report{URL: fmt.Sprint(wordPrefix, index), Title: text.Draw(t, "title"), Excerpt: text.Draw(t, "excerpt")},
			age:    time.Duration(rapid.IntRange(0, 3).Draw(t, "ageHours")) * time.Hour,
		}
	}
	return articles
}

func TestGroupArticlesPutsEachURLInExactlyOneEvent(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		articles := drawArticles(t, "a")

		actual := slices.Concat(listEventURLs(groupArticles(slices.Concat(articles, articles[:1]), nil))...)

		expected := mapSlice(articles, func(article article) string { return article.URL })
		slices.Sort(expected)
		slices.Sort(actual)
		if !slices.Equal(expected, actual) {
			t.Errorf("URLs = %v, expected %v", actual, expected)
		}
	})
}

func TestGroupArticlesIgnoresTheInputOrder(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		articles := drawArticles(t, "a")

		actual := listEventURLs(groupArticles(rapid.Permutation(articles).Draw(t, "order"), nil))

		if difference := cmp.Diff(listEventURLs(groupArticles(articles, nil)), actual); difference != "" {
			t.Error(difference)
		}
	})
}

func TestGroupArticlesNeverJoinsArticlesWithoutACommonWord(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		for _, event := range groupArticles(slices.Concat(drawArticles(t, "a"), drawArticles(t, "b")), nil) {
			if slices.ContainsFunc(event, func(article article) bool { return article.URL[0] != event[0].URL[0] }) {
				t.Errorf("event mixes both vocabularies: %+v", event)
			}
		}
	})
}

func TestGroupArticlesJoinsACopyWithItsOriginal(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		articles := drawArticles(t, "a")
		copied := articles[0]
		copied.URL = "copy"

		for _, urls := range listEventURLs(groupArticles(append(articles, copied), nil)) {
			if slices.Contains(urls, "copy") != slices.Contains(urls, articles[0].URL) {
				t.Errorf("event %v has only one of the two", urls)
			}
		}
	})
}

func TestGroupArticlesDropsWhatWasCovered(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		articles := event(drawArticles(t, "a"))

		if events := groupArticles(articles, articles.listReports()); len(events) > 0 {
			t.Errorf("events = %v, expected none", listEventURLs(events))
		}
	})
}

// BenchmarkGroupArticles uses the most articles that the settings allow.
func BenchmarkGroupArticles(b *testing.B) {
	articles := make([]article, maxSourceCount*maxArticlesPerSource)
	for index := range articles {
		words := make([]string, excerptWordCount)
		for wordIndex := range words {
			words[wordIndex] = fmt.Sprint("w", (index*7919+wordIndex*wordIndex*104729)%(20+wordIndex*500))
		}
		articles[index].Report = brief.Report{URL: fmt.Sprint(index), Title: strings.Join(words[30:], " "), Excerpt: strings.Join(words, " ")}
	}
	for b.Loop() {
		groupArticles(articles, nil)
	}
}
