package main

import (
	"net/http"
	"strings"
	"syscall"
	"testing"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
)

func TestServeNamesAnInvalidSetting(t *testing.T) {
	d := newTestDeployment(t)

	for _, testCase := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"DATABASE_MAX_CONNECTIONS", "1"},
		{"PUBLIC_URL", "radio.example"},
		{"PUBLIC_URL", "https://radio.example/api"},
		{"SESSION_SIGNING_KEY", testSigningKey[1:]},
		{"SMTP_PORT", "mail"},
		{"SMTP_PORT", "70000"},
		{"SMTP_TLS", "maybe"},
		{"MAIL_FROM", "nobody"},
		{"APPLE_PRIVATE_KEY", "text"},
		{"TRUSTED_PROXIES", "proxy"},
		{"ANDROID_CERT_FINGERPRINTS", "ab"},
	} {
		command := d.buildCommand("serve")
		command.Env = append(command.Env, testCase.name+"="+testCase.value)

		output, err := command.CombinedOutput()

		if err == nil || !strings.Contains(string(output), testCase.name) {
			t.Errorf("%s=%s: error = %v, output = %s", testCase.name, testCase.value, err, output)
		}
	}
}

func TestServeStartsOnlyAfterMigrate(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, databasetest.CreateEmpty(t))
	if output, err := d.runCommand("serve"); err == nil || !strings.Contains(output, "kilocycle migrate") {
		t.Errorf("before migrate: error = %v, output = %s", err, output)
	}

	if output, err := d.runCommand("migrate"); err != nil {
		t.Fatalf("migrate: error = %v, output = %s", err, output)
	}

	d.startReplica().send(call{route: "GET /readyz"}, http.StatusOK)
}

func TestSIGTERMLetsARunningRequestFinish(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	lock := r.db.Begin()
	databasetest.Exec(t, lock, "LOCK TABLE nonces")
	statuses := make(chan int)
	go func() {
		blocked, _ := r.trySend(call{route: "POST /auth/nonce"})
		statuses <- blocked.status
	}()
	expect.WaitUntil(t, "the request waits for the lock", func() bool {
		return r.db.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'INSERT%'").RowsAffected > 0
	})
	exitErrors := make(chan error)
	go func() { exitErrors <- r.stop(syscall.SIGTERM) }()
	expect.WaitUntil(t, "the server refuses new connections", func() bool {
		_, err := r.trySend(call{route: "GET /healthz"})
		return err != nil
	})

	lock.Rollback()

	if status, err := <-statuses, <-exitErrors; status != http.StatusOK || err != nil {
		t.Errorf("status = %d and exit error = %v, expected 200 and none", status, err)
	}
}

func TestInternalErrorIsLoggedAndNotSent(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	databasetest.Exec(t, r.db, "DROP TABLE crash_reports")

	failure := r.expectFailure(call{route: "POST /crashes", body: testCrashJSON}, http.StatusInternalServerError, "internal")

	if strings.Contains(failure.Message, "crash_reports") {
		t.Errorf("message = %q", failure.Message)
	}
	expect.WaitUntil(t, "the log has the cause", func() bool { return strings.Contains(r.log.String(), "store crash report") })
}

func TestUnchangedReplyIsNotSentAgain(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	etag := r.send(call{route: "GET /shows"}, http.StatusOK).header.Get("ETag")

	r.send(call{route: "GET /shows", headers: map[string]string{"If-None-Match": etag}}, http.StatusNotModified)
}
