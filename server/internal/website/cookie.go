package website

import (
	"net/url"
	"time"

	"github.com/gofiber/fiber/v3"
)

// cookie is hidden from scripts and is not sent with another site's form or subrequest.
type cookie struct {
	name     string
	isSecure bool
}

func newCookie(name string, publicURL url.URL) cookie {
	if publicURL.Scheme != "https" {
		return cookie{name: name}
	}
	// The prefix keeps another subdomain, and any http page, from setting the cookie.
	return cookie{name: "__Host-" + name, isSecure: true}
}

func (cookie cookie) getValue(c fiber.Ctx) string {
	return c.Cookies(cookie.name)
}

func (cookie cookie) setValue(c fiber.Ctx, value string, expiresAt time.Time) {
	c.Cookie(&fiber.Cookie{
		Name:     cookie.name,
		Value:    value,
		Path:     "/",
		Expires:  expiresAt,
		Secure:   cookie.isSecure,
		HTTPOnly: true,
		// With Strict, a link in webmail would arrive without the cookie.
		SameSite: fiber.CookieSameSiteLaxMode,
	})
}

// clearValue repeats the attributes, without which a browser keeps a __Host- cookie.
func (cookie cookie) clearValue(c fiber.Ctx) {
	cookie.setValue(c, "", time.Unix(0, 0))
}
