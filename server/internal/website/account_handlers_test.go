package website

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/usersync"
)

func (f *fixture) addShow(title string) podcast.Show {
	f.t.Helper()
	document := feedtest.NewDocument(2)
	document.Title = title
	document.ExtraXML = `<itunes:image href="https://publisher.example/cover.jpg"/>`
	feedURL := feedtest.StartPublisher(f.t).ServeBody("/private-token.xml", document.String())
	show, err := f.services.Podcasts.AddShow(f.t.Context(), feedURL, "192.0.2.1")
	expect.NoError(f.t, err)
	return show
}

func (f *fixture) syncFollows(account auth.Account, isDeleted bool, showIDs ...string) {
	f.t.Helper()
	timestamp := time.Now().UTC().Format(time.RFC3339)
	var follows []any
	for _, showID := range showIDs {
		follows = append(follows, map[string]any{"showId": showID, "followedAt": timestamp, "updatedAt": timestamp, "deleted": isDeleted})
	}
	result, err := f.services.Sync.Sync(f.t.Context(), account.ID, usersync.Request{Records: map[usersync.RecordType][]any{usersync.Follows: follows}})
	if err != nil || len(result.Rejected) > 0 {
		f.t.Fatalf("sync follows: error = %v, rejected = %v", err, result.Rejected)
	}
}

func (f *fixture) followShows(account auth.Account, showIDs ...string) {
	f.t.Helper()
	f.syncFollows(account, false, showIDs...)
}

func buildDeletionForm(account auth.Account, confirmation string) url.Values {
	return url.Values{"accountId": {account.ID.String()}, "confirmation": {confirmation}}
}

func TestAccountPageListsAFollowWithItsLatestEpisode(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.followShows(b.signIn(testEmail), b.addShow("Slow Tides").ID)

	b.openPage(accountPath).expectText(">ST<", "Slow Tides", `href="/episode/`, feedtest.NewItem(2).Title)
}

func TestAccountPageHasNoURLOfAPublisher(t *testing.T) {
	b := newFixture(t).newBrowser()
	show := b.addShow("Slow Tides")
	b.followShows(b.signIn(testEmail), show.ID)

	b.openPage(accountPath).expectText("Slow Tides").expectNoText(show.ArtworkURL, show.FeedURL, "<img")
}

func TestHTMLInAShowTitleStaysText(t *testing.T) {
	b := newFixture(t).newBrowser()
	show := b.addShow("Slow Tides")
	databasetest.Exec(t, b.db, "UPDATE shows SET title = '<i>Slow</i> Tides'")
	b.followShows(b.signIn(testEmail), show.ID)

	b.openPage(accountPath).expectText("&lt;i&gt;Slow&lt;/i&gt; Tides")
}

func TestAccountPageOmitsAnUnfollowedShow(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.syncFollows(b.signIn(testEmail), true, b.addShow("Slow Tides").ID)

	b.openPage(accountPath).expectText("No shows yet").expectNoText("Slow Tides")
}

func TestAccountPageOmitsTheFollowsOfAnotherAccount(t *testing.T) {
	f := newFixture(t)
	f.followShows(f.newBrowser().signIn(otherEmail), f.addShow("Slow Tides").ID)
	b := f.newBrowser()
	b.signIn(testEmail)

	b.openPage(accountPath).expectText("No shows yet").expectNoText("Slow Tides")
}

func TestFollowOfAnUnknownShowIsLabelled(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.followShows(b.signIn(testEmail), "unknown")

	b.openPage(accountPath).expectText("This show is no longer available")
}

func TestFollowsArePaged(t *testing.T) {
	b := newFixture(t).newBrowser()
	account := b.signIn(testEmail)
	showIDs := make([]string, followsPerPage+1)
	for index := range showIDs {
		showIDs[index] = fmt.Sprintf("show-%d", index)
	}
	b.followShows(account, showIDs...)

	for _, query := range []string{"", "?page=-1", "?page=first"} {
		b.openPage(accountPath + query).expectText(`href="?page=2" rel="next"`).expectNoText(`rel="prev"`)
	}
	for _, query := range []string{"?page=2", "?page=99"} {
		b.openPage(accountPath + query).expectText(`href="?page=1" rel="prev"`).expectNoText(`rel="next"`)
	}
}

func TestInitialsSkipPunctuationAndEmoji(t *testing.T) {
	for title, expected := range map[string]string{"the long view": "TL", "Frequenz": "F", "🎧 “Écoute” – 99%": "É9", "深夜 ラジオ": "深ラ", "": ""} {
		if actual := getInitials(title); actual != expected {
			t.Errorf("getInitials(%q) = %q, expected %q", title, actual, expected)
		}
	}
}

func TestDeletionErasesTheAccountAndItsRecords(t *testing.T) {
	b := newFixture(t).newBrowser()
	account := b.signIn(testEmail)
	b.followShows(account, "show")

	b.submitForm(deletionPath, buildDeletionForm(account, "DELETE")).expectPath(accountDeletedPath)

	for _, tableName := range []string{"accounts", "sessions", "sync_records", "email_links"} {
		b.expectRowCount(tableName, 0)
	}
}

func TestDeletionSignsOtherBrowsersOut(t *testing.T) {
	f := newFixture(t)
	b, otherBrowser := f.newBrowser(), f.newBrowser()
	otherBrowser.signIn(testEmail)

	b.submitForm(deletionPath, buildDeletionForm(b.signIn(testEmail), "DELETE"))

	otherBrowser.expectSignedOut()
}

func TestDeletionNeedsTheConfirmationWord(t *testing.T) {
	b := newFixture(t).newBrowser()
	account := b.signIn(testEmail)

	for _, confirmation := range []string{"", "delete", "DELETE ME"} {
		b.submitForm(deletionPath, buildDeletionForm(account, confirmation)).expectStatus(http.StatusBadRequest).expectText("Nothing was deleted.")
	}

	b.expectRowCount("accounts", 1)
}

func TestDeletionNeedsASession(t *testing.T) {
	f := newFixture(t)
	account := f.newBrowser().signIn(testEmail)

	f.newBrowser().submitForm(deletionPath, buildDeletionForm(account, "DELETE")).expectPath(signInPath)

	f.expectRowCount("accounts", 1)
}

func TestDeletionFormOfAnEarlierSignInDeletesNothing(t *testing.T) {
	b := newFixture(t).newBrowser()
	form := buildDeletionForm(b.signIn(testEmail), "DELETE")
	b.signIn(otherEmail)

	b.submitForm(deletionPath, form).expectStatus(http.StatusConflict).expectText(otherEmail, "nothing was deleted")

	b.expectRowCount("accounts", 2)
}

func TestSignedInVisitorIsNotToldThatTheAccountIsDeleted(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.signIn(testEmail)

	b.openPage(accountDeletedPath).expectPath(accountPath)
}
