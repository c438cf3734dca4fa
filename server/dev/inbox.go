package main

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
)

const inboxWaitTimeout = 10 * time.Second

type inboxMessage struct {
	Code      string `json:"code"`
	LinkToken string `json:"linkToken,omitempty"`
}

// inbox stands in for auth.Mailer and auth.OtpSender. It logs each code, and keeps each
// recipient's newest message for GET /dev/inbox.
type inbox struct {
	logger *slog.Logger

	mu        sync.Mutex
	mailboxes map[string]chan inboxMessage
}

func newInbox(logger *slog.Logger) *inbox {
	return &inbox{logger: logger, mailboxes: map[string]chan inboxMessage{}}
}

func (i *inbox) SendSignInEmail(ctx context.Context, address, code, linkURL string) error {
	i.logger.InfoContext(ctx, "sign-in email", "recipient", address, "code", code, "link", linkURL)
	_, linkToken, _ := strings.Cut(linkURL, "#linkToken=")
	i.replaceMessage(address, inboxMessage{Code: code, LinkToken: linkToken})
	return nil
}

func (i *inbox) SendOtp(ctx context.Context, phone, code string) error {
	i.logger.InfoContext(ctx, "sign-in SMS", "recipient", phone, "code", code)
	i.replaceMessage(phone, inboxMessage{Code: code})
	return nil
}

// serveMessage waits for a message to the recipient, then returns and removes it. The server also
// listens on the LAN for phones, so this route answers only on loopback.
func (i *inbox) serveMessage(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.String(http.StatusForbidden, "the inbox is available only on loopback")
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), inboxWaitTimeout)
	defer cancel()
	recipient := c.Query("recipient")
	select {
	case message := <-i.getMailbox(recipient):
		c.JSON(http.StatusOK, message)
	case <-ctx.Done():
		c.String(http.StatusNotFound, "no message for recipient %q within %s", recipient, inboxWaitTimeout)
	}
}

func (i *inbox) replaceMessage(recipient string, message inboxMessage) {
	mailbox := i.getMailbox(recipient)
	for {
		select {
		case mailbox <- message:
			return
		case <-mailbox: // Discards the unread message.
		}
	}
}

func (i *inbox) getMailbox(recipient string) chan inboxMessage {
	i.mu.Lock()
	defer i.mu.Unlock()
	if i.mailboxes[recipient] == nil {
		i.mailboxes[recipient] = make(chan inboxMessage, 1)
	}
	return i.mailboxes[recipient]
}
