// Package verimor is the client of Verimor's SMS API, version 2.
//
// Verimor publishes two guides whose success bodies differ: a bare value in one and a JSON object
// in the other. The client reads both.
package verimor

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/sms"
)

// validityPeriod, in HH:MM, stops the delivery of a code that has expired.
const validityPeriod = "00:05"

// Client implements sms.Provider.
type Client struct {
	Endpoint sms.Endpoint
}

// SendMessage implements sms.Provider. It omits datacoding, which Verimor then derives from the text.
func (c Client) SendMessage(ctx context.Context, credentials sms.Credentials, message sms.Message) error {
	body, err := readResponse(c.Endpoint.SendJSON(ctx, "/v2/send.json", map[string]any{
		"username":    credentials.Username,
		"password":    credentials.Password,
		"source_addr": credentials.SenderName,
		"valid_for":   validityPeriod,
		"messages":    []map[string]string{{"dest": formatDestination(message.Phone), "msg": message.Text}},
	}))
	if err != nil {
		return err
	}
	_, err = decodeValue[json.Number](body, "campaign_id")
	return err
}

// GetBalance implements sms.Provider.
func (c Client) GetBalance(ctx context.Context, credentials sms.Credentials) (int, error) {
	body, err := c.sendQuery(ctx, "/v2/balance", credentials)
	if err != nil {
		return 0, err
	}
	balance, err := decodeValue[decimal.Decimal](body, "balance")
	return int(balance.IntPart()), err
}

// ListSenderNames implements sms.Provider.
func (c Client) ListSenderNames(ctx context.Context, credentials sms.Credentials) ([]string, error) {
	body, err := c.sendQuery(ctx, "/v2/headers", credentials)
	if err != nil {
		return nil, err
	}
	var items []json.RawMessage
	if json.Unmarshal(body, &items) != nil {
		return nil, errors.New("verimor: header list is not a JSON array")
	}
	return lo.MapErr(items, func(item json.RawMessage, _ int) (string, error) { return decodeValue[string](item, "header") })
}

func (c Client) sendQuery(ctx context.Context, path string, credentials sms.Credentials) ([]byte, error) {
	query := url.Values{"username": {credentials.Username}, "password": {credentials.Password}}
	return readResponse(c.Endpoint.SendQuery(ctx, path, query))
}

func readResponse(response sms.Response, err error) ([]byte, error) {
	if err == nil && response.Status != http.StatusOK {
		err = classifyFailure(response)
	}
	if err != nil {
		return nil, fmt.Errorf("verimor: %w", err)
	}
	return response.Body, nil
}

// decodeValue reads a bare JSON value, or the named field of an object.
func decodeValue[T any](content []byte, field string) (T, error) {
	var fields map[string]json.RawMessage
	if json.Unmarshal(content, &fields) == nil {
		content = fields[field]
	}
	var value T
	if json.Unmarshal(content, &value) != nil {
		return value, fmt.Errorf("verimor: response has no %s", field)
	}
	return value, nil
}

// formatDestination returns 905XXXXXXXXX for a Turkish number, and a 00 prefix for any other.
func formatDestination(phoneE164 string) string {
	digits := strings.TrimPrefix(phoneE164, "+")
	if strings.HasPrefix(digits, "90") {
		return digits
	}
	return "00" + digits
}
