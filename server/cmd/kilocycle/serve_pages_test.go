package main

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"kilocycle.app/server/internal/database/databasetest"
)

func (d *deployment) insertEpisode(title string, isListed bool) {
	d.tb.Helper()
	databasetest.Exec(d.tb, d.db, "INSERT INTO shows (id, feed_url, title, episode_count) VALUES ('show', 'http://127.0.0.1/feed', 'Slow Tides', 1)")
	databasetest.Exec(d.tb, d.db, "UPDATE shows SET directory_source = 'import', directory_rank = 1 WHERE ?", isListed)
	databasetest.Exec(d.tb, d.db, "INSERT INTO episodes VALUES ('episode', 'show', '', ?, '', '', '', 0, '', 0, now(), 0, true, '', NULL, '', '')", title)
}

func TestEmailPageOpensTheAppWithoutConsumingTheToken(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	token := r.receiveLinkToken(testEmail)
	link := r.mailServer.GetLastLink(t)

	r.send(call{route: "HEAD " + link.RequestURI()}, http.StatusOK)
	page := r.send(call{route: "GET " + link.RequestURI()}, http.StatusOK)
	inspection := r.send(call{route: "POST /auth/email/inspect", body: `{"token":"` + token + `"}`}, http.StatusOK)

	r.expectBodyContains(page, `href="kilocycle://auth/email?`+strings.ReplaceAll(link.RawQuery, "&", "&amp;")+`"`)
	r.expectBodyContains(inspection, testEmail)
	r.send(buildEmailVerifyCall(token), http.StatusOK)
}

func TestEmailPageExplainsAUsedLink(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	r.signIn(testEmail)

	page := r.send(call{route: "GET " + r.mailServer.GetLastLink(t).RequestURI()}, http.StatusOK)

	r.expectBodyContains(page, "This link was already used")
}

func TestStationPageKeepsItsIDInsideTheAppLink(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	r.expectBodyContains(r.send(call{route: "GET /station/bbc-r4"}, http.StatusOK), `href="kilocycle://station/bbc-r4"`)
	r.expectBodyContains(r.send(call{route: "GET /station/%22%3E%3Cb%3E"}, http.StatusOK), `href="kilocycle://station/%22%3E%3Cb%3E"`)
}

func TestEpisodePageShowsItsTitleAsText(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	r.insertEpisode("<b>Rails</b>", true)

	page := r.send(call{route: "GET /episode/episode"}, http.StatusOK)

	r.expectBodyContains(page, ">&lt;b&gt;Rails&lt;/b&gt;</h1>")
	r.expectBodyContains(page, `href="kilocycle://episode/episode"`)
}

func TestEpisodePageNamesNothingOfAnUnlistedShow(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	r.insertEpisode("Members only", false)

	page := string(r.send(call{route: "GET /episode/episode"}, http.StatusOK).body)

	if strings.Contains(page, "Members only") || strings.Contains(page, "Slow Tides") {
		t.Errorf("the page names the episode or its show:\n%s", page)
	}
}

func TestUnknownEpisodeIsNoLongerAvailable(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	r.expectBodyContains(r.send(call{route: "GET /episode/unknown"}, http.StatusNotFound), "This item is no longer available.")
}

func TestUnknownPathIsAPageForABrowserAndJSONOtherwise(t *testing.T) {
	r := newTestDeployment(t).startReplica()

	r.expectFailure(call{route: "GET /static/unknown.css"}, http.StatusNotFound, "not_found")
	page := r.send(call{route: "GET /unknown", headers: map[string]string{"Accept": "text/html,*/*;q=0.8"}}, http.StatusNotFound)

	r.expectBodyContains(page, "There is no page at this address.")
}

func TestEveryFileThatAPageNeedsIsServed(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	referencePattern := regexp.MustCompile(`(?:href="/static/|url\(')([^"']+)`)

	routes := []string{"GET /station/jazz"}
	for index := 0; index < len(routes); index++ {
		for _, match := range referencePattern.FindAllSubmatch(r.send(call{route: routes[index]}, http.StatusOK).body, -1) {
			routes = append(routes, "GET /static/"+string(match[1]))
		}
	}

	if !strings.Contains(strings.Join(routes, " "), ".woff2") {
		t.Errorf("routes = %v, expected them to reach the fonts", routes)
	}
}

func TestAssociationFilesNameTheApps(t *testing.T) {
	d := newTestDeployment(t)
	fingerprint := strings.Repeat("AB:", 31) + "AB"
	d.environment["ANDROID_CERT_FINGERPRINTS"] = fingerprint
	r := d.startReplica()

	r.expectBodyContains(r.send(call{route: "GET /.well-known/apple-app-site-association"}, http.StatusOK),
		`{"appIDs":["TEAM123456.app.kilocycle"],"components":[{"/":"/station/*"},{"/":"/episode/*"},{"/":"/auth/email"}]}`)
	r.expectBodyContains(r.send(call{route: "GET /.well-known/assetlinks.json"}, http.StatusOK),
		`"package_name":"app.kilocycle","sha256_cert_fingerprints":["`+fingerprint+`"]`)
}

func TestAppleCallbackAcceptsTheFormPost(t *testing.T) {
	r := newTestDeployment(t).startReplica()
	headers := map[string]string{"Content-Type": "application/x-www-form-urlencoded"}

	r.expectBodyContains(r.send(call{route: "POST /auth/apple/callback", body: "code=c&state=s", headers: headers}, http.StatusOK), "Return to Kilocycle")
}
