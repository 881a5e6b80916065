package feed_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed"
)

func TestParseNewsReadsAnArticle(t *testing.T) {
	const link = "https://wire.example/a"
	wrapRSS := func(item string) string {
		return `<rss version="2.0"><channel><item>` + item + `</item></channel></rss>`
	}
	wrapAtom := func(entry string) string {
		return `<feed xmlns="http://www.w3.org/2005/Atom"><entry><link href="/a"/>` + entry + `</entry></feed>`
	}

	for name, test := range map[string]struct {
		document string
		expected []feed.Article
	}{
		"Atom with an HTML title and only an update time": {
			wrapAtom(`<title type="html">&lt;em&gt;Aurora&lt;/em&gt; &amp;amp; ice</title><updated>2026-03-15T06:00:00+01:00</updated><summary>Text.</summary>`),
			[]feed.Article{{Title: "Aurora & ice", URL: link, Paragraphs: []string{"Text."}, PublishedAt: time.Date(2026, 3, 15, 5, 0, 0, 0, time.UTC)}},
		},
		"Atom with an XHTML title": {
			wrapAtom(`<title type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">Ice <b>melts</b></div></title>`),
			[]feed.Article{{Title: "Ice melts", URL: link}},
		},
		"a title about an element": {
			wrapRSS(`<title><![CDATA[The <dialog> element]]></title><link>/a</link>`),
			[]feed.Article{{Title: "The <dialog> element", URL: link}},
		},
		"a GUID in place of the link": {
			wrapRSS(`<title>Ice</title><guid>` + link + `</guid>`),
			[]feed.Article{{Title: "Ice", URL: link}},
		},
		"headings, captions and scripts": {
			wrapRSS(`<title>Ice</title><link>/a</link><description><![CDATA[<h2>Heading</h2>
				<figure><figcaption>Caption.</figcaption></figure><p>One <a href="/b">link</a>.</p><script>run()</script><p>Two.</p>]]></description>`),
			[]feed.Article{{Title: "Ice", URL: link, Paragraphs: []string{"One link.", "Two."}}},
		},
		"no title":          {wrapRSS(`<link>/a</link><description>Text.</description>`), nil},
		"a javascript link": {wrapRSS(`<title>Ice</title><link>javascript:run()</link><guid>17</guid>`), nil},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := feed.ParseNews([]byte(test.document), &url.URL{Scheme: "https", Host: "wire.example"}, 10)

			if difference := cmp.Diff(test.expected, actual.Articles); err != nil || difference != "" {
				t.Errorf("error %v, articles (-expected +actual):\n%s", err, difference)
			}
		})
	}
}

func TestParseNewsDoesNotCopyTheFeedsSecretsIntoALink(t *testing.T) {
	feedURL := &url.URL{Scheme: "https", User: url.UserPassword("user", "secret"), Host: "wire.example", Path: "/feed", RawQuery: "key=secret"}

	news, err := feed.ParseNews([]byte("<rss><channel><item><title>One</title><link>#one</link></item></channel></rss>"), feedURL, 1)
	if err != nil {
		t.Fatal(err)
	}

	expect.Equal(t, "https://wire.example/feed#one", news.Articles[0].URL)
}
