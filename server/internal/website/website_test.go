package website

import (
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"kilocycle.app/server/internal/podcast"
	"kilocycle.app/server/internal/webpage"
)

var publicPagePaths = []string{"/", "/editions", "/editions/2026-03-15", "/privacy", signInPath}

func TestPagesSendTheContentSecurityPolicy(t *testing.T) {
	b := newFixture(t).newBrowser()

	for _, path := range publicPagePaths {
		if actual := b.openPage(path).response.Header.Get("Content-Security-Policy"); actual != webpage.ContentSecurityPolicy {
			t.Errorf("Content-Security-Policy of %s = %q, expected %q", path, actual, webpage.ContentSecurityPolicy)
		}
	}
}

func TestReadingSetsNoCookie(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.publishEdition(0, newStory("Night trains return"))

	for _, path := range publicPagePaths {
		b.openPage(path).expectStatus(http.StatusOK)
	}

	if cookies := b.client.Jar.Cookies(&testPublicURL); len(cookies) > 0 {
		t.Errorf("cookies = %v, expected none", cookies)
	}
}

func TestCookiesAreHostOnlySecureHTTPOnlyAndSameSite(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }

	cookies := b.submitForm(signInPath, url.Values{"email": {testEmail}}).response.Cookies()
	cookies = append(cookies, b.redeemLink(b.mailServer.GetLastLink(t)).response.Cookies()...)

	if len(cookies) != 3 {
		t.Fatalf("cookies = %v, expected the request, the session and the removal of the request", cookies)
	}
	for _, actual := range cookies {
		isHostOnly := strings.HasPrefix(actual.Name, "__Host-") && actual.Path == "/" && actual.Domain == ""
		if !isHostOnly || !actual.Secure || !actual.HttpOnly || actual.SameSite != http.SameSiteLaxMode {
			t.Errorf("cookie %q lacks an attribute", actual.Raw)
		}
	}
}

func TestAccountPageIsNotCached(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.signIn(testEmail)

	if actual := b.openPage(accountPath).response.Header.Get("Cache-Control"); actual != "no-store" {
		t.Errorf("Cache-Control = %q, expected no-store", actual)
	}
}

func TestEveryAssetOfAnEditionIsServed(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.publishEdition(0, newStory("Night trains return"))

	paths := regexp.MustCompile(`/assets/[\w.]+`).FindAllString(b.openPage("/").expectText("/assets/player.js").body, -1)

	for _, path := range paths {
		b.openPage(path).expectStatus(http.StatusOK)
	}
}

func TestPrivacyPolicyNamesTheOperator(t *testing.T) {
	f := newConfiguredFixture(t, Config{OperatorName: "Example Radio Ltd", ContactEmail: "privacy@example.com"}, podcast.Config{})

	f.newBrowser().openPage("/privacy").expectText("Example Radio Ltd", `href="mailto:privacy@example.com"`)
}

func TestPrivacyPolicyDisclosesAnExternalDirectory(t *testing.T) {
	f := newConfiguredFixture(t, Config{}, podcast.Config{SearchURL: url.URL{Scheme: "https", Host: "directory.example"}})

	f.newBrowser().openPage("/privacy").expectText("an outside directory")
}

func TestPrivacyPolicyOmitsADirectoryThatIsNotConfigured(t *testing.T) {
	newFixture(t).newBrowser().openPage("/privacy").expectStatus(http.StatusOK).expectNoText("an outside directory")
}

func TestConfigAcceptsOnlyABareContactAddress(t *testing.T) {
	for contactEmail, isExpectedValid := range map[string]bool{"": true, "privacy@example.com": true, "privacy": false, "Us <us@example.com>": false} {
		if err := (Config{ContactEmail: contactEmail}).Validate(); (err == nil) != isExpectedValid {
			t.Errorf("Validate() with ContactEmail=%q returned %v", contactEmail, err)
		}
	}
}
