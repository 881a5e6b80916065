package httpclient_test

import (
	"compress/gzip"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"kilocycle.app/server/internal/feed/feedtest"
	"kilocycle.app/server/internal/httpclient"
)

const maxBodyBytes = 1000

func sendGet(t *testing.T, url string) (httpclient.Response, error) {
	t.Helper()
	return feedtest.NewClient().Get(t.Context(), httpclient.Request{URL: url, MaxBodyBytes: maxBodyBytes})
}

func fetchResponse(t *testing.T, url string) httpclient.Response {
	t.Helper()
	response, err := sendGet(t, url)
	if err != nil {
		t.Fatalf("Get: %v", err)
	}
	return response
}

func TestGetRefusesLoopbackByDefault(t *testing.T) {
	publisher := feedtest.StartPublisher(t)
	request := httpclient.Request{URL: publisher.ServeBody("/", "body"), MaxBodyBytes: maxBodyBytes}

	_, err := httpclient.New(httpclient.Config{}).Get(t.Context(), request)

	if !errors.Is(err, httpclient.ErrAddressNotAllowed) || len(publisher.ListRequests("/")) > 0 {
		t.Errorf("err = %v after %d requests, expected ErrAddressNotAllowed and none", err, len(publisher.ListRequests("/")))
	}
}

func TestGetIdentifiesItself(t *testing.T) {
	publisher := feedtest.StartPublisher(t)

	fetchResponse(t, publisher.ServeBody("/", "body"))

	if userAgent := publisher.ListRequests("/")[0].UserAgent(); !strings.HasPrefix(userAgent, "Kilocycle/") {
		t.Errorf("User-Agent = %q, expected the product's name", userAgent)
	}
}

func TestGetIsConditionalWithValidators(t *testing.T) {
	url := feedtest.StartPublisher(t).Handle("/", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("ETag", `"v1"`)
		http.ServeContent(writer, request, "", time.Time{}, strings.NewReader("body"))
	})
	request := httpclient.Request{URL: url, MaxBodyBytes: maxBodyBytes, Validators: fetchResponse(t, url).Validators}

	response, err := feedtest.NewClient().Get(t.Context(), request)

	if err != nil || !response.IsNotModified {
		t.Errorf("IsNotModified = %t, err = %v, expected true", response.IsNotModified, err)
	}
}

func TestGetRefusesNotModifiedToAnUnconditionalRequest(t *testing.T) {
	_, err := sendGet(t, feedtest.StartPublisher(t).ServeStatus("/", http.StatusNotModified))

	if _, isStatusError := errors.AsType[*httpclient.StatusError](err); !isStatusError {
		t.Errorf("err = %v, expected a StatusError", err)
	}
}

func TestGetLimitsTheBodyAfterDecompression(t *testing.T) {
	url := feedtest.StartPublisher(t).Handle("/", func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		_, _ = compressor.Write(make([]byte, maxBodyBytes+1))
		_ = compressor.Close()
	})

	if _, err := sendGet(t, url); !errors.Is(err, httpclient.ErrBodyTooLarge) {
		t.Errorf("err = %v, expected ErrBodyTooLarge", err)
	}
}

func TestGetAcceptsABodyOfExactlyTheLimit(t *testing.T) {
	response := fetchResponse(t, feedtest.StartPublisher(t).ServeBody("/", strings.Repeat("x", maxBodyBytes)))

	if len(response.Body) != maxBodyBytes {
		t.Errorf("body has %d bytes, expected %d", len(response.Body), maxBodyBytes)
	}
}

func TestGetStopsAfterTenRedirects(t *testing.T) {
	publisher := feedtest.StartPublisher(t)

	_, err := sendGet(t, publisher.ServeRedirect("/loop", http.StatusFound, "/loop"))

	if requestCount := len(publisher.ListRequests("/loop")); !errors.Is(err, httpclient.ErrTooManyRedirects) || requestCount != 11 {
		t.Errorf("err = %v after %d requests, expected ErrTooManyRedirects after 11", err, requestCount)
	}
}

