package feed

import (
	"cmp"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"
)

// A larger value is milliseconds or bytes written in the wrong field.
const maxDurationSec = 100 * 60 * 60

var (
	clockTimePattern = regexp.MustCompile(`^\d+(?::\d+){0,2}(?:\.\d+)?$`)
	// A clock time at the start of a text, before a unit or a fraction.
	leadingClockTimePattern = regexp.MustCompile(`^\d+(?::\d+)+`)
	unitPattern             = regexp.MustCompile(`([hms])[a-z]*\.?,?`)
)

// parseDurationSec reads "3723", "62:03", "1:02:03", "1 hr 2 min" and "PT1H2M". It returns 0 for anything else.
func parseDurationSec(text string) int {
	text = strings.TrimPrefix(strings.Join(strings.Fields(strings.ToLower(text)), ""), "pt")
	seconds, isValid := parseClockTime(cmp.Or(leadingClockTimePattern.FindString(text), text))
	if !isValid {
		duration, _ := time.ParseDuration(unitPattern.ReplaceAllString(text, "$1"))
		seconds = duration.Seconds()
	}
	if seconds < 0 || seconds > maxDurationSec {
		return 0
	}
	return int(math.Floor(seconds))
}

// parseClockTime returns the seconds in [[hours:]minutes:]seconds[.fraction].
func parseClockTime(text string) (float64, bool) {
	if !clockTimePattern.MatchString(text) {
		return 0, false
	}
	var seconds float64
	for part := range strings.SplitSeq(text, ":") {
		value, _ := strconv.ParseFloat(part, 64)
		seconds = seconds*60 + value
	}
	return seconds, true
}
