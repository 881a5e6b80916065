// Package auth owns accounts, sign-in and sessions. It knows nothing of HTTP, so a session token
// can travel in a bearer header or in a cookie.
package auth

import (
	"context"
	"crypto/cipher"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"kilocycle.app/server/internal/identity"
	"kilocycle.app/server/internal/jobs"
	"kilocycle.app/server/internal/mailer"
	"kilocycle.app/server/internal/ratelimit"
)

const minSigningKeyBytes = 32

// Config holds the sign-in settings.
type Config struct {
	SigningKey        string `env:"SESSION_SIGNING_KEY,notEmpty"`
	MailsPerIPPerHour int    `env:"SIGN_IN_MAILS_PER_IP_PER_HOUR" envDefault:"60"`

	Apple  identity.AppleConfig
	Google identity.GoogleConfig
	Mail   mailer.Config
}

// Validate reports every invalid setting.
func (config Config) Validate() error {
	err := errors.Join(config.Apple.Validate(), config.Mail.Validate())
	if len(config.SigningKey) < minSigningKeyBytes {
		err = errors.Join(err, fmt.Errorf("SESSION_SIGNING_KEY has %d bytes and needs at least %d", len(config.SigningKey), minSigningKeyBytes))
	}
	if config.MailsPerIPPerHour < 1 {
		err = errors.Join(err, fmt.Errorf("SIGN_IN_MAILS_PER_IP_PER_HOUR=%d must be at least 1", config.MailsPerIPPerHour))
	}
	return err
}

// Service signs users in and out.
type Service struct {
	config      Config
	publicURL   url.URL
	db          *gorm.DB
	logger      *slog.Logger
	queue       *jobs.Queue
	limiter     *ratelimit.Limiter
	mailer      *mailer.Mailer
	apple       *identity.Apple
	google      *identity.Google
	tokenCipher cipher.AEAD
}

// NewService returns a service whose sign-in links point to publicURL.
func NewService(ctx context.Context, config Config, publicURL url.URL, db *gorm.DB, logger *slog.Logger) (*Service, error) {
	queue, err := jobs.NewQueue(db)
	if err != nil {
		return nil, err
	}
	tokenCipher, err := newTokenCipher(config.SigningKey)
	if err != nil {
		return nil, fmt.Errorf("create refresh token cipher: %w", err)
	}
	return &Service{
		config:      config,
		publicURL:   publicURL,
		db:          db,
		logger:      logger,
		queue:       queue,
		limiter:     ratelimit.New(db),
		mailer:      mailer.New(config.Mail),
		apple:       identity.NewApple(ctx, config.Apple, publicURL),
		google:      identity.NewGoogle(ctx, config.Google),
		tokenCipher: tokenCipher,
	}, nil
}

// RegisterJobs adds the revocation of Apple's tokens and the cleanup of expired rows.
func (service *Service) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, river.WorkFunc(service.revokeAppleToken))
	registry.AddCleanup(service.DeleteExpired)
}

// DeleteExpired deletes expired sessions, nonces and email links.
func (service *Service) DeleteExpired(ctx context.Context) error {
	db := service.db.WithContext(ctx)
	now := time.Now()
	err := errors.Join(
		db.Where("expires_at < ?", now).Delete(&sessionRow{}).Error,
		db.Where("expires_at < ?", now).Delete(&nonceRow{}).Error,
		db.Where("expires_at < ?", now.Add(-expiredLinkRetention)).Delete(&emailLinkRow{}).Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired sign-in rows: %w", err)
	}
	return nil
}
