package httpapi

import (
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/richtext"
)

// ConvertShowWithEpisodes returns the API's shape of a show and its episodes.
func ConvertShowWithEpisodes(result podcast.ShowWithEpisodes) apigen.ShowWithEpisodes {
	return apigen.ShowWithEpisodes{Show: convertShow(result.Show), Episodes: convertSlice(result.Episodes, convertEpisode)}
}

func convertShow(show podcast.Show) apigen.Show {
	return apigen.Show{
		ID:           show.ID,
		Title:        show.Title,
		Publisher:    show.Publisher,
		Category:     show.Category,
		Region:       show.Region,
		FeedURL:      show.FeedURL,
		ArtworkURL:   show.ArtworkURL,
		Description:  show.Description,
		WebsiteURL:   show.WebsiteURL,
		EpisodeCount: show.EpisodeCount,
		IsListed:     show.IsListed,
	}
}

func convertEpisode(episode podcast.Episode) apigen.Episode {
	return apigen.Episode{
		ID:          episode.ID,
		ShowID:      episode.ShowID,
		Title:       episode.Title,
		Summary:     episode.Summary,
		AudioURL:    episode.AudioURL,
		AudioType:   episode.AudioType,
		AudioBytes:  episode.AudioBytes,
		ArtworkURL:  episode.ArtworkURL,
		DurationSec: episode.DurationSec,
		PublishedAt: episode.PublishedAt.UTC(),
	}
}

func convertNoteBlock(block richtext.Block) apigen.NoteBlock {
	return apigen.NoteBlock{Kind: apigen.NoteBlockKind(block.Kind), Spans: convertSlice(block.Spans, convertNoteSpan)}
}

func convertNoteSpan(span richtext.Span) apigen.NoteSpan {
	return apigen.NoteSpan{
		Text:     span.Text,
		URL:      getPointerOrNil(span.URL),
		IsBold:   getPointerOrNil(span.IsBold),
		IsItalic: getPointerOrNil(span.IsItalic),
	}
}

func convertChapter(chapter feed.Chapter) apigen.Chapter {
	return apigen.Chapter{StartSec: chapter.StartSec, Title: chapter.Title}
}

func convertFacet(facet podcast.Facet) apigen.DirectoryFacet {
	return apigen.DirectoryFacet{Name: facet.Name, ShowCount: facet.ShowCount, ArtworkUrls: facet.ArtworkURLs}
}

func convertExternalShow(show podcast.ExternalShow) apigen.ExternalShow {
	return apigen.ExternalShow{Title: show.Title, Publisher: show.Publisher, FeedURL: show.FeedURL, ArtworkURL: show.ArtworkURL}
}
