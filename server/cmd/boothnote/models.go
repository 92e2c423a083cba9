package main

import (
	"context"
	"os"

	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/evaluation"
	"boothnote.app/server/internal/modelclient"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/samples"
)

func runCheckModels(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load[struct {
		Models     config.Models
		Processing config.Processing
	}]()
	if err != nil {
		return err
	}
	transcriber := modelclient.NewTranscriber(settings.Models.Transcription)
	translator := modelclient.NewTranslator(settings.Models.Chat)
	extractor := modelclient.NewExtractor(settings.Models.Chat)
	cardReader := modelclient.NewCardReader(settings.Models.Vision)
	// With retries, a mistyped address would take minutes to report.
	transcriber.DisableRetries()
	translator.DisableRetries()
	extractor.DisableRetries()
	cardReader.DisableRetries()
	models := evaluation.Models{Transcriber: transcriber, Translator: translator, Extractor: extractor, CardReader: cardReader}
	return evaluation.CheckModels(ctx, models, settings.Processing, os.Stdout)
}

func runEvaluate(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load[struct {
		Chat       config.ModelServer `envPrefix:"CHAT_"`
		Processing config.Processing
	}]()
	if err != nil {
		return err
	}
	extractor := modelclient.NewExtractor(settings.Chat)
	extractor.DisableRetries()
	limiter := runner.NewLimiter(1, settings.Processing.ChatTimeout)
	report, err := evaluation.Evaluate(ctx, extractor, limiter, samples.LoadRecaps(), os.Stdout)
	if err != nil {
		return err
	}
	return report.WriteTable(os.Stdout)
}
