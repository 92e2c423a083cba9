package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

type clientAddressKey struct{}

func getClientAddress(ctx context.Context) netip.Addr {
	return ctx.Value(clientAddressKey{}).(netip.Addr)
}

func (h *Handlers) storeClientAddress(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		address := resolveClientAddress(r, h.TrustedProxies)
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), clientAddressKey{}, address)))
	})
}

// resolveClientAddress follows X-Forwarded-For from the right for as long as the sender of the
// entry is a trusted proxy. The entries further left are whatever the client chose to send.
func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	address := parseAddress(r.RemoteAddr)
	entries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
		forwarded := parseAddress(strings.TrimSpace(entry))
		if !isTrusted || !forwarded.IsValid() {
			break
		}
		address = forwarded
	}
	return address
}

// parseAddress accepts an IP address with or without a port. Other text gives the zero Addr.
func parseAddress(text string) netip.Addr {
	if addressWithPort, err := netip.ParseAddrPort(text); err == nil {
		return addressWithPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
