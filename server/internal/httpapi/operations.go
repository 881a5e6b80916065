package httpapi

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"

	"kilocycle.app/server/api"
)

// validatedBodyKey is where the generated strict handlers look for the validated body. Binding it
// avoids a second JSON decode, which matches keys case-insensitively and could bypass validation.
const validatedBodyKey = "x-oapi-codegen-validated-body"

// operation is what the OpenAPI document declares about one route.
type operation struct {
	route           *routers.Route
	requiresSession bool
	// timeout is zero when defaultRequestTimeout applies.
	timeout time.Duration
}

type routeKey struct{ method, fiberPath string }

// operationIndex finds the operation of the route that Fiber matched. Its methods are middleware.
type operationIndex map[routeKey]operation

func indexOperations(document *openapi3.T) operationIndex {
	toFiberPath := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			timeoutSec, _ := declaration.Extensions["x-timeout-sec"].(float64)
			index[routeKey{method, toFiberPath.Replace(path)}] = operation{
				route:           &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: declaration},
				requiresSession: declaration.Security != nil && len(*declaration.Security) > 0,
				timeout:         time.Duration(timeoutSec) * time.Second,
			}
		}
	}
	return index
}

func (index operationIndex) getOperation(c fiber.Ctx) operation {
	method := c.Method()
	if method == fiber.MethodHead {
		method = fiber.MethodGet
	}
	return index[routeKey{method, c.Route().Path}]
}

func (index operationIndex) applyTimeout(c fiber.Ctx, next fiber.Handler) error {
	if timeout := index.getOperation(c).timeout; timeout > 0 {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Context()), timeout)
		defer cancel()
		c.SetContext(ctx)
	}
	return next(c)
}

func (index operationIndex) validateRequest(c fiber.Ctx, next fiber.Handler) error {
	request, err := adaptor.ConvertRequest(c, false)
	if err != nil {
		return newAPIError(fiber.StatusBadRequest, codeInvalidRequest, fmt.Errorf("parse request: %w", err))
	}
	pathParams := map[string]string{}
	for _, name := range c.Route().Params {
		pathParams[name] = c.Params(name)
	}
	options := &openapi3filter.Options{
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		KeepValidatedValue: true,
	}
	options.WithCustomSchemaErrorFunc(api.DescribeSchemaError)

	err = openapi3filter.ValidateRequest(c.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParams,
		Route:      index.getOperation(c).route,
		Options:    options,
	})
	if err != nil {
		return newAPIError(fiber.StatusBadRequest, codeInvalidRequest, err)
	}
	if body, isValidated := request.Body.(interface{ ValidatedValue() any }); isValidated {
		c.Locals(validatedBodyKey, body.ValidatedValue())
	}
	return next(c)
}
