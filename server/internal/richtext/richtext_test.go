package richtext_test

import (
	"html"
	"regexp"
	"strings"
	"testing"
	"unicode/utf8"

	"pgregory.net/rapid"

	"kilocycle.app/server/internal/propertytest"
	"kilocycle.app/server/internal/richtext"
)

// formatBlocks writes blocks in a Markdown-like notation, separated by " | ".
func formatBlocks(blocks []richtext.Block) string {
	prefixByKind := map[richtext.BlockKind]string{richtext.Heading: "# ", richtext.ListItem: "- "}
	lines := make([]string, len(blocks))
	for index, block := range blocks {
		lines[index] = prefixByKind[block.Kind]
		for _, span := range block.Spans {
			text := span.Text
			if span.IsItalic {
				text = "_" + text + "_"
			}
			if span.IsBold {
				text = "*" + text + "*"
			}
			if span.URL != "" {
				text = "[" + text + "](" + span.URL + ")"
			}
			lines[index] += text
		}
	}
	return strings.Join(lines, " | ")
}

func TestParse(t *testing.T) {
	tests := []struct{ name, source, expected string }{
		{"paragraphs", "<p>One</p>\n<p>Two</p>", "One | Two"},
		{"white space", "<p> One \n  two </p><p>&nbsp;</p>", "One two"},
		{"line break", "One<br>two", "One\ntwo"},
		{"two line breaks", "One<br/> <br/>two", "One | two"},
		{"plain text layout", "One\r\ntwo\r\n\r\nThree", "One\ntwo | Three"},
		{"heading and list", "<h2>Links</h2><ul><li><p>One</p></li><li>Two</ul>End", "# Links | - One | - Two | End"},
		{"styles", "<b>Bold</b>, <em>italic</em>", "*Bold*, _italic_"},
		{"link", `See <a href="https://example.com/?a=1&amp;b=2"> this </a> now`, "See [this](https://example.com/?a=1&b=2) now"},
		{"mail link", `<a href="mailto:a@example.com">Write</a>`, "[Write](mailto:a@example.com)"},
		{"script link", `<a href=" JavaScript:alert(1)">Click</a>`, "Click"},
		{"app link", `<a href="kilocycle://station/1">Click</a>`, "Click"},
		{"bare address", "Visit https://example.com/a, then rest.", "Visit [https://example.com/a](https://example.com/a), then rest."},
		{"bare address in parentheses", "(www.example.com)", "([www.example.com](https://www.example.com))"},
		{"address with parentheses", "http://a.example/B_(c).", "[http://a.example/B_(c)](http://a.example/B_(c))."},
		{"script and style", "A<script>alert('<p>')</script><style>p{}</style> B", "A B"},
		{"self-closing frame", `<iframe src="https://example.com/player"/><p>One</p>`, "One"},
		{"element without an end tag", "The <script> tag and more", "The tag and more"},
		{"query that looks like entities", "http://a.example/?a=1&copy=2&section=3", "[http://a.example/?a=1&copy=2&section=3](http://a.example/?a=1&copy=2&section=3)"},
		{"address in angle brackets", "See <https://example.com/a> now", "See <[https://example.com/a](https://example.com/a)> now"},
		{"mail address in angle brackets", "Ann <ann@example.com> hosts", "Ann <ann@example.com> hosts"},
		{"image", `<p><img src="https://example.com/pixel.gif"></p>`, ""},
		{"entities", "Fish &amp; chips &#8212; 1 &lt; 2", "Fish & chips — 1 < 2"},
		{"angle bracket in text", "I <3 radio", "I <3 radio"},
		{"HTML escaped twice", "&lt;p&gt;One&lt;/p&gt;&lt;p&gt;Two&lt;/p&gt;", "One | Two"},
		{"zero-width characters", "\u2060\u2060One\u200b", "One"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := formatBlocks(richtext.Parse(test.source)); actual != test.expected {
				t.Errorf("Parse(%q) = %q, expected %q", test.source, actual, test.expected)
			}
		})
	}
}

func TestExtractTextSeparatesBlocksWithABlankLine(t *testing.T) {
	if actual, expected := richtext.ExtractText("<p>One</p><p>Two</p>", 100), "One\n\nTwo"; actual != expected {
		t.Errorf("ExtractText = %q, expected %q", actual, expected)
	}
}

func TestExtractLineTruncatesAtAWord(t *testing.T) {
	if actual, expected := richtext.ExtractLine("<p>One two</p><p>three, fourteen</p>", 19), "One two three…"; actual != expected {
		t.Errorf("ExtractLine = %q, expected %q", actual, expected)
	}
}

func TestCleanLine(t *testing.T) {
	expectedByText := map[string]string{
		" Q&amp;A\n\tlive ": "Q&A live",
		"R&regional":        "R&regional",
		"The <div> element": "The <div> element",
		"It&#8217;s\x00 on": "It’s on",
	}
	for text, expected := range expectedByText {
		if actual := richtext.CleanLine(text, 100); actual != expected {
			t.Errorf("CleanLine(%q) = %q, expected %q", text, actual, expected)
		}
	}
}

func TestEscapedTextSurvivesParsing(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		text := rapid.StringMatching(`[a-zé<>&"';/]{1,8}( [a-zé<>&"';/]{1,8}){0,5}`).Draw(t, "text")

		if actual := richtext.ExtractText("<p>"+html.EscapeString(text)+"</p>", 100); actual != text {
			t.Fatalf("ExtractText = %q, expected %q", actual, text)
		}
	})
}

func FuzzParse(f *testing.F) {
	f.Add(`<p>One <a href="https://example.com">two</a><br><br>www.example.com</p>`)
	f.Add("<a href='javascript:x'><b>\xff\x00</a><script>")
	safeURLPattern := regexp.MustCompile(`^(?:$|https?://|mailto:)`)

	f.Fuzz(func(t *testing.T, source string) {
		for _, block := range richtext.Parse(source) {
			for _, span := range block.Spans {
				if span.Text == "" || !utf8.ValidString(span.Text) || !safeURLPattern.MatchString(span.URL) {
					t.Errorf("invalid span %+v", span)
				}
			}
		}
		if text := richtext.ExtractText(source, 10); utf8.RuneCountInString(text) > 10 {
			t.Errorf("ExtractText = %q, expected at most 10 characters", text)
		}
	})
}
