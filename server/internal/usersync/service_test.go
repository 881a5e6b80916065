package usersync

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/database/databasetest"
)

var ignoreMessage = cmpopts.IgnoreFields(Rejection{}, "Message")

func TestAccountCannotReadAnotherAccountsRecords(t *testing.T) {
	owner := newFixture(t)
	emptyCursor := owner.sync("").Cursor
	owner.sync("", buildPreset(1, baseTime))

	if presets := owner.decodePresets(owner.withNewAccount().sync(emptyCursor)); len(presets) != 0 {
		t.Errorf("the other account received %+v", presets)
	}
}

func TestAccountCannotWriteAnotherAccountsRecords(t *testing.T) {
	owner := newFixture(t)
	owner.sync("", buildPreset(1, baseTime))

	owner.withNewAccount().sync("", buildPreset(2, baseTime.Add(time.Hour)))

	owner.expectStoredPosition(1)
}

func TestUnusableCursorRestartsThePull(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildPreset(1, baseTime))
	foreignCursor := f.withNewAccount().sync("", buildPreset(2, baseTime)).Cursor

	for _, cursor := range []string{foreignCursor, "text", getCursorPrefix(f.accountID) + "x"} {
		f.getOnlyPreset(f.sync(cursor))
	}
}

func TestCursorStaysUsableAfterABackupIsRestored(t *testing.T) {
	f := newFixture(t)
	cursor := f.sync("", buildPresets("lost", 3, baseTime)...).Cursor
	databasetest.Exec(t, f.db, "DELETE FROM sync_states")

	f.sync("", buildPreset(1, baseTime))

	f.getOnlyPreset(f.sync(cursor))
}

func TestPullIsPaged(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildPresets("first", 1000, baseTime)...)
	if f.sync("").HasMore {
		t.Error("a full last page reports HasMore")
	}
	f.sync("", buildPresets("second", 1, baseTime)...)

	firstPage := f.sync("")
	secondPage := f.sync(firstPage.Cursor)

	if len(firstPage.Records[Presets]) != 1000 || !firstPage.HasMore {
		t.Errorf("first page: %d records, HasMore = %t", len(firstPage.Records[Presets]), firstPage.HasMore)
	}
	if f.getOnlyPreset(secondPage).StationID != "second-0" || secondPage.HasMore {
		t.Errorf("second page = %+v", secondPage)
	}
}

func TestWinnersAndChangesShareTheReplyLimitWithoutLoss(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildPresets("remote", 700, baseTime)...)

	firstPage := f.sync("", buildPresets("local", 600, baseTime)...)
	secondPage := f.sync(firstPage.Cursor)

	receivedKeys := map[string]bool{}
	for _, received := range append(f.decodePresets(firstPage), f.decodePresets(secondPage)...) {
		receivedKeys[received.StationID] = true
	}
	if len(firstPage.Records[Presets]) != 1000 || len(receivedKeys) != 1300 {
		t.Errorf("first page has %d records and both have %d keys, expected 1000 and 1300", len(firstPage.Records[Presets]), len(receivedKeys))
	}
}

func TestRequestOverTheRecordLimitIsRefusedWhole(t *testing.T) {
	f := newFixture(t)
	request := Request{Records: map[RecordType][]any{Presets: buildPresets("station", 1000, baseTime), Follows: {nil}}}

	_, err := f.service.Sync(t.Context(), f.accountID, request)

	if !errors.Is(err, ErrTooManyRecords) || databasetest.CountRows(t, f.db, "sync_records") != 0 {
		t.Errorf("error = %v, expected ErrTooManyRecords and no stored record", err)
	}
}

func TestFullAccountRefusesOnlyNewKeys(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildPreset(1, baseTime))
	databasetest.Exec(t, f.db, "UPDATE sync_states SET record_count = record_count + 199998")

	result := f.sync("", append(buildPresets("new", 2, baseTime), buildPreset(2, baseTime.Add(time.Second)))...)

	if diff := cmp.Diff([]Rejection{{Presets, 1, "new-1", CodeAccountFull, ""}}, result.Rejected, ignoreMessage); diff != "" {
		t.Error(diff)
	}
	expected := []preset{{"new-0", 0, baseTime, false}, {"jazz", 2, baseTime.Add(time.Second), false}}
	if diff := cmp.Diff(expected, f.decodePresets(f.sync(""))); diff != "" {
		t.Error(diff)
	}
}

