package crash

import (
	"errors"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/ratelimit"
)

const testClientIP = "192.0.2.1"

func saveReports(t *testing.T, service *Service, reports ...Report) {
	t.Helper()
	for _, report := range reports {
		if err := service.SaveReport(t.Context(), testClientIP, report); err != nil {
			t.Fatal(err)
		}
	}
}

func TestListGroupsJoinsOccurrencesOfOneFault(t *testing.T) {
	t.Parallel()
	service := NewService(databasetest.Open(t))
	saveReports(t, service,
		Report{Name: "RangeError", Message: "index 3", Stack: "at stepPreset (main.jsbundle:1:10)", AppVersion: "1.0.0", Platform: "ios", IsFatal: true},
		Report{Name: "RangeError", Message: "index 12", Stack: "at stepPreset (index.android.bundle:1:99)", AppVersion: "1.1.0", Platform: "android"},
		Report{Name: "RangeError", Message: "index 3", Stack: "at seekTo (main.jsbundle:1:10)", AppVersion: "1.0.0", Platform: "ios"},
	)

	actual, err := service.ListGroups(t.Context(), time.Time{}, 10)
	if err != nil {
		t.Fatal(err)
	}

	expected := []Group{
		{ReportCount: 2, FatalCount: 1, AppVersions: "1.0.0,1.1.0", Platforms: "android,ios", Name: "RangeError", Message: "index 12"},
		{ReportCount: 1, AppVersions: "1.0.0", Platforms: "ios", Name: "RangeError", Message: "index 3"},
	}
	if diff := cmp.Diff(expected, actual, cmpopts.IgnoreFields(Group{}, "Fingerprint", "LastReceivedAt")); diff != "" {
		t.Error(diff)
	}
}

func TestReportsFromOneIPAreLimited(t *testing.T) {
	t.Parallel()
	service := NewService(databasetest.Open(t))
	saveReports(t, service, make([]Report, reportsPerIPRule.Limit)...)

	if _, isExceeded := errors.AsType[*ratelimit.ExceededError](service.SaveReport(t.Context(), testClientIP, Report{})); !isExceeded {
		t.Error("a report beyond the limit was stored")
	}
}

func TestReportsExpireAfter30Days(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	service := NewService(db)
	saveReports(t, service, Report{Name: "expired"}, Report{Name: "kept"})
	databasetest.Exec(t, db, "UPDATE crash_reports SET received_at = now() - interval '1 hour' * CASE name WHEN 'kept' THEN 719 ELSE 721 END")

	if err := service.DeleteExpired(t.Context()); err != nil {
		t.Fatal(err)
	}

	groups, err := service.ListGroups(t.Context(), time.Time{}, 10)
	if err != nil || len(groups) != 1 || groups[0].Name != "kept" {
		t.Errorf("groups = %+v with error %v, expected only the newer report", groups, err)
	}
}
