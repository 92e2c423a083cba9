package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/test/apitest"
)

func TestPushCreatesRecapWithDefaults(t *testing.T) {
	_, client := startParallelTest(t)

	actual := pushRecapChange(client, apitest.Object{
		"id": "r1", "updatedAt": "2025-04-16T07:31:00.123+08:00", "recordedAt": "2025-04-15T23:30:00Z",
		"dayKey": "2025-04-16", "durationSec": 60, "language": "hi",
	})

	expected := api.RecapResult{ID: "r1", Outcome: api.PushOutcomeApplied, Record: &api.Recap{
		ID: "r1", DayKey: "2025-04-16", DurationSec: 60, Language: "hi", Status: api.RecapStatusQueued,
		RecordedAt:     time.Date(2025, 4, 15, 23, 30, 0, 0, time.UTC),
		UpdatedAt:      time.Date(2025, 4, 15, 23, 31, 0, 123_000_000, time.UTC),
		WaveformLevels: []int{}, CardIds: []string{},
	}}
	assert.Equal(t, expected, actual)
}

func TestPushKeepsFieldsThatChangeOmits(t *testing.T) {
	_, client := startParallelTest(t)
	id := client.CreateRecap(apitest.Object{"vendorName": "Gem Palace", "transcriptOriginal": "नीलम"})

	client.Edit(apitest.Recaps, id, apitest.Object{"booth": "3B"})

	actual := fetchStoredRecap(client, id)
	assert.Equal(t, []*string{new("Gem Palace"), new("नीलम"), new("3B")}, []*string{actual.VendorName, actual.TranscriptOriginal, actual.Booth})
}

func TestPushTrimsTextAndStoresBlankAsNull(t *testing.T) {
	_, client := startParallelTest(t)
	id := client.CreateRecap(apitest.Object{"vendorName": "A", "booth": "B", "event": "C"})

	client.Edit(apitest.Recaps, id, apitest.Object{"vendorName": "\u3000Gem Palace \n", "booth": "  ", "event": nil})

	actual := fetchStoredRecap(client, id)
	assert.Equal(t, []*string{new("Gem Palace"), nil, nil}, []*string{actual.VendorName, actual.Booth, actual.Event})
}

