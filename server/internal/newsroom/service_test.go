package newsroom

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/riverqueue/river/rivertype"
	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/newsroom/newsroomtest"
)

func TestAStoryHasTheScriptTheFeedsCreditAndTheMeasuredDuration(t *testing.T) {
	f := newFixture(t)

	actual := f.generateStories(testNow)[0]

	article := f.articles[0]
	expect.Equal(t, brief.Story{
		ID: "2026-03-15-1", EditionDate: brief.GetEditionDate(testNow), Order: 1,
		Headline: article.Title, SummaryText: newsroomtest.ScriptPrefix + article.Text,
		SourceName: "Harbour Wire", SourceURL: article.URL, DurationSec: 63, HasAudio: true,
		Reports: []brief.Report{{URL: article.URL, Title: article.Title, Excerpt: article.Text}},
	}, actual)
}

func TestAnEditionHasAtMostEightStories(t *testing.T) {
	f := newFixture(t)
	f.serveArticles(newsroomtest.NewArticles(1, 20, testNow))

	expect.Equal(t, 8, len(f.generateStories(testNow)))
}

func TestAFragmentNamesTheSource(t *testing.T) {
	f := newFixture(t)
	f.config.FeedURLs[0] += "#Harbour%2C Daily"

	expect.Equal(t, "Harbour, Daily", f.generateStories(testNow)[0].SourceName)
}

func TestAnUnreachableSourceIsSkipped(t *testing.T) {
	f := newFixture(t)
	f.config.FeedURLs = append(f.config.FeedURLs,
		f.server.ServeStatus("/down.xml", http.StatusServiceUnavailable), f.server.ServeBody("/page", "<!doctype html><p>Moved"))

	expect.Equal(t, 6, len(f.generateStories(testNow)))
}

func TestAHeadlineWithHTMLStaysText(t *testing.T) {
	f := newFixture(t)
	f.articles[0].Title = `<b>Rates</b> rise<script>alert(1)</script> &amp; fall`
	f.articles[1].Title = `Why <img> needs alt when a < b`
	f.serveArticles(f.articles)

	expect.Equal(t, []string{"Rates rise & fall", "Why <img> needs alt when a < b"}, listHeadlines(f.generateStories(testNow))[:2])
}

func TestFourStoriesPublishNothingAndCostNoRequest(t *testing.T) {
	f := newFixture(t)
	f.serveArticles(f.articles[:4])

	_, _, err := f.newService().EnsureEdition(t.Context(), testNow)

	if !errors.Is(err, ErrTooFewStories) || f.countEditions() != 0 || len(f.server.ListRequests(newsroomtest.ChatPath)) != 0 {
		t.Errorf("error = %v, expected ErrTooFewStories without an edition or a chat request", err)
	}
}

func TestTwoReplicasMakeOneEdition(t *testing.T) {
	f := newFixture(t)

	var group errgroup.Group
	for _, service := range []*Service{f.newService(), f.newService()} {
		group.Go(func() error {
			_, _, err := service.EnsureEdition(t.Context(), testNow)
			return err
		})
	}

	if err := group.Wait(); err != nil {
		t.Fatal(err)
	}
	expect.Equal(t, 1, f.countEditions())
	expect.Equal(t, 6, len(f.server.ListRequests(newsroomtest.ChatPath)))
}

func TestAShutdownDuringGenerationPublishesNoDegradedEdition(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	f.server.Handle(newsroomtest.SpeechPath, func(http.ResponseWriter, *http.Request) { cancel() })

	_, _, err := f.newService().EnsureEdition(ctx, testNow)

	if err == nil || f.countEditions() != 0 {
		t.Errorf("error = %v with edition_count=%d, expected an error and none", err, f.countEditions())
	}
}

func TestAnotherReportOfYesterdaysEventIsLeftOut(t *testing.T) {
	f := newFixture(t)
	f.generateStories(testNow)
	laterReport := f.articles[0]
	laterReport.URL, laterReport.Title = "https://other.example/1", "Update on Event1"
	f.serveArticles(append(newsroomtest.NewArticles(11, 5, testNow), laterReport))

	actual := listHeadlines(f.generateStories(testNow.AddDate(0, 0, 1)))

	expect.Equal(t, []string{"Event11", "Event12", "Event13", "Event14", "Event15"}, actual)
}

func TestAnArticleOfAnyEarlierEditionIsLeftOut(t *testing.T) {
	f := newFixture(t)
	f.generateStories(testNow)
	f.serveArticles(slices.Concat(f.articles, newsroomtest.NewArticles(11, 5, testNow)))

	actual := listHeadlines(f.generateStories(testNow.AddDate(0, 0, 2)))

	expect.Equal(t, []string{"Event11", "Event12", "Event13", "Event14", "Event15"}, actual)
}

func TestTheCheckPublishesFromThePublishTime(t *testing.T) {
	for name, test := range map[string]struct {
		offset        time.Duration
		expectedCount int
	}{
		"an hour before":          {-time.Hour, 0},
		"on time":                 {0, 1},
		"after a restart at 5:00": {3 * time.Minute, 1},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			if err := f.newService().publishIfDue(t.Context(), testNow.Add(test.offset)); err != nil {
				t.Fatal(err)
			}

			expect.Equal(t, test.expectedCount, f.countEditions())
		})
	}
}

func TestTheLastCheckBeforeThePublishTimeWaitsForIt(t *testing.T) {
	f := newFixture(t)

	err := f.newService().publishIfDue(t.Context(), testNow.Add(-2*time.Minute))

	if snooze, isSnooze := errors.AsType[*rivertype.JobSnoozeError](err); !isSnooze || snooze.Duration != 2*time.Minute {
		t.Errorf("error = %v, expected a snooze of 2m", err)
	}
}

func TestTheNextCheckPublishesAPostponedEdition(t *testing.T) {
	f := newFixture(t)
	service := f.newService()
	f.serveArticles(f.articles[:4])
	if err := service.publishIfDue(t.Context(), testNow); err != nil || f.countEditions() != 0 {
		t.Fatalf("error = %v, expected a postponed edition", err)
	}

	f.serveArticles(f.articles[:5])
	err := service.publishIfDue(t.Context(), testNow.Add(checkInterval))

	if err != nil || f.countEditions() != 1 {
		t.Errorf("error = %v with edition_count=%d, expected one edition", err, f.countEditions())
	}
}
