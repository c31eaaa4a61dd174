package kmts

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/validation"
)

const (
	notFoundText     = "Label not found"
	maxResponseBytes = 64 << 10
)

// ErrLabelNotFound is the registry's answer that no label has the code.
var ErrLabelNotFound = errors.New("label not found")

// Label is the registry's record of one bullion product.
type Label struct {
	Product     string
	Purity      string
	WeightGrams decimal.Decimal
	Refinery    string
	IsActivated bool
}

// Client reads the registry. Any error other than ErrLabelNotFound means that it gave no answer.
type Client interface {
	LookUpLabel(ctx context.Context, code string) (Label, error)
}

// HTTPClient calls a gateway with Miyar's own contract, because the registry publishes no API. Its
// tags name its environment variables.
type HTTPClient struct {
	URL     string        `env:"KMTS_URL"`
	Token   string        `env:"KMTS_TOKEN"`
	Timeout time.Duration `env:"KMTS_TIMEOUT" envDefault:"10s"`
}

type labelResponse struct {
	Product   string          `json:"product" validate:"notblank,text,max=200"`
	Purity    string          `json:"purity" validate:"notblank,text,max=50"`
	WeightG   decimal.Decimal `json:"weight_g" validate:"decimal,decimal_above=0"`
	Refinery  string          `json:"refinery" validate:"notblank,text,max=200"`
	Activated *bool           `json:"activated" validate:"required"`
}

// LookUpLabel implements Client.
func (c HTTPClient) LookUpLabel(ctx context.Context, code string) (Label, error) {
	if c.URL == "" {
		return Label{}, errors.New("KMTS_URL is not set")
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.URL, bytes.NewReader(lo.Must(json.Marshal(api.KmtsLookup{Code: code}))))
	if err != nil {
		return Label{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := (&http.Client{Timeout: c.Timeout}).Do(request)
	if err != nil {
		return Label{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return Label{}, err
	}
	return decodeLabel(response.StatusCode, content)
}

func decodeLabel(status int, content []byte) (Label, error) {
	// A wrong KMTS_URL gives a 404 too, and must not present a genuine label as unregistered.
	if status == http.StatusNotFound && bytes.Contains(content, []byte(notFoundText)) {
		return Label{}, ErrLabelNotFound
	}
	if status != http.StatusOK {
		return Label{}, fmt.Errorf("response has HTTP status %d", status)
	}
	var body labelResponse
	if err := json.Unmarshal(content, &body); err != nil {
		return Label{}, fmt.Errorf("decode response: %w", err)
	}
	if err := validation.CheckStruct(body); err != nil {
		return Label{}, fmt.Errorf("validate response: %w", err)
	}
	return Label{Product: body.Product, Purity: body.Purity, WeightGrams: body.WeightG, Refinery: body.Refinery, IsActivated: *body.Activated}, nil
}
