package apitest

import (
	"crypto/rand"
	"maps"
	"net/http"
	"net/url"
	"sync"
	"time"

	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/api"
)

// Collection names in a push request.
const (
	Recaps      = "recaps"
	Highlights  = "highlights"
	ActionItems = "actionItems"
	Cards       = "cards"
)

// DayKey is the day of a recap built by BuildRecap.
const DayKey = "2026-04-16"

var editClock struct {
	sync.Mutex
	last time.Time
}

// NextEditTime returns the current time as the app computes it: later than every previous result.
func NextEditTime() time.Time {
	editClock.Lock()
	defer editClock.Unlock()
	editClock.last = time.UnixMilli(max(time.Now().UnixMilli()+1, editClock.last.UnixMilli()+1)).UTC()
	return editClock.last
}

// BuildChange returns a change to the record id that sets fields and is newer than every other.
func BuildChange(id string, fields Object) Object {
	change := Object{"id": id, "updatedAt": NextEditTime()}
	maps.Copy(change, fields)
	return change
}

// BuildRecap returns the change that creates a Hindi recap, with fields set on top.
func BuildRecap(fields Object) Object {
	change := BuildChange(rand.Text(), Object{
		"recordedAt":       "2026-04-16T07:30:00+08:00",
		"dayKey":           DayKey,
		"utcOffsetMinutes": 480,
		"durationSec":      60,
		"language":         "hi",
	})
	maps.Copy(change, fields)
	return change
}

// Push sends one push request and returns its results.
func (c *Client) Push(request Object) api.PushResponse {
	c.t.Helper()
	return Decode[api.PushResponse](c.Post("/sync", request), http.StatusOK)
}

// Save pushes one change to a collection, requires that it is applied, and returns the record's ID.
func (c *Client) Save(collection string, change Object) string {
	c.t.Helper()
	response := c.Post("/sync", Object{collection: []Object{change}})
	results := Decode[map[string]any](response, http.StatusOK)[collection].([]any)
	require.Equal(c.t, string(api.PushOutcomeApplied), results[0].(Object)["outcome"], "response body: %s", response.Body)
	return change["id"].(string)
}

// Edit saves a change of fields to the record id.
func (c *Client) Edit(collection, id string, fields Object) {
	c.t.Helper()
	c.Save(collection, BuildChange(id, fields))
}

// CreateRecap saves BuildRecap(fields) and returns its ID.
func (c *Client) CreateRecap(fields Object) string {
	c.t.Helper()
	return c.Save(Recaps, BuildRecap(fields))
}

// CreateCard saves a new card and returns its ID.
func (c *Client) CreateCard(fields Object) string {
	c.t.Helper()
	return c.Save(Cards, BuildChange(rand.Text(), fields))
}

// Upload sends a media file.
func (c *Client) Upload(key string, content []byte) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, "/media/"+key, content)
}

// Pull returns one page. An empty cursor starts from the beginning.
func (c *Client) Pull(cursor string) api.ChangePage {
	c.t.Helper()
	return Decode[api.ChangePage](c.Get("/sync?since="+url.QueryEscape(cursor)), http.StatusOK)
}

// PullAll returns every record of the account, tombstones included, as one page.
func (c *Client) PullAll() api.ChangePage {
	c.t.Helper()
	all := c.Pull("")
	for all.HasMore {
		page := c.Pull(all.Cursor)
		all.Recaps = append(all.Recaps, page.Recaps...)
		all.Highlights = append(all.Highlights, page.Highlights...)
		all.ActionItems = append(all.ActionItems, page.ActionItems...)
		all.Cards = append(all.Cards, page.Cards...)
		if page.Settings != nil {
			all.Settings = page.Settings
		}
		all.Cursor, all.HasMore = page.Cursor, page.HasMore
	}
	return all
}
