package test

import (
	"crypto/rand"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/dev/fake/smtpsink"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/test/apitest"
)

const managerEmail = "meera.shah@lumora.example"

func createReadyRecap(t *testing.T, server *apitest.Server, client *apitest.Client, fields apitest.Object) string {
	t.Helper()
	id := client.CreateRecap(fields)
	executeStatement(t, server, "UPDATE recaps SET status = 'ready' WHERE id = $1", id)
	return id
}

func addPrice(client *apitest.Client, recapID, product string, amount float64) string {
	return client.Save(apitest.Highlights, apitest.BuildChange(rand.Text(), apitest.Object{
		"recapId": recapID, "kind": "price", "text": product, "amount": amount, "currency": "USD", "unit": "carat",
	}))
}

func addActionItem(client *apitest.Client, recapID, text string) string {
	return client.Save(apitest.ActionItems, apitest.BuildChange(rand.Text(), apitest.Object{"recapId": recapID, "text": text}))
}

func startServerWithRecap(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.StartServer(t)
	client := server.SignUp()
	createReadyRecap(t, server, client, nil)
	return server, client
}

func postSummary(client *apitest.Client, fields apitest.Object) apitest.Response {
	request := apitest.Object{"id": rand.Text(), "dayKey": apitest.DayKey, "recipient": managerEmail}
	maps.Copy(request, fields)
	return client.Post("/summaries", request)
}

func waitForSummaryOutcome(t *testing.T, client *apitest.Client, accepted apitest.Response) api.SummaryEmail {
	t.Helper()
	summary := apitest.Decode[api.SummaryEmail](accepted, http.StatusAccepted)
	apitest.WaitUntil(t, "the summary is sent or failed", func() bool {
		summary = apitest.Decode[api.SummaryEmail](client.Get("/summaries/"+summary.ID), http.StatusOK)
		return summary.Status != api.SummaryStatusSending
	})
	return summary
}

// sendSummary sends the summary of apitest.DayKey and returns the email that the sink received.
func sendSummary(t *testing.T, server *apitest.Server, client *apitest.Client) smtpsink.Message {
	t.Helper()
	require.Equal(t, api.SummaryStatusSent, waitForSummaryOutcome(t, client, postSummary(client, nil)).Status)
	return server.SMTP.ListMessages()[0]
}

func TestSummaryGoesFromSendingToSentWithItsReadyRecaps(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUp()
	readyID := createReadyRecap(t, server, client, nil)
	client.CreateRecap(nil)

	accepted := postSummary(client, nil)
	actual := waitForSummaryOutcome(t, client, accepted)

	assert.Equal(t, api.SummaryStatusSending, apitest.Decode[api.SummaryEmail](accepted, http.StatusAccepted).Status)
	assert.Equal(t, api.SummaryStatusSent, actual.Status)
	assert.Equal(t, []string{readyID}, actual.RecapIds)
	assert.NotNil(t, actual.SentAt)
}

func TestRepeatedSummaryIDSendsOneEmail(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)

	actual := countConcurrentStatuses(15, func(int) apitest.Response { return postSummary(client, apitest.Object{"id": "same"}) })

	waitForCompletedJobs(t, server, "send_summary")
	assert.Equal(t, map[int]int{http.StatusAccepted: 15}, actual)
	assert.Len(t, server.SMTP.ListMessages(), 1)
}

func TestThirtyConcurrentRequestsSendExactlyTenSummaries(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)

	actual := countConcurrentStatuses(30, func(int) apitest.Response { return postSummary(client, nil) })

	waitForCompletedJobs(t, server, "send_summary")
	assert.Equal(t, map[int]int{http.StatusAccepted: 10, http.StatusTooManyRequests: 20}, actual)
	assert.Len(t, server.SMTP.ListMessages(), 10)
}

func TestSummaryLimitEndsWhenTheOldestSummaryIs24HoursOld(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)
	postSummary(client, apitest.Object{"id": "oldest"}).RequireStatus(http.StatusAccepted)
	for range 9 {
		postSummary(client, nil).RequireStatus(http.StatusAccepted)
	}
	waitForCompletedJobs(t, server, "send_summary")
	executeStatement(t, server, "UPDATE summaries SET created_at = now() - interval '20 hours' WHERE id = 'oldest'")

	failure := postSummary(client, nil).RequireError(http.StatusTooManyRequests, apperror.SummaryLimit)

	assert.WithinDuration(t, time.Now().Add(4*time.Hour), *failure.RetryAt, time.Minute)
	assert.Equal(t, "You can send 10 summaries in 24 hours. Try again in 4 hours.", failure.Message)
	executeStatement(t, server, "UPDATE summaries SET created_at = now() - interval '24 hours' WHERE id = 'oldest'")
	postSummary(client, nil).RequireStatus(http.StatusAccepted)
}

