package website

import (
	"net/http"
	"testing"
	"time"

	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/expect"
)

var testGeneratedAt = time.Date(2026, time.March, 15, 5, 0, 0, 0, time.UTC)

func newStory(headline string) brief.Story {
	return brief.Story{
		Headline:    headline,
		SummaryText: "First paragraph.\n\nSecond paragraph.",
		SourceName:  "Harbour Wire",
		SourceURL:   "https://wire.example/article",
		DurationSec: 62,
		Audio:       []byte("mp3"),
	}
}

func (f *fixture) publishEdition(dayOffset int, stories ...brief.Story) {
	f.t.Helper()
	expect.NoError(f.t, f.services.Briefs.Publish(f.t.Context(), testGeneratedAt.AddDate(0, 0, dayOffset), stories))
}

func TestEditionShowsEachStoryWithAudioTextAndCredit(t *testing.T) {
	f := newFixture(t)
	f.publishEdition(0, newStory("Night trains return"), newStory("Wheat prices ease"))

	f.newBrowser().openPage("/editions/2026-03-15").expectStatus(http.StatusOK).expectText(
		"Sunday", "15 March", "2 stories · 2 min",
		`data-audio-path="/brief/stories/2026-03-15-1/audio.mp3"`, "Night trains return</h2>", "1:02",
		">First paragraph.</p>", ">Second paragraph.</p>", `href="https://wire.example/article"`, "Harbour Wire",
		"Wheat prices ease</h2>")
}

func TestHomePageShowsTheLatestEdition(t *testing.T) {
	f := newFixture(t)
	f.publishEdition(0, newStory("Newer"))
	f.publishEdition(-1, newStory("Older"))

	f.newBrowser().openPage("/").expectText("Newer</h2>").expectNoText("Older</h2>")
}

func TestHomePageLabelsAnEditionFromBeforeToday(t *testing.T) {
	f := newFixture(t)
	f.publishEdition(0, newStory("Night trains return"))

	f.newBrowser().openPage("/").expectText("isn’t out yet. This is the latest edition.")
}

func TestEveryViewOfAnEditionSaysThatAIHelped(t *testing.T) {
	f := newFixture(t)
	f.publishEdition(0, newStory("Night trains return"))

	for _, path := range []string{"/", "/editions", "/editions/2026-03-15"} {
		f.newBrowser().openPage(path).expectText("<main>", "Generated with AI help")
	}
}

func TestHTMLInAStoryStaysText(t *testing.T) {
	f := newFixture(t)
	const markup = `"><script>alert(1)</script>`
	story := newStory(markup)
	story.SummaryText, story.SourceName = markup, markup
	f.publishEdition(0, story)

	for _, path := range []string{"/", "/editions"} {
		f.newBrowser().openPage(path).expectText("&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;").expectNoText("<script>")
	}
}

func TestSourceURLCannotBeAScript(t *testing.T) {
	f := newFixture(t)
	story := newStory("Night trains return")
	story.SourceURL = "javascript:alert(1)"
	f.publishEdition(0, story)

	f.newBrowser().openPage("/").expectStatus(http.StatusOK).expectNoText("javascript:")
}

func TestStoryWithoutAudioHasNoPlayButton(t *testing.T) {
	f := newFixture(t)
	textStory := newStory("Wheat prices ease")
	textStory.Audio = nil
	f.publishEdition(0, newStory("Night trains return"), textStory)

	f.newBrowser().openPage("/").expectText("Play story 1", "Text only here").expectNoText("Play story 2")
}

func TestEditionWithoutAudioHasNoPlayer(t *testing.T) {
	f := newFixture(t)
	textStory := newStory("Wheat prices ease")
	textStory.Audio = nil
	f.publishEdition(0, textStory)

	f.newBrowser().openPage("/").expectText("Text only").expectNoText("Play all", "<script")
}

func TestEditionLinksToItsNeighborsAcrossMissingDates(t *testing.T) {
	f := newFixture(t)
	for _, dayOffset := range []int{-4, 0, 3} {
		f.publishEdition(dayOffset, newStory("Night trains return"))
	}

	f.newBrowser().openPage("/editions/2026-03-15").
		expectText(`href="/editions/2026-03-18"`, "Earlier editions", `href="/editions/2026-03-11"`)
}

func TestEditionListIsNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.publishEdition(-1, newStory("Older"))
	f.publishEdition(0, newStory("Newer"))

	f.newBrowser().openPage("/editions").expectText(`href="/editions/2026-03-15"`, "Newer", `href="/editions/2026-03-14"`, "Older")
}

func TestPagesExplainThatNoEditionExistsYet(t *testing.T) {
	b := newFixture(t).newBrowser()

	for _, path := range []string{"/", "/editions"} {
		b.openPage(path).expectStatus(http.StatusOK).expectText("The first edition is on its way")
	}
}

func TestDateWithoutAnEditionIsNotFound(t *testing.T) {
	b := newFixture(t).newBrowser()

	for date, expected := range map[string]string{
		"2020-01-01": "There’s no edition for this date",
		"9999-01-01": "This edition isn’t out yet",
		"2026-02-30": "There is no page at this address.",
		"yesterday":  "There is no page at this address.",
	} {
		b.openPage("/editions/" + date).expectStatus(http.StatusNotFound).expectText(expected)
	}
}
