// Package mysoft is the client of Mysoft's e-document API, version 8.
package mysoft

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"sync"
	"time"

	"github.com/samber/lo"
)

const maxResponseBytes = 32 << 20

// ErrCredentialsRejected reports that Mysoft does not accept an account's client ID and secret.
var ErrCredentialsRejected = errors.New("mysoft rejected the credentials")

// RejectionError is Mysoft's answer that it did not perform an operation. After any other error
// except ErrCredentialsRejected, the outcome of the operation is unknown.
type RejectionError struct {
	Code string
	// Message is Turkish text for the user. It can quote personal data, so Error omits it.
	Message string
}

func (e *RejectionError) Error() string {
	return fmt.Sprintf("mysoft rejected the request with errorCode %q", e.Code)
}

// IsRejection reports whether err is a RejectionError.
func IsRejection(err error) bool {
	_, ok := errors.AsType[*RejectionError](err)
	return ok
}

// Settings holds the options that all accounts share. Its tags name their environment variables.
type Settings struct {
	BaseURL string `env:"MYSOFT_URL" envDefault:"https://edocumentapi.mysoft.com.tr"`
	// ConnectorGUID identifies the software vendor to Mysoft.
	ConnectorGUID string        `env:"MYSOFT_CONNECTOR_GUID"`
	Timeout       time.Duration `env:"MYSOFT_TIMEOUT" envDefault:"10s"`
}

// Account is one organisation's access key. TaxID selects the company if the key covers several.
type Account struct {
	ClientID     string
	ClientSecret string
	TaxID        string
}

// Client serves every organisation and is safe for concurrent use.
type Client struct {
	Settings   Settings
	httpClient *http.Client
	// tokens maps an Account to its *oauth2.Token.
	tokens sync.Map
}

func NewClient(settings Settings, transport http.RoundTripper) *Client {
	return &Client{Settings: settings, httpClient: &http.Client{Transport: transport}}
}

// operation is one API request. It is a POST if it has a body, and otherwise a GET.
type operation struct {
	path  string
	query url.Values
	body  any
}

type envelope[Data any] struct {
	Data      Data   `json:"data"`
	Succeed   *bool  `json:"succeed"`
	Message   string `json:"message"`
	ErrorCode string `json:"errorCode"`
}

// callAPI returns the `data` of a successful response. Settings.Timeout includes token renewal.
func callAPI[Data any](ctx context.Context, c *Client, account Account, call operation) (Data, error) {
	ctx, cancel := context.WithTimeout(ctx, c.Settings.Timeout)
	defer cancel()
	status, content, err := c.sendRequest(ctx, account, call)
	if status == http.StatusUnauthorized {
		c.tokens.Delete(account)
		status, content, err = c.sendRequest(ctx, account, call)
	}
	var data Data
	if err == nil {
		data, err = decodeResponse[Data](status, content)
	}
	if err != nil {
		return data, fmt.Errorf("call %s: %w", call.path, err)
	}
	return data, nil
}

func (c *Client) sendRequest(ctx context.Context, account Account, call operation) (status int, content []byte, err error) {
	token, err := c.getToken(ctx, account)
	if err != nil {
		return 0, nil, err
	}
	method, body := http.MethodGet, []byte(nil)
	if call.body != nil {
		method, body = http.MethodPost, lo.Must(json.Marshal(call.body))
	}
	request, err := http.NewRequestWithContext(ctx, method, c.Settings.BaseURL+"/api"+call.path, bytes.NewReader(body))
	if err != nil {
		return 0, nil, err
	}
	request.URL.RawQuery = call.query.Encode()
	request.Header.Set("Accept", "application/json")
	request.Header.Set("Content-Type", "application/json")
	token.SetAuthHeader(request)

	response, err := c.httpClient.Do(request)
	if err != nil {
		// The wrapping *url.Error quotes the query, which can hold a national ID.
		return 0, nil, errors.Unwrap(err)
	}
	defer response.Body.Close()
	content, err = io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, content, err
}

func decodeResponse[Data any](status int, content []byte) (Data, error) {
	var response envelope[Data]
	decodeErr := json.Unmarshal(content, &response)
	isRefusal := response.Succeed != nil && !*response.Succeed
	isTransient := status >= http.StatusInternalServerError || status == http.StatusTooManyRequests || status == http.StatusRequestTimeout
	switch {
	case status == http.StatusUnauthorized || status == http.StatusForbidden:
		return response.Data, ErrCredentialsRejected
	case status == http.StatusBadRequest || (isRefusal && !isTransient):
		return response.Data, &RejectionError{Code: response.ErrorCode, Message: response.Message}
	case status != http.StatusOK:
		return response.Data, fmt.Errorf("response has HTTP status %d", status)
	case decodeErr != nil:
		return response.Data, fmt.Errorf("decode response: %w", decodeErr)
	case response.Succeed == nil:
		return response.Data, errors.New("response has no succeed field")
	}
	return response.Data, nil
}
