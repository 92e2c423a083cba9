package modelclient

import "time"

// SetMinRetryDelay shortens the backoff, whose default outlasts a test.
func (c *client) SetMinRetryDelay(delay time.Duration) {
	c.minRetryDelay = delay
}
