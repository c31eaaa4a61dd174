package fake

import (
	"context"
	"errors"
	"strings"

	"github.com/shopspring/decimal"

	"miyar.app/server/internal/kmts"
)

// The label codes that KMTS knows.
const (
	ActiveLabelCode      = "KMTS-0001"
	InactiveLabelCode    = "KMTS-0002"
	UnavailableLabelCode = "KMTS-0503"
)

// KMTS is a registry with two labels.
type KMTS struct{}

// LookUpLabel implements kmts.Client.
func (KMTS) LookUpLabel(_ context.Context, code string) (kmts.Label, error) {
	switch strings.ToUpper(code) {
	case ActiveLabelCode:
		return kmts.Label{Product: "Gram altın", Purity: "995.0", WeightGrams: decimal.NewFromInt(10), Refinery: "Örnek Rafineri", IsActivated: true}, nil
	case InactiveLabelCode:
		return kmts.Label{Product: "Külçe altın", Purity: "999.9", WeightGrams: decimal.NewFromInt(100), Refinery: "Deneme Altın Rafinerisi"}, nil
	case UnavailableLabelCode:
		return kmts.Label{}, errors.New("simulated registry outage")
	default:
		return kmts.Label{}, kmts.ErrLabelNotFound
	}
}
