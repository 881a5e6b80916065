package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/jackc/pgx/v5/pgconn"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/identity"
	"kilocycle.app/server/internal/ratelimit"
	"kilocycle.app/server/internal/usersync"
)

// The error codes that any operation can return.
const (
	codeInvalidRequest = "invalid_request"
	codeNotFound       = "not_found"
	codeBodyTooLarge   = "body_too_large"
	codeRateLimited    = "rate_limited"
	codeInternal       = "internal"
	codeUnavailable    = "unavailable"
)

// sentinelFailures maps the errors of the services to replies. The client receives the sentinel's
// own message, without the causes that were wrapped with it.
var sentinelFailures = []*apiError{
	newAPIError(fiber.StatusBadRequest, "invalid_email", auth.ErrEmailInvalid),
	newAPIError(fiber.StatusUnauthorized, "unauthorized", auth.ErrSessionInvalid),
	newAPIError(fiber.StatusUnauthorized, "session_expired", auth.ErrSessionExpired),
	newAPIError(fiber.StatusUnauthorized, "account_deleted", auth.ErrAccountDeleted),
	newAPIError(fiber.StatusUnauthorized, "account_deleted", usersync.ErrAccountMissing),
	newAPIError(fiber.StatusUnauthorized, "link_invalid", auth.ErrLinkInvalid),
	newAPIError(fiber.StatusUnauthorized, "link_used", auth.ErrLinkUsed),
	newAPIError(fiber.StatusUnauthorized, "link_expired", auth.ErrLinkExpired),
	newAPIError(fiber.StatusUnauthorized, "invalid_id_token", identity.ErrInvalidToken),
	newAPIError(fiber.StatusRequestEntityTooLarge, "too_many_records", usersync.ErrTooManyRecords),
	newAPIError(fiber.StatusServiceUnavailable, "mail_unavailable", auth.ErrMailUnavailable),
	newAPIError(fiber.StatusServiceUnavailable, "provider_unavailable", identity.ErrUnavailable),
}

// sqlStateInvalidText is PostgreSQL's character_not_in_repertoire.
const sqlStateInvalidText = "22021"

var errUnavailable = newAPIError(fiber.StatusServiceUnavailable, codeUnavailable, errors.New("the service is temporarily unavailable"))

// apiError is a failure whose status, code and message are sent to the client.
type apiError struct {
	status int
	code   string
	err    error
}

// newAPIError returns a failure that sends err's message to the client.
func newAPIError(status int, code string, err error) *apiError {
	return &apiError{status: status, code: code, err: err}
}

func (err *apiError) Error() string { return err.err.Error() }
func (err *apiError) Unwrap() error { return err.err }

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		failure := classifyError(err)
		if failure.status >= fiber.StatusInternalServerError {
			logger.ErrorContext(c.Context(), "request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
		} else if errors.Is(err, identity.ErrInvalidToken) {
			// The cause, such as a missing client ID, is usually the operator's to fix.
			logger.WarnContext(c.Context(), "ID token refused", "route", c.Route().Path, "error", err)
		}
		if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(exceeded.RetryAfter.Seconds())))
		}
		if c.Accepts(fiber.MIMEApplicationJSON, fiber.MIMETextHTML) == fiber.MIMETextHTML {
			return sendErrorPage(c, failure.status)
		}
		c.Set(fiber.HeaderCacheControl, "no-store")
		return c.Status(failure.status).JSON(apigen.Error{Code: failure.code, Message: failure.Error()})
	}
}

// classifyError decides what the client learns. The message of an unknown error is only logged.
func classifyError(err error) *apiError {
	if failure, isAPIError := errors.AsType[*apiError](err); isAPIError {
		return failure
	}
	for _, failure := range sentinelFailures {
		if errors.Is(err, failure.err) {
			return failure
		}
	}
	if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		return newAPIError(fiber.StatusTooManyRequests, codeRateLimited, exceeded)
	}
	if fiberErr, isFiberError := errors.AsType[*fiber.Error](err); isFiberError && fiberErr.Code < fiber.StatusInternalServerError {
		return classifyFiberError(fiberErr)
	}
	if postgresErr, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError && postgresErr.Code == sqlStateInvalidText {
		return newAPIError(fiber.StatusBadRequest, codeInvalidRequest, errors.New("text contains a NUL byte or invalid UTF-8"))
	}
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError || errors.Is(err, context.DeadlineExceeded) {
		return errUnavailable
	}
	return newAPIError(fiber.StatusInternalServerError, codeInternal, errors.New("internal server error"))
}

func classifyFiberError(err *fiber.Error) *apiError {
	switch err.Code {
	case fiber.StatusNotFound:
		return newAPIError(err.Code, codeNotFound, err)
	case fiber.StatusRequestEntityTooLarge:
		return newAPIError(err.Code, codeBodyTooLarge, fmt.Errorf("request body exceeds maxBodyBytes=%d", maxBodyBytes))
	default:
		return newAPIError(err.Code, codeInvalidRequest, err)
	}
}
