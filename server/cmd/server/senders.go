package main

import (
	"fmt"

	"cubby/server/internal/app"
	"cubby/server/internal/config"
	"cubby/server/internal/gateway"
)

// addSenders sets the sender of each gateway that has a URL. The others stay nil, which turns their features off.
func addSenders(dependencies *app.Dependencies, config config.Config) error {
	if config.PushGatewayURL != nil {
		dependencies.PushSender = gateway.NewGorushSender(config.PushGatewayURL, config.PushIOSBundleID)
	}
	if config.SMSGatewayURL != nil {
		dependencies.SMSSender = gateway.NewHTTPSMSSender(config.SMSGatewayURL)
	}
	if config.SMTPURL != nil {
		sender, err := gateway.NewSMTPSender(config.SMTPURL, config.EmailFrom)
		if err != nil {
			return fmt.Errorf("configure SMTP_URL: %w", err)
		}
		dependencies.EmailSender = sender
	}
	return nil
}
