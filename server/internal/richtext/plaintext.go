package richtext

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
)

var entityPattern = regexp.MustCompile(`&#?\w+;`)

// ExtractText returns up to maxLength characters of the text of source, with a blank line between blocks.
func ExtractText(source string, maxLength int) string {
	var text strings.Builder
	for index, block := range parseBlocks(source, maxLength) {
		if index > 0 {
			text.WriteString("\n\n")
		}
		for _, span := range block.Spans {
			text.WriteString(span.Text)
		}
	}
	return truncate(text.String(), maxLength)
}

// ExtractLine returns up to maxLength characters of the text of source, on one line.
func ExtractLine(source string, maxLength int) string {
	return strings.Join(strings.Fields(ExtractText(source, maxLength)), " ")
}

// CleanLine returns up to maxLength characters of a title or name on one line, with its entities decoded.
// Angle brackets stay, since in a title they are more often text than markup.
func CleanLine(text string, maxLength int) string {
	text = strings.Map(func(character rune) rune {
		if isInvisible(character) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, decodeEntities(text))
	return truncate(strings.Join(strings.Fields(text), " "), maxLength)
}

// decodeEntities decodes only references that end in a semicolon: html.UnescapeString alone reads "R&regional" as "R®ional".
func decodeEntities(text string) string {
	return entityPattern.ReplaceAllStringFunc(text, html.UnescapeString)
}

// truncate ends a text that is too long with an ellipsis, at a word boundary where there is one near the end.
func truncate(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	text = string([]rune(text)[:maxLength-1])
	if index := strings.LastIndexAny(text, " \n"); index > len(text)*3/4 {
		text = text[:index]
	}
	return strings.TrimRight(text, " \n,;:.") + "…"
}
