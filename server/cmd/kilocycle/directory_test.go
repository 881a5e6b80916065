package main

import (
	"strings"
	"testing"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/feed/feedtest"
)

func writeOPMLFile(t *testing.T, addresses ...string) string {
	t.Helper()
	outlines := `<outline xmlUrl="` + strings.Join(addresses, `"/><outline xmlUrl="`) + `"/>`
	return writeTemporaryFile(t, "<opml><body>"+outlines+"</body></opml>")
}

func TestDirectoryImportListsAFeedUnderItsRegion(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	feedURL := feedtest.StartPublisher(t).ServeBody("/feed", feedtest.NewDocument(1).String())

	output, err := r.runCommand("directory", "import", "--region", "Oceania", writeOPMLFile(t, feedURL, feedURL))

	if err != nil || !strings.HasPrefix(output, "Feeds added: 1. Already in the directory: 1.") {
		t.Fatalf("error = %v, output = %q", err, output)
	}
	if show := r.waitForListedShow("region=Oceania"); show.FeedURL != feedURL {
		t.Errorf("show = %+v, expected the feed at %s", show, feedURL)
	}
}

func TestDirectoryImportOfAnInvalidAddressNamesItAndChangesNothing(t *testing.T) {
	d := newTestDeployment(t)

	output, err := d.runCommand("directory", "import", writeOPMLFile(t, "https://a.example/feed", "nonsense"))

	if showCount := databasetest.CountRows(t, d.db, "shows"); err == nil || !strings.Contains(output, `"nonsense"`) || showCount != 0 {
		t.Errorf("error = %v, output = %q, %d shows; expected a failure that names the address, and no show", err, output, showCount)
	}
}
