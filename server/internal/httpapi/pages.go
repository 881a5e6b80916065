package httpapi

import (
	"embed"
	"html/template"
	"path"
	"strings"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/webpage"
)

//go:embed pages
var pageFiles embed.FS

var linkPage = webpage.MustParse(pageFiles, "pages/link.html")

// linkPageData fills the dial and the keys of a landing page. Empty parts are omitted.
type linkPageData struct {
	Indicator    string
	Title        string
	Subtitle     string
	AppURL       template.URL
	Note         string
	AppStoreURL  string
	PlayStoreURL string
}

// SendPage renders a page with the headers that every HTML reply needs.
func SendPage(c fiber.Ctx, page *webpage.Page, data any) error {
	document, err := page.Render(data)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, webpage.ContentSecurityPolicy)
	// A page's URL can hold a sign-in token, which must reach neither another site nor a cache.
	c.Set(fiber.HeaderReferrerPolicy, "same-origin")
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Send(document)
}

func sendErrorPage(c fiber.Ctx, status int) error {
	data := linkPageData{Indicator: "No signal", Title: "Something went wrong", Subtitle: "Try again in a moment."}
	switch status {
	case fiber.StatusNotFound:
		data.Title, data.Subtitle = "Nothing on this frequency", "There is no page at this address."
	case fiber.StatusTooManyRequests:
		data.Title, data.Subtitle = "Too many requests", "Wait a little, then try again."
	}
	return SendPage(c.Status(status), linkPage, data)
}

// NewFileHandler serves a wildcard route from files, where a file's path is its URL path.
func NewFileHandler(files embed.FS) fiber.Handler {
	return func(c fiber.Ctx) error {
		content, err := files.ReadFile(strings.TrimPrefix(c.Path(), "/"))
		if err != nil {
			return fiber.ErrNotFound
		}
		c.Set(fiber.HeaderCacheControl, "public, max-age=3600")
		return c.Type(path.Ext(c.Path())).Send(content)
	}
}
