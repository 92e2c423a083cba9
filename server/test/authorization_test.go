package test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/apitest"
)

// ownedID is the ID of the owner's recap, card, highlight, action item and summary.
const ownedID = "owned"

type specOperation struct{ id, method, pathTemplate string }

func (o specOperation) buildPath(recordID string) string {
	return strings.NewReplacer("{id}", recordID, "{key}", recordID+".aac").Replace(o.pathTemplate)
}

// listAuthenticatedOperations reads openapi.yaml, so these tests cover a new operation at once.
func listAuthenticatedOperations(t *testing.T) (operations []specOperation) {
	t.Helper()
	spec, err := apitest.LoadSpec()
	require.NoError(t, err)
	for pathTemplate, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil || len(*operation.Security) > 0 {
				operations = append(operations, specOperation{operation.OperationID, method, pathTemplate})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestEveryAuthenticatedOperationRefusesMissingOrInvalidToken(t *testing.T) {
	server, _ := startParallelTest(t)
	for _, operation := range listAuthenticatedOperations(t) {
		t.Run(operation.id, func(t *testing.T) {
			for _, accessToken := range []string{"", "invalid"} {
				client := server.ForSubtest(t).NewSessionClient(api.Session{AccessToken: accessToken})

				// The body is malformed, so a server that read it first would answer 400.
				actual := client.Send(operation.method, operation.buildPath(ownedID), []byte("{"))

				actual.RequireError(http.StatusUnauthorized, apperror.Unauthorized)
			}
		})
	}
}

func TestEveryOperationRefusesMalformedPathID(t *testing.T) {
	server, _ := startParallelTest(t)
	for _, operation := range listAuthenticatedOperations(t) {
		if !strings.Contains(operation.pathTemplate, "{") {
			continue
		}
		t.Run(operation.id, func(t *testing.T) {
			client := server.ForSubtest(t).SignUp()
			for _, id := range []string{"a%00b", "..%2Fa", "%FF", strings.Repeat("a", 65)} {
				client.Send(operation.method, operation.buildPath(id), nil).RequireError(http.StatusBadRequest, apperror.InvalidRequest)
			}
		})
	}
}

func createOwnedRecords(t *testing.T, owner *apitest.Client, text string) {
	t.Helper()
	owner.CreateRecap(apitest.Object{"id": ownedID, "vendorName": text})
	owner.CreateCard(apitest.Object{"id": ownedID, "name": text})
	owner.Save(apitest.Highlights, buildHighlightChange(ownedID, apitest.Object{"id": ownedID, "text": text}))
	owner.Save(apitest.ActionItems, buildActionItemChange(ownedID, apitest.Object{"id": ownedID, "text": text}))
	owner.Upload(ownedID+".aac", samples.SpeechAudio).RequireStatus(http.StatusOK)
	owner.Upload(ownedID+".jpg", samples.CardImage).RequireStatus(http.StatusOK)
	owner.Post("/recaps/"+ownedID+"/process", nil).RequireStatus(http.StatusAccepted)
	apitest.WaitUntil(t, "the recap is ready", func() bool { return fetchStoredRecap(owner, ownedID).Status == api.RecapStatusReady })
	owner.Post("/summaries", apitest.Object{"id": ownedID, "dayKey": apitest.DayKey, "recipient": text + "@example.com"}).RequireStatus(http.StatusAccepted)
}

func TestNoOperationReadsOrChangesAnotherAccount(t *testing.T) {
	server, owner := startParallelTest(t)
	const ownerText = "confidential"
	createOwnedRecords(t, owner, ownerText)
	expectedRecords := owner.PullAll()
	deletion := []any{apitest.BuildChange(ownedID, apitest.Object{"deleted": true})}
	bodyByOperationID := map[string]any{
		"uploadMedia": samples.SpeechAudio[:1000],
		"pushChanges": apitest.Object{apitest.Recaps: deletion, apitest.Highlights: deletion, apitest.ActionItems: deletion, apitest.Cards: deletion},
		"sendSummary": apitest.Object{"id": ownedID, "dayKey": apitest.DayKey, "recipient": "other@example.com"},
	}

	for _, operation := range listAuthenticatedOperations(t) {
		t.Run(operation.id, func(t *testing.T) {
			actual := server.ForSubtest(t).SignUp().Send(operation.method, operation.buildPath(ownedID), bodyByOperationID[operation.id])

			require.NotEqual(t, http.StatusBadRequest, actual.Status, "the operation needs an entry in bodyByOperationID")
			if strings.Contains(operation.pathTemplate, "{") {
				actual.RequireError(http.StatusNotFound, apperror.NotFound)
			}
			assert.NotContains(t, readResponseText(t, actual), ownerText)
		})
	}

	apitest.WaitUntil(t, "every purge job has run", func() (isDone bool) {
		query := "SELECT bool_and(state = 'completed') FROM river_job WHERE kind LIKE 'purge%media'"
		require.NoError(t, server.Database.Pool.QueryRow(t.Context(), query).Scan(&isDone))
		return isDone
	})
	actualRecords := owner.PullAll()
	expectedRecords.Cursor, expectedRecords.ServerTime = actualRecords.Cursor, actualRecords.ServerTime
	assert.Equal(t, expectedRecords, actualRecords)
	assert.Equal(t, samples.SpeechAudio, owner.Get("/media/"+ownedID+".aac").Body)
	assert.Equal(t, samples.CardImage, owner.Get("/media/"+ownedID+".jpg").Body)
}

// readResponseText returns the body, or the content of all its files if it is a ZIP archive.
func readResponseText(t *testing.T, response apitest.Response) string {
	t.Helper()
	if response.Header.Get("Content-Type") != "application/zip" {
		return string(response.Body)
	}
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	var text strings.Builder
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		text.Write(content)
	}
	return text.String()
}

func TestItemCannotJoinAnotherAccountsRecap(t *testing.T) {
	server, owner := startParallelTest(t)

	actual := pushHighlightChange(server.SignUp(), buildHighlightChange(owner.CreateRecap(nil), nil))

	assert.Equal(t, string(apperror.NotFound), actual.Error.Code)
}
