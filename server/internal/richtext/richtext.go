// Package richtext turns the HTML or plain text of a publisher into blocks of styled text.
// The result holds no markup, so a client draws it without an HTML parser or a sanitizer.
package richtext

import (
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// BlockKind says how a Block is drawn.
type BlockKind string

// The kinds of block.
const (
	Paragraph BlockKind = "paragraph"
	Heading   BlockKind = "heading"
	ListItem  BlockKind = "listItem"
)

// Block is a run of text that starts on a new line. It has at least one span.
type Block struct {
	Kind  BlockKind
	Spans []Span
}

// Span is text in one style. Text can contain "\n".
type Span struct {
	Text string
	Style
}

// Style is the appearance of a Span. URL is empty, or has the scheme http, https or mailto.
type Style struct {
	URL      string
	IsBold   bool
	IsItalic bool
}

var (
	layoutTagPattern  = regexp.MustCompile(`<(?i:p|br|div|li|h[1-6]|tr)[\s/>]`)
	anyTagPattern     = regexp.MustCompile(`</?[A-Za-z][^<>]*>`)
	escapedTagPattern = regexp.MustCompile(`&lt;/?(?i:p|br|a|div|li)(?:&gt;|[\s/])`)
	// Plain text puts angle brackets around a web or mail address, which the tokenizer would take for a tag.
	bracketedAddressPattern = regexp.MustCompile(`^<(?:https?://|www\.|[\w.+-]+@)[^\s<>]*>$`)
)

// Parse returns the blocks of source, with its bare web addresses as links.
func Parse(source string) []Block {
	blocks := parseBlocks(source, len(source))
	for index := range blocks {
		blocks[index].Spans = linkBareURLs(blocks[index].Spans)
	}
	return blocks
}

// parseBlocks stops once the blocks hold more than maxLength characters.
func parseBlocks(source string, maxLength int) []Block {
	// Some publishers escape their HTML and then wrap it in CDATA as well.
	if !strings.Contains(source, "<") && escapedTagPattern.MatchString(source) {
		source = html.UnescapeString(source)
	}

	builder := blockBuilder{kind: Paragraph, maxLength: maxLength, keepsLineBreaks: !layoutTagPattern.MatchString(source)}
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	for !builder.isFull() {
		tokenType := tokenizer.Next()
		if tokenType == html.ErrorToken {
			break
		}
		applyToken(&builder, tokenizer, tokenType)
	}
	builder.endBlock()
	return builder.blocks
}

func applyToken(builder *blockBuilder, tokenizer *html.Tokenizer, tokenType html.TokenType) {
	if tokenType == html.TextToken || bracketedAddressPattern.Match(tokenizer.Raw()) {
		builder.addText(decodeEntities(string(tokenizer.Raw())))
		return
	}

	name, _ := tokenizer.TagName()
	isOpening := tokenType == html.StartTagToken
	switch atom.Lookup(name) {
	case atom.Br:
		builder.addLineBreak()
	case atom.P, atom.Div, atom.Blockquote, atom.Pre, atom.Tr, atom.Hr, atom.Dt, atom.Dd, atom.Section, atom.Figure:
		builder.endBlock()
	case atom.H1, atom.H2, atom.H3, atom.H4, atom.H5, atom.H6:
		builder.setKind(Heading, isOpening)
	case atom.Li:
		builder.setKind(ListItem, isOpening)
	case atom.Ul, atom.Ol:
		builder.setKind(Paragraph, isOpening)
	case atom.Td, atom.Th:
		builder.addText(" ")
	case atom.B, atom.Strong:
		builder.style.IsBold = isOpening
	case atom.I, atom.Em:
		builder.style.IsItalic = isOpening
	case atom.A:
		builder.style.URL = readLinkTarget(tokenizer)
	case atom.Script, atom.Style, atom.Iframe, atom.Noscript, atom.Noembed, atom.Noframes, atom.Title:
		if isOpening {
			skipRawText(builder, tokenizer)
		} else {
			tokenizer.NextIsNotRawText()
		}
	}
}

// skipRawText drops the content of an element that the tokenizer returns as one token. Content that runs to the end
// of the source has no end tag: it is prose that mentions the element, and stays.
func skipRawText(builder *blockBuilder, tokenizer *html.Tokenizer) {
	if tokenizer.Next() != html.TextToken {
		return
	}
	content := string(tokenizer.Raw())
	if tokenizer.Next() == html.ErrorToken {
		builder.addText(decodeEntities(anyTagPattern.ReplaceAllString(content, " ")))
	}
}
