// Package mail sends the sign-in email over SMTP.
package mail

import (
	"context"
	"embed"
	"fmt"
	htmltemplate "html/template"
	netmail "net/mail"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"vaoca/server/internal/auth"
	"vaoca/server/internal/config"
)

const subjectFormat = "%s là mã đăng nhập Vào Ca của bạn"

var (
	//go:embed sign_in.txt sign_in.html
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "sign_in.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "sign_in.html"))
)

type templateData struct {
	Code            string
	LinkURL         string
	LifetimeMinutes int
}

// SMTPMailer implements auth.Mailer. It opens one connection per message.
type SMTPMailer struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPMailer validates cfg without connecting.
func NewSMTPMailer(cfg config.SMTP) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(cfg.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(cfg.Port)}
	switch cfg.TLS {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", cfg.TLS)
	}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password),
		)
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &SMTPMailer{client: client, from: from}, nil
}

// SendSignInEmail sends both the link and the code, because in-app browsers often cannot open the app.
func (m *SMTPMailer) SendSignInEmail(ctx context.Context, address, code, linkURL string) error {
	message := gomail.NewMsg()
	message.FromMailAddress(m.from)
	if err := message.To(address); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(fmt.Sprintf(subjectFormat, code))
	data := templateData{Code: code, LinkURL: linkURL, LifetimeMinutes: int(auth.ChallengeLifetime.Minutes())}
	if err := message.SetBodyTextTemplate(textTemplate, data); err != nil {
		return fmt.Errorf("render text body: %w", err)
	}
	if err := message.AddAlternativeHTMLTemplate(htmlTemplate, data); err != nil {
		return fmt.Errorf("render HTML body: %w", err)
	}
	return m.client.DialAndSendWithContext(ctx, message)
}
