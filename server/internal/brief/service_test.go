package brief_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/database/databasetest"
)

var (
	testDate        = time.Date(2026, time.March, 15, 0, 0, 0, 0, time.UTC)
	testGeneratedAt = testDate.Add(5 * time.Hour)
)

func newService(t *testing.T) *brief.Service {
	t.Helper()
	t.Parallel()
	return brief.NewService(databasetest.Open(t))
}

func publishEdition(t *testing.T, service *brief.Service, generatedAt time.Time, stories ...brief.Story) {
	t.Helper()
	if err := service.Publish(t.Context(), generatedAt, stories); err != nil {
		t.Fatal(err)
	}
}

func listDates(t *testing.T, service *brief.Service) []time.Time {
	t.Helper()
	dates, err := service.ListEditionDates(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	return dates
}

func TestGetEditionReturnsTheStoriesInOrderWithoutAudio(t *testing.T) {
	service := newService(t)
	reports := []brief.Report{{URL: "https://wire.example/1", Title: "First", Excerpt: "Text"}}
	publishEdition(t, service, testGeneratedAt,
		brief.Story{Headline: "First", Reports: reports, Audio: []byte("mp3")}, brief.Story{Headline: "Second"})

	actual, err := service.GetEdition(t.Context(), testDate)

	expected := brief.Edition{Date: testDate, GeneratedAt: testGeneratedAt, Stories: []brief.Story{
		{ID: "2026-03-15-1", EditionDate: testDate, Order: 1, Headline: "First", Reports: reports, HasAudio: true},
		{ID: "2026-03-15-2", EditionDate: testDate, Order: 2, Headline: "Second", Reports: []brief.Report{}},
	}}
	if difference := cmp.Diff(expected, actual); err != nil || difference != "" {
		t.Errorf("error %v, edition (-expected +actual):\n%s", err, difference)
	}
}

func TestPublishDatesAnEditionInUTC(t *testing.T) {
	service := newService(t)

	publishEdition(t, service, testGeneratedAt.In(time.FixedZone("Honolulu", -10*3600)), brief.Story{})

	if difference := cmp.Diff([]time.Time{testDate}, listDates(t, service)); difference != "" {
		t.Errorf("dates (-expected +actual):\n%s", difference)
	}
}

func TestPublishKeepsTheFirstEditionOfADate(t *testing.T) {
	service := newService(t)
	publishEdition(t, service, testGeneratedAt, brief.Story{Headline: "First"})

	err := service.Publish(t.Context(), testGeneratedAt.Add(time.Hour), []brief.Story{{Headline: "Second"}})

	edition, _ := service.GetEdition(t.Context(), testDate)
	if !errors.Is(err, brief.ErrEditionExists) || edition.Stories[0].Headline != "First" {
		t.Errorf("error = %v with stories %+v, expected ErrEditionExists and the first edition", err, edition.Stories)
	}
}

func TestGetEditionDoesNotCacheAMiss(t *testing.T) {
	service := newService(t)
	if _, err := service.GetEdition(t.Context(), testDate); !errors.Is(err, brief.ErrNotFound) {
		t.Fatalf("error = %v, expected ErrNotFound", err)
	}

	publishEdition(t, service, testGeneratedAt, brief.Story{})

	if _, err := service.GetEdition(t.Context(), testDate); err != nil {
		t.Error(err)
	}
}

func TestGetEditionAnswersARepeatedCallFromTheCache(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	service := brief.NewService(db)
	publishEdition(t, service, testGeneratedAt, brief.Story{})
	if _, err := service.GetEdition(t.Context(), testDate); err != nil {
		t.Fatal(err)
	}

	databasetest.Exec(t, db, "DELETE FROM brief_editions")

	if _, err := service.GetEdition(t.Context(), testDate); err != nil {
		t.Error(err)
	}
}

func TestGetStoryAudioReportsAStoryWithoutAudio(t *testing.T) {
	service := newService(t)
	publishEdition(t, service, testGeneratedAt, brief.Story{})

	if _, err := service.GetStoryAudio(t.Context(), "2026-03-15-1"); !errors.Is(err, brief.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}

func TestDeleteExpiredKeepsThirtyDays(t *testing.T) {
	service := newService(t)
	today := brief.GetEditionDate(time.Now())
	for _, ageDayCount := range []int{31, 29, 0} {
		publishEdition(t, service, today.AddDate(0, 0, -ageDayCount), brief.Story{})
	}

	if err := service.DeleteExpired(t.Context()); err != nil {
		t.Fatal(err)
	}

	if difference := cmp.Diff([]time.Time{today, today.AddDate(0, 0, -29)}, listDates(t, service)); difference != "" {
		t.Errorf("dates (-expected +actual):\n%s", difference)
	}
}
