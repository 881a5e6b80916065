package main

import (
	"bytes"
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/httpapi/apigen"
)

// runFeedInspect runs the command in this process, which has no database settings.
func runFeedInspect(t *testing.T, source string) (result apigen.ShowWithEpisodes, err error) {
	t.Helper()
	var output bytes.Buffer
	command := newRootCommand()
	command.SetArgs([]string{"feed", "inspect", source})
	command.SetOut(&output)
	command.SetErr(t.Output())
	if err := command.ExecuteContext(t.Context()); err != nil {
		return result, err
	}
	return result, json.Unmarshal(output.Bytes(), &result)
}

func TestFeedInspectPrintsAFileNewestFirst(t *testing.T) {
	document := feedtest.NewDocument(2)
	slices.Reverse(document.Items)

	result, err := runFeedInspect(t, writeTemporaryFile(t, document.String()))

	if err != nil || result.Show.Title != "Test Show" || len(result.Episodes) != 2 || result.Episodes[0].Title != "Episode 2" {
		t.Errorf("result = %+v, error = %v, expected Test Show with Episode 2 first", result, err)
	}
}

func TestFeedInspectFetchesAURL(t *testing.T) {
	t.Setenv("FETCH_ALLOWED_NETWORKS", "127.0.0.1/32")
	feedURL := feedtest.StartPublisher(t).ServeBody("/feed", feedtest.NewDocument(1).String())

	result, err := runFeedInspect(t, feedURL)

	if err != nil || result.Show.FeedURL != feedURL || len(result.Episodes) != 1 {
		t.Errorf("result = %+v, error = %v, expected one episode from %s", result, err, feedURL)
	}
}

func TestFeedInspectNamesTheCauseOfAFailure(t *testing.T) {
	_, err := runFeedInspect(t, writeTemporaryFile(t, "<html><p>Home"))

	if err == nil || !strings.Contains(err.Error(), "HTML page") {
		t.Errorf("error = %v, expected it to name an HTML page", err)
	}
}
