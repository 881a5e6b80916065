package auth

import (
	"errors"
	"log/slog"
	"net/url"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/identity/identitytest"
	"kilocycle.app/server/internal/mailer/mailertest"
)

const (
	testEmail    = "listener@example.com"
	testClientIP = "192.0.2.1"
)

type fixture struct {
	*Service
	t          *testing.T
	db         *gorm.DB
	mailServer *mailertest.Server
	provider   *identitytest.Provider
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, db: databasetest.Open(t), mailServer: mailertest.Start(t), provider: identitytest.Start(t)}
	config := Config{
		SigningKey:        strings.Repeat("k", minSigningKeyBytes),
		MailsPerIPPerHour: 10,
		Apple:             f.provider.Apple,
		Google:            f.provider.Google,
		Mail:              f.mailServer.Config,
	}
	var err error
	f.Service, err = NewService(t.Context(), config, url.URL{Scheme: "https", Host: "radio.example"}, f.db, slog.New(slog.DiscardHandler))
	expectError(t, err, nil)
	return f
}

func expectError(t *testing.T, actual, expected error) {
	t.Helper()
	if !errors.Is(actual, expected) {
		t.Fatalf("error = %v, expected %v", actual, expected)
	}
}

func (f *fixture) sendLink(email string) error {
	_, err := f.SendEmailLink(f.t.Context(), EmailLinkRequest{Email: email, ClientIP: testClientIP, LinkPath: "/auth/email"})
	return err
}

func (f *fixture) receiveToken(email string) string {
	f.t.Helper()
	expectError(f.t, f.sendLink(email), nil)
	return f.mailServer.GetLastLink(f.t).Query().Get("token")
}

func (f *fixture) signInByEmail(email string) SignedSession {
	f.t.Helper()
	signed, err := f.VerifyEmailLink(f.t.Context(), f.receiveToken(email))
	expectError(f.t, err, nil)
	return signed
}

func (f *fixture) signInByGoogle(claims jwt.MapClaims) SignedSession {
	f.t.Helper()
	signed, err := f.SignInWithGoogle(f.t.Context(), IDTokenCredential{IDToken: f.provider.IssueToken(claims)})
	expectError(f.t, err, nil)
	return signed
}

func (f *fixture) buildAppleCredential() IDTokenCredential {
	f.t.Helper()
	nonce, err := f.CreateNonce(f.t.Context(), testClientIP)
	expectError(f.t, err, nil)
	claims := jwt.MapClaims{"nonce": identitytest.HashNonce(nonce), "email": testEmail, "email_verified": "true"}
	return IDTokenCredential{IDToken: f.provider.IssueToken(claims), Nonce: nonce, AuthorizationCode: "code"}
}

func (f *fixture) signInByApple() SignedSession {
	f.t.Helper()
	signed, err := f.SignInWithApple(f.t.Context(), f.buildAppleCredential())
	expectError(f.t, err, nil)
	return signed
}

func (f *fixture) expectAuthentication(token string, expected error) {
	f.t.Helper()
	_, err := f.Authenticate(f.t.Context(), token)
	expectError(f.t, err, expected)
}

func (f *fixture) expectRowCount(tableName string, expected int) {
	f.t.Helper()
	if actual := databasetest.CountRows(f.t, f.db, tableName); actual != expected {
		f.t.Errorf("%s has %d rows, expected %d", tableName, actual, expected)
	}
}
