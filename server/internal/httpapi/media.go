package httpapi

import (
	"context"

	"boothnote.app/server/internal/api"
)

// UploadMedia handles PUT /media/{key}.
func (h *Handlers) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	size, err := h.Media.Upload(ctx, getUserID(ctx), request.Key, request.Body)
	return api.UploadMedia200JSONResponse{Size: size}, err
}

// DownloadMedia handles GET /media/{key}.
func (h *Handlers) DownloadMedia(ctx context.Context, request api.DownloadMediaRequestObject) (api.DownloadMediaResponseObject, error) {
	file, err := h.Media.Open(ctx, getUserID(ctx), request.Key)
	return api.DownloadMedia200AsteriskResponse{Body: file.Content, ContentType: file.ContentType, ContentLength: file.Size}, err
}
