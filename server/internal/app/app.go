// Package app builds the server from a Config and its Dependencies. The production entry, the dev entry
// and the tests all call it.
package app

import (
	"log/slog"
	"net/http"

	"github.com/riverqueue/river"
	"gocloud.dev/blob"

	"cubby/server/api"
	"cubby/server/internal/account"
	"cubby/server/internal/auth"
	"cubby/server/internal/calendar"
	"cubby/server/internal/chat"
	"cubby/server/internal/clock"
	"cubby/server/internal/config"
	"cubby/server/internal/db"
	"cubby/server/internal/event"
	"cubby/server/internal/feed"
	"cubby/server/internal/gateway"
	"cubby/server/internal/group"
	"cubby/server/internal/household"
	"cubby/server/internal/httpapi"
	"cubby/server/internal/notification"
	"cubby/server/internal/optional"
	"cubby/server/internal/post"
	"cubby/server/internal/realtime"
	"cubby/server/internal/reminder"
	"cubby/server/internal/safety"
	"cubby/server/internal/scan"
	"cubby/server/internal/sharelink"
	"cubby/server/internal/signup"
	"cubby/server/internal/upload"
)

// Dependencies are the resources that an entry opens, passes in and closes.
// A nil sender or reader turns its feature off.
type Dependencies struct {
	Logger *slog.Logger
	Clock  clock.Clock
	// Store is a migrated database.
	Store  *db.Store
	Bucket *blob.Bucket

	PushSender  gateway.PushSender
	SMSSender   gateway.SMSSender
	EmailSender gateway.EmailSender
	ScanReader  scan.ScanReader

	// BcryptCost is zero for bcrypt's default.
	BcryptCost int
}

// App is a server that has not started. Serve runs its three parts together.
type App struct {
	Handler   http.Handler
	Hub       *realtime.Hub
	JobConfig *river.Config
	Services  httpapi.Services

	dependencies Dependencies
}

// New wires the services, routes, realtime loaders and jobs.
func New(config config.Config, dependencies Dependencies) (*App, error) {
	notifier := notification.NewNotifier(dependencies.Clock, dependencies.PushSender != nil)
	services := buildServices(config, dependencies, notifier)
	hub := buildHub(dependencies)
	handler, err := httpapi.NewHandler(httpapi.Options{
		Config:       config,
		ServerConfig: buildServerConfig(config, dependencies),
		Logger:       dependencies.Logger,
		Store:        dependencies.Store,
		Hub:          hub,
		Services:     services,
	})
	if err != nil {
		return nil, err
	}
	jobConfig := buildJobConfig(dependencies, services)
	return &App{Handler: handler, Hub: hub, JobConfig: jobConfig, Services: services, dependencies: dependencies}, nil
}

func buildServices(config config.Config, dependencies Dependencies, notifier *notification.Notifier) httpapi.Services {
	store, clock := dependencies.Store, dependencies.Clock

	var services httpapi.Services
	services.Auth = auth.NewService(store, clock, auth.Options{
		JWTSecret:   config.JWTSecret,
		BcryptCost:  dependencies.BcryptCost,
		SMSSender:   dependencies.SMSSender,
		EmailSender: dependencies.EmailSender,
	})
	services.Group = group.NewService(store, clock, notifier, config.InviteBaseURL)
	services.Household = household.NewService(store, clock)
	services.Account = account.NewService(store, clock, services.Group)
	services.Notification = notification.NewService(store, clock)
	services.Upload = upload.NewService(store, dependencies.Bucket, clock)
	services.Scan = scan.NewService(store, clock, services.Upload, dependencies.ScanReader)
	services.Post = post.NewService(store, clock, notifier)
	services.Feed = feed.NewService(store, clock)
	services.Chat = chat.NewService(store, clock, notifier)
	services.Safety = safety.NewService(store, clock, dependencies.EmailSender, config.SupportEmail)
	services.Event = event.NewService(store, clock, notifier)
	services.SignUp = signup.NewService(store, clock, notifier)
	services.Calendar = calendar.NewService(store)
	services.ShareLink = sharelink.NewService(store, clock, config.PublicURL)
	services.Reminder = reminder.NewService(store, clock, notifier)
	return services
}

func buildHub(dependencies Dependencies) *realtime.Hub {
	hub := realtime.NewHub(dependencies.Store, dependencies.Logger)
	hub.RegisterLoader(notification.LoadCreatedDelivery, api.RealtimeEventTypeNotificationCreated)
	hub.RegisterLoader(post.LoadDelivery, api.RealtimeEventTypePostChanged)
	hub.RegisterLoader(chat.LoadMessageDelivery, api.RealtimeEventTypeChatMessage)
	hub.RegisterLoader(event.LoadEventDelivery, api.RealtimeEventTypeEventChanged)
	hub.RegisterLoader(event.LoadRsvpDelivery, api.RealtimeEventTypeRsvpChanged)
	hub.RegisterLoader(signup.LoadDelivery,
		api.RealtimeEventTypeSignupChanged, api.RealtimeEventTypeSlotClaimed, api.RealtimeEventTypeSlotReleased)
	return hub
}

func buildServerConfig(config config.Config, dependencies Dependencies) api.ServerConfig {
	return api.ServerConfig{
		IsPhoneSignInEnabled:   dependencies.SMSSender != nil,
		IsPasswordResetEnabled: dependencies.EmailSender != nil,
		IsPushEnabled:          dependencies.PushSender != nil,
		IsPhotoScanEnabled:     dependencies.ScanReader != nil,
		PublicURL:              config.PublicURL,
		SupportEmail:           optional.NonZero(config.SupportEmail),
		SupportPhone:           optional.NonZero(config.SupportPhone),
	}
}
