package mail

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"
)

// Length limits of RFC 5321, in bytes.
const (
	maxAddressLength   = 254
	maxLocalPartLength = 64
)

var (
	localPartPattern = regexp.MustCompile("^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*$")
	domainPattern    = regexp.MustCompile(`^([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$`)
)

// NormalizeAddress returns the canonical form of one typed or pasted email address: lower-case
// ASCII, with an internationalized domain in Punycode. A display name or a list is invalid.
func NormalizeAddress(input string) (address string, isValid bool) {
	trimmed := strings.TrimFunc(input, isInvisible)
	if len(trimmed) > maxAddressLength {
		return "", false
	}
	// NFKC maps the full-width characters of East Asian keyboards to ASCII.
	localPart, unicodeDomain, _ := strings.Cut(strings.ToLower(norm.NFKC.String(trimmed)), "@")
	if len(localPart) > maxLocalPartLength || !localPartPattern.MatchString(localPart) {
		return "", false
	}
	domain, err := idna.Lookup.ToASCII(unicodeDomain)
	address = localPart + "@" + domain
	if err != nil || !domainPattern.MatchString(domain) || len(address) > maxAddressLength {
		return "", false
	}
	return address, true
}

// isInvisible matches white space and the format characters, such as direction marks, that
// surround pasted text.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
