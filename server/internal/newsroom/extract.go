package newsroom

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	// News is read at about 150 words a minute.
	wordsPerSecond  = 2.5
	targetWordCount = 150
	// maxScriptLength keeps a headline and its script within what speech endpoints and Android accept.
	maxScriptLength = 2000
	// A longer word is an address or an identifier, which is not worth speaking.
	maxWordLength = 40

	closingMarks = `"'”’»)]`
	openingMarks = `"'“‘«([`
)

var (
	// What publishing systems add to the text of a feed entry.
	boilerplatePattern = regexp.MustCompile(`(?i)^the post .* (?:appeared first|first appeared) on .*$` +
		`|^(?:originally published|photos?|images?|credits?)(?::| on | by | via | credits?\b).*$` +
		`|\b(?:continue reading|read more|read the full (?:story|article))\W*$`)
	truncationMarkPattern = regexp.MustCompile(`\s*\[(?:…|\.\.\.)\]$`)
	webAddressPattern     = regexp.MustCompile(`(?i)\bhttps?://|\bwww\.`)
	// An initial, a dotted abbreviation such as "U.S.", or a title.
	abbreviationPattern = regexp.MustCompile(`^(?:(?:\pL\.)+|(?:Mr|Mrs|Ms|Dr|Prof|St|Mt|Gen|Gov|Sen|Rep|Lt|Col|No|vs)\.)$`)
)

// listProseWords returns the words of the paragraphs that read as sentences, which leaves out bylines and labels.
// When none does, as in a one-line description without a full stop, it returns the words of all.
func listProseWords(paragraphs []string) []string {
	var proseWords, allWords []string
	for _, paragraph := range paragraphs {
		paragraph = strings.TrimSpace(boilerplatePattern.ReplaceAllString(paragraph, ""))
		words := slices.DeleteFunc(strings.Fields(truncationMarkPattern.ReplaceAllString(paragraph, "…")), isUnspeakable)
		allWords = append(allWords, words...)
		if slices.ContainsFunc(words, hasFinalPunctuation) {
			proseWords = append(proseWords, words...)
		}
	}
	if len(proseWords) == 0 {
		return allWords
	}
	return proseWords
}

// extractScript returns as many whole sentences from the start of words as fit the target length.
// Without a sentence end in that length, it cuts between two words.
func extractScript(words []string) string {
	var fittingCount, sentenceWordCount, length int
	for index, word := range words[:min(len(words), targetWordCount)] {
		if length += utf8.RuneCountInString(word) + 1; length > maxScriptLength {
			break
		}
		fittingCount = index + 1
		if isSentenceEnd(words, index) {
			sentenceWordCount = fittingCount
		}
	}

	switch {
	case sentenceWordCount >= minLeadWordCount:
		return joinFirstWords(words, sentenceWordCount)
	case fittingCount < len(words):
		return strings.TrimRight(joinFirstWords(words, fittingCount), ",;:") + "…"
	default:
		return strings.Join(words, " ")
	}
}

func isSentenceEnd(words []string, index int) bool {
	if !hasFinalPunctuation(words[index]) {
		return false
	}
	if index == len(words)-1 {
		return true
	}
	nextCharacter, _ := utf8.DecodeRuneInString(strings.TrimLeft(words[index+1], openingMarks))
	return !unicode.IsLower(nextCharacter) && !abbreviationPattern.MatchString(strings.TrimLeft(words[index], openingMarks))
}

// hasFinalPunctuation is false for an ellipsis, which marks a truncated sentence.
func hasFinalPunctuation(word string) bool {
	word = strings.TrimRight(word, closingMarks)
	lastCharacter, _ := utf8.DecodeLastRuneInString(word)
	return strings.ContainsRune(".!?", lastCharacter) && !strings.HasSuffix(word, "...")
}

func isUnspeakable(word string) bool {
	return utf8.RuneCountInString(word) > maxWordLength || webAddressPattern.MatchString(word)
}

func joinFirstWords(words []string, maxWordCount int) string {
	return strings.Join(words[:min(len(words), maxWordCount)], " ")
}
