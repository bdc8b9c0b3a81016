// Package operators holds the accounts of the people who maintain the restaurant data, and their tokens.
package operators

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	minPasswordLength = 12
	// maxPasswordBytes is the limit of bcrypt.
	maxPasswordBytes = 72
)

// ErrNotFound is wrapped by the error for an email that no operator has.
var ErrNotFound = errors.New("operator not found")

// Operator is an account.
type Operator struct {
	// Email is in lower case.
	Email        string `gorm:"primaryKey"`
	PasswordHash string
	// TokenVersion changes with the password. A token is valid only while it holds the same value.
	TokenVersion string
}

// NewOperator validates email and password, and returns an account that is not yet stored.
func NewOperator(email, password string) (Operator, error) {
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return Operator{}, fmt.Errorf("email must have the form name@example.com, not %q", email)
	}
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return Operator{}, fmt.Errorf("password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return Operator{Email: strings.ToLower(email), PasswordHash: string(hash), TokenVersion: rand.Text()}, err
}

// Repository stores operators in PostgreSQL. Its methods ignore the case of an email.
type Repository struct {
	db *gorm.DB
}

// NewRepository returns a Repository on db.
func NewRepository(db *gorm.DB) *Repository {
	return &Repository{db: db}
}

// AddOperator creates an account. It refuses an email that already has one.
func (r *Repository) AddOperator(ctx context.Context, email, password string) error {
	operator, err := NewOperator(email, password)
	if err != nil {
		return err
	}
	result := r.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&operator)
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("operator %q already exists", email)
	}
	return result.Error
}

// SetPassword replaces an operator's password, and revokes the operator's tokens.
func (r *Repository) SetPassword(ctx context.Context, email, password string) error {
	operator, err := NewOperator(email, password)
	if err != nil {
		return err
	}
	return requireOperatorRow(r.db.WithContext(ctx).Updates(&operator), email)
}

// RemoveOperator deletes an account, which revokes its tokens.
func (r *Repository) RemoveOperator(ctx context.Context, email string) error {
	return requireOperatorRow(r.filterByEmail(ctx, email).Delete(&Operator{}), email)
}

// FindOperator returns the account of email.
func (r *Repository) FindOperator(ctx context.Context, email string) (Operator, error) {
	var operator Operator
	err := requireOperatorRow(r.filterByEmail(ctx, email).Find(&operator), email)
	return operator, err
}

// ListEmails returns the email of every operator, in alphabetical order.
func (r *Repository) ListEmails(ctx context.Context) ([]string, error) {
	var emails []string
	err := r.db.WithContext(ctx).Model(&Operator{}).Order("email").Pluck("email", &emails).Error
	return emails, err
}

func (r *Repository) filterByEmail(ctx context.Context, email string) *gorm.DB {
	return r.db.WithContext(ctx).Where("email = ?", strings.ToLower(email))
}

func requireOperatorRow(result *gorm.DB, email string) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("%w: %q", ErrNotFound, email)
	}
	return result.Error
}
