// Package test tests the API over HTTP, with a server and a database for each test.
package test

import (
	"context"
	"log"
	"testing"

	"boothnote.app/server/test/testdb"
)

func TestMain(m *testing.M) {
	m.Run()
	if err := testdb.DropIdle(context.Background()); err != nil {
		log.Fatal(err)
	}
}