func TestSMTPRefusalsEndInFailedAndDoNotBlockARetry(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)
	server.SMTP.SetRefuse(true)
	for range 10 {
		actual := waitForSummaryOutcome(t, client, postSummary(client, nil))
		require.Equal(t, api.SummaryStatusFailed, actual.Status)
		require.Nil(t, actual.SentAt)
	}
	server.SMTP.SetRefuse(false)

	sendSummary(t, server, client)

	assert.Len(t, server.SMTP.ListMessages(), 1)
}

func TestSummaryAbandonedByACrashEndsInFailed(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)
	server.Stop()
	executeStatement(t, server, `
		INSERT INTO summaries (user_id, id, day_key, recipient, recap_ids, created_at, claimed_at)
		SELECT $1, id, $2, $3, '{}', now() - created_age, now() - claimed_age FROM (VALUES
			('claimed', interval '3 minutes', interval '3 minutes'),
			('unclaimed', interval '11 minutes', NULL),
			('in-progress', interval '11 minutes', interval '0')
		) AS summary (id, created_age, claimed_age)`,
		client.Session.User.ID, apitest.DayKey, managerEmail)

	restarted := apitest.StartServerOn(t, server.DatabaseURL, server.MediaDirectory)

	var actual []string
	apitest.WaitUntil(t, "a summary has failed", func() bool {
		actual = queryValue[[]string](t, restarted, "SELECT array_agg(id ORDER BY id) FROM summaries WHERE status = 'failed'")
		return len(actual) > 0
	})
	assert.Equal(t, []string{"claimed", "unclaimed"}, actual)
}

func TestRescuedJobDoesNotSendItsSummaryAgain(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)
	sendSummary(t, server, client)
	waitForCompletedJobs(t, server, "send_summary")

	executeStatement(t, server, "UPDATE summaries SET status = 'sending'")
	executeStatement(t, server, "UPDATE river_job SET state = 'available', finalized_at = NULL WHERE kind = 'send_summary'")

	waitForCompletedJobs(t, server, "send_summary")
	assert.Len(t, server.SMTP.ListMessages(), 1)
}

func TestSummaryRecipientIsNormalized(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)

	waitForSummaryOutcome(t, client, postSummary(client, apitest.Object{"recipient": "\u00a0Meera.Shah@Lumora.example \n"}))

	assert.Equal(t, managerEmail, server.SMTP.ListMessages()[0].To)
}

func TestInvalidSummaryRequestIsRejected(t *testing.T) {
	t.Parallel()
	_, client := startServerWithRecap(t)

	postSummary(client, apitest.Object{"recipient": "meera"}).RequireError(http.StatusBadRequest, apperror.InvalidRecipient)
	postSummary(client, apitest.Object{"recipient": managerEmail + "\r\nBcc: other@example.com"}).RequireError(http.StatusBadRequest, apperror.InvalidRecipient)
	postSummary(client, apitest.Object{"dayKey": "2026-02-30"}).RequireError(http.StatusBadRequest, apperror.InvalidRequest)
	postSummary(client, apitest.Object{"id": "a\x00"}).RequireError(http.StatusBadRequest, apperror.InvalidRequest)
	client.Get("/summaries/a%00").RequireError(http.StatusBadRequest, apperror.InvalidRequest)
}

func TestDayWithOnlyADeletedRecapCannotBeSent(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignUp()
	client.Edit(apitest.Recaps, client.CreateRecap(nil), apitest.Object{"deleted": true})

	postSummary(client, nil).RequireError(http.StatusConflict, apperror.NoRecaps)
}

func TestSummaryAndRecapsOfAnotherAccountAreInvisible(t *testing.T) {
	t.Parallel()
	server, client := startServerWithRecap(t)
	postSummary(client, apitest.Object{"id": "private"}).RequireStatus(http.StatusAccepted)
	otherClient := server.SignUp()

	otherClient.Get("/summaries/private").RequireError(http.StatusNotFound, apperror.NotFound)
	postSummary(otherClient, apitest.Object{"id": "private"}).RequireError(http.StatusConflict, apperror.NoRecaps)
}
