package httpapi

import (
	"context"
	"errors"

	"boothnote.app/server/internal/api"
)

// CheckHealth handles GET /healthz.
func (h *Handlers) CheckHealth(ctx context.Context, _ api.CheckHealthRequestObject) (api.CheckHealthResponseObject, error) {
	if err := h.Database.Pool.Ping(ctx); err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return api.CheckHealth200JSONResponse{Status: "ok"}, nil
}

// CheckReachability handles HEAD /healthz.
func (h *Handlers) CheckReachability(context.Context, api.CheckReachabilityRequestObject) (api.CheckReachabilityResponseObject, error) {
	return api.CheckReachability204Response{}, nil
}
