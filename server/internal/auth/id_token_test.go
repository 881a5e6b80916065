package auth

import (
	"bytes"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/identity"
	"kilocycle.app/server/internal/identity/identitytest"
)

func TestAuthoritativeProvidersJoinOneAccountByEmail(t *testing.T) {
	f := newFixture(t)

	f.signInByApple()
	f.signInByEmail(testEmail)
	f.signInByGoogle(jwt.MapClaims{"email": testEmail, "email_verified": true, "hd": "example.com"})

	f.expectRowCount("accounts", 1)
}

func TestUnauthoritativeEmailDoesNotJoinAnAccount(t *testing.T) {
	f := newFixture(t)
	f.signInByEmail(testEmail)

	f.signInByGoogle(jwt.MapClaims{"email": testEmail, "email_verified": true})

	f.expectRowCount("accounts", 2)
}

func TestUnauthoritativeEmailDoesNotClaimTheAddress(t *testing.T) {
	f := newFixture(t)
	f.signInByGoogle(jwt.MapClaims{"email": testEmail, "email_verified": true})

	f.signInByEmail(testEmail)

	f.expectRowCount("accounts", 2)
}

func TestIdentityKeepsItsAccountWhenItsEmailChanges(t *testing.T) {
	f := newFixture(t)
	f.signInByGoogle(jwt.MapClaims{"email": "before@gmail.com", "email_verified": true})

	f.signInByGoogle(jwt.MapClaims{"email": "after@gmail.com", "email_verified": true})

	f.expectRowCount("accounts", 1)
}

func TestEqualSubjectsOfTwoProvidersAreSeparateAccounts(t *testing.T) {
	f := newFixture(t)

	f.signInByApple()
	f.signInByGoogle(nil)

	f.expectRowCount("accounts", 2)
}

func TestConcurrentFirstSignInsCreateOneAccount(t *testing.T) {
	f := newFixture(t)
	credential := IDTokenCredential{IDToken: f.provider.IssueToken(nil)}

	var group errgroup.Group
	for range 6 {
		group.Go(func() error {
			_, err := f.SignInWithGoogle(t.Context(), credential)
			return err
		})
	}

	expectError(t, group.Wait(), nil)
	f.expectRowCount("accounts", 1)
}

func TestAppleCredentialCannotBeReplayed(t *testing.T) {
	f := newFixture(t)
	credential := f.buildAppleCredential()
	_, err := f.SignInWithApple(t.Context(), credential)
	expectError(t, err, nil)

	_, err = f.SignInWithApple(t.Context(), credential)

	expectError(t, err, identity.ErrInvalidToken)
}

func TestExpiredNonceIsRefused(t *testing.T) {
	f := newFixture(t)
	credential := f.buildAppleCredential()
	databasetest.Exec(t, f.db, "UPDATE nonces SET expires_at = expires_at - interval '15 minutes'")

	_, err := f.SignInWithApple(t.Context(), credential)

	expectError(t, err, identity.ErrInvalidToken)
}

func TestNonceThatTheServerDidNotIssueIsRefused(t *testing.T) {
	f := newFixture(t)
	credential := IDTokenCredential{IDToken: f.provider.IssueToken(jwt.MapClaims{"nonce": "invented"}), Nonce: "invented"}

	_, err := f.SignInWithGoogle(t.Context(), credential)

	expectError(t, err, identity.ErrInvalidToken)
}

func TestAppleSignInSurvivesAFailedCodeExchange(t *testing.T) {
	f := newFixture(t)
	credential := f.buildAppleCredential()
	credential.AuthorizationCode = identitytest.RefusedCode

	_, err := f.SignInWithApple(t.Context(), credential)

	expectError(t, err, nil)
	f.expectRowCount("apple_refresh_tokens", 0)
}

func TestAppleRefreshTokenIsStoredEncrypted(t *testing.T) {
	f := newFixture(t)
	f.signInByApple()

	var row appleTokenRow
	expectError(t, f.db.Take(&row).Error, nil)

	if bytes.Contains(row.EncryptedToken, []byte(identitytest.RefreshToken)) {
		t.Error("the stored value contains the token")
	}
}
