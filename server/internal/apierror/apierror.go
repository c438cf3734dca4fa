// Package apierror defines the errors that a client may see. Any other error becomes a 500.
package apierror

import (
	"fmt"
	"time"

	"vaoca/server/api"
)

// Error is a failure with one of the contract's error codes.
type Error struct {
	Code           api.ErrorCode
	Message        string
	RetryAfter     time.Duration
	InvalidRecords []api.InvalidRecord
	// Cause is logged and never sent to the client.
	Cause error
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %v", e.Message, e.Cause)
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.Cause }
