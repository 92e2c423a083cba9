package evaluation_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/evaluation"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/modelclient"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/test/modeltest"
)

func evaluateWithReplies(t *testing.T, recaps []samples.Recap, replies ...http.Handler) (evaluation.Report, string, error) {
	t.Helper()
	var progress strings.Builder
	extractor := modelclient.NewExtractor(modeltest.StartServer(t, replies...).Config)
	report, err := evaluation.Evaluate(t.Context(), extractor, runner.NewLimiter(1, time.Minute), recaps, &progress)
	return report, progress.String(), err
}

func TestTheExpectedExtractionsScorePerfectly(t *testing.T) {
	var replies []http.Handler
	for _, recap := range samples.LoadRecaps() {
		reply, err := json.Marshal(recap.Expected)
		require.NoError(t, err)
		replies = append(replies, modeltest.BuildChatResponse(t, string(reply)))
	}

	actual, _, err := evaluateWithReplies(t, samples.LoadRecaps(), replies...)

	require.NoError(t, err)
	assert.Equal(t, evaluation.Report{
		Price: evaluation.Score{CorrectCount: 34, ExtractedCount: 34, ExpectedCount: 34},
		MOQ:   evaluation.Score{CorrectCount: 21, ExtractedCount: 21, ExpectedCount: 21},
	}, actual)
}

func TestARepeatedOrMisclassifiedAmountIsIncorrect(t *testing.T) {
	reply := modeltest.BuildChatResponse(t, `{"actions":[],"highlights":[
		{"kind":"price","text":"a","amount":28},{"kind":"price","text":"b","amount":28},{"kind":"price","text":"c","amount":50}]}`)

	actual, progress, err := evaluateWithReplies(t, samples.LoadRecaps()[:1], reply)

	require.NoError(t, err)
	assert.Equal(t, evaluation.Report{
		Price: evaluation.Score{CorrectCount: 1, ExtractedCount: 3, ExpectedCount: 1},
		MOQ:   evaluation.Score{ExpectedCount: 1},
	}, actual)
	assert.Equal(t, "v01 price: expected [28], extracted [28 28 50] moq: expected [50], extracted []\n", progress)
}

func TestTheAmountsOfAnInvalidReplyAreMissed(t *testing.T) {
	actual, _, err := evaluateWithReplies(t, samples.LoadRecaps()[:1], modeltest.LoadResponse(t, "ollama-finish-length"))

	require.NoError(t, err)
	missed := evaluation.Score{ExpectedCount: 1}
	assert.Equal(t, evaluation.Report{Price: missed, MOQ: missed, InvalidReplyCount: 1}, actual)
}

func TestARefusalEndsTheEvaluation(t *testing.T) {
	_, _, err := evaluateWithReplies(t, samples.LoadRecaps(), modeltest.LoadResponse(t, "ollama-unknown-model"))

	assert.ErrorIs(t, err, model.ErrRefused)
}

func TestTheTableShowsPrecisionAndRecall(t *testing.T) {
	report := evaluation.Report{
		Price: evaluation.Score{CorrectCount: 1, ExtractedCount: 3, ExpectedCount: 2},
		MOQ:   evaluation.Score{ExpectedCount: 1},
	}
	var actual strings.Builder

	require.NoError(t, report.WriteTable(&actual))

	assert.Equal(t, `
Kind    Precision     Recall
Price   33.3% (1/3)   50.0% (1/2)
MOQ     n/a           0.0% (0/1)

Recaps without a valid reply: 0
`, actual.String())
}

func TestCheckModelsFailsEachModelThatAnswersWronglyWithStatus200(t *testing.T) {
	startServer := func(response modeltest.Response) config.ModelServer { return modeltest.StartServer(t, response).Config }
	models := evaluation.Models{
		Transcriber: modelclient.NewTranscriber(startServer(modeltest.LoadResponse(t, "whispercpp-error-200-m4a-without-convert"))),
		Translator:  modelclient.NewTranslator(startServer(modeltest.BuildChatResponse(t, "The pump is 1.250 euros, the valve 2.50."))),
		Extractor:   modelclient.NewExtractor(startServer(modeltest.LoadResponse(t, "ollama-json-schema-nullable"))),
		CardReader:  modelclient.NewCardReader(startServer(modeltest.LoadResponse(t, "ollama-image-jpeg"))),
	}
	settings := config.Processing{TranscriptionTimeout: time.Minute, ChatTimeout: time.Minute, VisionTimeout: time.Minute}
	var output strings.Builder

	err := evaluation.CheckModels(t.Context(), models, settings, &output)

	require.EqualError(t, err, "failed checks: speech, translation, extraction, vision")
	assert.Regexp(t, `needs --convert.*\n.*\[1.25 2.5\].*\n.*prices \[\].*\n.*accepts images\n$`, output.String())
}
