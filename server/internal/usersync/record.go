// Package usersync merges the records of an account's devices by last write wins.
//
// All record types share one table and one merge. To add a type, declare its schema and its lists
// in api/openapi.yaml, add it to recordTypes, and map its lists in the HTTP handler.
package usersync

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
