package podcast

import (
	"fmt"
	"net/url"
	"time"
)

// Config holds the podcast settings.
type Config struct {
	// RefreshInterval is the shortest time between two checks of a feed.
	RefreshInterval time.Duration `env:"PODCAST_REFRESH_INTERVAL" envDefault:"1h"`
	// SearchURL is a provider that speaks the iTunes Search format. Empty turns the external search off.
	SearchURL url.URL `env:"PODCAST_SEARCH_URL"`
	// SearchRequestsPerMinute is the provider's quota, shared by all replicas.
	SearchRequestsPerMinute int `env:"PODCAST_SEARCH_REQUESTS_PER_MINUTE" envDefault:"20"`
}

// Validate reports a setting that is out of range.
func (config Config) Validate() error {
	isSearchURLValid := config.SearchURL.Host != "" && (config.SearchURL.Scheme == "http" || config.SearchURL.Scheme == "https")
	switch {
	case config.RefreshInterval < time.Second || config.RefreshInterval > maxCheckDelay:
		return fmt.Errorf("PODCAST_REFRESH_INTERVAL=%s must be between 1s and %s", config.RefreshInterval, maxCheckDelay)
	case config.SearchURL != (url.URL{}) && !isSearchURLValid:
		return fmt.Errorf("PODCAST_SEARCH_URL=%q must be an http or https URL", config.SearchURL.Redacted())
	case config.SearchRequestsPerMinute < 1:
		return fmt.Errorf("PODCAST_SEARCH_REQUESTS_PER_MINUTE=%d must be at least 1", config.SearchRequestsPerMinute)
	}
	return nil
}
