package modelclient

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	_ "image/png" // Registers the format for image.DecodeConfig.

	"github.com/kovidgoyal/imaging"

	"boothnote.app/server/internal/model"
)

const (
	maxPixelCount = 40_000_000
	// maxImageSide keeps the smallest print on a card about 25 pixels high.
	maxImageSide = 1280
	jpegQuality  = 90
)

// prepareImage returns an upright, downscaled JPEG without metadata. llama.cpp and Ollama ignore the
// EXIF orientation, and the metadata may hold the photo's location.
func prepareImage(original []byte) ([]byte, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(original))
	if err != nil {
		return nil, fmt.Errorf("%w: image header: %w", model.ErrInvalidInput, err)
	}
	if header.Width*header.Height > maxPixelCount {
		return nil, fmt.Errorf("%w: image of %dx%d exceeds %d pixels", model.ErrInvalidInput, header.Width, header.Height, maxPixelCount)
	}
	// Without GO_IMAGE the library falls back to running ImageMagick on the upload.
	upright, err := imaging.Decode(bytes.NewReader(original), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, fmt.Errorf("%w: image data: %w", model.ErrInvalidInput, err)
	}
	downscaled := imaging.Fit(upright, maxImageSide, maxImageSide, imaging.CatmullRom)
	var encoded bytes.Buffer
	// JPEG has no transparency, and dark print on a transparent card would otherwise be black on black.
	if err := jpeg.Encode(&encoded, imaging.PasteOntoBackground(downscaled, color.White), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
