// Package identity verifies the ID tokens of Apple and Google, and manages Apple's refresh tokens.
package identity

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
)

const providerTimeout = 5 * time.Second

var (
	// ErrInvalidToken reports an ID token that must not sign anybody in.
	ErrInvalidToken = errors.New("the ID token is invalid")
	// ErrUnavailable reports a provider that is not configured or whose keys cannot be fetched.
	ErrUnavailable = errors.New("the identity provider is unavailable")
)

// Identity is what a verified ID token states.
type Identity struct {
	Subject string
	// ClientID is the configured audience that the token was issued to.
	ClientID string
	Nonce    string
	// Email is empty when the token has no verified address.
	Email string
	// IsEmailAuthoritative is true when the provider vouches for the current owner of Email.
	IsEmailAuthoritative bool
}

type emailClaims struct {
	Email string `json:"email"`
	// Verified is a boolean, or from Apple also the string "true" or "false".
	Verified     any    `json:"email_verified"`
	HostedDomain string `json:"hd"`
}

func (claims emailClaims) getVerifiedEmail() string {
	if claims.Verified == true || claims.Verified == "true" {
		return strings.ToLower(claims.Email)
	}
	return ""
}

// verifier checks signature, algorithm, issuer, expiry and audience.
type verifier struct {
	oidcVerifier *oidc.IDTokenVerifier
	clientIDs    []string
}

func newVerifier(ctx context.Context, issuer, jwksURL string, clientIDs []string) verifier {
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(ctx, &http.Client{Timeout: providerTimeout}), jwksURL)
	// oidc.Config holds one client ID and each platform has its own, so verify checks the audience.
	config := &oidc.Config{SkipClientIDCheck: true, SupportedSigningAlgs: []string{oidc.RS256}}
	return verifier{oidcVerifier: oidc.NewVerifier(issuer, keySet, config), clientIDs: clientIDs}
}

func (verifier verifier) verify(ctx context.Context, rawToken string) (Identity, emailClaims, error) {
	var claims emailClaims
	if len(verifier.clientIDs) == 0 {
		return Identity{}, claims, fmt.Errorf("%w: no client ID is configured", ErrUnavailable)
	}
	token, err := verifier.oidcVerifier.Verify(ctx, rawToken)
	if err != nil {
		// go-oidc does not wrap the key set's error, so only the text identifies a failed fetch.
		if strings.HasPrefix(err.Error(), "failed to verify signature: fetching keys") {
			return Identity{}, claims, fmt.Errorf("%w: %w", ErrUnavailable, err)
		}
		return Identity{}, claims, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	}

	audienceIndex := slices.IndexFunc(token.Audience, func(audience string) bool {
		return slices.Contains(verifier.clientIDs, audience)
	})
	if audienceIndex < 0 {
		return Identity{}, claims, fmt.Errorf("%w: audience=%q is not a configured client ID", ErrInvalidToken, token.Audience)
	}
	if token.Subject == "" {
		return Identity{}, claims, fmt.Errorf("%w: the subject is empty", ErrInvalidToken)
	}
	if err := token.Claims(&claims); err != nil {
		return Identity{}, claims, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	}
	return Identity{
		Subject:  token.Subject,
		ClientID: token.Audience[audienceIndex],
		Nonce:    token.Nonce,
		Email:    claims.getVerifiedEmail(),
	}, claims, nil
}
