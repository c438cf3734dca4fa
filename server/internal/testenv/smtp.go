package testenv

import (
	"crypto/tls"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"vaoca/server/internal/config"
)

// RejectedAddress is refused by SMTPServer with a reply that quotes it, as real servers do.
const RejectedAddress = "unknown-user@example.com"

// SMTPPassword is the password of every username on SMTPServer.
const SMTPPassword = "smtp-password"

// Email is a received message, decoded.
type Email struct {
	// Username is empty unless the sender authenticated.
	Username  string
	Recipient string
	From      string
	Subject   string
	Text      string
	HTML      string
}

// SMTPServer is a local SMTP listener.
type SMTPServer struct {
	Config config.SMTP
	Emails chan Email
}

// StartSMTPServer serves without TLS and authentication until the test ends.
func StartSMTPServer(t *testing.T) *SMTPServer {
	t.Helper()
	return StartSMTPServerWithTLS(t, "none", nil)
}

// StartSMTPServerWithTLS serves in tlsMode, a value of SMTP_TLS, until the test ends. It offers
// authentication on encrypted connections.
func StartSMTPServerWithTLS(t *testing.T, tlsMode string, tlsConfig *tls.Config) *SMTPServer {
	t.Helper()
	emails := make(chan Email, 100)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{emails: emails}, nil
	}))
	server.TLSConfig = tlsConfig
	listener := Listen(t)
	if tlsMode == "implicit" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	port := listener.Addr().(*net.TCPAddr).Port
	return &SMTPServer{
		Config: config.SMTP{Host: "127.0.0.1", Port: port, TLS: tlsMode, From: "Vào Ca <no-reply@example.com>"},
		Emails: emails,
	}
}

type smtpSession struct {
	emails    chan<- Email
	username  string
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != SMTPPassword {
			return smtp.ErrAuthFailed
		}
		s.username = username
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedAddress {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: no such mailbox"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	var decoder mime.WordDecoder
	from, fromErr := decoder.DecodeHeader(message.Header.Get("From"))
	subject, subjectErr := decoder.DecodeHeader(message.Header.Get("Subject"))
	bodies, bodyErr := readBodiesByMediaType(message)
	if err := errors.Join(fromErr, subjectErr, bodyErr); err != nil {
		return err
	}
	s.emails <- Email{Username: s.username, Recipient: s.recipient, From: from, Subject: subject, Text: bodies["text/plain"], HTML: bodies["text/html"]}
	return nil
}

func readBodiesByMediaType(message *mail.Message) (map[string]string, error) {
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err != nil {
		return nil, err
	}
	bodies := map[string]string{}
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return bodies, nil
		}
		if err != nil {
			return nil, err
		}
		body, err := io.ReadAll(part)
		if err != nil {
			return nil, err
		}
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		bodies[mediaType] = string(body)
	}
}
