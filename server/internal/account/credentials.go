package account

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/mail"
)

const (
	minPasswordLength = 8
	// bcrypt ignores every byte after these.
	maxPasswordBytes = 72
)

var (
	errInvalidEmail     = apperror.New(apperror.InvalidEmail, "Enter a valid email address.")
	errPasswordTooShort = apperror.New(apperror.PasswordTooShort, "Use a password of at least 8 characters.")
	errPasswordTooLong  = apperror.New(apperror.PasswordTooLong, "Use a shorter password. The limit is 72 bytes: 72 English letters, or fewer in other scripts.")
	errPasswordHasNUL   = apperror.New(apperror.InvalidRequest, "The password contains a character that cannot be stored.")
)

// Credentials is an email and a password as the user typed them.
type Credentials struct {
	Email    string
	Password string
}

func normalizeCredentials(credentials Credentials) (email, password string, err error) {
	if email, err = normalizeEmail(credentials.Email); err != nil {
		return "", "", err
	}
	password, err = normalizePassword(credentials.Password)
	return email, password, err
}

func normalizeEmail(input string) (string, error) {
	email, isValid := mail.NormalizeAddress(input)
	if !isValid {
		return "", errInvalidEmail
	}
	return email, nil
}

// normalizePassword applies the password limits. It returns the NFC form, since keyboards differ
// in how they encode the same accented letter.
func normalizePassword(input string) (string, error) {
	password := norm.NFC.String(input)
	switch {
	case utf8.RuneCountInString(password) < minPasswordLength:
		return "", errPasswordTooShort
	case len(password) > maxPasswordBytes:
		return "", errPasswordTooLong
	case strings.ContainsRune(password, 0):
		return "", errPasswordHasNUL
	}
	return password, nil
}

func hashPassword(password string, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func matchesPassword(hash, input string) bool {
	password, err := normalizePassword(input)
	return err == nil && bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}
