package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kilocycle.app/server/internal/ratelimit"
)

const (
	linkLifetime = 15 * time.Minute
	// expiredLinkRetention is how long a link is reported as expired or used rather than invalid.
	expiredLinkRetention = 24 * time.Hour
	maxEmailBytes        = 254
)

var mailsPerAddressRule = ratelimit.Rule{Name: "sign_in_mails_per_address", Limit: 5, Window: time.Hour}

// The failures of email sign-in.
var (
	ErrEmailInvalid    = errors.New("email is not a valid address")
	ErrMailUnavailable = errors.New("the sign-in mail could not be sent")
	ErrLinkInvalid     = errors.New("the sign-in link is unknown")
	ErrLinkUsed        = errors.New("the sign-in link has already been used")
	ErrLinkExpired     = errors.New("the sign-in link has expired")
)

// EmailLinkRequest asks for a sign-in mail.
type EmailLinkRequest struct {
	Email    string
	ClientIP string
	// LinkPath is the page under the public URL that receives the token and request parameters.
	LinkPath string
}

// EmailLinkReceipt describes a sent link without revealing its token.
type EmailLinkReceipt struct {
	// RequestID lets the requester recognize its own link.
	RequestID string
	ExpiresAt time.Time
}

type emailLinkRow struct {
	TokenHash []byte `gorm:"primaryKey"`
	Email     string
	IsUsed    bool
	ExpiresAt time.Time
}

func (emailLinkRow) TableName() string { return "email_links" }

// SendEmailLink mails a single-use sign-in link. It never reads the accounts, so neither its
// result nor its duration reveals whether the address has one.
func (service *Service) SendEmailLink(ctx context.Context, request EmailLinkRequest) (EmailLinkReceipt, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return EmailLinkReceipt{}, err
	}
	mailsPerIPRule := ratelimit.Rule{Name: "sign_in_mails_per_ip", Limit: service.config.MailsPerIPPerHour, Window: time.Hour}
	if err := service.limiter.Consume(ctx, mailsPerIPRule, request.ClientIP); err != nil {
		return EmailLinkReceipt{}, err
	}
	if err := service.limiter.Consume(ctx, mailsPerAddressRule, email); err != nil {
		return EmailLinkReceipt{}, err
	}

	token := rand.Text()
	receipt := EmailLinkReceipt{RequestID: rand.Text(), ExpiresAt: time.Now().Add(linkLifetime)}
	if err := service.db.WithContext(ctx).Create(&emailLinkRow{TokenHash: hashToken(token), Email: email, ExpiresAt: receipt.ExpiresAt}).Error; err != nil {
		return EmailLinkReceipt{}, fmt.Errorf("store email link: %w", err)
	}

	link := service.publicURL.JoinPath(request.LinkPath)
	link.RawQuery = url.Values{"token": {token}, "request": {receipt.RequestID}}.Encode()
	message, err := renderSignInMail(email, link.String())
	if err != nil {
		return EmailLinkReceipt{}, err
	}
	if err := service.mailer.Send(ctx, message); err != nil {
		// Retries during an SMTP outage must not lock the address out for an hour. The limit per IP still bounds them.
		refundErr := service.limiter.Refund(context.WithoutCancel(ctx), mailsPerAddressRule, email)
		return EmailLinkReceipt{}, fmt.Errorf("%w: %w", ErrMailUnavailable, errors.Join(err, refundErr))
	}
	return receipt, nil
}

// InspectEmailLink returns the address that a token would sign in, and does not consume it.
func (service *Service) InspectEmailLink(ctx context.Context, token string) (email string, err error) {
	link, err := findUsableLink(service.db.WithContext(ctx), token)
	return link.Email, err
}

// VerifyEmailLink consumes a token and signs its address in, creating the account if needed.
func (service *Service) VerifyEmailLink(ctx context.Context, token string) (SignedSession, error) {
	var signed SignedSession
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		link, err := findUsableLink(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), token)
		if err != nil {
			return err
		}
		if err := tx.Model(&emailLinkRow{}).Where("token_hash = ?", link.TokenHash).Update("is_used", true).Error; err != nil {
			return fmt.Errorf("consume email link: %w", err)
		}
		account, err := findOrCreateAccount(tx, link.Email, true)
		if err != nil {
			return err
		}
		signed, err = service.createSession(tx, account, ProviderEmail)
		return err
	})
	return signed, err
}

func findUsableLink(db *gorm.DB, token string) (emailLinkRow, error) {
	var link emailLinkRow
	err := db.Where("token_hash = ?", hashToken(token)).Take(&link).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return emailLinkRow{}, ErrLinkInvalid
	case err != nil:
		return emailLinkRow{}, fmt.Errorf("read email link: %w", err)
	case link.IsUsed:
		return emailLinkRow{}, ErrLinkUsed
	case time.Now().After(link.ExpiresAt):
		return emailLinkRow{}, ErrLinkExpired
	}
	return link, nil
}

// normalizeEmail accepts one bare address with a dotted domain, and trims and lowercases it.
func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", ErrEmailInvalid
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrEmailInvalid
	}
	return email, nil
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
