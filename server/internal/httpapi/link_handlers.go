package httpapi

import (
	"errors"
	"html/template"
	"net/url"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/identity"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/webpage"
)

const (
	appScheme   = "kilocycle"
	installNote = "Don't have it yet? Kilocycle is a free radio and podcast app for iPhone, iPad and Android."
)

// linkHandlers serves what a device gets when a link opens in a browser instead of the app.
type linkHandlers struct {
	config   LinkConfig
	auth     *auth.Service
	podcasts *podcast.Service
}

func (h linkHandlers) registerRoutes(router fiber.Router) {
	router.Get("/.well-known/apple-app-site-association", h.config.sendAppleAssociation)
	router.Get("/.well-known/assetlinks.json", h.config.sendAndroidAssociation)
	router.Get("/static/*", NewFileHandler(webpage.StaticFiles))
	router.Get("/station/:id", h.sendStationPage)
	router.Get("/episode/:id", h.sendEpisodePage)
	router.Get(emailLinkPath, h.sendEmailPage)
	router.Post(identity.AppleCallbackPath, sendAppleCallbackPage)
}

// sendStationPage cannot name the station, because the catalog is bundled with the app.
func (h linkHandlers) sendStationPage(c fiber.Ctx) error {
	return h.sendItemPage(c, "station", linkPageData{
		Indicator: "Live radio",
		Title:     "A station is waiting for you",
		Subtitle:  "Open Kilocycle to tune in.",
	})
}

func (h linkHandlers) sendEpisodePage(c fiber.Ctx) error {
	details, err := h.podcasts.GetEpisode(c.Context(), c.Params("id"))
	if errors.Is(err, podcast.ErrNotFound) {
		return SendPage(c.Status(fiber.StatusNotFound), linkPage, linkPageData{Indicator: "Podcast", Title: "This item is no longer available."})
	}
	if err != nil {
		return err
	}
	data := linkPageData{Indicator: "Podcast", Title: "An episode is waiting for you", Subtitle: "Open Kilocycle to listen."}
	// An unlisted show can be a private feed, whose titles must not appear in link previews.
	if details.Show.IsListed {
		data.Title, data.Subtitle = details.Episode.Title, details.Show.Title
	}
	return h.sendItemPage(c, "episode", data)
}

func (h linkHandlers) sendItemPage(c fiber.Ctx, itemType string, data linkPageData) error {
	id, err := url.PathUnescape(c.Params("id"))
	if err != nil {
		return fiber.ErrNotFound
	}
	data.AppURL = buildAppURL("/"+itemType+"/"+url.PathEscape(id), nil)
	data.Note, data.AppStoreURL, data.PlayStoreURL = installNote, h.config.AppStoreURL, h.config.PlayStoreURL
	return SendPage(c, linkPage, data)
}

// sendEmailPage never consumes the token, because mail scanners open links.
func (h linkHandlers) sendEmailPage(c fiber.Ctx) error {
	data := linkPageData{Indicator: "Sign-in", Subtitle: "Ask for a new one in the Kilocycle app."}
	email, err := h.auth.InspectEmailLink(c.Context(), c.Query("token"))
	switch {
	case err == nil:
		data.Title, data.Subtitle = "Finish signing in", "as "+email
		data.AppURL = buildAppURL(emailLinkPath, url.Values{"token": {c.Query("token")}, "request": {c.Query("request")}})
		data.Note = "Reading this on another device? Open the same email on the phone or tablet that has Kilocycle."
	case errors.Is(err, auth.ErrLinkExpired):
		data.Title = "This link has expired"
	case errors.Is(err, auth.ErrLinkUsed):
		data.Title = "This link was already used"
	case errors.Is(err, auth.ErrLinkInvalid):
		data.Title = "This link doesn't work"
	default:
		return err
	}
	return SendPage(c, linkPage, data)
}

// sendAppleCallbackPage answers the redirect URI that Apple requires on Android. The app's web
// view takes the credential from the form that Apple posts, so the server reads nothing from it.
func sendAppleCallbackPage(c fiber.Ctx) error {
	return SendPage(c, linkPage, linkPageData{Indicator: "Sign-in", Title: "Almost there", Subtitle: "Return to Kilocycle to continue."})
}

// buildAppURL marks the URL as safe, since html/template removes schemes that it does not know.
func buildAppURL(escapedPath string, query url.Values) template.URL {
	appURL := appScheme + ":/" + escapedPath
	if len(query) > 0 {
		appURL += "?" + query.Encode()
	}
	return template.URL(appURL) //nolint:gosec // The scheme is constant and the rest is escaped.
}
