// Package feed reads podcast feeds, news feeds and chapter files into clean values. It uses no network and no database.
package feed

import (
	"cmp"
	"net/url"
	"time"

	"github.com/mmcdole/gofeed"
	ext "github.com/mmcdole/gofeed/extensions"

	"kilocycle.app/server/internal/richtext"
)

const maxDescriptionLength = 2000

// Feed is a show and its audio items. Its text is free of markup, and its URLs are absolute http or https URLs or empty.
type Feed struct {
	Title       string
	Publisher   string
	Category    string
	Description string
	ArtworkURL  string
	WebsiteURL  string
	// NewFeedURL is where the publisher says that the feed has moved to. Many feeds name their current URL.
	NewFeedURL string
	// Items are in document order, duplicates included.
	Items []Item
}

// Item is a feed entry that has an audio enclosure.
type Item struct {
	GUID    string
	Title   string
	Summary string
	// NotesHTML is the publisher's own markup. Pass it through package richtext before showing it.
	NotesHTML   string
	AudioURL    string
	AudioType   string
	AudioBytes  int64
	ArtworkURL  string
	DurationSec int
	// PublishedAt is zero when the item has no readable date.
	PublishedAt time.Time
	// Chapters are those in the feed itself (Podlove Simple Chapters).
	Chapters []Chapter
	// ChaptersURL names a Podcasting 2.0 chapter file, for ParseChapterFile.
	ChaptersURL string
}

// Parse reads an RSS or Atom document. baseURL resolves relative URLs; when it is nil, the feed's own links do.
// A feed without audio is not an error: it has no Items.
func Parse(body []byte, baseURL *url.URL) (Feed, error) {
	document, err := parseDocument(body)
	if err != nil {
		return Feed{}, err
	}
	if baseURL == nil {
		baseURL, _ = url.Parse(cmp.Or(ResolveURL(document.FeedLink, nil), ResolveURL(document.Link, nil), "https:"))
	}

	parsedFeed := convertChannel(document, baseURL)
	for _, entry := range document.Items {
		item, hasAudio := convertItem(entry, baseURL)
		if !hasAudio {
			continue
		}
		if item.ArtworkURL == parsedFeed.ArtworkURL {
			item.ArtworkURL = ""
		}
		parsedFeed.Items = append(parsedFeed.Items, item)
	}
	return parsedFeed, nil
}

func convertChannel(document *gofeed.Feed, baseURL *url.URL) Feed {
	iTunes := cmp.Or(document.ITunesExt, &ext.ITunesFeedExtension{})
	owner := cmp.Or(iTunes.Owner, &ext.ITunesOwner{})
	image := cmp.Or(document.Image, &gofeed.Image{})
	author := &gofeed.Person{}
	if len(document.Authors) > 0 {
		author = document.Authors[0]
	}

	publisher := richtext.CleanLine(cmp.Or(iTunes.Author, owner.Name, author.Name), maxTitleLength)
	return Feed{
		Title:       cmp.Or(cleanTitle(document.Title), publisher, "Untitled show"),
		Publisher:   publisher,
		Category:    findCategory(iTunes.Categories, document.Categories),
		Description: richtext.ExtractText(findSourceWithText(document.Description, iTunes.Summary, iTunes.Subtitle), maxDescriptionLength),
		// The iTunes image comes first because RSS limits its own <image> to 144 pixels.
		ArtworkURL: cmp.Or(ResolveURL(iTunes.Image, baseURL), ResolveURL(image.URL, baseURL)),
		WebsiteURL: ResolveURL(document.Link, baseURL),
		NewFeedURL: ResolveURL(iTunes.NewFeedURL, baseURL),
	}
}
