// Package smstest serves fixed responses to the clients of the SMS providers.
package smstest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"

	"miyar.app/server/internal/sms"
)

// The arguments of a call. The password needs escaping in a query and in JSON.
var (
	Credentials = sms.Credentials{Username: "908501234567", Password: `secret&"ş`, SenderName: "ORNEKKUYUM"}
	Message     = sms.Message{Phone: "+905321112233", Text: "Doğrulama kodunuz: 123456"}
)

// Request is what a client sent.
type Request struct {
	// Line holds the method and the URI.
	Line        string
	ContentType string
	Body        string
}

// ServeResponse returns an endpoint that answers one request.
func ServeResponse(t testing.TB, status int, body string) sms.Endpoint {
	t.Helper()
	endpoint, _ := RecordRequest(t, status, body)
	return endpoint
}

// RecordRequest is ServeResponse with a channel that receives the request.
func RecordRequest(t testing.TB, status int, body string) (sms.Endpoint, <-chan Request) {
	t.Helper()
	requests := make(chan Request, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requests <- Request{
			Line: r.Method + " " + r.RequestURI, ContentType: r.Header.Get("Content-Type"), Body: string(lo.Must(io.ReadAll(r.Body))),
		}
		w.WriteHeader(status)
		lo.Must(io.WriteString(w, body))
	}))
	t.Cleanup(server.Close)
	return sms.Endpoint{BaseURL: server.URL, Timeout: time.Minute}, requests
}

// ServeTimeout returns an endpoint with a short timeout whose server never answers.
func ServeTimeout(t testing.TB) sms.Endpoint {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { <-t.Context().Done() }))
	t.Cleanup(server.Close)
	return sms.Endpoint{BaseURL: server.URL, Timeout: 20 * time.Millisecond}
}
