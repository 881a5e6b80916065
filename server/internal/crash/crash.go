// Package crash stores the app's crash reports, which identify no user and no device.
package crash

import (
	"context"
	"crypto/sha256"
	"fmt"
	"regexp"
	"strings"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/ratelimit"
)

const (
	retention             = 30 * 24 * time.Hour
	fingerprintFrameCount = 3
	fingerprintBytes      = 6
)

var (
	reportsPerIPRule = ratelimit.Rule{Name: "crash_reports_per_ip", Limit: 60, Window: time.Hour}
	// reportsTotalRule bounds the table's size, since the route needs no authentication.
	reportsTotalRule = ratelimit.Rule{Name: "crash_reports_total", Limit: 1000, Window: time.Hour}

	digitsPattern    = regexp.MustCompile(`\d+`)
	frameNamePattern = regexp.MustCompile(`(?m)^\s*at (\S+)`)
)

// Report is one crash.
type Report struct {
	ID             int64
	Fingerprint    string
	Name           string
	Message        string
	Stack          string
	ComponentStack string
	IsFatal        bool
	AppVersion     string
	Platform       string
	OSVersion      string
	OccurredAt     time.Time
	ReceivedAt     time.Time
}

// TableName implements GORM's Tabler.
func (Report) TableName() string { return "crash_reports" }

// Group summarizes the reports that share a fingerprint.
type Group struct {
	Fingerprint    string
	ReportCount    int
	FatalCount     int
	LastReceivedAt time.Time
	// AppVersions and Platforms are comma-separated.
	AppVersions string
	Platforms   string
	// Name and Message are those of the latest report.
	Name    string
	Message string
}

// Service stores and summarizes reports.
type Service struct {
	db      *gorm.DB
	limiter *ratelimit.Limiter
}

// NewService returns a service that keeps reports in db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db, limiter: ratelimit.New(db)}
}

// SaveReport stores a report. clientIP serves the rate limit and is not stored with it.
func (service *Service) SaveReport(ctx context.Context, clientIP string, report Report) error {
	if err := service.limiter.Consume(ctx, reportsPerIPRule, clientIP); err != nil {
		return err
	}
	if err := service.limiter.Consume(ctx, reportsTotalRule, ""); err != nil {
		return err
	}
	report.Fingerprint = computeFingerprint(report)
	report.ReceivedAt = time.Now()
	if err := service.db.WithContext(ctx).Create(&report).Error; err != nil {
		return fmt.Errorf("store crash report: %w", err)
	}
	return nil
}

// ListGroups returns the largest groups among the reports received after since.
func (service *Service) ListGroups(ctx context.Context, since time.Time, limit int) ([]Group, error) {
	var groups []Group
	err := service.db.WithContext(ctx).Raw(`
		SELECT grouped.*, latest.name, latest.message FROM (
			SELECT fingerprint, count(*) AS report_count, count(*) FILTER (WHERE is_fatal) AS fatal_count,
				max(received_at) AS last_received_at, max(id) AS latest_id,
				string_agg(DISTINCT app_version, ',') AS app_versions, string_agg(DISTINCT platform, ',') AS platforms
			FROM crash_reports WHERE received_at > ? GROUP BY fingerprint
		) AS grouped JOIN crash_reports AS latest ON latest.id = grouped.latest_id
		ORDER BY report_count DESC, last_received_at DESC LIMIT ?`, since, limit).Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("group crash reports: %w", err)
	}
	return groups, nil
}

// GetLatestReport returns the most recent report of a group.
func (service *Service) GetLatestReport(ctx context.Context, fingerprint string) (Report, error) {
	var report Report
	if err := service.db.WithContext(ctx).Where("fingerprint = ?", fingerprint).Last(&report).Error; err != nil {
		return Report{}, fmt.Errorf("read crash report with fingerprint=%s: %w", fingerprint, err)
	}
	return report, nil
}

// DeleteExpired deletes the reports that are older than the retention period.
func (service *Service) DeleteExpired(ctx context.Context) error {
	if err := service.db.WithContext(ctx).Where("received_at < ?", time.Now().Add(-retention)).Delete(&Report{}).Error; err != nil {
		return fmt.Errorf("delete expired crash reports: %w", err)
	}
	return nil
}

// computeFingerprint hashes the error and the names of its top frames. It ignores numbers and
// file locations, which differ between occurrences, platforms and releases of one fault.
func computeFingerprint(report Report) string {
	parts := []string{report.Name, report.Message}
	for _, match := range frameNamePattern.FindAllStringSubmatch(report.Stack, fingerprintFrameCount) {
		parts = append(parts, match[1])
	}
	digest := sha256.Sum256([]byte(digitsPattern.ReplaceAllString(strings.Join(parts, "\n"), "0")))
	return fmt.Sprintf("%x", digest[:fingerprintBytes])
}
