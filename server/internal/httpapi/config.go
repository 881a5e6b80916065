package httpapi

import (
	"fmt"
	"net/netip"
)

// Config holds the HTTP settings.
type Config struct {
	// TrustedProxies are the networks whose X-Forwarded-For header names the client.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// RequestsPerIPPerMinute is a coarse limit that each replica counts separately.
	RequestsPerIPPerMinute int `env:"REQUESTS_PER_IP_PER_MINUTE" envDefault:"3000"`

	Links LinkConfig
}

// Validate reports a setting that is out of range.
func (config Config) Validate() error {
	if config.RequestsPerIPPerMinute < 1 {
		return fmt.Errorf("REQUESTS_PER_IP_PER_MINUTE=%d must be at least 1", config.RequestsPerIPPerMinute)
	}
	return config.Links.Validate()
}
