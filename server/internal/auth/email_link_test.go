package auth

import (
	"bytes"
	"errors"
	"fmt"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/mailer/mailertest"
	"kilocycle.app/server/internal/ratelimit"
)

func TestEmailLinkSignsInItsAddress(t *testing.T) {
	f := newFixture(t)

	session, err := f.Authenticate(t.Context(), f.signInByEmail(testEmail).Token)

	if err != nil || *session.Account.Email != testEmail || session.Provider != ProviderEmail {
		t.Errorf("session = %+v with error %v", session, err)
	}
}

func TestEmailIsComparedTrimmedAndCaseInsensitively(t *testing.T) {
	f := newFixture(t)

	first, second := f.signInByEmail(testEmail), f.signInByEmail("  Listener@EXAMPLE.com\n")

	if first.Account.ID != second.Account.ID {
		t.Error("the two spellings reached different accounts")
	}
}

func TestEmailLinkWorksOnce(t *testing.T) {
	f := newFixture(t)
	token := f.receiveToken(testEmail)
	_, err := f.VerifyEmailLink(t.Context(), token)
	expectError(t, err, nil)

	_, err = f.VerifyEmailLink(t.Context(), token)

	expectError(t, err, ErrLinkUsed)
}

func TestEmailLinkExpiresAfter15Minutes(t *testing.T) {
	f := newFixture(t)
	token := f.receiveToken(testEmail)
	databasetest.Exec(t, f.db, "UPDATE email_links SET expires_at = expires_at - interval '10 minutes'")
	_, err := f.InspectEmailLink(t.Context(), token)
	expectError(t, err, nil)
	databasetest.Exec(t, f.db, "UPDATE email_links SET expires_at = expires_at - interval '5 minutes'")

	_, err = f.VerifyEmailLink(t.Context(), token)

	expectError(t, err, ErrLinkExpired)
}

func TestUnknownEmailLinkIsInvalid(t *testing.T) {
	f := newFixture(t)

	_, err := f.VerifyEmailLink(t.Context(), "unknown")

	expectError(t, err, ErrLinkInvalid)
}

func TestConcurrentRedemptionsCreateOneSession(t *testing.T) {
	f := newFixture(t)
	token := f.receiveToken(testEmail)

	var usedCount atomic.Int32
	var group sync.WaitGroup
	for range 10 {
		group.Go(func() {
			if _, err := f.VerifyEmailLink(t.Context(), token); errors.Is(err, ErrLinkUsed) {
				usedCount.Add(1)
			}
		})
	}
	group.Wait()

	if usedCount.Load() != 9 {
		t.Errorf("usedCount = %d, expected 9", usedCount.Load())
	}
	f.expectRowCount("sessions", 1)
}

func TestEmailLinkTokenIsStoredHashed(t *testing.T) {
	f := newFixture(t)
	token := f.receiveToken(testEmail)

	var link emailLinkRow
	expectError(t, f.db.Take(&link).Error, nil)

	if bytes.Contains(link.TokenHash, []byte(token)) {
		t.Error("the stored value contains the token")
	}
}

func TestSignInMailHasTheLinkInBothParts(t *testing.T) {
	f := newFixture(t)
	receipt, err := f.SendEmailLink(t.Context(), EmailLinkRequest{Email: testEmail, LinkPath: "/sign-in"})
	expectError(t, err, nil)

	link := f.mailServer.GetLastLink(t).String()

	if !strings.HasPrefix(link, "https://radio.example/sign-in?request="+receipt.RequestID+"&token=") {
		t.Errorf("text link = %s", link)
	}
	if !strings.Contains(f.mailServer.GetLastMessage(t).HTML, `href="`+strings.ReplaceAll(link, "&", "&amp;")+`"`) {
		t.Error("the HTML part lacks the link")
	}
}

func TestSixthMailToAnAddressIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		expectError(t, f.sendLink(testEmail), nil)
	}

	exceeded, isExceeded := errors.AsType[*ratelimit.ExceededError](f.sendLink(strings.ToUpper(testEmail)))

	if !isExceeded || exceeded.Rule.Window != time.Hour {
		t.Errorf("error = %v, expected the hourly limit", exceeded)
	}
}

func TestUnsentMailsDoNotCountTowardsTheAddressLimit(t *testing.T) {
	f := newFixture(t)

	for range mailsPerAddressRule.Limit + 1 {
		expectError(t, f.sendLink(mailertest.RefusedAddress), ErrMailUnavailable)
	}
}

func TestMailsFromOneIPAreLimited(t *testing.T) {
	f := newFixture(t)
	for index := range f.config.MailsPerIPPerHour {
		expectError(t, f.sendLink(fmt.Sprintf("listener%d@example.com", index)), nil)
	}

	if _, isExceeded := errors.AsType[*ratelimit.ExceededError](f.sendLink(testEmail)); !isExceeded {
		t.Error("a mail beyond the limit was sent")
	}
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, text := range []string{
		"", "listener", "a@localhost", "a@[192.0.2.1]", "Name <a@example.com>", "a@example.com, b@example.com",
		"a@example.com\r\nBcc: b@example.com", `"a b"@example.com`, strings.Repeat("a", 243) + "@example.com",
	} {
		if _, err := normalizeEmail(text); !errors.Is(err, ErrEmailInvalid) {
			t.Errorf("normalizeEmail(%q) error = %v, expected ErrEmailInvalid", text, err)
		}
	}
}

func FuzzNormalizeEmail(f *testing.F) {
	for _, seed := range []string{testEmail, " A.B+c@Example.org ", "ü@bücher.example", "a@b.c (comment)"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		email, err := normalizeEmail(text)
		if err != nil {
			return
		}
		if strings.ContainsAny(email, "\x00\r\n <>,\"") || strings.Count(email, "@") != 1 {
			t.Errorf("accepted %q, which is not one bare address", email)
		}
		if again, _ := normalizeEmail(email); again != email {
			t.Errorf("normalizing %q again gives %q", email, again)
		}
	})
}
