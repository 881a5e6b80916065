package podcast

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/richtext"
)

const episodeColumns = `id, show_id, title, summary, audio_url, audio_type, audio_bytes, artwork_url, duration_sec,
	published_at, tie_rank`

// EpisodeDetails is everything that the player shows of an episode.
type EpisodeDetails struct {
	Episode  Episode
	Show     Show
	Notes    []richtext.Block
	Chapters []feed.Chapter
	// AreChaptersPending is true while the publisher's chapter file is being fetched.
	AreChaptersPending bool
}

// ShowWithEpisodes is a show and its latest episodes, newest first.
type ShowWithEpisodes struct {
	Show     Show
	Episodes []Episode
}

// GetEpisode returns an episode, also one that has left its feed, or ErrNotFound.
func (service *Service) GetEpisode(ctx context.Context, episodeID string) (EpisodeDetails, error) {
	var row episodeRow
	if err := service.db.WithContext(ctx).Take(&row, "id = ?", episodeID).Error; err != nil {
		return EpisodeDetails{}, fmt.Errorf("read episode: %w", translateNotFound(err))
	}
	show, err := service.GetShow(ctx, row.ShowID)
	if err != nil {
		return EpisodeDetails{}, err
	}
	details := EpisodeDetails{Episode: row.Episode, Show: show, Notes: richtext.Parse(row.NotesHTML)}
	details.Chapters, details.AreChaptersPending, err = service.findChapters(ctx, row)
	return details, err
}

// ListEpisodes returns the episodes that are in the feed of a show, newest first, or ErrNotFound.
func (service *Service) ListEpisodes(ctx context.Context, showID string, request PageRequest) (Page[Episode], error) {
	if _, err := service.GetShow(ctx, showID); err != nil {
		return Page[Episode]{}, err
	}

	query := selectNewestEpisodes(service.db.WithContext(ctx), request.Limit+1).Where("show_id = ?", showID)
	if request.Cursor != "" {
		key, err := parseCursor(request.Cursor)
		if err != nil {
			return Page[Episode]{}, err
		}
		query = query.Where("(published_at, tie_rank) < (?, ?::bigint)", time.Unix(key.primary, 0), key.secondary)
	}
	var episodes []Episode
	if err := query.Find(&episodes).Error; err != nil {
		return Page[Episode]{}, fmt.Errorf("list episodes: %w", err)
	}
	return buildPage(episodes, request.Limit, func(episode Episode) sortKey {
		return sortKey{episode.PublishedAt.Unix(), int64(episode.TieRank)}
	}), nil
}

// ListLatestEpisodes returns the shows among showIDs that exist, by id, each with up to episodesPerShow episodes.
func (service *Service) ListLatestEpisodes(ctx context.Context, showIDs []string, episodesPerShow int) (map[string]ShowWithEpisodes, error) {
	db := service.db.WithContext(ctx)
	var shows []Show
	if err := selectReadShows(db).Find(&shows, "id IN ?", showIDs).Error; err != nil {
		return nil, fmt.Errorf("read shows show_count=%d: %w", len(showIDs), err)
	}
	var episodes []Episode
	err := db.Raw(
		`SELECT latest.* FROM shows, LATERAL (?) AS latest WHERE shows.id IN ?
		ORDER BY latest.published_at DESC, latest.tie_rank DESC`,
		selectNewestEpisodes(db, episodesPerShow).Where("show_id = shows.id"), showIDs,
	).Scan(&episodes).Error
	if err != nil {
		return nil, fmt.Errorf("read latest episodes show_count=%d: %w", len(showIDs), err)
	}

	episodesByShowID := make(map[string][]Episode, len(shows))
	for _, episode := range episodes {
		episodesByShowID[episode.ShowID] = append(episodesByShowID[episode.ShowID], episode)
	}
	resultByShowID := make(map[string]ShowWithEpisodes, len(shows))
	for _, show := range shows {
		resultByShowID[show.ID] = ShowWithEpisodes{Show: show, Episodes: episodesByShowID[show.ID]}
	}
	return resultByShowID, service.recordRequests(ctx, shows...)
}

func selectNewestEpisodes(db *gorm.DB, limit int) *gorm.DB {
	return db.Model(&Episode{}).Select(episodeColumns).Where("is_in_feed").Order("published_at DESC, tie_rank DESC").Limit(limit)
}
