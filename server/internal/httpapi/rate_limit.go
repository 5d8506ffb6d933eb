package httpapi

import (
	"context"
	"errors"
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/httprate"

	"cubby/server/api"
	"cubby/server/internal/apperror"
	"cubby/server/internal/normalize"
)

const (
	addressWindow = 5 * time.Minute

	maxFailureCount = 10
	failureWindow   = 15 * time.Minute

	maxCodeRequestCount = 5
	codeRequestWindow   = time.Hour
)

var errRateLimited = apperror.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "rate limit exceeded")

// rateLimiter limits the operations through which a secret can be guessed or a message sent.
// Its counters are in memory, so each instance applies the limits separately.
type rateLimiter struct {
	trustedProxies []netip.Prefix
	addresses      *httprate.RateLimiter
	failures       *httprate.RateLimiter
	codeRequests   *httprate.RateLimiter
}

func newRateLimiter(addressLimit int, trustedProxies []netip.Prefix) *rateLimiter {
	return &rateLimiter{
		trustedProxies: trustedProxies,
		addresses:      newWindowLimiter(addressLimit, addressWindow),
		failures:       newWindowLimiter(maxFailureCount, failureWindow),
		codeRequests:   newWindowLimiter(maxCodeRequestCount, codeRequestWindow),
	}
}

func newWindowLimiter(limit int, window time.Duration) *httprate.RateLimiter {
	return httprate.NewRateLimiter(limit, window,
		// With an explicit counter, windows start at multiples of their length, which limitFailures relies on.
		httprate.WithLimitCounter(httprate.NewLocalLimitCounter(window)),
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}),
	)
}

// limitOperations is the api.StrictMiddlewareFunc that selects each operation's limits.
func (l *rateLimiter) limitOperations(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		var limited api.StrictHandlerFunc
		// An invalid email or phone has an empty key, and the operation then rejects it.
		switch request := request.(type) {
		case api.RegisterRequestObject, api.VerifyPhoneCodeRequestObject, api.ResetPasswordRequestObject,
			api.DownloadInvitePhotoRequestObject:
			limited = next
		case api.LogInRequestObject:
			email, _ := normalize.Email("email", request.Body.Email)
			limited = l.limitFailures(email, next)
		case api.ChangePasswordRequestObject:
			limited = l.limitFailures("password "+getUserID(ctx).String(), next)
		case api.GetInviteRequestObject, api.AcceptInviteRequestObject:
			limited = l.limitFailures("invite "+getUserID(ctx).String(), next)
		case api.RequestPhoneCodeRequestObject:
			phone, _ := normalize.Phone("phone", request.Body.Phone, request.Body.Region)
			limited = limitRequests(l.codeRequests, phone, next)
		case api.RequestPasswordResetRequestObject:
			email, _ := normalize.Email("email", request.Body.Email)
			limited = limitRequests(l.codeRequests, email, next)
		default:
			return next(ctx, w, r, request)
		}
		return limitRequests(l.addresses, l.getAddressKey(r), limited)(ctx, w, r, request)
	}
}

// limitPage counts every request for next against the address limit that the operations use.
func (l *rateLimiter) limitPage(next pageFunc) pageFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		if l.addresses.OnLimit(w, r, l.getAddressKey(r)) {
			return errRateLimited
		}
		return next(w, r)
	}
}

func (l *rateLimiter) getAddressKey(r *http.Request) string {
	return httprate.CanonicalizeIP(getClientAddress(r, l.trustedProxies).String())
}

// limitRequests counts every request for key. An empty key is not limited.
func limitRequests(limiter *httprate.RateLimiter, key string, next api.StrictHandlerFunc) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if key != "" && limiter.OnLimit(w, r, key) {
			return nil, errRateLimited
		}
		return next(ctx, w, r, request)
	}
}

// limitFailures counts the wrong guesses for key. It counts a request before running it and refunds any other
// outcome, so that concurrent guesses cannot exceed the limit.
func (l *rateLimiter) limitFailures(key string, next api.StrictHandlerFunc) api.StrictHandlerFunc {
	return limitRequests(
		l.failures,
		key,
		func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			response, err := next(ctx, w, r, request)
			if !isWrongGuess(err) {
				// The local counter never fails.
				_ = l.failures.Counter().IncrementBy(key, time.Now().UTC().Truncate(failureWindow), -1)
			}
			return response, err
		},
	)
}

func isWrongGuess(err error) bool {
	coded, ok := errors.AsType[*apperror.Error](err)
	return ok && (coded.Code == api.ErrorCodeInvalidCredentials || coded.Code == api.ErrorCodeInvalidInvite)
}
