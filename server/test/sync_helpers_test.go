package test

import (
	"crypto/rand"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/test/apitest"
)

func buildHighlightChange(recapID string, fields apitest.Object) apitest.Object {
	change := apitest.BuildChange(rand.Text(), apitest.Object{"recapId": recapID, "kind": "price", "text": "Sapphire", "amount": 28})
	maps.Copy(change, fields)
	return change
}

func buildActionItemChange(recapID string, fields apitest.Object) apitest.Object {
	change := apitest.BuildChange(rand.Text(), apitest.Object{"recapId": recapID, "text": "Ask for samples"})
	maps.Copy(change, fields)
	return change
}

func pushRecapChange(client *apitest.Client, change any) api.RecapResult {
	return client.Push(apitest.Object{apitest.Recaps: []any{change}}).Recaps[0]
}

func pushHighlightChange(client *apitest.Client, change apitest.Object) api.HighlightResult {
	return client.Push(apitest.Object{apitest.Highlights: []any{change}}).Highlights[0]
}

func fetchStoredRecap(client *apitest.Client, id string) api.Recap {
	return apitest.Decode[api.Recap](client.Get("/recaps/"+id), http.StatusOK)
}

func pullRecap(t *testing.T, client *apitest.Client, id string) api.Recap {
	t.Helper()
	recaps := client.PullAll().Recaps
	index := slices.IndexFunc(recaps, func(recap api.Recap) bool { return recap.ID == id })
	require.GreaterOrEqual(t, index, 0, "recap %s is not in the pull", id)
	return recaps[index]
}
