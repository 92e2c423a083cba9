package seed

import (
	"bytes"
	"context"
	"math"
	"net/http"
	"slices"
	"time"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/samples"
)

const (
	currentShow    = "Meridian Expo"
	earlierShow    = "Tucson Gem Show"
	earlierShowAge = 142 // days

	clipSeconds   = 9.61
	waveformCount = 96
)

// clipLevels is the loudness of samples.SpeechAudio in steps of 0.2 s.
var clipLevels = []int{
	36, 97, 82, 94, 22, 46, 47, 95, 58, 71, 57, 8, 75, 72, 52, 71, 46, 47, 69, 48, 2, 0, 45, 83,
	56, 86, 64, 68, 34, 55, 91, 34, 2, 0, 6, 81, 54, 87, 51, 100, 72, 24, 76, 90, 44, 50, 0, 0,
}

// visit is one demo recap, with the card that was collected at the booth.
type visit struct {
	sampleID string
	event    string
	daysAgo  int
	// clockTime is the time of day, as a duration since midnight.
	clockTime time.Duration
	// clipCount is the number of times that the sample audio is repeated.
	clipCount     int
	extractorMode fake.Mode
	card          *demoCard
	isCardLinked  bool
}

func listVisits() []visit {
	const hour, minute = time.Hour, time.Minute
	return []visit{
		{"v02", earlierShow, earlierShowAge, 10*hour + 25*minute, 7, fake.ModeNormal, &copperWrenCard, true},
		{"v06", earlierShow, earlierShowAge, 13*hour + 5*minute, 9, fake.ModeNormal, nil, false},
		{"v24", earlierShow, earlierShowAge, 15*hour + 40*minute, 5, fake.ModeNormal, nil, false},
		{"v08", currentShow, 1, 10*hour + 12*minute, 7, fake.ModeNormal, &gokirmakCard, true},
		{"v11", currentShow, 1, 11*hour + 48*minute, 8, fake.ModeNormal, &belcastrinoCard, false},
		{"v15", currentShow, 1, 15*hour + 31*minute, 5, fake.ModeUnverifiedPrice, &chanchaiCard, true},
		{"v12", currentShow, 0, 9*hour + 40*minute, 9, fake.ModeNormal, nil, false},
		{"v03", currentShow, 0, 11*hour + 5*minute, 11, fake.ModeNormal, &lanqiaoCard, true},
		{"v04", currentShow, 0, 12*hour + 18*minute, 7, fake.ModeNormal, nil, false},
		{"v01", currentShow, 0, 13*hour + 52*minute, 5, fake.ModeNormal, &neeltaraCard, true},
	}
}

func createVisit(ctx context.Context, phone *client, fakes *fake.Models, visit visit, now time.Time) error {
	recordedAt := computeRecordingTime(visit, now)
	cardIDs := []string{}
	if visit.card != nil {
		cardID := "card-" + visit.sampleID
		if err := createCard(ctx, phone, cardID, *visit.card, recordedAt); err != nil {
			return err
		}
		if visit.isCardLinked {
			cardIDs = append(cardIDs, cardID)
		}
	}

	allSamples := samples.LoadRecaps()
	sample := allSamples[slices.IndexFunc(allSamples, func(sample samples.Recap) bool { return sample.ID == visit.sampleID })]
	_, utcOffsetSeconds := recordedAt.Zone()
	fakes.SetModes(fake.Modes{Extractor: visit.extractorMode})
	return phone.createRecord(ctx, "recaps", object{
		"id":               fake.SampleIDPrefix + sample.ID,
		"updatedAt":        recordedAt,
		"recordedAt":       recordedAt,
		"dayKey":           recordedAt.Format(time.DateOnly),
		"utcOffsetMinutes": utcOffsetSeconds / 60,
		"event":            visit.event,
		"booth":            sample.Booth,
		"language":         sample.Language,
		"durationSec":      math.Round(clipSeconds * float64(visit.clipCount)),
		"waveformLevels":   buildWaveform(visit.clipCount),
		"cardIds":          cardIDs,
	}, "aac", bytes.Repeat(samples.SpeechAudio, visit.clipCount)) // ADTS streams can be concatenated.
}

// computeRecordingTime compresses today's visits into the part of the day that has passed.
func computeRecordingTime(visit visit, now time.Time) time.Time {
	const lastVisitTime = 14 * time.Hour
	midnight := time.Date(now.Year(), now.Month(), now.Day()-visit.daysAgo, 0, 0, 0, 0, now.Location())
	scale := min(1, float64(now.Sub(midnight))/float64(lastVisitTime))
	return midnight.Add(time.Duration(scale * float64(visit.clockTime))).Truncate(time.Second)
}

func buildWaveform(clipCount int) []int {
	levels := slices.Repeat(clipLevels, clipCount)
	waveform := make([]int, waveformCount)
	for index := range waveform {
		waveform[index] = levels[index*len(levels)/waveformCount]
	}
	return waveform
}

// tickOldActionItems completes the first action item of each recap from the earlier show.
func tickOldActionItems(ctx context.Context, phone *client, now time.Time) error {
	var page api.ChangePage
	if err := phone.send(ctx, http.MethodGet, "/sync", nil, &page); err != nil {
		return err
	}
	var changes []object
	for _, item := range page.ActionItems {
		if item.Position == 0 && item.UpdatedAt.Before(now.AddDate(0, -1, 0)) {
			changes = append(changes, object{"id": item.ID, "updatedAt": now, "done": true})
		}
	}
	return phone.send(ctx, http.MethodPost, "/sync", object{"actionItems": changes}, &api.PushResponse{})
}
