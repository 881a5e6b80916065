// Package identitytest runs an OpenID provider on loopback that acts as both Apple and Google.
package identitytest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"

	"kilocycle.app/server/internal/identity"
)

// The values that the provider knows.
const (
	BundleID     = "app.kilocycle"
	ServiceID    = "app.kilocycle.web"
	RefusedCode  = "refused-code"
	RefreshToken = "apple-refresh-token"

	keyID  = "test-key"
	teamID = "TEAM123456"
)

var (
	signingKey = must(rsa.GenerateKey(rand.Reader, 2048))
	clientKey  = must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
)

// Provider is a running provider.
type Provider struct {
	Server *httptest.Server
	Apple  identity.AppleConfig
	Google identity.GoogleConfig
	// Exchanges and Revocations receive the form of each accepted call to Apple's endpoints.
	Exchanges   chan url.Values
	Revocations chan url.Values
}

// Start runs a provider until the test ends.
func Start(tb testing.TB) *Provider {
	tb.Helper()
	provider := &Provider{Exchanges: make(chan url.Values, 16), Revocations: make(chan url.Values, 16)}
	mux := http.NewServeMux()
	mux.Handle("/keys", &oidctest.Server{PublicKeys: []oidctest.PublicKey{{PublicKey: signingKey.Public(), KeyID: keyID, Algorithm: oidc.RS256}}})
	mux.HandleFunc("POST /token", func(writer http.ResponseWriter, request *http.Request) {
		if provider.authenticateClient(writer, request) {
			provider.Exchanges <- request.PostForm
			_ = json.NewEncoder(writer).Encode(map[string]string{"refresh_token": RefreshToken})
		}
	})
	mux.HandleFunc("POST /revoke", func(writer http.ResponseWriter, request *http.Request) {
		if provider.authenticateClient(writer, request) {
			provider.Revocations <- request.PostForm
		}
	})
	provider.Server = httptest.NewServer(mux)
	tb.Cleanup(provider.Server.Close)

	issuer, clientIDs := provider.Server.URL, []string{BundleID, ServiceID}
	provider.Google = identity.GoogleConfig{ClientIDs: clientIDs, Issuer: issuer, JWKSURL: issuer + "/keys"}
	provider.Apple = identity.AppleConfig{
		ClientIDs:  clientIDs,
		BundleID:   BundleID,
		TeamID:     teamID,
		KeyID:      keyID,
		PrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: must(x509.MarshalPKCS8PrivateKey(clientKey))})),
		Issuer:     issuer,
		JWKSURL:    issuer + "/keys",
		TokenURL:   issuer + "/token",
		RevokeURL:  issuer + "/revoke",
	}
	return provider
}

// IssueToken returns a valid ID token, unless overrides make it invalid.
func (provider *Provider) IssueToken(overrides jwt.MapClaims) string {
	return provider.SignToken(jwt.SigningMethodRS256, signingKey, overrides)
}

// SignToken is like IssueToken with another algorithm or key.
func (provider *Provider) SignToken(method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{"iss": provider.Server.URL, "aud": BundleID, "sub": "subject", "exp": time.Now().Add(time.Hour).Unix()}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = keyID
	return must(token.SignedString(key))
}

// HashNonce returns the nonce claim that Apple issues for a nonce.
func HashNonce(nonce string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))
}

func (provider *Provider) authenticateClient(writer http.ResponseWriter, request *http.Request) bool {
	_, err := jwt.Parse(request.PostFormValue("client_secret"),
		func(*jwt.Token) (any, error) { return clientKey.Public(), nil },
		jwt.WithIssuer(teamID), jwt.WithAudience(provider.Server.URL),
		jwt.WithSubject(request.PostFormValue("client_id")), jwt.WithExpirationRequired())
	if err != nil || request.PostFormValue("code") == RefusedCode {
		http.Error(writer, `{"error":"invalid_grant"}`, http.StatusBadRequest)
		return false
	}
	return true
}

func must[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}
