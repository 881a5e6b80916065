package feed

import (
	"bytes"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"unicode/utf16"
	"unicode/utf8"
)

// maxPrologBytes is how far into a document the root element is searched for.
const maxPrologBytes = 64 << 10

var (
	commentOrRootPattern = regexp.MustCompile(`(?is)<!--.*?-->|<(?:\w+:)?(?:rss|feed|rdf)[\s>]`)
	htmlPattern          = regexp.MustCompile(`(?i)<(?:!doctype\s+html|html|meta|script)[\s>]`)
	encodingLabelPattern = regexp.MustCompile(`<\?xml\s[^>]*encoding\s*=\s*["']([\w.:-]+)["']`)

	// References to the control characters that XML forbids. Text pasted from a word processor brings them in.
	controlReferencePattern = regexp.MustCompile(`&#(?:0*(?:[0-8]|1[124-9]|2[0-9]|3[01])|x0*(?:[0-8bcefBCEF]|1[[:xdigit:]]));`)
	// Java and .NET programs write an emoji as references to its two UTF-16 code units.
	surrogateReferencesPattern = regexp.MustCompile(`&#(5[56]\d{3}|x[dD][[:xdigit:]]{3});&#(5[67]\d{3}|x[dD][[:xdigit:]]{3});`)
)

// replaceProlog drops what precedes the root element, such as PHP warnings, and keeps only the declared encoding.
func replaceProlog(body []byte) ([]byte, error) {
	prefix := body[:min(len(body), maxPrologBytes)]
	prolog, hasRoot := findProlog(prefix)
	if htmlPattern.Match(commentOrRootPattern.ReplaceAll(prolog, nil)) {
		return nil, ErrWebPage
	}
	if !hasRoot {
		return nil, fmt.Errorf("%w: no <rss> or <feed> root element in byte_count=%d", ErrMalformed, len(body))
	}

	var declaration []byte
	// A declaration that matches as single bytes is not in UTF-16. .NET's StringWriter labels UTF-8 that way.
	if match := encodingLabelPattern.FindSubmatch(prolog); match != nil && !bytes.EqualFold(match[1], []byte("utf-16")) {
		declaration = fmt.Appendf(nil, `<?xml version="1.0" encoding="%s"?>`, match[1])
	}
	return slices.Concat(declaration, body[len(prolog):]), nil
}

// findProlog returns the bytes before the root element, or all of prefix when it has none.
func findProlog(prefix []byte) (prolog []byte, hasRoot bool) {
	for offset := 0; ; {
		match := commentOrRootPattern.FindIndex(prefix[offset:])
		if match == nil {
			return prefix, false
		}
		if start := offset + match[0]; !bytes.HasPrefix(prefix[start:], []byte("<!--")) {
			return prefix[:start], true
		}
		offset += match[1]
	}
}

// repairReferences rewrites the character references that encoding/xml refuses or reads as U+FFFD.
func repairReferences(body []byte) []byte {
	body = controlReferencePattern.ReplaceAll(body, []byte(" "))
	if !surrogateReferencesPattern.Match(body) {
		return body // A large feed is not worth another copy.
	}
	return surrogateReferencesPattern.ReplaceAllFunc(body, func(references []byte) []byte {
		match := surrogateReferencesPattern.FindSubmatch(references)
		character := utf16.DecodeRune(parseCodeUnit(match[1]), parseCodeUnit(match[2]))
		if character == utf8.RuneError {
			return references
		}
		return fmt.Appendf(nil, "&#%d;", character)
	})
}

// parseCodeUnit reads the number of a reference, such as "55357" or "xD83D".
func parseCodeUnit(number []byte) rune {
	base := 10
	digits, isHexadecimal := bytes.CutPrefix(number, []byte("x"))
	if isHexadecimal {
		base = 16
	}
	codeUnit, _ := strconv.ParseUint(string(digits), base, 16)
	return rune(codeUnit)
}
