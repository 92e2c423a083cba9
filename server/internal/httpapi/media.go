package httpapi

import (
	"context"
	"net/http"
	"strings"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/media"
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

// refuseMediaPath answers a key that contains a slash, which the mux would redirect or not match.
func (h *Handlers) refuseMediaPath(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if key, isMedia := strings.CutPrefix(r.URL.EscapedPath(), "/media/"); isMedia && strings.Contains(key, "/") {
			h.writeError(w, r, media.ErrInvalidKey)
			return
		}
		next.ServeHTTP(w, r)
	})
}
