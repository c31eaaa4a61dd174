package main

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/test/fake"
)

// faultsByNote makes the first send of an invoice with one of these notes fail.
var faultsByNote = map[string]fake.MysoftInterceptor{
	"dev-reject":  fake.RejectRequest("Kontör bakiyeniz yetersiz."),
	"dev-timeout": fake.DropResponse,
}

func newNoteInterceptor() fake.MysoftInterceptor {
	var failedETTNs sync.Map
	return func(request *http.Request, next func() *http.Response) (*http.Response, error) {
		var invoice struct {
			ETTN  string
			Notes []struct{ Note string }
		}
		if err := json.NewDecoder(lo.Must(request.GetBody())).Decode(&invoice); err != nil {
			return nil, err
		}
		if fault, ok := faultsByNote[lo.FirstOrEmpty(invoice.Notes).Note]; ok {
			if _, hasFailed := failedETTNs.LoadOrStore(invoice.ETTN, true); !hasFailed {
				return fault(request, next)
			}
		}
		return next(), nil
	}
}

// prepareIntegrator gives the in-memory integrator its faults and the documents of earlier runs.
func (d devTools) prepareIntegrator(ctx context.Context) error {
	d.fakes.Mysoft.InterceptOperation("invoiceOutbox", newNoteInterceptor())
	rows, err := d.dependencies.Pool.Query(ctx, "SELECT id, number FROM documents WHERE send_state = 'accepted'")
	if err != nil {
		return err
	}
	var id uuid.UUID
	var number string
	_, err = pgx.ForEachRow(rows, []any{&id, &number}, func() error {
		d.fakes.Mysoft.AddDocument(id, number)
		return nil
	})
	return err
}
