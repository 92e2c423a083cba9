// Package evaluation runs the operator's models on the embedded samples.
package evaluation

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"text/tabwriter"

	"boothnote.app/server/internal/extraction"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/samples"
)

// noUserID is the account of a sample's model call.
const noUserID = ""

// Score counts the amounts of one kind. An amount is correct if it equals an expected one exactly.
type Score struct {
	CorrectCount, ExtractedCount, ExpectedCount int
}

// Report is the outcome of Evaluate.
type Report struct {
	Price, MOQ Score
	// InvalidReplyCount is the number of recaps without a valid reply. Their amounts count as missed.
	InvalidReplyCount int
}

// Evaluate extracts each recap's English transcript as processing does, and writes one line per recap
// to progress. An error of the model server ends it, since that says nothing about accuracy.
func Evaluate(
	ctx context.Context, extractor model.Extractor, limiter *runner.Limiter, recaps []samples.Recap, progress io.Writer,
) (Report, error) {
	var report Report
	for _, recap := range recaps {
		result, err := extractResult(ctx, extractor, limiter, recap.TranscriptEnglish)
		if err != nil && !errors.Is(err, model.ErrInvalidOutput) {
			return Report{}, fmt.Errorf("extract sample %s: %w", recap.ID, err)
		}
		priceDifference := report.Price.addRecap(extraction.KindPrice, result, recap.Expected)
		moqDifference := report.MOQ.addRecap(extraction.KindMOQ, result, recap.Expected)
		outcome := priceDifference + moqDifference
		if err != nil {
			report.InvalidReplyCount++
			outcome = " " + err.Error()
		} else if outcome == "" {
			outcome = " ok"
		}
		fmt.Fprintf(progress, "%s%s\n", recap.ID, outcome)
	}
	return report, nil
}

func extractResult(ctx context.Context, extractor model.Extractor, limiter *runner.Limiter, transcript string) (extraction.Result, error) {
	return runner.CallModel(ctx, limiter, noUserID, func(ctx context.Context) (extraction.Result, error) {
		return extraction.Extract(ctx, extractor, transcript)
	})
}

// addRecap counts one recap's amounts and describes any difference. Each expected amount matches once.
func (s *Score) addRecap(kind extraction.Kind, actual, expected extraction.Result) string {
	actualAmounts, expectedAmounts := listAmounts(actual, kind), listAmounts(expected, kind)
	s.ExtractedCount += len(actualAmounts)
	s.ExpectedCount += len(expectedAmounts)
	unmatched := slices.Clone(expectedAmounts)
	for _, amount := range actualAmounts {
		if index := slices.Index(unmatched, amount); index >= 0 {
			s.CorrectCount++
			unmatched = slices.Delete(unmatched, index, index+1)
		}
	}
	if slices.Equal(actualAmounts, expectedAmounts) {
		return ""
	}
	return fmt.Sprintf(" %s: expected %.15g, extracted %.15g", kind, expectedAmounts, actualAmounts)
}

func listAmounts(result extraction.Result, kind extraction.Kind) []float64 {
	var amounts []float64
	for _, highlight := range result.Highlights {
		if highlight.Kind == kind {
			amounts = append(amounts, *highlight.Amount)
		}
	}
	slices.Sort(amounts)
	return amounts
}

// WriteTable writes precision and recall for each kind.
func (r Report) WriteTable(output io.Writer) error {
	table := tabwriter.NewWriter(output, 0, 0, 3, ' ', 0)
	fmt.Fprintln(table, "\nKind\tPrecision\tRecall")
	fmt.Fprintln(table, "Price\t"+r.Price.formatCells())
	fmt.Fprintln(table, "MOQ\t"+r.MOQ.formatCells())
	fmt.Fprintf(table, "\nRecaps without a valid reply: %d\n", r.InvalidReplyCount)
	return table.Flush()
}

func (s Score) formatCells() string {
	return formatRatio(s.CorrectCount, s.ExtractedCount) + "\t" + formatRatio(s.CorrectCount, s.ExpectedCount)
}

func formatRatio(count, total int) string {
	if total == 0 {
		return "n/a"
	}
	return fmt.Sprintf("%.1f%% (%d/%d)", 100*float64(count)/float64(total), count, total)
}