func TestInvalidRecordDoesNotBlockTheRest(t *testing.T) {
	f := newFixture(t)

	result := f.sync("", map[string]any{"stationId": "broken"}, buildPreset(1, baseTime), "text")

	expected := []Rejection{{Presets, 0, "broken", CodeInvalidRecord, ""}, {Presets, 2, "", CodeInvalidRecord, ""}}
	if diff := cmp.Diff(expected, result.Rejected, ignoreMessage); diff != "" {
		t.Error(diff)
	}
	f.expectStoredPosition(1)
}

func TestPushToADeletedAccountIsRefused(t *testing.T) {
	f := newFixture(t)
	databasetest.Exec(t, f.db, "DELETE FROM accounts")

	_, err := f.service.Sync(t.Context(), f.accountID, Request{Records: map[RecordType][]any{Presets: {buildPreset(1, baseTime)}}})

	if !errors.Is(err, ErrAccountMissing) {
		t.Errorf("error = %v, expected ErrAccountMissing", err)
	}
}

func TestListKeysOmitsTombstones(t *testing.T) {
	f := newFixture(t)
	f.sync("", append(buildPresets("live", 1, baseTime), buildTombstone(baseTime))...)

	keys, err := f.service.ListKeys(t.Context(), f.accountID, Presets)

	if err != nil || !cmp.Equal(keys, []string{"live-0"}) {
		t.Errorf("keys = %v with error %v", keys, err)
	}
}

func TestPullDuringConcurrentPushesSkipsNothing(t *testing.T) {
	f := newFixture(t)
	const writerCount, pushCount = 4, 20
	var writers errgroup.Group
	for writerIndex := range writerCount {
		writers.Go(func() error {
			for pushIndex := range pushCount {
				presets := buildPresets(fmt.Sprintf("%d-%d", writerIndex, pushIndex), 1, baseTime)
				if _, err := f.service.Sync(t.Context(), f.accountID, Request{Records: map[RecordType][]any{Presets: presets}}); err != nil {
					return err
				}
			}
			return nil
		})
	}
	writersResult := make(chan error, 1)
	go func() { writersResult <- writers.Wait() }()

	cursor, receivedCount := "", 0
	for isLastPull := false; !isLastPull; {
		isLastPull = len(writersResult) > 0
		result := f.sync(cursor)
		cursor, receivedCount = result.Cursor, receivedCount+len(result.Records[Presets])
	}

	if err := <-writersResult; err != nil || receivedCount != writerCount*pushCount {
		t.Errorf("received %d records with error %v, expected %d", receivedCount, err, writerCount*pushCount)
	}
}

func TestConcurrentPushesOfOneKeyKeepTheLatest(t *testing.T) {
	f := newFixture(t)

	var writers errgroup.Group
	for position := 20; position > 0; position-- {
		writers.Go(func() error {
			presets := []any{buildPreset(position, baseTime.Add(time.Duration(position)*time.Second))}
			_, err := f.service.Sync(t.Context(), f.accountID, Request{Records: map[RecordType][]any{Presets: presets}})
			return err
		})
	}

	if err := writers.Wait(); err != nil {
		t.Fatal(err)
	}
	f.expectStoredPosition(20)
}

func TestStatementCountDoesNotDependOnTheRecordCount(t *testing.T) {
	f := newFixture(t)
	statementCount := 0
	countStatement := func(*gorm.DB) { statementCount++ }
	if err := errors.Join(f.db.Callback().Row().Register("count", countStatement), f.db.Callback().Raw().Register("count", countStatement)); err != nil {
		t.Fatal(err)
	}

	cursor := ""
	for _, recordCount := range []int{1, 1000} {
		statementCount = 0
		cursor = f.sync(cursor, buildPresets(fmt.Sprint(recordCount), recordCount, baseTime)...).Cursor
		if statementCount != 2 {
			t.Errorf("%d records took %d statements, expected 2", recordCount, statementCount)
		}
	}
}
