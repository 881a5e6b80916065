package newsroom

import (
	"strings"
	"testing"

	"kilocycle.app/server/internal/expect"
)

func TestExtractScript(t *testing.T) {
	const sentence = "The harbour reopened to all shipping early on Friday morning."
	repeatSentence := func(count int) string { return strings.TrimSpace(strings.Repeat(sentence+" ", count)) }

	for name, test := range map[string]struct {
		paragraphs []string
		expected   string
	}{
		"a long text ends at a sentence": {[]string{"It ended.", repeatSentence(20)}, "It ended. " + repeatSentence(14)},
		"a truncated last sentence":      {[]string{sentence + " Officials said that […]"}, sentence},
		"an abbreviation is no end":      {[]string{sentence + " The U.S. Navy and Dr. Okafor said..."}, sentence},
		"a closing quotation mark":       {[]string{sentence + " “We are back.” Others said…"}, sentence + " “We are back.”"},
		"a byline and a photo credit":    {[]string{"By the news desk", "Photo by a reader, used with permission.", sentence}, sentence},
		"a publishing system's footer":   {[]string{sentence + " Continue reading...", "The post Harbour opens appeared first on Wire."}, sentence},
		"a line without a full stop":     {[]string{"Harbour reopens after a week of storms"}, "Harbour reopens after a week of storms"},
		"a web address":                  {[]string{sentence + " See https://wire.example/map for details."}, sentence + " See for details."},
		"no sentence end":                {[]string{strings.Repeat("word, ", 200)}, strings.Repeat("word, ", 149) + "word…"},
	} {
		t.Run(name, func(t *testing.T) {
			expect.Equal(t, test.expected, extractScript(listProseWords(test.paragraphs)))
		})
	}
}
