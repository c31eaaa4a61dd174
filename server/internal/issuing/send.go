package issuing

import (
	"context"
	"errors"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/documents"
	"miyar.app/server/internal/integrator"
	"miyar.app/server/internal/mysoft"
	"miyar.app/server/internal/problem"
)

// outcome is the result of a send: accepted, rejected or unknown. The last two have a failure.
type outcome struct {
	state   api.SendState
	failure *problem.Error
	// onLeaseEnd, if set, runs before the outcome is committed. The series' next issue can then run
	// its checks concurrently, and its own lease insert waits for that commit.
	onLeaseEnd func()
}

// getIssuerAccount selects the company under which a document was numbered, because the
// organisation can connect another company afterwards.
func (s *Service) getIssuerAccount(ctx context.Context, record documents.Record) (mysoft.Account, error) {
	account, err := s.Integrator.GetAccount(ctx, record.OrgID)
	account.TaxID = record.Issuer.TaxID
	return account, err
}

func (s *Service) sendDocument(ctx context.Context, account mysoft.Account, record documents.Record) outcome {
	err := s.Integrator.Client.SendDocument(ctx, account, s.buildPayload(record))
	switch {
	case err == nil:
		return outcome{state: api.SendStateAccepted}
	case mysoft.IsRejection(err) || errors.Is(err, mysoft.ErrCredentialsRejected):
		return outcome{state: api.SendStateRejected, failure: integrator.ConvertError(err)}
	default:
		return outcome{state: api.SendStateUnknown, failure: integrator.ConvertError(err)}
	}
}
