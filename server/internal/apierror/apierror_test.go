package apierror_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaoca/server/internal/apierror"
)

func TestErrorTextIncludesTheCause(t *testing.T) {
	assert.EqualError(t, &apierror.Error{Message: "queue is unavailable", Cause: io.EOF}, "queue is unavailable: EOF")
}

func TestErrorWrapsTheCause(t *testing.T) {
	assert.ErrorIs(t, &apierror.Error{Cause: io.EOF}, io.EOF)
}
