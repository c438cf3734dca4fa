package auth

import (
	"net/netip"
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/validation"
)

// Method is a way to sign in. An email address and a phone number are separate accounts.
type Method string

// The sign-in methods.
const (
	MethodEmail Method = "email"
	MethodPhone Method = "phone"
)

const (
	defaultPhoneRegion = "VN"
	ipv6SubnetBits     = 64
)

var formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)

var (
	errInvalidEmail = apierror.New(api.ErrorCodeInvalidEmail, "email is not a valid address")
	errInvalidPhone = apierror.New(api.ErrorCodeInvalidPhone, "phone is not a valid mobile number")
)

// normalizeTypedText converts the full-width characters of a Chinese keyboard, and removes the
// invisible direction marks that apps add to copied text.
func normalizeTypedText(input string) string {
	return formatCharacterPattern.ReplaceAllString(norm.NFKC.String(input), "")
}

// normalizeIdentifier maps every spelling of an email address or phone number to one string.
func normalizeIdentifier(method Method, input string) (string, error) {
	input = normalizeTypedText(input)
	if method == MethodEmail {
		return normalizeEmail(input)
	}
	return normalizePhone(input)
}

func normalizeEmail(input string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(input))
	if !validation.IsEmail(address) {
		return "", errInvalidEmail
	}
	return address, nil
}

func normalizePhone(input string) (string, error) {
	// The parser would map letters to keypad digits and ignore a trailing NUL.
	if strings.ContainsFunc(input, unicode.IsLetter) || strings.ContainsRune(input, 0) {
		return "", errInvalidPhone
	}
	number, err := phonenumbers.Parse(input, defaultPhoneRegion)
	if err != nil {
		return "", errInvalidPhone
	}
	numberType := phonenumbers.GetNumberType(number)
	if numberType != phonenumbers.MOBILE && numberType != phonenumbers.FIXED_LINE_OR_MOBILE {
		return "", errInvalidPhone
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// normalizeClientIP maps an IPv6 address to its subnet, because one client can use every address in it.
func normalizeClientIP(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
}
