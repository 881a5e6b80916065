package auth

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"kilocycle.app/server/internal/mailer"
)

//go:embed templates
var templateFiles embed.FS

var (
	textMailTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in_mail.txt"))
	htmlMailTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in_mail.html"))
)

func renderSignInMail(email, link string) (mailer.Message, error) {
	values := struct {
		Email       string
		Link        string
		LifetimeMin int
	}{email, link, int(linkLifetime.Minutes())}

	var text, html strings.Builder
	if err := errors.Join(textMailTemplate.Execute(&text, values), htmlMailTemplate.Execute(&html, values)); err != nil {
		return mailer.Message{}, fmt.Errorf("render sign-in mail: %w", err)
	}
	return mailer.Message{To: email, Subject: "Sign in to Kilocycle", Text: text.String(), HTML: html.String()}, nil
}
