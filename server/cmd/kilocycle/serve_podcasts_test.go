package main

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/httpapi/apigen"
)

func writeTemporaryFile(tb testing.TB, content string) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), "input")
	if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
		tb.Fatal(err)
	}
	return path
}

func buildAddShowCall(feedURL string) call {
	return call{route: "POST /shows", body: fmt.Sprintf(`{"feedUrl":%q}`, feedURL)}
}

func buildLatestEpisodesCall(episodesPerShow int, showIDs ...string) call {
	body := fmt.Sprintf(`{"episodesPerShow":%d,"showIds":["%s"]}`, episodesPerShow, strings.Join(showIDs, `","`))
	return call{route: "POST /shows/latest-episodes", body: body}
}

func (r *replica) addShow(document feedtest.Document) apigen.Show {
	r.tb.Helper()
	return fetchJSON[apigen.Show](r, buildAddShowCall(feedtest.StartPublisher(r.tb).ServeBody("/", document.String())))
}

func (r *replica) waitForListedShow(query string) apigen.Show {
	r.tb.Helper()
	var shows []apigen.Show
	expect.WaitUntil(r.tb, "a show is listed", func() bool {
		shows = fetchJSON[apigen.ShowPage](r, call{route: "GET /shows?" + query}).Shows
		return len(shows) > 0
	})
	return shows[0]
}

func TestDirectoryFileLeadsToPagedEpisodes(t *testing.T) {
	d := newTestDeployment(t)
	feedURL := feedtest.StartPublisher(t).ServeBody("/", feedtest.NewDocument(51).String())
	d.environment["PODCAST_DIRECTORY_FILE"] = writeTemporaryFile(t, feedURL+" UK & Ireland\n")
	r := d.startReplica()
	show := r.waitForListedShow("region=UK+%26+Ireland&category=Other&query=t%C3%A9st")

	firstPage := fetchJSON[apigen.EpisodePage](r, call{route: "GET /shows/" + show.ID + "/episodes"})
	lastPage := fetchJSON[apigen.EpisodePage](r, call{route: "GET /shows/" + show.ID + "/episodes?cursor=" + *firstPage.NextCursor})

	if len(firstPage.Episodes) != 50 || len(lastPage.Episodes) != 1 || lastPage.NextCursor != nil {
		t.Errorf("first page has %d episodes, last page = %+v; expected 50, then 1 and no cursor", len(firstPage.Episodes), lastPage)
	}
}

func TestServeRefusesAnInvalidDirectoryFile(t *testing.T) {
	d := newTestDeployment(t)
	d.environment["PODCAST_DIRECTORY_FILE"] = writeTemporaryFile(t, "# Comment\nnonsense\n")

	if output, err := d.runCommand("serve"); err == nil || !strings.Contains(output, "line 2") {
		t.Errorf("error = %v, output = %q, expected a failure that names line 2", err, output)
	}
}

func TestEmptyDirectoryHasEmptyListsAndNoExternalSearch(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	r.expectBodyContains(r.send(call{route: "GET /shows"}, http.StatusOK), `"shows":[]`)
	r.expectBodyContains(r.send(call{route: "GET /directory/facets"}, http.StatusOK), `{"categories":[],"regions":[]}`)
	r.expectBodyContains(r.send(call{route: "GET /directory/search?query=sea"}, http.StatusOK), `{"isEnabled":false,"shows":[]}`)
}

func TestEpisodeHasSanitizedNotesAndChapters(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	document := feedtest.NewDocument(1)
	document.Items[0].ExtraXML = `
		<description><![CDATA[<p onclick="x()">See <a href="https://example.com">this</a><script>x()</script></p>]]></description>
		<psc:chapters><psc:chapter start="1:30" title="Intro"/></psc:chapters>`
	episodeID := fetchJSON[apigen.EpisodePage](r, call{route: "GET /shows/" + r.addShow(document).ID + "/episodes"}).Episodes[0].ID

	actual := r.send(call{route: "GET /episodes/" + episodeID}, http.StatusOK)

	r.expectBodyContains(actual, `"notes":[{"kind":"paragraph","spans":[{"text":"See "},{"text":"this","url":"https://example.com"}]}]`)
	r.expectBodyContains(actual, `"chapters":[{"startSec":90,"title":"Intro"}]`)
}

