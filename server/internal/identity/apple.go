package identity

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// AppleCallbackPath is the redirect URI, under the public URL, of Apple's web flow on Android.
const AppleCallbackPath = "/auth/apple/callback"

const (
	clientSecretLifetime = 5 * time.Minute
	maxAppleReplyBytes   = 64 << 10
)

// AppleConfig holds the settings of Apple sign-in, which is off while ClientIDs is empty.
type AppleConfig struct {
	// ClientIDs holds the bundle ID for iOS and the Services ID for Android.
	ClientIDs  []string `env:"APPLE_CLIENT_IDS"`
	BundleID   string   `env:"APPLE_BUNDLE_ID" envDefault:"app.kilocycle"`
	TeamID     string   `env:"APPLE_TEAM_ID"`
	KeyID      string   `env:"APPLE_KEY_ID"`
	PrivateKey string   `env:"APPLE_PRIVATE_KEY"`
	Issuer     string   `env:"APPLE_ISSUER" envDefault:"https://appleid.apple.com"`
	JWKSURL    string   `env:"APPLE_JWKS_URL" envDefault:"https://appleid.apple.com/auth/keys"`
	TokenURL   string   `env:"APPLE_TOKEN_URL" envDefault:"https://appleid.apple.com/auth/token"`
	RevokeURL  string   `env:"APPLE_REVOKE_URL" envDefault:"https://appleid.apple.com/auth/revoke"`
}

// Validate requires the signing key whenever sign-in is on, because deletion must revoke tokens.
func (config AppleConfig) Validate() error {
	if len(config.ClientIDs) == 0 {
		return nil
	}
	if config.TeamID == "" || config.KeyID == "" {
		return errors.New("APPLE_CLIENT_IDS requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY")
	}
	if _, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey)); err != nil {
		return fmt.Errorf("APPLE_PRIVATE_KEY must be the content of Apple's .p8 file: %w", err)
	}
	return nil
}

// Apple verifies Apple's ID tokens and calls its token endpoints.
type Apple struct {
	config      AppleConfig
	redirectURI string
	verifier    verifier
	httpClient  *http.Client
}

// NewApple returns a client that fetches Apple's keys on first use.
func NewApple(ctx context.Context, config AppleConfig, publicURL url.URL) *Apple {
	return &Apple{
		config:      config,
		redirectURI: publicURL.JoinPath(AppleCallbackPath).String(),
		verifier:    newVerifier(ctx, config.Issuer, config.JWKSURL, config.ClientIDs),
		httpClient:  &http.Client{Timeout: providerTimeout},
	}
}

// Verify checks an ID token, whose nonce claim must be the hexadecimal SHA-256 of nonce.
func (apple *Apple) Verify(ctx context.Context, rawToken, nonce string) (Identity, error) {
	identity, _, err := apple.verifier.verify(ctx, rawToken)
	if err != nil {
		return Identity{}, err
	}
	if identity.Nonce != fmt.Sprintf("%x", sha256.Sum256([]byte(nonce))) {
		return Identity{}, fmt.Errorf("%w: the nonce claim does not match", ErrInvalidToken)
	}
	identity.IsEmailAuthoritative = identity.Email != ""
	return identity, nil
}

// ExchangeCode redeems an authorization code and returns the refresh token.
func (apple *Apple) ExchangeCode(ctx context.Context, clientID, code string) (string, error) {
	form := url.Values{"grant_type": {"authorization_code"}, "code": {code}}
	if clientID != apple.config.BundleID {
		// Apple expects redirect_uri only if the authorization request had one.
		form.Set("redirect_uri", apple.redirectURI)
	}
	reply, err := apple.postForm(ctx, apple.config.TokenURL, clientID, form)
	if err != nil {
		return "", fmt.Errorf("exchange Apple authorization code for client_id=%s: %w", clientID, err)
	}
	if reply.RefreshToken == "" {
		return "", fmt.Errorf("exchange Apple authorization code for client_id=%s: the reply has no refresh_token", clientID)
	}
	return reply.RefreshToken, nil
}

// RevokeToken ends the user's authorization of this app at Apple.
func (apple *Apple) RevokeToken(ctx context.Context, clientID, refreshToken string) error {
	form := url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}}
	if _, err := apple.postForm(ctx, apple.config.RevokeURL, clientID, form); err != nil {
		return fmt.Errorf("revoke Apple refresh token for client_id=%s: %w", clientID, err)
	}
	return nil
}

type appleReply struct {
	RefreshToken string `json:"refresh_token"`
	Error        string `json:"error"`
}

func (apple *Apple) postForm(ctx context.Context, endpoint, clientID string, form url.Values) (appleReply, error) {
	var reply appleReply
	clientSecret, err := apple.signClientSecret(clientID)
	if err != nil {
		return reply, fmt.Errorf("sign client secret: %w", err)
	}
	form.Set("client_id", clientID)
	form.Set("client_secret", clientSecret)

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, strings.NewReader(form.Encode()))
	if err != nil {
		return reply, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := apple.httpClient.Do(request)
	if err != nil {
		return reply, err
	}
	defer response.Body.Close()

	// A successful revocation has no body, so the status decides and not the decoding.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxAppleReplyBytes)).Decode(&reply)
	if response.StatusCode != http.StatusOK {
		return reply, fmt.Errorf("status=%d error=%q", response.StatusCode, reply.Error)
	}
	return reply, nil
}

func (apple *Apple) signClientSecret(clientID string) (string, error) {
	key, err := jwt.ParseECPrivateKeyFromPEM([]byte(apple.config.PrivateKey))
	if err != nil {
		return "", err
	}
	now := time.Now()
	// MapClaims keeps aud a string, as Apple documents it. RegisteredClaims would write an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": apple.config.TeamID,
		"sub": clientID,
		"aud": apple.config.Issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = apple.config.KeyID
	return token.SignedString(key)
}
