package feed

import (
	"cmp"
	"mime"
	"net/url"
	"path"
	"strconv"
	"strings"

	"github.com/mmcdole/gofeed"
	ext "github.com/mmcdole/gofeed/extensions"

	"kilocycle.app/server/internal/richtext"
)

const (
	maxSummaryLength      = 200
	maxDerivedTitleLength = 80
	maxNotesBytes         = 200_000
	// Publishers who do not know the size write a placeholder such as 1 or 1024.
	minAudioBytes = 10_000
	maxAudioBytes = 10 << 30
)

var audioTypeByExtension = map[string]string{
	".aac":  "audio/aac",
	".flac": "audio/flac",
	".m4a":  "audio/mp4",
	".m4b":  "audio/mp4",
	".mp3":  "audio/mpeg",
	".oga":  "audio/ogg",
	".ogg":  "audio/ogg",
	".opus": "audio/ogg",
	".wav":  "audio/wav",
}

// convertItem returns false for an entry without audio.
func convertItem(entry *gofeed.Item, baseURL *url.URL) (Item, bool) {
	item, hasAudio := findAudioEnclosure(entry.Enclosures, baseURL)
	if !hasAudio {
		return Item{}, false
	}
	// gofeed fills Item.ITunesExt for RSS only.
	iTunes := ext.NewITunesItemExtension(entry.Extensions["itunes"])

	item.GUID = toStorableText(strings.TrimSpace(entry.GUID))
	notes := cmp.Or(entry.Content, entry.Description, iTunes.Summary, iTunes.Subtitle)
	item.NotesHTML = toStorableText(notes[:min(len(notes), maxNotesBytes)])
	item.Summary = richtext.ExtractLine(cmp.Or(entry.Description, notes), maxSummaryLength)
	item.Title = richtext.CleanLine(cmp.Or(entry.Title, findExtension(entry, "itunes", "title").Value), maxTitleLength)
	if item.Title == "" {
		item.Title = richtext.CleanLine(cmp.Or(item.Summary, getFileName(item.AudioURL)), maxDerivedTitleLength)
	}
	item.ArtworkURL = ResolveURL(iTunes.Image, baseURL)
	item.DurationSec = parseDurationSec(iTunes.Duration)
	item.PublishedAt = parseDate(cmp.Or(entry.Published, entry.Updated), cmp.Or(entry.PublishedParsed, entry.UpdatedParsed))
	item.Chapters = convertPodloveChapters(findExtension(entry, "psc", "chapters"))
	item.ChaptersURL = ResolveURL(findExtension(entry, "podcast", "chapters").Attrs["url"], baseURL)
	return item, true
}

// findAudioEnclosure returns an Item with the audio fields of the first enclosure that is audio.
func findAudioEnclosure(enclosures []*gofeed.Enclosure, baseURL *url.URL) (Item, bool) {
	for _, enclosure := range enclosures {
		audioURL := ResolveURL(enclosure.URL, baseURL)
		audioType := findAudioType(enclosure.Type, audioURL)
		if audioURL != "" && audioType != "" {
			return Item{AudioURL: audioURL, AudioType: audioType, AudioBytes: parseAudioBytes(enclosure.Length)}, true
		}
	}
	return Item{}, false
}

// findAudioType returns "" for an enclosure that is not audio.
func findAudioType(declaredType, audioURL string) string {
	mediaType, _, _ := mime.ParseMediaType(declaredType)
	if strings.HasPrefix(mediaType, "audio/") {
		return mediaType
	}
	extension := strings.ToLower(path.Ext(getFileName(audioURL)))
	// Ogg is also a video container. The other extensions overrule a wrong type.
	if extension == ".ogg" && strings.HasPrefix(mediaType, "video/") {
		return ""
	}
	return audioTypeByExtension[extension]
}

func parseAudioBytes(length string) int64 {
	byteCount, err := strconv.ParseInt(strings.TrimSpace(length), 10, 64)
	if err != nil || byteCount < minAudioBytes || byteCount > maxAudioBytes {
		return 0
	}
	return byteCount
}

func findExtension(entry *gofeed.Item, prefix, name string) ext.Extension {
	if elements := entry.Extensions[prefix][name]; len(elements) > 0 {
		return elements[0]
	}
	return ext.Extension{}
}

// toStorableText removes what a PostgreSQL text column refuses: NUL and invalid UTF-8.
func toStorableText(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, ""), "\x00", "")
}
