package podcast

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
	"fmt"
	"io"
	"net/url"
	"strings"
)

const idByteCount = 15

var idEncoding = base32.NewEncoding("abcdefghijklmnopqrstuvwxyz234567").WithPadding(base32.NoPadding)

// generateShowID returns an unguessable id, since knowing the id is what gives access to an unlisted show.
func generateShowID() string {
	return hashValues(rand.Text())
}

// hashValues returns a 120-bit digest as 24 characters that are safe in a URL and a file name.
func hashValues(values ...string) string {
	hash := sha256.New()
	for _, value := range values {
		_, _ = fmt.Fprintf(hash, "%d:", len(value))
		_, _ = io.WriteString(hash, value)
	}
	return idEncoding.EncodeToString(hash.Sum(nil)[:idByteCount])
}

// hashFeedURL is equal for URLs that differ only in scheme, host case, default port or fragment.
func hashFeedURL(feedURL string) string {
	parsedURL, err := url.Parse(feedURL)
	if err != nil {
		return hashValues(feedURL)
	}
	host := strings.TrimSuffix(strings.TrimSuffix(strings.ToLower(parsedURL.Host), ":80"), ":443")
	return hashValues(parsedURL.User.String(), host, parsedURL.RequestURI())
}
