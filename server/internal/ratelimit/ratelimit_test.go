package ratelimit_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/ratelimit"
)

var oncePerHour = ratelimit.Rule{Name: "test", Limit: 1, Window: time.Hour}

func mustConsume(t *testing.T, limiter *ratelimit.Limiter, rule ratelimit.Rule, subject string) {
	t.Helper()
	if err := limiter.Consume(t.Context(), rule, subject); err != nil {
		t.Fatal(err)
	}
}

func TestLimitHoldsAcrossConcurrentReplicas(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.Create(t)
	rule := ratelimit.Rule{Name: "test", Limit: 5, Window: time.Hour}

	var allowedCount atomic.Int32
	var group sync.WaitGroup
	for range 2 {
		limiter := ratelimit.New(databasetest.Connect(t, databaseURL))
		for range 10 {
			group.Go(func() {
				if limiter.Consume(t.Context(), rule, "subject") == nil {
					allowedCount.Add(1)
				}
			})
		}
	}
	group.Wait()

	if allowedCount.Load() != 5 {
		t.Errorf("allowedCount = %d, expected 5", allowedCount.Load())
	}
}

func TestRefusalStatesTheRestOfTheWindow(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	limiter := ratelimit.New(db)
	mustConsume(t, limiter, oncePerHour, "subject")
	databasetest.Exec(t, db, "UPDATE rate_limits SET expires_at = now() + interval '10 minutes'")

	exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](limiter.Consume(t.Context(), oncePerHour, "subject"))

	if !isExceeded || exceeded.RetryAfter <= 0 || exceeded.RetryAfter > 10*time.Minute {
		t.Errorf("error = %#v, expected a RetryAfter within 10 minutes", exceeded)
	}
}

func TestSubjectsAndRulesAreCountedSeparately(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.New(databasetest.Open(t))

	mustConsume(t, limiter, oncePerHour, "first")
	mustConsume(t, limiter, oncePerHour, "second")
	mustConsume(t, limiter, ratelimit.Rule{Name: "other", Limit: 1, Window: time.Hour}, "first")
}

func TestCountRestartsAfterTheWindow(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	limiter := ratelimit.New(db)
	mustConsume(t, limiter, oncePerHour, "subject")
	databasetest.Exec(t, db, "UPDATE rate_limits SET expires_at = now()")

	mustConsume(t, limiter, oncePerHour, "subject")

	if limiter.Consume(t.Context(), oncePerHour, "subject") == nil {
		t.Error("the second request of the new window was allowed")
	}
}

func TestDeleteExpiredKeepsOpenWindows(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	limiter := ratelimit.New(db)
	mustConsume(t, limiter, oncePerHour, "expired")
	databasetest.Exec(t, db, "UPDATE rate_limits SET expires_at = now()")
	mustConsume(t, limiter, oncePerHour, "open")

	if err := limiter.DeleteExpired(t.Context()); err != nil {
		t.Fatal(err)
	}

	if rowCount := databasetest.CountRows(t, db, "rate_limits"); rowCount != 1 {
		t.Errorf("rowCount = %d, expected 1", rowCount)
	}
}
