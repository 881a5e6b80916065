package podcast

import (
	"strings"
	"testing"

	"kilocycle.app/server/internal/expect"
)

func TestStarterDirectoryIsLargeVariedAndFreeOfDuplicates(t *testing.T) {
	entries, err := ParseDirectoryFile(StarterDirectory)
	expect.NoError(t, err)

	urlHashes, regions := map[string]bool{}, map[string]bool{}
	for _, entry := range entries {
		urlHashes[hashFeedURL(entry.FeedURL)], regions[entry.Region] = true, true
	}
	if len(entries) < 120 || len(urlHashes) != len(entries) || len(regions) < 8 {
		t.Errorf("%d entries, %d distinct URLs, %d regions; expected 120 or more distinct URLs in 8 or more regions",
			len(entries), len(urlHashes), len(regions))
	}
}

func TestParseDirectoryFileReadsAFileSavedOnWindows(t *testing.T) {
	entries, err := ParseDirectoryFile("\ufeff# Heading\r\n\r\nhttps://a.example/feed\tNorth  America # A title\r\n")

	expect.NoError(t, err)
	expect.Equal(t, []DirectoryEntry{{FeedURL: "https://a.example/feed", Region: "North America"}}, entries)
}

func TestParseDirectoryFileNamesTheInvalidLine(t *testing.T) {
	for _, line := range []string{"https://b.example/feed", "Europe https://b.example/feed"} {
		if _, err := ParseDirectoryFile("https://a.example/feed Asia\n" + line); err == nil || !strings.Contains(err.Error(), "line 2") {
			t.Errorf("err = %v for %q, expected it to name line 2", err, line)
		}
	}
}

func TestEntryIsListedOnlyOnceItsFeedHasParsed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.syncDirectory(DirectoryEntry{FeedURL: f.publisher.URL + "/dead", Region: "Europe"}, f.publishEntry("Live", "Europe", ""))

	expect.Equal(t, []string{"Live"}, f.listShowTitles(ShowFilter{}))
}

func TestSyncAppliesANewOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.publishEntry("First", "Europe", ""), f.publishEntry("Second", "Europe", "")
	f.syncDirectory(first, second)

	f.syncDirectory(second, first, second)

	expect.Equal(t, []string{"Second", "First"}, f.listShowTitles(ShowFilter{}))
}

func TestShowThatLeavesTheFileIsUnlistedButKeepsItsEpisodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.publishEntry("Removed", "Europe", "")
	f.syncDirectory(entry)
	show := f.addShow(entry.FeedURL)

	f.syncDirectory()

	expect.Equal(t, nil, f.listShowTitles(ShowFilter{}))
	expect.Equal(t, 1, len(f.listEpisodes(show)))
}

func TestImportedShowsFollowTheFilesAndSurviveASync(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, err := f.service.ImportDirectory(t.Context(), []DirectoryEntry{f.publishEntry("B", "Asia", ""), f.publishEntry("C", "Asia", "")})
	expect.NoError(t, err)

	f.syncDirectory(f.publishEntry("A", "Europe", ""))

	expect.Equal(t, []string{"A", "B", "C"}, f.listShowTitles(ShowFilter{}))
}

func TestImportCountsOnlyNewEntries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	knownEntry, newEntry := f.publishEntry("Known", "Europe", ""), f.publishEntry("New", "Europe", "")
	f.syncDirectory(knownEntry)

	addedCount, err := f.service.ImportDirectory(t.Context(), []DirectoryEntry{knownEntry, newEntry, newEntry})

	expect.NoError(t, err)
	expect.Equal(t, 1, addedCount)
}
