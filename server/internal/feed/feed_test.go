package feed_test

import (
	"errors"
	"strings"
	"testing"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/propertytest"
)

func TestParseReadsTheChannel(t *testing.T) {
	actual := parseFeed(t, feedtest.Document{Title: "Slow Tides", ExtraXML: `
		<link>/about</link>
		<description><![CDATA[<p>Sea <b>stories</b>.</p><script>x()</script><p>Weekly.</p>]]></description>
		<managingEditor>editor@example.com (The Editor)</managingEditor>
		<image><url>small.png</url></image>
		<itunes:image href="large.png"/>
		<itunes:author>Harbour Audio</itunes:author>
		<itunes:category text="Science"/>
		<itunes:new-feed-url>https://new.example.com/feed</itunes:new-feed-url>`}.String())

	expect.Equal(t, feed.Feed{
		Title:       "Slow Tides",
		Publisher:   "Harbour Audio",
		Category:    "Science",
		Description: "Sea stories.\n\nWeekly.",
		ArtworkURL:  "https://example.com/podcast/large.png",
		WebsiteURL:  "https://example.com/about",
		NewFeedURL:  "https://new.example.com/feed",
	}, actual)
}

func TestParseNormalizesTheCategory(t *testing.T) {
	expectedByXML := map[string]string{
		`<itunes:category text="society and culture"/>`:                                     "Society & Culture",
		`<itunes:category text="TV &amp;amp; Film"/>`:                                       "TV & Film",
		`<itunes:category text="News &amp; Politics"/>`:                                     "News",
		`<itunes:category text="Unknown"><itunes:category text="Books"/></itunes:category>`: "Arts",
		`<category>Music</category><itunes:category text="History"/>`:                       "History",
		`<category>Podcast</category>`:                                                      "Other",
	}
	for xml, expected := range expectedByXML {
		t.Run(expected, func(t *testing.T) {
			expect.Equal(t, expected, parseFeed(t, feedtest.Document{ExtraXML: xml}.String()).Category)
		})
	}
}

func TestParseReadsAtom(t *testing.T) {
	items := parseFeed(t, `<feed xmlns="http://www.w3.org/2005/Atom" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
		<title>Show</title>
		<entry>
			<id>a</id><title>One</title><updated>2024-03-01T10:00:00+01:00</updated><itunes:duration>90</itunes:duration>
			<link rel="enclosure" type="audio/mpeg" length="720000" href="one.mp3"/>
		</entry></feed>`).Items

	expect.Equal(t, []feed.Item{{
		GUID: "a", Title: "One", AudioURL: "https://example.com/podcast/one.mp3", AudioType: "audio/mpeg",
		AudioBytes: 720000, DurationSec: 90, PublishedAt: parseTime(t, "2024-03-01T09:00:00Z"),
	}}, items)
}

func TestParseHonorsTheEncoding(t *testing.T) {
	tests := []struct {
		label    string
		encoding encoding.Encoding
		title    string
	}{
		{"ISO-8859-1", charmap.ISO8859_1, "Això és ràdio"},
		{"windows-1251", charmap.Windows1251, "Радио"},
		{"Shift_JIS", japanese.ShiftJIS, "ラジオ"},
		{"UTF-8", unicode.UTF8BOM, "Café"},
		{"UTF-16", unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), "Café"},
	}
	for _, test := range tests {
		t.Run(test.label, func(t *testing.T) {
			declaration := `<?xml version="1.0" encoding="` + test.label + `"?>`
			document, err := test.encoding.NewEncoder().String(declaration + feedtest.Document{Title: test.title}.String())
			if err != nil {
				t.Fatal(err)
			}

			expect.Equal(t, test.title, parseFeed(t, document).Title)
		})
	}
}

func TestParseToleratesCommonSyntaxErrors(t *testing.T) {
	expectedByTitleXML := map[string]string{
		"Fish & chips":             "Fish & chips",
		"Caf&eacute;":              "Café",
		"Line&#11;break":           "Line break",
		"Control\x08 byte":         "Control byte",
		"Decimal &#55357;&#56832;": "Decimal 😀",
		"Hex &#xD83D;&#xde00;":     "Hex 😀",
	}
	for titleXML, expected := range expectedByTitleXML {
		t.Run(expected, func(t *testing.T) {
			expect.Equal(t, expected, parseFeed(t, "\n<rss><channel><title>"+titleXML+"</title></channel></rss>").Title)
		})
	}
}

func TestParseSkipsWhatPrecedesTheRootElement(t *testing.T) {
	prologByName := map[string]string{
		"PHP warning":        "<br />\n<b>Warning</b>: Undefined key in <b>feed.php</b><br />\n" + `<?xml version="1.0"?>`,
		"text":               "Notice: cache miss\n",
		"long comment":       "<!-- Open this <rss> file in a podcast app. " + strings.Repeat("-x", 5000) + " -->",
		"comment with HTML":  "<!-- The style sheet turns this into <html> with a <script> -->",
		"many blank lines":   strings.Repeat("\r\n", 5000),
		"XML 1.1":            `<?xml version="1.1" encoding="UTF-8"?>`,
		".NET string writer": `<?xml version="1.0" encoding="utf-16"?>`,
	}
	for name, prolog := range prologByName {
		t.Run(name, func(t *testing.T) {
			expect.Equal(t, "Café", parseFeed(t, prolog+feedtest.Document{Title: "Café"}.String()).Title)
		})
	}
}

