// Package newsroomtest supplies news feeds and mock text and speech endpoints for tests.
package newsroomtest

import (
	"fmt"
	"html"
	"strings"
	"time"
)

// Article is an entry of a test feed.
type Article struct {
	Title, URL, Text string
	// PublishedAt is left out of the feed when it is zero.
	PublishedAt time.Time
}

// NewArticles returns count articles about unrelated events, numbered from firstNumber. Each has 20 words.
func NewArticles(firstNumber, count int, publishedAt time.Time) []Article {
	articles := make([]Article, count)
	for index := range articles {
		number := firstNumber + index
		words := make([]string, 20)
		for wordIndex := range words {
			words[wordIndex] = fmt.Sprintf("Term%dx%d", number, wordIndex)
		}
		articles[index] = Article{
			Title:       fmt.Sprintf("Event%d", number),
			URL:         fmt.Sprintf("https://wire.example/%d", number),
			Text:        strings.Join(words, " ") + ".",
			PublishedAt: publishedAt,
		}
	}
	return articles
}

// RenderFeed returns an RSS document.
func RenderFeed(title string, articles []Article) string {
	var xml strings.Builder
	fmt.Fprintf(&xml, `<rss version="2.0"><channel><title>%s</title>`, html.EscapeString(title))
	for _, article := range articles {
		fmt.Fprintf(&xml, "<item><title>%s</title><link>%s</link><description>%s</description>",
			html.EscapeString(article.Title), html.EscapeString(article.URL), html.EscapeString(article.Text))
		if !article.PublishedAt.IsZero() {
			fmt.Fprintf(&xml, "<pubDate>%s</pubDate>", article.PublishedAt.Format(time.RFC1123Z))
		}
		xml.WriteString("</item>")
	}
	return xml.String() + "</channel></rss>"
}
