package httpapi

import (
	"context"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/summary"
)

// SendSummary handles POST /summaries.
func (h *Handlers) SendSummary(ctx context.Context, request api.SendSummaryRequestObject) (api.SendSummaryResponseObject, error) {
	row, err := h.Summaries.RequestSummary(ctx, getUserID(ctx), summary.Request{
		ID:        request.Body.ID,
		DayKey:    request.Body.DayKey,
		Recipient: request.Body.Recipient,
	})
	if err != nil {
		return nil, err
	}
	return api.SendSummary202JSONResponse(api.NewSummary(row)), nil
}

// GetSummary handles GET /summaries/{id}.
func (h *Handlers) GetSummary(ctx context.Context, request api.GetSummaryRequestObject) (api.GetSummaryResponseObject, error) {
	row, err := h.Summaries.GetSummary(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSummary200JSONResponse(api.NewSummary(row)), nil
}
