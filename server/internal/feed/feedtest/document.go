package feedtest

import (
	"cmp"
	"fmt"
	"html"
	"strings"
	"time"
)

// Item describes an <item>. An empty field leaves its element out.
type Item struct {
	GUID     string
	Title    string
	AudioURL string
	PubDate  string
	// ExtraXML is inserted as it is.
	ExtraXML string
}

// Document describes an RSS feed.
type Document struct {
	// Title defaults to "Test Show".
	Title string
	// ExtraXML is inserted into <channel> as it is.
	ExtraXML string
	Items    []Item
}

// NewItem returns a complete item. A higher number is a later episode.
func NewItem(number int) Item {
	return Item{
		GUID:     fmt.Sprintf("guid-%d", number),
		Title:    fmt.Sprintf("Episode %d", number),
		AudioURL: fmt.Sprintf("https://media.example.com/%d.mp3", number),
		PubDate:  time.Date(2020, time.January, 1, number, 0, 0, 0, time.UTC).Format(time.RFC1123Z),
	}
}

// NewDocument returns a feed with the episodes itemCount down to 1.
func NewDocument(itemCount int) Document {
	var document Document
	for number := itemCount; number > 0; number-- {
		document.Items = append(document.Items, NewItem(number))
	}
	return document
}

// String returns the XML.
func (document Document) String() string {
	var xml strings.Builder
	xml.WriteString(`<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
		xmlns:content="http://purl.org/rss/1.0/modules/content/" xmlns:psc="http://podlove.org/simple-chapters"
		xmlns:podcast="https://podcastindex.org/namespace/1.0"><channel>`)
	writeElement(&xml, "<title>%s</title>", cmp.Or(document.Title, "Test Show"))
	xml.WriteString(document.ExtraXML)
	for _, item := range document.Items {
		xml.WriteString("<item>")
		writeElement(&xml, "<guid>%s</guid>", item.GUID)
		writeElement(&xml, "<title>%s</title>", item.Title)
		writeElement(&xml, "<pubDate>%s</pubDate>", item.PubDate)
		writeElement(&xml, `<enclosure url="%s" type="audio/mpeg"/>`, item.AudioURL)
		xml.WriteString(item.ExtraXML + "</item>")
	}
	return xml.String() + "</channel></rss>"
}

func writeElement(xml *strings.Builder, format, value string) {
	if value != "" {
		fmt.Fprintf(xml, format, html.EscapeString(value))
	}
}
