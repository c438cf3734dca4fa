package httpapi

import (
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"vaoca/server/api"
	"vaoca/server/internal/apierror"
	"vaoca/server/internal/validation"
)

const (
	maxAuthBodyBytes   = 4 << 10
	maxPushBodyBytes   = 2 << 20
	maxPushRecordCount = 5000
	// maxProfileBytes is over twice the size of the largest valid profile.
	maxProfileBytes = 256 << 10
)

func decodeAuthRequest[Request any](c *gin.Context) (request Request, err error) {
	body, err := readBody(c, maxAuthBodyBytes)
	if err != nil {
		return request, err
	}
	return parseRequest[Request](body)
}

func decodePushRequest(c *gin.Context) (api.PushRequest, error) {
	body, err := readBody(c, maxPushBodyBytes)
	if err != nil {
		return api.PushRequest{}, err
	}
	if err := checkPushSize(body); err != nil {
		return api.PushRequest{}, err
	}
	return parseRequest[api.PushRequest](body)
}

// listLength decodes a JSON array of objects as its length. It adds up the lengths of a repeated
// property, since the decoder allocates each of them.
type listLength int

func (l *listLength) UnmarshalJSON(data []byte) error {
	var records []struct{}
	err := json.Unmarshal(data, &records)
	*l += listLength(len(records))
	return err
}

// checkPushSize measures a push without allocating its records: decoded, 2 MiB of "{}," would
// take over 70 MB.
func checkPushSize(body []byte) error {
	var push struct {
		Profile        *json.RawMessage `json:"profile"`
		XpByDay        listLength       `json:"xpByDay"`
		Cards          listLength       `json:"cards"`
		LessonProgress listLength       `json:"lessonProgress"`
		Attempts       listLength       `json:"attempts"`
	}
	if err := unmarshalBody(body, &push); err != nil {
		return err
	}
	recordCount := push.XpByDay + push.Cards + push.LessonProgress + push.Attempts
	if push.Profile != nil {
		if len(*push.Profile) > maxProfileBytes {
			return apierror.New(api.ErrorCodePayloadTooLarge, "profile exceeds %d bytes", maxProfileBytes)
		}
		recordCount++
	}
	if recordCount > maxPushRecordCount {
		return apierror.New(api.ErrorCodePayloadTooLarge, "a push holds at most %d records, got %d", maxPushRecordCount, recordCount)
	}
	return nil
}

func readBody(c *gin.Context, maxBytes int64) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apierror.New(api.ErrorCodePayloadTooLarge, "request body exceeds %d bytes", maxBytes)
	}
	if err != nil {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "request body is incomplete")
	}
	return body, nil
}

func parseRequest[Request any](body []byte) (request Request, err error) {
	if err := unmarshalBody(body, &request); err != nil {
		return request, err
	}
	return request, validateRequest(request)
}

func unmarshalBody(body []byte, target any) error {
	err := json.Unmarshal(body, target)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return apierror.New(api.ErrorCodeInvalidRequest, "%s cannot be JSON %s", cmp.Or(typeError.Field, "request body"), typeError.Value)
	}
	if err != nil {
		return apierror.New(api.ErrorCodeInvalidRequest, "request body is malformed: %v", err)
	}
	return nil
}

func validateRequest(request any) error {
	if err := validation.CheckStruct(request); err != nil {
		return apierror.New(api.ErrorCodeInvalidRequest, "%v", err)
	}
	return nil
}
