package usersync

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/database/databasetest"
)

// baseTime is in the past, so that stamps derived from it are not clamped.
var baseTime = time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC)

type fixture struct {
	tb        testing.TB
	db        *gorm.DB
	service   *Service
	accountID uuid.UUID
}

// preset is the decoded form of a Preset in a result.
type preset struct {
	StationID string
	Position  int
	UpdatedAt time.Time
	Deleted   bool
}

func newFixture(tb testing.TB) fixture {
	tb.Helper()
	if t, isTest := tb.(*testing.T); isTest {
		t.Parallel()
	}
	db := databasetest.Open(tb)
	service, err := NewService(db)
	if err != nil {
		tb.Fatal(err)
	}
	return fixture{tb: tb, db: db, service: service}.withNewAccount()
}

func (f fixture) withNewAccount() fixture {
	f.tb.Helper()
	f.accountID = uuid.New()
	databasetest.Exec(f.tb, f.db, "INSERT INTO accounts (id) VALUES (?)", f.accountID)
	return f
}

func (f fixture) sync(cursor string, presets ...any) Result {
	f.tb.Helper()
	return f.syncRecords(Request{Cursor: cursor, Records: map[RecordType][]any{Presets: presets}})
}

func (f fixture) syncRecords(request Request) Result {
	f.tb.Helper()
	result, err := f.service.Sync(f.tb.Context(), f.accountID, request)
	if err != nil {
		f.tb.Fatal(err)
	}
	return result
}

func (f fixture) decodePresets(result Result) []preset {
	f.tb.Helper()
	presets := make([]preset, len(result.Records[Presets]))
	for index, payload := range result.Records[Presets] {
		if err := json.Unmarshal([]byte(payload), &presets[index]); err != nil {
			f.tb.Fatal(err)
		}
	}
	return presets
}

// getOnlyPreset returns the preset of a result that must have exactly one.
func (f fixture) getOnlyPreset(result Result) preset {
	f.tb.Helper()
	presets := f.decodePresets(result)
	if len(presets) != 1 {
		f.tb.Fatalf("presets = %+v, expected exactly one", presets)
	}
	return presets[0]
}

func (f fixture) expectStoredPosition(expected int) {
	f.tb.Helper()
	if actual := f.getOnlyPreset(f.sync("")).Position; actual != expected {
		f.tb.Errorf("stored position = %d, expected %d", actual, expected)
	}
}

func (value preset) encode() map[string]any {
	return map[string]any{
		"stationId": value.StationID,
		"position":  json.Number(fmt.Sprint(value.Position)),
		"addedAt":   baseTime.Format(time.RFC3339),
		"updatedAt": value.UpdatedAt.Format(time.RFC3339Nano),
		"deleted":   value.Deleted,
	}
}

func buildPreset(position int, updatedAt time.Time) map[string]any {
	return preset{StationID: "jazz", Position: position, UpdatedAt: updatedAt}.encode()
}

func buildTombstone(updatedAt time.Time) map[string]any {
	return preset{StationID: "jazz", UpdatedAt: updatedAt, Deleted: true}.encode()
}

func buildPresets(keyPrefix string, count int, updatedAt time.Time) []any {
	presets := make([]any, count)
	for index := range presets {
		presets[index] = preset{StationID: fmt.Sprintf("%s-%d", keyPrefix, index), Position: index, UpdatedAt: updatedAt}.encode()
	}
	return presets
}
