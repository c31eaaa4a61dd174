package operations

import "miyar.app/server/test/apitest"

// Scope says who may see the rows that a request names.
type Scope int

const (
	// BranchScope means that the request names a row of the shop's first branch.
	BranchScope Scope = iota
	// OrganisationScope means that the request names a row that the whole shop sees.
	OrganisationScope
	// SessionScope means that the request names no row, so the session alone selects the data.
	SessionScope
)

// Case is a request that succeeds for the manager of a new shop, whatever other shops exist.
type Case struct {
	Scope Scope
	Path  string
	Body  any
	// Marker, for SessionScope, is text in the manager's response that no other organisation may get.
	Marker string
}

// Cases holds, by the ID of each protected operation, a function that stores the rows and returns
// the request. Each feature's file adds its operations.
var Cases = map[string]func(*apitest.Server) Case{}
