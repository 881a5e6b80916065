package main

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"strconv"
	"strings"
	"testing"
)

func TestBodyOf2MiBIsAccepted(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	r.send(call{route: "POST /sync", token: r.signIn(testEmail), body: "{}" + strings.Repeat(" ", 2<<20-2)}, http.StatusOK)
}

func TestBodyOver2MiBIsRefusedBeforeItIsSent(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(r.url, "http://"))
	if err != nil {
		t.Fatal(err)
	}
	defer connection.Close()

	fmt.Fprintf(connection, "POST /sync HTTP/1.1\r\nHost: radio.example\r\nContent-Length: %d\r\n\r\n", 2<<20+1)
	response, err := io.ReadAll(connection)

	if err != nil {
		t.Fatal(err)
	}
	r.expectBodyContains(reply{body: response}, "HTTP/1.1 413")
	r.expectBodyContains(reply{body: response}, `{"code":"body_too_large","message":"request body exceeds maxBodyBytes=2097152"}`)
}

func TestSyncLimitIs1000Records(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	token := r.signIn(testEmail)
	buildCall := func(recordCount int) call {
		return call{route: "POST /sync", token: token, body: `{"presets":[` + strings.Repeat(testPresetJSON+",", recordCount-1) + testPresetJSON + `]}`}
	}

	r.send(buildCall(1000), http.StatusOK)
	failure := r.expectFailure(buildCall(1001), http.StatusRequestEntityTooLarge, "too_many_records")

	if !strings.Contains(failure.Message, "1000") {
		t.Errorf("message = %q, expected the limit", failure.Message)
	}
}

func TestMailLimitHoldsAcrossReplicas(t *testing.T) {
	d := newTestDeployment(t)
	replicas := []*replica{d.startReplica(), d.startReplica()}
	for index := range 5 {
		replicas[index%2].send(buildEmailStartCall(testEmail), http.StatusAccepted)
	}

	refusal := replicas[1].send(buildEmailStartCall(testEmail), http.StatusTooManyRequests)

	if retryAfterSec, _ := strconv.Atoi(refusal.header.Get("Retry-After")); retryAfterSec < 1 || retryAfterSec > 3600 {
		t.Errorf("Retry-After = %d, expected the rest of the hour", retryAfterSec)
	}
}

func TestForwardedForCountsOnlyFromATrustedProxy(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxies, firstHeader, secondHeader string
		expectedStatus                            int
	}{
		"untrusted peer":          {"", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"two clients":             {"127.0.0.1/32", "192.0.2.1", "192.0.2.2", http.StatusAccepted},
		"entry set by the client": {"127.0.0.1/32", "192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1", http.StatusTooManyRequests},
		"one IPv6 network":        {"127.0.0.1/32", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			d := newTestDeployment(t)
			d.environment["TRUSTED_PROXIES"] = testCase.trustedProxies
			d.environment["SIGN_IN_MAILS_PER_IP_PER_HOUR"] = "1"
			r := d.startReplica()
			startCall := buildEmailStartCall(testEmail)

			startCall.headers = map[string]string{"X-Forwarded-For": testCase.firstHeader}
			r.send(startCall, http.StatusAccepted)
			startCall.headers = map[string]string{"X-Forwarded-For": testCase.secondHeader}
			r.send(startCall, testCase.expectedStatus)
		})
	}
}

func TestRequestsFromOneIPAreLimitedExceptProbes(t *testing.T) {
	d := newTestDeployment(t)
	d.environment["REQUESTS_PER_IP_PER_MINUTE"] = "2"
	r := d.startReplica()
	r.send(call{route: "GET /shows"}, http.StatusOK)
	r.send(call{route: "GET /shows"}, http.StatusOK)

	r.expectFailure(call{route: "GET /shows"}, http.StatusTooManyRequests, "rate_limited")
	r.send(call{route: "GET /readyz"}, http.StatusOK)
}

func TestMalformedRequestsAreRefused(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	for _, malformed := range []call{
		{route: "POST /auth/email/start"},
		{route: "POST /auth/email/start", body: `{"email":`},
		{route: "POST /auth/email/start", body: `{"EMAIL":"listener@example.com"}`},
		{route: "POST /auth/email/start", body: `{"email":5}`},
		{route: "POST /auth/email/start", body: "email=a", headers: map[string]string{"Content-Type": "text/plain"}},
		{route: "POST /auth/email/start", body: strings.Repeat("[", 1<<20)},
		{route: "POST /crashes", body: strings.Replace(testCrashJSON, "undefined", `\u0000`, 1)},
		{route: "POST /crashes", body: strings.Replace(testCrashJSON, "undefined", strings.Repeat("x", 2000), 1)},
		{route: "GET /shows?limit=101"},
		{route: "GET /brief/yesterday"},
	} {
		if failure := r.expectFailure(malformed, http.StatusBadRequest, "invalid_request"); len(failure.Message) > 300 {
			t.Errorf("%s: the message has %d bytes: %.300s", malformed.route, len(failure.Message), failure.Message)
		}
	}
}
