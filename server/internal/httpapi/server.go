// Package httpapi serves the operations of api/openapi.yaml and the pages that links open.
package httpapi

import (
	"log/slog"
	"net/netip"
	"net/url"
	"time"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"kilocycle.app/server/api"
	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/brief"
	"kilocycle.app/server/internal/crash"
	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/usersync"
)

const (
	maxBodyBytes   = 2 << 20
	maxHeaderBytes = 8 << 10
	readTimeout    = time.Minute
	writeTimeout   = 2 * time.Minute
	idleTimeout    = 2 * time.Minute
)

// Services holds what the handlers call.
type Services struct {
	DB       *gorm.DB
	Logger   *slog.Logger
	Auth     *auth.Service
	Sync     *usersync.Service
	Podcasts *podcast.Service
	Briefs   *brief.Service
	Crashes  *crash.Service
	// PublicURL is the base of the absolute URLs in replies.
	PublicURL url.URL
}

// handlers implements apigen.StrictServerInterface with one embedded struct per feature.
type handlers struct {
	healthHandlers
	authHandlers
	syncHandlers
	podcastHandlers
	briefHandlers
	crashHandlers
}

func newHandlers(services Services) handlers {
	return handlers{
		healthHandlers:  healthHandlers{db: services.DB},
		authHandlers:    authHandlers{service: services.Auth},
		syncHandlers:    syncHandlers{service: services.Sync},
		podcastHandlers: podcastHandlers{podcasts: services.Podcasts},
		briefHandlers:   briefHandlers{briefs: services.Briefs, publicURL: services.PublicURL},
		crashHandlers:   crashHandlers{service: services.Crashes},
	}
}

// NewApp returns the Fiber application with its middleware and routes.
func NewApp(config Config, services Services) (*fiber.App, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	operations := indexOperations(document)

	app := fiber.New(fiber.Config{
		BodyLimit:      maxBodyBytes,
		ReadBufferSize: maxHeaderBytes,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		ErrorHandler:   newErrorHandler(services.Logger),
		// Without Immutable, request strings alias a buffer that the next request reuses.
		Immutable:          true,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: convertSlice(config.TrustedProxies, netip.Prefix.String)},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	useCommonMiddleware(app, config, services.Logger)
	apiHandlers := newHandlers(services)
	apiHandlers.registerRoutes(app)
	apigen.RegisterHandlersWithOptions(app, apigen.NewStrictHandler(apiHandlers, nil), apigen.FiberServerOptions{
		HandlerMiddlewares: []apigen.HandlerMiddlewareFunc{
			operations.applyTimeout,
			newAuthenticator(operations, services.Auth),
			operations.validateRequest,
		},
	})
	linkHandlers{config: config.Links, auth: services.Auth, podcasts: services.Podcasts}.registerRoutes(app)
	return app, nil
}
