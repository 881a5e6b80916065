package httpapi

import (
	"context"
	"strings"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/httpapi/apigen"
)

type sessionKey struct{}

// newAuthenticator enforces the security requirement of each operation that declares one.
func newAuthenticator(operations operationIndex, service *auth.Service) apigen.HandlerMiddlewareFunc {
	return func(c fiber.Ctx, next fiber.Handler) error {
		if !operations.getOperation(c).requiresSession {
			return next(c)
		}
		c.Set(fiber.HeaderCacheControl, "no-store")
		scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return auth.ErrSessionInvalid
		}
		session, err := service.Authenticate(c.Context(), token)
		if err != nil {
			return err
		}
		c.SetContext(context.WithValue(c.Context(), sessionKey{}, session))
		return next(c)
	}
}

// getSession returns the caller's session. It panics in an operation without a security requirement.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey{}).(auth.Session)
}
