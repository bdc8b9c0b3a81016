package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/config"
)

// buildOperatorEnvironment returns every required variable, with overrides applied.
func buildOperatorEnvironment(overrides variables) variables {
	environment := variables{
		"JWT_SECRET": strings.Repeat("s", 32), "REDIS_URL": "redis://redis.example.com",
		"S3_ENDPOINT": "https://s3.example.com", "S3_BUCKET": "uploads", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
		"SMTP_HOST": "smtp.example.com", "MAIL_FROM": "imports@example.com",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestRedisURLAloneDoesNotEnableAdminRoutes(t *testing.T) {
	setEnvironment(t, &config.Admin{}, variables{"REDIS_URL": "redis://redis.example.com"})

	actual, err := config.LoadAdmin()

	require.NoError(t, err)
	assert.Nil(t, actual)
}

func TestUploadsAreLimitedByDefault(t *testing.T) {
	setEnvironment(t, &config.Admin{}, buildOperatorEnvironment(nil))

	actual, err := config.LoadAdmin()

	require.NoError(t, err)
	assert.EqualValues(t, 2048, actual.MaxUploadMiB)
}

func TestMailRequiresStartTLSByDefault(t *testing.T) {
	setEnvironment(t, &config.Worker{}, buildOperatorEnvironment(nil))

	actual, err := config.LoadWorker()

	require.NoError(t, err)
	assert.Equal(t, config.SMTPSecurityStartTLS, actual.Mail.Security)
}

func TestInvalidAdminVariableIsNamed(t *testing.T) {
	for _, assignment := range []string{
		"JWT_SECRET=", "JWT_SECRET=" + strings.Repeat("s", 31), "MAX_UPLOAD_MIB=0", "MAX_UPLOAD_MIB=2GB",
		"REDIS_URL=", "S3_BUCKET=", "S3_ENDPOINT=s3.example.com",
	} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")
			setEnvironment(t, &config.Admin{}, buildOperatorEnvironment(variables{name: value}))

			_, err := config.LoadAdmin()

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestEveryMissingAdminVariableIsNamedAtOnce(t *testing.T) {
	setEnvironment(t, &config.Admin{}, variables{"S3_BUCKET": "uploads"})

	_, err := config.LoadAdmin()

	assert.Regexp(t, "JWT_SECRET.*REDIS_URL.*S3_ENDPOINT", err)
}

func TestInvalidWorkerVariableIsNamed(t *testing.T) {
	for _, assignment := range []string{"S3_ENDPOINT=", "SMTP_HOST=", "SMTP_PORT=70000", "SMTP_SECURITY=ssl", "MAIL_FROM=imports"} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")
			setEnvironment(t, &config.Worker{}, buildOperatorEnvironment(variables{name: value}))

			_, err := config.LoadWorker()

			assert.ErrorContains(t, err, name)
		})
	}
}
