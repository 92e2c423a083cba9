package test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/dev/fake/smtpsink"
	"boothnote.app/server/test/apitest"
)

func assertBothPartsContain(t *testing.T, message smtpsink.Message, expectedTexts ...string) {
	t.Helper()
	for _, expected := range expectedTexts {
		assert.Contains(t, message.Text, expected)
		assert.Contains(t, message.HTML, expected)
	}
}

func TestEmailContainsBothTranscriptsOfBothRecaps(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	createReadyRecap(t, server, client, apitest.Object{"transcriptOriginal": "कीमत 28 डॉलर है।", "transcriptEnglish": "The price is 28 dollars."})
	createReadyRecap(t, server, client, apitest.Object{"language": "de", "transcriptOriginal": "Die Pumpe ist groß.", "transcriptEnglish": "The pump is large."})

	message := sendSummary(t, server, client)

	assertBothPartsContain(t, message, "कीमत 28 डॉलर है।", "The price is 28 dollars.", "Die Pumpe ist groß.", "The pump is large.")
}

func TestEmailHeadersNameTheEventDayAndBuyer(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	createReadyRecap(t, server, client, apitest.Object{"event": "广交会"})

	message := sendSummary(t, server, client)

	assert.Equal(t, "广交会, Thu 16 Apr: 1 recap", message.Subject)
	assert.Equal(t, client.Session.User.Email, message.ReplyTo)
}

func TestEmailUsesTheDayAndTimeWhereTheRecapWasRecorded(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	recapID := createReadyRecap(t, server, client, apitest.Object{"recordedAt": "2026-04-15T16:30:00-07:00", "dayKey": "2026-04-16", "utcOffsetMinutes": 480})
	addPrice(client, recapID, "Ceylon sapphire", 28)

	message := sendSummary(t, server, client)

	assertBothPartsContain(t, message, "Thursday, 16 April 2026", "07:30")
	assert.Contains(t, message.Attachments[0].Content, "2026-04-16,07:30,")
}

func TestEmailOmitsDeletedRecordsAndOtherDays(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	deletion := apitest.Object{"deleted": true}
	cardID := client.CreateCard(apitest.Object{"name": "Omitted contact"})
	recapID := createReadyRecap(t, server, client, apitest.Object{"vendorName": "Kandara Gems", "cardIds": []string{cardID}})
	client.Edit(apitest.Cards, cardID, deletion)
	client.Edit(apitest.Highlights, addPrice(client, recapID, "Omitted price", 28), deletion)
	client.Edit(apitest.ActionItems, addActionItem(client, recapID, "Omitted action"), deletion)
	client.Edit(apitest.Recaps, createReadyRecap(t, server, client, apitest.Object{"vendorName": "Omitted vendor"}), deletion)
	createReadyRecap(t, server, client, apitest.Object{"vendorName": "Omitted day", "dayKey": "2026-04-17", "recordedAt": "2026-04-17T07:30:00+08:00"})

	message := sendSummary(t, server, client)

	assertBothPartsContain(t, message, "Kandara Gems", "1 recap from")
	assert.NotContains(t, message.Text+message.HTML, "Omitted")
	assert.NotContains(t, message.Text, "Still processing")
	assert.Empty(t, message.Attachments)
}

func TestEmailShowsTheLinkedContact(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	cardID := client.CreateCard(apitest.Object{"name": "Mei Lin", "company": "Hanrui", "phone": "202 555 0142; 202 555 0177", "email": "mei@example.com"})
	createReadyRecap(t, server, client, apitest.Object{"cardIds": []string{cardID}})

	assertBothPartsContain(t, sendSummary(t, server, client), "Mei Lin, Hanrui", "202 555 0142", "202 555 0177", "mei@example.com")
}

func TestDayWithOnlyUnfinishedRecapsIsSent(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	client.CreateRecap(apitest.Object{"booth": "F-031"})

	message := sendSummary(t, server, client)

	assert.Equal(t, "Daily summary, Thu 16 Apr: 1 recap still processing", message.Subject)
	assertBothPartsContain(t, message, "Still processing:", "Booth F-031, recorded at 07:30")
}

func TestUserTextStaysTextInHeadersHTMLAndCSV(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	markup := `=1+1<script>x</script><img src="x">{{.Date}}`
	recapID := createReadyRecap(t, server, client, apitest.Object{
		"vendorName": markup, "booth": markup, "transcriptEnglish": markup, "transcriptOriginal": markup + "!",
		"event":   "Expo\r\nBcc: other@example.com =?utf-8?q?x?=",
		"cardIds": []string{client.CreateCard(apitest.Object{"name": markup, "phone": markup})},
	})
	addPrice(client, recapID, markup, 28)
	addActionItem(client, recapID, markup)

	message := sendSummary(t, server, client)

	assert.Equal(t, managerEmail, message.To)
	assert.Equal(t, "Expo Bcc: other@example.com = ?utf-8?q?x?=, Thu 16 Apr: 1 recap", message.Subject)
	assert.Contains(t, message.Text, markup)
	assert.NotContains(t, message.HTML, "<script")
	assert.Equal(t, 1, strings.Count(message.HTML, "<img"), "the logo is the only image")
	row := parseCSV(t, message.Attachments[0].Content)[0]
	assert.Equal(t, "'"+markup, row["Vendor"])
	assert.Equal(t, "'"+markup, row["Product"])
}

func TestAttachmentHasOneRowForEachPrice(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	recapID := createReadyRecap(t, server, client, apitest.Object{"vendorName": "瀚瑞机械"})
	addPrice(client, recapID, "Sapphire", 1234567.89)
	addPrice(client, recapID, "نيلم", 0.004)

	attachments := sendSummary(t, server, client).Attachments

	require.Len(t, attachments, 1)
	assert.Equal(t, "prices-2026-04-16.csv", attachments[0].FileName)
	var actual []string
	for _, row := range parseCSV(t, attachments[0].Content) {
		actual = append(actual, row["Vendor"]+" "+row["Product"]+" "+row["Price"])
	}
	assert.ElementsMatch(t, []string{"瀚瑞机械 Sapphire 1234567.89", "瀚瑞机械 نيلم 0.004"}, actual)
}
