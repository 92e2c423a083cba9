package httpapi

import (
	"context"
	"net/http"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/export"
)

// exportResponse writes the response itself, so that the archive is streamed.
type exportResponse func(http.ResponseWriter)

func (writeResponse exportResponse) VisitExportDataResponse(w http.ResponseWriter) error {
	writeResponse(w)
	return nil
}

// ExportData handles GET /export.
func (h *Handlers) ExportData(ctx context.Context, _ api.ExportDataRequestObject) (api.ExportDataResponseObject, error) {
	return exportResponse(func(w http.ResponseWriter) {
		w.Header().Set("Content-Type", "application/zip")
		w.Header().Set("Content-Disposition", `attachment; filename="boothnote-export.zip"`)
		if err := export.WriteArchive(ctx, w, h.Database, getUserID(ctx)); err != nil {
			h.Logger.WarnContext(ctx, "export interrupted", "error", err)
			// Status 200 may have been sent. Only a broken connection keeps the client from taking a
			// partial archive for a complete one.
			panic(http.ErrAbortHandler)
		}
	}), nil
}
