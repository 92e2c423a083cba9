package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLoadRefusesShortSecret(t *testing.T) {
	t.Setenv("JWT_SECRET", "short")

	_, err := Load[Server]()

	assert.ErrorContains(t, err, "JWT_SECRET is invalid: it must be at least 32 bytes")
}

func TestLoadNamesVariableWithInvalidValue(t *testing.T) {
	valueByName := map[string]string{
		"CHAT_CONCURRENCY": "0", "VISION_TIMEOUT": "300", "SMTP_PORT": "smtp", "TRUSTED_PROXIES": "proxy", "CHAT_BASE_URL": "localhost:1234",
	}
	for name, value := range valueByName {
		t.Run(name, func(t *testing.T) {
			t.Setenv(name, value)

			_, err := Load[Server]()

			assert.ErrorContains(t, err, name+" is invalid")
		})
	}
}
