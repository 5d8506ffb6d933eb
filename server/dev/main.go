// Command dev runs the server for development and browser tests. It creates the database, passes recording fakes in
// place of the gateways, and adds the /dev routes. Run it with -help for its flags.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/memblob"
	"golang.org/x/crypto/bcrypt"

	"cubby/server/dev/fake"
	"cubby/server/dev/seed"
	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/scan"
	"cubby/server/internal/scan/photo"
)

func main() {
	if err := runServer(parseOptions()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(options options) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := buildConfig(options)
	if err != nil {
		return err
	}
	store, err := openDatabase(ctx, config.DatabaseURL, options.shouldReset)
	if err != nil {
		return err
	}
	defer store.Close()
	bucket, err := blob.OpenBucket(ctx, config.BlobURL)
	if err != nil {
		return fmt.Errorf("open BLOB_URL: %w", err)
	}
	defer bucket.Close()

	// The fakes log at the info level whatever LOG_LEVEL is, because sign-in codes appear only there.
	fakes := newFakes(slog.New(slog.NewTextHandler(os.Stdout, nil)))
	dependencies := app.Dependencies{
		Logger:      slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel})),
		Clock:       &fakes.clock,
		Store:       store,
		Bucket:      bucket,
		PushSender:  &fakes.pushes,
		SMSSender:   &fakes.sms,
		EmailSender: &fakes.emails,
		ScanReader:  selectScanReader(options),
		BcryptCost:  bcrypt.MinCost,
	}
	if !options.shouldSkipSeed {
		if err := seed.Run(ctx, config, dependencies, options.seedTimeZone); err != nil {
			return fmt.Errorf("add sample data (start with -reset to try again): %w", err)
		}
		seed.PrintLogins(os.Stdout)
	}
	application, err := app.New(config, dependencies)
	if err != nil {
		return err
	}
	application.Handler = fakes.addRoutes(application.Handler)
	return serveApp(ctx, config, application)
}

func selectScanReader(options options) scan.ScanReader {
	switch {
	case options.useFakeScanReader:
		fmt.Println("Scan returns three sample dates for any photo, because -fake-scan-reader is set.")
		return fake.ScanReader{}
	case !photo.IsAvailable():
		fmt.Println("Scan returns three sample dates for any photo, because tesseract is not on PATH.")
		return fake.ScanReader{}
	default:
		fmt.Println("Scan reads photos with tesseract.")
		return photo.Reader{}
	}
}

func serveApp(ctx context.Context, config config.Config, application *app.App) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on %s (set LISTEN_ADDRESS to use another port): %w", config.ListenAddress, err)
	}
	fmt.Printf("Cubby dev server: %s. Push, SMS and email are fakes that print here.\n", config.PublicURL)
	if address, isTCP := listener.Addr().(*net.TCPAddr); isTCP && !address.IP.IsLoopback() {
		fmt.Printf("Phones and other devices on your network can connect and use the test logins. "+
			"LISTEN_ADDRESS=127.0.0.1:%d allows this machine only.\n", address.Port)
	}
	return application.Serve(ctx, listener)
}
