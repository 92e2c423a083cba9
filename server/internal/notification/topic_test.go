package notification

import (
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func publish(t *testing.T, target *topic, userID string) {
	t.Helper()
	require.NoError(t, target.HandleNotification(t.Context(), &pgconn.Notification{Payload: userID}, nil))
}

func TestNotificationReachesOnlySubscribersOfItsUser(t *testing.T) {
	changes := newTopic()
	ownEvents, _ := changes.subscribe("owner")
	otherEvents, _ := changes.subscribe("other")

	publish(t, changes, "owner")

	assert.Len(t, ownEvents, 1)
	assert.Empty(t, otherEvents)
}

func TestSubscriberThatNeverReadsBlocksNoNotification(t *testing.T) {
	changes := newTopic()
	events, _ := changes.subscribe("owner")

	for range 1000 {
		publish(t, changes, "owner")
	}

	assert.Len(t, events, 1)
}

func TestLastUnsubscribeReleasesUserEntry(t *testing.T) {
	changes := newTopic()
	_, unsubscribe := changes.subscribe("owner")

	unsubscribe()

	assert.Empty(t, changes.signalsByUserID)
}
