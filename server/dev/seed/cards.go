package seed

import (
	"context"
	"image/color"
	"strings"
	"time"

	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/samples"
)

// demoCard is a fictional business card and the look of its image.
type demoCard struct {
	fields     model.CardFields
	background color.Color
	foreground color.Color
	accent     color.Color
	// logoCornerCount is the number of corners of the polygon beside the company name.
	logoCornerCount int
	isSavedToDevice bool
}

var (
	neeltaraCard = demoCard{
		fields:     samples.GetCardFields(),
		background: decodeColor(0x16264A), foreground: color.White, accent: decodeColor(0xE2BD72),
		logoCornerCount: 4, isSavedToDevice: true,
	}
	lanqiaoCard = demoCard{
		fields: model.CardFields{
			Name: "Zhou Weilin", Company: "Lanqiao Laser", Title: "Overseas Sales Director",
			Phones: []string{"+86 531 5550 0126"}, Email: "weilin@lanqiao.example", Website: "lanqiao.example",
		},
		background: decodeColor(0x22242C), foreground: color.White, accent: decodeColor(0x5FD4DE),
		logoCornerCount: 3,
	}
	chanchaiCard = demoCard{
		fields: model.CardFields{
			Name: "Nok Srisai", Company: "Chanchai Ploy", Title: "Owner",
			Phones: []string{"+66 39 555 0163"}, Email: "nok@chanchai.example", Website: "chanchai.example",
		},
		background: decodeColor(0x1F5246), foreground: color.White, accent: decodeColor(0xBFE3D0),
		logoCornerCount: 8, isSavedToDevice: true,
	}
	belcastrinoCard = demoCard{
		fields: model.CardFields{
			Name: "Niccolò Bellandi", Company: "Oreficeria Belcastrino", Title: "Area Manager",
			Phones: []string{"+39 0575 555 014"}, Email: "niccolo@belcastrino.example", Website: "belcastrino.example",
		},
		background: decodeColor(0xF5ECD9), foreground: decodeColor(0x3D2E17), accent: decodeColor(0xA87A2F),
		logoCornerCount: 48,
	}
	gokirmakCard = demoCard{
		fields: model.CardFields{
			Name: "Selin Aydın", Company: "Gökırmak Dokuma", Title: "Sales Director",
			Phones: []string{"+90 224 555 0119"}, Email: "selin@gokirmak.example", Website: "gokirmak.example",
		},
		background: decodeColor(0x8A4630), foreground: color.White, accent: decodeColor(0xF3D9B8),
		logoCornerCount: 6,
	}
	copperWrenCard = demoCard{
		fields: model.CardFields{
			Name: "Dana Whitlock", Company: "Copper Wren Minerals", Title: "Founder",
			Phones: []string{"+1 406 555 0138"}, Email: "dana@copperwren.example", Website: "copperwren.example",
		},
		background: decodeColor(0xFBFAF7), foreground: decodeColor(0x23262F), accent: decodeColor(0xC4652A),
		logoCornerCount: 5, isSavedToDevice: true,
	}
)

// createCard pushes every field as typed, so the fake reader's sample card replaces none of them.
func createCard(ctx context.Context, phone *client, id string, card demoCard, createdAt time.Time) error {
	image, err := drawCard(card)
	if err != nil {
		return err
	}
	return phone.createRecord(ctx, "cards", object{
		"id":            id,
		"updatedAt":     createdAt,
		"createdAt":     createdAt,
		"name":          card.fields.Name,
		"company":       card.fields.Company,
		"title":         card.fields.Title,
		"phone":         strings.Join(card.fields.Phones, "; "),
		"email":         card.fields.Email,
		"website":       card.fields.Website,
		"savedToDevice": card.isSavedToDevice,
	}, "jpg", image)
}

func decodeColor(rgb uint32) color.Color {
	return color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xFF}
}
