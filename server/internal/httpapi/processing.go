package httpapi

import (
	"context"

	"boothnote.app/server/internal/api"
)

// GetRecap handles GET /recaps/{id}.
func (h *Handlers) GetRecap(ctx context.Context, request api.GetRecapRequestObject) (api.GetRecapResponseObject, error) {
	recap, err := h.Recaps.GetRecap(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetRecap200JSONResponse(api.NewRecap(recap)), nil
}

// ProcessRecap handles POST /recaps/{id}/process.
func (h *Handlers) ProcessRecap(ctx context.Context, request api.ProcessRecapRequestObject) (api.ProcessRecapResponseObject, error) {
	recap, err := h.Recaps.RequestProcessing(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ProcessRecap202JSONResponse(api.NewRecap(recap)), nil
}

// ProcessCard handles POST /cards/{id}/process.
func (h *Handlers) ProcessCard(ctx context.Context, request api.ProcessCardRequestObject) (api.ProcessCardResponseObject, error) {
	card, err := h.Cards.RequestProcessing(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ProcessCard202JSONResponse(api.NewCard(card)), nil
}
