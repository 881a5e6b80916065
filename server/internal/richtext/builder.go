package richtext

import (
	"strings"
	"unicode"
)

// blockBuilder collapses white space, and groups text by style and by block.
type blockBuilder struct {
	// keepsLineBreaks is true for a source without layout tags, whose author used "\n" for layout.
	keepsLineBreaks bool
	maxLength       int
	kind            BlockKind
	style           Style

	blocks    []Block
	spans     []Span
	spanText  strings.Builder
	spanStyle Style
	length    int
	// separator is written only when more text follows in the same block: "", " " or "\n".
	separator string
}

func (b *blockBuilder) isFull() bool {
	return b.length > b.maxLength
}

func (b *blockBuilder) addText(text string) {
	for _, character := range text {
		switch {
		case b.isFull():
			return
		case character == '\n' && b.keepsLineBreaks:
			b.addLineBreak()
		case unicode.IsSpace(character):
			if b.separator == "" {
				b.separator = " "
			}
		case !isInvisible(character):
			b.addCharacter(character)
		}
	}
}

// addLineBreak ends the block on the second break in a row.
func (b *blockBuilder) addLineBreak() {
	if b.separator == "\n" {
		b.endBlock()
		return
	}
	b.separator = "\n"
}

func (b *blockBuilder) addCharacter(character rune) {
	if b.spanText.Len() == 0 {
		b.separator = ""
	}
	// The separator goes outside a link, so that it is not underlined.
	if b.spanStyle.URL == "" {
		b.writeSeparator()
	}
	if b.style != b.spanStyle {
		b.endSpan()
		b.spanStyle = b.style
	}
	b.writeSeparator()
	b.spanText.WriteRune(character)
	b.length++
}

func (b *blockBuilder) writeSeparator() {
	if b.separator != "" {
		b.spanText.WriteString(b.separator)
		b.separator = ""
		b.length++
	}
}

func (b *blockBuilder) setKind(kind BlockKind, isOpening bool) {
	b.endBlock()
	b.kind = Paragraph
	if isOpening {
		b.kind = kind
	}
}

func (b *blockBuilder) endSpan() {
	if b.spanText.Len() > 0 {
		b.spans = append(b.spans, Span{Text: b.spanText.String(), Style: b.spanStyle})
		b.spanText.Reset()
	}
}

func (b *blockBuilder) endBlock() {
	b.endSpan()
	if len(b.spans) > 0 {
		b.blocks = append(b.blocks, Block{Kind: b.kind, Spans: b.spans})
	}
	b.spans, b.separator = nil, ""
}

// isInvisible is true for control characters, and for the zero-width ones that editors leave around links.
// The joiners U+200C and U+200D are not among them: Persian, Indic scripts and emoji need them.
func isInvisible(character rune) bool {
	return unicode.IsControl(character) || character == '\u200b' || character == '\u2060' || character == '\ufeff'
}
