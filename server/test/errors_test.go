package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"boothnote.app/server/internal/apperror"
)

func TestUnknownRouteAnswersWithJSONError(t *testing.T) {
	_, client := startSyncClient(t)

	client.Get("/unknown").RequireError(http.StatusNotFound, apperror.NotFound)
	client.Send(http.MethodPatch, "/sync", nil).RequireError(http.StatusNotFound, apperror.NotFound)
}

func TestDatabaseErrorTextIsNotReturned(t *testing.T) {
	server, client := startSyncClient(t)
	executeSQL(t, server, "ALTER TABLE highlights RENAME TO renamed_highlights")

	actual := client.Get("/sync").RequireError(http.StatusInternalServerError, apperror.Internal)

	assert.Equal(t, "Something went wrong on the server. Try again.", actual.Message)
}
