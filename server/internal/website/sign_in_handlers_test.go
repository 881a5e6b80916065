package website

import (
	"net/http"
	"net/url"
	"testing"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/mailer/mailertest"
)

func TestLinkSentPageNamesTheAddress(t *testing.T) {
	b := newFixture(t).newBrowser()

	b.submitForm(signInPath, url.Values{"email": {" Zoe&Co@example.com "}}).expectText("Link sent to", ">Zoe&amp;Co@example.com<")
}

func TestLinkSentPageConfirmsASecondMail(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.requestLink(testEmail)

	b.submitForm(signInPath, url.Values{"email": {testEmail}}).expectText("New link sent to")
}

func TestLinkSentPageNeedsARequest(t *testing.T) {
	newFixture(t).newBrowser().openPage(linkSentPath).expectPath(signInPath)
}

func TestInvalidAddressIsKeptBesideItsError(t *testing.T) {
	b := newFixture(t).newBrowser()

	b.submitForm(signInPath, url.Values{"email": {`"><b>name`}}).expectStatus(http.StatusBadRequest).
		expectText(`value="&#34;&gt;&lt;b&gt;name"`, "Enter an email address like")
}

func TestMailFailureIsShownInTheForm(t *testing.T) {
	b := newFixture(t).newBrowser()

	b.submitForm(signInPath, url.Values{"email": {mailertest.RefusedAddress}}).expectStatus(http.StatusServiceUnavailable).
		expectText("The email couldn’t be sent.")
}

func TestSixthMailInAnHourIsRefused(t *testing.T) {
	b := newFixture(t).newBrowser()
	for range 5 {
		b.requestLink(testEmail)
	}

	b.submitForm(signInPath, url.Values{"email": {testEmail}}).expectStatus(http.StatusTooManyRequests).expectText("Too many attempts.")
}

func TestOpeningALinkDoesNotConsumeIt(t *testing.T) {
	b := newFixture(t).newBrowser()
	link := b.requestLink(testEmail)

	b.sendRequest(http.MethodHead, link.RequestURI(), nil).expectStatus(http.StatusOK)
	b.openPage(link.RequestURI()).expectText("Finish signing in", testEmail)

	b.expectSignedOut()
	b.redeemLink(link).expectPath(accountPath).expectText(testEmail)
}

func TestLinkFromAnotherBrowserWarnsBeforeSigningIn(t *testing.T) {
	f := newFixture(t)
	link := f.newBrowser().requestLink(otherEmail)
	linkWithoutRequestID := signInLinkPath + "?token=" + link.Query().Get("token")

	for _, target := range []string{link.RequestURI(), linkWithoutRequestID} {
		f.newBrowser().openPage(target).expectText("Is this you?", otherEmail, "Continue only if that address is yours.")
	}
}

func TestLinkWorksInAnotherBrowser(t *testing.T) {
	f := newFixture(t)
	link := f.newBrowser().requestLink(testEmail)

	f.newBrowser().redeemLink(link).expectPath(accountPath)
}

func TestExpiredLinkDoesNotSignIn(t *testing.T) {
	b := newFixture(t).newBrowser()
	link := b.requestLink(testEmail)
	databasetest.Exec(t, b.db, "UPDATE email_links SET expires_at = now() - interval '1 minute'")

	b.openPage(link.RequestURI()).expectStatus(http.StatusGone).expectText("This link has expired")
	b.redeemLink(link).expectStatus(http.StatusGone)

	b.expectSignedOut()
}

func TestUsedLinkDoesNotSignInAgain(t *testing.T) {
	f := newFixture(t)
	f.newBrowser().signIn(testEmail)
	b := f.newBrowser()

	b.redeemLink(f.mailServer.GetLastLink(t)).expectText("This link was already used")

	b.expectSignedOut()
}

func TestUsedLinkLeadsASignedInBrowserToItsAccount(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.signIn(testEmail)

	b.openPage(b.mailServer.GetLastLink(t).RequestURI()).expectText("This browser is already signed in", "Go to your account")
}

func TestUnknownLinkIsExplained(t *testing.T) {
	b := newFixture(t).newBrowser()

	for _, query := range []string{"", "?token=unknown", "?token=%00%ff"} {
		b.openPage(signInLinkPath + query).expectStatus(http.StatusGone).expectText("This link doesn’t work")
	}
}

func TestSigningInAgainEndsThePreviousSession(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.signIn(testEmail)

	b.signIn(otherEmail)

	b.expectRowCount("sessions", 1)
}

func TestSignOutRevokesOnlyThisBrowsersSession(t *testing.T) {
	f := newFixture(t)
	b, otherBrowser := f.newBrowser(), f.newBrowser()
	b.signIn(testEmail)
	otherBrowser.signIn(testEmail)

	b.submitForm("/sign-out", nil).expectPath(signedOutPath)

	b.expectSignedOut()
	otherBrowser.openPage(accountPath).expectPath(accountPath)
	f.expectRowCount("sessions", 1)
}

func TestInvalidSessionCookieLeadsToTheSignInForm(t *testing.T) {
	b := newFixture(t).newBrowser()
	b.client.Jar.SetCookies(&testPublicURL, []*http.Cookie{{Name: "__Host-kilocycle_session", Value: "invalid"}})

	b.openPage(signInPath).expectPath(signInPath).expectText("Email me a link")
}
