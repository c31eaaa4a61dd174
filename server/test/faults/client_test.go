//go:build faults

package faults_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/deployment"
)

const (
	// requestTimeout is the app's.
	requestTimeout = 30 * time.Second
	retryDelay     = 200 * time.Millisecond
)

// client is a phone behind a load balancer: each attempt goes to a random target.
type client struct {
	t          testing.TB
	httpClient *http.Client
	token      string
	targets    atomic.Pointer[[]*deployment.Server]
	// isLosingResponses discards the response to each request's first attempt.
	isLosingResponses atomic.Bool

	attemptCount, retryCount atomic.Int64
}

// problemError is a 4xx response.
type problemError struct{ api.Problem }

func (e problemError) Error() string { return fmt.Sprintf("%s: %s", e.Code, lo.FromPtr(e.Detail)) }

func hasProblemCode(err error, codes ...api.ErrorCode) bool {
	problem, ok := errors.AsType[problemError](err)
	return ok && slices.Contains(codes, problem.Code)
}

func (c *client) setTargets(servers ...*deployment.Server) {
	c.targets.Store(new(slices.Clone(servers)))
}

func (c *client) selectTargetURL() string { return lo.Sample(*c.targets.Load()).URL }

// sendRequest repeats the same request after a lost response or a 5xx. A 500 also fails the test,
// because an unavailable dependency must be reported as 502 or 503.
func sendRequest[Result any](c *client, method, path string, body any) (result Result, err error) {
	// An SMS code is single-use, so repeating its requests would stop every verification at its first step.
	if c.isLosingResponses.Load() && !strings.HasPrefix(path, "/auth/") {
		_, _, _ = c.sendAttempt(method, path, body)
	}
	for c.t.Context().Err() == nil {
		status, content, err := c.sendAttempt(method, path, body)
		switch {
		case err != nil || status >= http.StatusInternalServerError:
			assert.NotEqual(c.t, http.StatusInternalServerError, status, "%s %s: %s", method, path, content)
			c.retryCount.Add(1)
			time.Sleep(retryDelay)
		case status >= http.StatusBadRequest:
			var problem problemError
			decodingErr := json.Unmarshal(content, &problem)
			return result, errors.Join(fmt.Errorf("%s %s: %w", method, path, problem), decodingErr)
		case status == http.StatusNoContent:
			return result, nil
		default:
			err := json.Unmarshal(content, &result)
			return result, err
		}
	}
	return result, c.t.Context().Err()
}

func (c *client) sendAttempt(method, path string, body any) (status int, content []byte, err error) {
	c.attemptCount.Add(1)
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		content = lo.Must(json.Marshal(body))
	}
	request := lo.Must(http.NewRequestWithContext(c.t.Context(), method, c.selectTargetURL()+path, bytes.NewReader(content)))
	request.Header.Set("Authorization", "Bearer "+c.token)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	content, err = io.ReadAll(response.Body)
	return response.StatusCode, content, err
}
