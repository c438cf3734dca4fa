package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"regexp"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
)

// sensitiveTextPattern matches email addresses, link tokens, phone numbers and codes.
var sensitiveTextPattern = regexp.MustCompile(`\S+@\S+|linkToken=\w+|\d(?:[ -]?\d){5,}`)

// DeliverChallenge generates the challenge's secrets, stores their hashes and sends them. They are
// generated here and not in RequestChallenge, so that they never enter the job queue.
func (s *Service) DeliverChallenge(ctx context.Context, challengeID string) error {
	var challenge challengeRow
	err := s.DB.WithContext(ctx).Take(&challenge, "id = ? AND expires_at > ?", challengeID, s.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil // The challenge expired or was deleted while the job was queued.
	}
	if err != nil {
		return fmt.Errorf("select challenge: %w", err)
	}
	if !s.IsMethodEnabled(challenge.Method) {
		return fmt.Errorf("this instance has no sender for method %s", challenge.Method)
	}

	code, err := generateCode()
	if err != nil {
		return err
	}
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.Policy.CodeHashCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	linkToken := rand.Text()
	hashes := challengeRow{CodeHash: codeHash, LinkTokenHash: hashLinkToken(linkToken)}
	if err := s.DB.WithContext(ctx).Model(&challenge).Updates(hashes).Error; err != nil {
		return fmt.Errorf("store challenge hashes: %w", err)
	}

	if err := s.sendSecrets(ctx, challenge, code, linkToken); err != nil {
		// A sender's error often quotes the recipient or the message, and this error is logged.
		return fmt.Errorf("send %s challenge: %s", challenge.Method, sensitiveTextPattern.ReplaceAllString(err.Error(), "[redacted]"))
	}
	return nil
}

func (s *Service) sendSecrets(ctx context.Context, challenge challengeRow, code, linkToken string) error {
	if challenge.Method == MethodPhone {
		return s.OtpSender.SendOtp(ctx, challenge.Identifier, code)
	}
	// Browsers do not send the fragment, so the token reaches no access log.
	linkURL := s.PublicURL.JoinPath("auth", "email-link")
	linkURL.Fragment = "linkToken=" + linkToken
	return s.Mailer.SendSignInEmail(ctx, challenge.Identifier, code, linkURL.String())
}
