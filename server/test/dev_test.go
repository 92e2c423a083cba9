package test

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/dev/seed"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/test/apitest"
)

func TestFakeTranscriberStartsEachAccountAtTheFirstSample(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	var actual []string

	for _, client := range []*apitest.Client{chain.Client, chain.server.SignUp()} {
		chain.Client = client
		for _, language := range []string{"hi", "hi", "en", "sw"} {
			recap := chain.processRecap(apitest.Object{"language": language, "recordedAt": apitest.NextEditTime()})
			actual = append(actual, *recap.VendorName)
		}
	}

	expected := []string{"Neeltara Gems", "Tantuvega Looms", "Copper Wren Minerals", "Copper Wren Minerals"}
	assert.Equal(t, slices.Repeat(expected, 2), actual)
}

func TestFakeTranscriberDoesNotCountSeededRecaps(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.Edit(apitest.Recaps, fake.SampleIDPrefix+"v01", apitest.Object{
		"recordedAt": "2020-01-01T09:00:00Z", "dayKey": "2020-01-01", "durationSec": 10, "language": "hi",
	})

	recap := chain.processRecap(apitest.Object{"language": "hi"})

	assert.Equal(t, []float64{28}, chain.listPrices(recap.ID))
}

func TestFakeExtractorReturnsInvalidJSONOnlyOnce(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.server.Models.SetModes(fake.Modes{Extractor: fake.ModeInvalidJSONOnce})

	chain.processRecap(nil)

	assert.Equal(t, [3]int{1, 1, 2}, chain.models.getCallCounts())
}

func TestFakeControlRouteChangesOnlyValidNamedModes(t *testing.T) {
	t.Parallel()
	mux := http.NewServeMux()
	fake.NewModels(nil).RegisterRoutes(mux)
	putModes := func(body string) *httptest.ResponseRecorder {
		recorder := httptest.NewRecorder()
		mux.ServeHTTP(recorder, httptest.NewRequest(http.MethodPut, "/dev/fakes", strings.NewReader(body)))
		return recorder
	}

	assert.Equal(t, http.StatusBadRequest, putModes(`{"translator":"noSpeech","cardReader":"slow"}`).Code)
	assert.JSONEq(t, `{"transcriber":"normal","translator":"normal","extractor":"refuse","cardReader":"normal"}`,
		putModes(`{"extractor":"refuse"}`).Body.String())
}

func TestSeedingTwiceCreatesOneCompleteDemoAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(options *app.Options) {
		require.NoError(t, seed.CreateDemoAccount(t.Context(), *options))
		require.NoError(t, seed.CreateDemoAccount(t.Context(), *options))
	})
	response := server.NewClient().Post("/auth/sign-in", apitest.Object{"email": seed.Email, "password": seed.Password})
	client := server.NewSessionClient(apitest.Decode[api.Session](response, http.StatusOK))

	page := client.PullAll()

	assert.Equal(t, new("Meridian Expo"), client.Session.User.CurrentEvent)
	assert.Len(t, page.Recaps, 10)
	for _, recap := range page.Recaps {
		assert.Equal(t, api.RecapStatusReady, recap.Status)
		assert.True(t, recap.RecordedAt.Before(time.Now()))
		client.Get("/media/" + *recap.AudioRemoteKey).RequireStatus(http.StatusOK)
	}
	assert.Len(t, page.Cards, 6)
	assert.Len(t, slices.DeleteFunc(page.Highlights, func(item api.Highlight) bool { return item.AmountVerified }), 1)
	assert.Len(t, slices.DeleteFunc(page.ActionItems, func(item api.ActionItem) bool { return !item.Done }), 3)
}
