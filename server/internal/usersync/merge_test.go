package usersync

import (
	"testing"
	"time"
)

func TestLaterWriteWins(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildPreset(2, baseTime))

	f.sync("", buildPreset(0, baseTime.Add(time.Millisecond)))

	f.expectStoredPosition(0)
}

func TestLosingWriteReceivesTheWinner(t *testing.T) {
	f := newFixture(t)
	cursor := f.sync("", buildPreset(1, baseTime.Add(time.Second))).Cursor

	result := f.sync(cursor, buildPreset(2, baseTime))

	if actual := f.getOnlyPreset(result).Position; actual != 1 {
		t.Errorf("returned position = %d, expected 1", actual)
	}
}

func TestTombstoneIsNotUndoneByAnOlderWrite(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildTombstone(baseTime.Add(time.Second)))

	if !f.getOnlyPreset(f.sync("", buildPreset(1, baseTime))).Deleted {
		t.Error("the older write restored the preset")
	}
}

func TestNewerWriteReplacesATombstone(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildTombstone(baseTime))

	if f.getOnlyPreset(f.sync("", buildPreset(1, baseTime.Add(time.Second)))).Deleted {
		t.Error("the tombstone survived a newer write")
	}
}

func TestTombstoneWinsATie(t *testing.T) {
	f := newFixture(t)
	f.sync("", buildPreset(1, baseTime))

	if !f.getOnlyPreset(f.sync("", buildTombstone(baseTime))).Deleted {
		t.Error("the live record won the tie")
	}
}

func TestTieHasTheSameWinnerInEitherOrder(t *testing.T) {
	first := newFixture(t)
	second := first.withNewAccount()

	first.sync("", buildPreset(1, baseTime))
	first.sync("", buildPreset(2, baseTime))
	second.sync("", buildPreset(2, baseTime))
	second.sync("", buildPreset(1, baseTime))

	first.expectStoredPosition(2)
	second.expectStoredPosition(2)
}

func TestOneRequestCanRepeatAKey(t *testing.T) {
	f := newFixture(t)

	f.sync("", buildPreset(1, baseTime), buildPreset(3, baseTime.Add(2*time.Second)), buildPreset(2, baseTime.Add(time.Second)))

	f.expectStoredPosition(3)
}

func TestRepeatedRequestCreatesNoChange(t *testing.T) {
	f := newFixture(t)
	cursor := f.sync("", buildPreset(1, baseTime)).Cursor

	f.sync("", buildPreset(1, baseTime))

	if presets := f.decodePresets(f.sync(cursor)); len(presets) != 0 {
		t.Errorf("changes after the retry = %+v, expected none", presets)
	}
}

func TestFutureStampIsClampedToServerTime(t *testing.T) {
	f := newFixture(t)

	actual := f.getOnlyPreset(f.sync("", buildPreset(1, time.Now().AddDate(10, 0, 0)))).UpdatedAt

	if actual.After(time.Now()) || actual.Before(baseTime) {
		t.Errorf("updatedAt = %s, expected the current time", actual)
	}
}

func TestRepeatedFutureWriteDoesNotUndoALaterEdit(t *testing.T) {
	f := newFixture(t)
	futureWrite := buildPreset(9, time.Now().AddDate(10, 0, 0))
	clampedAt := f.getOnlyPreset(f.sync("", futureWrite)).UpdatedAt
	f.sync("", buildPreset(2, clampedAt.Add(time.Millisecond)))

	f.sync("", futureWrite)

	f.expectStoredPosition(2)
}

func TestMergeOfClampedWrites(t *testing.T) {
	const farFutureMs = 1_000_000_000
	stored := record{updatedAtMs: 1000, clampedFromMs: farFutureMs}

	cases := map[string]struct {
		incoming record
		expected bool
	}{
		"next edit of the same clock":        {record{updatedAtMs: 2000, clampedFromMs: farFutureMs + 1}, true},
		"overtaken edit of the same clock":   {record{updatedAtMs: 2000, clampedFromMs: farFutureMs - 1}, false},
		"retry once the stamp is not future": {record{updatedAtMs: farFutureMs}, false},
		"edit of a correct clock":            {record{updatedAtMs: 2000}, true},
		"much later edit of another clock":   {record{updatedAtMs: 1000 + maxRequestDelay.Milliseconds(), clampedFromMs: farFutureMs / 2}, true},
	}
	for name, testCase := range cases {
		if _, isChanged := mergeRecord(stored, testCase.incoming); isChanged != testCase.expected {
			t.Errorf("%s: isChanged = %t, expected %t", name, isChanged, testCase.expected)
		}
	}
}
