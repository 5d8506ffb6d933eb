package main

import (
	"cmp"
	"flag"
	"fmt"
	"maps"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"cubby/server/internal/config"
)

type options struct {
	listenAddress     string
	databaseURL       string
	appURL            string
	shouldReset       bool
	shouldSkipSeed    bool
	seedTimeZone      string
	useFakeScanReader bool
}

func parseOptions() options {
	var result options
	flag.StringVar(&result.listenAddress, "listen-address", cmp.Or(os.Getenv("LISTEN_ADDRESS"), ":8080"),
		"address to listen on, or $LISTEN_ADDRESS; without a host, a phone on the same network can connect")
	flag.StringVar(&result.databaseURL, "database-url", cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///cubby_dev"),
		"database to use and to create if absent, or $DATABASE_URL")
	flag.StringVar(&result.appURL, "app-url", cmp.Or(os.Getenv("APP_URL"), "http://localhost:8081"),
		"address of the dev app, which invite links open, or $APP_URL")
	flag.BoolVar(&result.shouldReset, "reset", false, "drop and recreate the database")
	flag.BoolVar(&result.shouldSkipSeed, "no-seed", false, "do not add the sample groups and test logins")
	flag.StringVar(&result.seedTimeZone, "seed-time-zone", "America/New_York", "IANA time zone of the sample events")
	flag.BoolVar(&result.useFakeScanReader, "fake-scan-reader", false, "read photos with the fake even if tesseract is installed")
	flag.Parse()
	return result
}

// buildConfig layers the flags over the environment, and the environment over the dev defaults.
func buildConfig(options options) (config.Config, error) {
	_, port, err := net.SplitHostPort(options.listenAddress)
	if err != nil {
		return config.Config{}, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	environment := map[string]string{
		"PUBLIC_URL":         "http://localhost:" + port,
		"JWT_SECRET":         "development-secret-never-used-in-production",
		"LOG_LEVEL":          "warn",
		"SUPPORT_EMAIL":      "support@cubby.example",
		"SUPPORT_PHONE":      "+12025550100",
		"ADDRESS_RATE_LIMIT": "1000000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	environment["DATABASE_URL"] = options.databaseURL
	environment["LISTEN_ADDRESS"] = options.listenAddress

	result, err := config.Parse(environment)
	result.InviteBaseURL = options.appURL
	return result, err
}
