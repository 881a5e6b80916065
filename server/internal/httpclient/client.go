// Package httpclient fetches documents from servers that the operator does not control.
//
// A URL can hold a private token, so no error of this package contains more of one than its host.
package httpclient

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"strings"
	"syscall"
	"time"
)

const (
	userAgent        = "Kilocycle/1.0 (feed reader)"
	maxRedirectCount = 10
	connectTimeout   = 10 * time.Second
	requestTimeout   = 60 * time.Second
	maxHeaderBytes   = 256 << 10
)

// Errors that Get wraps.
var (
	ErrAddressNotAllowed = errors.New("address is not public and not in FETCH_ALLOWED_NETWORKS")
	ErrBodyTooLarge      = errors.New("response body is too large")
	ErrTooManyRedirects  = errors.New("too many redirects")
)

var errInvalidLocation = errors.New("the Location header of a redirect is not a URL")

// Config holds the settings of outgoing requests.
type Config struct {
	// AllowedNetworks can be reached although they are not public.
	AllowedNetworks []netip.Prefix `env:"FETCH_ALLOWED_NETWORKS"`
}

// Client is safe for concurrent use.
type Client struct {
	httpClient *http.Client
}

// Request describes one GET.
type Request struct {
	URL    string
	Accept string
	// MaxBodyBytes limits the body after decompression.
	MaxBodyBytes int64
	// Validators from an earlier Response make the request conditional.
	Validators Validators
}

// New returns a client that connects only to public addresses and to those in config.AllowedNetworks.
func New(config Config) *Client {
	dialer := &net.Dialer{
		Timeout: connectTimeout,
		// Control sees the resolved address of every connection, so it covers redirects and DNS rebinding.
		Control: func(_, address string, _ syscall.RawConn) error {
			addressPort, err := netip.ParseAddrPort(address)
			if err != nil || !isAddressAllowed(addressPort.Addr(), config.AllowedNetworks) {
				return ErrAddressNotAllowed
			}
			return nil
		},
	}
	transport := &http.Transport{
		Proxy:                  nil, // A proxy would hide the target address from the dialer.
		DialContext:            dialer.DialContext,
		ForceAttemptHTTP2:      true,
		TLSHandshakeTimeout:    connectTimeout,
		MaxIdleConns:           100,
		IdleConnTimeout:        90 * time.Second,
		MaxResponseHeaderBytes: maxHeaderBytes,
	}
	return &Client{httpClient: &http.Client{Transport: transport, Timeout: requestTimeout, CheckRedirect: prepareRedirect}}
}

// Get fetches request.URL. A status other than 200, or 304 to a conditional request, is a *StatusError.
func (c *Client) Get(ctx context.Context, request Request) (Response, error) {
	httpRequest, err := newHTTPRequest(ctx, request)
	if err != nil {
		return Response{}, err
	}
	response, err := c.send(httpRequest, request)
	if err != nil {
		return Response{}, fmt.Errorf("GET host=%s: %w", httpRequest.URL.Host, err)
	}
	return response, nil
}

func (c *Client) send(httpRequest *http.Request, request Request) (Response, error) {
	httpResponse, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, RemoveURL(err)
	}
	defer func() { _ = httpResponse.Body.Close() }()

	response := newResponse(httpResponse)
	if response.IsNotModified && request.Validators != (Validators{}) {
		return response, nil
	}
	if httpResponse.StatusCode != http.StatusOK {
		return Response{}, newStatusError(httpResponse)
	}
	response.Body, err = readBody(httpResponse, request.MaxBodyBytes)
	return response, err
}

func newHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, request.URL, nil)
	if err != nil {
		return nil, fmt.Errorf("parse request URL: %w", RemoveURL(err))
	}
	for name, value := range map[string]string{
		"User-Agent":        userAgent,
		"Accept":            request.Accept,
		"If-None-Match":     request.Validators.ETag,
		"If-Modified-Since": request.Validators.LastModified,
	} {
		if value != "" {
			httpRequest.Header.Set(name, value)
		}
	}
	return httpRequest, nil
}

func prepareRedirect(request *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) > maxRedirectCount {
		return fmt.Errorf("%w: maxRedirectCount=%d", ErrTooManyRedirects, maxRedirectCount)
	}
	// net/http sets Referer to the previous URL, which would hand its token to the next host.
	request.Header.Del("Referer")
	// net/http would send a space in the query as it is, which makes the request line invalid.
	request.URL.RawQuery = strings.ReplaceAll(request.URL.RawQuery, " ", "%20")
	// net/http drops the credentials of a URL at an absolute redirect, even one from http to https on the same host.
	previousURL := previousRequests[len(previousRequests)-1].URL
	isDowngrade := previousURL.Scheme == "https" && request.URL.Scheme != "https"
	if request.URL.User == nil && strings.EqualFold(request.URL.Host, previousURL.Host) && !isDowngrade {
		request.URL.User = previousURL.User
	}
	return nil
}

func readBody(httpResponse *http.Response, maxBodyBytes int64) ([]byte, error) {
	errTooLarge := fmt.Errorf("%w: maxBodyBytes=%d", ErrBodyTooLarge, maxBodyBytes)
	if httpResponse.ContentLength > maxBodyBytes {
		return nil, errTooLarge
	}
	body, err := io.ReadAll(io.LimitReader(httpResponse.Body, maxBodyBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read response body: %w", err)
	}
	if int64(len(body)) > maxBodyBytes {
		return nil, errTooLarge
	}
	return body, nil
}

// RemoveURL returns the cause of a *url.Error, whose own message quotes the URL. err must not be nil.
func RemoveURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err
	}
	// net/http has no error type for this failure, and its message quotes the header.
	if strings.HasPrefix(err.Error(), "failed to parse Location header") {
		return errInvalidLocation
	}
	return err
}
