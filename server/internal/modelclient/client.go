// Package modelclient implements the interfaces of package model with servers that the operator hosts,
// over the OpenAI-compatible protocol. The caller's context sets every timeout. No error contains a
// response body, because servers quote prompts and model output in theirs.
package modelclient

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/hashicorp/go-retryablehttp"

	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/model"
)

// The delays add up to over two minutes, which covers a server that restarts and loads its weights.
const (
	defaultMinRetryDelay = 250 * time.Millisecond
	maxRetryDelayFactor  = 40
	defaultMaxRetryCount = 18
	maxRetryAfter        = time.Minute
)

const maxResponseSize = 4 << 20

var transientStatuses = []int{
	http.StatusRequestTimeout, http.StatusTooManyRequests,
	http.StatusBadGateway, http.StatusServiceUnavailable, http.StatusGatewayTimeout,
}

var hintsByStatus = map[int]string{
	http.StatusUnauthorized: "check the API key",
	http.StatusForbidden:    "check the API key",
	http.StatusNotFound:     "check the base URL and the model name",
}

// client sends requests to one model server.
type client struct {
	server        config.ModelServer
	httpClient    *http.Client
	minRetryDelay time.Duration
	maxRetryCount int
}

type response struct {
	status      int
	contentType string
	body        []byte
}

func newClient(server config.ModelServer) *client {
	// A redirect would send the recording and the API key to an address that the operator did not set.
	refuseRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &client{
		server:        server,
		httpClient:    &http.Client{CheckRedirect: refuseRedirect},
		minRetryDelay: defaultMinRetryDelay,
		maxRetryCount: defaultMaxRetryCount,
	}
}

// DisableRetries makes the client report a server that is down at once. Call it before the first request.
func (c *client) DisableRetries() {
	c.maxRetryCount = 0
}

// post retries transient failures and returns the first other response, whatever its status.
func (c *client) post(ctx context.Context, path, contentType string, body []byte) (response, error) {
	request, err := retryablehttp.NewRequestWithContext(ctx, http.MethodPost, c.server.BaseURL, body)
	if err != nil || request.URL.Host == "" {
		return response{}, fmt.Errorf("%w: base URL is not of the form http://HOST:PORT/v1", model.ErrRefused)
	}
	request.URL.Path = cmp.Or(strings.TrimRight(request.URL.Path, "/"), "/v1") + path
	request.Header.Set("Content-Type", contentType)
	if c.server.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.server.APIKey)
	}
	// Reading in the handler makes a connection that drops mid-body a retried failure too.
	var responseBody []byte
	request.SetResponseHandler(func(httpResponse *http.Response) (err error) {
		responseBody, err = io.ReadAll(io.LimitReader(httpResponse.Body, maxResponseSize+1))
		return err
	})

	httpResponse, err := c.newRetryingClient().Do(request)
	if httpResponse != nil {
		defer httpResponse.Body.Close()
	}
	switch {
	case ctx.Err() != nil:
		return response{}, fmt.Errorf("POST %s: %w", path, ctx.Err())
	case err != nil:
		return response{}, fmt.Errorf("%w: %w", model.ErrUnavailable, err)
	case slices.Contains(transientStatuses, httpResponse.StatusCode):
		return response{}, fmt.Errorf("%w: status %d after %d retries", model.ErrUnavailable, httpResponse.StatusCode, c.maxRetryCount)
	case len(responseBody) > maxResponseSize:
		return response{}, fmt.Errorf("%w: response exceeds %d bytes", model.ErrInvalidOutput, maxResponseSize)
	}
	return response{status: httpResponse.StatusCode, contentType: httpResponse.Header.Get("Content-Type"), body: responseBody}, nil
}

// newRetryingClient returns a client for one request, since its policy counts that request's failures.
func (c *client) newRetryingClient() *retryablehttp.Client {
	internalErrorCount := 0
	return &retryablehttp.Client{
		HTTPClient:   c.httpClient,
		RetryWaitMin: c.minRetryDelay,
		RetryWaitMax: c.minRetryDelay * maxRetryDelayFactor,
		RetryMax:     c.maxRetryCount,
		Backoff:      computeRetryDelay,
		ErrorHandler: retryablehttp.PassthroughErrorHandler,
		CheckRetry: func(ctx context.Context, httpResponse *http.Response, err error) (bool, error) {
			if err != nil {
				return retryablehttp.DefaultRetryPolicy(ctx, httpResponse, err)
			}
			if httpResponse.StatusCode == http.StatusInternalServerError {
				// Model servers report many permanent faults with 500, so it gets a single retry.
				internalErrorCount++
				return internalErrorCount == 1, nil
			}
			return slices.Contains(transientStatuses, httpResponse.StatusCode), nil
		},
	}
}

// computeRetryDelay is exponential backoff, or the response's Retry-After, plus up to 25% of jitter.
func computeRetryDelay(minDelay, maxDelay time.Duration, attempt int, httpResponse *http.Response) time.Duration {
	delay := min(retryablehttp.DefaultBackoff(minDelay, maxDelay, attempt, httpResponse), maxRetryAfter)
	delay = max(delay, minDelay)
	return delay + rand.N(delay/4)
}

// isFailure reports an error status, or the error body that whisper.cpp sends with status 200.
func (r response) isFailure() bool {
	var envelope struct {
		Error  any `json:"error"`
		Detail any `json:"detail"`
	}
	hasError := json.Unmarshal(r.body, &envelope) == nil && (envelope.Error != nil || envelope.Detail != nil)
	return hasError || r.status != http.StatusOK
}

// containsText reports whether the body has text, in whichever of the servers' error formats.
func (r response) containsText(text string) bool {
	return strings.Contains(strings.ToLower(string(r.body)), text)
}

func (r response) newRefusalError() error {
	hint, ok := hintsByStatus[r.status]
	if !ok {
		hint = "see the model server's log"
	}
	return fmt.Errorf("%w: status %d; %s", model.ErrRefused, r.status, hint)
}
