// Command delete-account deletes an account for the operator, as "Delete account" does in the app.
// It connects to DATABASE_URL.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"strings"

	"cubby/server/api"
	"cubby/server/internal/account"
	"cubby/server/internal/clock"
	"cubby/server/internal/db"
	"cubby/server/internal/group"
	"cubby/server/internal/normalize"
	"cubby/server/internal/notification"
)

var errUnknownAccount = errors.New("no account has this email or phone")

func main() {
	shouldDeleteContent := flag.Bool("delete-content", false, "also delete the user's posts, comments, messages and uploads")
	flag.Parse()
	databaseURL := os.Getenv("DATABASE_URL")
	if flag.NArg() != 1 || databaseURL == "" {
		fmt.Fprintln(os.Stderr, "usage: DATABASE_URL=URL delete-account [-delete-content] EMAIL_OR_PHONE")
		os.Exit(2)
	}
	if err := runDeletion(context.Background(), databaseURL, flag.Arg(0), *shouldDeleteContent); err != nil {
		fmt.Fprintln(os.Stderr, "delete-account:", err)
		os.Exit(1)
	}
}

func runDeletion(ctx context.Context, databaseURL, contact string, shouldDeleteContent bool) error {
	store, err := db.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	return deleteAccount(ctx, store, contact, shouldDeleteContent)
}

func deleteAccount(ctx context.Context, store *db.Store, contact string, shouldDeleteContent bool) error {
	user, err := findUser(ctx, store, contact)
	if db.IsNotFound(err) {
		return errUnknownAccount
	}
	if err != nil {
		return err
	}
	// A deletion sends no push and formats no invite link.
	groups := group.NewService(store, clock.System{}, notification.NewNotifier(clock.System{}, false), "")
	accounts := account.NewService(store, clock.System{}, groups)
	return accounts.DeleteUser(ctx, user.ID, api.DeleteMeParams{DeleteContent: &shouldDeleteContent})
}

func findUser(ctx context.Context, store *db.Store, contact string) (db.User, error) {
	if strings.Contains(contact, "@") {
		email, err := normalize.Email("contact", contact)
		if err != nil {
			return db.User{}, err
		}
		return store.GetUserByEmail(ctx, email)
	}
	phone, err := normalize.Phone("contact", contact, nil)
	if err != nil {
		return db.User{}, err
	}
	return store.GetUserByPhone(ctx, phone)
}
