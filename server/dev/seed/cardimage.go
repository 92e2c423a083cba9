package seed

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math"
	"strings"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/gofont/gosmallcaps"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
)

// Dimensions in pixels, for a card of 3.5 by 2 inches at 300 dpi.
const (
	cardWidth  = 1050
	cardHeight = 600
	margin     = 76
	logoRadius = 52
)

type textLine struct {
	text           string
	typeface       []byte
	size           float64
	color          color.Color
	x, baseline    int
	isRightAligned bool
}

// drawCard returns the card as a JPEG.
func drawCard(card demoCard) ([]byte, error) {
	canvas := image.NewRGBA(image.Rect(0, 0, cardWidth, cardHeight))
	fillRectangle(canvas, canvas.Bounds(), card.background)
	fillRectangle(canvas, image.Rect(margin, 418, cardWidth-margin, 421), card.accent)
	drawLogoPolygon(canvas, card.logoCornerCount, logoRadius, card.accent)
	drawLogoPolygon(canvas, card.logoCornerCount, logoRadius*0.68, card.background)
	drawLogoPolygon(canvas, card.logoCornerCount, logoRadius*0.4, card.accent)

	fields := card.fields
	for _, line := range []textLine{
		{fields.Company, gosmallcaps.TTF, 60, card.foreground, margin + 2*logoRadius + 28, margin + logoRadius + 20, false},
		{fields.Name, gobold.TTF, 62, card.foreground, margin, 322, false},
		{fields.Title, goregular.TTF, 34, card.accent, margin, 376, false},
		{strings.Join(fields.Phones, "  ·  "), goregular.TTF, 31, card.foreground, margin, 478, false},
		{fields.Email, goregular.TTF, 31, card.foreground, margin, 526, false},
		{fields.Website, goregular.TTF, 31, card.foreground, cardWidth - margin, 526, true},
	} {
		if err := drawText(canvas, line); err != nil {
			return nil, err
		}
	}
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: 90})
	return encoded.Bytes(), err
}

func fillRectangle(canvas draw.Image, bounds image.Rectangle, fill color.Color) {
	draw.Draw(canvas, bounds, image.NewUniform(fill), image.Point{}, draw.Src)
}

// drawLogoPolygon fills a regular polygon, with one corner at the top, around the logo's center.
func drawLogoPolygon(canvas draw.Image, cornerCount int, radius float64, fill color.Color) {
	polygon := vector.NewRasterizer(2*logoRadius, 2*logoRadius)
	polygon.MoveTo(logoRadius, float32(logoRadius-radius))
	for corner := 1; corner < cornerCount; corner++ {
		sine, cosine := math.Sincos(2 * math.Pi * float64(corner) / float64(cornerCount))
		polygon.LineTo(float32(logoRadius+radius*sine), float32(logoRadius-radius*cosine))
	}
	polygon.ClosePath()
	polygon.Draw(canvas, polygon.Bounds().Add(image.Pt(margin, margin)), image.NewUniform(fill), image.Point{})
}

func drawText(canvas draw.Image, line textLine) error {
	typeface, err := opentype.Parse(line.typeface)
	if err != nil {
		return err
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: line.size, DPI: 72})
	if err != nil {
		return err
	}
	drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(line.color), Face: face, Dot: fixed.P(line.x, line.baseline)}
	if line.isRightAligned {
		drawer.Dot.X -= drawer.MeasureString(line.text)
	}
	drawer.DrawString(line.text)
	return face.Close()
}
