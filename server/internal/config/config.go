// Package config reads settings from environment variables. Each feature declares its own.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/database"
	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/httpclient"
	"kilocycle.app/server/internal/newsroom"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/website"
)

// Config holds the settings of the serve command.
type Config struct {
	ListenAddress string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL     url.URL    `env:"PUBLIC_URL,notEmpty"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	Database database.Config
	Fetch    httpclient.Config
	Podcast  podcast.Config
	Newsroom newsroom.Config
	HTTP     httpapi.Config
	Auth     auth.Config
	Website  website.Config
}

// Validate reports every invalid setting.
func (config Config) Validate() error {
	return errors.Join(
		validatePublicURL(config.PublicURL),
		config.Database.Validate(),
		config.Podcast.Validate(),
		config.Newsroom.Validate(),
		config.HTTP.Validate(),
		config.Auth.Validate(),
		config.Website.Validate(),
	)
}

// Parse reads a settings struct from the environment and calls its Validate method, if it has one.
func Parse[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	if parseErr, isParseError := errors.AsType[env.ParseError](err); isParseError {
		// The library's message names the struct field, which an operator does not know.
		err = fmt.Errorf("%s: %w", findVariableName(reflect.TypeFor[Settings](), parseErr), parseErr.Err)
	}
	if validator, hasValidator := any(settings).(interface{ Validate() error }); hasValidator && err == nil {
		err = validator.Validate()
	}
	if err != nil {
		return settings, fmt.Errorf("invalid settings: %w", err)
	}
	return settings, nil
}

// findVariableName returns the variable of the field that failed to parse, or "".
func findVariableName(settingsType reflect.Type, parseErr env.ParseError) string {
	for field := range settingsType.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if name == "" && field.Type.Kind() == reflect.Struct {
			name = findVariableName(field.Type, parseErr)
		} else if field.Name != parseErr.Name || field.Type != parseErr.Type {
			continue
		}
		if name != "" {
			return name
		}
	}
	return ""
}

// validatePublicURL refuses a path because the association files must be at the root of the host.
func validatePublicURL(publicURL url.URL) error {
	origin := url.URL{Scheme: publicURL.Scheme, Host: publicURL.Host}
	isHTTP := origin.Scheme == "http" || origin.Scheme == "https"
	if !isHTTP || origin.Host == "" || strings.TrimSuffix(publicURL.String(), "/") != origin.String() {
		return fmt.Errorf("PUBLIC_URL=%q must be an http or https origin without a path", publicURL.Redacted())
	}
	return nil
}
