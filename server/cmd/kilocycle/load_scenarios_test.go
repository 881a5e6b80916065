package main

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"kilocycle.app/server/internal/database/databasetest"
)

const testFeedXML = `<rss version="2.0"><channel><title>Slow Tides</title><item><title>Rails</title>
	<enclosure url="http://127.0.0.1/rails.mp3" type="audio/mpeg"/></item></channel></rss>`

// scenario builds the requests of one route. Building is not timed.
type scenario struct {
	name      string
	buildCall func(index int) call
}

// loadFixture knows the accounts of testdata/load.sql, whose session id equals their account id.
type loadFixture struct {
	*replica
	// tokens holds every tenth account, and then the account of 100,000 records.
	tokens []string
}

func buildScenarios(r *replica) []scenario {
	f := loadFixture{replica: r}
	var accountIDs []string
	if err := r.db.Raw("SELECT md5('account-' || n)::uuid FROM generate_series(0, 10000, 10) AS n").Scan(&accountIDs).Error; err != nil {
		r.tb.Fatal(err)
	}
	for _, accountID := range accountIDs {
		f.tokens = append(f.tokens, f.signToken(accountID))
	}

	scenarios := []scenario{
		buildFixedScenario("GET healthz", call{route: "GET /healthz"}),
		buildFixedScenario("GET readyz", call{route: "GET /readyz"}),
		buildFixedScenario("POST crashes", call{route: "POST /crashes", body: testCrashJSON}),
		buildFixedScenario("GET brief today", call{route: "GET /brief/today"}),
		buildFixedScenario("GET brief by date", call{route: "GET /brief/" + time.Now().UTC().Format(time.DateOnly)}),
		buildFixedScenario("GET story audio", call{route: "GET /brief/stories/story-1/audio.mp3"}),
		buildFixedScenario("GET website home", call{route: "GET /"}),
		buildFixedScenario("GET website editions", call{route: "GET /editions"}),
		buildFixedScenario("GET station page", call{route: "GET /station/jazz"}),
		buildFixedScenario("GET style sheet", call{route: "GET /static/receiver.css"}),
		buildFixedScenario("GET association file", call{route: "GET /.well-known/apple-app-site-association"}),
	}
	scenarios = append(scenarios, f.buildSyncScenarios()...)
	scenarios = append(scenarios, f.buildPodcastScenarios()...)
	scenarios = append(scenarios, f.buildAuthScenarios()...)
	return append(scenarios, f.buildWebsiteAccountScenarios()...)
}

func buildFixedScenario(name string, fixed call) scenario {
	return scenario{name, func(int) call { return fixed }}
}

func (f loadFixture) buildSyncScenarios() []scenario {
	updatedAt := time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC)
	readCursor := func(index int) string {
		return fetchJSON[struct{ Cursor string }](f.replica, call{route: "POST /sync", token: f.tokens[index], body: "{}"}).Cursor
	}
	return []scenario{
		{"POST sync empty pull", func(index int) call {
			return call{route: "POST /sync", token: f.tokens[index], body: fmt.Sprintf(`{"cursor":%q}`, readCursor(index))}
		}},
		{"POST sync push 30", func(index int) call {
			updatedAt = updatedAt.Add(time.Second)
			positions := make([]string, 30)
			for offset := range positions {
				positions[offset] = fmt.Sprintf(`{"episodeId":"episode-%d","positionSec":%d,"completed":false,"updatedAt":%q}`, offset+1, index, updatedAt.Format(time.RFC3339))
			}
			body := fmt.Sprintf(`{"cursor":%q,"positions":[%s]}`, readCursor(index), strings.Join(positions, ","))
			return call{route: "POST /sync", token: f.tokens[index], body: body}
		}},
		buildFixedScenario("POST sync pull 1000", call{route: "POST /sync", token: f.tokens[len(f.tokens)-1], body: "{}"}),
	}
}

func (f loadFixture) buildPodcastScenarios() []scenario {
	feedServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, testFeedXML) }))
	f.tb.Cleanup(feedServer.Close)
	buildGet := func(format string, getValue func(index int) int) func(int) call {
		return func(index int) call { return call{route: "GET " + fmt.Sprintf(format, getValue(index))} }
	}
	return []scenario{
		buildFixedScenario("GET shows", call{route: "GET /shows"}),
		{"GET shows by category", buildGet("/shows?category=Category+%d", func(index int) int { return index % 19 })},
		{"GET shows by query", buildGet("/shows?query=topic%d", func(index int) int { return index%100 + 100 })},
		{"GET show", buildGet("/shows/show-%d", func(index int) int { return index * 10 })},
		{"GET show episodes", buildGet("/shows/show-%d/episodes", func(index int) int { return index * 10 })},
		{"GET episode", buildGet("/episodes/episode-%d", func(index int) int { return index * 997 })},
		{"GET episode page", buildGet("/episode/episode-%d", func(index int) int { return index * 997 })},
		buildFixedScenario("GET directory facets", call{route: "GET /directory/facets"}),
		buildFixedScenario("GET directory search off", call{route: "GET /directory/search?query=tides"}),
		{"POST latest episodes of 20 shows", func(index int) call {
			showIDs := make([]string, 20)
			for offset := range showIDs {
				showIDs[offset] = fmt.Sprintf(`"show-%d"`, (index+offset*499)%10000)
			}
			return call{route: "POST /shows/latest-episodes", body: `{"episodesPerShow":3,"showIds":[` + strings.Join(showIDs, ",") + `]}`}
		}},
		{"POST shows new feed", func(int) call {
			return call{route: "POST /shows", body: fmt.Sprintf(`{"feedUrl":"%s/%s"}`, feedServer.URL, rand.Text())}
		}},
	}
}

