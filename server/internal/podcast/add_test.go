package podcast

import (
	"context"
	"errors"
	"slices"
	"strings"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/ratelimit"
)

func TestAddedShowIsNeitherListedNorSearchable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	show := f.addShow(f.publish(feedtest.NewDocument(1)))

	categories, err := f.service.ListCategories(t.Context())
	expect.NoError(t, err)
	expect.Equal(t, false, show.IsListed)
	expect.Equal(t, nil, f.listShowTitles(ShowFilter{}))
	expect.Equal(t, nil, f.listShowTitles(ShowFilter{Query: show.Title}))
	expect.Equal(t, 0, len(categories))
}

func TestShowIDCannotBeDerivedFromTheURL(t *testing.T) {
	t.Parallel()
	first, second := newFixture(t), newFixture(t)
	feedURL := first.publish(feedtest.NewDocument(1))

	if id := first.addShow(feedURL).ID; id == second.addShow(feedURL).ID {
		t.Errorf("two servers both gave the feed id=%s", id)
	}
}

func TestAddingAKnownFeedDoesNotContactItsPublisher(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	feedURL := f.publish(feedtest.NewDocument(1))
	show := f.addShow(feedURL)

	expect.Equal(t, show, f.addShow(strings.Replace(feedURL, "http://", "feed://", 1)))
	expect.Equal(t, 1, len(f.publisher.ListRequests(feedPath)))
}

func TestAddingADirectoryEntryBeforeItsFirstCheckListsIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.publishEntry("Pending", "Europe", "")
	expect.NoError(t, f.service.SyncDirectoryFile(t.Context(), []DirectoryEntry{entry}))

	expect.Equal(t, true, f.addShow(entry.FeedURL).IsListed)
}

func TestConcurrentAddsOfOneFeedGiveOneShow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	feedURL := f.publish(feedtest.NewDocument(3))
	shows := make([]Show, 5)

	var group errgroup.Group
	for index := range shows {
		group.Go(func() (err error) {
			shows[index], err = f.service.AddShow(t.Context(), feedURL, clientIP)
			return err
		})
	}
	expect.NoError(t, group.Wait())

	expect.Equal(t, 1, len(slices.Compact(shows)))
	expect.Equal(t, 3, databasetest.CountRows(t, f.db, "episodes"))
}

func TestFailedAddStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.service.AddShow(t.Context(), f.publish(feedtest.NewDocument(0)), clientIP)

	expect.Equal(t, true, errors.Is(err, errNoAudio))
	expect.Equal(t, 0, databasetest.CountRows(t, f.db, "shows"))
}

func TestFeedIsNotParsedWhileEveryParseSlotIsTaken(t *testing.T) {
	t.Parallel()
	downloader := newDownloader(feedtest.NewClient())
	expect.NoError(t, downloader.parseSlots.Acquire(t.Context(), maxConcurrentParseCount))
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	_, err := downloader.parseFeed(ctx, httpclient.Response{Body: []byte(feedtest.NewDocument(1).String())})

	expect.Equal(t, true, errors.Is(err, context.DeadlineExceeded))
}

func TestRateLimitAppliesOnlyToUnknownFeeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	show := f.addShow(f.publish(feedtest.NewDocument(1)))
	databasetest.Exec(t, f.db, "UPDATE rate_limits SET hit_count = ?", addRule.Limit)

	_, err := f.service.AddShow(t.Context(), f.publishEntry("Unknown", "", "").FeedURL, clientIP)

	_, isExceeded := errors.AsType[*ratelimit.ExceededError](err)
	expect.Equal(t, true, isExceeded)
	expect.Equal(t, show, f.addShow(show.FeedURL))
}

func TestRateLimitAdmitsTheLargestOPMLImport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addShow(f.publish(feedtest.NewDocument(1)))
	databasetest.Exec(t, f.db, "UPDATE rate_limits SET hit_count = 1999")

	expect.Equal(t, "Last", f.addShow(f.publishEntry("Last", "", "").FeedURL).Title)
}
