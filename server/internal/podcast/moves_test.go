package podcast

import (
	"net/http"
	"strings"
	"testing"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
)

func newMovedDocument(itemCount int, newFeedURL string) feedtest.Document {
	document := feedtest.NewDocument(itemCount)
	document.ExtraXML = "<itunes:new-feed-url>" + newFeedURL + "</itunes:new-feed-url>"
	return document
}

func TestRefreshStoresARelativePermanentRedirect(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	newURL := f.publisher.ServeBody("/new.xml", feedtest.NewDocument(1).String())
	f.publisher.ServeRedirect(feedPath, http.StatusMovedPermanently, "new.xml")

	expect.Equal(t, newURL, f.refreshShow(show).FeedURL)
}

func TestRefreshDoesNotStoreATemporaryRedirect(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publisher.ServeRedirect(feedPath, http.StatusFound, f.publisher.ServeBody("/cdn.xml", feedtest.NewDocument(2).String()))

	refreshedShow := f.refreshShow(show)

	expect.Equal(t, show.FeedURL, refreshedShow.FeedURL)
	expect.Equal(t, 2, refreshedShow.EpisodeCount)
}

func TestRefreshDoesNotStoreARedirectToAWebPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	f.publisher.ServeRedirect(feedPath, http.StatusMovedPermanently, f.publisher.ServeBody("/home", "<html></html>"))

	expect.Equal(t, show, f.refreshShow(show))
}

func TestRefreshFollowsNewFeedURLAndKeepsTheIDs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	episodesBefore := f.listEpisodes(show)
	newURL := f.publisher.ServeBody("/new.xml", feedtest.NewDocument(2).String())
	f.publish(newMovedDocument(0, newURL))

	expect.Equal(t, newURL, f.refreshShow(show).FeedURL)
	expect.Equal(t, episodesBefore, f.listEpisodes(show)[1:])
}

func TestAddShowFindsAMovedShowUnderBothURLs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	oldURL := f.publish(feedtest.NewDocument(1))
	show := f.addShow(oldURL)
	newURL := f.publisher.ServeBody("/new.xml", feedtest.NewDocument(1).String())
	f.publish(newMovedDocument(1, newURL))
	f.refreshShow(show)

	expect.Equal(t, []string{show.ID, show.ID}, []string{f.addShow(oldURL).ID, f.addShow(newURL).ID})
}

func TestAddShowFindsAKnownShowBehindAnOldURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))

	expect.Equal(t, show, f.addShow(f.publisher.ServeRedirect("/old.xml", http.StatusMovedPermanently, feedPath)))
}

func TestNewFeedURLIsIgnoredWhenItLeadsNowhere(t *testing.T) {
	t.Parallel()
	defineTargetByName := map[string]func(f *fixture) string{
		"dead URL":        func(f *fixture) string { return f.publisher.URL + "/missing.xml" },
		"empty feed":      func(f *fixture) string { return f.publisher.ServeBody("/b", feedtest.NewDocument(0).String()) },
		"redirect back":   func(f *fixture) string { return f.publisher.ServeRedirect("/b", http.StatusMovedPermanently, feedPath) },
		"feed that loops": func(f *fixture) string { return f.publisher.ServeBody("/b", newMovedDocument(2, feedPath).String()) },
	}
	for name, defineTarget := range defineTargetByName {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			feedURL := f.publish(newMovedDocument(1, defineTarget(f)))

			show := f.addShow(feedURL)

			expect.Equal(t, feedURL, show.FeedURL)
			expect.Equal(t, 1, show.EpisodeCount)
		})
	}
}

func TestNewFeedURLThatNamesTheFeedItselfCostsNoRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	selfURL := strings.Replace(f.publisher.URL, "http:", "HTTP:", 1) + feedPath + "#self"

	f.addShow(f.publish(newMovedDocument(1, selfURL)))

	expect.Equal(t, 1, len(f.publisher.ListRequests(feedPath)))
}

