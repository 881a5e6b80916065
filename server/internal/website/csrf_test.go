package website

import (
	"net/http"
	"net/url"
	"testing"
)

var crossOriginHeaderSets = map[string]map[string]string{
	"another site":                  {"Sec-Fetch-Site": "cross-site", "Origin": "https://other.example"},
	"another subdomain":             {"Sec-Fetch-Site": "same-site", "Origin": "https://blog.radio.example"},
	"another site, by Origin alone": {"Origin": "https://other.example"},
	"an opaque origin":              {"Origin": "null"},
	"an unstated origin":            {},
}

func TestFormsFromAnotherOriginChangeNothing(t *testing.T) {
	for name, headers := range crossOriginHeaderSets {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			b := f.newBrowser()
			account := b.signIn(testEmail)
			foreignLink := f.newBrowser().requestLink(otherEmail)
			b.formHeaders = headers

			for path, form := range map[string]url.Values{
				signInPath:     {"email": {testEmail}},
				signInLinkPath: {"token": {foreignLink.Query().Get("token")}},
				"/sign-out":    {},
				deletionPath:   buildDeletionForm(account, "DELETE"),
			} {
				b.submitForm(path, form).expectStatus(http.StatusForbidden)
			}

			b.openPage(accountPath).expectPath(accountPath).expectText(testEmail)
			f.expectRowCount("email_links", 2)
		})
	}
}

func TestBrowserWithoutFetchMetadataCanSignIn(t *testing.T) {
	b := newFixture(t).newBrowser()
	delete(b.formHeaders, "Sec-Fetch-Site")

	b.redeemLink(b.requestLink(testEmail)).expectPath(accountPath)
}
