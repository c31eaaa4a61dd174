package httpserver

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"time"
)

// StreamResponse sends a body of unknown length as writeBody produces it. The status is sent before
// the outcome is known, so an error aborts the connection and the client sees a failed transfer.
func StreamResponse(w http.ResponseWriter, logger *slog.Logger, contentType string, writeBody func(io.Writer) error) {
	w.Header().Set("Content-Type", contentType)
	err := writeBody(deadlineWriter{w})
	if err == nil {
		return
	}
	if !errors.Is(err, context.Canceled) {
		logger.Error("response stream failed", "request_id", w.Header().Get(requestIDHeader), "error", err)
	}
	panic(http.ErrAbortHandler)
}

// deadlineWriter applies writeTimeout to each write instead of the whole response.
type deadlineWriter struct {
	response http.ResponseWriter
}

func (d deadlineWriter) Write(content []byte) (int, error) {
	err := http.NewResponseController(d.response).SetWriteDeadline(time.Now().Add(writeTimeout))
	if err != nil && !errors.Is(err, http.ErrNotSupported) {
		return 0, err
	}
	return d.response.Write(content)
}
