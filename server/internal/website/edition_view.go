package website

import (
	"fmt"
	"math"
	"strings"
	"time"

	"kilocycle.app/server/internal/brief"
)

const secondsPerMinute = 60

type editionView struct {
	Date        time.Time
	GeneratedAt time.Time
	Path        string
	DurationMin int
	HasAudio    bool
	Stories     []storyView
}

type storyView struct {
	brief.Story
	Paragraphs   []string
	DurationText string
}

func convertEdition(edition brief.Edition) editionView {
	view := editionView{
		Date:        edition.Date,
		GeneratedAt: edition.GeneratedAt.UTC(),
		Path:        "/editions/" + edition.Date.Format(time.DateOnly),
	}
	durationSec := 0
	for _, story := range edition.Stories {
		durationSec += story.DurationSec
		view.HasAudio = view.HasAudio || story.HasAudio
		view.Stories = append(view.Stories, storyView{
			Story:        story,
			Paragraphs:   strings.FieldsFunc(story.SummaryText, func(character rune) bool { return character == '\n' }),
			DurationText: fmt.Sprintf("%d:%02d", story.DurationSec/secondsPerMinute, story.DurationSec%secondsPerMinute),
		})
	}
	view.DurationMin = max(1, int(math.Round(float64(durationSec)/secondsPerMinute)))
	return view
}
