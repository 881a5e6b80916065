package feed

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	ext "github.com/mmcdole/gofeed/extensions"

	"kilocycle.app/server/internal/richtext"
)

// MaxChapterFileBytes is the largest chapter file that is read.
const MaxChapterFileBytes = 1 << 20

const maxChapterCount = 500

// Chapter is a titled position in an episode.
type Chapter struct {
	StartSec float64 `json:"startSec"`
	Title    string  `json:"title"`
}

type chapterFileEntry struct {
	// StartTime should be a number of seconds. Some hosts quote it, or write a clock time.
	StartTime json.RawMessage `json:"startTime"`
	Title     string          `json:"title"`
	// IsListed is false for a marker that only changes the artwork.
	IsListed bool `json:"toc"`
}

// ParseChapterFile reads the JSON chapter format of Podcasting 2.0. It skips the entries that are malformed.
func ParseChapterFile(body []byte) ([]Chapter, error) {
	var file struct {
		Chapters []json.RawMessage `json:"chapters"`
	}
	if err := json.Unmarshal(decodeByteOrderMark(body), &file); err != nil {
		return nil, fmt.Errorf("parse chapter file: %w", err)
	}

	var chapters []Chapter
	for _, rawEntry := range file.Chapters {
		entry := chapterFileEntry{IsListed: true}
		if json.Unmarshal(rawEntry, &entry) != nil || !entry.IsListed {
			continue
		}
		if startSec, isValid := parseClockTime(strings.Trim(string(entry.StartTime), `" `)); isValid {
			chapters = append(chapters, Chapter{StartSec: startSec, Title: entry.Title})
		}
	}
	return normalizeChapters(chapters), nil
}

func convertPodloveChapters(element ext.Extension) []Chapter {
	var chapters []Chapter
	for _, child := range element.Children["chapter"] {
		if startSec, isValid := parseClockTime(strings.TrimSpace(child.Attrs["start"])); isValid {
			chapters = append(chapters, Chapter{StartSec: startSec, Title: child.Attrs["title"]})
		}
	}
	return normalizeChapters(chapters)
}

// normalizeChapters keeps the titled chapters, one for each start time, in order.
func normalizeChapters(chapters []Chapter) []Chapter {
	var validChapters []Chapter
	for _, chapter := range chapters {
		chapter.Title = richtext.CleanLine(chapter.Title, maxTitleLength)
		if chapter.Title != "" && chapter.StartSec <= maxDurationSec {
			validChapters = append(validChapters, chapter)
		}
	}
	slices.SortStableFunc(validChapters, func(a, b Chapter) int { return cmp.Compare(a.StartSec, b.StartSec) })
	validChapters = slices.CompactFunc(validChapters, func(a, b Chapter) bool { return a.StartSec == b.StartSec })
	return validChapters[:min(len(validChapters), maxChapterCount)]
}
