package identity_test

import (
	"crypto/rand"
	"crypto/rsa"
	"errors"
	"net/url"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"kilocycle.app/server/internal/identity"
	"kilocycle.app/server/internal/identity/identitytest"
)

var publicURL = url.URL{Scheme: "https", Host: "radio.example"}

func TestVerifyRefusesInvalidTokens(t *testing.T) {
	provider := identitytest.Start(t)
	google := identity.NewGoogle(t.Context(), provider.Google)
	apple := identity.NewApple(t.Context(), provider.Apple, publicURL)
	foreignKey, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		t.Fatal(err)
	}
	// Each token has the right nonce for both providers, so that it has exactly one fault.
	nonceClaim := identitytest.HashNonce("nonce")
	valid := jwt.MapClaims{"nonce": nonceClaim}
	issueWith := func(name string, value any) string {
		return provider.IssueToken(jwt.MapClaims{"nonce": nonceClaim, name: value})
	}

	cases := map[string]struct {
		token    string
		expected error
	}{
		"valid":           {provider.IssueToken(valid), nil},
		"second audience": {issueWith("aud", identitytest.ServiceID), nil},
		"wrong audience":  {issueWith("aud", "another.app"), identity.ErrInvalidToken},
		"wrong issuer":    {issueWith("iss", "https://issuer.example"), identity.ErrInvalidToken},
		"expired":         {issueWith("exp", time.Now().Add(-time.Minute).Unix()), identity.ErrInvalidToken},
		"no subject":      {issueWith("sub", ""), identity.ErrInvalidToken},
		"wrong nonce":     {issueWith("nonce", "other"), identity.ErrInvalidToken},
		"no nonce":        {provider.IssueToken(nil), identity.ErrInvalidToken},
		"wrong signature": {provider.SignToken(jwt.SigningMethodRS256, foreignKey, valid), identity.ErrInvalidToken},
		"algorithm HS256": {provider.SignToken(jwt.SigningMethodHS256, []byte("secret"), valid), identity.ErrInvalidToken},
		"algorithm none":  {provider.SignToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, valid), identity.ErrInvalidToken},
		"not a JWT":       {"text", identity.ErrInvalidToken},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			if _, err := apple.Verify(t.Context(), testCase.token, "nonce"); !errors.Is(err, testCase.expected) {
				t.Errorf("Apple: error = %v, expected %v", err, testCase.expected)
			}
			if _, err := google.Verify(t.Context(), testCase.token, nonceClaim); !errors.Is(err, testCase.expected) {
				t.Errorf("Google: error = %v, expected %v", err, testCase.expected)
			}
		})
	}
}

func TestVerifyReportsUnreachableKeysAsUnavailable(t *testing.T) {
	provider := identitytest.Start(t)
	provider.Server.Close()

	_, err := identity.NewGoogle(t.Context(), provider.Google).Verify(t.Context(), provider.IssueToken(nil), "")

	if !errors.Is(err, identity.ErrUnavailable) {
		t.Errorf("error = %v, expected ErrUnavailable", err)
	}
}

func TestVerifyIsUnavailableWithoutClientIDs(t *testing.T) {
	provider := identitytest.Start(t)
	provider.Google.ClientIDs = nil

	_, err := identity.NewGoogle(t.Context(), provider.Google).Verify(t.Context(), provider.IssueToken(nil), "")

	if !errors.Is(err, identity.ErrUnavailable) {
		t.Errorf("error = %v, expected ErrUnavailable", err)
	}
}

func TestGoogleIsAuthoritativeOnlyForAddressesThatItHosts(t *testing.T) {
	provider := identitytest.Start(t)
	google := identity.NewGoogle(t.Context(), provider.Google)

	cases := map[string]struct {
		claims   jwt.MapClaims
		expected bool
	}{
		"Gmail":            {jwt.MapClaims{"email": "A@Gmail.com", "email_verified": true}, true},
		"hosted domain":    {jwt.MapClaims{"email": "a@example.com", "email_verified": true, "hd": "example.com"}, true},
		"other domain":     {jwt.MapClaims{"email": "a@example.com", "email_verified": true}, false},
		"unverified Gmail": {jwt.MapClaims{"email": "a@gmail.com", "email_verified": false}, false},
		"no address":       {jwt.MapClaims{"email_verified": true, "hd": "example.com"}, false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := google.Verify(t.Context(), provider.IssueToken(testCase.claims), "")
			if err != nil || actual.IsEmailAuthoritative != testCase.expected {
				t.Errorf("identity = %+v with error %v, expected IsEmailAuthoritative = %t", actual, err, testCase.expected)
			}
		})
	}
}

func TestAppleEmailVerifiedIsABooleanOrAString(t *testing.T) {
	provider := identitytest.Start(t)
	apple := identity.NewApple(t.Context(), provider.Apple, publicURL)

	for claim, expected := range map[any]string{true: "a@example.com", "true": "a@example.com", false: "", "false": ""} {
		token := provider.IssueToken(jwt.MapClaims{"nonce": identitytest.HashNonce("nonce"), "email": "a@example.com", "email_verified": claim})
		actual, err := apple.Verify(t.Context(), token, "nonce")
		if err != nil || actual.Email != expected {
			t.Errorf("email_verified=%#v: email = %q with error %v, expected %q", claim, actual.Email, err, expected)
		}
	}
}

func TestExchangeCodeSendsTheRedirectURIOnlyForTheServiceID(t *testing.T) {
	provider := identitytest.Start(t)
	apple := identity.NewApple(t.Context(), provider.Apple, publicURL)

	for clientID, expected := range map[string]string{identitytest.BundleID: "", identitytest.ServiceID: "https://radio.example/auth/apple/callback"} {
		if _, err := apple.ExchangeCode(t.Context(), clientID, "code"); err != nil {
			t.Fatal(err)
		}
		if actual := (<-provider.Exchanges).Get("redirect_uri"); actual != expected {
			t.Errorf("client_id=%s: redirect_uri = %q, expected %q", clientID, actual, expected)
		}
	}
}
