package notification

import (
	"context"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// signal holds at most one pending event. Later ones merge into it, so a slow subscriber delays
// nobody and needs no buffer.
type signal chan struct{}

func (s signal) raise() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// topic distributes the notifications of one channel, whose payload is a user ID.
type topic struct {
	mutex           sync.Mutex
	signalsByUserID map[string]map[signal]struct{}
}

func newTopic() *topic {
	return &topic{signalsByUserID: map[string]map[signal]struct{}{}}
}

func (t *topic) subscribe(userID string) (events signal, unsubscribe func()) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	events = make(signal, 1)
	if t.signalsByUserID[userID] == nil {
		t.signalsByUserID[userID] = map[signal]struct{}{}
	}
	t.signalsByUserID[userID][events] = struct{}{}
	return events, func() {
		t.mutex.Lock()
		defer t.mutex.Unlock()
		delete(t.signalsByUserID[userID], events)
		if len(t.signalsByUserID[userID]) == 0 {
			delete(t.signalsByUserID, userID)
		}
	}
}

// HandleNotification implements pgxlisten.Handler.
func (t *topic) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for events := range t.signalsByUserID[notification.Payload] {
		events.raise()
	}
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. Notifications sent while the listener was
// disconnected are lost, so every subscriber is signaled after each connect.
func (t *topic) HandleBacklog(context.Context, string, *pgx.Conn) error {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for _, signals := range t.signalsByUserID {
		for events := range signals {
			events.raise()
		}
	}
	return nil
}
