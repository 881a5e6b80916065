package main

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"kilocycle.app/server/api"
	"kilocycle.app/server/internal/httpapi/apigen"
)

const (
	testEmail      = "listener@example.com"
	testPresetJSON = `{"stationId":"jazz","position":0,"addedAt":"2026-01-01T00:00:00.000Z","updatedAt":"2026-01-01T00:00:00.000Z","deleted":false}`
	testCrashJSON  = `{"name":"TypeError","message":"x is undefined","stack":"at stepPreset (bundle:1:2)","isFatal":true,"appVersion":"1.0.0","platform":"ios","occurredAt":"2026-01-01T00:00:00Z"}`
)

var httpClient = &http.Client{
	Timeout:       responseTimeout,
	Transport:     &http.Transport{MaxIdleConnsPerHost: 64},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// call describes a request. route is a method and a path, as in "GET /healthz".
type call struct {
	route   string
	token   string
	body    string
	headers map[string]string
}

type reply struct {
	request *http.Request
	status  int
	header  http.Header
	body    []byte
}

// trySend is safe to call from any goroutine.
func (r *replica) trySend(c call) (reply, error) {
	method, path, _ := strings.Cut(c.route, " ")
	request, err := http.NewRequestWithContext(r.tb.Context(), method, r.url+path, strings.NewReader(c.body))
	if err != nil {
		return reply{}, err
	}
	if c.body != "" {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return reply{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return reply{request: request, status: response.StatusCode, header: response.Header, body: body}, err
}

// send fails the test unless the reply has expectedStatus and conforms to the OpenAPI document.
func (r *replica) send(c call, expectedStatus int) reply {
	r.tb.Helper()
	actual, err := r.trySend(c)
	if err != nil || actual.status != expectedStatus {
		r.tb.Fatalf("%s: status = %d with error %v, expected %d; body: %.300s", c.route, actual.status, err, expectedStatus, actual.body)
	}
	router, err := loadRouter()
	if err != nil {
		r.tb.Fatal(err)
	}
	if route, _, err := router.FindRoute(actual.request); err == nil {
		err := openapi3filter.ValidateResponse(r.tb.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: actual.request, Route: route},
			Status:                 actual.status,
			Header:                 actual.header,
			Body:                   io.NopCloser(bytes.NewReader(actual.body)),
		})
		if err != nil {
			r.tb.Errorf("%s: %v", c.route, err)
		}
	}
	return actual
}

// fetchJSON sends a request that must succeed with status 200 and decodes the reply.
func fetchJSON[Body any](r *replica, c call) (body Body) {
	r.tb.Helper()
	if err := json.Unmarshal(r.send(c, http.StatusOK).body, &body); err != nil {
		r.tb.Fatal(err)
	}
	return body
}

func (r *replica) expectFailure(c call, expectedStatus int, expectedCode string) apigen.Error {
	r.tb.Helper()
	var failure apigen.Error
	if err := json.Unmarshal(r.send(c, expectedStatus).body, &failure); err != nil || failure.Code != expectedCode {
		r.tb.Errorf("%s: failure = %+v with error %v, expected code %s", c.route, failure, err, expectedCode)
	}
	return failure
}

func (r *replica) expectBodyContains(actual reply, expected string) {
	r.tb.Helper()
	if !strings.Contains(string(actual.body), expected) {
		r.tb.Errorf("the body lacks %q:\n%s", expected, actual.body)
	}
}

func buildEmailStartCall(email string) call {
	return call{route: "POST /auth/email/start", body: `{"email":"` + email + `"}`}
}

func buildEmailVerifyCall(linkToken string) call {
	return call{route: "POST /auth/email/verify", body: `{"token":"` + linkToken + `"}`}
}

func (r *replica) receiveLinkToken(email string) string {
	r.tb.Helper()
	r.send(buildEmailStartCall(email), http.StatusAccepted)
	return r.mailServer.GetLastLink(r.tb).Query().Get("token")
}

// signIn returns a session token.
func (r *replica) signIn(email string) string {
	r.tb.Helper()
	return fetchJSON[apigen.Session](r, buildEmailVerifyCall(r.receiveLinkToken(email))).SessionToken
}
