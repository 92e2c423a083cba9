package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClientAddressComesOnlyFromTrustedProxies(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, testCase := range map[string]struct {
		peer         string
		forwardedFor []string
		expected     string
	}{
		"untrusted peer":       {"203.0.113.1:1234", []string{"203.0.113.2"}, "203.0.113.1"},
		"no header":            {"10.0.0.1:1234", nil, "10.0.0.1"},
		"entry set by client":  {"10.0.0.1:1234", []string{"203.0.113.9, 203.0.113.2"}, "203.0.113.2"},
		"header set by client": {"10.0.0.1:1234", []string{"203.0.113.9", "203.0.113.2"}, "203.0.113.2"},
		"two proxies":          {"10.0.0.1:1234", []string{"203.0.113.2, 10.0.0.2"}, "203.0.113.2"},
		"entry with port":      {"[::ffff:10.0.0.1]:1234", []string{"[2001:db8::1]:4321"}, "2001:db8::1"},
		"malformed entry":      {"10.0.0.1:1234", []string{"203.0.113.9, unknown"}, "10.0.0.1"},
	} {
		request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}

		assert.Equal(t, testCase.expected, resolveClientAddress(request, trustedProxies).String(), name)
	}
}
