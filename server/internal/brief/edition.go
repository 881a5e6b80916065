package brief

import "time"

// Edition is the brief of one day. It never changes once it is published.
type Edition struct {
	// Date is midnight UTC of the day of generation.
	Date        time.Time `gorm:"primaryKey"`
	GeneratedAt time.Time
	// Stories are sorted by Order.
	Stories []Story `gorm:"foreignKey:EditionDate"`
}

// TableName implements GORM's schema.Tabler.
func (Edition) TableName() string { return "brief_editions" }

// Story is one item of an edition. Its text is plain text, which a page must escape.
type Story struct {
	ID          string
	EditionDate time.Time
	// Order starts at 1.
	Order       int `gorm:"column:story_order"`
	Headline    string
	SummaryText string
	SourceName  string
	// SourceURL is the http or https address of the article.
	SourceURL string
	// DurationSec is measured from the audio, or estimated from the text when there is none.
	DurationSec int
	// Reports are the articles that covered the event, so that a later edition can avoid it.
	Reports  []Report `gorm:"serializer:json"`
	HasAudio bool     `gorm:"->"`
	// Audio is an MP3 file, or nil. Publish stores it, and only GetStoryAudio reads it.
	Audio []byte
}

// TableName implements GORM's schema.Tabler.
func (Story) TableName() string { return "brief_stories" }

// GetAudioPath returns the path at which the server sends the story's audio, or "" when it has none.
func (story Story) GetAudioPath() string {
	if !story.HasAudio {
		return ""
	}
	return "/brief/stories/" + story.ID + "/audio.mp3"
}

// Report identifies an article.
type Report struct {
	URL   string `json:"url"`
	Title string `json:"title"`
	// Excerpt is the start of the article's text.
	Excerpt string `json:"excerpt"`
}

// GetEditionDate returns midnight UTC of the UTC day that contains instant.
func GetEditionDate(instant time.Time) time.Time {
	year, month, day := instant.UTC().Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// formatDate keeps the time zone of the database session out of date comparisons.
func formatDate(date time.Time) string {
	return date.UTC().Format(time.DateOnly)
}
