package feed

import (
	"cmp"
	"net/url"
	"strings"

	"github.com/mmcdole/gofeed"
	ext "github.com/mmcdole/gofeed/extensions"

	"kilocycle.app/server/internal/richtext"
)

const (
	maxSummaryLength      = 200
	maxDerivedTitleLength = 80
	maxNotesBytes         = 200_000
)

// convertItem returns false for an entry without audio.
func convertItem(entry *gofeed.Item, baseURL *url.URL) (Item, bool) {
	item, hasAudio := findAudio(entry, baseURL)
	if !hasAudio {
		return Item{}, false
	}
	// gofeed fills Item.ITunesExt for RSS only.
	iTunes := ext.NewITunesItemExtension(entry.Extensions["itunes"])

	item.GUID = removeUnstorableBytes(strings.TrimSpace(entry.GUID))
	notes := findSourceWithText(entry.Content, entry.Description, iTunes.Summary, iTunes.Subtitle)
	item.NotesHTML = removeUnstorableBytes(notes[:min(len(notes), maxNotesBytes)])
	item.Summary = richtext.ExtractLine(entry.Description, maxSummaryLength)
	if item.Summary == "" {
		item.Summary = richtext.ExtractLine(notes, maxSummaryLength)
	}
	item.Title = cleanTitle(cmp.Or(entry.Title, findExtension(entry, "itunes", "title").Value))
	if item.Title == "" {
		item.Title = richtext.CleanLine(cmp.Or(item.Summary, getFileName(item.AudioURL)), maxDerivedTitleLength)
	}
	item.ArtworkURL = ResolveURL(iTunes.Image, baseURL)
	item.DurationSec = parseDurationSec(iTunes.Duration)
	item.PublishedAt = parsePublicationTime(entry)
	item.Chapters = convertPodloveChapters(findExtension(entry, "psc", "chapters"))
	item.ChaptersURL = ResolveURL(findExtension(entry, "podcast", "chapters").Attrs["url"], baseURL)
	return item, true
}

func findExtension(entry *gofeed.Item, prefix, name string) ext.Extension {
	if elements := entry.Extensions[prefix][name]; len(elements) > 0 {
		return elements[0]
	}
	return ext.Extension{}
}
