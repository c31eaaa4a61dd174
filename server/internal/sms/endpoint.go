package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const maxResponseBytes = 1 << 20

// Endpoint sends HTTP requests to a provider. Its errors omit the URL, whose query can hold a password.
type Endpoint struct {
	BaseURL string
	Timeout time.Duration
}

// Response has a status that only the provider's client can interpret: neither 429 nor 5xx.
type Response struct {
	Status int
	Body   []byte
}

// SendQuery sends a GET request.
func (e Endpoint) SendQuery(ctx context.Context, path string, query url.Values) (Response, error) {
	return e.sendRequest(ctx, http.MethodGet, path+"?"+query.Encode(), nil)
}

// SendJSON sends a POST request.
func (e Endpoint) SendJSON(ctx context.Context, path string, body any) (Response, error) {
	content, err := json.Marshal(body)
	if err != nil {
		return Response{}, fmt.Errorf("encode body of %s: %w", path, err)
	}
	return e.sendRequest(ctx, http.MethodPost, path, content)
}

func (e Endpoint) sendRequest(ctx context.Context, method, target string, content []byte) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, strings.TrimSuffix(e.BaseURL, "/")+target, bytes.NewReader(content))
	if err != nil {
		return Response{}, newTransportError(err)
	}
	request.Header.Set("Accept", "*/*")
	if content != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	// A redirect would pass the credentials to another URL.
	client := http.Client{
		Timeout:       e.Timeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	response, err := client.Do(request)
	if err != nil {
		return Response{}, newTransportError(err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	switch {
	case err != nil:
		return Response{}, newTransportError(err)
	case response.StatusCode == http.StatusTooManyRequests:
		return Response{}, ErrRateLimited
	case response.StatusCode >= http.StatusInternalServerError:
		return Response{}, fmt.Errorf("%w: HTTP status %d", ErrUnreachable, response.StatusCode)
	}
	return Response{Status: response.StatusCode, Body: bytes.TrimSpace(body)}, nil
}

func newTransportError(cause error) error {
	if urlError, ok := errors.AsType[*url.Error](cause); ok {
		cause = urlError.Err
	}
	return fmt.Errorf("%w: %w", ErrUnreachable, cause)
}
