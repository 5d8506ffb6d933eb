// Package apitest runs the real app in process for tests. Each Server has its own PostgreSQL database,
// a frozen clock and recording fakes, so tests are independent and run in parallel.
package apitest

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"
	"golang.org/x/crypto/bcrypt"

	"cubby/server/dev/fake"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/db"
)

// PublicURL is the PUBLIC_URL of every Server.
const PublicURL = "https://cubby.example"

// waitTimeout bounds every wait, so that a missing event fails its test instead of hanging it.
const waitTimeout = 20 * time.Second

// StartTime is the initial time of a Server's clock: Monday, March 1, 2027, 10:00 in New York.
var StartTime = time.Date(2027, time.March, 1, 15, 0, 0, 0, time.UTC)

// Option changes the configuration or the dependencies of a Server before it is built.
type Option func(*config.Config, *app.Dependencies)

// Server is a running app. Its embedded Client sends requests with no token.
type Server struct {
	*Client
	URL    string
	App    *app.App
	Store  *db.Store
	Bucket *blob.Bucket
	Clock  *fake.FrozenClock
	Pushes *fake.PushSender
	SMS    *fake.SMSSender
	Emails *fake.EmailSender

	databaseURL string
	statements  *statementCounter
	httpClient  *http.Client
	// startHub starts the realtime listener on its first call, so that a test with no socket saves the connection.
	startHub func()
}

// NewServer starts a Server on an empty database. It stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{
		Bucket:      memblob.OpenBucket(nil),
		Clock:       &fake.FrozenClock{},
		Pushes:      &fake.PushSender{},
		SMS:         &fake.SMSSender{},
		Emails:      &fake.EmailSender{},
		databaseURL: CreateDatabase(t),
	}
	server.Clock.Set(StartTime)
	server.start(t, options)
	return server
}

// StartInstance starts another instance that shares the database, bucket, clock and fakes of s.
func (s *Server) StartInstance(t testing.TB, options ...Option) *Server {
	t.Helper()
	instance := *s
	instance.start(t, options)
	return &instance
}

// AttachServer returns a Server for a separate process that listens at url. It has no App, Bucket, Clock or fakes.
func AttachServer(t testing.TB, url, databaseURL string) *Server {
	t.Helper()
	server := &Server{
		URL:        url,
		Store:      openStore(t, databaseURL, nil),
		httpClient: http.DefaultClient,
		startHub:   func() {},
	}
	server.Client = server.NewClient("")
	return server
}

func (s *Server) start(t testing.TB, options []Option) {
	t.Helper()
	s.statements = &statementCounter{}
	s.Store = openStore(t, s.databaseURL, s.statements)
	config, err := config.Parse(map[string]string{
		"DATABASE_URL": s.databaseURL, "PUBLIC_URL": PublicURL, "JWT_SECRET": strings.Repeat("s", 32),
	})
	require.NoError(t, err)
	dependencies := app.Dependencies{
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:       s.Clock,
		Store:       s.Store,
		Bucket:      s.Bucket,
		PushSender:  s.Pushes,
		SMSSender:   s.SMS,
		EmailSender: s.Emails,
		ScanReader:  fake.ScanReader{},
		BcryptCost:  bcrypt.MinCost,
	}
	for _, option := range options {
		option(&config, &dependencies)
	}
	s.App, err = app.New(config, dependencies)
	require.NoError(t, err)

	httpServer := httptest.NewServer(s.App.Handler)
	t.Cleanup(httpServer.Close)
	s.URL, s.httpClient, s.Client = httpServer.URL, httpServer.Client(), s.NewClient("")

	var hubRun sync.WaitGroup
	hubCtx, stopHub := context.WithCancel(context.Background())
	s.startHub = sync.OnceFunc(func() { hubRun.Go(func() { s.App.Hub.Run(hubCtx) }) })
	t.Cleanup(hubRun.Wait)
	t.Cleanup(stopHub)
}
