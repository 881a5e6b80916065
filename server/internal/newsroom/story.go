package newsroom

import (
	"context"
	"math"

	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/brief"
)

// A self-hosted model answers one request at a time, and the others wait against their timeout.
const maxConcurrentStoryCount = 2

func (service *Service) produceStories(ctx context.Context, selections []selection) []brief.Story {
	stories := make([]brief.Story, len(selections))
	var group errgroup.Group
	group.SetLimit(maxConcurrentStoryCount)
	for index, selection := range selections {
		group.Go(func() error {
			stories[index] = service.produceStory(ctx, selection)
			return nil
		})
	}
	_ = group.Wait()
	return stories
}

// produceStory cannot fail: without a script it uses an extract, and without audio the app speaks the text.
func (service *Service) produceStory(ctx context.Context, selection selection) brief.Story {
	lead := selection.lead
	story := brief.Story{
		Headline:    lead.Title,
		SummaryText: service.writeScript(ctx, lead),
		SourceName:  lead.sourceName,
		SourceURL:   lead.URL,
		Reports:     selection.event.listReports(),
	}

	spokenText := buildSpokenText(story.Headline, story.SummaryText)
	duration := estimateDuration(spokenText)
	if service.speechEndpoint != nil {
		audio, measuredDuration, err := synthesizeSpeech(ctx, service.speechEndpoint, service.config.SpeechVoice, spokenText)
		if err == nil {
			story.Audio, duration = audio, measuredDuration
		} else {
			service.logger.WarnContext(ctx, "story has no audio", "headline", lead.Title, "error", err)
		}
	}
	story.DurationSec = int(math.Round(duration.Seconds()))
	return story
}

func (service *Service) writeScript(ctx context.Context, lead article) string {
	if service.textEndpoint != nil {
		script, err := generateScript(ctx, service.textEndpoint, lead)
		if err == nil {
			return script
		}
		service.logger.WarnContext(ctx, "story uses an extract", "headline", lead.Title, "error", err)
	}
	return extractScript(lead.words)
}
