package feed

import (
	"cmp"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/mmcdole/gofeed"

	"kilocycle.app/server/internal/richtext"
)

const maxArticleBytes = 50_000

var figurePattern = regexp.MustCompile(`(?is)<figure[\s>].*?</figure>`)

// News is a news feed. Its text is free of markup.
type News struct {
	// Title can be empty.
	Title string
	// Articles are in document order.
	Articles []Article
}

// Article is a feed entry that has a title and a link.
type Article struct {
	Title string
	// URL is an absolute http or https URL.
	URL string
	// Paragraphs hold the start of the content, or of the description where that is longer, without headings and captions.
	Paragraphs []string
	// PublishedAt is zero when the entry has no readable date.
	PublishedAt time.Time
}

// ParseNews reads the first maxArticleCount articles of an RSS or Atom document. baseURL resolves relative links.
func ParseNews(body []byte, baseURL *url.URL, maxArticleCount int) (News, error) {
	document, err := parseDocument(body)
	if err != nil {
		return News{}, err
	}

	// Article links are published, so a relative one must not inherit the password or the token of the feed.
	baseURL = RemoveSecrets(baseURL)
	news := News{Title: cleanTitle(document.Title)}
	for _, entry := range document.Items {
		if len(news.Articles) == maxArticleCount {
			break
		}
		if article := convertArticle(entry, baseURL); article.Title != "" && article.URL != "" {
			news.Articles = append(news.Articles, article)
		}
	}
	return news, nil
}

func convertArticle(entry *gofeed.Item, baseURL *url.URL) Article {
	text := entry.Content
	if len(entry.Description) > len(text) {
		text = entry.Description
	}
	return Article{
		Title: cleanTitle(entry.Title),
		// RSS allows a GUID in place of the link. One that is not an absolute URL is only an identifier.
		URL:         cmp.Or(ResolveURL(entry.Link, baseURL), ResolveURL(entry.GUID, nil)),
		Paragraphs:  extractParagraphs(text),
		PublishedAt: parsePublicationTime(entry),
	}
}

func extractParagraphs(source string) []string {
	source = removeUnstorableBytes(source[:min(len(source), maxArticleBytes)])

	var paragraphs []string
	for _, block := range richtext.Parse(figurePattern.ReplaceAllString(source, "")) {
		if block.Kind == richtext.Heading {
			continue
		}
		var text strings.Builder
		for _, span := range block.Spans {
			text.WriteString(span.Text)
		}
		paragraphs = append(paragraphs, strings.Join(strings.Fields(text.String()), " "))
	}
	return paragraphs
}
