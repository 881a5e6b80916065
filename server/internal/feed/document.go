package feed

import (
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/mmcdole/gofeed"
	"golang.org/x/net/html/charset"
)

// MaxBytes is the largest feed that is read.
const MaxBytes = 64 << 20

// AcceptHeader is the Accept header of a request for a feed.
const AcceptHeader = "application/rss+xml, application/atom+xml, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.8"

const (
	maxItemCount    = 20_000
	maxElementCount = 1_000_000
	maxElementDepth = 100
	// A document with fewer tags is cheap to parse whatever its structure.
	maxUncheckedTagCount = 400_000
	// Several times what the largest feed needs. Text split by many child elements costs gofeed quadratic time.
	parseTimeout = 30 * time.Second
)

// Errors that Parse wraps.
var (
	ErrWebPage   = errors.New("document is an HTML page, not a feed")
	ErrMalformed = errors.New("document is not a readable RSS or Atom feed")
	ErrTooLarge  = errors.New("feed is too large")
)

func parseDocument(body []byte) (*gofeed.Feed, error) {
	if len(body) > MaxBytes {
		return nil, fmt.Errorf("%w: MaxBytes=%d", ErrTooLarge, MaxBytes)
	}
	body, err := replaceProlog(decodeByteOrderMark(body))
	if err != nil {
		return nil, err
	}
	body = repairReferences(body)
	if err := checkStructure(body); err != nil {
		return nil, err
	}

	parser := gofeed.NewParser()
	// The scan parses the notes of every item, and the first image that it finds is often a tracking pixel.
	parser.RSSTranslator = &gofeed.DefaultRSSTranslator{DisableContentImageScan: true}
	document, err := parser.Parse(deadlineReader{bytes.NewReader(body), time.Now().Add(parseTimeout)})
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrMalformed, err)
	}
	if len(document.Items) > maxItemCount {
		return nil, fmt.Errorf("%w: maxItemCount=%d", ErrTooLarge, maxItemCount)
	}
	return document, nil
}

// deadlineReader is the only way to stop gofeed, which takes no context.
type deadlineReader struct {
	reader   io.Reader
	deadline time.Time
}

func (r deadlineReader) Read(buffer []byte) (int, error) {
	if time.Now().After(r.deadline) {
		return 0, fmt.Errorf("%w: parseTimeout=%s elapsed", ErrTooLarge, parseTimeout)
	}
	return r.reader.Read(buffer)
}

// checkStructure refuses a document that would exhaust the memory or the stack of gofeed, which builds the whole
// tree recursively. Syntax errors are left for gofeed to report.
func checkStructure(body []byte) error {
	if bytes.Count(body, []byte("<")) <= maxUncheckedTagCount {
		return nil
	}

	// gofeed drops these bytes before it tokenizes, so they must not end this scan early.
	decoder := xml.NewDecoder(bytes.NewReader(removeControlBytes(body)))
	decoder.Strict = false
	decoder.CharsetReader = charset.NewReaderLabel
	var depth, elementCount, itemCount int
	for token, err := decoder.Token(); err == nil; token, err = decoder.Token() {
		switch element := token.(type) {
		case xml.StartElement:
			depth++
			elementCount++
			if strings.EqualFold(element.Name.Local, "item") || strings.EqualFold(element.Name.Local, "entry") {
				itemCount++
			}
		case xml.EndElement:
			depth--
		}

		switch {
		case itemCount > maxItemCount:
			return fmt.Errorf("%w: maxItemCount=%d", ErrTooLarge, maxItemCount)
		case elementCount > maxElementCount:
			return fmt.Errorf("%w: maxElementCount=%d", ErrTooLarge, maxElementCount)
		case depth > maxElementDepth:
			return fmt.Errorf("%w: nesting exceeds maxElementDepth=%d", ErrMalformed, maxElementDepth)
		}
	}
	return nil
}

func removeControlBytes(body []byte) []byte {
	return slices.DeleteFunc(slices.Clone(body), func(value byte) bool {
		return value < ' ' && value != '\t' && value != '\n' && value != '\r'
	})
}
