package problem

import (
	"miyar.app/server/internal/api"
)

// CheckItemLimit returns a conflict when an organisation would have more than limit rows of a resource.
func CheckItemLimit(resource string, itemCount, limit int64) error {
	if itemCount <= limit {
		return nil
	}
	return New(Conflict, api.ErrorCodeItemLimitReached, "%s count %d exceeds the limit of %d", resource, itemCount, limit).
		WithParam("limit", limit)
}
