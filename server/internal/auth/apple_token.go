package auth

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilocycle.app/server/internal/identity"
)

const tokenKeyBytes = 32

type appleTokenRow struct {
	AccountID      uuid.UUID `gorm:"primaryKey"`
	Subject        string    `gorm:"primaryKey"`
	ClientID       string    `gorm:"primaryKey"`
	EncryptedToken []byte
}

func (appleTokenRow) TableName() string { return "apple_refresh_tokens" }

type revokeAppleTokenArgs struct {
	ClientID       string `json:"clientId"`
	EncryptedToken []byte `json:"encryptedToken"`
}

func (revokeAppleTokenArgs) Kind() string { return "revoke_apple_token" }

// newTokenCipher derives the AES-GCM key of stored refresh tokens from the session signing key.
func newTokenCipher(signingKey string) (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, []byte(signingKey), nil, "apple refresh token v1", tokenKeyBytes)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}

func (service *Service) storeAppleToken(ctx context.Context, accountID uuid.UUID, verified identity.Identity, code string) error {
	refreshToken, err := service.apple.ExchangeCode(ctx, verified.ClientID, code)
	if err != nil {
		return err
	}
	return service.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&appleTokenRow{
		AccountID:      accountID,
		Subject:        verified.Subject,
		ClientID:       verified.ClientID,
		EncryptedToken: service.tokenCipher.Seal(nil, nil, []byte(refreshToken), nil), //nolint:gosec // The cipher generates and prepends the nonce.
	}).Error
}

func (service *Service) enqueueAppleRevocations(ctx context.Context, tx *gorm.DB, accountID uuid.UUID) error {
	var rows []appleTokenRow
	if err := tx.Where("account_id = ?", accountID).Find(&rows).Error; err != nil {
		return err
	}
	for _, row := range rows {
		if err := service.queue.InsertTx(ctx, tx, revokeAppleTokenArgs{ClientID: row.ClientID, EncryptedToken: row.EncryptedToken}); err != nil {
			return err
		}
	}
	return nil
}

func (service *Service) revokeAppleToken(ctx context.Context, job *river.Job[revokeAppleTokenArgs]) error {
	refreshToken, err := service.tokenCipher.Open(nil, nil, job.Args.EncryptedToken, nil)
	if err != nil {
		return river.JobCancel(fmt.Errorf("decrypt Apple refresh token, stored under another SESSION_SIGNING_KEY: %w", err))
	}
	return service.apple.RevokeToken(ctx, job.Args.ClientID, string(refreshToken))
}
