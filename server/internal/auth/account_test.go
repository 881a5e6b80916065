package auth

import (
	"context"
	"log/slog"
	"testing"

	"golang.org/x/sync/errgroup"

	"kilocycle.app/server/internal/database/databasetest"
	"kilocycle.app/server/internal/identity/identitytest"
	"kilocycle.app/server/internal/jobs"
)

func TestDeleteAccountRemovesEveryRowOfTheAccount(t *testing.T) {
	f := newFixture(t)
	signed := f.signInByApple()
	f.receiveToken(testEmail)

	expectError(t, f.DeleteAccount(t.Context(), signed.Account), nil)

	for _, tableName := range []string{"accounts", "identities", "apple_refresh_tokens", "sessions", "email_links"} {
		f.expectRowCount(tableName, 0)
	}
}

func TestDeleteAccountLeavesOtherAccounts(t *testing.T) {
	f := newFixture(t)
	other := f.signInByEmail("other@example.com")

	expectError(t, f.DeleteAccount(t.Context(), f.signInByGoogle(nil).Account), nil)

	f.expectAuthentication(other.Token, nil)
	f.expectRowCount("email_links", 1)
}

func TestEveryDeviceLearnsOfTheDeletion(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.signInByEmail(testEmail), f.signInByEmail(testEmail)

	expectError(t, f.DeleteAccount(t.Context(), phone.Account), nil)

	f.expectAuthentication(tablet.Token, ErrAccountDeleted)
	f.expectAuthentication(f.buildExpiredToken(tablet), ErrAccountDeleted)
}

func TestFailedDeletionChangesNothing(t *testing.T) {
	f := newFixture(t)
	signed := f.signInByApple()
	f.receiveToken(testEmail)
	databasetest.Exec(t, f.db, "ALTER TABLE deleted_accounts ADD CHECK (false)")

	if f.DeleteAccount(t.Context(), signed.Account) == nil {
		t.Fatal("the deletion succeeded despite the constraint")
	}

	f.expectAuthentication(signed.Token, nil)
	f.expectRowCount("email_links", 1)
	f.expectRowCount("river_job", 0)
}

func TestDeleteAccountRevokesTheAppleToken(t *testing.T) {
	f := newFixture(t)
	expectError(t, f.DeleteAccount(t.Context(), f.signInByApple().Account), nil)
	registry := jobs.NewRegistry()
	f.RegisterJobs(registry)
	ctx, stop := context.WithCancel(t.Context())
	var group errgroup.Group
	group.Go(func() error { return registry.Run(ctx, f.db, slog.New(slog.DiscardHandler)) })

	form := <-f.provider.Revocations
	stop()

	expectError(t, group.Wait(), nil)
	if form.Get("token") != identitytest.RefreshToken || form.Get("client_id") != identitytest.BundleID {
		t.Errorf("revocation form = %v", form)
	}
}
