package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"boothnote.app/server/internal/api"
)

const pollInterval = 10 * time.Millisecond

type object = map[string]any

// client makes the API calls of the app's upload queue.
type client struct {
	baseURL     string
	accessToken string
}

// send encodes body as JSON unless it is a []byte, and decodes the response into result.
func (c *client) send(ctx context.Context, method, path string, body, result any) error {
	content, isBinary := body.([]byte)
	if !isBinary && body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(content))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	reply, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusBadRequest {
		return fmt.Errorf("%s %s returned %d: %s", method, path, response.StatusCode, reply)
	}
	return json.Unmarshal(reply, result)
}

// createRecord pushes a recap or card, uploads its media, and waits until it is processed.
func (c *client) createRecord(ctx context.Context, collection string, record object, extension string, content []byte) error {
	if err := c.send(ctx, http.MethodPost, "/sync", object{collection: []object{record}}, &api.PushResponse{}); err != nil {
		return err
	}
	if err := c.send(ctx, http.MethodPut, fmt.Sprintf("/media/%s.%s", record["id"], extension), content, &api.StoredMedia{}); err != nil {
		return err
	}
	for {
		// The request has no effect once processing has started, and returns the status.
		var processed struct{ Status string }
		if err := c.send(ctx, http.MethodPost, fmt.Sprintf("/%s/%s/process", collection, record["id"]), nil, &processed); err != nil {
			return err
		}
		if processed.Status == string(api.RecapStatusReady) {
			return nil
		}
		time.Sleep(pollInterval)
	}
}
