// Command server is the production entry. It reads the variables in .env.example, migrates the database and
// serves until SIGINT or SIGTERM.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob"

	"cubby/server/internal/app"
	"cubby/server/internal/clock"
	"cubby/server/internal/config"
	"cubby/server/internal/db"
	"cubby/server/internal/scan/photo"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))

	store, err := db.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	if err := store.Migrate(ctx); err != nil {
		return err
	}
	bucket, err := blob.OpenBucket(ctx, config.BlobURL)
	if err != nil {
		return fmt.Errorf("open BLOB_URL: %w", err)
	}
	defer bucket.Close()

	dependencies := app.Dependencies{Logger: logger, Clock: clock.System{}, Store: store, Bucket: bucket}
	if err := addSenders(&dependencies, config); err != nil {
		return err
	}
	if photo.IsAvailable() {
		dependencies.ScanReader = photo.Reader{}
	} else {
		logger.WarnContext(ctx, "tesseract is not on PATH; Scan reads files and pasted text but no photos")
	}
	return serveApp(ctx, config, dependencies)
}

func serveApp(ctx context.Context, config config.Config, dependencies app.Dependencies) error {
	application, err := app.New(config, dependencies)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	dependencies.Logger.InfoContext(ctx, "server is listening",
		"address", listener.Addr().String(),
		"isPushEnabled", dependencies.PushSender != nil,
		"isSmsEnabled", dependencies.SMSSender != nil,
		"isEmailEnabled", dependencies.EmailSender != nil,
		"isPhotoScanEnabled", dependencies.ScanReader != nil,
	)
	return application.Serve(ctx, listener)
}
