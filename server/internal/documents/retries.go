package documents

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
)

const (
	// retryPeriod leaves the user four of the seven days in which the law requires the document.
	retryPeriod = 3 * 24 * time.Hour
	// dispatchRetryPeriod is short, because a dispatch note states its time of issue as the time of departure.
	dispatchRetryPeriod = time.Hour
)

// StoreIssueRequest lets a job issue the draft for a user. A repeated request keeps the time of the first.
func StoreIssueRequest(draft *Record, userID uuid.UUID, request api.IssueRequest, now time.Time) {
	draft.IssueRequest, draft.RequestedBy, draft.RequestedAt = &request, &userID, cmp.Or(draft.RequestedAt, &now)
}

// ClearIssueRequest stops every job from issuing the draft.
func ClearIssueRequest(draft *Record) {
	draft.IssueRequest, draft.RequestedBy, draft.RequestedAt, draft.NextRetryAt = nil, nil, nil, nil
}

// GetRetryDeadline returns the time after which no job sends the document. It must have a number
// or a stored issue request.
func (r Record) GetRetryDeadline() time.Time {
	return cmp.Or(r.IssuedAt, r.RequestedAt).Add(lo.Ternary(r.DocType == api.DocumentTypeDispatch, dispatchRetryPeriod, retryPeriod))
}
