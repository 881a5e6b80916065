package newsroom

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"kilocycle.app/server/internal/httpclient"
)

const (
	maxReplyBytes = 8 << 20
	retryDelay    = time.Second
)

// endpoint is an OpenAI-compatible server. The operator names it, so it can be on a private network.
type endpoint struct {
	EndpointConfig
	httpClient *http.Client
}

// newEndpoint returns nil when config names no server.
func newEndpoint(config EndpointConfig, timeout time.Duration) *endpoint {
	if config.URL == "" {
		return nil
	}
	return &endpoint{EndpointConfig: config, httpClient: &http.Client{Timeout: timeout}}
}

// post sends request as JSON and returns the reply's body. It tries once more when the server is overloaded.
func (endpoint *endpoint) post(ctx context.Context, path string, request any) ([]byte, error) {
	body, err := json.Marshal(request)
	if err != nil {
		return nil, fmt.Errorf("encode request path=%s: %w", path, err)
	}

	reply, err := endpoint.send(ctx, path, body)
	if isTransient(err) {
		select {
		case <-time.After(retryDelay):
			reply, err = endpoint.send(ctx, path, body)
		case <-ctx.Done():
		}
	}
	if err != nil {
		// The endpoint's URL can hold a key.
		return nil, fmt.Errorf("POST path=%s: %w", path, httpclient.RemoveURL(err))
	}
	return reply, nil
}

func (endpoint *endpoint) send(ctx context.Context, path string, body []byte) ([]byte, error) {
	requestURL, err := url.JoinPath(endpoint.URL, path)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, requestURL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if endpoint.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+endpoint.APIKey)
	}

	response, err := endpoint.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, &httpclient.StatusError{StatusCode: response.StatusCode}
	}
	reply, err := io.ReadAll(io.LimitReader(response.Body, maxReplyBytes+1))
	if len(reply) > maxReplyBytes {
		return nil, fmt.Errorf("reply exceeds maxReplyBytes=%d", maxReplyBytes)
	}
	return reply, err
}

func isTransient(err error) bool {
	statusError, isStatusError := errors.AsType[*httpclient.StatusError](err)
	return isStatusError && (statusError.StatusCode == http.StatusTooManyRequests || statusError.StatusCode >= http.StatusInternalServerError)
}
