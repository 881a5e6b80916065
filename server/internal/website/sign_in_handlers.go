package website

import (
	"errors"
	"fmt"
	"math"
	"net/url"
	"strings"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/ratelimit"
)

type signInForm struct {
	Email string
	Error string
}

// linkRequest is the last sign-in link that this browser asked for.
type linkRequest struct {
	ID    string
	Email string
	// IsRepeated is true when the browser's previous request was for the same address.
	IsRepeated bool
}

type linkConfirmation struct {
	Token           string
	Email           string
	IsRequestedHere bool
}

func (h handlers) sendSignInForm(c fiber.Ctx) error {
	if h.sessionCookie.getValue(c) != "" {
		return redirectTo(c, accountPath)
	}
	return h.sendPage(c, signInPage, sectionAccount, signInForm{})
}

func (h handlers) requestSignInLink(c fiber.Ctx) error {
	email := strings.TrimSpace(c.FormValue("email"))
	receipt, err := h.services.Auth.SendEmailLink(c.Context(), auth.EmailLinkRequest{
		Email:    email,
		ClientIP: httpapi.GetClientIP(c.Context()),
		LinkPath: signInLinkPath,
	})
	if err != nil {
		return h.sendRequestFailure(c, email, err)
	}
	h.saveLinkRequest(c, email, receipt)
	return redirectTo(c, linkSentPath)
}

// sendRequestFailure shows the form again with the typed address. It returns any other error.
func (h handlers) sendRequestFailure(c fiber.Ctx, email string, err error) error {
	form := signInForm{Email: email}
	exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err)
	switch {
	case errors.Is(err, auth.ErrEmailInvalid):
		c.Status(fiber.StatusBadRequest)
		form.Error = "Enter an email address like name@example.com."
	case errors.Is(err, auth.ErrMailUnavailable):
		h.services.Logger.ErrorContext(c.Context(), "sign-in mail not sent", "error", err)
		c.Status(fiber.StatusServiceUnavailable)
		form.Error = "The email couldn’t be sent. Try again in a few minutes."
	case isExceeded:
		c.Status(fiber.StatusTooManyRequests)
		form.Error = fmt.Sprintf("Too many attempts. Use a link you already have, or try again in %.0f min.", math.Ceil(exceeded.RetryAfter.Minutes()))
	default:
		return err
	}
	return h.sendPage(c, signInPage, sectionAccount, form)
}

func (h handlers) sendLinkSentPage(c fiber.Ctx) error {
	request := h.getLinkRequest(c)
	if request.ID == "" {
		return redirectTo(c, signInPath)
	}
	return h.sendPage(c, linkSentPage, sectionAccount, request)
}

// sendLinkConfirmation never consumes the token: mail scanners open links, and another site can
// send a visitor to a link for an account of its own.
func (h handlers) sendLinkConfirmation(c fiber.Ctx) error {
	token := c.Query("token")
	email, err := h.services.Auth.InspectEmailLink(c.Context(), token)
	if err != nil {
		return h.sendLinkFailure(c, err)
	}
	requestID := h.getLinkRequest(c).ID
	return h.sendPage(c, linkPage, sectionAccount, linkConfirmation{
		Token:           token,
		Email:           email,
		IsRequestedHere: requestID != "" && requestID == c.Query("request"),
	})
}

func (h handlers) redeemSignInLink(c fiber.Ctx) error {
	signed, err := h.services.Auth.VerifyEmailLink(c.Context(), c.FormValue("token"))
	if err != nil {
		return h.sendLinkFailure(c, err)
	}
	// The browser loses the previous token, so nobody could end that session later.
	if err := h.revokeCurrentSession(c); err != nil {
		return err
	}
	h.sessionCookie.setValue(c, signed.Token, signed.ExpiresAt)
	h.requestCookie.clearValue(c)
	return redirectTo(c, accountPath)
}

// sendLinkFailure explains a link that cannot be used. It returns any other error.
func (h handlers) sendLinkFailure(c fiber.Ctx, err error) error {
	content := message{
		Indicator:   "Sign-in",
		Icon:        "clock",
		Heading:     "Ask for a new link",
		Text:        "A sign-in link works once, for 15 minutes.",
		ActionLabel: "Email me a new link",
		ActionPath:  signInPath,
	}
	switch {
	case errors.Is(err, auth.ErrLinkExpired):
		content.Title = "This link has expired"
	case errors.Is(err, auth.ErrLinkUsed):
		content.Title = "This link was already used"
	case errors.Is(err, auth.ErrLinkInvalid):
		content.Title = "This link doesn’t work"
	default:
		return err
	}
	if h.sessionCookie.getValue(c) != "" {
		content.Icon, content.Heading = "check", "This browser is already signed in"
		content.ActionLabel, content.ActionPath = "Go to your account", accountPath
	}
	return h.sendPage(c.Status(fiber.StatusGone), messagePage, sectionAccount, content)
}

func (h handlers) saveLinkRequest(c fiber.Ctx, email string, receipt auth.EmailLinkReceipt) {
	values := url.Values{"id": {receipt.RequestID}, "email": {email}}
	if h.getLinkRequest(c).Email == email {
		values.Set("repeated", "true")
	}
	h.requestCookie.setValue(c, values.Encode(), receipt.ExpiresAt)
}

// getLinkRequest returns the zero value when the cookie is missing or malformed.
func (h handlers) getLinkRequest(c fiber.Ctx) linkRequest {
	values, err := url.ParseQuery(h.requestCookie.getValue(c))
	if err != nil {
		return linkRequest{}
	}
	return linkRequest{ID: values.Get("id"), Email: values.Get("email"), IsRepeated: values.Has("repeated")}
}
