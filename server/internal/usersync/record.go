// Package usersync merges the records of an account's devices by last write wins.
//
// All record types share one table and one merge. To add a type, declare its schema and its lists
// in api/openapi.yaml, add it to recordTypes, and map its lists in the HTTP handler.
package usersync

import (
	"encoding/json"
	"fmt"
	"time"
	"unicode/utf16"

	"github.com/getkin/kin-openapi/openapi3"

	"kilocycle.app/server/api"
)

// RecordType is the name of a record list in a sync request.
type RecordType string

// The record types.
const (
	Presets        RecordType = "presets"
	Follows        RecordType = "follows"
	Positions      RecordType = "positions"
	DownloadRules  RecordType = "downloadRules"
	CustomStations RecordType = "customStations"
)

var recordTypes = []struct {
	name        RecordType
	schemaName  string
	keyProperty string
}{
	{Presets, "Preset", "stationId"},
	{Follows, "Follow", "showId"},
	{Positions, "PlaybackPosition", "episodeId"},
	{DownloadRules, "DownloadRule", "showId"},
	{CustomStations, "CustomStation", "id"},
}

const (
	// maxClockLead is the error of a clock that the app has corrected by serverTime.
	maxClockLead = 5 * time.Second
	// timeLayout is the format of JavaScript's Date.prototype.toISOString.
	timeLayout = "2006-01-02T15:04:05.000Z"
	maxYear    = 9999
)

type recordID struct {
	recordType RecordType
	key        string
}

type record struct {
	recordID
	updatedAtMs int64
	// clampedFromMs is the submitted updatedAt if it was replaced for being in the future, else 0.
	clampedFromMs int64
	isDeleted     bool
	payload       string
}

// recordParser turns submitted JSON values of one record type into records.
type recordParser struct {
	recordType  RecordType
	keyProperty string
	schema      *openapi3.Schema
}

// parse validates value and builds its canonical JSON: known properties only, sorted by name,
// with times in UTC milliseconds. Equal records therefore have equal payloads.
func (parser recordParser) parse(value any, now time.Time) (record, error) {
	if err := parser.schema.VisitJSON(value, openapi3.SetSchemaErrorMessageCustomizer(api.DescribeSchemaError)); err != nil {
		return record{}, err
	}
	submitted, _ := value.(map[string]any)
	properties := make(map[string]any, len(submitted))
	for name, property := range parser.schema.Properties {
		if submitted[name] == nil {
			continue
		}
		normalized, err := normalizeProperty(property.Value, submitted[name])
		if err != nil {
			return record{}, fmt.Errorf("/%s: %w", name, err)
		}
		properties[name] = normalized
	}

	updatedAt, _ := properties["updatedAt"].(timestamp)
	parsed := record{
		recordID:    recordID{parser.recordType, parser.getKey(value)},
		updatedAtMs: int64(updatedAt),
		isDeleted:   properties["deleted"] == true,
	}
	if parsed.updatedAtMs > now.Add(maxClockLead).UnixMilli() {
		parsed.clampedFromMs, parsed.updatedAtMs = parsed.updatedAtMs, now.UnixMilli()
		properties["updatedAt"] = timestamp(parsed.updatedAtMs)
	}
	payload, err := json.Marshal(properties)
	parsed.payload = string(payload)
	return parsed, err
}

// getKey returns the key of a value that may be invalid, or "" if it has none.
func (parser recordParser) getKey(value any) string {
	submitted, _ := value.(map[string]any)
	key, _ := submitted[parser.keyProperty].(string)
	return key
}

// normalizeProperty also refuses what kin-openapi accepts and the app's schemas do not, because one
// such record would make every later reply invalid for the app.
func normalizeProperty(schema *openapi3.Schema, value any) (any, error) {
	switch value := value.(type) {
	case json.Number:
		return value.Float64()
	case string:
		if schema.Format == "date-time" {
			return parseTimestamp(value)
		}
		if limit := schema.MaxLength; limit != nil && uint64(len(value)) > *limit && uint64(len(utf16.Encode([]rune(value)))) > *limit {
			return nil, fmt.Errorf("maximum string length is %d UTF-16 code units", *limit)
		}
	}
	return value, nil
}

// timestamp is a time in Unix milliseconds that is encoded in timeLayout.
type timestamp int64

func parseTimestamp(text string) (timestamp, error) {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return 0, err
	}
	if year := parsed.UTC().Year(); year < 1 || year > maxYear {
		return 0, fmt.Errorf("year=%d is outside 1 to %d", year, maxYear)
	}
	return timestamp(parsed.UnixMilli()), nil
}

func (value timestamp) MarshalText() ([]byte, error) {
	return time.UnixMilli(int64(value)).UTC().AppendFormat(nil, timeLayout), nil
}
