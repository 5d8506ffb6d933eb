package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cubby/server/dev/apitest"
)

func TestDeleteAccountFindsEmailInAnyCase(t *testing.T) {
	t.Parallel()
	member := apitest.NewGroup(t).CreateMember(t)

	err := deleteAccount(t.Context(), member.Server.Store, strings.ToUpper(member.Email), false)

	require.NoError(t, err)
	apitest.RequireStatus(t, member.Get(t, "/me"), http.StatusUnauthorized)
}

func TestDeleteAccountFindsPhoneAsTyped(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(t)
	user.Server.Exec(t, "UPDATE users SET phone = '+12025550123'")

	err := deleteAccount(t.Context(), user.Server.Store, "(202) 555-0123", false)

	require.NoError(t, err)
	require.Zero(t, user.Server.CountRows(t, "users"))
}

func TestDeleteAccountReportsUnknownContact(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	err := deleteAccount(t.Context(), server.Store, "nobody@example.com", false)

	require.ErrorIs(t, err, errUnknownAccount)
}
