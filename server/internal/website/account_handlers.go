package website

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/usersync"
)

const deletionConfirmationWord = "DELETE"

type accountView struct {
	Account     auth.Account
	PresetCount int
	Follows     followList
}

type deletionForm struct {
	Account      auth.Account
	Confirmation string
	Error        string
}

func (h handlers) sendAccountPage(c fiber.Ctx, session auth.Session) error {
	presetIDs, err := h.services.Sync.ListKeys(c.Context(), session.Account.ID, usersync.Presets)
	if err != nil {
		return err
	}
	follows, err := h.listFollows(c.Context(), session.Account.ID, fiber.Query(c, "page", 1))
	if err != nil {
		return err
	}
	// Renewing on each visit keeps a browser in regular use signed in.
	renewed, err := h.services.Auth.RenewSession(c.Context(), session)
	if err != nil {
		return err
	}
	h.sessionCookie.setValue(c, renewed.Token, renewed.ExpiresAt)
	return h.sendPage(c, accountPage, sectionAccount, accountView{Account: session.Account, PresetCount: len(presetIDs), Follows: follows})
}

func (h handlers) sendDeletionForm(c fiber.Ctx, session auth.Session) error {
	return h.sendPage(c, deletionPage, sectionAccount, deletionForm{Account: session.Account})
}

func (h handlers) deleteAccount(c fiber.Ctx, session auth.Session) error {
	// Another tab can sign in to another account while the form is open.
	if c.FormValue("accountId") != session.Account.ID.String() {
		return h.sendPage(c.Status(fiber.StatusConflict), deletionPage, sectionAccount, deletionForm{
			Account: session.Account,
			Error:   "You’re now signed in to a different account, so nothing was deleted. Check the address before you continue.",
		})
	}
	if confirmation := c.FormValue("confirmation"); strings.TrimSpace(confirmation) != deletionConfirmationWord {
		return h.sendPage(c.Status(fiber.StatusBadRequest), deletionPage, sectionAccount, deletionForm{
			Account:      session.Account,
			Confirmation: confirmation,
			Error:        "Nothing was deleted. Type DELETE in capital letters to confirm.",
		})
	}

	if err := h.services.Auth.DeleteAccount(c.Context(), session.Account); err != nil {
		return err
	}
	h.sessionCookie.clearValue(c)
	return redirectTo(c, accountDeletedPath)
}

func (h handlers) sendAccountDeletedPage(c fiber.Ctx) error {
	return h.sendSessionEndedPage(c, message{
		Title:   "Account deleted",
		Heading: "Your account has been deleted",
		Text:    "Each of your devices removes its copy, and its downloads, the next time the app connects. You can keep listening as a guest.",
	})
}
