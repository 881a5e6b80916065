package httpapi

import (
	"fmt"
	"net/netip"
	"net/url"
)

// Config holds the HTTP settings.
type Config struct {
	// TrustedProxies are the networks whose X-Forwarded-For header names the client.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// AllowedOrigins are the web origins that can call the API from a browser.
	AllowedOrigins []string `env:"CORS_ALLOWED_ORIGINS"`
	// RequestsPerIPPerMinute is a coarse limit that each replica counts separately.
	RequestsPerIPPerMinute int `env:"REQUESTS_PER_IP_PER_MINUTE" envDefault:"3000"`

	Links LinkConfig
}

// Validate reports a setting that is out of range.
func (config Config) Validate() error {
	if config.RequestsPerIPPerMinute < 1 {
		return fmt.Errorf("REQUESTS_PER_IP_PER_MINUTE=%d must be at least 1", config.RequestsPerIPPerMinute)
	}
	for _, origin := range config.AllowedOrigins {
		if parsed, err := url.Parse(origin); err != nil || origin != parsed.Scheme+"://"+parsed.Host {
			return fmt.Errorf("CORS_ALLOWED_ORIGINS entry %q must have the form scheme://host[:port]", origin)
		}
	}
	return config.Links.Validate()
}

func (config Config) formatTrustedProxies() []string {
	networks := make([]string, len(config.TrustedProxies))
	for index, prefix := range config.TrustedProxies {
		networks[index] = prefix.String()
	}
	return networks
}
