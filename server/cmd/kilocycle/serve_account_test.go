package main

import (
	"fmt"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/golang-jwt/jwt/v5"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/httpapi/apigen"
	"kilocycle.app/server/internal/identity/identitytest"
	"kilocycle.app/server/internal/mailer/mailertest"
)

func (r *replica) buildAppleCall(subject, nonce string) call {
	idToken := r.provider.IssueToken(jwt.MapClaims{"sub": subject, "nonce": identitytest.HashNonce(nonce)})
	return call{route: "POST /auth/apple", body: fmt.Sprintf(`{"idToken":%q,"nonce":%q}`, idToken, nonce)}
}

func (r *replica) buildGoogleCall(claims jwt.MapClaims) call {
	return call{route: "POST /auth/google", body: fmt.Sprintf(`{"idToken":%q}`, r.provider.IssueToken(claims))}
}

func TestEachProviderYieldsASession(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	nonce := fetchJSON[apigen.CreateNonce200JSONResponse](r, call{route: "POST /auth/nonce"}).Nonce

	for provider, signInCall := range map[apigen.AccountProvider]call{
		"apple":  r.buildAppleCall("subject", nonce),
		"google": r.buildGoogleCall(nil),
		"email":  buildEmailVerifyCall(r.receiveLinkToken(testEmail)),
	} {
		session := fetchJSON[apigen.Session](r, signInCall)
		account := fetchJSON[apigen.Account](r, call{route: "GET /account", token: session.SessionToken})
		if account.Provider != provider || account.UserID != session.Account.UserID {
			t.Errorf("provider=%s: account = %+v", provider, account)
		}
	}
}

func TestSignInFailuresHaveTheirCodes(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	expiredToken := r.receiveLinkToken(testEmail)
	databasetest.Exec(t, r.db, "UPDATE email_links SET expires_at = now() - interval '1 minute'")
	usedToken := r.receiveLinkToken(testEmail)
	r.send(buildEmailVerifyCall(usedToken), http.StatusOK)

	r.expectFailure(buildEmailStartCall("listener"), http.StatusBadRequest, "invalid_email")
	r.expectFailure(buildEmailStartCall(mailertest.RefusedAddress), http.StatusServiceUnavailable, "mail_unavailable")
	r.expectFailure(buildEmailVerifyCall("unknown"), http.StatusUnauthorized, "link_invalid")
	r.expectFailure(buildEmailVerifyCall(usedToken), http.StatusUnauthorized, "link_used")
	r.expectFailure(buildEmailVerifyCall(expiredToken), http.StatusUnauthorized, "link_expired")
	r.expectFailure(r.buildGoogleCall(jwt.MapClaims{"aud": "another.app"}), http.StatusUnauthorized, "invalid_id_token")
}

func TestAccountRoutesRefuseAGuest(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	for _, route := range []string{"GET /account", "DELETE /account", "POST /sync", "POST /SYNC/", "POST /auth/session/renew", "DELETE /auth/session"} {
		r.expectFailure(call{route: route}, http.StatusUnauthorized, "unauthorized")
		r.expectFailure(call{route: route, token: "forged"}, http.StatusUnauthorized, "unauthorized")
	}
	r.send(call{route: "HEAD /account"}, http.StatusUnauthorized)
}

func TestSignOutRevokesRenewedAndEarlierTokens(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	token := r.signIn(testEmail)
	renewedToken := fetchJSON[apigen.Session](r, call{route: "POST /auth/session/renew", token: token}).SessionToken

	r.send(call{route: "DELETE /auth/session", token: renewedToken}, http.StatusNoContent)

	r.expectFailure(call{route: "GET /account", token: token}, http.StatusUnauthorized, "unauthorized")
	r.expectFailure(call{route: "GET /account", token: renewedToken}, http.StatusUnauthorized, "unauthorized")
}

func TestEveryRecordTypeReachesASecondDevice(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	const stamp = `"2026-01-01T00:00:00.000Z"`
	lists := []string{
		`"presets":[{"addedAt":` + stamp + `,"deleted":false,"position":0,"stationId":"jazz","updatedAt":` + stamp + `}]`,
		`"follows":[{"deleted":true,"followedAt":` + stamp + `,"showId":"show","updatedAt":` + stamp + `}]`,
		`"positions":[{"completed":false,"episodeId":"episode","positionSec":750,"updatedAt":` + stamp + `}]`,
		`"downloadRules":[{"count":3,"createdAt":` + stamp + `,"deleted":false,"mode":"keepUpdated","showId":"show","updatedAt":` + stamp + `,"wifiOnly":true}]`,
		`"customStations":[{"deleted":false,"id":"custom","name":"Łódź","streamUrl":"http://radio.example/live","updatedAt":` + stamp + `}]`,
	}
	r.send(call{route: "POST /sync", token: r.signIn(testEmail), body: "{" + strings.Join(lists, ",") + "}"}, http.StatusOK)

	pulled := r.send(call{route: "POST /sync", token: r.signIn(testEmail), body: "{}"}, http.StatusOK)

	for _, list := range lists {
		r.expectBodyContains(pulled, list)
	}
}

func TestSyncListsARefusedRecord(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	result := fetchJSON[apigen.SyncResult](r, call{route: "POST /sync", token: r.signIn(testEmail), body: `{"presets":[` + testPresetJSON + `,{"stationId":"broken"},null]}`})

	if len(result.Presets) != 1 || len(result.Rejected) != 2 || *result.Rejected[0].Key != "broken" || result.Rejected[1].Index != 2 {
		t.Errorf("result = %+v", result)
	}
}

func TestDeletedAccountIsRefusedAndItsEmailStartsEmpty(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	token := r.signIn(testEmail)
	r.send(call{route: "POST /sync", token: token, body: `{"presets":[` + testPresetJSON + `]}`}, http.StatusOK)

	r.send(call{route: "DELETE /account", token: token}, http.StatusNoContent)

	r.expectFailure(call{route: "POST /sync", token: token, body: "{}"}, http.StatusUnauthorized, "account_deleted")
	result := fetchJSON[apigen.SyncResult](r, call{route: "POST /sync", token: r.signIn(testEmail), body: "{}"})
	if len(result.Presets) != 0 || databasetest.CountRows(t, r.db, "sync_records") != 0 {
		t.Errorf("records remain; pulled presets = %+v", result.Presets)
	}
}

func TestLogHoldsNoTokenAndNoEmailAddress(t *testing.T) {
	d := newTestDeployment(t)
	d.environment["LOG_LEVEL"] = "debug"
	r := d.startReplica()
	linkToken := r.receiveLinkToken(testEmail)
	r.send(call{route: "GET /auth/email?token=" + linkToken}, http.StatusOK)
	sessionToken := fetchJSON[apigen.Session](r, buildEmailVerifyCall(linkToken)).SessionToken
	r.send(call{route: "GET /account", token: sessionToken}, http.StatusOK)
	r.send(buildEmailStartCall(mailertest.RefusedAddress), http.StatusServiceUnavailable)
	r.send(r.buildGoogleCall(jwt.MapClaims{"aud": "another.app", "email": testEmail}), http.StatusUnauthorized)

	if err := r.stop(syscall.SIGTERM); err != nil {
		t.Fatal(err)
	}

	const jwtPrefix = "eyJ"
	for _, secret := range []string{linkToken, jwtPrefix, "@example.com"} {
		if strings.Contains(r.log.String(), secret) {
			t.Errorf("the log contains %q", secret)
		}
	}
	if !strings.Contains(r.log.String(), `"route":"/auth/email"`) {
		t.Error("the log lacks the requests")
	}
}
