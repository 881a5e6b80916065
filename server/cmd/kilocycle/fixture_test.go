package main

import (
	"bytes"
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"gorm.io/gorm"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/identity/identitytest"
	"kilocycle.app/server/internal/mailer/mailertest"
)

const (
	// runMainVariable makes the test binary act as the kilocycle command, so that tests run the
	// real process, with the race detector and without a separate build.
	runMainVariable = "KILOCYCLE_TEST_RUN_MAIN"
	testSigningKey  = "0123456789abcdef0123456789abcdef"
	responseTimeout = 2 * time.Minute
	pushRetryDelay  = 10 * time.Millisecond
)

var listenAddressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

// deployment is a database with the mock services and settings that its replicas share.
type deployment struct {
	tb          testing.TB
	db          *gorm.DB
	mailServer  *mailertest.Server
	provider    *identitytest.Provider
	environment map[string]string
}

func newDeployment(tb testing.TB, databaseURL string) *deployment {
	tb.Helper()
	mailServer, provider := mailertest.Start(tb), identitytest.Start(tb)
	return &deployment{tb: tb, db: databasetest.Connect(tb, databaseURL), mailServer: mailServer, provider: provider, environment: map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "6",
		"LISTEN_ADDRESS":           "127.0.0.1:0",
		"PUBLIC_URL":               "https://radio.example",
		"SESSION_SIGNING_KEY":      testSigningKey,
		"SMTP_HOST":                mailServer.Config.Host,
		"SMTP_PORT":                fmt.Sprint(mailServer.Config.Port),
		"SMTP_TLS":                 "none",
		"MAIL_FROM":                mailServer.Config.From,
		"GOOGLE_CLIENT_IDS":        identitytest.BundleID,
		"GOOGLE_ISSUER":            provider.Google.Issuer,
		"GOOGLE_JWKS_URL":          provider.Google.JWKSURL,
		"APPLE_CLIENT_IDS":         identitytest.BundleID,
		"APPLE_TEAM_ID":            provider.Apple.TeamID,
		"APPLE_KEY_ID":             provider.Apple.KeyID,
		"APPLE_PRIVATE_KEY":        provider.Apple.PrivateKey,
		"APPLE_ISSUER":             provider.Apple.Issuer,
		"APPLE_JWKS_URL":           provider.Apple.JWKSURL,
		"APPLE_TOKEN_URL":          provider.Apple.TokenURL,
		"APPLE_REVOKE_URL":         provider.Apple.RevokeURL,
		"FETCH_ALLOWED_NETWORKS":   "127.0.0.1/32",
		// The defaults of these two name hosts on the internet.
		"PODCAST_DIRECTORY_FILE": "",
		"NEWSROOM_FEED_URLS":     "",
		// The race detector otherwise sleeps for a second at exit.
		"GORACE": "atexit_sleep_ms=0",
	}}
}

// newTestDeployment marks the test as parallel and gives it a migrated database.
func newTestDeployment(t *testing.T) *deployment {
	t.Helper()
	t.Parallel()
	return newDeployment(t, databasetest.Create(t))
}

func (d *deployment) buildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.tb.Context(), os.Args[0], arguments...)
	command.Env = []string{runMainVariable + "=1"}
	for _, entry := range os.Environ() {
		if strings.HasPrefix(entry, "PG") || strings.HasPrefix(entry, "HOME=") {
			command.Env = append(command.Env, entry)
		}
	}
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d *deployment) runCommand(arguments ...string) (output string, err error) {
	combined, err := d.buildCommand(arguments...).CombinedOutput()
	return string(combined), err
}

// replica is a running "kilocycle serve" process.
type replica struct {
	*deployment
	url     string
	command *exec.Cmd
	log     *lockedBuffer
}

func (d *deployment) startReplica() *replica {
	d.tb.Helper()
	r := &replica{deployment: d, command: d.buildCommand("serve"), log: &lockedBuffer{}}
	r.command.Stderr = r.log
	if err := r.command.Start(); err != nil {
		d.tb.Fatal(err)
	}
	d.tb.Cleanup(func() {
		_ = r.stop(syscall.SIGKILL)
		if log := r.log.String(); strings.Contains(log, "DATA RACE") || d.tb.Failed() {
			d.tb.Errorf("end of the server's log:\n%s", log[max(0, len(log)-4000):])
		}
	})
	expect.WaitUntil(d.tb, "the server listens", func() bool {
		if strings.HasPrefix(r.log.String(), "kilocycle: ") {
			d.tb.Fatal("the server did not start")
		}
		return listenAddressPattern.MatchString(r.log.String())
	})
	r.url = "http://" + listenAddressPattern.FindStringSubmatch(r.log.String())[1]
	return r
}

// stop sends a signal and returns the exit error.
func (r *replica) stop(signal syscall.Signal) error {
	if err := r.command.Process.Signal(signal); err != nil {
		return err
	}
	return r.command.Wait()
}

type lockedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *lockedBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *lockedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
