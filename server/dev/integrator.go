package main

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"miyar.app/server/test/fake"
)

// faultsByNote makes the first send of an invoice with one of these notes fail, and its further
// sends for the duration.
var faultsByNote = map[string]struct {
	interceptor fake.MysoftInterceptor
	duration    time.Duration
}{
	"dev-outage":  {interceptor: fake.DropRequest, duration: time.Minute},
	"dev-reject":  {interceptor: fake.RejectRequest("Kontör bakiyeniz yetersiz.")},
	"dev-timeout": {interceptor: fake.DropResponse},
}

func newNoteInterceptor() fake.MysoftInterceptor {
	var firstSendTimes sync.Map
	return func(request *http.Request, next func() *http.Response) (*http.Response, error) {
		var invoice struct {
			ETTN  string
			Notes []struct{ Note string }
		}
		if err := json.NewDecoder(lo.Must(request.GetBody())).Decode(&invoice); err != nil {
			return nil, err
		}
		if fault, ok := faultsByNote[lo.FirstOrEmpty(invoice.Notes).Note]; ok {
			firstSendTime, isRepeated := firstSendTimes.LoadOrStore(invoice.ETTN, time.Now())
			if !isRepeated || time.Since(firstSendTime.(time.Time)) < fault.duration {
				return fault.interceptor(request, next)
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
