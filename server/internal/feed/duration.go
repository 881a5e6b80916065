package feed

import (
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
	unitPattern      = regexp.MustCompile(`\s*([hms])[a-z]*\.?,?\s*`)
)

// parseDurationSec reads "3723", "62:03", "1:02:03" and "1 hr 2 min". It returns 0 for anything else.
func parseDurationSec(text string) int {
	text = strings.ToLower(strings.TrimSpace(text))
	seconds, isValid := parseClockTime(text)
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
