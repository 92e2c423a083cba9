package export

import (
	"context"
	"encoding/json"
	"fmt"
	"io"

	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/report"
)

type recapRecord struct {
	api.Recap
	Highlights  []api.Highlight  `json:"highlights"`
	ActionItems []api.ActionItem `json:"actionItems"`
}

func newRecapRecord(recap report.Recap) recapRecord {
	return recapRecord{
		Recap:       api.NewRecap(recap.Recap),
		Highlights:  api.ConvertAll(recap.Highlights, api.NewHighlight),
		ActionItems: api.ConvertAll(recap.ActionItems, api.NewActionItem),
	}
}

// writeRecordsJSON writes one object, with each record on its own line in its wire form.
func (e exporter) writeRecordsJSON(ctx context.Context, output io.Writer) error {
	user, err := e.database.GetUser(ctx, e.userID)
	if err != nil {
		return fmt.Errorf("read user: %w", err)
	}
	summaries, err := e.database.ListSummaries(ctx, e.userID)
	if err != nil {
		return fmt.Errorf("read summaries: %w", err)
	}

	stream := &jsonStream{output: output}
	stream.writeSyntax(`{"user":`)
	stream.writeValue(api.NewUser(user))
	stream.writeSyntax(`,"recaps":[`)
	if err := e.visitDays(ctx, func(recaps []report.Recap) error { return writeRecords(stream, recaps, newRecapRecord) }); err != nil {
		return err
	}
	stream.writeSyntax(`],"cards":[`)
	if err := e.visitCardPages(ctx, func(cards []postgres.Card) error { return writeRecords(stream, cards, api.NewCard) }); err != nil {
		return err
	}
	stream.writeSyntax(`],"summaries":`)
	stream.writeValue(api.ConvertAll(summaries, api.NewSummary))
	stream.writeSyntax("}\n")
	return stream.err
}

func writeRecords[Row, Record any](stream *jsonStream, rows []Row, convert func(Row) Record) error {
	for _, row := range rows {
		stream.writeValue(convert(row))
	}
	return stream.err
}

// jsonStream writes a JSON document in pieces and keeps the first error.
type jsonStream struct {
	output       io.Writer
	isAfterValue bool
	err          error
}

func (s *jsonStream) writeSyntax(text string) {
	if s.err == nil {
		_, s.err = io.WriteString(s.output, text)
	}
	s.isAfterValue = false
}

// writeValue separates value from a directly preceding one with a comma.
func (s *jsonStream) writeValue(value any) {
	if s.isAfterValue {
		s.writeSyntax(",")
	}
	if s.err == nil {
		s.err = json.NewEncoder(s.output).Encode(value)
	}
	s.isAfterValue = true
}