func TestParseHonorsAnEncodingDeclaredAfterAWarning(t *testing.T) {
	document := "Warning\n<?xml version='1.0' encoding='ISO-8859-1'?><rss><channel><title>Caf\xe9</title></channel></rss>"

	expect.Equal(t, "Café", parseFeed(t, document).Title)
}

func TestParseReadsALinkWithoutASchemeAsAHost(t *testing.T) {
	document := feedtest.Document{ExtraXML: "<link>www.show.example</link>"}

	expect.Equal(t, "https://www.show.example", parseFeed(t, document.String()).WebsiteURL)
}

func TestParseAcceptsTheLargestItemCount(t *testing.T) {
	document := "<rss><channel>" + strings.Repeat(`<item><enclosure url="1.mp3"/></item>`, 20_000) + "</channel></rss>"

	expect.Equal(t, 20_000, len(parseFeed(t, document).Items))
}

func TestParseNamesTheFault(t *testing.T) {
	validDocument := feedtest.NewDocument(3).String()
	tests := []struct {
		name, document string
		expected       error
	}{
		{"web page", "<!DOCTYPE html>\n<html><body>Are you a robot?</body></html>", feed.ErrWebPage},
		{"web page that quotes a feed", "<html><body><script>const example = '<rss >'</script></body></html>", feed.ErrWebPage},
		{"empty body", "", feed.ErrMalformed},
		{"JSON", `{"error": "not found"}`, feed.ErrMalformed},
		{"OPML", `<opml><head><title>Feeds</title></head><body/></opml>`, feed.ErrMalformed},
		{"cut transfer", validDocument[:len(validDocument)-30], feed.ErrMalformed},
		{"undeclared encoding", "<rss><channel><title>Caf\xe9</title></channel></rss>", feed.ErrMalformed},
		{"deep nesting", "<rss><channel>" + strings.Repeat("<a:b>", 1_000_000), feed.ErrMalformed},
		{"too many items", "<rss><channel>" + strings.Repeat("<item/>", 20_001) + "</channel></rss>", feed.ErrTooLarge},
		{"far too many items", "<rss><channel>" + strings.Repeat("<item/>", 1_000_000), feed.ErrTooLarge},
		{"too many bytes", strings.Repeat(" ", feed.MaxBytes+1), feed.ErrTooLarge},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if _, err := feed.Parse([]byte(test.document), nil); !errors.Is(err, test.expected) {
				t.Errorf("err = %v, expected %v", err, test.expected)
			}
		})
	}
}

func TestParseWithoutABaseURLResolvesAgainstTheFeedsLink(t *testing.T) {
	document := feedtest.Document{ExtraXML: "<link>https://show.example/</link>", Items: []feedtest.Item{{AudioURL: "1.mp3"}}}

	parsedFeed, err := feed.Parse([]byte(document.String()), nil)

	if err != nil || len(parsedFeed.Items) != 1 || parsedFeed.Items[0].AudioURL != "https://show.example/1.mp3" {
		t.Errorf("Items = %+v, err = %v, expected one item at https://show.example/1.mp3", parsedFeed.Items, err)
	}
}

func TestParseKeepsEveryItemAndItsTitle(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		titles := rapid.SliceOf(rapid.StringMatching(`[\pL\pN<>"'#&]{1,20}`)).Draw(t, "titles")
		document := feedtest.NewDocument(len(titles))
		for index, title := range titles {
			document.Items[index].Title = title
		}

		parsedFeed, err := feed.Parse([]byte(document.String()), nil)

		if err != nil || len(parsedFeed.Items) != len(titles) {
			t.Fatalf("parsed %d items, err = %v, expected %d", len(parsedFeed.Items), err, len(titles))
		}
		for index, item := range parsedFeed.Items {
			if item.Title != titles[index] {
				t.Fatalf("Title = %q, expected %q", item.Title, titles[index])
			}
		}
	})
}

// FuzzParse checks that whatever parses can be stored and played.
func FuzzParse(f *testing.F) {
	document := feedtest.NewDocument(2)
	document.Items[0].ExtraXML = `<itunes:duration>1:02:03</itunes:duration><description>&lt;p&gt;Notes</description>
		<psc:chapters><psc:chapter start="0:10.5" title="One"/></psc:chapters>`
	f.Add([]byte(document.String()))

	f.Fuzz(func(t *testing.T, body []byte) {
		parsedFeed, err := feed.Parse(body, baseURL)
		if err != nil {
			return
		}
		text := parsedFeed.Title + parsedFeed.Publisher + parsedFeed.Description + parsedFeed.ArtworkURL + parsedFeed.WebsiteURL
		for _, item := range parsedFeed.Items {
			text += item.GUID + item.Title + item.Summary + item.NotesHTML + item.AudioURL + item.AudioType + item.ChaptersURL
			if item.Title == "" || !strings.HasPrefix(item.AudioURL, "http") || item.DurationSec < 0 || item.PublishedAt.Year() > 9999 {
				t.Errorf("invalid item %+v", item)
			}
		}
		if !utf8.ValidString(text) || strings.Contains(text, "\x00") {
			t.Errorf("text is not storable: %q", text)
		}
	})
}
