package feed

import (
	"regexp"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var xmlDeclarationPattern = regexp.MustCompile(`^\s*<\?xml\s[^>]*>`)

// decodeByteOrderMark converts a document that starts with a byte order mark to UTF-8, which encoding/xml does
// not do. The mark overrides the declared encoding, so the declaration is dropped with it.
func decodeByteOrderMark(body []byte) []byte {
	if len(body) == 0 || body[0] < utf8.RuneSelf {
		return body // Every mark starts with a non-ASCII byte, and a large feed is not worth copying.
	}
	decodedBody, _, err := transform.Bytes(unicode.BOMOverride(encoding.Nop.NewDecoder()), body)
	if err != nil {
		return body
	}
	return xmlDeclarationPattern.ReplaceAll(decodedBody, nil)
}
