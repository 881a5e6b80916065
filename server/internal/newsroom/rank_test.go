package newsroom

import (
	"testing"
	"time"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
)

func buildArticle(url, sourceName string, ageHours, wordCount int) article {
	return article{Report: brief.Report{URL: url}, sourceName: sourceName, age: time.Duration(ageHours) * time.Hour, words: make([]string, wordCount)}
}

func TestSelectStories(t *testing.T) {
	for name, test := range map[string]struct {
		events   []event
		expected []string
	}{
		"coverage outranks recency": {
			[]event{{buildArticle("new", "A", 1, 50)}, {buildArticle("covered", "B", 20, 60), buildArticle("other", "C", 21, 50)}},
			[]string{"covered", "new"},
		},
		"one source's follow-ups are not coverage": {
			[]event{{buildArticle("old", "A", 20, 50), buildArticle("older", "A", 21, 50)}, {buildArticle("new", "B", 1, 50)}},
			[]string{"new", "old"},
		},
		"a second source comes before the first one's second story": {
			[]event{{buildArticle("a1", "A", 1, 50)}, {buildArticle("a2", "A", 2, 50)}, {buildArticle("b1", "B", 40, 50)}},
			[]string{"a1", "b1", "a2"},
		},
		"the fullest report leads": {
			[]event{{buildArticle("short", "A", 1, 20), buildArticle("full", "B", 2, 300)}},
			[]string{"full"},
		},
		"a headline without text makes no story": {[]event{{buildArticle("bare", "A", 1, 3)}}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			actual := mapSlice(selectStories(test.events, maxStoryCount), func(selection selection) string { return selection.lead.URL })

			expect.Equal(t, test.expected, actual)
		})
	}
}

func TestListRecentArticles(t *testing.T) {
	for name, test := range map[string]struct {
		entries  []feed.Article
		expected []string
	}{
		"a feed with dates": {[]feed.Article{
			{URL: "undated"},
			{URL: "next week", PublishedAt: testNow.AddDate(0, 0, 7)},
			{URL: "wrong zone", PublishedAt: testNow.Add(2 * time.Hour)},
			{URL: "two days", PublishedAt: testNow.AddDate(0, 0, -2)},
			{URL: "four days", PublishedAt: testNow.AddDate(0, 0, -4)},
		}, []string{"wrong zone", "two days"}},
		"a feed without dates": {[]feed.Article{{URL: "1"}, {URL: "2"}, {URL: "3"}, {URL: "4"}}, []string{"1", "2", "3"}},
	} {
		t.Run(name, func(t *testing.T) {
			actual := mapSlice(listRecentArticles(test.entries, "A", testNow), func(article article) string { return article.URL })

			expect.Equal(t, test.expected, actual)
		})
	}
}
