package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGetClientAddress(t *testing.T) {
	t.Parallel()
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	cases := []struct{ name, peer, forwardedFor, expected string }{
		{"ignores the header from an untrusted peer", "203.0.113.1:80", "203.0.113.2", "203.0.113.1"},
		{"reads the header from a trusted proxy", "192.0.2.1:80", "203.0.113.2", "203.0.113.2"},
		{"skips a chain of trusted proxies", "192.0.2.1:80", "203.0.113.2, 192.0.2.2", "203.0.113.2"},
		{"ignores entries that the client sent", "192.0.2.1:80", "203.0.113.9, 203.0.113.2", "203.0.113.2"},
		{"stops at a malformed entry", "192.0.2.1:80", "unknown", "192.0.2.1"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}

			actual := getClientAddress(request, trustedProxies)

			require.Equal(t, testCase.expected, actual.String())
		})
	}
}
