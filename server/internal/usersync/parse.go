package usersync

import (
	"encoding/json"
	"fmt"
	"strconv"
	"time"
	"unicode/utf16"

	"github.com/getkin/kin-openapi/openapi3"

	"kilocycle.app/server/api"
)

const (
	// maxClockLead is the error of a clock that the app has corrected by serverTime.
	maxClockLead = 5 * time.Second
	// timeLayout is the format of JavaScript's Date.prototype.toISOString.
	timeLayout = "2006-01-02T15:04:05.000Z"
	// payloadCapacity fits every record except a custom station.
	payloadCapacity = 192
	maxYear         = 9999
)

var validationOptions = []openapi3.SchemaValidationOption{
	openapi3.SetSchemaErrorMessageCustomizer(api.DescribeSchemaError),
	// parseTime checks each time, so the library's slow regular expression is redundant.
	openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(func(string) error { return nil })),
}

// recordParser turns submitted JSON values of one record type into records.
type recordParser struct {
	recordType  RecordType
	keyProperty string
	schema      *openapi3.Schema
	// propertyNames is sorted.
	propertyNames []string
}

// parse validates value and builds its canonical JSON: known properties only, sorted by name,
// with times in UTC milliseconds. Equal records therefore have equal payloads.
func (parser recordParser) parse(value any, now time.Time) (record, error) {
	if err := parser.schema.VisitJSON(value, validationOptions...); err != nil {
		return record{}, err
	}
	submitted, _ := value.(map[string]any)
	updatedAt, err := parseTime(submitted["updatedAt"])
	if err != nil {
		return record{}, fmt.Errorf("/updatedAt: %w", err)
	}
	parsed := record{recordID: recordID{parser.recordType, parser.getKey(value)}, isDeleted: submitted["deleted"] == true}
	if updatedAt.After(now.Add(maxClockLead)) {
		parsed.clampedFromMs, updatedAt = updatedAt.UnixMilli(), now
	}
	parsed.updatedAtMs = updatedAt.UnixMilli()
	parsed.payload, err = parser.encodePayload(submitted, updatedAt)
	return parsed, err
}

// getKey returns the key of a value that may be invalid, or "" if it has none.
func (parser recordParser) getKey(value any) string {
	submitted, _ := value.(map[string]any)
	key, _ := submitted[parser.keyProperty].(string)
	return key
}

func (parser recordParser) encodePayload(submitted map[string]any, updatedAt time.Time) (string, error) {
	payload := make([]byte, 0, payloadCapacity)
	separator := byte('{')
	for _, name := range parser.propertyNames {
		if submitted[name] == nil {
			continue
		}
		payload = append(append(append(payload, separator, '"'), name...), '"', ':')
		separator = ','

		var err error
		if name == "updatedAt" {
			payload = appendTime(payload, updatedAt)
		} else if payload, err = appendValue(payload, parser.schema.Properties[name].Value, submitted[name]); err != nil {
			return "", fmt.Errorf("/%s: %w", name, err)
		}
	}
	return string(append(payload, '}')), nil
}

// appendValue also refuses what kin-openapi accepts and the app's schemas do not, because one
// such record would make every later reply invalid for the app.
func appendValue(payload []byte, schema *openapi3.Schema, value any) ([]byte, error) {
	if schema.Format == "date-time" {
		parsed, err := parseTime(value)
		return appendTime(payload, parsed), err
	}
	switch value := value.(type) {
	case json.Number:
		number, err := value.Float64()
		return strconv.AppendFloat(payload, number, 'f', -1, 64), err
	case string:
		if limit := schema.MaxLength; limit != nil && uint64(len(value)) > *limit && uint64(len(utf16.Encode([]rune(value)))) > *limit {
			return nil, fmt.Errorf("maximum string length is %d UTF-16 code units", *limit)
		}
	}
	encoded, err := json.Marshal(value)
	return append(payload, encoded...), err
}

func parseTime(value any) (time.Time, error) {
	text, _ := value.(string)
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return time.Time{}, fmt.Errorf("value=%.40q is not an RFC 3339 time", text)
	}
	if year := parsed.UTC().Year(); year < 1 || year > maxYear {
		return time.Time{}, fmt.Errorf("year=%d is outside 1 to %d", year, maxYear)
	}
	return parsed, nil
}

func appendTime(payload []byte, value time.Time) []byte {
	return append(value.UTC().AppendFormat(append(payload, '"'), timeLayout), '"')
}