func TestPushIgnoresServerOwnedAndUnknownFields(t *testing.T) {
	_, client := startParallelTest(t)
	expected := fetchStoredRecap(client, client.CreateRecap(nil))

	client.Edit(apitest.Recaps, expected.ID, apitest.Object{
		"status": "ready", "errorMessage": "x", "audioRemoteKey": "other.aac", "transcriptEnglishEdited": true, "userId": 7, "color": "red",
	})

	actual := fetchStoredRecap(client, expected.ID)
	expected.UpdatedAt = actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestPushResolvesLanguageAlias(t *testing.T) {
	_, client := startParallelTest(t)

	actual := pushRecapChange(client, apitest.BuildRecap(apitest.Object{"language": "zh-tw"}))

	assert.Equal(t, "zh-Hant", actual.Record.Language)
}

func TestPushMarksOnlyChangedTranscriptAsEdited(t *testing.T) {
	server, client := startParallelTest(t)
	id := client.CreateRecap(nil)
	executeStatement(t, server, "UPDATE recaps SET transcript_original = 'नीलम', transcript_english = 'Sapphire'")

	client.Edit(apitest.Recaps, id, apitest.Object{"transcriptOriginal": "नीलम ", "transcriptEnglish": "Blue sapphire"})

	actual := fetchStoredRecap(client, id)
	assert.Equal(t, []bool{false, true}, []bool{actual.TranscriptOriginalEdited, actual.TranscriptEnglishEdited})
}

func TestOlderOrSimultaneousEditIsSuperseded(t *testing.T) {
	_, client := startParallelTest(t)
	editedAt := time.Now().Add(-time.Minute).Truncate(time.Millisecond)
	id := client.CreateRecap(apitest.Object{"booth": "newer", "updatedAt": editedAt})

	for _, updatedAt := range []time.Time{editedAt.Add(-time.Millisecond), editedAt} {
		actual := pushRecapChange(client, apitest.Object{"id": id, "updatedAt": updatedAt, "booth": "older"})

		assert.Equal(t, api.PushOutcomeSuperseded, actual.Outcome)
		assert.Equal(t, new("newer"), actual.Record.Booth)
	}
}

func TestOlderEditWithStoredValuesIsNotReportedAsSuperseded(t *testing.T) {
	_, client := startParallelTest(t)
	olderChange := apitest.BuildRecap(apitest.Object{"booth": "3B", "updatedAt": time.Now().Add(-time.Minute)})
	client.Edit(apitest.Recaps, client.Save(apitest.Recaps, olderChange), apitest.Object{"event": "Canton Fair"})

	assert.Equal(t, api.PushOutcomeApplied, pushRecapChange(client, olderChange).Outcome)
}

func TestRepeatedPushDoesNotUndoWorkerWrite(t *testing.T) {
	server, client := startParallelTest(t)
	// The time is in the future, so only the change's hash identifies the repetition.
	change := apitest.BuildRecap(apitest.Object{"vendorName": nil, "updatedAt": time.Now().Add(time.Hour)})
	client.Save(apitest.Recaps, change)
	executeStatement(t, server, "UPDATE recaps SET vendor_name = 'Gem Palace'")

	actual := pushRecapChange(client, change)

	assert.Equal(t, api.PushOutcomeApplied, actual.Outcome)
	assert.Equal(t, new("Gem Palace"), actual.Record.VendorName)
}

func TestPushThatWritesNothingLeavesCursorUnchanged(t *testing.T) {
	_, client := startParallelTest(t)
	change := apitest.BuildRecap(nil)
	client.Save(apitest.Recaps, change)
	expected := client.PullAll().Cursor

	client.Push(apitest.Object{apitest.Recaps: []any{change, apitest.BuildRecap(apitest.Object{"durationSec": 1})}})

	assert.Equal(t, expected, client.Pull(expected).Cursor)
}

func TestFutureEditTimeIsClamped(t *testing.T) {
	_, client := startParallelTest(t)

	actual := pushRecapChange(client, apitest.BuildRecap(apitest.Object{"updatedAt": time.Now().Add(time.Hour)}))

	assert.WithinDuration(t, time.Now(), actual.Record.UpdatedAt, apitest.Timeout)
}

func TestClampedEditsInOnePushApplyInOrder(t *testing.T) {
	_, client := startParallelTest(t)
	editedAt := time.Now().Add(time.Hour)
	first := apitest.BuildRecap(apitest.Object{"booth": "first", "updatedAt": editedAt})
	second := apitest.Object{"id": first["id"], "booth": "second", "updatedAt": editedAt.Add(time.Millisecond)}

	actual := client.Push(apitest.Object{apitest.Recaps: []any{first, second}}).Recaps[1]

	assert.Equal(t, new("second"), actual.Record.Booth)
}

func TestEditAfterClampedEditWinsWithCorrectedClock(t *testing.T) {
	_, client := startParallelTest(t)
	stored := pushRecapChange(client, apitest.BuildRecap(apitest.Object{"updatedAt": time.Now().Add(time.Hour)})).Record

	actual := pushRecapChange(client, apitest.Object{"id": stored.ID, "booth": "3B", "updatedAt": stored.UpdatedAt.Add(time.Millisecond)})

	assert.Equal(t, new("3B"), actual.Record.Booth)
}

func TestSettingsChangeReachesAnotherDevice(t *testing.T) {
	_, client := startParallelTest(t)
	cursor := client.PullAll().Cursor

	client.Push(apitest.Object{"settings": apitest.Object{
		"updatedAt": apitest.NextEditTime(), "preferredLanguage": "pt-BR", "defaultRecipient": " Boss@Example.com ", "currentEvent": "Canton Fair",
	}})

	actual := client.Pull(cursor).Settings
	require.NotNil(t, actual)
	expected := api.Settings{PreferredLanguage: "pt", DefaultRecipient: new("boss@example.com"), CurrentEvent: new("Canton Fair"), UpdatedAt: actual.UpdatedAt}
	assert.Equal(t, expected, *actual)
}

func TestOlderSettingsChangeIsSuperseded(t *testing.T) {
	_, client := startParallelTest(t)

	actual := client.Push(apitest.Object{"settings": apitest.Object{"updatedAt": time.Now().Add(-time.Hour), "currentEvent": "Old"}}).Settings

	assert.Equal(t, api.PushOutcomeSuperseded, actual.Outcome)
	assert.Nil(t, actual.Record.CurrentEvent)
}

func TestCardRemembersOnlyFieldsThatUserChanged(t *testing.T) {
	server, client := startParallelTest(t)

	id := client.CreateCard(apitest.Object{"name": "Mei Lin", "company": nil, "title": " "})

	actual, err := server.Database.GetCard(t.Context(), client.Session.User.ID, id)
	require.NoError(t, err)
	assert.Equal(t, []string{"name"}, actual.TypedFields)
}

func TestOmittedUTCOffsetIsThatOfRecordedAt(t *testing.T) {
	_, client := startParallelTest(t)
	change := apitest.BuildRecap(apitest.Object{"recordedAt": "2026-04-16T07:30:00+05:30"})
	delete(change, "utcOffsetMinutes")

	assert.Equal(t, 330, pushRecapChange(client, change).Record.UtcOffsetMinutes)
}

func TestRepeatedFutureChangeDoesNotUndoLaterEdit(t *testing.T) {
	_, client := startParallelTest(t)
	futureChange := apitest.BuildRecap(apitest.Object{"booth": "earlier", "updatedAt": time.Now().Add(time.Hour)})
	client.Edit(apitest.Recaps, client.Save(apitest.Recaps, futureChange), apitest.Object{"booth": "later"})

	actual := pushRecapChange(client, futureChange)

	assert.Equal(t, new("later"), actual.Record.Booth)
}
