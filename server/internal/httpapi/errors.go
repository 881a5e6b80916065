package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/jackc/pgx/v5/pgconn"

	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/ratelimit"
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
		}
		if exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(exceeded.RetryAfter.Seconds())))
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
