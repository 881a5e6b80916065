package usersync

import (
	"encoding/json"
	"strings"
	"testing"
	"time"
)

func loadParsers(tb testing.TB) map[RecordType]recordParser {
	tb.Helper()
	service, err := NewService(nil)
	if err != nil {
		tb.Fatal(err)
	}
	parsers := map[RecordType]recordParser{}
	for _, parser := range service.parsers {
		parsers[parser.recordType] = parser
	}
	return parsers
}

// parseJSON decodes as the request validator does, with json.Number for numbers.
func parseJSON(parser recordParser, text string) (record, error) {
	decoder := json.NewDecoder(strings.NewReader(text))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil {
		return record{}, err
	}
	return parser.parse(value, baseTime.Add(time.Hour))
}

const validPosition = `{"episodeId":"e","positionSec":750,"completed":false,"updatedAt":"2026-01-01T00:00:00Z"}`

func buildCustomStationJSON(name string) string {
	return `{"id":"s","name":"` + name + `","streamUrl":"http://radio.example/live","logoUrl":null,"updatedAt":"2026-01-01T00:00:00Z","deleted":false}`
}

func TestParseBuildsCanonicalJSON(t *testing.T) {
	text := `{"updatedAt":"2026-01-01T01:00:00.123456+01:00","positionSec":7.5e2,"unknown":1,"episodeId":"e","completed":true}`

	parsed, err := parseJSON(loadParsers(t)[Positions], text)

	expected := `{"completed":true,"episodeId":"e","positionSec":750,"updatedAt":"2026-01-01T00:00:00.123Z"}`
	if err != nil || parsed.payload != expected {
		t.Errorf("payload = %s with error %v, expected %s", parsed.payload, err, expected)
	}
}

func TestParseNamesTheInvalidProperty(t *testing.T) {
	parser := loadParsers(t)[Positions]

	for _, testCase := range []struct{ property, original, replacement string }{
		{"positionSec", "750", "-1"},
		{"positionSec", "750", "1.5"},
		{"positionSec", "750", "1e999"},
		{"positionSec", "750", `"750"`},
		{"episodeId", `"e"`, `""`},
		{"episodeId", `"e"`, `"a\u0000b"`},
		{"episodeId", `"e"`, `"` + strings.Repeat("e", 201) + `"`},
		{"completed", "false", "null"},
		{"updatedAt", "2026-01-01", "2026-02-30"},
		{"updatedAt", "2026-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00"},
	} {
		_, err := parseJSON(parser, strings.Replace(validPosition, testCase.original, testCase.replacement, 1))
		if err == nil || !strings.Contains(err.Error(), testCase.property) {
			t.Errorf("%s = %.20s: error = %v", testCase.property, testCase.replacement, err)
		}
	}
}

func TestParseCountsLengthAsJavaScriptDoes(t *testing.T) {
	parser := loadParsers(t)[CustomStations]

	if _, err := parseJSON(parser, buildCustomStationJSON(strings.Repeat("📻", 100))); err != nil {
		t.Errorf("200 code units: %v", err)
	}
	if _, err := parseJSON(parser, buildCustomStationJSON(strings.Repeat("📻", 101))); err == nil {
		t.Error("202 code units were accepted")
	}
}

// A device sends back what it pulled, so a payload must be valid and must parse to itself.
func FuzzParseRecord(f *testing.F) {
	parsers := loadParsers(f)
	f.Add(validPosition)
	f.Add(buildCustomStationJSON(`<b>\ud83d\u0000`))
	f.Add(`{"stationId":"s","position":-0,"addedAt":"0001-01-01T00:00:00Z","updatedAt":"9999-01-01T00:00:00Z","deleted":true}`)
	f.Fuzz(func(t *testing.T, text string) {
		for _, parser := range parsers {
			parsed, err := parseJSON(parser, text)
			if err != nil {
				continue
			}
			if again, err := parseJSON(parser, parsed.payload); err != nil || again.payload != parsed.payload {
				t.Errorf("payload %s parses to %s with error %v", parsed.payload, again.payload, err)
			}
		}
	})
}
