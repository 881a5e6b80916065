package main

import (
	_ "embed"
	"fmt"
	"maps"
	"net/http"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/database"
	"kilocycle.app/server/internal/database/databasetest"
)

const (
	// requestsPerRun stays within the hourly limit of crash reports.
	requestsPerRun = 1000
	// maxScannedRowCount is the table size up to which a sequential scan can be the best plan.
	maxScannedRowCount = 2 * requestsPerRun
)

//go:embed testdata/load.sql
var loadDataSQL string

// BenchmarkRoutes drives each route of a real server process over loopback, and fails if a query
// scanned a large table. It takes several minutes, and -short skips it.
func BenchmarkRoutes(b *testing.B) {
	if testing.Short() {
		b.Skip("seeds 2,000,000 rows")
	}
	databaseURL := databasetest.Create(b)
	seedDB := databasetest.Connect(b, databaseURL)
	databasetest.Exec(b, seedDB, loadDataSQL)
	databasetest.Exec(b, seedDB, "VACUUM ANALYZE")
	// A connection reports its statistics when it closes.
	if err := database.Close(seedDB); err != nil {
		b.Fatal(err)
	}

	d := newDeployment(b, databaseURL)
	d.environment["DATABASE_MAX_CONNECTIONS"] = "20"
	d.environment["TRUSTED_PROXIES"] = "127.0.0.1/32"
	d.environment["REQUESTS_PER_IP_PER_MINUTE"] = "1000000"
	databasetest.Exec(b, d.db, "SELECT pg_stat_reset()")
	r := d.startReplica()
	for _, scenario := range buildScenarios(r) {
		for _, connectionCount := range []int{1, 64} {
			b.Run(fmt.Sprintf("%s/connections=%d", scenario.name, connectionCount), func(b *testing.B) {
				measureScenario(b, r, scenario, connectionCount)
			})
		}
	}

	if err := r.stop(syscall.SIGTERM); err != nil {
		b.Fatal(err)
	}
	var scannedTables []string
	err := d.db.Raw(`
		SELECT format('%s: %s scans read %s rows', relname, seq_scan, seq_tup_read) FROM pg_stat_user_tables
		WHERE seq_tup_read > ? * seq_scan`, maxScannedRowCount).Scan(&scannedTables).Error
	if err != nil || len(scannedTables) > 0 {
		b.Errorf("sequential scans = %q with error %v, expected none", scannedTables, err)
	}
}

func measureScenario(b *testing.B, r *replica, scenario scenario, connectionCount int) {
	var latencies []time.Duration
	var elapsed time.Duration
	for b.Loop() {
		databasetest.Exec(b, r.db, "TRUNCATE rate_limits")
		calls := make([]call, requestsPerRun)
		for index := range calls {
			calls[index] = scenario.buildCall(index)
			// Each request has its own client address, as in production.
			headers := map[string]string{"X-Forwarded-For": fmt.Sprintf("10.0.%d.%d", index/256, index%256)}
			maps.Copy(headers, calls[index].headers)
			calls[index].headers = headers
		}

		startTime := time.Now()
		runLatencies, err := sendConcurrently(r, calls, connectionCount)
		if err != nil {
			b.Fatal(err)
		}
		elapsed += time.Since(startTime)
		latencies = append(latencies, runLatencies...)
	}

	slices.Sort(latencies)
	b.ReportMetric(0, "ns/op")
	b.ReportMetric(latencies[len(latencies)/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(latencies[len(latencies)*99/100].Seconds()*1000, "p99-ms")
	b.ReportMetric(float64(len(latencies))/elapsed.Seconds(), "requests/s")
	b.ReportMetric(readResidentMiB(b, r.command.Process.Pid), "rss-MiB")
}

func sendConcurrently(r *replica, calls []call, connectionCount int) ([]time.Duration, error) {
	latencies := make([]time.Duration, len(calls))
	var claimedCount atomic.Int32
	var group errgroup.Group
	for range connectionCount {
		group.Go(func() error {
			for index := int(claimedCount.Add(1)) - 1; index < len(calls); index = int(claimedCount.Add(1)) - 1 {
				startTime := time.Now()
				actual, err := r.trySend(calls[index])
				latencies[index] = time.Since(startTime)
				if err != nil {
					return err
				}
				isFormAccepted := actual.status == http.StatusSeeOther && actual.request.Method == http.MethodPost &&
					actual.header.Get("Location") != "/sign-in"
				if actual.status >= http.StatusMultipleChoices && !isFormAccepted {
					return fmt.Errorf("%s: status=%d body=%s", calls[index].route, actual.status, actual.body)
				}
			}
			return nil
		})
	}
	return latencies, group.Wait()
}

func readResidentMiB(b *testing.B, processID int) float64 {
	b.Helper()
	output, err := exec.CommandContext(b.Context(), "ps", "-o", "rss=", "-p", strconv.Itoa(processID)).Output()
	if err != nil {
		b.Fatal(err)
	}
	residentKiB, err := strconv.ParseFloat(strings.TrimSpace(string(output)), 64)
	if err != nil {
		b.Fatal(err)
	}
	return residentKiB / 1024
}
