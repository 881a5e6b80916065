package feed

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"time"
)

// A date before this year is a placeholder, such as the year 1 that an unset date prints as.
const minYear = 1900

var (
	dayMonthYearPattern = regexp.MustCompile(`\b(\d{1,2})(?:st|nd|rd|th|\.)?[\s-]+(\pL{3,})\.?,?[\s-]+(\d{4}|\d{2})\b`)
	monthDayYearPattern = regexp.MustCompile(`(\pL{3,})\.?\s+(\d{1,2})(?:st|nd|rd|th)?,?\s+(\d{4})\b`)
	timeOfDayPattern    = regexp.MustCompile(`(\d+):(\d+)(?::(\d+)(?:\.\d+)?)?\s*(?:([ap]m)\b)?\s*([a-z]*)\s*(?:([+-])(\d\d?):?(\d\d)?)?`)

	// English, German, Dutch, French, Spanish, Portuguese and Italian. No prefix begins another month's name.
	monthPrefixes = [12][]string{
		{"jan", "ene", "gen"}, {"feb", "fév", "fev"}, {"mar", "mär", "mrz", "maa", "mrt"}, {"apr", "avr", "abr"},
		{"may", "mai", "mei", "mag"}, {"jun", "juin", "giu"}, {"jul", "juil", "lug"}, {"aug", "aoû", "aou", "ago"},
		{"sep", "set"}, {"oct", "okt", "out", "ott"}, {"nov"}, {"dec", "dez", "déc", "dic"},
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

// parseDate returns the zero time for an unreadable date. gofeed's result serves for the numeric formats.
// Dates with a month name are read here, because gofeed takes most zone names for UTC and fails on misspellings.
func parseDate(text string, gofeedDate *time.Time) time.Time {
	// Fields also splits on no-break spaces, which \s does not match.
	date, isValid := parseNamedMonthDate(strings.Join(strings.Fields(strings.ToLower(text)), " "))
	if !isValid && gofeedDate != nil {
		date = *gofeedDate
	}
	if date.Year() < minYear {
		return time.Time{}
	}
	return date.UTC().Truncate(time.Second)
}

// parseNamedMonthDate ignores the weekday, which publishers often get wrong or translate.
func parseNamedMonthDate(text string) (time.Time, bool) {
	var dayText, monthText, yearText, remainder string
	if match := dayMonthYearPattern.FindStringSubmatch(text); match != nil {
		dayText, monthText, yearText = match[1], match[2], match[3]
		_, remainder, _ = strings.Cut(text, match[0])
	} else if match := monthDayYearPattern.FindStringSubmatch(text); match != nil {
		monthText, dayText, yearText = match[1], match[2], match[3]
		_, remainder, _ = strings.Cut(text, match[0])
	}

	yearLayout := "2006"
	if len(yearText) == 2 {
		yearLayout = "06"
	}
	midnight, err := time.Parse("2 1 "+yearLayout, dayText+" "+strconv.Itoa(findMonth(monthText))+" "+yearText)
	if err != nil {
		return time.Time{}, false
	}
	return midnight.Add(parseUTCTimeOfDay(remainder)), true
}

// findMonth returns 1 to 12, or 0 for an unknown name.
func findMonth(name string) int {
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
	case "am":
		hour %= 12
	case "pm":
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
