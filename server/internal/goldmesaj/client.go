// Package goldmesaj is the client of GoldMesaj's SMS API, version 3.
//
// GoldMesaj does not document its responses. Their shapes come from open-source clients, which
// disagree on whether a scalar is a string or a number.
package goldmesaj

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/sms"
)

// validityHours is the shortest period that is known to be accepted.
const validityHours = "23"

// Client implements sms.Provider.
type Client struct {
	Endpoint sms.Endpoint
}

// SendMessage implements sms.Provider.
func (c Client) SendMessage(ctx context.Context, credentials sms.Credentials, message sms.Message) error {
	_, err := c.sendRequest(ctx, "/sendSMS", credentials, map[string]any{
		"sdate":   "",
		"vperiod": validityHours,
		"gate":    "0",
		"message": map[string]any{
			"sender": credentials.SenderName,
			"text":   message.Text,
			"utf8":   "1",
			"gsm":    []string{strings.TrimPrefix(message.Phone, "+")},
		},
	})
	return err
}

// GetBalance implements sms.Provider.
func (c Client) GetBalance(ctx context.Context, credentials sms.Credentials) (int, error) {
	result, err := c.sendRequest(ctx, "/kredi/get", credentials, nil)
	if err != nil {
		return 0, err
	}
	var balance decimal.NullDecimal
	if json.Unmarshal(result, &balance) != nil || !balance.Valid {
		return 0, errors.New("goldmesaj: balance result is not a number")
	}
	return int(balance.Decimal.IntPart()), nil
}

// ListSenderNames implements sms.Provider.
func (c Client) ListSenderNames(ctx context.Context, credentials sms.Credentials) ([]string, error) {
	result, err := c.sendRequest(ctx, "/alfanumerik/getList", credentials, nil)
	if err != nil && !errors.Is(err, errUnknownResponse) {
		return nil, err
	}
	var names []string
	if json.Unmarshal(result, &names) != nil || names == nil {
		return nil, errors.ErrUnsupported
	}
	return names, nil
}

func (c Client) sendRequest(ctx context.Context, path string, credentials sms.Credentials, fields map[string]any) (json.RawMessage, error) {
	body := lo.Assign(fields, map[string]any{"username": credentials.Username, "password": credentials.Password})
	response, err := c.Endpoint.SendJSON(ctx, path, body)
	if err != nil {
		return nil, fmt.Errorf("goldmesaj: %w", err)
	}
	result, err := readResult(response)
	if err != nil {
		return nil, fmt.Errorf("goldmesaj: %w: HTTP status %d", err, response.Status)
	}
	return result, nil
}
