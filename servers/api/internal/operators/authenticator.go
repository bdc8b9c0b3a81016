package operators

import (
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/crypto/bcrypt"
)

const tokenLifetime = 15 * time.Minute

var signingMethod = jwt.SigningMethodHS256

var (
	// ErrInvalidCredentials is the error for both an unknown email and a wrong password.
	ErrInvalidCredentials = errors.New("the email or the password is wrong")
	// ErrInvalidToken is the error for every token that does not authenticate an operator.
	ErrInvalidToken = errors.New("the bearer token is missing, invalid, expired or revoked")
)

// Finder looks up accounts. Its error for an unknown email wraps ErrNotFound.
type Finder interface {
	FindOperator(ctx context.Context, email string) (Operator, error)
}

type tokenClaims struct {
	jwt.RegisteredClaims
	Version string `json:"version"`
}

// Authenticator issues and verifies tokens.
type Authenticator struct {
	finder Finder
	secret []byte
	// dummyOperator has a random password. Checking it makes an unknown email as slow as a known one.
	dummyOperator Operator
}

// NewAuthenticator returns an Authenticator that signs tokens with secret.
func NewAuthenticator(finder Finder, secret string) (*Authenticator, error) {
	dummyOperator, err := NewOperator("dummy@saybite.invalid", rand.Text())
	if err != nil {
		return nil, err
	}
	return &Authenticator{finder: finder, secret: []byte(secret), dummyOperator: dummyOperator}, nil
}

// CreateToken returns a short-lived token if password belongs to the operator of email.
func (a *Authenticator) CreateToken(ctx context.Context, email, password string) (string, error) {
	operator, err := a.finder.FindOperator(ctx, email)
	if errors.Is(err, ErrNotFound) {
		operator = a.dummyOperator
	} else if err != nil {
		return "", err
	}
	if bcrypt.CompareHashAndPassword([]byte(operator.PasswordHash), []byte(password)) != nil {
		return "", ErrInvalidCredentials
	}
	return jwt.NewWithClaims(signingMethod, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   operator.Email,
			ExpiresAt: jwt.NewNumericDate(time.Now().Add(tokenLifetime)),
		},
		Version: operator.TokenVersion,
	}).SignedString(a.secret)
}

// VerifyToken returns the email of the operator that token authenticates, unless it has expired by
// now. It reads the account each time, so that a removal or a new password takes effect at once.
func (a *Authenticator) VerifyToken(ctx context.Context, token string, now time.Time) (string, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return a.secret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(func() time.Time { return now }))
	if err != nil {
		return "", ErrInvalidToken
	}
	operator, err := a.finder.FindOperator(ctx, claims.Subject)
	if errors.Is(err, ErrNotFound) || (err == nil && operator.TokenVersion != claims.Version) {
		return "", ErrInvalidToken
	}
	return operator.Email, err
}
