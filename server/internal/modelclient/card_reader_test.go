package modelclient_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/modelclient"
	"boothnote.app/server/test/modeltest"
)

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// encodeOrientedJPEG returns a black 64x32 JPEG with a white 16x16 square at corner.
func encodeOrientedJPEG(t *testing.T, orientation byte, corner image.Point) []byte {
	t.Helper()
	pixels := image.NewRGBA(image.Rect(0, 0, 64, 32))
	draw.Draw(pixels, image.Rectangle{Min: corner, Max: corner.Add(image.Pt(16, 16))}, image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	const exifPrefix = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"
	return slices.Concat(encoded.Bytes()[:2], []byte(exifPrefix), []byte{orientation, 0, 0, 0, 0, 0, 0}, encoded.Bytes()[2:])
}

func readCardWithServer(t *testing.T, server *modeltest.Server, photo []byte) (model.CardFields, error) {
	t.Helper()
	reader := modelclient.NewCardReader(server.Config)
	reader.SetMinRetryDelay(10 * time.Microsecond)
	return reader.ReadCard(t.Context(), photo)
}

func captureSentImage(t *testing.T, photo []byte) image.Image {
	t.Helper()
	server := modeltest.StartServer(t, modeltest.LoadResponse(t, "ollama-image-jpeg"))
	_, err := readCardWithServer(t, server, photo)
	require.NoError(t, err)
	encoded := regexp.MustCompile(`data:image/jpeg;base64,([^"]+)`).FindStringSubmatch(readRequestBody(t, server))[1]
	content, err := base64.StdEncoding.DecodeString(encoded)
	require.NoError(t, err)
	sent, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return sent
}

func getBrightness(pixels image.Image, x, y int) int {
	return int(color.GrayModel.Convert(pixels.At(x, y)).(color.Gray).Y)
}

func TestTheImageIsSentUprightForEveryEXIFOrientation(t *testing.T) {
	// Each stored corner is the one that its orientation displays at the top left.
	for orientation, corner := range map[byte]image.Point{
		1: {0, 0}, 2: {48, 0}, 3: {48, 16}, 4: {0, 16}, 5: {0, 0}, 6: {0, 16}, 7: {48, 16}, 8: {48, 0},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			expectedSize := image.Pt(64, 32)
			if orientation >= 5 {
				expectedSize = image.Pt(32, 64)
			}

			actual := captureSentImage(t, encodeOrientedJPEG(t, orientation, corner))

			assert.Equal(t, expectedSize, actual.Bounds().Size())
			assert.Greater(t, getBrightness(actual, 8, 8), 200)
		})
	}
}

func TestALargeImageIsDownscaled(t *testing.T) {
	assert.Equal(t, image.Pt(1280, 10), captureSentImage(t, encodePNG(t, 2560, 20)).Bounds().Size())
}

func TestTransparencyIsSentAsWhite(t *testing.T) {
	assert.Greater(t, getBrightness(captureSentImage(t, encodePNG(t, 8, 8)), 4, 4), 200)
}

func TestAnUnusableImageIsInvalidInputWithoutARequest(t *testing.T) {
	photo := encodeOrientedJPEG(t, 1, image.Point{})
	oversized := slices.Clone(photo)
	dimensions := oversized[bytes.Index(oversized, []byte("\xff\xc0"))+5:]
	binary.BigEndian.PutUint32(dimensions, 9000<<16|9000)
	for name, content := range map[string][]byte{"text": []byte("text"), "truncated": photo[:len(photo)-40], "oversized": oversized} {
		server := modeltest.StartServer(t, modeltest.LoadResponse(t, "ollama-image-jpeg"))

		_, err := readCardWithServer(t, server, content)

		require.ErrorIs(t, err, model.ErrInvalidInput, name)
		assert.Empty(t, server.GetRequests(), name)
	}
}

func TestARecordedCardReplyIsClassified(t *testing.T) {
	for name, expected := range map[string]error{
		"llamacpp-image-jpeg":            nil,
		"ollama-reasoning-json-schema":   nil,
		"llamacpp-image-text-only-model": model.ErrRefused,
		"ollama-image-text-only-model":   model.ErrInvalidOutput,
	} {
		actual, err := readCardWithServer(t, modeltest.StartServer(t, modeltest.LoadResponse(t, name)), encodePNG(t, 8, 8))

		require.ErrorIs(t, err, expected, name)
		assert.Zero(t, actual, name)
	}
}

func TestAnUnreadableFieldIsEmpty(t *testing.T) {
	server := modeltest.StartServer(t, modeltest.BuildChatResponse(t,
		`{"name":" Mei\nLin","company":"Lumora","title":null,"fax":null,"phone":"","email":"mei@example.com","website":null}`))

	actual, err := readCardWithServer(t, server, encodePNG(t, 8, 8))

	require.NoError(t, err)
	assert.Equal(t, model.CardFields{Name: "Mei Lin", Company: "Lumora", Email: "mei@example.com"}, actual)
}

func TestVoiceNumbersAreKeptAsPrintedWithoutTheFax(t *testing.T) {
	for _, testCase := range []struct {
		phone, fax string
		expected   []string
	}{
		{"Tel +1 202 555 0142; Mobile +1 202 555 0177", "+1 202 555 0199", []string{"+1 202 555 0142", "+1 202 555 0177"}},
		{"Fax +1 202 555 0199, Tel +1 202 555 0142", "", []string{"+1 202 555 0142"}},
		{"202 555 0199; 202 555 0142", "202-555-0199", []string{"202 555 0142"}},
		{"传真：020-5550199\n电话：020-5550142", "", []string{"020-5550142"}},
		{"F: 555 0199; 555 0188 (fax)", "", nil},
		{"Tel/Fax: (202) 555-0142", "(202) 555-0142", []string{"(202) 555-0142"}},
		{"Tel 202 555 0142", "202 555 0142", []string{"202 555 0142"}},
		{"+49 (0)30 555 0142/43, ext. 12", "", []string{"+49 (0)30 555 0142/43, ext. 12"}},
		{"M +1 202 555 0177 / +1 202 555 0142; WhatsApp +1 202 555 0177", "", []string{"+1 202 555 0177", "+1 202 555 0142"}},
	} {
		reply := fmt.Sprintf(`{"phone":%q,"fax":%q}`, testCase.phone, testCase.fax)

		actual, err := readCardWithServer(t, modeltest.StartServer(t, modeltest.BuildChatResponse(t, reply)), encodePNG(t, 8, 8))

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual.Phones, testCase.phone)
	}
}
