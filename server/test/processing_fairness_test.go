package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRecapOfAnotherAccountIsFetchedBeforeABacklog(t *testing.T) {
	t.Parallel()
	chain := startChain(t)
	chain.insertPastRuns(300, 0)
	chain.executeStatement("UPDATE processing_runs SET finished = false")
	chain.startRecap(nil)

	chain.Client = chain.server.SignUp()
	chain.startRecap(nil)

	const priorityQuery = "SELECT priority FROM river_job WHERE kind = 'process_record' ORDER BY id"
	assert.Less(t, chain.queryCount(priorityQuery+" DESC"), chain.queryCount(priorityQuery))
}
