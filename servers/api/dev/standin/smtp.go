package standin

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"

	"github.com/emersion/go-smtp"

	"saybite/internal/config"
)

// Message is a received mail.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// SMTP is a stand-in for a mail relay. It offers neither TLS nor authentication.
type SMTP struct {
	io.Closer
	Settings config.Mail
}

// StartSMTP returns a server that passes each mail to onMessage, whose error refuses the mail.
// Stop it with Close.
func StartSMTP(onMessage func(Message) error) (SMTP, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return SMTP{}, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{onMessage: onMessage}, nil
	}))
	// Serve returns when the listener is closed.
	go func() { _ = server.Serve(listener) }()
	port := listener.Addr().(*net.TCPAddr).AddrPort().Port()
	settings := config.Mail{Host: "127.0.0.1", Port: port, Security: config.SMTPSecurityNone, From: "imports@saybite.test"}
	return SMTP{Closer: listener, Settings: settings}, nil
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	onMessage func(Message) error
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

// Data decodes a report, which is one quoted-printable part.
func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	return s.onMessage(Message{Recipient: s.recipient, Subject: subject, Body: strings.ReplaceAll(string(body), "\r\n", "\n")})
}
