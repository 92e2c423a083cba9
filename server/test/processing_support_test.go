package test

import (
	"cmp"
	"context"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/apitest"
)

const (
	transcribing = api.RecapStatusTranscribing
	translating  = api.RecapStatusTranslating
	extracting   = api.RecapStatusExtracting
)

var chainSteps = []api.RecapStatus{transcribing, translating, extracting}

// modelReply answers one model call.
type modelReply func(context.Context) (string, error)

func replyWith(text string) modelReply {
	return func(context.Context) (string, error) { return text, nil }
}

func failWith(err error) modelReply {
	return func(context.Context) (string, error) { return "", err }
}

func blockUntilCanceled(ctx context.Context) (string, error) {
	<-ctx.Done()
	return "", ctx.Err()
}

// scriptedModels counts the calls of each step. It answers them from a queue of replies, and from
// the fakes when that is empty.
type scriptedModels struct {
	fakes app.Options

	mutex      sync.Mutex
	replies    map[api.RecapStatus][]modelReply
	callCounts map[api.RecapStatus]int
	lastSpeech model.Speech
}

func (m *scriptedModels) queueReplies(step api.RecapStatus, replies ...modelReply) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.replies[step] = append(m.replies[step], replies...)
}

func (m *scriptedModels) getCallCounts() [3]int {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return [3]int{m.callCounts[transcribing], m.callCounts[translating], m.callCounts[extracting]}
}

func (m *scriptedModels) getLastSpeech() model.Speech {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.lastSpeech
}

func (m *scriptedModels) takeReply(step api.RecapStatus, fallback modelReply) modelReply {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.callCounts[step]++
	replies := m.replies[step]
	if len(replies) == 0 {
		return fallback
	}
	m.replies[step] = replies[1:]
	return replies[0]
}

func (m *scriptedModels) Transcribe(ctx context.Context, speech model.Speech) (string, error) {
	m.mutex.Lock()
	m.lastSpeech = speech
	m.mutex.Unlock()
	return m.takeReply(transcribing, func(ctx context.Context) (string, error) {
		return m.fakes.Transcriber.Transcribe(ctx, speech)
	})(ctx)
}

func (m *scriptedModels) Translate(ctx context.Context, transcript, language string) (string, error) {
	return m.takeReply(translating, func(ctx context.Context) (string, error) {
		return m.fakes.Translator.Translate(ctx, transcript, language)
	})(ctx)
}

func (m *scriptedModels) Extract(ctx context.Context, transcriptEnglish string) (string, error) {
	return m.takeReply(extracting, func(ctx context.Context) (string, error) {
		return m.fakes.Extractor.Extract(ctx, transcriptEnglish)
	})(ctx)
}

// chainFixture is a server with scripted models and one signed-in user.
type chainFixture struct {
	*apitest.Client
	server *apitest.Server
	models *scriptedModels
	t      *testing.T
}

func startChain(t *testing.T, options ...apitest.Option) *chainFixture {
	t.Helper()
	fixture := &chainFixture{t: t, models: &scriptedModels{
		replies: map[api.RecapStatus][]modelReply{}, callCounts: map[api.RecapStatus]int{},
	}}
	fixture.server = apitest.StartServer(t, append(options, fixture.installModels)...)
	fixture.Client = fixture.server.SignUp()
	return fixture
}

func (f *chainFixture) installModels(options *app.Options) {
	f.models.fakes = *options
	options.Transcriber, options.Translator, options.Extractor = f.models, f.models, f.models
}

// restartServer stops the server gracefully, unless it is stopped, and starts another on its data.
func (f *chainFixture) restartServer() {
	f.server.Stop()
	f.server = apitest.StartServerOn(f.t, f.server.DatabaseURL, f.server.MediaDirectory, f.installModels)
	f.Client = f.server.NewSessionClient(f.Session)
}

func (f *chainFixture) uploadRecap(fields apitest.Object) string {
	f.t.Helper()
	recapID := f.CreateRecap(fields)
	f.Upload(recapID+".aac", samples.SpeechAudio).RequireStatus(http.StatusOK)
	return recapID
}

