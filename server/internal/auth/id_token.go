package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilocycle.app/server/internal/identity"
	"kilocycle.app/server/internal/ratelimit"
)

const nonceLifetime = 15 * time.Minute

var noncesPerIPRule = ratelimit.Rule{Name: "nonces_per_ip", Limit: 600, Window: time.Hour}

// IDTokenCredential is what the app received from Apple or Google.
type IDTokenCredential struct {
	IDToken string
	// Nonce comes from CreateNonce. Apple requires it.
	Nonce string
	// AuthorizationCode is Apple's, and can be empty.
	AuthorizationCode string
}

type nonceRow struct {
	Value     string `gorm:"primaryKey"`
	ExpiresAt time.Time
}

func (nonceRow) TableName() string { return "nonces" }

type identityRow struct {
	Provider  Provider `gorm:"primaryKey"`
	Subject   string   `gorm:"primaryKey"`
	AccountID uuid.UUID
}

func (identityRow) TableName() string { return "identities" }

// CreateNonce issues a single-use value that binds an ID token to one sign-in.
func (service *Service) CreateNonce(ctx context.Context, clientIP string) (string, error) {
	if err := service.limiter.Consume(ctx, noncesPerIPRule, clientIP); err != nil {
		return "", err
	}
	nonce := nonceRow{Value: rand.Text(), ExpiresAt: time.Now().Add(nonceLifetime)}
	if err := service.db.WithContext(ctx).Create(&nonce).Error; err != nil {
		return "", fmt.Errorf("store nonce: %w", err)
	}
	return nonce.Value, nil
}

// SignInWithApple verifies an Apple ID token and keeps the refresh token for later revocation.
func (service *Service) SignInWithApple(ctx context.Context, credential IDTokenCredential) (SignedSession, error) {
	verified, err := service.apple.Verify(ctx, credential.IDToken, credential.Nonce)
	if err != nil {
		return SignedSession{}, err
	}
	if err := service.consumeNonce(ctx, credential.Nonce); err != nil {
		return SignedSession{}, err
	}
	signed, err := service.signInWithIdentity(ctx, ProviderApple, verified)
	if err != nil {
		return SignedSession{}, err
	}
	if credential.AuthorizationCode != "" {
		// The ID token has proved the identity, so a failed exchange does not refuse the sign-in.
		if err := service.storeAppleToken(ctx, signed.Account.ID, verified, credential.AuthorizationCode); err != nil {
			service.logger.WarnContext(ctx, "Apple refresh token not stored", "error", err)
		}
	}
	return signed, nil
}

// SignInWithGoogle verifies a Google ID token.
func (service *Service) SignInWithGoogle(ctx context.Context, credential IDTokenCredential) (SignedSession, error) {
	verified, err := service.google.Verify(ctx, credential.IDToken, credential.Nonce)
	if err != nil {
		return SignedSession{}, err
	}
	if credential.Nonce != "" {
		if err := service.consumeNonce(ctx, credential.Nonce); err != nil {
			return SignedSession{}, err
		}
	}
	return service.signInWithIdentity(ctx, ProviderGoogle, verified)
}

func (service *Service) consumeNonce(ctx context.Context, nonce string) error {
	result := service.db.WithContext(ctx).Where("value = ? AND expires_at > ?", nonce, time.Now()).Delete(&nonceRow{})
	if result.Error != nil {
		return fmt.Errorf("consume nonce: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("%w: the nonce is unknown, used or expired", identity.ErrInvalidToken)
	}
	return nil
}

func (service *Service) signInWithIdentity(ctx context.Context, provider Provider, verified identity.Identity) (SignedSession, error) {
	var signed SignedSession
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := resolveAccount(tx, provider, verified)
		if err != nil {
			return fmt.Errorf("resolve account for provider=%s: %w", provider, err)
		}
		signed, err = service.createSession(tx, account, provider)
		return err
	})
	return signed, err
}

// resolveAccount returns the account of a known identity, and attaches an unknown one to an account.
func resolveAccount(tx *gorm.DB, provider Provider, verified identity.Identity) (Account, error) {
	// Without the lock, two concurrent first sign-ins would each create an account.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?), hashtext(?))", provider, verified.Subject).Error; err != nil {
		return Account{}, err
	}
	var account Account
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("id = (SELECT account_id FROM identities WHERE provider = ? AND subject = ?)", provider, verified.Subject).
		Take(&account).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return account, err
	}

	account, err = findOrCreateAccount(tx, verified.Email, verified.IsEmailAuthoritative)
	if err != nil {
		return Account{}, err
	}
	return account, tx.Create(&identityRow{Provider: provider, Subject: verified.Subject, AccountID: account.ID}).Error
}
