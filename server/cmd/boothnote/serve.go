package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/modelclient"
	"boothnote.app/server/internal/postgres"
)

const bcryptCost = 12

func runServe(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Server]()
	if err != nil {
		return err
	}
	mailer, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}
	store, err := media.OpenStore(settings.MediaDirectory)
	if err != nil {
		return err
	}
	defer store.Close()

	application, err := app.New(app.Options{
		Logger:         slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		Database:       database,
		Media:          store,
		Mailer:         mailer,
		JWTSecret:      []byte(settings.JWTSecret),
		BcryptCost:     bcryptCost,
		TrustedProxies: settings.TrustedProxies,
		Processing:     settings.Processing,
		Transcriber:    modelclient.NewTranscriber(settings.Models.Transcription),
		Translator:     modelclient.NewTranslator(settings.Models.Chat),
		Extractor:      modelclient.NewExtractor(settings.Models.Chat),
		CardReader:     modelclient.NewCardReader(settings.Models.Vision),
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	fmt.Printf("listening on http://%s\n", listener.Addr())
	return application.Run(ctx, listener)
}
