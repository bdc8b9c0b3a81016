package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"saybite/internal/adminapi"
	"saybite/internal/config"
)

const mailTimeout = 15 * time.Second

// mailer sends the report of an ended job to its operator.
type mailer struct {
	client *mail.Client
	from   string
}

func newMailer(settings config.Mail) (mailer, error) {
	options := []mail.Option{mail.WithPort(int(settings.Port)), mail.WithTimeout(mailTimeout)}
	// The library's default requires STARTTLS.
	switch settings.Security {
	case config.SMTPSecurityTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return mailer{}, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}
	return mailer{client: client, from: settings.From}, nil
}

func (m mailer) sendReport(ctx context.Context, job adminapi.Job) error {
	message := mail.NewMsg()
	if err := errors.Join(message.From(m.from), message.To(job.OperatorEmail)); err != nil {
		return err
	}
	message.Subject(fmt.Sprintf("Saybite import %s: %s (job %d)", job.Status, job.Dataset, job.ID))
	message.SetBodyString(mail.TypeTextPlain, formatMailBody(job))
	// An error after the delivery, as in closing the connection, must not cause a second mail.
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return err
	}
	return nil
}

func formatMailBody(job adminapi.Job) string {
	switch job.Status {
	case adminapi.JobStatusFailed:
		return fmt.Sprintf("The import of dataset %q failed.\n\nCause: %s\n", job.Dataset, job.Report)
	case adminapi.JobStatusCanceled:
		return fmt.Sprintf("An operator canceled the import of dataset %q.\n", job.Dataset)
	default:
		return job.Report
	}
}
