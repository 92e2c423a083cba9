// Command dev runs the server for development: on loopback, with fake models, an SMTP sink, a demo
// account and no required configuration.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/crypto/bcrypt"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/dev/fake/smtpsink"
	"boothnote.app/server/dev/seed"
	"boothnote.app/server/internal/app"
	"boothnote.app/server/internal/config"
	"boothnote.app/server/internal/mail"
	"boothnote.app/server/internal/media"
)

// jwtSecret is fixed so that sessions survive a restart. It is safe only on loopback.
const jwtSecret = "boothnote-development-secret-for-loopback"

type settings struct {
	DatabaseURL    string `env:"DATABASE_URL" envDefault:"postgres:///boothnote_dev"`
	HTTPAddress    string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MediaDirectory string `env:"MEDIA_DIRECTORY" envDefault:"dev/.data/media"`
	Processing     config.Processing
}

func main() {
	shouldSeed := flag.Bool("seed", true, "create the demo account if it is absent")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *shouldSeed)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, shouldSeed bool) error {
	environment, err := config.Load[settings]()
	if err != nil {
		return err
	}
	listener, err := listenOnLoopback(environment.HTTPAddress)
	if err != nil {
		return err
	}
	defer listener.Close()
	database, err := prepareDatabase(ctx, environment.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	store, err := media.OpenStore(environment.MediaDirectory)
	if err != nil {
		return err
	}
	defer store.Close()
	sink, err := smtpsink.Start()
	if err != nil {
		return err
	}
	defer sink.Close()
	mailer, err := mail.NewSender(sink.MailConfig())
	if err != nil {
		return err
	}

	options := app.Options{
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Database:   database,
		Media:      store,
		Mailer:     mailer,
		JWTSecret:  []byte(jwtSecret),
		BcryptCost: bcrypt.MinCost,
		Processing: environment.Processing,
	}
	if shouldSeed {
		if err := seed.CreateDemoAccount(ctx, options); err != nil {
			return fmt.Errorf("seed the demo account: %w", err)
		}
	}
	fakes := fake.NewModels(database.Pool)
	if err := selectModels(&options, fakes); err != nil {
		return err
	}
	application, err := app.New(options)
	if err != nil {
		return err
	}
	mux := http.NewServeMux()
	mux.Handle("/", application.Handler)
	fakes.RegisterRoutes(mux)
	sink.RegisterRoutes(mux)
	application.Handler = mux

	fmt.Printf("inbox at http://%s/dev/inbox\n", listener.Addr())
	if shouldSeed {
		fmt.Printf("demo login %s / %s\n", seed.Email, seed.Password)
	}
	fmt.Printf("listening on http://%s\n", listener.Addr())
	return application.Run(ctx, listener)
}

// listenOnLoopback refuses any other interface, because the secret and the demo login are public
// and the control routes have no authentication.
func listenOnLoopback(address string) (net.Listener, error) {
	host, port, err := net.SplitHostPort(address)
	if err != nil {
		return nil, fmt.Errorf("HTTP_ADDRESS is not host:port: %w", err)
	}
	host = cmp.Or(host, "127.0.0.1")
	if host != "localhost" && !net.ParseIP(host).IsLoopback() {
		return nil, fmt.Errorf("HTTP_ADDRESS is %q, but the dev server listens only on loopback", address)
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(host, port))
	if err != nil {
		return nil, fmt.Errorf("cannot listen on HTTP_ADDRESS: %w", err)
	}
	return listener, nil
}
