package feed

import (
	"errors"
	"fmt"
	"net/url"
	"path"
	"regexp"
	"strings"
)

const (
	maxURLBytes         = 4096
	unsafeURLCharacters = "\"<>\\^`{|}"
)

// ErrInvalidURL reports text that is not a web address.
var ErrInvalidURL = errors.New("feed URL is not an http or https address")

var (
	// Podcast apps register these schemes. They replace the http scheme, or are put before it.
	appSchemePattern     = regexp.MustCompile(`(?i)^(?:feed|itpc|pcast|podcast):(?://)?`)
	anySchemePattern     = regexp.MustCompile(`(?i)^[a-z][a-z0-9+.-]*://`)
	leadingEscapePattern = regexp.MustCompile(`^%[[:xdigit:]]{2}`)

	urlCleaner = strings.NewReplacer("&amp;", "&", "\n", "", "\r", "", "\t", "")
)

// NormalizeURL returns the http or https form of a feed address as a user types it or an OPML file holds it.
func NormalizeURL(address string) (string, error) {
	address = strings.TrimSpace(address)
	if appScheme := appSchemePattern.FindString(address); appScheme != "" {
		address = address[len(appScheme):]
		if !anySchemePattern.MatchString(address) {
			address = "http://" + address
		}
	}
	if !anySchemePattern.MatchString(address) {
		// Without this check a single word, a mail address or "mailto:" would pass as a host.
		host, _, _ := strings.Cut(address, "/")
		if !strings.Contains(host, ".") || strings.Contains(host, "@") {
			return "", ErrInvalidURL
		}
		address = "https://" + address
	}

	feedURL, _, _ := strings.Cut(ResolveURL(address, nil), "#")
	if feedURL == "" {
		return "", ErrInvalidURL
	}
	return feedURL, nil
}

// ResolveURL returns reference as an absolute http or https URL, or "" when it is none. baseURL can be nil.
func ResolveURL(reference string, baseURL *url.URL) string {
	reference = urlCleaner.Replace(removeUnstorableBytes(strings.TrimSpace(reference)))
	if reference == "" || len(reference) > maxURLBytes {
		return ""
	}
	// Publishers leave out the scheme of their website, which would make it a path under baseURL.
	if baseURL != nil && strings.HasPrefix(reference, "www.") {
		reference = "https://" + reference
	}

	resolvedURL, err := url.Parse(EscapeURL(reference))
	if err != nil {
		return ""
	}
	if baseURL != nil && !resolvedURL.IsAbs() {
		resolvedURL = baseURL.ResolveReference(resolvedURL)
	}
	if (resolvedURL.Scheme != "http" && resolvedURL.Scheme != "https") || resolvedURL.Hostname() == "" {
		return ""
	}
	return resolvedURL.String()
}

// EscapeURL percent-encodes the characters that a URL cannot contain, and keeps its escapes as they are.
// url.URL leaves them in a query, and encodes a path with one anew, which turns "%2B" into "+" and "%2F" into "/".
func EscapeURL(rawURL string) string {
	var escapedURL strings.Builder
	escapedURL.Grow(len(rawURL))
	for index, character := range []byte(rawURL) {
		isLonePercent := character == '%' && !leadingEscapePattern.MatchString(rawURL[index:])
		if character <= ' ' || character > '~' || strings.IndexByte(unsafeURLCharacters, character) >= 0 || isLonePercent {
			fmt.Fprintf(&escapedURL, "%%%02X", character)
		} else {
			escapedURL.WriteByte(character)
		}
	}
	return escapedURL.String()
}

func getFileName(absoluteURL string) string {
	parsedURL, err := url.Parse(absoluteURL)
	if err != nil {
		return ""
	}
	return path.Base(parsedURL.Path)
}

// RemoveSecrets returns a copy of feedURL without the parts that can hold a password or a token: user and query.
func RemoveSecrets(feedURL *url.URL) *url.URL {
	publicURL := *feedURL
	publicURL.User, publicURL.RawQuery = nil, ""
	return &publicURL
}
