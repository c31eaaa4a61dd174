package audit_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func listEvents(client apitest.Client, query string) api.AuditEventPage {
	return apitest.DecodeBody[api.AuditEventPage](client.Get("/audit-events?" + query))
}

func listActions(client apitest.Client, query string) []string {
	return lo.Map(listEvents(client, query).Items, func(event api.AuditEvent, _ int) string { return string(event.Action) })
}

func TestEventNamesItsUserBranchAndSubject(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()

	server.Staff.Get("/verifications/" + verification.ID.String()).RequireSuccess()

	event := listEvents(server.Manager, "").Items[0]
	assert.Equal(t, "Selin Demir", *event.UserName)
	assert.Equal(t, "Kapalıçarşı", *event.BranchName)
	assert.Equal(t, verification.ID, event.SubjectID)
}

func TestEventsOfOtherBranchesAndOrganisationsAreHidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := listEvents(server.OtherBranchManager, "")

	server.CreateVerification()
	server.CreateShop(fixture.ShopOptions{})

	assert.Equal(t, expected, listEvents(server.OtherBranchManager, ""))
}

func TestFiltersSelectTheirEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	// Midnight in Istanbul.
	server.Clock.AdvanceTime(12 * time.Hour)
	server.SealVerification(verification)

	for query, expected := range map[string][]string{
		"category=seal": {"verification_sealed"},
		"user_id=" + server.Shop.Staff.UserID.String():     {"signed_in"},
		"subject_id=" + verification.ID.String():           {"verification_sealed", "verification_created"},
		"branch_id=" + server.Shop.Branches[0].ID.String(): {"verification_sealed", "verification_created"},
		"start_date=2027-01-09":                            {"verification_sealed"},
		"end_date=2027-01-08&limit=1":                      {"verification_created"},
	} {
		assert.Equal(t, expected, listActions(server.Manager, query), query)
	}
}

func TestPagesOfEventsWithOneTimeDoNotOverlap(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()

	firstPage := listEvents(server.Manager, "limit=2")
	secondPage := listEvents(server.Manager, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, listEvents(server.Manager, "").Items, append(firstPage.Items, secondPage.Items...))
}
