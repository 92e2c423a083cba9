package test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"encoding/json"
	"io"
	"io/fs"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/test/apitest"
)

type exportedRecords struct {
	User   api.User
	Recaps []struct {
		api.Recap
		Highlights  []api.Highlight
		ActionItems []api.ActionItem
	}
	Cards     []api.Card
	Summaries []api.SummaryEmail
}

// downloadExport returns the content of each file in the archive by its name.
func downloadExport(t *testing.T, client *apitest.Client) map[string]string {
	t.Helper()
	response := client.Get("/export")
	response.RequireStatus(http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	contentByName := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		contentByName[file.Name] = string(content)
	}
	return contentByName
}

// parseCSV requires a byte order mark and returns each row by its column names.
func parseCSV(t *testing.T, content string) []map[string]string {
	t.Helper()
	content, hasByteOrderMark := strings.CutPrefix(content, "\uFEFF")
	require.True(t, hasByteOrderMark, "CSV file starts with a byte order mark")
	records, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	require.NoError(t, err)
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, column := range records[0] {
			row[column] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func parseExportedRecords(t *testing.T, files map[string]string) exportedRecords {
	t.Helper()
	var records exportedRecords
	require.NoError(t, json.Unmarshal([]byte(files["records.json"]), &records))
	return records
}

func TestExportListsEachRecapWithItsItemsAsCSV(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	recapID := createReadyRecap(t, server, client, apitest.Object{
		"vendorName": "@Kandara", "event": "Meridian Expo", "booth": "B-214",
		"transcriptOriginal": "नीलम, \"ओवल\"\nदूसरी पंक्ति", "transcriptEnglish": "Sapphire",
		"cardIds": []string{client.CreateCard(apitest.Object{"name": "Nimali Perera"})},
	})
	addPrice(client, recapID, "Ceylon sapphire", 28)
	addActionItem(client, recapID, "Collect the samples")

	files := downloadExport(t, client)

	expected := []map[string]string{{
		"Date": "2026-04-16", "Time": "07:30", "Event": "Meridian Expo", "Vendor": "'@Kandara", "Booth": "B-214",
		"Products": "", "Prices": "Ceylon sapphire: $28 / carat", "MOQ": "", "Notes": "",
		"Action items": "[ ] Collect the samples", "Contact": "Nimali Perera",
		"English transcript": "Sapphire", "Original transcript": "नीलम, \"ओवल\"\nदूसरी पंक्ति",
		"Language": "Hindi", "Seconds": "60", "Status": "ready",
	}}
	assert.Equal(t, expected, parseCSV(t, files["recaps.csv"]))
	assert.Equal(t, "28", parseCSV(t, files["prices.csv"])[0]["Price"])
}

func TestExportedJSONEqualsTheSyncedRecords(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	recapID := createReadyRecap(t, server, client, nil)
	addPrice(client, recapID, "Ceylon sapphire", 28)
	addActionItem(client, recapID, "Collect the samples")
	client.CreateRecap(apitest.Object{"dayKey": "2026-04-17", "recordedAt": "2026-04-17T07:30:00+08:00"})
	client.CreateCard(apitest.Object{"name": "Mei Lin"})
	summary := waitForSummaryOutcome(t, client, postSummary(client, nil))
	expected := client.PullAll()

	actual := parseExportedRecords(t, downloadExport(t, client))

	require.Len(t, actual.Recaps, 2)
	assert.Equal(t, client.Session.User, actual.User)
	assert.ElementsMatch(t, expected.Recaps, []api.Recap{actual.Recaps[0].Recap, actual.Recaps[1].Recap})
	assert.Equal(t, expected.Highlights, actual.Recaps[0].Highlights)
	assert.Equal(t, expected.ActionItems, actual.Recaps[0].ActionItems)
	assert.Equal(t, expected.Cards, actual.Cards)
	assert.Equal(t, []api.SummaryEmail{summary}, actual.Summaries)
}

func TestExportOmitsDeletedRecordsAndOtherAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client, otherClient := server.SignUp(), server.SignUp()
	addPrice(otherClient, otherClient.CreateRecap(nil), "Ceylon sapphire", 28)
	otherClient.CreateCard(apitest.Object{"name": "Mei Lin"})
	client.Edit(apitest.Recaps, client.CreateRecap(nil), apitest.Object{"deleted": true})
	client.Edit(apitest.Cards, client.CreateCard(apitest.Object{"name": "Mei Lin"}), apitest.Object{"deleted": true})

	files := downloadExport(t, client)

	records := parseExportedRecords(t, files)
	assert.Empty(t, records.Recaps)
	assert.Empty(t, records.Cards)
	assert.Empty(t, parseCSV(t, files["recaps.csv"]))
	assert.Empty(t, parseCSV(t, files["prices.csv"]))
	assert.Empty(t, files["cards.vcf"])
}

func TestExportIncludesCardsBeyondTheFirstPage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	executeStatement(t, server, `
		INSERT INTO cards (user_id, id, name, created_at, updated_at, changed_at)
		SELECT $1, index::text, 'Contact', now(), now(), now() FROM generate_series(1, 501) AS index`,
		client.Session.User.ID)

	files := downloadExport(t, client)

	assert.Equal(t, 501, strings.Count(files["cards.vcf"], "BEGIN:VCARD"))
	assert.Len(t, parseExportedRecords(t, files).Cards, 501)
}

func TestFailedExportBreaksTheDownload(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	makeCardsUnreadable(t, server)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+client.Session.AccessToken)

	response, err := http.DefaultClient.Do(request)
	if err == nil {
		defer response.Body.Close()
		_, err = io.ReadAll(response.Body)
	}

	assert.Error(t, err)
}
