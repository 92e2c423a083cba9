package test

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"boothnote.app/server/test/apitest"
)

// startParallelTest marks the test as parallel, starts its server and signs up one account.
func startParallelTest(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t)
	return server, server.SignUp()
}

// makeCardsUnreadable makes every query that returns cards fail until the test ends.
func makeCardsUnreadable(t *testing.T, server *apitest.Server) {
	t.Helper()
	executeStatement(t, server, "ALTER TABLE cards RENAME COLUMN website TO unreadable")
	t.Cleanup(func() {
		_, err := server.Database.Pool.Exec(context.Background(), "ALTER TABLE cards RENAME COLUMN unreadable TO website")
		require.NoError(t, err)
	})
}

// countConcurrentStatuses sends requestCount requests at once and counts each response status.
func countConcurrentStatuses(requestCount int, sendRequest func(index int) apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = sendRequest(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func executeStatement(t *testing.T, server *apitest.Server, statement string, arguments ...any) {
	t.Helper()
	_, err := server.Database.Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

func queryValue[T any](t *testing.T, server *apitest.Server, query string, arguments ...any) T {
	t.Helper()
	var value T
	require.NoError(t, server.Database.Pool.QueryRow(t.Context(), query, arguments...).Scan(&value))
	return value
}
