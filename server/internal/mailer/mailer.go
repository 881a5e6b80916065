// Package mailer sends mail through an SMTP server.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

// Config holds the SMTP settings.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT,notEmpty"`
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

var optionByTLSMode = map[string]mail.Option{
	"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
	"tls":      mail.WithSSL(),
	"none":     mail.WithTLSPolicy(mail.NoTLS),
}

// Validate reports an invalid setting.
func (config Config) Validate() error {
	if optionByTLSMode[config.TLSMode] == nil {
		return fmt.Errorf("SMTP_TLS=%q must be starttls, tls or none", config.TLSMode)
	}
	if err := mail.NewMsg().From(config.From); err != nil {
		return fmt.Errorf("MAIL_FROM=%q is not a mail address: %w", config.From, err)
	}
	_, err := newClient(config)
	return err
}

// Message is a mail with a plain text body and an HTML alternative.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Mailer sends each message on a new connection.
type Mailer struct {
	config Config
}

// New returns a mailer for validated settings.
func New(config Config) *Mailer {
	return &Mailer{config: config}
}

// Send returns when the SMTP server has accepted the message. Its errors omit the recipient.
func (mailer *Mailer) Send(ctx context.Context, message Message) error {
	msg := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if errors.Join(msg.From(mailer.config.From), msg.To(message.To)) != nil {
		return errors.New("send mail: the sender or recipient address is invalid")
	}
	msg.Subject(message.Subject)
	msg.SetGenHeader("Auto-Submitted", "auto-generated")
	msg.SetBodyString(mail.TypeTextPlain, message.Text)
	msg.AddAlternativeString(mail.TypeTextHTML, message.HTML)

	client, err := newClient(mailer.config)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, msg)
	if sendErr, isSendError := errors.AsType[*mail.SendError](err); isSendError {
		// The text of a SendError, and often the server's reply in it, names the recipient.
		return fmt.Errorf("send mail: %s failed with smtp_code=%d", sendErr.Reason, sendErr.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail through SMTP_HOST=%s: %w", mailer.config.Host, err)
	}
	return nil
}

func newClient(config Config) (*mail.Client, error) {
	options := []mail.Option{optionByTLSMode[config.TLSMode], mail.WithPort(config.Port), mail.WithTimeout(smtpTimeout)}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST=%s SMTP_PORT=%d: %w", config.Host, config.Port, err)
	}
	return client, nil
}
