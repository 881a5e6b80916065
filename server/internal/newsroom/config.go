package newsroom

import (
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"kilocycle.app/server/internal/feed"
)

const (
	maxSourceCount     = 50
	maxEndpointTimeout = 3 * time.Minute
)

// DefaultFeedURLs are sources whose terms allow a summary with credit.
var DefaultFeedURLs = []string{
	"https://globalvoices.org/feed/#Global Voices",
	"https://www.scidev.net/global/rss.xml#SciDev.Net",
	"https://ec.europa.eu/commission/presscorner/api/rss?language=en#European Commission",
	"https://www.nasa.gov/news-release/feed/#NASA",
	"https://www.gov.uk/search/news-and-communications.atom#GOV.UK",
}

// Config holds the newsroom settings.
type Config struct {
	// FeedURLs name the sources. A fragment, as in "feed.xml#Harbour Wire", replaces the feed's title in credits.
	FeedURLs    []string  `env:"NEWSROOM_FEED_URLS"`
	PublishTime TimeOfDay `env:"NEWSROOM_PUBLISH_TIME" envDefault:"05:00"`

	Text        EndpointConfig `envPrefix:"NEWSROOM_TEXT_"`
	Speech      EndpointConfig `envPrefix:"NEWSROOM_SPEECH_"`
	SpeechVoice string         `env:"NEWSROOM_SPEECH_VOICE"`
	// EndpointTimeout limits one request to either endpoint.
	EndpointTimeout time.Duration `env:"NEWSROOM_ENDPOINT_TIMEOUT" envDefault:"90s"`
}

// EndpointConfig names an OpenAI-compatible server. An empty URL turns it off.
type EndpointConfig struct {
	// URL is the base of the API, usually ending in /v1.
	URL    string `env:"URL"`
	Model  string `env:"MODEL"`
	APIKey string `env:"API_KEY"`
}

// TimeOfDay is an offset from midnight UTC.
type TimeOfDay time.Duration

// UnmarshalText reads the form "05:00".
func (timeOfDay *TimeOfDay) UnmarshalText(text []byte) error {
	parsed, err := time.Parse("15:04", string(text))
	if err != nil {
		return fmt.Errorf("%q must be a UTC time such as 05:00", text)
	}
	*timeOfDay = TimeOfDay(time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute)
	return nil
}

// Validate reports every invalid setting.
func (config Config) Validate() error {
	_, sourcesErr := parseSources(config.FeedURLs)
	err := errors.Join(sourcesErr, config.Text.validate("NEWSROOM_TEXT_"), config.Speech.validate("NEWSROOM_SPEECH_"))
	if config.Speech.URL != "" && config.SpeechVoice == "" {
		err = errors.Join(err, errors.New("NEWSROOM_SPEECH_URL needs NEWSROOM_SPEECH_VOICE"))
	}
	if config.EndpointTimeout <= 0 || config.EndpointTimeout > maxEndpointTimeout {
		err = errors.Join(err, fmt.Errorf("NEWSROOM_ENDPOINT_TIMEOUT=%s must be above 0 and at most %s", config.EndpointTimeout, maxEndpointTimeout))
	}
	return err
}

func (config EndpointConfig) validate(prefix string) error {
	switch {
	case config == EndpointConfig{}:
		return nil
	case feed.ResolveURL(config.URL, nil) == "":
		return fmt.Errorf("%sURL must be an http or https URL", prefix)
	case config.Model == "":
		return fmt.Errorf("%[1]sURL needs %[1]sMODEL", prefix)
	}
	return nil
}

// source is a news feed. name is empty when the operator gave none.
type source struct {
	feedURL string
	name    string
}

// parseSources names an invalid entry by its position, because a feed URL can hold a token.
func parseSources(entries []string) ([]source, error) {
	var sources []source
	for index, entry := range entries {
		if strings.TrimSpace(entry) == "" {
			continue
		}
		address, name, _ := strings.Cut(entry, "#")
		feedURL := feed.ResolveURL(address, nil)
		if feedURL == "" {
			return nil, fmt.Errorf("entry %d of NEWSROOM_FEED_URLS must be an http or https URL", index+1)
		}
		if decodedName, err := url.PathUnescape(name); err == nil {
			name = decodedName
		}
		sources = append(sources, source{feedURL: feedURL, name: strings.TrimSpace(name)})
	}
	if len(sources) > maxSourceCount {
		return nil, fmt.Errorf("NEWSROOM_FEED_URLS has %d entries, more than maxSourceCount=%d", len(sources), maxSourceCount)
	}
	return sources, nil
}
