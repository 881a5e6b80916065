//go:build unix

package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/httpapi/apigen"
)

const (
	failoverDeviceCount = 4
	pushesPerPhase      = 50
)

// syncLoad is devices of one account that push new presets to two replicas in turn.
type syncLoad struct {
	token    string
	replicas [2]atomic.Pointer[replica]
	// acknowledgedKeys holds the station id of each push that received status 200.
	acknowledgedKeys   sync.Map
	acknowledgedCounts [2]atomic.Int32
}

// runDevice never retries a push, so that a retry cannot replace a lost change.
func (load *syncLoad) runDevice(ctx context.Context, deviceIndex int) {
	cursor := ""
	for pushIndex := 0; ctx.Err() == nil; pushIndex++ {
		key, replicaIndex := fmt.Sprintf("station-%d-%d", deviceIndex, pushIndex), pushIndex%2
		body := fmt.Sprintf(`{"cursor":%q,"presets":[%s]}`, cursor, strings.Replace(testPresetJSON, "jazz", key, 1))
		actual, err := load.replicas[replicaIndex].Load().trySend(call{route: "POST /sync", token: load.token, body: body})

		var result apigen.SyncResult
		if err == nil && actual.status == http.StatusOK && json.Unmarshal(actual.body, &result) == nil {
			cursor = result.Cursor
			load.acknowledgedKeys.Store(key, true)
			load.acknowledgedCounts[replicaIndex].Add(1)
		} else {
			time.Sleep(pushRetryDelay)
		}
	}
}

func (load *syncLoad) waitForPushes(t *testing.T, replicaIndexes ...int) {
	t.Helper()
	for _, index := range replicaIndexes {
		expectedCount := load.acknowledgedCounts[index].Load() + pushesPerPhase
		expect.WaitUntil(t, fmt.Sprintf("replica %d acknowledges pushes", index), func() bool {
			return load.acknowledgedCounts[index].Load() >= expectedCount
		})
	}
}

func (r *replica) pullStationIDs(token string) map[string]bool {
	r.tb.Helper()
	type page struct {
		Presets []struct{ StationID string }
		Cursor  string
		HasMore bool
	}
	stationIDs := map[string]bool{}
	for result := (page{HasMore: true}); result.HasMore; {
		result = fetchJSON[page](r, call{route: "POST /sync", token: token, body: fmt.Sprintf(`{"cursor":%q}`, result.Cursor)})
		for _, preset := range result.Presets {
			stationIDs[preset.StationID] = true
		}
	}
	return stationIDs
}

func TestNoAcknowledgedChangeIsLostWhenAReplicaAndPostgreSQLCrash(t *testing.T) {
	t.Parallel()
	postgres := startCluster(t)
	d := newDeployment(t, postgres.url)
	d.environment["REQUESTS_PER_IP_PER_MINUTE"] = "1000000"
	if output, err := d.runCommand("migrate"); err != nil {
		t.Fatalf("migrate: %v\n%s", err, output)
	}
	killed, survivor := d.startReplica(), d.startReplica()
	load := &syncLoad{token: killed.signIn(testEmail)}
	load.replicas[0].Store(killed)
	load.replicas[1].Store(survivor)
	ctx, stopLoad := context.WithCancel(t.Context())
	var devices sync.WaitGroup
	for deviceIndex := range failoverDeviceCount {
		devices.Go(func() { load.runDevice(ctx, deviceIndex) })
	}
	load.waitForPushes(t, 0, 1)

	_ = killed.stop(syscall.SIGKILL)
	load.waitForPushes(t, 1)
	load.replicas[0].Store(d.startReplica())
	load.waitForPushes(t, 0)

	postgres.crash()
	survivor.send(call{route: "GET /healthz"}, http.StatusOK)
	survivor.expectFailure(call{route: "GET /readyz"}, http.StatusServiceUnavailable, "unavailable")
	postgres.start()
	load.waitForPushes(t, 0, 1)
	stopLoad()
	devices.Wait()

	storedKeys := survivor.pullStationIDs(load.token)
	for key := range load.acknowledgedKeys.Range {
		if !storedKeys[key.(string)] {
			t.Errorf("the acknowledged preset %s is lost", key)
		}
	}
	db := databasetest.Connect(t, postgres.url)
	databasetest.Exec(t, db, "INSERT INTO river_job (kind, args, max_attempts, metadata) VALUES ('cleanup', '{}', 1, '{\"probe\":true}')")
	expect.WaitUntil(t, "a replica works a new job", func() bool {
		return db.Exec("SELECT FROM river_job WHERE metadata->>'probe' = 'true' AND attempt > 0").RowsAffected > 0
	})
}
