package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Provider names a way of signing in.
type Provider string

// The providers.
const (
	ProviderApple  Provider = "apple"
	ProviderGoogle Provider = "google"
	ProviderEmail  Provider = "email"
)

// Account is a user. Its ID is never reused.
type Account struct {
	ID uuid.UUID
	// Email is for display, and nil when the provider gave no address.
	Email *string
	// VerifiedEmail is the address through which other providers join this account, if any.
	VerifiedEmail *string
	CreatedAt     time.Time
}

// findOrCreateAccount returns the account that owns an authoritative email, else a new account.
func findOrCreateAccount(tx *gorm.DB, email string, isAuthoritative bool) (Account, error) {
	account := Account{ID: uuid.New()}
	if email != "" {
		account.Email = &email
	}
	if isAuthoritative {
		account.VerifiedEmail = &email
	}
	// Unlike DO NOTHING, the update returns and locks an existing row.
	err := tx.Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "verified_email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})},
		clause.Returning{},
	).Create(&account).Error
	if err != nil {
		return Account{}, fmt.Errorf("find or create account: %w", err)
	}
	return account, nil
}

// DeleteAccount deletes the account with its sessions, links, tokens and synced records in one
// transaction. Apple's tokens are revoked by a job, so that an outage there cannot block it.
func (service *Service) DeleteAccount(ctx context.Context, account Account) error {
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Links go first, because VerifyEmailLink also locks a link before its account.
		if err := tx.Where("email = ?", account.VerifiedEmail).Delete(&emailLinkRow{}).Error; err != nil {
			return err
		}
		if err := tx.Exec("SELECT FROM accounts WHERE id = ? FOR UPDATE", account.ID).Error; err != nil {
			return err
		}
		if err := service.enqueueAppleRevocations(ctx, tx, account.ID); err != nil {
			return err
		}
		if err := tx.Exec("INSERT INTO deleted_accounts (id) VALUES (?) ON CONFLICT DO NOTHING", account.ID).Error; err != nil {
			return err
		}
		// Every other table of the account follows through ON DELETE CASCADE.
		return tx.Delete(&account).Error
	})
	if err != nil {
		return fmt.Errorf("delete account_id=%s: %w", account.ID, err)
	}
	return nil
}