func (f loadFixture) buildAuthScenarios() []scenario {
	return []scenario{
		buildFixedScenario("POST auth nonce", call{route: "POST /auth/nonce"}),
		{"POST auth apple", func(index int) call {
			nonce := rand.Text()
			databasetest.Exec(f.tb, f.db, "INSERT INTO nonces VALUES (?, now() + interval '1 hour')", nonce)
			return f.buildAppleCall(fmt.Sprint("subject-", index), nonce)
		}},
		{"POST auth google", func(index int) call { return f.buildGoogleCall(jwt.MapClaims{"sub": fmt.Sprint("subject-", index)}) }},
		{"POST auth email start", func(index int) call { return buildEmailStartCall(fmt.Sprintf("listener%d@example.com", index)) }},
		{"POST auth email inspect", func(index int) call {
			return call{route: "POST /auth/email/inspect", body: `{"token":"` + f.insertLink(index) + `"}`}
		}},
		{"GET email page", func(index int) call { return call{route: "GET /auth/email?token=" + f.insertLink(index)} }},
		{"POST auth email verify", func(index int) call { return buildEmailVerifyCall(f.insertLink(index)) }},
		{"POST auth session renew", func(index int) call { return call{route: "POST /auth/session/renew", token: f.tokens[index]} }},
		{"DELETE auth session", func(int) call { return call{route: "DELETE /auth/session", token: f.insertAccount()} }},
		{"GET account", func(index int) call { return call{route: "GET /account", token: f.tokens[index]} }},
		{"DELETE account", func(int) call { return call{route: "DELETE /account", token: f.insertAccount()} }},
	}
}

func (f loadFixture) buildWebsiteAccountScenarios() []scenario {
	buildCall := func(route, sessionToken, form string) call {
		return call{route: route, body: form, headers: map[string]string{
			"Content-Type":   "application/x-www-form-urlencoded",
			"Cookie":         "__Host-kilocycle_session=" + sessionToken,
			"Sec-Fetch-Site": "same-origin",
		}}
	}
	return []scenario{
		buildFixedScenario("GET website sign-in form", call{route: "GET /sign-in"}),
		{"POST website sign-in", func(index int) call {
			return buildCall("POST /sign-in", "", fmt.Sprintf("email=listener%d@example.com", index))
		}},
		{"GET website link page", func(index int) call { return call{route: "GET /sign-in/link?token=" + f.insertLink(index)} }},
		{"POST website link", func(index int) call { return buildCall("POST /sign-in/link", "", "token="+f.insertLink(index)) }},
		{"GET website account", func(index int) call { return buildCall("GET /my-account", f.tokens[index], "") }},
		{"POST website sign-out", func(int) call { return buildCall("POST /sign-out", f.insertAccount(), "") }},
		{"POST website deletion", func(int) call {
			accountID := uuid.NewString()
			return buildCall("POST /my-account/delete", f.insertAccountWithID(accountID), "confirmation=DELETE&accountId="+accountID)
		}},
	}
}

func (f loadFixture) signToken(accountID string) string {
	claims := jwt.RegisteredClaims{ID: accountID, Subject: accountID, ExpiresAt: jwt.NewNumericDate(time.Now().Add(24 * time.Hour))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(testSigningKey))
	if err != nil {
		f.tb.Fatal(err)
	}
	return token
}

// insertLink returns the token of a new link for an existing account.
func (f loadFixture) insertLink(accountIndex int) string {
	token := rand.Text()
	databasetest.Exec(f.tb, f.db, "INSERT INTO email_links VALUES (sha256(?::text::bytea), ?, false, now() + interval '1 hour')",
		token, fmt.Sprintf("listener%d@example.com", accountIndex))
	return token
}

// insertAccount returns the session token of a new account of 100 records.
func (f loadFixture) insertAccount() string {
	return f.insertAccountWithID(uuid.NewString())
}

func (f loadFixture) insertAccountWithID(accountID string) string {
	databasetest.Exec(f.tb, f.db, `
		WITH account AS (INSERT INTO accounts (id) VALUES (?) RETURNING id),
			session AS (INSERT INTO sessions SELECT id, id, 'email', now() + interval '1 day' FROM account),
			state AS (INSERT INTO sync_states SELECT id, 100, 100 FROM account)
		INSERT INTO sync_records SELECT id, n, 0, 0, false, 'positions', n, '{}' FROM account, generate_series(1, 100) AS n`, accountID)
	return f.signToken(accountID)
}
