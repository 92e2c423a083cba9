// Package config reads the server's settings from the environment. docs/operations.md lists them.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"boothnote.app/server/internal/mail"
)

// Server is everything that the serve command needs.
type Server struct {
	Database
	HTTPAddress    string `env:"HTTP_ADDRESS" envDefault:":8080"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
	JWTSecret      Secret `env:"JWT_SECRET,notEmpty"`
	// TrustedProxies are the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	SMTP           mail.Config    `envPrefix:"SMTP_"`
	Models         Models
	Processing     Processing
}

// Database locates PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Models locates the operator's model servers.
type Models struct {
	Transcription ModelServer `envPrefix:"TRANSCRIPTION_"`
	Chat          ModelServer `envPrefix:"CHAT_"`
	Vision        ModelServer `envPrefix:"VISION_"`
}

// ModelServer is one OpenAI-compatible server.
type ModelServer struct {
	BaseURL string `env:"BASE_URL,notEmpty"`
	Model   string `env:"MODEL,notEmpty"`
	APIKey  string `env:"API_KEY"`
}

// Processing bounds the background work of one server process.
type Processing struct {
	TranscriptionConcurrency int           `env:"TRANSCRIPTION_CONCURRENCY" envDefault:"1"`
	TranscriptionTimeout     time.Duration `env:"TRANSCRIPTION_TIMEOUT" envDefault:"10m"`
	ChatConcurrency          int           `env:"CHAT_CONCURRENCY" envDefault:"2"`
	ChatTimeout              time.Duration `env:"CHAT_TIMEOUT" envDefault:"5m"`
	VisionConcurrency        int           `env:"VISION_CONCURRENCY" envDefault:"1"`
	VisionTimeout            time.Duration `env:"VISION_TIMEOUT" envDefault:"5m"`
	HeartbeatInterval        time.Duration `env:"PROCESSING_HEARTBEAT_INTERVAL" envDefault:"5s"`
}

// Secret is a signing key that is long enough for HMAC-SHA256.
type Secret string

const minSecretLength = 32

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *Secret) UnmarshalText(text []byte) error {
	if len(text) < minSecretLength {
		return fmt.Errorf("it must be at least %d bytes", minSecretLength)
	}
	*s = Secret(text)
	return nil
}

// Load reads Server, or one of its groups, from the environment. Its error names every variable
// that is missing or invalid.
func Load[T any]() (T, error) {
	var urlErrors []error
	settings, err := env.ParseAsWithOptions[T](env.Options{
		FuncMap: map[reflect.Type]env.ParserFunc{
			reflect.TypeFor[int]():           func(text string) (any, error) { return requirePositive(strconv.Atoi(text)) },
			reflect.TypeFor[time.Duration](): func(text string) (any, error) { return requirePositive(time.ParseDuration(text)) },
		},
		OnSet: func(name string, value any, _ bool) {
			if strings.HasSuffix(name, "_BASE_URL") && !isHTTPURL(fmt.Sprint(value)) {
				urlErrors = append(urlErrors, fmt.Errorf("%s is invalid: it must be an http:// or https:// address", name))
			}
		},
	})
	return settings, errors.Join(append(urlErrors, describeErrors[T](err))...)
}

func isHTTPURL(text string) bool {
	address, err := url.Parse(text)
	return err == nil && address.Host != "" && (address.Scheme == "http" || address.Scheme == "https")
}

// describeErrors rewrites the errors of package env in terms of variable names.
func describeErrors[T any](err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var missingNames []string
	var problems []error
	for _, cause := range aggregate.Errors {
		if missing, ok := errors.AsType[env.EmptyVarError](cause); ok {
			missingNames = append(missingNames, missing.Key)
		} else if invalid, ok := errors.AsType[env.ParseError](cause); ok {
			problems = append(problems, fmt.Errorf("%s is invalid: %w", findVariableName[T](invalid.Name), invalid.Err))
		} else {
			problems = append(problems, cause)
		}
	}
	if len(missingNames) > 0 {
		problems = append(problems, fmt.Errorf("missing environment variables: %s", strings.Join(missingNames, ", ")))
	}
	return errors.Join(problems...)
}

// findVariableName returns the variable of a struct field, because a ParseError names only the
// field. A variable's name ends with its field's name: SMTP_PORT is read into Port.
func findVariableName[T any](fieldName string) string {
	variables, _ := env.GetFieldParams(new(T)) // Fails only if T is not a struct.
	for _, variable := range variables {
		if strings.HasSuffix(strings.ReplaceAll(variable.Key, "_", ""), strings.ToUpper(fieldName)) {
			return variable.Key
		}
	}
	return fieldName
}

func requirePositive[Number int | time.Duration](value Number, err error) (any, error) {
	if err == nil && value <= 0 {
		return nil, fmt.Errorf("%v is not positive", value)
	}
	return value, err
}
