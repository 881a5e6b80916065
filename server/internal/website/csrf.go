package website

import (
	"fmt"
	"net/http"
	"net/url"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
)

const headerSecFetchSite = "Sec-Fetch-Site"

// newOriginCheck returns middleware that calls handleRefusal unless the browser states that a form
// came from this origin. It needs no token, so it keeps no state and also protects sign-in.
func newOriginCheck(publicURL url.URL, handleRefusal fiber.Handler) (fiber.Handler, error) {
	protection := http.NewCrossOriginProtection()
	// A reverse proxy can replace the Host header, with which Origin is otherwise compared.
	if err := protection.AddTrustedOrigin(publicURL.Scheme + "://" + publicURL.Host); err != nil {
		return nil, fmt.Errorf("trust the origin of PUBLIC_URL=%s: %w", publicURL.Redacted(), err)
	}

	return func(c fiber.Ctx) error {
		request, err := adaptor.ConvertRequest(c, false)
		if err != nil {
			return fiber.ErrBadRequest
		}
		// Check accepts a request with neither header, but only browsers use these routes.
		hasOriginHeader := c.Get(headerSecFetchSite) != "" || c.Get(fiber.HeaderOrigin) != ""
		if !hasOriginHeader || protection.Check(request) != nil {
			return handleRefusal(c)
		}
		return c.Next()
	}, nil
}

func (h handlers) sendCrossOriginRefusal(c fiber.Ctx) error {
	return h.sendPage(c.Status(fiber.StatusForbidden), messagePage, sectionAccount, message{
		Indicator:   "No signal",
		Title:       "Request blocked",
		Icon:        "lock",
		Heading:     "Nothing was changed",
		Text:        "That request didn’t come from a Kilocycle page, so we ignored it.",
		ActionLabel: "Go to the brief",
		ActionPath:  "/",
	})
}
