// Package ratelimit counts requests in PostgreSQL, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Rule allows Limit requests per subject in a Window that starts at the subject's first request.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// ExceededError reports a request beyond the limit of Rule.
type ExceededError struct {
	Rule       Rule
	RetryAfter time.Duration
}

func (err *ExceededError) Error() string {
	return fmt.Sprintf("rate limit %s exceeded: limit=%d per %s", err.Rule.Name, err.Rule.Limit, err.Rule.Window)
}

// Limiter enforces rules.
type Limiter struct {
	db *gorm.DB
}

// New returns a limiter that keeps its counters in db.
func New(db *gorm.DB) *Limiter {
	return &Limiter{db: db}
}

const incrementStatement = `
	INSERT INTO rate_limits AS stored (expires_at, hit_count, key_hash)
	VALUES (now() + make_interval(secs => ?), 1, ?)
	ON CONFLICT (key_hash) DO UPDATE SET
		hit_count = CASE WHEN stored.expires_at <= now() THEN 1 ELSE stored.hit_count + 1 END,
		expires_at = CASE WHEN stored.expires_at <= now() THEN excluded.expires_at ELSE stored.expires_at END
	RETURNING hit_count, ceil(extract(epoch FROM expires_at - now()))::integer`

// Consume counts one request of subject and returns an *ExceededError if it is beyond the limit.
// The subject, which can be an email or IP address, is stored only as a hash.
func (limiter *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	var hitCount, remainingSec int
	err := limiter.db.WithContext(ctx).
		Raw(incrementStatement, rule.Window.Seconds(), hashKey(rule, subject)).
		Row().Scan(&hitCount, &remainingSec)
	if err != nil {
		return fmt.Errorf("count request for rule=%s: %w", rule.Name, err)
	}
	if hitCount > rule.Limit {
		return &ExceededError{Rule: rule, RetryAfter: time.Duration(remainingSec) * time.Second}
	}
	return nil
}

// Refund reverses one Consume, for a request that had no effect.
func (limiter *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	const statement = "UPDATE rate_limits SET hit_count = hit_count - 1 WHERE hit_count > 0 AND key_hash = ?"
	if err := limiter.db.WithContext(ctx).Exec(statement, hashKey(rule, subject)).Error; err != nil {
		return fmt.Errorf("refund request for rule=%s: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired deletes the counters whose window has ended.
func (limiter *Limiter) DeleteExpired(ctx context.Context) error {
	if err := limiter.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= now()").Error; err != nil {
		return fmt.Errorf("delete expired rate limit counters: %w", err)
	}
	return nil
}

func hashKey(rule Rule, subject string) []byte {
	digest := sha256.Sum256([]byte(rule.Name + "\x00" + subject))
	return digest[:]
}
