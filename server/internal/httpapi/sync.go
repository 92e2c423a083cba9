package httpapi

import (
	"context"

	"boothnote.app/server/internal/api"
)

// PullChanges handles GET /sync.
func (h *Handlers) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	var cursor string
	if request.Params.Since != nil {
		cursor = *request.Params.Since
	}
	page, err := h.Changes.Pull(ctx, getUserID(ctx), cursor)
	return api.PullChanges200JSONResponse(page), err
}

// PushChanges handles POST /sync.
func (h *Handlers) PushChanges(ctx context.Context, request api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	response, err := h.Changes.Push(ctx, getUserID(ctx), *request.Body)
	return api.PushChanges200JSONResponse(response), err
}