func TestLatestEpisodesKeepTheRequestedOrderAndNameUnknownIDs(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	first, second := r.addShow(feedtest.NewDocument(1)), r.addShow(feedtest.NewDocument(2))

	actual := fetchJSON[apigen.LatestEpisodes](r, buildLatestEpisodesCall(0, second.ID, "gone", first.ID, second.ID))

	expected := apigen.LatestEpisodes{
		Shows:          []apigen.ShowWithEpisodes{{Show: second, Episodes: []apigen.Episode{}}, {Show: first, Episodes: []apigen.Episode{}}},
		UnknownShowIds: []string{"gone"},
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

func TestPodcastRoutesRefuseUnknownIDsAndInvalidInput(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	for _, path := range []string{"/shows/gone", "/shows/gone/episodes", "/episodes/gone"} {
		r.expectFailure(call{route: "GET " + path}, http.StatusNotFound, "not_found")
	}
	for _, path := range []string{"/shows?cursor=x", "/shows?limit=101", "/shows?region=%00"} {
		r.expectFailure(call{route: "GET " + path}, http.StatusBadRequest, "invalid_request")
	}
	r.expectFailure(buildLatestEpisodesCall(1, make([]string, 1001)...), http.StatusBadRequest, "invalid_request")
	r.expectFailure(buildAddShowCall("radiolab"), http.StatusBadRequest, "feed_url_invalid")
}

func TestAddShowNamesEachFaultOfAFeed(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	publisher := feedtest.StartPublisher(t)
	urlByCode := map[string]string{
		"feed_unreachable":   publisher.ServeStatus("/down", http.StatusBadGateway),
		"feed_not_found":     publisher.ServeStatus("/gone", http.StatusGone),
		"feed_access_denied": publisher.ServeStatus("/members", http.StatusUnauthorized),
		"feed_is_web_page":   publisher.ServeBody("/page", "<!doctype html><p>Home"),
		"feed_malformed":     publisher.ServeBody("/cut", "<rss><channel><title>"),
		"feed_has_no_audio":  publisher.ServeBody("/blog", feedtest.NewDocument(0).String()),
		"feed_too_large": publisher.Handle("/large", func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Content-Length", "100000000")
		}),
	}

	for code, feedURL := range urlByCode {
		r.expectFailure(buildAddShowCall(feedURL), http.StatusUnprocessableEntity, code)
	}
}

func TestAddShowDoesNotReachLoopbackByDefault(t *testing.T) {
	d := newTestDeployment(t)
	delete(d.environment, "FETCH_ALLOWED_NETWORKS")
	publisher := feedtest.StartPublisher(t)
	feedURL := publisher.ServeBody("/", feedtest.NewDocument(1).String())

	d.startReplica().expectFailure(buildAddShowCall(feedURL), http.StatusUnprocessableEntity, "feed_unreachable")

	if requestCount := len(publisher.ListRequests("/")); requestCount != 0 {
		t.Errorf("the publisher received %d requests, expected none", requestCount)
	}
}

func TestAddedFeedURLIsNeverLogged(t *testing.T) {
	d := newTestDeployment(t)
	d.environment["LOG_LEVEL"], d.environment["PODCAST_REFRESH_INTERVAL"] = "debug", "1s"
	r := d.startReplica()
	publisher := feedtest.StartPublisher(t)
	show := fetchJSON[apigen.Show](r, buildAddShowCall(publisher.ServeBody("/secret", feedtest.NewDocument(1).String())))
	publisher.ServeStatus("/secret", http.StatusForbidden)

	expect.WaitUntil(t, "a refresh fails", func() bool { return strings.Contains(r.log.String(), "feed check failed") })

	if log := r.log.String(); strings.Contains(log, "secret") || strings.Contains(log, show.ID) {
		t.Error("the log contains the feed URL or the show id")
	}
}

func TestFailingProviderIsABadGateway(t *testing.T) {
	d := newTestDeployment(t)
	d.environment["PODCAST_SEARCH_URL"] = feedtest.StartPublisher(t).ServeBody("/search", "<html>")

	d.startReplica().expectFailure(call{route: "GET /directory/search?query=sea"}, http.StatusBadGateway, "directory_unavailable")
}

// BenchmarkPodcastRoutes times whole requests to a server process that holds 1,000 shows of 50 episodes.
func BenchmarkPodcastRoutes(b *testing.B) {
	d := newDeployment(b, databasetest.Create(b))
	d.environment["REQUESTS_PER_IP_PER_MINUTE"] = "10000000"
	r := d.startReplica()
	document := feedtest.NewDocument(50)
	for index := range document.Items {
		document.Items[index].ExtraXML = "<description>" + strings.Repeat("Some words of the notes. ", 40) + "</description>"
	}
	feedURL := feedtest.StartPublisher(b).ServeBody("/", document.String())
	showIDs := make([]string, 1000)
	for index := range showIDs {
		showIDs[index] = fetchJSON[apigen.Show](r, buildAddShowCall(fmt.Sprintf("%s?copy=%d", feedURL, index))).ID
	}
	databasetest.Exec(b, d.db, "VACUUM ANALYZE")
	episodesCall := call{route: "GET /shows/" + showIDs[0] + "/episodes"}

	callByName := map[string]call{
		"page of 50 episodes":      episodesCall,
		"one episode":              {route: "GET /episodes/" + fetchJSON[apigen.EpisodePage](r, episodesCall).Episodes[0].ID},
		"latest 3 of 50 shows":     buildLatestEpisodesCall(3, showIDs[:50]...),
		"latest 10 of 1,000 shows": buildLatestEpisodesCall(10, showIDs...),
	}
	for name, request := range callByName {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				if actual, err := r.trySend(request); err != nil || actual.status != http.StatusOK {
					b.Fatalf("status = %d, error = %v", actual.status, err)
				}
			}
		})
	}
}
