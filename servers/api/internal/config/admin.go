package config

import (
	"errors"
	"fmt"
	"net/mail"
	"os"
	"slices"
)

// minSecretBytes is the size of the SHA-256 hash, which RFC 7518 requires of an HS256 key.
const minSecretBytes = 32

// The values of SMTP_SECURITY.
const (
	SMTPSecurityStartTLS = "starttls"
	SMTPSecurityTLS      = "tls"
	SMTPSecurityNone     = "none"
)

// Admin holds the settings of the /admin routes. docs/operators.md describes each variable.
type Admin struct {
	JWTSecret    string `env:"JWT_SECRET,notEmpty"`
	MaxUploadMiB int32  `env:"MAX_UPLOAD_MIB" envDefault:"2048"`
	Queue        Queue
	Storage      Storage
}

// Worker holds the settings of the process that runs import jobs.
type Worker struct {
	Queue   Queue
	Storage Storage
	Mail    Mail
}

// Queue holds the settings of the task queue in Redis.
type Queue struct {
	RedisURL string `env:"REDIS_URL,notEmpty"`
	Name     string `env:"REDIS_QUEUE" envDefault:"saybite"`
}

// Storage holds the settings of the S3-compatible store.
type Storage struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Mail holds the settings of the SMTP server.
type Mail struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// LoadAdmin reads the settings of the /admin routes, and returns nil if they are not configured.
// REDIS_URL alone does not count, because hosting platforms set it by themselves.
func LoadAdmin() (*Admin, error) {
	if os.Getenv("JWT_SECRET") == "" && os.Getenv("S3_BUCKET") == "" {
		return nil, nil
	}
	settings, err := parseEnvironment[Admin]()
	if err != nil {
		return nil, err
	}
	return &settings, errors.Join(settings.validate(), settings.Storage.validate())
}

// LoadWorker reads the worker's settings. Its error names each invalid variable.
func LoadWorker() (Worker, error) {
	queue, queueErr := parseEnvironment[Queue]()
	storage, storageErr := parseEnvironment[Storage]()
	mailSettings, mailErr := parseEnvironment[Mail]()
	if err := errors.Join(queueErr, storageErr, mailErr); err != nil {
		return Worker{}, err
	}
	return Worker{Queue: queue, Storage: storage, Mail: mailSettings}, errors.Join(storage.validate(), mailSettings.validate())
}

func (a Admin) validate() error {
	if len(a.JWTSecret) < minSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes. Generate one with `openssl rand -base64 32`", minSecretBytes)
	}
	if a.MaxUploadMiB < 1 {
		return fmt.Errorf("MAX_UPLOAD_MIB must be positive, not %d", a.MaxUploadMiB)
	}
	return nil
}

func (s Storage) validate() error {
	if _, ok := parseHTTPURL(s.Endpoint); !ok {
		return errors.New("S3_ENDPOINT must be an HTTP URL, as in http://localhost:8333")
	}
	return nil
}

func (m Mail) validate() error {
	if modes := []string{SMTPSecurityStartTLS, SMTPSecurityTLS, SMTPSecurityNone}; !slices.Contains(modes, m.Security) {
		return fmt.Errorf("SMTP_SECURITY must be one of %v, not %q", modes, m.Security)
	}
	if _, err := mail.ParseAddress(m.From); err != nil {
		return fmt.Errorf("MAIL_FROM must be an email address, not %q", m.From)
	}
	return nil
}
