package feed_test

import (
	"fmt"
	"testing"
	"time"

	"pgregory.net/rapid"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/propertytest"
)

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	if text == "" {
		return time.Time{}
	}
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		t.Fatal(err)
	}
	return instant
}

func TestParseFindsTheAudioEnclosure(t *testing.T) {
	tests := []struct{ name, xml, expectedURL, expectedType string }{
		{"no type or length", `<enclosure url="https://a.example/1.MP3?x=1"/>`, "https://a.example/1.MP3?x=1", "audio/mpeg"},
		{"generic type", `<enclosure url="https://a.example/1.m4a" type="application/octet-stream"/>`, "https://a.example/1.m4a", "audio/mp4"},
		{"no extension", `<enclosure url="https://a.example/1" type="Audio/MPEG; charset=x"/>`, "https://a.example/1", "audio/mpeg"},
		{"image first", `<enclosure url="1.jpg" type="image/jpeg"/><enclosure url="/1.mp3"/>`, "https://example.com/1.mp3", "audio/mpeg"},
		{"no scheme", `<enclosure url="//a.example/1.mp3"/>`, "https://a.example/1.mp3", "audio/mpeg"},
		{"unescaped characters", `<enclosure url=" https://a.example/100% a.mp3 "/>`, "https://a.example/100%25%20a.mp3", "audio/mpeg"},
		{"escapes beside an accent", `<enclosure url="https://a.example/C%2B%2B%2Fé.mp3?n=é"/>`, "https://a.example/C%2B%2B%2F%C3%A9.mp3?n=%C3%A9", "audio/mpeg"},
		{"file name in the query", `<enclosure url="/get.php?file=1.m4a&amp;v=2"/>`, "https://example.com/get.php?file=1.m4a&v=2", "audio/mp4"},
		{"no type or extension", `<enclosure url="https://a.example/play/1"/>`, "https://a.example/play/1", "audio/mpeg"},
		{"unidentified file first", `<enclosure url="/cover"/><enclosure url="/1.m4a"/>`, "https://example.com/1.m4a", "audio/mp4"},
		{"Media RSS", `<media:content url="/1" type="audio/mp4"/>`, "https://example.com/1", "audio/mp4"},
		{"Media RSS group", `<media:group><media:content url="/1.jpg"/><media:content url="/1.mp3"/></media:group>`, "https://example.com/1.mp3", "audio/mpeg"},
		{"escaped twice", `<enclosure url="https://a.example/1.mp3?a=1&amp;amp;b=2"/>`, "https://a.example/1.mp3?a=1&b=2", "audio/mpeg"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			item := parseItem(t, feedtest.Item{ExtraXML: test.xml})

			expect.Equal(t, []string{test.expectedURL, test.expectedType}, []string{item.AudioURL, item.AudioType})
		})
	}
}

func TestParseSkipsItemsWithoutPlayableAudio(t *testing.T) {
	parsedFeed := parseFeed(t, feedtest.Document{Items: []feedtest.Item{
		{Title: "A post"},
		{ExtraXML: `<enclosure url="1.mp4" type="video/mp4"/>`},
		{ExtraXML: `<enclosure url="notes.pdf"/>`},
		{ExtraXML: `<enclosure url="cover?for=1.mp3" type="image/png"/>`},
		{ExtraXML: `<media:content url="cover"/>`},
		{ExtraXML: `<enclosure url="" type="audio/mpeg"/>`},
		{AudioURL: "file:///private/1.mp3"},
	}}.String())

	expect.Equal(t, nil, parsedFeed.Items)
}

func TestParseTreatsAPlaceholderLengthAsUnknown(t *testing.T) {
	expect.Equal(t, 0, parseItem(t, feedtest.Item{ExtraXML: `<enclosure url="1.mp3" length="1"/>`}).AudioBytes)
}

func TestParseFindsATitle(t *testing.T) {
	expectedByXML := map[string]string{
		"<title><![CDATA[Q&amp;A]]></title>":           "Q&A",
		"<title><![CDATA[<i>Dune</i> again]]></title>": "Dune again",
		"<itunes:title>Short</itunes:title>":           "Short",
		"<description>First words</description>":       "First words",
		"":                                             "my show.mp3",
	}
	for xml, expected := range expectedByXML {
		t.Run(expected, func(t *testing.T) {
			expect.Equal(t, expected, parseItem(t, feedtest.Item{AudioURL: "my%20show.mp3", ExtraXML: xml}).Title)
		})
	}
}

func TestParseFallsBackToTheITunesSummary(t *testing.T) {
	item := parseItemWith(t, "<description/><itunes:summary>All about tides</itunes:summary>")

	expect.Equal(t, []string{"All about tides", "All about tides"}, []string{item.Summary, item.NotesHTML})
}

func TestParseSkipsNotesThatAreOnlyMarkup(t *testing.T) {
	item := parseItemWith(t, "<content:encoded><![CDATA[<p><br></p>]]></content:encoded><description>Short</description>")

	expect.Equal(t, "Short", item.NotesHTML)
}

func TestParseTakesNotesFromTheFullContent(t *testing.T) {
	item := parseItemWith(t, "<description>Short</description><content:encoded><![CDATA[<p>Long</p>]]></content:encoded>")

	expect.Equal(t, []string{"Short", "<p>Long</p>"}, []string{item.Summary, item.NotesHTML})
}

