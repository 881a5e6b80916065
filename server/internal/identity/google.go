package identity

import (
	"context"
	"fmt"
	"strings"
)

// GoogleConfig holds the settings of Google sign-in, which is off while ClientIDs is empty.
type GoogleConfig struct {
	ClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
	Issuer    string   `env:"GOOGLE_ISSUER" envDefault:"https://accounts.google.com"`
	JWKSURL   string   `env:"GOOGLE_JWKS_URL" envDefault:"https://www.googleapis.com/oauth2/v3/certs"`
}

// Google verifies Google's ID tokens.
type Google struct {
	verifier verifier
}

// NewGoogle returns a verifier that fetches Google's keys on first use.
func NewGoogle(ctx context.Context, config GoogleConfig) *Google {
	return &Google{verifier: newVerifier(ctx, config.Issuer, config.JWKSURL, config.ClientIDs)}
}

// Verify checks an ID token. An empty nonce skips the nonce check, because Google's mobile
// libraries do not all accept one.
func (google *Google) Verify(ctx context.Context, rawToken, nonce string) (Identity, error) {
	identity, claims, err := google.verifier.verify(ctx, rawToken)
	if err != nil {
		return Identity{}, err
	}
	if nonce != "" && identity.Nonce != nonce {
		return Identity{}, fmt.Errorf("%w: the nonce claim does not match", ErrInvalidToken)
	}
	// Google verified any other address once, and it may have changed owner since.
	isHostedByGoogle := strings.HasSuffix(identity.Email, "@gmail.com") || claims.HostedDomain != ""
	identity.IsEmailAuthoritative = identity.Email != "" && isHostedByGoogle
	return identity, nil
}
