package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/apperror"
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