func TestParseReadsDurations(t *testing.T) {
	expectedByText := map[string]int{
		"3723": 3723, "3723.9": 3723, "62:03": 3723, "1:02:03": 3723, " 01:2:3 ": 3723, "1 hr 2 min": 3720, "45 minutes": 2700,
		"PT1H2M3S": 3723, "62:03 min": 3723, "01:02:03,5": 3723, "1 : 02 : 03": 3723,
		"": 0, "-5": 0, "NaN": 0, "unknown": 0, "3723000": 0,
	}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			expect.Equal(t, expected, parseItemWith(t, "<itunes:duration>"+text+"</itunes:duration>").DurationSec)
		})
	}
}

func TestParseReadsDates(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"RFC 822", "Tue, 5 Mar 2024 10:00:00 -0500", "2024-03-05T15:00:00Z"},
		{"RFC 3339", "2024-03-05T10:00:00+05:30", "2024-03-05T04:30:00Z"},
		{"wrong weekday", "Fri, 05 Mar 2024 10:00:00 GMT", "2024-03-05T10:00:00Z"},
		{"long abbreviations", "Thurs, 05 Sept 2024 10:00 PDT", "2024-09-05T17:00:00Z"},
		{"zone east of Europe", "Tue, 05 Mar 2024 10:00:00 AEDT", "2024-03-04T23:00:00Z"},
		{"half-hour zone", "Tue, 05 Mar 2024 10:00:00 IST", "2024-03-05T04:30:00Z"},
		{"JavaScript", "Tue Mar 05 2024 10:00:00 GMT-0400 (EDT)", "2024-03-05T14:00:00Z"},
		{"Unix date command", "Tue Mar  5 10:00:00 UTC 2024", "2024-03-05T10:00:00Z"},
		{"twelve-hour clock", "March 5th, 2024 12:30 AM EST", "2024-03-05T05:30:00Z"},
		{"two-digit year", "05 Mar 24 10:00 +0100", "2024-03-05T09:00:00Z"},
		{"German", "Di, 05 Dez 2023 10:00:00 MEZ", "2023-12-05T09:00:00Z"},
		{"French", "mar., 02 juil. 2024 10:00:00 +0200", "2024-07-02T08:00:00Z"},
		{"no-break spaces", "5\u00a0Mar\u00a02024\u00a010:00\u202fPM", "2024-03-05T22:00:00Z"},
		{"Spanish in full", "5 de marzo de 2024 10:00", "2024-03-05T10:00:00Z"},
		{"Swedish", "sön, 05 maj 2024 10:00:00 +0200", "2024-05-05T08:00:00Z"},
		{"Russian", "Вс, 05 мая 2024 10:00:00 +0300", "2024-05-05T07:00:00Z"},
		{"Japanese", "火, 05 3月 2024 10:00:00 +0900", "2024-03-05T01:00:00Z"},
		{"year first with slashes", "2024/03/05 10:00", "2024-03-05T10:00:00Z"},
		{"year first after a weekday", "Tue, 2024-03-05 10:00:00 +0100", "2024-03-05T09:00:00Z"},
		{"p.m. with periods", "5 Mar 2024 10:00 p.m. EST", "2024-03-06T03:00:00Z"},
		{"three-digit offset", "5 Mar 2024 10:00:00 +100", "2024-03-05T09:00:00Z"},
		{"hour 34", "Tue, 05 Mar 2024 34:00:00 GMT", "2024-03-05T12:00:00Z"},
		{"three-digit second", "Tue, 05 Mar 2024 15:12:352 GMT", "2024-03-05T15:12:00Z"},
		{"no such day", "Fri, 31 Feb 2024 10:00:00 GMT", ""},
		{"placeholder", "Mon, 01 Jan 0001 00:00:00 +0000", ""},
		{"not a date", "soon", ""},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			item := parseItem(t, feedtest.Item{AudioURL: "1.mp3", PubDate: test.text})

			expect.Equal(t, parseTime(t, test.expected), item.PublishedAt)
		})
	}
}

func TestParseReadsAnyFormattedDateAndDuration(t *testing.T) {
	layouts := []string{time.RFC1123Z, time.RFC3339, time.RubyDate, "Monday, 2 January 2006 15:04:05 -07:00"}
	propertytest.Check(t, func(t *rapid.T) {
		zone := time.FixedZone("", rapid.IntRange(-48, 56).Draw(t, "quarterHours")*15*60)
		publishedAt := time.Unix(rapid.Int64Range(0, 4e9).Draw(t, "unixTime"), 0).In(zone)
		durationSec := rapid.IntRange(0, 99*3600).Draw(t, "durationSec")
		document := feedtest.NewDocument(1)
		document.Items[0].PubDate = publishedAt.Format(rapid.SampledFrom(layouts).Draw(t, "layout"))
		document.Items[0].ExtraXML = fmt.Sprintf("<itunes:duration>%d:%02d</itunes:duration>", durationSec/60, durationSec%60)

		parsedFeed, err := feed.Parse([]byte(document.String()), nil)

		if err != nil || !parsedFeed.Items[0].PublishedAt.Equal(publishedAt) || parsedFeed.Items[0].DurationSec != durationSec {
			t.Fatalf("parsed %+v, err = %v, from %+v", parsedFeed.Items, err, document.Items)
		}
	})
}
