package website

import (
	"embed"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/httpapi"
	"kilocycle.app/server/internal/webpage"
)

//go:embed templates
var templateFiles embed.FS

// The sections, each of which has a navigation key.
const (
	sectionBrief    = "brief"
	sectionEditions = "editions"
	sectionAccount  = "account"
)

var (
	editionPage     = parsePage("edition.html")
	editionListPage = parsePage("edition_list.html")
	signInPage      = parsePage("sign_in.html")
	linkSentPage    = parsePage("link_sent.html")
	linkPage        = parsePage("link.html")
	accountPage     = parsePage("account.html")
	deletionPage    = parsePage("deletion.html")
	privacyPage     = parsePage("privacy.html")
	messagePage     = parsePage("message.html")
)

// pageData is the root value of every template.
type pageData struct {
	Section string
	// HasSessionCookie only selects a label, so public pages do not verify the session.
	HasSessionCookie bool
	Config           Config
	Content          any
}

// message is a page with one statement and one action.
type message struct {
	Indicator   string
	Title       string
	Icon        string
	Heading     string
	Text        string
	ActionLabel string
	ActionPath  string
}

func parsePage(fileName string) *webpage.Page {
	return webpage.MustParse(templateFiles, "templates/parts/*.html", "templates/"+fileName)
}

func (h handlers) sendPage(c fiber.Ctx, page *webpage.Page, section string, content any) error {
	return httpapi.SendPage(c, page, pageData{
		Section:          section,
		HasSessionCookie: h.sessionCookie.getValue(c) != "",
		Config:           h.config,
		Content:          content,
	})
}

func (h handlers) sendPrivacyPolicy(c fiber.Ctx) error {
	content := struct{ HasExternalSearch bool }{h.services.Podcasts.IsExternalSearchEnabled()}
	return h.sendPage(c, privacyPage, "", content)
}

// redirectTo answers 303, so that reloading the next page does not repeat a form.
func redirectTo(c fiber.Ctx, path string) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Redirect().Status(fiber.StatusSeeOther).To(path)
}
