// Package mailertest runs an SMTP server on loopback that records the mail it receives.
package mailertest

import (
	"io"
	"net"
	"net/url"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/wneessen/go-mail"

	"kilocycle.app/server/internal/mailer"
)

// RefusedAddress is a recipient that the server refuses with a reply that names it.
const RefusedAddress = "refused@example.com"

var linkPattern = regexp.MustCompile(`https?://\S+`)

// Server is a running SMTP server.
type Server struct {
	// Config makes a mailer deliver to this server.
	Config mailer.Config

	mutex    sync.Mutex
	messages []mailer.Message
}

// Start runs a server until the test ends.
func Start(tb testing.TB) *Server {
	tb.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		tb.Fatal(err)
	}
	server := &Server{Config: mailer.Config{
		Host:    "127.0.0.1",
		Port:    listener.Addr().(*net.TCPAddr).Port,
		TLSMode: "none",
		From:    "Kilocycle <no-reply@example.com>",
	}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	tb.Cleanup(func() { _ = listener.Close() })
	return server
}

// GetLastMessage returns the most recent message.
func (server *Server) GetLastMessage(tb testing.TB) mailer.Message {
	tb.Helper()
	server.mutex.Lock()
	defer server.mutex.Unlock()
	if len(server.messages) == 0 {
		tb.Fatal("the SMTP server has received no message")
	}
	return server.messages[len(server.messages)-1]
}

// GetLastLink returns the first URL in the text of the most recent message.
func (server *Server) GetLastLink(tb testing.TB) *url.URL {
	tb.Helper()
	link, err := url.Parse(linkPattern.FindString(server.GetLastMessage(tb).Text))
	if err != nil {
		tb.Fatal(err)
	}
	return link
}

type session struct {
	server    *Server
	recipient string
}

func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (session *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RefusedAddress {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	session.recipient = recipient
	return nil
}

func (session *session) Data(reader io.Reader) error {
	msg, err := mail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	bodyByType := map[mail.ContentType]string{}
	for _, part := range msg.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		bodyByType[part.GetContentType()] = string(content)
	}

	session.server.mutex.Lock()
	defer session.server.mutex.Unlock()
	session.server.messages = append(session.server.messages, mailer.Message{
		To:      session.recipient,
		Subject: strings.Join(msg.GetGenHeader(mail.HeaderSubject), ""),
		Text:    bodyByType[mail.TypeTextPlain],
		HTML:    bodyByType[mail.TypeTextHTML],
	})
	return nil
}
