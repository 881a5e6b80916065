// Package website serves the companion news website: the editions of the Daily Brief, sign-in by
// email link, the account pages and the privacy policy.
package website

import (
	"embed"
	"fmt"
	"log/slog"
	"net/mail"
	"net/url"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/usersync"
)

// The JSON API owns /account, /auth and /brief, and the app intercepts links to /auth/email.
const (
	signInPath         = "/sign-in"
	linkSentPath       = "/sign-in/sent"
	signInLinkPath     = "/sign-in/link"
	signedOutPath      = "/signed-out"
	accountPath        = "/my-account"
	deletionPath       = "/my-account/delete"
	accountDeletedPath = "/my-account/deleted"
)

//go:embed assets
var assetFiles embed.FS

// Config holds the website settings.
type Config struct {
	// OperatorName and ContactEmail tell readers of the privacy policy who is responsible.
	OperatorName string `env:"OPERATOR_NAME"`
	ContactEmail string `env:"OPERATOR_CONTACT_EMAIL"`

	Links httpapi.LinkConfig
}

// Validate refuses a contact that would make a broken mailto link.
func (config Config) Validate() error {
	if config.ContactEmail == "" {
		return nil
	}
	if parsed, err := mail.ParseAddress(config.ContactEmail); err != nil || parsed.Address != config.ContactEmail {
		return fmt.Errorf("OPERATOR_CONTACT_EMAIL=%q must be an address such as privacy@example.com", config.ContactEmail)
	}
	return nil
}

// Services holds what the handlers call.
type Services struct {
	Logger   *slog.Logger
	Auth     *auth.Service
	Sync     *usersync.Service
	Podcasts *podcast.Service
	Briefs   *brief.Service
}

type handlers struct {
	config        Config
	services      Services
	publicURL     url.URL
	sessionCookie cookie
	requestCookie cookie
}

// RegisterRoutes adds the website to an application from httpapi.NewApp, whose middleware it needs.
func RegisterRoutes(router fiber.Router, config Config, publicURL url.URL, services Services) error {
	h := handlers{
		config:        config,
		services:      services,
		publicURL:     publicURL,
		sessionCookie: newCookie("kilocycle_session", publicURL),
		requestCookie: newCookie("kilocycle_sign_in", publicURL),
	}
	requireSameOrigin, err := newOriginCheck(publicURL, h.sendCrossOriginRefusal)
	if err != nil {
		return err
	}

	router.Get("/assets/*", httpapi.NewFileHandler(assetFiles))
	router.Get("/", h.sendLatestEdition)
	router.Get("/editions", h.sendEditionList)
	router.Get("/editions/:date", h.sendDatedEdition)
	router.Get("/privacy", h.sendPrivacyPolicy)

	router.Get(signInPath, h.sendSignInForm)
	router.Post(signInPath, requireSameOrigin, h.requestSignInLink)
	router.Get(linkSentPath, h.sendLinkSentPage)
	router.Get(signInLinkPath, h.sendLinkConfirmation)
	router.Post(signInLinkPath, requireSameOrigin, h.redeemSignInLink)
	router.Post("/sign-out", requireSameOrigin, h.signOut)
	router.Get(signedOutPath, h.sendSignedOutPage)

	router.Get(accountPath, h.requireSession(h.sendAccountPage))
	router.Get(deletionPath, h.requireSession(h.sendDeletionForm))
	router.Post(deletionPath, requireSameOrigin, h.requireSession(h.deleteAccount))
	router.Get(accountDeletedPath, h.sendAccountDeletedPage)
	return nil
}
