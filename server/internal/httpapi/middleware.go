package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/etag"
	"github.com/gofiber/fiber/v3/middleware/limiter"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"kilocycle.app/server/internal/ratelimit"
)

const (
	defaultRequestTimeout = 15 * time.Second
	// ipv6SubscriberBits is the prefix length of the network that one subscriber controls.
	ipv6SubscriberBits = 64
)

type clientIPKey struct{}

func useCommonMiddleware(app *fiber.App, config Config, logger *slog.Logger) {
	app.Use(newRequestLogger(logger))
	app.Use(recover.New(recover.Config{
		PanicHandler: func(_ fiber.Ctx, value any) error { return fmt.Errorf("panic: %v\n%s", value, debug.Stack()) },
	}))
	app.Use(setRequestContext)
	app.Use(setSecurityHeaders)
	app.Use(newIPLimiter(config.RequestsPerIPPerMinute))
	app.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	app.Use(etag.New(etag.Config{
		Weak: true,
		Next: func(c fiber.Ctx) bool { return c.Method() != fiber.MethodGet },
	}))
}

// newRequestLogger logs the route pattern, never the URL: paths and queries can hold secrets.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startTime := time.Now()
		err := c.Next()
		if err != nil {
			// Handling the error here makes its status available to the log entry.
			err = c.App().ErrorHandler(c, err)
		}
		logger.LogAttrs(c.Context(), slog.LevelInfo, "request",
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", c.Response().StatusCode()),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		)
		return err
	}
}

// setRequestContext adds a deadline, because Fiber never cancels a request's context.
func setRequestContext(c fiber.Ctx) error {
	ctx := context.WithValue(c.Context(), clientIPKey{}, normalizeClientIP(c.IP()))
	ctx, cancel := context.WithTimeout(ctx, defaultRequestTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

// GetClientIP returns the subject of per-IP rate limits: an IPv4 address or an IPv6 /64 network.
func GetClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey{}).(string)
	return clientIP
}

func normalizeClientIP(text string) string {
	address, err := netip.ParseAddr(text)
	if err != nil {
		return text
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}

func setSecurityHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

func newIPLimiter(requestsPerMinute int) fiber.Handler {
	rule := ratelimit.Rule{Name: "requests_per_ip", Limit: requestsPerMinute, Window: time.Minute}
	return limiter.New(limiter.Config{
		Max:            rule.Limit,
		Expiration:     rule.Window,
		DisableHeaders: true,
		// A load balancer's probes can share its address with clients, and must not fail for that.
		Next:         func(c fiber.Ctx) bool { return c.Path() == "/healthz" || c.Path() == "/readyz" },
		KeyGenerator: func(c fiber.Ctx) string { return GetClientIP(c.Context()) },
		LimitReached: func(fiber.Ctx) error { return &ratelimit.ExceededError{Rule: rule, RetryAfter: rule.Window} },
	})
}
