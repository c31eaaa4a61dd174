package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
)

// Client sends requests as one user.
type Client struct {
	t       testing.TB
	handler http.Handler
	token   string
}

func NewClient(t testing.TB, handler http.Handler, token string) Client {
	return Client{t: t, handler: handler, token: token}
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.SendRequest(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	return c.SendRequest(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.SendRequest(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.SendRequest(http.MethodDelete, path, nil) }

// SendRequest sends a []byte body unchanged and any other body as JSON.
func (c Client) SendRequest(method, path string, body any) Response {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		content = lo.Must(json.Marshal(body))
	}
	request := httptest.NewRequestWithContext(c.t.Context(), method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", lo.Ternary(isRaw, "application/octet-stream", "application/json"))
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)
	return Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: c.t}
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem with this status and code.
func (r Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
	var details api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &details))
	require.Equal(r.t, expectedCode, details.Code)
	return details
}

// RequireFieldError fails the test unless the response reports this error for the field.
func (r Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) {
	r.t.Helper()
	details := r.RequireProblem(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.Contains(r.t, *details.Errors, api.FieldError{Field: field, Code: expectedCode})
}

// DecodeBody requires a 2xx status and returns the JSON body.
func DecodeBody[T any](response Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}
