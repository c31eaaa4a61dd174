package fake

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"time"
)

// DropRequest is a MysoftInterceptor for a timeout before Mysoft received the request.
func DropRequest(*http.Request, func() *http.Response) (*http.Response, error) {
	return nil, context.DeadlineExceeded
}

// DropResponse is a MysoftInterceptor for a timeout after Mysoft processed the request.
func DropResponse(_ *http.Request, next func() *http.Response) (*http.Response, error) {
	return nil, errors.Join(context.DeadlineExceeded, next().Body.Close())
}

// ReplaceResponse returns an interceptor that answers with a JSON body and processes nothing.
func ReplaceResponse(status int, body any) MysoftInterceptor {
	return func(*http.Request, func() *http.Response) (*http.Response, error) {
		recorder := httptest.NewRecorder()
		writeMysoftJSON(recorder, status, body)
		return recorder.Result(), nil
	}
}

// RejectRequest returns an interceptor that answers `succeed: false` with a message.
func RejectRequest(message string) MysoftInterceptor {
	return ReplaceResponse(http.StatusOK, map[string]any{"succeed": false, "message": message})
}

// DelayRequest returns an interceptor that adds latency.
func DelayRequest(latency time.Duration) MysoftInterceptor {
	return func(request *http.Request, next func() *http.Response) (*http.Response, error) {
		select {
		case <-time.After(latency):
			return next(), nil
		case <-request.Context().Done():
			return nil, request.Context().Err()
		}
	}
}
