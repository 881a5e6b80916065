package podcast

import (
	"time"

	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/httpclient"
)

// Show is a podcast.
type Show struct {
	ID           string
	FeedURL      string
	Title        string
	Publisher    string
	Category     string
	Region       string
	Description  string
	ArtworkURL   string
	WebsiteURL   string
	EpisodeCount int
	// IsListed is false for a feed that a user added, whose FeedURL can hold a private token.
	IsListed bool `gorm:"->"`
}

// Episode holds the columns that lists read. The notes, which are much larger, are in episodeRow.
type Episode struct {
	ID          string
	ShowID      string
	Title       string
	Summary     string
	AudioURL    string
	AudioType   string
	AudioBytes  int64
	ArtworkURL  string
	DurationSec int
	PublishedAt time.Time
	TieRank     int
}

// episodeRow is a whole row of the episodes table.
type episodeRow struct {
	Episode
	GUID        string `gorm:"column:guid"`
	IsInFeed    bool
	ContentHash string
	Chapters    []feed.Chapter `gorm:"serializer:json"`
	ChaptersURL string
	NotesHTML   string
}

func (episodeRow) TableName() string { return "episodes" }

// feedState is a row of the feeds table, without the columns that only SQL reads.
type feedState struct {
	ShowID       string `gorm:"primaryKey"`
	ETag         string `gorm:"column:etag"`
	LastModified string
	BodyHash     string
	LastParsedAt *time.Time
	FailureCount int
}

func (feedState) TableName() string { return "feeds" }

func (state feedState) getValidators() httpclient.Validators {
	return httpclient.Validators{ETag: state.ETag, LastModified: state.LastModified}
}

type feedAlias struct {
	URLHash string `gorm:"primaryKey"`
	ShowID  string
}

func (feedAlias) TableName() string { return "feed_aliases" }

type chapterFile struct {
	EpisodeID string `gorm:"primaryKey"`
	URL       string
	Chapters  []feed.Chapter `gorm:"serializer:json"`
	CheckedAt time.Time
}
