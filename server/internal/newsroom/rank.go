package newsroom

import (
	"cmp"
	"slices"

	"kilocycle.app/server/internal/brief"
)

const (
	// An article with fewer words adds to an event's coverage, but a story cannot be made from it.
	minLeadWordCount = 10

	// A score is 1 for each source that covers the event, up to 1 for recency, and these two.
	lengthScoreWeight  = 0.5
	sourceReusePenalty = 1
)

// selection is an event with the article that its story is made from and credited to.
type selection struct {
	lead  article
	event event
	// baseScore leaves out the penalty, which depends on the stories before this one.
	baseScore float64
}

// selectStories returns up to maxCount events, best first.
func selectStories(events []event, maxCount int) []selection {
	var candidates []selection
	for _, event := range events {
		eventScore := float64(event.countSources()) + 1 - event[0].age.Seconds()/maxArticleAge.Seconds()
		for _, article := range event {
			if len(article.words) >= minLeadWordCount {
				lengthScore := lengthScoreWeight * min(1, float64(len(article.words))/targetWordCount)
				candidates = append(candidates, selection{lead: article, event: event, baseScore: eventScore + lengthScore})
			}
		}
	}

	var selections []selection
	storyCountBySource := map[string]float64{}
	getScore := func(candidate selection) float64 {
		return candidate.baseScore - sourceReusePenalty*storyCountBySource[candidate.lead.sourceName]
	}
	for len(selections) < maxCount && len(candidates) > 0 {
		best := slices.MaxFunc(candidates, func(a, b selection) int { return cmp.Compare(getScore(a), getScore(b)) })
		selections = append(selections, best)
		storyCountBySource[best.lead.sourceName]++
		candidates = slices.DeleteFunc(candidates, func(candidate selection) bool { return candidate.event[0].URL == best.event[0].URL })
	}
	return selections
}

func (event event) countSources() int {
	sourceNames := map[string]bool{}
	for _, article := range event {
		sourceNames[article.sourceName] = true
	}
	return len(sourceNames)
}

func (event event) listReports() []brief.Report {
	reports := make([]brief.Report, len(event))
	for index, article := range event {
		reports[index] = article.Report
	}
	return reports
}
