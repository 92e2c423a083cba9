package main

import (
	"os"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/modelclient"
)

// selectModels sets the real client of each model server whose base URL is in the environment, and
// fakes for the others.
func selectModels(options *app.Options, fakes *fake.Models) error {
	options.Transcriber, options.Translator, options.Extractor, options.CardReader = fakes, fakes, fakes, fakes
	if os.Getenv("TRANSCRIPTION_BASE_URL") != "" {
		speech, err := config.Load[struct {
			Server config.ModelServer `envPrefix:"TRANSCRIPTION_"`
		}]()
		if err != nil {
			return err
		}
		options.Transcriber = modelclient.NewTranscriber(speech.Server)
	}
	if os.Getenv("CHAT_BASE_URL") != "" {
		chat, err := config.Load[struct {
			Server config.ModelServer `envPrefix:"CHAT_"`
		}]()
		if err != nil {
			return err
		}
		options.Translator, options.Extractor = modelclient.NewTranslator(chat.Server), modelclient.NewExtractor(chat.Server)
	}
	if os.Getenv("VISION_BASE_URL") != "" {
		vision, err := config.Load[struct {
			Server config.ModelServer `envPrefix:"VISION_"`
		}]()
		if err != nil {
			return err
		}
		options.CardReader = modelclient.NewCardReader(vision.Server)
	}
	return nil
}
