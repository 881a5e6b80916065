package website

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/expect"
	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/mailer/mailertest"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/usersync"
)

const (
	testEmail  = "listener@example.com"
	otherEmail = "other@example.com"
)

var testPublicURL = url.URL{Scheme: "https", Host: "radio.example"}

// fixture is the website on its own database. Requests reach it in memory, never over a socket.
type fixture struct {
	t          testing.TB
	db         *gorm.DB
	app        *fiber.App
	services   Services
	mailServer *mailertest.Server
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	return newConfiguredFixture(t, Config{}, podcast.Config{})
}

func newConfiguredFixture(t testing.TB, config Config, podcastConfig podcast.Config) *fixture {
	t.Helper()
	f := &fixture{t: t, db: databasetest.Open(t), mailServer: mailertest.Start(t)}
	logger := slog.New(slog.DiscardHandler)
	authConfig := auth.Config{SigningKey: strings.Repeat("k", 32), MailsPerIPPerHour: 60, Mail: f.mailServer.Config}

	authService, err := auth.NewService(t.Context(), authConfig, testPublicURL, f.db, logger)
	expect.NoError(t, err)
	syncService, err := usersync.NewService(f.db)
	expect.NoError(t, err)
	podcastService, err := podcast.NewService(podcastConfig, f.db, feedtest.NewClient(), logger)
	expect.NoError(t, err)
	f.services = Services{Logger: logger, Auth: authService, Sync: syncService, Podcasts: podcastService, Briefs: brief.NewService(f.db)}

	f.app, err = httpapi.NewApp(httpapi.Config{RequestsPerIPPerMinute: 1_000_000}, httpapi.Services{DB: f.db, Logger: logger, Auth: authService})
	expect.NoError(t, err)
	expect.NoError(t, RegisterRoutes(f.app, config, testPublicURL, f.services))
	return f
}

// RoundTrip implements http.RoundTripper.
func (f *fixture) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := f.app.Test(request, fiber.TestConfig{Timeout: time.Minute, FailOnTimeout: true})
	if err == nil {
		response.Request = request
	}
	return response, err
}

func (f *fixture) expectRowCount(tableName string, expected int) {
	f.t.Helper()
	if actual := databasetest.CountRows(f.t, f.db, tableName); actual != expected {
		f.t.Errorf("%s has %d rows, expected %d", tableName, actual, expected)
	}
}

// browser keeps cookies and follows redirects.
type browser struct {
	*fixture
	client *http.Client
	// formHeaders are sent with each POST.
	formHeaders map[string]string
}

func (f *fixture) newBrowser() *browser {
	f.t.Helper()
	jar, err := cookiejar.New(nil)
	expect.NoError(f.t, err)
	return &browser{
		fixture:     f,
		client:      &http.Client{Transport: f, Jar: jar},
		formHeaders: map[string]string{"Sec-Fetch-Site": "same-origin", "Origin": testPublicURL.String()},
	}
}

func (b *browser) sendRequest(method, target string, form url.Values) reply {
	b.t.Helper()
	request, err := http.NewRequestWithContext(b.t.Context(), method, testPublicURL.String()+target, strings.NewReader(form.Encode()))
	expect.NoError(b.t, err)
	request.Header.Set("Accept", "text/html")
	if method == http.MethodPost {
		request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
		for name, value := range b.formHeaders {
			request.Header.Set(name, value)
		}
	}
	response, err := b.client.Do(request)
	expect.NoError(b.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	expect.NoError(b.t, err)
	return reply{t: b.t, response: response, body: string(body)}
}

func (b *browser) openPage(target string) reply {
	b.t.Helper()
	return b.sendRequest(http.MethodGet, target, nil)
}

func (b *browser) submitForm(target string, form url.Values) reply {
	b.t.Helper()
	return b.sendRequest(http.MethodPost, target, form)
}

func (b *browser) requestLink(email string) *url.URL {
	b.t.Helper()
	b.submitForm(signInPath, url.Values{"email": {email}}).expectPath(linkSentPath)
	return b.mailServer.GetLastLink(b.t)
}

func (b *browser) redeemLink(link *url.URL) reply {
	b.t.Helper()
	return b.submitForm(signInLinkPath, url.Values{"token": {link.Query().Get("token")}})
}

func (b *browser) signIn(email string) auth.Account {
	b.t.Helper()
	b.redeemLink(b.requestLink(email)).expectPath(accountPath)
	var account auth.Account
	expect.NoError(b.t, b.db.Take(&account, "email = ?", email).Error)
	return account
}

func (b *browser) expectSignedOut() {
	b.t.Helper()
	b.openPage(accountPath).expectPath(signInPath)
}

// reply is the response that ends a chain of redirects.
type reply struct {
	t        testing.TB
	response *http.Response
	body     string
}

func (r reply) expectStatus(expected int) reply {
	r.t.Helper()
	if r.response.StatusCode != expected {
		r.t.Fatalf("status = %d, expected %d:\n%s", r.response.StatusCode, expected, r.body)
	}
	return r
}

func (r reply) expectPath(expected string) reply {
	r.t.Helper()
	if actual := r.response.Request.URL.Path; actual != expected {
		r.t.Fatalf("path = %s, expected %s:\n%s", actual, expected, r.body)
	}
	return r.expectStatus(http.StatusOK)
}

// expectText requires each of texts, in that order.
func (r reply) expectText(texts ...string) reply {
	r.t.Helper()
	remainder := r.body
	for _, text := range texts {
		var isFound bool
		if _, remainder, isFound = strings.Cut(remainder, text); !isFound {
			r.t.Fatalf("%q is missing or out of order in:\n%s", text, r.body)
		}
	}
	return r
}

func (r reply) expectNoText(texts ...string) reply {
	r.t.Helper()
	for _, text := range texts {
		if strings.Contains(r.body, text) {
			r.t.Errorf("unexpected %q in:\n%s", text, r.body)
		}
	}
	return r
}
