package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"cubby/server/internal/auth"
)

type identityKey struct{}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func withIdentity(ctx context.Context, identity auth.Identity) context.Context {
	return context.WithValue(ctx, identityKey{}, identity)
}

// getIdentity returns the caller. It panics in an operation that has `security: []`, which has no caller.
func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey{}).(auth.Identity)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}