func TestPrivateFeedDoesNotMoveToItsURLWithoutTheToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	publicURL := f.publish(newMovedDocument(1, feedPath))
	for _, privateURL := range []string{publicURL + "?token=secret", strings.Replace(publicURL, "//", "//user:secret@", 1)} {
		expect.Equal(t, privateURL, f.addShow(privateURL).FeedURL)
	}
}

func TestRefreshStoresARedirectThatIsNotUTF8(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	newURL := f.publisher.ServeBody("/new.xml", feedtest.NewDocument(1).String())
	f.publisher.ServeRedirect(feedPath, http.StatusMovedPermanently, newURL+"?show=caf\xe9 talk")

	expect.Equal(t, newURL+"?show=caf%E9%20talk", f.refreshShow(show).FeedURL)
}

func TestFeedThatMovesOntoAnotherShowIsListedOnceAndBothIDsResolve(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	oldEntry := DirectoryEntry{FeedURL: f.publish(feedtest.NewDocument(1)), Region: "Europe"}
	f.syncDirectory(oldEntry)
	oldShow := f.addShow(oldEntry.FeedURL)
	newShow := f.addShow(f.publisher.ServeBody("/new.xml", feedtest.NewDocument(2).String()))
	f.publisher.ServeRedirect(feedPath, http.StatusMovedPermanently, "/new.xml")

	oldShow = f.refreshShow(oldShow)
	f.syncDirectory(oldEntry)

	expect.Equal(t, []string{newShow.ID}, queryColumn[string](f, "SELECT id FROM shows WHERE is_listed AND region = 'Europe'"))
	expect.Equal(t, 2, oldShow.EpisodeCount)
}

func TestHashFeedURL(t *testing.T) {
	const feedURL = "https://example.com/feed?token=a"
	isSameByURL := map[string]bool{
		"http://EXAMPLE.com:80/feed?token=a":    true,
		"https://example.com/feed?token=b":      false,
		"https://example.com/feed":              false,
		"https://example.com/Feed?token=a":      false,
		"https://user@example.com/feed?token=a": false,
	}
	for otherURL, expected := range isSameByURL {
		if actual := hashFeedURL(otherURL) == hashFeedURL(feedURL); actual != expected {
			t.Errorf("hash of %s equals hash of %s: %t, expected %t", otherURL, feedURL, actual, expected)
		}
	}
}

// addListedShowWithAlias returns a listed show, and a URL that redirected to it when it was added.
func (f *fixture) addListedShowWithAlias() (show Show, aliasURL string) {
	entry := f.publishEntry("Popular", "Europe", "")
	f.syncDirectory(entry)
	aliasURL = f.publisher.ServeRedirect("/alias.xml", http.StatusMovedPermanently, entry.FeedURL)
	return f.addShow(aliasURL), aliasURL
}

func TestFeedServedAtAnAliasDoesNotReplaceTheShow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show, aliasURL := f.addListedShowWithAlias()
	f.publisher.ServeBody("/alias.xml", feedtest.NewDocument(3).String())

	expect.Equal(t, show, f.addShow(f.publisher.ServeRedirect(feedPath, http.StatusMovedPermanently, aliasURL)))
}

func TestMoveThroughAnAliasDoesNotTakeTheDirectoryEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, aliasURL := f.addListedShowWithAlias()
	movingShow := f.addShow(f.publish(feedtest.NewDocument(1)))
	targetShow := f.addShow(f.publishEntry("Target", "", "").FeedURL)
	f.publish(newMovedDocument(1, aliasURL))
	f.publisher.ServeBody("/alias.xml", newMovedDocument(1, targetShow.FeedURL).String())

	f.refreshShow(movingShow)

	expect.Equal(t, []string{"Popular"}, f.listShowTitles(ShowFilter{}))
}

func TestAddThroughAKnownShowDoesNotGiveItTheFinalURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	intermediateShow := f.addShow(f.publish(feedtest.NewDocument(1)))
	finalURL := f.publishEntry("Final", "", "").FeedURL
	f.publish(newMovedDocument(1, finalURL))

	f.addShow(f.publisher.ServeBody("/start.xml", newMovedDocument(1, intermediateShow.FeedURL).String()))

	expect.Equal(t, finalURL, f.addShow(finalURL).FeedURL)
}
