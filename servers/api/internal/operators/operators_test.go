package operators

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saybite/internal/testdb"
)

const (
	email       = "operator@example.com"
	password    = "first test password"
	newPassword = "second test password"
)

// session is one stored operator who has signed in.
type session struct {
	*Repository
	*Authenticator
	token string
}

func createSession(t *testing.T) session {
	t.Helper()
	t.Parallel()
	repository := NewRepository(testdb.CreateDatabase(t))
	require.NoError(t, repository.AddOperator(t.Context(), email, password))
	authenticator, err := NewAuthenticator(repository, strings.Repeat("s", 32))
	require.NoError(t, err)
	token, err := authenticator.CreateToken(t.Context(), email, password)
	require.NoError(t, err)
	return session{repository, authenticator, token}
}

func (s session) assertTokenIsRevoked(t *testing.T) {
	t.Helper()
	_, err := s.VerifyToken(t.Context(), s.token, time.Now())
	assert.ErrorIs(t, err, ErrInvalidToken)
}

func TestSignedInOperator(t *testing.T) {
	session := createSession(t)

	t.Run("is identified by the token", func(t *testing.T) {
		actual, err := session.VerifyToken(t.Context(), session.token, time.Now())
		require.NoError(t, err)
		assert.Equal(t, email, actual)
	})
	t.Run("has a token that expires within 15 minutes", func(t *testing.T) {
		_, err := session.VerifyToken(t.Context(), session.token, time.Now().Add(15*time.Minute))
		assert.ErrorIs(t, err, ErrInvalidToken)
	})
	t.Run("has a bcrypt hash in place of the password", func(t *testing.T) {
		operator, err := session.FindOperator(t.Context(), email)
		require.NoError(t, err)
		assert.Regexp(t, `^\$2a\$10\$\S{53}$`, operator.PasswordHash)
	})
	t.Run("can write the email in any case", func(t *testing.T) {
		_, err := session.CreateToken(t.Context(), strings.ToUpper(email), password)
		assert.NoError(t, err)
	})
	t.Run("cannot be added twice", func(t *testing.T) {
		assert.ErrorContains(t, session.AddOperator(t.Context(), strings.ToUpper(email), newPassword), "already exists")
	})
}

func TestRemovalRevokesTokens(t *testing.T) {
	session := createSession(t)

	require.NoError(t, session.RemoveOperator(t.Context(), email))

	session.assertTokenIsRevoked(t)
}

func TestAddingARemovedOperatorAgainDoesNotRestoreTokens(t *testing.T) {
	session := createSession(t)
	require.NoError(t, session.RemoveOperator(t.Context(), email))

	require.NoError(t, session.AddOperator(t.Context(), email, password))

	session.assertTokenIsRevoked(t)
}

func TestPasswordChange(t *testing.T) {
	session := createSession(t)
	require.NoError(t, session.AddOperator(t.Context(), "other@example.com", password))

	require.NoError(t, session.SetPassword(t.Context(), email, newPassword))

	t.Run("revokes tokens", session.assertTokenIsRevoked)
	t.Run("refuses the previous password", func(t *testing.T) {
		_, err := session.CreateToken(t.Context(), email, password)
		assert.ErrorIs(t, err, ErrInvalidCredentials)
	})
	t.Run("accepts the new password", func(t *testing.T) {
		_, err := session.CreateToken(t.Context(), email, newPassword)
		assert.NoError(t, err)
	})
	t.Run("leaves other operators unchanged", func(t *testing.T) {
		_, err := session.CreateToken(t.Context(), "other@example.com", password)
		assert.NoError(t, err)
	})
}

func TestUnknownOperatorCannotBeChanged(t *testing.T) {
	session := createSession(t)

	assert.ErrorIs(t, session.SetPassword(t.Context(), "unknown@example.com", newPassword), ErrNotFound)
	assert.ErrorIs(t, session.RemoveOperator(t.Context(), "unknown@example.com"), ErrNotFound)
}

func TestInvalidAccountIsRefused(t *testing.T) {
	testCases := map[string]struct{ email, password, expected string }{
		"email without a domain":    {"operator", password, "email must"},
		"email with a display name": {"Operator <" + email + ">", password, "email must"},
		"short password":            {email, strings.Repeat("p", 11), "at least 12 characters"},
		"password beyond bcrypt":    {email, strings.Repeat("p", 73), "at most 72 bytes"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := NewOperator(testCase.email, testCase.password)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}
