package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
)

// statusClientClosedRequest appears only in the log, where it keeps disconnects apart from 5xx.
const statusClientClosedRequest = 499

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	api.ErrorCodeInvalidEmail:       http.StatusBadRequest,
	api.ErrorCodeInvalidPhone:       http.StatusBadRequest,
	api.ErrorCodeInvalidCode:        http.StatusBadRequest,
	api.ErrorCodeChallengeExpired:   http.StatusBadRequest,
	api.ErrorCodeTooManyGuesses:     http.StatusBadRequest,
	api.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	api.ErrorCodeMethodDisabled:     http.StatusForbidden,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeStaleRevision:      http.StatusConflict,
	api.ErrorCodePayloadTooLarge:    http.StatusRequestEntityTooLarge,
	api.ErrorCodeInvalidRecords:     http.StatusUnprocessableEntity,
	api.ErrorCodeQuotaExceeded:      http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeInternalError:      http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
}

// writeResult writes err if it is not nil, and otherwise status and body.
func writeResult(c *gin.Context, status int, body any, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(status, body)
}

func abortWithError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	apiError, ok := errors.AsType[*apierror.Error](err)
	if !ok {
		apiError = apierror.New(api.ErrorCodeInternalError, "internal server error")
	}
	status := statusByErrorCode[apiError.Code]
	switch {
	case status == http.StatusUnauthorized:
		c.Header("WWW-Authenticate", "Bearer")
	case status == http.StatusTooManyRequests:
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	case status >= http.StatusInternalServerError:
		_ = c.Error(err) // Read by logRequests.
	}
	c.AbortWithStatusJSON(status, api.Error{Code: apiError.Code, Message: apiError.Message, InvalidRecords: apiError.InvalidRecords})
}
