package feedtest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"slices"
	"sync"
	"testing"

	"kilocycle.app/server/internal/httpclient"
)

// Publisher is a loopback server whose paths a test can redefine at any time. An undefined path answers 404.
type Publisher struct {
	URL string

	mutex          sync.Mutex
	handlerByPath  map[string]http.Handler
	requestsByPath map[string][]*http.Request
}

// NewClient returns a client that can reach a Publisher.
func NewClient() *httpclient.Client {
	return httpclient.New(httpclient.Config{AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}})
}

// StartPublisher starts a server that stops when the test ends.
func StartPublisher(tb testing.TB) *Publisher {
	tb.Helper()
	publisher := &Publisher{handlerByPath: map[string]http.Handler{}, requestsByPath: map[string][]*http.Request{}}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		publisher.recordRequest(request).ServeHTTP(writer, request)
	}))
	tb.Cleanup(server.Close)
	publisher.URL = server.URL
	return publisher
}

// Handle defines path, and returns its URL.
func (publisher *Publisher) Handle(path string, handler http.HandlerFunc) string {
	publisher.mutex.Lock()
	defer publisher.mutex.Unlock()
	publisher.handlerByPath[path] = handler
	return publisher.URL + path
}

// ServeBody makes path answer 200 with body, and returns its URL.
func (publisher *Publisher) ServeBody(path, body string) string {
	return publisher.Handle(path, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) })
}

// ServeStatus makes path answer with statusCode, and returns its URL.
func (publisher *Publisher) ServeStatus(path string, statusCode int) string {
	return publisher.Handle(path, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(statusCode) })
}

// ServeRedirect makes path answer with statusCode and the Location header location, and returns its URL.
func (publisher *Publisher) ServeRedirect(path string, statusCode int, location string) string {
	return publisher.Handle(path, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Location", location)
		writer.WriteHeader(statusCode)
	})
}

// ListRequests returns the requests for path so far, oldest first.
func (publisher *Publisher) ListRequests(path string) []*http.Request {
	publisher.mutex.Lock()
	defer publisher.mutex.Unlock()
	return slices.Clone(publisher.requestsByPath[path])
}

// recordRequest returns the handler of the request's path.
func (publisher *Publisher) recordRequest(request *http.Request) http.Handler {
	publisher.mutex.Lock()
	defer publisher.mutex.Unlock()
	path := request.URL.Path
	publisher.requestsByPath[path] = append(publisher.requestsByPath[path], request)
	if handler, isDefined := publisher.handlerByPath[path]; isDefined {
		return handler
	}
	return http.NotFoundHandler()
}