func TestPermanentURLStopsAtTheFirstTemporaryRedirect(t *testing.T) {
	publisher := feedtest.StartPublisher(t)
	url := publisher.ServeRedirect("/a", http.StatusMovedPermanently, "b")
	publisher.ServeRedirect("/b", http.StatusFound, "c")
	publisher.ServeRedirect("/c", http.StatusPermanentRedirect, "d")
	publisher.ServeBody("/d", "body")

	response := fetchResponse(t, url)

	if response.PermanentURL.Path != "/b" || response.FinalURL.Path != "/d" {
		t.Errorf("PermanentURL = %s, FinalURL = %s, expected /b and /d", response.PermanentURL, response.FinalURL)
	}
}

func TestRedirectDoesNotRevealThePreviousURL(t *testing.T) {
	publisher := feedtest.StartPublisher(t)
	publisher.ServeBody("/target", "body")

	fetchResponse(t, publisher.ServeRedirect("/secret", http.StatusFound, "/target"))

	if referer := publisher.ListRequests("/target")[0].Referer(); referer != "" {
		t.Errorf("Referer = %q, expected none", referer)
	}
}

func TestErrorsDoNotContainThePathOrQuery(t *testing.T) {
	publisher := feedtest.StartPublisher(t)
	urls := []string{
		publisher.ServeStatus("/secret-status", http.StatusForbidden),
		publisher.ServeRedirect("/secret-loop", http.StatusFound, "/secret-loop"),
		publisher.Handle("/secret-abort", func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }),
	}
	for _, url := range urls {
		if _, err := sendGet(t, url+"?token=secret"); err == nil || strings.Contains(err.Error(), "secret") {
			t.Errorf("err = %v, expected an error without the URL", err)
		}
	}
}

func TestStatusErrorCarriesRetryAfter(t *testing.T) {
	_, err := sendGet(t, feedtest.StartPublisher(t).Handle("/", func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "120")
		writer.WriteHeader(http.StatusTooManyRequests)
	}))

	expected := httpclient.StatusError{StatusCode: http.StatusTooManyRequests, RetryAfter: 2 * time.Minute}
	if actual, isStatusError := errors.AsType[*httpclient.StatusError](err); !isStatusError || *actual != expected {
		t.Errorf("err = %#v, expected %#v", err, expected)
	}
}

func addCredentials(url string) string {
	return strings.Replace(url, "//", "//user:secret@", 1)
}

func TestGetKeepsCredentialsAcrossARedirectOnOneHost(t *testing.T) {
	publisher := feedtest.StartPublisher(t)
	newURL := publisher.ServeBody("/new", "body")

	response := fetchResponse(t, addCredentials(publisher.ServeRedirect("/old", http.StatusMovedPermanently, newURL)))

	_, password, _ := publisher.ListRequests("/new")[0].BasicAuth()
	if password != "secret" || response.PermanentURL.String() != addCredentials(newURL) {
		t.Errorf("password = %q, PermanentURL = %s, expected the credentials in both", password, response.PermanentURL)
	}
}

func TestGetSendsNoCredentialsToAnotherHost(t *testing.T) {
	publisher, otherPublisher := feedtest.StartPublisher(t), feedtest.StartPublisher(t)

	fetchResponse(t, addCredentials(publisher.ServeRedirect("/", http.StatusFound, otherPublisher.ServeBody("/", "body"))))

	if header := otherPublisher.ListRequests("/")[0].Header.Get("Authorization"); header != "" {
		t.Errorf("Authorization = %q, expected none", header)
	}
}

func TestGetErrorDoesNotQuoteAnInvalidLocation(t *testing.T) {
	_, err := sendGet(t, feedtest.StartPublisher(t).ServeRedirect("/", http.StatusFound, "/%zz?token=secret"))

	if err == nil || strings.Contains(err.Error(), "secret") {
		t.Errorf("err = %v, expected a failure without the Location header", err)
	}
}
