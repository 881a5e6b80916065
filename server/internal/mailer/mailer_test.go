package mailer_test

import (
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"kilocycle.app/server/internal/mailer"
	"kilocycle.app/server/internal/mailer/mailertest"
)

func TestSendDeliversTextAndHTML(t *testing.T) {
	server := mailertest.Start(t)
	expected := mailer.Message{To: "listener@example.com", Subject: "Hello", Text: "Grüße", HTML: "<p>Grüße</p>"}

	if err := mailer.New(server.Config).Send(t.Context(), expected); err != nil {
		t.Fatal(err)
	}

	if diff := cmp.Diff(expected, server.GetLastMessage(t)); diff != "" {
		t.Error(diff)
	}
}

func TestSendErrorOmitsTheRecipient(t *testing.T) {
	server := mailertest.Start(t)

	err := mailer.New(server.Config).Send(t.Context(), mailer.Message{To: mailertest.RefusedAddress})

	if err == nil || !strings.Contains(err.Error(), "550") || strings.Contains(err.Error(), "@") {
		t.Errorf("error = %v, expected the SMTP code and no address", err)
	}
}

func TestStartTLSModeRefusesAServerWithoutTLS(t *testing.T) {
	config := mailertest.Start(t).Config
	config.TLSMode = "starttls"

	err := mailer.New(config).Send(t.Context(), mailer.Message{To: "listener@example.com"})

	if err == nil || !strings.Contains(err.Error(), "STARTTLS") {
		t.Errorf("error = %v, expected a STARTTLS failure", err)
	}
}
