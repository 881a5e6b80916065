package feed

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/mmcdole/gofeed"
)

// A date before this year is a placeholder, such as the year 1 that an unset date prints as.
const minYear = 1900

var (
	dayMonthYearPattern = regexp.MustCompile(
		`\b(?P<day>\d{1,2})(?:st|nd|rd|th|\.| de)?[\s-]+(?P<month>\pL{3,}|\d{1,2}月)(?:\.?,?| de)[\s-]+(?P<year>\d{4}|\d{2})\b`,
	)
	monthDayYearPattern = regexp.MustCompile(`(?P<month>\pL{3,})\.?\s+(?P<day>\d{1,2})(?:st|nd|rd|th)?,?\s+(?P<year>\d{4})\b`)
	yearMonthDayPattern = regexp.MustCompile(`\b(?P<year>\d{4})[-/.](?P<month>\d{1,2})[-/.](?P<day>\d{1,2})`)
	timeOfDayPattern    = regexp.MustCompile(
		`(\d+):(\d+)(?::(\d+)(?:\.\d+)?)?\s*(?:([ap])\.?m\b\.?)?\s*([a-z]*)\s*(?:([+-])(\d\d?)(?::?(\d\d))?\b)?`,
	)

	// English, German, Dutch, Scandinavian, French, Spanish, Portuguese, Italian and Russian.
	// No prefix begins another month's name.
	monthPrefixes = [12][]string{
		{"jan", "ene", "gen", "янв"},
		{"feb", "fév", "fev", "фев"},
		{"mar", "mär", "mrz", "maa", "mrt", "мар"},
		{"apr", "avr", "abr", "апр"},
		{"may", "mai", "maj", "mei", "mag", "май", "мая"},
		{"jun", "juin", "giu", "июн"},
		{"jul", "juil", "lug", "июл"},
		{"aug", "aoû", "aou", "ago", "авг"},
		{"sep", "set", "сен"},
		{"oct", "okt", "out", "ott", "окт"},
		{"nov", "ноя"},
		{"dec", "des", "dez", "déc", "dic", "дек"},
	}

	// An ambiguous abbreviation has the reading that is most common in feeds: CST is Chicago, IST is India.
	utcOffsetHoursByZone = map[string]float64{
		"hst": -10, "akst": -9, "akdt": -8, "pst": -8, "pdt": -7, "mst": -7, "mdt": -6, "cst": -6, "cdt": -5,
		"est": -5, "edt": -4, "ast": -4, "adt": -3, "brt": -3, "art": -3, "nst": -3.5, "ndt": -2.5,
		"bst": 1, "west": 1, "wat": 1, "cet": 1, "mez": 1, "cest": 2, "mesz": 2, "eet": 2, "sast": 2,
		"eest": 3, "eat": 3, "msk": 3, "pkt": 5, "ist": 5.5, "wib": 7, "ict": 7, "hkt": 8, "sgt": 8, "awst": 8,
		"jst": 9, "kst": 9, "acst": 9.5, "aest": 10, "acdt": 10.5, "aedt": 11, "nzst": 12, "nzdt": 13,
	}
)

// parsePublicationTime returns the zero time for an unreadable date. Dates with a month name are read here,
// because gofeed takes most zone names for UTC and fails on misspellings. Its result serves for the numeric formats.
func parsePublicationTime(entry *gofeed.Item) time.Time {
	// Fields also splits on no-break spaces, which \s does not match.
	text := strings.Join(strings.Fields(strings.ToLower(cmp.Or(entry.Published, entry.Updated))), " ")
	date := parseDate(text, dayMonthYearPattern)
	if date.IsZero() {
		gofeedDate := *cmp.Or(entry.PublishedParsed, entry.UpdatedParsed, &time.Time{})
		date = cmp.Or(parseDate(text, monthDayYearPattern), gofeedDate, parseDate(text, yearMonthDayPattern))
	}
	if date.Year() < minYear {
		return time.Time{}
	}
	return date.UTC().Truncate(time.Second)
}

// parseDate reads the date that pattern finds in text, and the time after it, or returns the zero time.
// It ignores the weekday, which publishers often get wrong or translate.
func parseDate(text string, pattern *regexp.Regexp) time.Time {
	match := pattern.FindStringSubmatch(text)
	if match == nil {
		return time.Time{}
	}
	dayText, monthText, yearText := match[pattern.SubexpIndex("day")], match[pattern.SubexpIndex("month")], match[pattern.SubexpIndex("year")]

	yearLayout := "2006"
	if len(yearText) == 2 {
		yearLayout = "06"
	}
	midnight, err := time.Parse("2 1 "+yearLayout, dayText+" "+strconv.Itoa(parseMonth(monthText))+" "+yearText)
	if err != nil {
		return time.Time{}
	}
	_, remainder, _ := strings.Cut(text, match[0])
	return midnight.Add(parseUTCTimeOfDay(remainder))
}

// parseMonth returns the number of a month, or 0 for an unknown name. Japanese and Chinese write March as "3月".
func parseMonth(name string) int {
	if month, err := strconv.Atoi(strings.TrimSuffix(name, "月")); err == nil {
		return month
	}
	for index, prefixes := range monthPrefixes {
		for _, prefix := range prefixes {
			if strings.HasPrefix(name, prefix) {
				return index + 1
			}
		}
	}
	return 0
}

// parseUTCTimeOfDay returns the offset from midnight UTC. Without a valid time it returns noon,
// which keeps the calendar day in nearly every time zone.
func parseUTCTimeOfDay(text string) time.Duration {
	const noon = 12 * time.Hour
	match := timeOfDayPattern.FindStringSubmatch(text)
	if match == nil {
		return noon
	}
	hour, minute, second := parseDigits(match[1]), parseDigits(match[2]), parseDigits(match[3])
	meridiem, zoneName, offsetSign := match[4], match[5], match[6]
	if hour > 24 || minute > 59 {
		return noon
	}
	if second > 60 {
		second = 0
	}
	switch meridiem {
	case "a":
		hour %= 12
	case "p":
		hour = hour%12 + 12
	}

	utcOffset := time.Duration(utcOffsetHoursByZone[zoneName] * float64(time.Hour))
	if offsetSign != "" {
		utcOffset, _ = time.ParseDuration(offsetSign + match[7] + "h" + cmp.Or(match[8], "0") + "m")
	}
	return time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute + time.Duration(second)*time.Second - utcOffset
}

// parseDigits returns 0 for "", and the largest int on overflow.
func parseDigits(digits string) int {
	value, _ := strconv.Atoi(digits)
	return value
}
