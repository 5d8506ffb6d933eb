package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readWriteTimeout bounds a request and its response. Uploads and downloads extend it.
	readWriteTimeout = time.Minute
	idleTimeout      = 2 * time.Minute
	maxHeaderBytes   = 32 << 10
	// shutdownTimeout is the time that running requests and jobs have to finish.
	shutdownTimeout = 15 * time.Second
)

// Serve runs the HTTP server, the realtime listener and the job workers until ctx is cancelled or one of them fails.
// It then stops accepting work and waits for what is running.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, listener) })
	group.Go(func() error { return a.workJobs(ctx) })
	group.Go(func() error {
		a.Hub.Run(ctx)
		return nil
	})
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readWriteTimeout,
		WriteTimeout:      readWriteTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.dependencies.Logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down HTTP server: %w", err), server.Close())
	}
	return nil
}

func (a *App) workJobs(ctx context.Context) error {
	jobConfig := *a.JobConfig
	// With a soft stop timeout, cancelling ctx lets running jobs finish before it cancels them.
	jobConfig.SoftStopTimeout = shutdownTimeout
	client, err := river.NewClient(riverpgxv5.New(a.dependencies.Store.Pool()), &jobConfig)
	if err != nil {
		return fmt.Errorf("create job client: %w", err)
	}
	err = client.Start(ctx)
	if errors.Is(err, context.Canceled) {
		// The shutdown began during startup.
		return nil
	}
	if err != nil {
		return fmt.Errorf("start job client: %w", err)
	}
	<-client.Stopped()
	return nil
}
