package test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/samples"
	"boothnote.app/server/internal/validate"
	"boothnote.app/server/test/apitest"
)

type fixedCardReader struct {
	fields model.CardFields
	err    error
}

func (r fixedCardReader) ReadCard(context.Context, []byte) (model.CardFields, error) {
	return r.fields, r.err
}

func (r fixedCardReader) installReader(options *app.Options) { options.CardReader = r }

func (f *chainFixture) requestCardProcessing(cardID string) api.Card {
	f.t.Helper()
	return apitest.Decode[api.Card](f.Post("/cards/"+cardID+"/process", nil), http.StatusAccepted)
}

func (f *chainFixture) startCard(fields apitest.Object) string {
	f.t.Helper()
	cardID := f.CreateCard(fields)
	f.Upload(cardID+".jpg", samples.CardImage).RequireStatus(http.StatusOK)
	return f.requestCardProcessing(cardID).ID
}

// waitForCard waits until the card is no longer being read, and requires the expected status.
func (f *chainFixture) waitForCard(cardID string, expected api.CardStatus) api.Card {
	f.t.Helper()
	var card api.Card
	apitest.WaitUntil(f.t, "the card is ready or failed", func() bool {
		cards := f.PullAll().Cards
		card = cards[slices.IndexFunc(cards, func(card api.Card) bool { return card.ID == cardID })]
		return card.Status != api.CardStatusReading
	})
	require.Equal(f.t, expected, card.Status)
	return card
}

func listCardFields(card api.Card) []*string {
	return []*string{card.Name, card.Company, card.Title, card.Phone, card.Email, card.Website}
}

func TestReadCardHasItsFieldsAndBothVoiceNumbersAsPrinted(t *testing.T) {
	t.Parallel()
	chain := startChain(t)

	card := chain.waitForCard(chain.startCard(nil), api.CardStatusReady)

	expected := []*string{
		new("Ruwan Perera"), new("Neeltara Gems"), new("Export Manager"),
		new("+94 77 555 0177; +94 11 555 0142"), new("ruwan@neeltara.example"), new("neeltara.example"),
	}
	assert.Equal(t, expected, listCardFields(card))
}

func TestReadingKeepsCardFieldsTypedBeforeOrDuringIt(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.server.Models.SetModes(fake.Modes{CardReader: fake.ModeSlow})
	cardID := chain.startCard(apitest.Object{"name": "Ruwan P.", "title": "Boss"})

	chain.Edit(apitest.Cards, cardID, apitest.Object{"phone": "0177", "title": nil})
	chain.server.Models.SetModes(fake.Modes{CardReader: fake.ModeNormal})

	actual := listCardFields(chain.waitForCard(cardID, api.CardStatusReady))[:4]
	assert.Equal(t, []*string{new("Ruwan P."), new("Neeltara Gems"), nil, new("0177")}, actual)
}

func TestUnreadableCardFieldsAndAnInvalidEmailStayEmpty(t *testing.T) {
	t.Parallel()
	fields := model.CardFields{Name: " Mei\nChen\x00 ", Title: " ", Phones: []string{""}, Email: "mei@example"}
	chain := startChain(t, fixedCardReader{fields: fields}.installReader)

	card := chain.waitForCard(chain.startCard(nil), api.CardStatusReady)

	assert.Equal(t, []*string{new("Mei Chen"), nil, nil, nil, nil, nil}, listCardFields(card))
}

func TestOverlongCardOutputIsBoundedWithoutCuttingANumber(t *testing.T) {
	t.Parallel()
	longText := strings.Repeat("7", validate.MaxShortTextLength)
	fields := model.CardFields{Company: longText + longText, Phones: []string{"555 0142", "555 0142", longText}}
	chain := startChain(t, fixedCardReader{fields: fields}.installReader)

	card := chain.waitForCard(chain.startCard(nil), api.CardStatusReady)

	assert.Equal(t, []*string{&longText, new("555 0142")}, []*string{card.Company, card.Phone})
}

func TestRefusedCardFailsWithAMessageAndRetrySucceeds(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.server.Models.SetModes(fake.Modes{CardReader: fake.ModeRefuse})
	card := chain.waitForCard(chain.startCard(nil), api.CardStatusFailed)
	assert.Equal(t, new("model_refused"), card.ErrorCode)
	assert.Contains(t, *card.ErrorMessage, "type the details yourself")

	chain.server.Models.SetModes(fake.Modes{CardReader: fake.ModeNormal})
	chain.requestCardProcessing(card.ID)

	assert.Nil(t, chain.waitForCard(card.ID, api.CardStatusReady).ErrorCode)
}

func TestUndecodableCardImageFailsAsInvalidImage(t *testing.T) {
	t.Parallel()
	chain := startChain(t, fixedCardReader{err: model.ErrInvalidInput}.installReader)

	assert.Equal(t, new("invalid_image"), chain.waitForCard(chain.startCard(nil), api.CardStatusFailed).ErrorCode)
}

func TestRepeatedCardProcessRequestsReadItOnce(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	cardID := chain.startCard(nil)

	chain.requestCardProcessing(cardID)
	chain.waitForCard(cardID, api.CardStatusReady)
	chain.requestCardProcessing(cardID)

	assert.Equal(t, 1, chain.queryCount("SELECT count(*) FROM processing_runs"))
}

func TestCardDeletedWhileItIsReadStaysErased(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.server.Models.SetModes(fake.Modes{CardReader: fake.ModeSlow})
	cardID := chain.startCard(nil)

	chain.Edit(apitest.Cards, cardID, apitest.Object{"deleted": true})
	chain.server.Models.SetModes(fake.Modes{CardReader: fake.ModeNormal})
	chain.waitForRunsToFinish()

	assert.Equal(t, make([]*string, 6), listCardFields(chain.PullAll().Cards[0]))
}

func TestCardProcessRequestNeedsAnUploadedCardOfTheCaller(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	deletedID := chain.CreateCard(nil)
	chain.Edit(apitest.Cards, deletedID, apitest.Object{"deleted": true})
	foreignID := chain.server.SignUp().CreateCard(nil)

	chain.Post("/cards/"+chain.CreateCard(nil)+"/process", nil).RequireError(http.StatusConflict, apperror.MediaMissing)
	chain.Post("/cards/"+deletedID+"/process", nil).RequireError(http.StatusGone, apperror.RecordDeleted)
	chain.Post("/cards/"+foreignID+"/process", nil).RequireError(http.StatusNotFound, apperror.NotFound)
}
