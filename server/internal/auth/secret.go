package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"regexp"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
)

var (
	codePattern          = regexp.MustCompile(`^[0-9]{6}$`)
	codeSeparatorPattern = regexp.MustCompile(`[\s-]`)
)

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func normalizeCode(input string) (string, error) {
	code := codeSeparatorPattern.ReplaceAllString(normalizeTypedText(input), "")
	if !codePattern.MatchString(code) {
		return "", apierror.New(api.ErrorCodeInvalidCode, "code must be six digits")
	}
	return code, nil
}

func hashLinkToken(linkToken string) []byte {
	hash := sha256.Sum256([]byte(linkToken))
	return hash[:]
}
