package feed

import (
	"strings"

	ext "github.com/mmcdole/gofeed/extensions"

	"kilocycle.app/server/internal/richtext"
)

const otherCategory = "Other"

// The top-level iTunes categories, each with the retired names and the subcategories that feeds use in its place.
var aliasesByCategory = map[string][]string{
	"Arts":                    {"arts & entertainment", "books", "design", "food", "literature", "performing arts", "visual arts"},
	"Business":                {"business news", "careers", "entrepreneurship", "investing", "management", "marketing"},
	"Comedy":                  {"comedy interviews", "improv", "stand-up"},
	"Education":               {"courses", "how to", "language courses", "language learning", "self-improvement"},
	"Fiction":                 {"audio drama", "comedy fiction", "drama", "science fiction"},
	"Government":              {"government & organizations"},
	"Health & Fitness":        {"fitness", "health", "medicine", "mental health", "nutrition"},
	"History":                 {},
	"Kids & Family":           {"family", "kids", "parenting", "stories for kids"},
	"Leisure":                 {"automotive", "games", "games & hobbies", "hobbies", "video games"},
	"Music":                   {"music commentary", "music history", "music interviews"},
	"News":                    {"daily news", "news & politics", "news commentary", "politics"},
	"Religion & Spirituality": {"buddhism", "christianity", "hinduism", "islam", "judaism", "religion", "spirituality"},
	"Science":                 {"astronomy", "natural sciences", "nature", "science & medicine", "social sciences"},
	"Society & Culture":       {"culture", "documentary", "personal journals", "philosophy", "places & travel", "society"},
	"Sports":                  {"football", "soccer", "sport", "sports & recreation"},
	"Technology":              {"gadgets", "podcasting", "software how-to", "tech", "tech news"},
	"True Crime":              {},
	"TV & Film":               {"film", "film reviews", "movies & television", "tv"},
}

var categoryByName = indexCategories()

func indexCategories() map[string]string {
	index := map[string]string{}
	for category, aliases := range aliasesByCategory {
		index[strings.ToLower(category)] = category
		for _, alias := range aliases {
			index[alias] = category
		}
	}
	return index
}

// findCategory returns the first known iTunes category, or else the first known one of otherNames.
func findCategory(iTunesCategories []*ext.ITunesCategory, otherNames []string) string {
	var names []string
	for _, iTunesCategory := range iTunesCategories {
		names = append(names, iTunesCategory.Text)
	}
	for _, name := range append(names, otherNames...) {
		name = strings.ToLower(richtext.CleanLine(name, maxTitleLength))
		if category, isKnown := categoryByName[strings.ReplaceAll(name, " and ", " & ")]; isKnown {
			return category
		}
	}
	return otherCategory
}
