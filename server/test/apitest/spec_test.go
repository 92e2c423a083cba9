package apitest

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestResponseThatDiffersFromTheSpecIsReported(t *testing.T) {
	for expected, body := range map[string]string{
		`"status" is missing`: `{}`,
		"not nullable":        `{"status": null}`,
		"must be a string":    `{"status": 1}`,
	} {
		response := Response{Status: http.StatusOK, Header: http.Header{"Content-Type": {"application/json"}}, Body: []byte(body)}

		actual := validateResponse(httptest.NewRequest(http.MethodGet, "/healthz", nil), response)

		assert.ErrorContains(t, actual, expected)
	}
}
