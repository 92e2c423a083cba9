package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/test/apitest"
)

func TestUnknownRouteAnswersWithJSONError(t *testing.T) {
	_, client := startParallelTest(t)

	client.Get("/unknown").RequireError(http.StatusNotFound, apperror.NotFound)
	client.Send(http.MethodPatch, "/sync", nil).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestDatabaseErrorTextIsNotReturned(t *testing.T) {
	server, client := startParallelTest(t)
	makeCardsUnreadable(t, server)

	actual := client.Get("/sync").RequireError(http.StatusInternalServerError, apperror.Internal)

	assert.Equal(t, "Something went wrong on the server. Try again.", actual.Message)
}

func TestUndecodableRequestNamesItsCause(t *testing.T) {
	_, client := startParallelTest(t)

	for expected, response := range map[string]apitest.Response{
		"The request body must be a JSON object.": client.Post("/sync", []byte("recaps=1")),
		"recaps has the wrong type.":              client.Post("/sync", apitest.Object{"recaps": 1}),
		"since is malformed or repeated.":         client.Get("/sync?since=a&since=b"),
	} {
		assert.Equal(t, expected, response.RequireError(http.StatusBadRequest, apperror.InvalidRequest).Message)
	}
}
