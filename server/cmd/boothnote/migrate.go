package main

import (
	"context"
	"fmt"

	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/postgres"
)

func runMigrate(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	fmt.Println("The database schema is up to date.")
	return nil
}
