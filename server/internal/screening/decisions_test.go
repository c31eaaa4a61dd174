package screening_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/screening"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func requestSeal(server *apitest.Server, verification api.Verification) apitest.Response {
	return server.Manager.Post(formatPath(verification)+"/seal", api.VersionedRequest{ExpectedVersion: verification.Version})
}

func sendDecision(server *apitest.Server, verification api.Verification, decision api.NewScreeningDecision) apitest.Response {
	return server.Manager.Post(formatPath(verification)+"/screening/decisions", decision)
}

func listPendingRecords(server *apitest.Server) []api.VerificationListItem {
	return apitest.DecodeBody[api.VerificationPage](server.Manager.Get("/screenings/pending")).Items
}

func importAmendedEntry(server *apitest.Server) {
	entity := fixture.NewListedCustomer()
	entity.Identifiers = []api.SanctionsIdentifier{{Value: "N0012345"}}
	server.ImportSanctionsList(api.SanctionsListOfac, entity)
}

func TestUndecidedMatchPreventsSealing(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)

	requestSeal(server, verification).RequireProblem(http.StatusConflict, api.ErrorCodeScreeningDecisionRequired)
}

func TestSealingUsesAListThatArrivedAfterTheSave(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())

	requestSeal(server, verification).RequireProblem(http.StatusConflict, api.ErrorCodeScreeningDecisionRequired)
}

func TestDecidedRecordCanBeSealed(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	server.DecideMatch(verification, api.ScreeningOutcomeDismissed)

	requestSeal(server, verification).RequireSuccess()
}

func TestDecisionRemovesTheRecordFromThePendingList(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	require.Len(t, listPendingRecords(server), 1)

	server.DecideMatch(verification, api.ScreeningOutcomeConfirmed)

	assert.Empty(t, listPendingRecords(server))
}

func TestDecisionNeedsANote(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	decision := server.PrepareDecision(verification, api.ScreeningOutcomeDismissed)
	decision.Note = "  "

	sendDecision(server, verification, decision).RequireFieldError("note", api.FieldErrorCodeRequired)
}

func TestDecisionOnAnOutdatedResultIsAConflict(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	outdated := server.PrepareDecision(verification, api.ScreeningOutcomeDismissed)
	server.DecideMatch(verification, api.ScreeningOutcomeConfirmed)

	sendDecision(server, verification, outdated).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestLaterDecisionSupersedesButKeepsTheEarlierOne(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	server.DecideMatch(verification, api.ScreeningOutcomeConfirmed)

	result := server.DecideMatch(verification, api.ScreeningOutcomeDismissed)

	assert.Equal(t, api.ScreeningStatusDismissed, result.Status)
	assert.Len(t, result.Matches[0].Decisions, 2)
}

func TestMatchAndDecisionAreAudited(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)

	server.DecideMatch(verification, api.ScreeningOutcomeDismissed)

	actions := apitest.QueryColumn[string](server, "SELECT action FROM audit_events WHERE action LIKE 'screening%' ORDER BY id")
	assert.Equal(t, []string{"screening_match_found", "screening_match_dismissed"}, actions)
}

func TestNoteIsEncrypted(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)

	note := server.DecideMatch(verification, api.ScreeningOutcomeDismissed).Matches[0].Decisions[0].Note

	assert.NotContains(t, string(apitest.QueryColumn[[]byte](server, "SELECT encrypted_matches FROM screenings")[0]), note)
}

func TestDismissalSurvivesRenumberingOfTheEntry(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	server.DecideMatch(verification, api.ScreeningOutcomeDismissed)
	renumbered := fixture.NewListedCustomer()
	renumbered.ID = "102"

	server.ImportSanctionsList(api.SanctionsListOfac, unrelatedPerson, renumbered)

	assert.Equal(t, api.ScreeningStatusDismissed, server.GetScreening(verification).Status)
}

func TestDismissalLapsesWhenTheEntryIsAmended(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	server.DecideMatch(verification, api.ScreeningOutcomeDismissed)

	importAmendedEntry(server)

	assert.Equal(t, api.ScreeningStatusPossibleMatch, server.GetScreening(verification).Status)
}

func TestConfirmationSurvivesAnAmendmentOfTheEntry(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	server.DecideMatch(verification, api.ScreeningOutcomeConfirmed)

	importAmendedEntry(server)

	assert.Equal(t, api.ScreeningStatusConfirmedMatch, server.GetScreening(verification).Status)
}

func TestDelistingClearsTheRecordAndKeepsTheDecision(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	expected := server.DecideMatch(verification, api.ScreeningOutcomeConfirmed).Matches
	expected[0].IsActive = false

	server.ImportSanctionsList(api.SanctionsListOfac, unrelatedPerson)

	result := server.GetScreening(verification)
	assert.Equal(t, api.ScreeningStatusClear, result.Status)
	assert.Equal(t, expected, result.Matches)
}

func TestOnlyAManagerChangesTheIdentityOfAConfirmedMatch(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	server.DecideMatch(verification, api.ScreeningOutcomeConfirmed)
	update := api.VerificationUpdate{ExpectedVersion: verification.Version, Fields: api.VerificationFields{Identity: fixture.NewIdentity()}}
	update.Fields.Identity.LastName = "BULUT"

	server.Staff.Put(formatPath(verification), update).RequireProblem(http.StatusConflict, api.ErrorCodeCustomerBlocked)
	server.Manager.Put(formatPath(verification), update).RequireSuccess()
}

func TestStaffEditTheOtherFieldsOfAConfirmedMatch(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	server.DecideMatch(verification, api.ScreeningOutcomeConfirmed)
	fields := api.VerificationFields{Identity: fixture.NewIdentity(), Occupation: new("Avukat")}

	server.Staff.Put(formatPath(verification), api.VerificationUpdate{ExpectedVersion: verification.Version, Fields: fields}).RequireSuccess()
}

func TestPersonIsConfirmedOnlyByAConfirmation(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)
	digest, err := server.Verifications.ComputePersonDigest(t.Context(), server.Pool, server.Shop.OrgID, *fixture.NewIdentity().NationalID)
	require.NoError(t, err)
	for outcome, expected := range map[api.ScreeningOutcome]bool{api.ScreeningOutcomeConfirmed: true, api.ScreeningOutcomeDismissed: false} {
		server.DecideMatch(verification, outcome)

		actual, err := screening.HasConfirmedPerson(t.Context(), server.Pool, server.Shop.OrgID, digest)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, outcome)
	}
}
