package website

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/auth"
)

var errSignedOut = errors.New("the request has no valid session cookie")

// getSession returns errSignedOut for a cookie that is missing, expired or revoked.
func (h handlers) getSession(c fiber.Ctx) (auth.Session, error) {
	session, err := h.services.Auth.Authenticate(c.Context(), h.sessionCookie.getValue(c))
	if errors.Is(err, auth.ErrSessionInvalid) || errors.Is(err, auth.ErrSessionExpired) || errors.Is(err, auth.ErrAccountDeleted) {
		return auth.Session{}, errSignedOut
	}
	return session, err
}

// requireSession sends a signed-out visitor to the sign-in form.
func (h handlers) requireSession(handle func(fiber.Ctx, auth.Session) error) fiber.Handler {
	return func(c fiber.Ctx) error {
		session, err := h.getSession(c)
		if errors.Is(err, errSignedOut) {
			h.sessionCookie.clearValue(c)
			return redirectTo(c, signInPath)
		}
		if err != nil {
			return err
		}
		return handle(c, session)
	}
}

// revokeCurrentSession does nothing for a signed-out visitor.
func (h handlers) revokeCurrentSession(c fiber.Ctx) error {
	session, err := h.getSession(c)
	if errors.Is(err, errSignedOut) {
		return nil
	}
	if err != nil {
		return err
	}
	return h.services.Auth.RevokeSession(c.Context(), session)
}

func (h handlers) signOut(c fiber.Ctx) error {
	if err := h.revokeCurrentSession(c); err != nil {
		return err
	}
	h.sessionCookie.clearValue(c)
	return redirectTo(c, signedOutPath)
}

func (h handlers) sendSignedOutPage(c fiber.Ctx) error {
	return h.sendSessionEndedPage(c, message{
		Title:   "Signed out",
		Heading: "You’re signed out",
		Text:    "Only this browser was signed out. The app on your devices stays signed in.",
	})
}

// sendSessionEndedPage confirms the end of a session, unless the visitor has signed in since.
func (h handlers) sendSessionEndedPage(c fiber.Ctx, content message) error {
	if h.sessionCookie.getValue(c) != "" {
		return redirectTo(c, accountPath)
	}
	content.Indicator, content.Icon = "Account", "check"
	content.ActionLabel, content.ActionPath = "Go to the brief", "/"
	return h.sendPage(c, messagePage, sectionAccount, content)
}
