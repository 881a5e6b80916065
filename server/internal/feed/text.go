package feed

import (
	"regexp"
	"strings"

	"kilocycle.app/server/internal/richtext"
)

const maxTitleLength = 300

// A title with one of these is markup. In any other, such as "The <dialog> element", angle brackets are text.
var titleMarkupPattern = regexp.MustCompile(`(?i)</(?:a|b|cite|code|div|em|i|p|span|strong|su[bp]|u)>|<br\s*/?>`)

func cleanTitle(title string) string {
	title = removeUnstorableBytes(title)
	if titleMarkupPattern.MatchString(title) {
		return richtext.ExtractLine(title, maxTitleLength)
	}
	return richtext.CleanLine(title, maxTitleLength)
}

// findSourceWithText returns the first of sources that has text besides its markup, or "".
// An editor saves an empty field as "<p><br></p>".
func findSourceWithText(sources ...string) string {
	for _, source := range sources {
		if richtext.ExtractText(source, 1) != "" {
			return source
		}
	}
	return ""
}

// removeUnstorableBytes removes what a PostgreSQL text column refuses: NUL and invalid UTF-8.
func removeUnstorableBytes(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, ""), "\x00", "")
}
