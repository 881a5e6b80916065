package feed

import (
	"bytes"
	"cmp"
	"encoding/xml"
	"errors"
	"fmt"
	"strings"

	"golang.org/x/net/html/charset"
)

// MaxOPMLBytes is the largest OPML file that is read.
const MaxOPMLBytes = 2 << 20

const maxOPMLEntryCount = 2000

// OPMLEntry is an outline that names a feed.
type OPMLEntry struct {
	Title string
	// Address is as the file has it. Pass it through NormalizeURL.
	Address string
}

type opmlDocument struct {
	XMLName  xml.Name      `xml:"opml"`
	Outlines []opmlOutline `xml:"body>outline"`
}

type opmlOutline struct {
	Attributes []xml.Attr    `xml:",any,attr"`
	Outlines   []opmlOutline `xml:"outline"`
}

// ParseOPML returns the feeds of an OPML file at any depth of nesting, in document order.
func ParseOPML(body []byte) ([]OPMLEntry, error) {
	if len(body) > MaxOPMLBytes {
		return nil, fmt.Errorf("parse OPML: file exceeds MaxOPMLBytes=%d", MaxOPMLBytes)
	}
	decoder := xml.NewDecoder(bytes.NewReader(decodeByteOrderMark(body)))
	decoder.Strict = false // Several apps write "&" unescaped.
	decoder.CharsetReader = charset.NewReaderLabel
	var document opmlDocument
	if err := decoder.Decode(&document); err != nil {
		return nil, fmt.Errorf("parse OPML: file is not an OPML document: %w", err)
	}

	entries := collectOPMLEntries(nil, document.Outlines)
	switch {
	case len(entries) == 0:
		return nil, errors.New("parse OPML: no outline has an xmlUrl attribute")
	case len(entries) > maxOPMLEntryCount:
		return nil, fmt.Errorf("parse OPML: entry_count=%d exceeds maxOPMLEntryCount=%d", len(entries), maxOPMLEntryCount)
	}
	return entries, nil
}

func collectOPMLEntries(entries []OPMLEntry, outlines []opmlOutline) []OPMLEntry {
	for _, outline := range outlines {
		if address := outline.getAttribute("xmlUrl"); address != "" {
			title := cmp.Or(outline.getAttribute("text"), outline.getAttribute("title"))
			entries = append(entries, OPMLEntry{Title: title, Address: address})
		}
		entries = collectOPMLEntries(entries, outline.Outlines)
	}
	return entries
}

func (o opmlOutline) getAttribute(name string) string {
	for _, attribute := range o.Attributes {
		if strings.EqualFold(attribute.Name.Local, name) {
			return strings.TrimSpace(attribute.Value)
		}
	}
	return ""
}
