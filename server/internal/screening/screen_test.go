package screening_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

var unrelatedPerson = api.SanctionsEntity{ID: "7", Type: api.SanctionsEntityTypePerson, Name: "PRIMEROV, Ivan"}

func formatPath(verification api.Verification) string {
	return "/verifications/" + verification.ID.String()
}

// getStoredStatus reads the status without triggering a screening.
func getStoredStatus(server *apitest.Server, verification api.Verification) api.ScreeningStatus {
	return *apitest.DecodeBody[api.Verification](server.Staff.Get(formatPath(verification))).ScreeningStatus
}

func createPossibleMatch(t *testing.T) (*apitest.Server, api.Verification) {
	t.Helper()
	server := apitest.NewServer(t)
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())
	return server, server.CreateVerification()
}

func TestRecordIsNotScreenedWithoutAList(t *testing.T) {
	t.Parallel()

	verification := apitest.NewServer(t).CreateVerification()

	assert.Equal(t, new(api.ScreeningStatusNotScreened), verification.ScreeningStatus)
}

func TestRecordIsScreenedWhenItIsSaved(t *testing.T) {
	t.Parallel()

	_, verification := createPossibleMatch(t)

	assert.Equal(t, new(api.ScreeningStatusPossibleMatch), verification.ScreeningStatus)
}

func TestEditedRecordIsScreenedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())
	verification := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Identity.LastName = "BULUT" })
	require.Equal(t, new(api.ScreeningStatusClear), verification.ScreeningStatus)
	update := api.VerificationUpdate{ExpectedVersion: verification.Version, Fields: api.VerificationFields{Identity: fixture.NewIdentity()}}

	server.Manager.Put(formatPath(verification), update).RequireSuccess()

	assert.Equal(t, api.ScreeningStatusPossibleMatch, getStoredStatus(server, verification))
}

// The customer is GÜLŞAH ÇETİNKAYA, born 1990-04-12, national ID 10000000146, document A12B34567.
func TestNumbersAndBirthDateDecideWhetherAHitIsAMatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := server.CreateVerification()
	for description, testCase := range map[string]struct {
		name, number string
		birthDates   []string
		isMatch      bool
	}{
		"national ID alone":                     {"BAŞKA İSİM", "10000000146", []string{"1950"}, true},
		"document number alone":                 {"BAŞKA İSİM", "A12B34567", nil, true},
		"document number with other birth year": {"BAŞKA İSİM", "A12B34567", []string{"1950"}, false},
		"name without birth date":               {"Gulsah Cetinkaya", "", nil, true},
		"name with adjacent birth year":         {"Gulsah Cetinkaya", "", []string{"1991-01-01"}, true},
		"name within a range of years":          {"Gulsah Cetinkaya", "", []string{"1985/1995"}, true},
		"name with other birth year":            {"Gulsah Cetinkaya", "", []string{"1988-04-12"}, false},
		"name with other national ID":           {"Gulsah Cetinkaya", "19999999936", []string{"1990"}, false},
		"name and date with other national ID":  {"Gulsah Cetinkaya", "19999999936", []string{"1990-04-12"}, true},
		"partial name without birth date":       {"Nur Gulsah Cetinkaya", "", nil, false},
		"partial name with birth year":          {"Nur Gulsah Cetinkaya", "", []string{"1990"}, true},
	} {
		server.ImportSanctionsList(api.SanctionsListMasak, api.SanctionsEntity{
			Type: api.SanctionsEntityTypeUnknown, Name: testCase.name, BirthDates: testCase.birthDates,
			Identifiers: []api.SanctionsIdentifier{{Value: testCase.number}},
		})

		assert.Equal(t, testCase.isMatch, server.GetScreening(verification).Status == api.ScreeningStatusPossibleMatch, description)
	}
}

func TestMaidenNameWithTheSameBirthDateIsAMatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())

	verification := server.CreateVerification(func(request *api.NewVerification) { request.Fields.Identity.LastName = "ÇETİNKAYA BULUT" })

	assert.Equal(t, new(api.ScreeningStatusPossibleMatch), verification.ScreeningStatus)
}

func TestResultNamesTheListVersions(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)

	assert.Equal(t, []api.ScreenedList{{List: api.SanctionsListOfac, Version: 1}}, server.GetScreening(verification).Lists)
}

func TestStaffGetTheStatusWithoutTheMatches(t *testing.T) {
	t.Parallel()
	server, verification := createPossibleMatch(t)

	result := apitest.DecodeBody[api.Screening](server.Staff.Get(formatPath(verification) + "/screening"))

	assert.Equal(t, api.ScreeningStatusPossibleMatch, result.Status)
	assert.Empty(t, result.Matches)
}

func TestSealedRecordIsRescreenedAfterAListChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ImportSanctionsList(api.SanctionsListOfac, unrelatedPerson)
	verification := server.SealVerification(server.CreateVerification())
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())

	require.NoError(t, server.Screening.RescreenCustomers(t.Context()))

	assert.Equal(t, api.ScreeningStatusPossibleMatch, getStoredStatus(server, verification))
}

func TestRescreeningSkipsAnErasedRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	erased := server.CreateVerification()
	server.CreateVerification()
	server.ExecuteSQL("DELETE FROM data_keys WHERE owner_id = $1", erased.ID)
	server.ImportSanctionsList(api.SanctionsListOfac, unrelatedPerson)

	require.NoError(t, server.Screening.RescreenCustomers(t.Context()))

	statuses := apitest.QueryColumn[string](server, "SELECT status FROM screenings WHERE list_generation = 1")
	assert.ElementsMatch(t, []string{"not_screened", "clear"}, statuses)
}

func TestRescreeningContinuesAfterCorruptMatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	corrupt, intact := server.CreateVerification(), server.CreateVerification()
	server.ExecuteSQL("UPDATE screenings SET encrypted_matches = 'altered' WHERE verification_id = $1", corrupt.ID)
	server.ImportSanctionsList(api.SanctionsListOfac, fixture.NewListedCustomer())

	require.NoError(t, server.Screening.RescreenCustomers(t.Context()))

	assert.Equal(t, api.ScreeningStatusPossibleMatch, getStoredStatus(server, intact))
}
