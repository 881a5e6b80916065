package podcast

import (
	_ "embed"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"kilocycle.app/server/internal/feed"
)

const maxRegionLength = 100

// StarterDirectory is the built-in directory file.
//
//go:embed starter_directory.txt
var StarterDirectory string

var commentPattern = regexp.MustCompile(`(?:^|\s)#.*`)

// DirectoryEntry is a feed URL and the region to list it under.
type DirectoryEntry struct {
	FeedURL string
	Region  string
}

// NewDirectoryEntry validates and normalizes an address and a region name.
func NewDirectoryEntry(address, region string) (DirectoryEntry, error) {
	feedURL, err := feed.NormalizeURL(address)
	if err != nil {
		return DirectoryEntry{}, err
	}
	region = strings.Join(strings.Fields(region), " ")
	if region == "" || utf8.RuneCountInString(region) > maxRegionLength || !utf8.ValidString(region) {
		return DirectoryEntry{}, fmt.Errorf("region=%q must be 1 to %d characters of UTF-8", region, maxRegionLength)
	}
	return DirectoryEntry{FeedURL: feedURL, Region: region}, nil
}

// ParseDirectoryFile reads lines of a feed URL, white space and a region name. "#" starts a comment.
func ParseDirectoryFile(content string) ([]DirectoryEntry, error) {
	var entries []DirectoryEntry
	for index, line := range strings.Split(strings.TrimPrefix(content, "\ufeff"), "\n") {
		fields := strings.Fields(commentPattern.ReplaceAllString(line, ""))
		if len(fields) == 0 {
			continue
		}
		entry, err := NewDirectoryEntry(fields[0], strings.Join(fields[1:], " "))
		if err != nil {
			return nil, fmt.Errorf(`line %d is not "<feed URL> <region>": %w`, index+1, err)
		}
		entries = append(entries, entry)
	}
	return entries, nil
}
