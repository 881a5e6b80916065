package usersync

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

// device models the app's side of the protocol. Its clock is never corrected, which is the
// hardest case for the server.
type device struct {
	clockSkew time.Duration
	cursor    string
	records   map[string]preset
	pending   map[string]preset
}

// message is a request in transit. The device ignores the reply once it has sent a newer request.
type message struct {
	sender *device
	cursor string
	sent   map[string]preset
}

type simulation struct {
	fixture
	random    *rand.Rand
	devices   []*device
	inTransit []*message
	// latestAcknowledged holds, per key, the latest stamp that any reply confirmed.
	latestAcknowledged map[string]time.Time
	// edits holds every edit by its position, which is unique.
	edits map[int]preset
}

func (s *simulation) editRecord(editor *device, now time.Time) {
	key := fmt.Sprint("station-", s.random.IntN(6))
	stamp := now.Add(editor.clockSkew).Truncate(time.Millisecond)
	if previous := editor.records[key].UpdatedAt; !stamp.After(previous) {
		stamp = previous.Add(time.Millisecond)
	}
	edit := preset{StationID: key, Position: len(s.edits), UpdatedAt: stamp, Deleted: s.random.IntN(3) == 0}
	s.edits[edit.Position], editor.records[key], editor.pending[key] = edit, edit, edit
}

func buildMessage(sender *device) *message {
	return &message{sender: sender, cursor: sender.cursor, sent: maps.Clone(sender.pending)}
}

func (s *simulation) deliverMessage(request *message, isReplyReceived bool) {
	var presets []any
	for _, key := range slices.Sorted(maps.Keys(request.sent)) {
		presets = append(presets, request.sent[key].encode())
	}
	result := s.sync(request.cursor, presets...)
	if !isReplyReceived {
		return
	}

	sender := request.sender
	for key, sent := range request.sent {
		if sender.pending[key] == sent {
			delete(sender.pending, key)
		}
	}
	for _, received := range s.decodePresets(result) {
		if _, isPending := sender.pending[received.StationID]; !isPending {
			sender.records[received.StationID] = received
		}
		if received.UpdatedAt.Before(s.latestAcknowledged[received.StationID]) {
			s.tb.Fatalf("the server went back from %s to %+v", s.latestAcknowledged[received.StationID], received)
		}
		s.latestAcknowledged[received.StationID] = received.UpdatedAt
	}
	sender.cursor = result.Cursor
}

// runSimulation applies random edits and faults, then lets every device sync without faults.
func runSimulation(f fixture, seed uint64, clockSkews []time.Duration, getTime func(step int) time.Time) *simulation {
	s := &simulation{
		fixture:            f.withNewAccount(),
		random:             rand.New(rand.NewPCG(seed, 0)),
		latestAcknowledged: map[string]time.Time{},
		edits:              map[int]preset{},
	}
	for _, clockSkew := range clockSkews {
		s.devices = append(s.devices, &device{clockSkew: clockSkew, records: map[string]preset{}, pending: map[string]preset{}})
	}

	for step := range 120 {
		actor := s.devices[s.random.IntN(len(s.devices))]
		switch roll := s.random.IntN(10); {
		case roll < 4:
			s.editRecord(actor, getTime(step))
		case roll < 7:
			s.inTransit = append(s.inTransit, buildMessage(actor))
		case len(s.inTransit) > 0:
			// A message stays in the list, so it can arrive in any order, many times or never.
			request := s.inTransit[s.random.IntN(len(s.inTransit))]
			s.deliverMessage(request, s.isLatestMessage(request) && s.random.IntN(3) > 0)
		}
		if s.random.IntN(8) == 0 {
			s.deliverMessage(buildMessage(actor), true)
		}
	}
	for range 2 {
		for _, each := range s.devices {
			s.deliverMessage(buildMessage(each), true)
		}
	}
	return s
}

func (s *simulation) isLatestMessage(request *message) bool {
	later := s.inTransit[slices.Index(s.inTransit, request)+1:]
	return !slices.ContainsFunc(later, func(other *message) bool { return other.sender == request.sender })
}

func (s *simulation) expectConvergence(seed uint64) map[string]preset {
	s.tb.Helper()
	stored := map[string]preset{}
	for _, each := range s.decodePresets(s.sync("")) {
		stored[each.StationID] = each
	}
	for index, each := range s.devices {
		if diff := cmp.Diff(stored, each.records); diff != "" {
			s.tb.Errorf("seed=%d: device %d differs from the server:\n%s", seed, index, diff)
		}
	}
	return stored
}

func TestSkewedDevicesConvergeOnTheLatestEdit(t *testing.T) {
	f := newFixture(t)
	// Coarse steps make equal stamps frequent.
	getTime := func(step int) time.Time { return baseTime.Add(time.Duration(step/5) * time.Second) }

	for seed := range uint64(15) {
		s := runSimulation(f, seed, []time.Duration{0, -7 * time.Second, 3 * time.Second}, getTime)

		stored := s.expectConvergence(seed)
		for _, edit := range s.edits {
			winner := stored[edit.StationID]
			if winner.UpdatedAt.Before(edit.UpdatedAt) || !cmp.Equal(winner, s.edits[winner.Position]) {
				t.Errorf("seed=%d: edit %+v was lost to %+v", seed, edit, winner)
			}
		}
	}
}

func TestDevicesConvergeWhenAClockIsYearsAhead(t *testing.T) {
	f := newFixture(t)
	const year = 365 * 24 * time.Hour

	for seed := range uint64(15) {
		s := runSimulation(f, seed, []time.Duration{0, -year, 10 * year}, func(int) time.Time { return time.Now() })

		s.expectConvergence(seed)
	}
}
