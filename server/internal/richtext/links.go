package richtext

import (
	"net/url"
	"regexp"
	"strings"

	"golang.org/x/net/html"
)

// An address ends before sentence punctuation, and takes in parentheses only as a pair.
var bareURLPattern = regexp.MustCompile(
	`(?:https?://|\bwww\.)(?:[^\s<>"()“”，。、（）]|\([^\s<>"()]*\))*(?:[\pL\pN/=_#-]|\([^\s<>"()]*\))`,
)

func readLinkTarget(tokenizer *html.Tokenizer) string {
	for hasMore := true; hasMore; {
		var name, value []byte
		name, value, hasMore = tokenizer.TagAttr()
		if string(name) == "href" {
			return normalizeLink(string(value))
		}
	}
	return ""
}

// normalizeLink returns "" for a target that is not a web or mail address.
func normalizeLink(target string) string {
	target = strings.TrimSpace(target)
	if strings.HasPrefix(target, "www.") {
		target = "https://" + target
	}
	link, err := url.Parse(target)
	if err != nil {
		return ""
	}
	isWebLink := (link.Scheme == "http" || link.Scheme == "https") && link.Host != ""
	if !isWebLink && link.Scheme != "mailto" {
		return ""
	}
	return link.String()
}

func linkBareURLs(spans []Span) []Span {
	linkedSpans := make([]Span, 0, len(spans))
	for _, span := range spans {
		if span.URL != "" {
			linkedSpans = append(linkedSpans, span)
			continue
		}

		offset := 0
		appendUntil := func(end int, link string) {
			if end > offset {
				part := Span{Text: span.Text[offset:end], Style: span.Style}
				part.URL = link
				linkedSpans = append(linkedSpans, part)
			}
			offset = end
		}
		for _, match := range bareURLPattern.FindAllStringIndex(span.Text, -1) {
			appendUntil(match[0], "")
			appendUntil(match[1], normalizeLink(span.Text[match[0]:match[1]]))
		}
		appendUntil(len(span.Text), "")
	}
	return linkedSpans
}
