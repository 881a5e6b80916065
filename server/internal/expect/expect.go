// Package expect holds the assertions that the tests of several packages share.
package expect

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// Equal fails the test when actual differs from expected.
func Equal[Value any](tb testing.TB, expected, actual Value) {
	tb.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		tb.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

// NoError stops the test when err is not nil.
func NoError(tb testing.TB, err error) {
	tb.Helper()
	if err != nil {
		tb.Fatal(err)
	}
}

// WaitUntil polls isSatisfied, and stops the test when it is still false after waitTimeout.
func WaitUntil(tb testing.TB, description string, isSatisfied func() bool) {
	tb.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			tb.Fatalf("waitTimeout=%s elapsed before %s", waitTimeout, description)
		}
	}
}
