package media

import (
	"bytes"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format for image.DecodeConfig.
	_ "image/png"  // Registers the format for image.DecodeConfig.
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"boothnote.app/server/internal/apperror"
	"boothnote.app/server/internal/validate"
)

const maxImageMegapixels = 40

// ErrInvalidKey reports a malformed media key.
var ErrInvalidKey = validate.Errorf("key must be a record ID followed by .aac, .m4a, .mp4, .jpg, .jpeg or .png.")

// Kind tells a recap's audio from a card's image.
type Kind string

// The kinds of stored file.
const (
	KindAudio Kind = "audio"
	KindImage Kind = "image"
)

type format struct {
	kind        Kind
	name        string
	contentType string
	// detectedTypes are the names that mimetype gives to files of this format.
	detectedTypes []string
}

var (
	mp4Format  = format{KindAudio, "MP4 audio", "audio/mp4", []string{"audio/mp4", "audio/x-m4a", "video/mp4"}}
	jpegFormat = format{KindImage, "a JPEG image", "image/jpeg", []string{"image/jpeg"}}
)

var formatByExtension = map[string]format{
	"aac":  {KindAudio, "AAC audio", "audio/aac", []string{"audio/aac"}},
	"m4a":  mp4Format,
	"mp4":  mp4Format,
	"jpg":  jpegFormat,
	"jpeg": jpegFormat,
	"png":  {KindImage, "a PNG image", "image/png", []string{"image/png"}},
}

func parseKey(key string) (recordID string, keyFormat format, err error) {
	recordID, extension, _ := strings.Cut(key, ".")
	keyFormat, isKnown := formatByExtension[extension]
	if !isKnown || validate.ID("key", recordID) != nil {
		return "", format{}, ErrInvalidKey
	}
	return recordID, keyFormat, nil
}

func (f format) checkContent(content []byte) error {
	errUnsupported := apperror.New(apperror.UnsupportedMedia, fmt.Sprintf("The file is not %s.", f.name))
	if !slices.ContainsFunc(f.detectedTypes, mimetype.Detect(content).Is) {
		return errUnsupported
	}
	if f.kind == KindAudio {
		return nil
	}
	size, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return errUnsupported
	}
	if int64(size.Width)*int64(size.Height) > maxImageMegapixels*1_000_000 {
		return apperror.New(apperror.ImageTooLarge, fmt.Sprintf("The image is larger than %d megapixels.", maxImageMegapixels))
	}
	return nil
}
