package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"kilocycle.app/server/internal/database/databasetest"
)

func (f *fixture) forgeToken(signed SignedSession, method jwt.SigningMethod, key any, expiresAt time.Time) string {
	f.t.Helper()
	claims := jwt.RegisteredClaims{ID: signed.ID.String(), Subject: signed.Account.ID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	expectError(f.t, err, nil)
	return token
}

func (f *fixture) buildExpiredToken(signed SignedSession) string {
	f.t.Helper()
	return f.forgeToken(signed, jwt.SigningMethodHS256, []byte(f.config.SigningKey), time.Now().Add(-time.Minute))
}

func TestAuthenticateRefusesForgedTokens(t *testing.T) {
	f := newFixture(t)
	signed := f.signInByEmail(testEmail)

	f.expectAuthentication(f.forgeToken(signed, jwt.SigningMethodHS256, []byte("another key"), signed.ExpiresAt), ErrSessionInvalid)
	f.expectAuthentication(f.forgeToken(signed, jwt.SigningMethodHS256, []byte("another key"), time.Unix(0, 0)), ErrSessionInvalid)
	f.expectAuthentication(f.forgeToken(signed, jwt.SigningMethodHS512, []byte(f.config.SigningKey), signed.ExpiresAt), ErrSessionInvalid)
	f.expectAuthentication(f.forgeToken(signed, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, signed.ExpiresAt), ErrSessionInvalid)
}

func TestAuthenticateReportsAnExpiredToken(t *testing.T) {
	f := newFixture(t)

	f.expectAuthentication(f.buildExpiredToken(f.signInByEmail(testEmail)), ErrSessionExpired)
}

func TestRevokeSessionLeavesOtherDevicesSignedIn(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.signInByEmail(testEmail), f.signInByEmail(testEmail)

	expectError(t, f.RevokeSession(t.Context(), phone.Session), nil)

	f.expectAuthentication(phone.Token, ErrSessionInvalid)
	f.expectAuthentication(tablet.Token, nil)
}

func TestRenewedSessionOutlivesItsFirstExpiry(t *testing.T) {
	f := newFixture(t)
	signed := f.signInByEmail(testEmail)
	databasetest.Exec(t, f.db, "UPDATE sessions SET expires_at = now() - interval '1 second'")

	renewed, err := f.RenewSession(t.Context(), signed.Session)
	expectError(t, err, nil)
	expectError(t, f.DeleteExpired(t.Context()), nil)

	f.expectAuthentication(renewed.Token, nil)
	f.expectAuthentication(signed.Token, nil)
}

func TestAbsentAccountIsNotReportedAsDeleted(t *testing.T) {
	f := newFixture(t)
	signed := f.signInByEmail(testEmail)

	databasetest.Exec(t, f.db, "DELETE FROM accounts")

	f.expectAuthentication(signed.Token, ErrSessionInvalid)
}

func TestDeleteExpiredRemovesOnlyExpiredRows(t *testing.T) {
	f := newFixture(t)
	tableNames := []string{"sessions", "nonces", "email_links"}
	f.signInByEmail(testEmail)
	f.buildAppleCredential()
	for _, tableName := range tableNames {
		databasetest.Exec(t, f.db, "UPDATE "+tableName+" SET expires_at = now() - interval '25 hours'")
	}
	f.signInByEmail(testEmail)
	f.buildAppleCredential()

	expectError(t, f.DeleteExpired(t.Context()), nil)

	for _, tableName := range tableNames {
		f.expectRowCount(tableName, 1)
	}
}
