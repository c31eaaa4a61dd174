package chip_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
	"miyar.app/server/test/specimen"
)

const day = 24 * time.Hour

var unprovenCheck = api.ChipCheck{Outcome: api.ChipOutcomePresenceUnproven, Finding: api.ChipFindingChallengeNotIssued}

func TestChallengesAreDistinctAndEightBytesLong(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Staff.Post("/chip/challenges", api.ChipChallengeRequest{Count: 100})

	challenges := apitest.DecodeBody[api.ChipChallenges](response).Challenges
	assert.Len(t, lo.UniqBy(challenges, func(challenge []byte) string { return string(challenge) }), 100)
	assert.Len(t, challenges[0], 8)
}

func TestMoreThanHundredChallengesAreRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Staff.Post("/chip/challenges", api.ChipChallengeRequest{Count: 101})

	response.RequireFieldError("count", api.FieldErrorCodeTooLarge)
}

func TestChallengeRequestsAreRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 120 {
		fetchChallenge(server.Staff)
	}

	response := server.Staff.Post("/chip/challenges", api.ChipChallengeRequest{Count: 1})

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestChallengeGeneratedByThePhoneDoesNotProvePresence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verification := saveEvidence(server, specimen.NewEvidence(specimen.NewHolder(), []byte("12345678")))

	assert.Equal(t, unprovenCheck, *verification.Chip)
}

func TestChallengeOfAnotherOrganisationDoesNotProvePresence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	challenge := fetchChallenge(server.NewClient(server.CreateShop(fixture.ShopOptions{}).Staff.Token))

	verification := saveEvidence(server, specimen.NewEvidence(specimen.NewHolder(), challenge))

	assert.Equal(t, unprovenCheck, *verification.Chip)
}

func TestChallengeProvesPresenceForOneOfSeveralConcurrentRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	responses := make([]apitest.Response, 4)

	var requests sync.WaitGroup
	for index := range responses {
		request := server.PrepareVerification()
		request.Chip = &evidence
		requests.Go(func() { responses[index] = server.Staff.Post("/verifications", request) })
	}
	requests.Wait()

	outcomeCounts := lo.CountValuesBy(responses, func(response apitest.Response) api.ChipOutcome {
		return apitest.DecodeBody[api.Verification](response).Chip.Outcome
	})
	assert.Equal(t, map[api.ChipOutcome]int{api.ChipOutcomeAuthentic: 1, api.ChipOutcomePresenceUnproven: 3}, outcomeCounts)
}

func TestCheckDoesNotConsumeTheChallenge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	checkEvidence(server, evidence)

	assert.Equal(t, api.ChipOutcomeAuthentic, saveEvidence(server, evidence).Chip.Outcome)
}

func TestChallengeExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	evidence := readGenuineCard(server)
	for age, expected := range map[time.Duration]api.ChipOutcome{
		30*day - time.Second: api.ChipOutcomeAuthentic,
		30 * day:             api.ChipOutcomePresenceUnproven,
	} {
		server.Clock.SetTime(apitest.StartTime.Add(age))

		check, err := server.Chip.CheckEvidence(t.Context(), server.Shop.OrgID, evidence)

		require.NoError(t, err)
		assert.Equal(t, expected, check.Outcome, "age %s", age)
	}
}

func TestCleanupDeletesOnlyExpiredChallenges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	fetchChallenge(server.Staff)
	server.Clock.AdvanceTime(day)
	newerChallenge := fetchChallenge(server.Staff)
	server.Clock.AdvanceTime(29 * day)

	require.NoError(t, server.Chip.DeleteExpiredChallenges(t.Context()))

	assert.Equal(t, [][]byte{newerChallenge}, apitest.QueryColumn[[]byte](server, "SELECT value FROM chip_challenges"))
}
