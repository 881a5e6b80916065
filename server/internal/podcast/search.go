package podcast

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// PostgreSQL refuses a word of more than 2,046 bytes.
const maxSearchWordLength = 100

var (
	// Letters whose stroke or ligature Unicode does not decompose.
	letterReplacer = strings.NewReplacer("ø", "o", "ł", "l", "đ", "d", "ð", "d", "ı", "i", "æ", "ae", "œ", "oe", "þ", "th")
	// These scripts put no spaces between words, so each character counts as one.
	unspacedScripts = []*unicode.RangeTable{unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai}
	// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and variation selectors.
	// Indic vowel signs and kana voicing marks are not among them: they distinguish words.
	ignoredMarks = &unicode.RangeTable{R16: []unicode.Range16{
		{Lo: 0x0300, Hi: 0x036f, Stride: 1},
		{Lo: 0x0591, Hi: 0x05bd, Stride: 1},
		{Lo: 0x064b, Hi: 0x065f, Stride: 1},
		{Lo: 0xfe00, Hi: 0xfe0f, Stride: 1},
	}}
)

// splitSearchWords returns the words of text without case, accents or punctuation.
// They hold only letters, marks and digits, so they need no escaping in a tsvector or a tsquery.
func splitSearchWords(text string) []string {
	var spacedText strings.Builder
	for _, character := range foldText(text) {
		switch {
		case !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit):
			spacedText.WriteRune(' ')
		case unicode.In(character, unspacedScripts...):
			spacedText.WriteString(" " + string(character) + " ")
		default:
			spacedText.WriteRune(character)
		}
	}

	words := strings.Fields(spacedText.String())
	for index, word := range words {
		words[index] = truncateWord(word)
	}
	return words
}

func foldText(text string) string {
	text = strings.Map(func(character rune) rune {
		if unicode.Is(ignoredMarks, character) {
			return -1
		}
		return character
	}, cases.Fold().String(norm.NFKD.String(text)))
	return norm.NFC.String(letterReplacer.Replace(text))
}

func truncateWord(word string) string {
	characters := []rune(word)
	return string(characters[:min(len(characters), maxSearchWordLength)])
}

// formatSearchVector returns a tsvector literal. The words are folded in Go and not by a text search configuration,
// so that the server needs no extension and no locale. "B-Sides" is indexed as "b", "sides" and "bsides".
func formatSearchVector(text string) string {
	var words []string
	for token := range strings.FieldsSeq(text) {
		parts := splitSearchWords(token)
		words = append(words, parts...)
		if len(parts) > 1 {
			words = append(words, truncateWord(strings.Join(parts, "")))
		}
	}
	return strings.Join(words, " ")
}

// formatSearchQuery returns a tsquery literal that needs every one of words as a prefix. Without words it matches nothing.
func formatSearchQuery(words []string) string {
	if len(words) == 0 {
		return ""
	}
	return strings.Join(slices.Compact(slices.Sorted(slices.Values(words))), ":* & ") + ":*"
}
