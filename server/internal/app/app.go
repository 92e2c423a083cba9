// Package app wires the server's parts together for the production entry, the dev entry and tests.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"time"

	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"

	"boothnote.app/server/internal/account"
	"boothnote.app/server/internal/card"
	"boothnote.app/server/internal/changeset"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/httpapi"
	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/media"
	"boothnote.app/server/internal/model"
	"boothnote.app/server/internal/notification"
	"boothnote.app/server/internal/postgres"
	"boothnote.app/server/internal/processing"
	"boothnote.app/server/internal/queue"
	"boothnote.app/server/internal/runner"
	"boothnote.app/server/internal/summary"
)

const (
	readHeaderTimeout = 10 * time.Second
	// connectionTimeout bounds a request to an unknown route; httpapi sets each operation's own.
	connectionTimeout = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 8 * time.Second
)

// Options holds what differs between entry points. The caller opens and closes Database and Media.
type Options struct {
	Logger         *slog.Logger
	Database       *postgres.Database
	Media          *media.Store
	Mailer         *mail.Sender
	JWTSecret      []byte
	BcryptCost     int
	TrustedProxies []netip.Prefix
	Processing     config.Processing
	Transcriber    model.Transcriber
	Translator     model.Translator
	Extractor      model.Extractor
	CardReader     model.CardReader
}

// App is one server process: the API, the job workers and the notification listener.
type App struct {
	// Handler serves the API. The dev entry wraps it before Run to add its own routes.
	Handler http.Handler

	logger *slog.Logger
	jobs   *queue.Client
	hub    *notification.Hub
}

// New builds the services. Nothing runs until Run.
func New(options Options) (*App, error) {
	workers := river.NewWorkers()
	jobs, err := queue.NewClient(options.Database.Pool, workers, options.Logger)
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	media.AddWorkers(workers, options.Media)
	accounts, err := account.NewService(account.Options{
		Database:   options.Database,
		Jobs:       jobs,
		Sender:     options.Mailer,
		Secret:     options.JWTSecret,
		BcryptCost: options.BcryptCost,
	})
	if err != nil {
		return nil, err
	}
	accounts.AddWorkers(workers)
	summaries := summary.NewService(options.Database, jobs, options.Mailer, options.Logger)
	summaries.AddWorkers(workers)
	runs := runner.New(options.Database, jobs, workers, options.Processing.HeartbeatInterval, options.Logger)
	recapModels := processing.Models{Transcriber: options.Transcriber, Translator: options.Translator, Extractor: options.Extractor}
	recaps := processing.NewService(runs, options.Database, options.Media, recapModels, options.Processing)
	hub := notification.NewHub(options.Database, accounts, options.Logger)

	handlers := &httpapi.Handlers{
		Changes:        changeset.NewService(options.Database, jobs, recaps.RerunAfterEdit),
		Media:          media.NewService(options.Database, options.Media),
		Notifications:  hub,
		Summaries:      summaries,
		Recaps:         recaps,
		Cards:          card.NewService(runs, options.Database, options.Media, options.CardReader, options.Processing),
		Accounts:       accounts,
		Verifier:       accounts,
		TrustedProxies: options.TrustedProxies,
		Logger:         options.Logger,
		Database:       options.Database,
	}
	return &App{Handler: httpapi.NewRouter(handlers), logger: options.Logger, jobs: jobs, hub: hub}, nil
}

// Run serves on listener until ctx is canceled, then finishes the requests and jobs in progress.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if err := a.jobs.Start(ctx); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       connectionTimeout,
		WriteTimeout:      connectionTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			a.logger.Warn("closing connections that outlasted the shutdown timeout", "error", err)
		}
		return server.Close()
	})
	group.Go(func() error {
		a.hub.Run(ctx)
		return nil
	})
	err := group.Wait()
	<-a.jobs.Stopped()
	return err
}
