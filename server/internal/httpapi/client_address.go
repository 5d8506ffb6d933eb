package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// getClientAddress returns the nearest address that is not a trusted proxy. It reads X-Forwarded-For
// from right to left, because the client controls every entry to the left of those that the proxies append.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	peer, err := netip.ParseAddrPort(r.RemoteAddr)
	if err != nil {
		return netip.Addr{}
	}
	address := peer.Addr().Unmap()
	entries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		forwarded, err := netip.ParseAddr(strings.TrimSpace(entry))
		if err != nil || !containsAddress(trustedProxies, address) {
			break
		}
		address = forwarded.Unmap()
	}
	return address
}

func containsAddress(prefixes []netip.Prefix, address netip.Addr) bool {
	return slices.ContainsFunc(prefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
