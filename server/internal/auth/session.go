package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	sessionLifetime = 180 * 24 * time.Hour
	renewalInterval = 7 * 24 * time.Hour
)

// The reasons for which Authenticate refuses a token.
var (
	ErrSessionInvalid = errors.New("the session token is missing, invalid or revoked")
	ErrSessionExpired = errors.New("the session token has expired")
	ErrAccountDeleted = errors.New("the account has been deleted")
)

// Session is one sign-in on one device.
type Session struct {
	ID       uuid.UUID
	Provider Provider
	Account  Account
}

// SignedSession is a session with a newly signed token.
type SignedSession struct {
	Session
	Token      string
	RenewAfter time.Time
	ExpiresAt  time.Time
}

// sessionRow makes tokens revocable: a token is valid only while its row exists.
type sessionRow struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	Provider  Provider
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// Authenticate returns the session of a token.
func (service *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(service.config.SigningKey), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	if errors.Is(err, jwt.ErrTokenExpired) {
		// The parser checks expiry after the signature, so the subject is authentic.
		return Session{}, service.explainRefusal(ctx, claims.Subject, ErrSessionExpired)
	}
	if err != nil {
		return Session{}, ErrSessionInvalid
	}

	var session Session
	account := &session.Account
	err = service.db.WithContext(ctx).Raw(`
		SELECT sessions.id, provider, accounts.id, email, verified_email, created_at
		FROM sessions JOIN accounts ON accounts.id = sessions.account_id
		WHERE sessions.id = ?`, claims.ID).
		Row().Scan(&session.ID, &session.Provider, &account.ID, &account.Email, &account.VerifiedEmail, &account.CreatedAt)
	if errors.Is(err, sql.ErrNoRows) {
		return Session{}, service.explainRefusal(ctx, claims.Subject, ErrSessionInvalid)
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// explainRefusal returns ErrAccountDeleted for a recorded deletion, else fallback. An account that
// is merely absent, as after a restored backup, must not make devices clear their data.
func (service *Service) explainRefusal(ctx context.Context, accountID string, fallback error) error {
	var deletionCount int64
	if err := service.db.WithContext(ctx).Table("deleted_accounts").Where("id = ?", accountID).Count(&deletionCount).Error; err != nil {
		return fmt.Errorf("look up deletion of account_id=%s: %w", accountID, err)
	}
	if deletionCount > 0 {
		return ErrAccountDeleted
	}
	return fallback
}

// RenewSession extends a session and signs a new token. Earlier tokens last until their expiry.
func (service *Service) RenewSession(ctx context.Context, session Session) (SignedSession, error) {
	signed, err := service.signSession(session)
	if err != nil {
		return SignedSession{}, err
	}
	if err := service.db.WithContext(ctx).Model(&sessionRow{ID: session.ID}).Update("expires_at", signed.ExpiresAt).Error; err != nil {
		return SignedSession{}, fmt.Errorf("extend session: %w", err)
	}
	return signed, nil
}

// RevokeSession invalidates every token of a session.
func (service *Service) RevokeSession(ctx context.Context, session Session) error {
	if err := service.db.WithContext(ctx).Delete(&sessionRow{ID: session.ID}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (service *Service) createSession(tx *gorm.DB, account Account, provider Provider) (SignedSession, error) {
	signed, err := service.signSession(Session{ID: uuid.New(), Provider: provider, Account: account})
	if err != nil {
		return SignedSession{}, err
	}
	if err := tx.Create(&sessionRow{ID: signed.ID, AccountID: account.ID, Provider: provider, ExpiresAt: signed.ExpiresAt}).Error; err != nil {
		return SignedSession{}, fmt.Errorf("create session for account_id=%s: %w", account.ID, err)
	}
	return signed, nil
}

func (service *Service) signSession(session Session) (SignedSession, error) {
	now := time.Now()
	signed := SignedSession{Session: session, RenewAfter: now.Add(renewalInterval), ExpiresAt: now.Add(sessionLifetime)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.Account.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(signed.ExpiresAt),
	}).SignedString([]byte(service.config.SigningKey))
	if err != nil {
		return SignedSession{}, fmt.Errorf("sign session token: %w", err)
	}
	signed.Token = token
	return signed, nil
}