func (f *chainFixture) requestProcessing(recapID string) api.Recap {
	f.t.Helper()
	return apitest.Decode[api.Recap](f.Post("/recaps/"+recapID+"/process", nil), http.StatusAccepted)
}

func (f *chainFixture) startRecap(fields apitest.Object) string {
	f.t.Helper()
	return f.requestProcessing(f.uploadRecap(fields)).ID
}

func (f *chainFixture) getRecap(recapID string) api.Recap {
	f.t.Helper()
	return apitest.Decode[api.Recap](f.Get("/recaps/"+recapID), http.StatusOK)
}

// waitForOutcome waits until the recap is ready or failed, and requires the expected one.
func (f *chainFixture) waitForOutcome(recapID string, expected api.RecapStatus) api.Recap {
	f.t.Helper()
	var recap api.Recap
	apitest.WaitUntil(f.t, "the recap is ready or failed", func() bool {
		recap = f.getRecap(recapID)
		return recap.Status == api.RecapStatusReady || recap.Status == api.RecapStatusFailed
	})
	require.Equal(f.t, expected, recap.Status)
	return recap
}

func (f *chainFixture) processRecap(fields apitest.Object) api.Recap {
	f.t.Helper()
	return f.waitForOutcome(f.startRecap(fields), api.RecapStatusReady)
}

// editAndWait saves an edit of the recap and waits until it is ready again.
func (f *chainFixture) editAndWait(recapID string, fields apitest.Object) api.Recap {
	f.t.Helper()
	f.Edit(apitest.Recaps, recapID, fields)
	return f.waitForOutcome(recapID, api.RecapStatusReady)
}

// startHeldRecap returns once the model call of step is in flight. release makes it return output.
func (f *chainFixture) startHeldRecap(step api.RecapStatus, output string) (recapID string, release func()) {
	f.t.Helper()
	released := make(chan struct{})
	f.models.queueReplies(step, func(ctx context.Context) (string, error) {
		select {
		case <-released:
			return output, nil
		case <-ctx.Done():
			return "", ctx.Err()
		}
	})
	recapID = f.startRecap(nil)
	apitest.WaitUntil(f.t, "the model is called", func() bool {
		return f.models.getCallCounts()[slices.Index(chainSteps, step)] > 0
	})
	return recapID, func() { close(released) }
}

// waitForRunsToFinish also covers obsolete runs, which change no status.
func (f *chainFixture) waitForRunsToFinish() {
	f.t.Helper()
	apitest.WaitUntil(f.t, "every run is finished", func() bool {
		return f.queryCount("SELECT count(*) FROM processing_runs WHERE NOT finished") == 0
	})
}

func (f *chainFixture) queryCount(query string) int {
	f.t.Helper()
	var count int
	require.NoError(f.t, f.server.Database.Pool.QueryRow(f.t.Context(), query).Scan(&count))
	return count
}

func (f *chainFixture) executeStatement(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.server.Database.Pool.Exec(f.t.Context(), statement, arguments...)
	require.NoError(f.t, err)
}

// listItems returns the recap's items that are not deleted, by position.
func (f *chainFixture) listItems(recapID string) ([]api.Highlight, []api.ActionItem) {
	f.t.Helper()
	page := f.PullAll()
	highlights := slices.DeleteFunc(page.Highlights, func(item api.Highlight) bool { return item.Deleted || item.RecapID != recapID })
	actionItems := slices.DeleteFunc(page.ActionItems, func(item api.ActionItem) bool { return item.Deleted || item.RecapID != recapID })
	slices.SortFunc(highlights, func(left, right api.Highlight) int { return cmp.Compare(left.Position, right.Position) })
	slices.SortFunc(actionItems, func(left, right api.ActionItem) int { return cmp.Compare(left.Position, right.Position) })
	return highlights, actionItems
}

func (f *chainFixture) listPrices(recapID string) []float64 {
	f.t.Helper()
	highlights, _ := f.listItems(recapID)
	var prices []float64
	for _, highlight := range highlights {
		if highlight.Kind == api.HighlightKindPrice {
			prices = append(prices, *highlight.Amount)
		}
	}
	return prices
}
