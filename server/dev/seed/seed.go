// Package seed creates the demo account. It uses the API as a phone does, so the demo records are
// what the real chain makes of the fake models' output.
package seed

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"boothnote.app/server/dev/fake"
	"boothnote.app/server/internal/api"
	"boothnote.app/server/internal/app"
)

// The demo login.
const (
	Email    = "demo@boothnote.example"
	Password = "boothnote-demo"
)

const seedTimeout = time.Minute

// CreateDemoAccount creates the account unless it exists. It runs a temporary server on options
// with its own fakes, so the result is the same when real models are configured.
func CreateDemoAccount(ctx context.Context, options app.Options) error {
	pool := options.Database.Pool
	var isPresent bool
	err := pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users WHERE email = $1)", Email).Scan(&isPresent)
	if err != nil || isPresent {
		return err
	}

	fakes := fake.NewModels(pool)
	options.Transcriber, options.Translator, options.Extractor, options.CardReader = fakes, fakes, fakes, fakes
	application, err := app.New(options)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	serverCtx, stopServer := context.WithTimeout(ctx, seedTimeout)
	var server errgroup.Group
	server.Go(func() error { return application.Run(serverCtx, listener) })
	err = fillAccount(serverCtx, &client{baseURL: "http://" + listener.Addr().String()}, fakes)
	http.DefaultClient.CloseIdleConnections()
	stopServer()
	if err = errors.Join(err, server.Wait()); err != nil {
		// A partial account would be taken for a complete one at the next start.
		_, deleteErr := pool.Exec(context.WithoutCancel(ctx), "DELETE FROM users WHERE email = $1", Email)
		return errors.Join(err, deleteErr)
	}
	return nil
}

func fillAccount(ctx context.Context, phone *client, fakes *fake.Models) error {
	var session api.Session
	signUp := object{"email": Email, "password": Password, "preferredLanguage": "hi"}
	if err := phone.send(ctx, http.MethodPost, "/auth/sign-up", signUp, &session); err != nil {
		return err
	}
	phone.accessToken = session.AccessToken

	now := time.Now()
	settings := object{"updatedAt": now.Add(time.Second), "currentEvent": currentShow, "defaultRecipient": "manager@boothnote.example"}
	if err := phone.send(ctx, http.MethodPost, "/sync", object{"settings": settings}, &api.PushResponse{}); err != nil {
		return err
	}
	for _, visit := range listVisits() {
		if err := createVisit(ctx, phone, fakes, visit, now); err != nil {
			return err
		}
	}
	return tickOldActionItems(ctx, phone, now)
}
