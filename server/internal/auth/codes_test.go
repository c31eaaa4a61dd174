package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

func requestLoginCode(server *apitest.Server) apitest.Response {
	return server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: server.Shop.Staff.Phone})
}

func receiveLoginCode(server *apitest.Server) string {
	requestLoginCode(server).RequireSuccess()
	return lo.Must(server.Fakes.SMS.FindLatestMessage(server.Shop.Staff.Phone)).Code
}

func submitLoginCode(server *apitest.Server, code string) apitest.Response {
	return server.Anonymous.Post("/auth/verify", api.CodeAttempt{Phone: server.Shop.Staff.Phone, Code: code})
}

func submitWrongCodes(server *apitest.Server, correctCode string, attemptCount int) (last apitest.Response) {
	for range attemptCount {
		last = submitLoginCode(server, lo.Ternary(correctCode == "000000", "111111", "000000"))
	}
	return last
}

func TestCorrectCodeStartsASession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	result := apitest.DecodeBody[api.CodeResult](submitLoginCode(server, receiveLoginCode(server)))

	profile := apitest.DecodeBody[api.Profile](server.NewClient(*result.Token).Get("/me"))
	assert.Equal(t, server.Shop.Staff.UserID, profile.ID)
}

func TestPhoneIsAcceptedAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateShop(fixture.ShopOptions{PhonePrefix: "+90532123456"})
	for _, text := range []string{"0532 123 45 61", "5321234561", "+90 (532) 123-45-61", "905321234561", "00905321234561"} {
		server.Clock.AdvanceTime(time.Minute)

		challenge := apitest.DecodeBody[api.CodeChallenge](server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: text}))

		assert.Equal(t, "+905321234561", challenge.Phone, text)
	}
}

func TestNumberWithNoAccountIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: "0555 000 00 00"})

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeAccountNotFound)
}

func TestLandlineIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: "0212 555 44 33"})

	response.RequireFieldError("phone", api.FieldErrorCodeInvalid)
}

func TestWrongCodeReportsTheAttemptsLeft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := submitWrongCodes(server, receiveLoginCode(server), 1)

	details := response.RequireProblem(http.StatusBadRequest, api.ErrorCodeCodeWrong)
	assert.EqualValues(t, 4, (*details.Params)["attempts_left"])
}

func TestFifthWrongCodeLocksTheChallenge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := submitWrongCodes(server, receiveLoginCode(server), 5)

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeLocked)
}

func TestLockedChallengeRejectsTheCorrectCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveLoginCode(server)
	submitWrongCodes(server, code, 5)

	submitLoginCode(server, code).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeLocked)
}

func TestCorrectCodeIsAcceptedOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveLoginCode(server)
	submitWrongCodes(server, code, 4)

	submitLoginCode(server, code).RequireSuccess()
}

func TestNewCodeReplacesALockedChallenge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitWrongCodes(server, receiveLoginCode(server), 5)
	server.Clock.AdvanceTime(time.Minute)

	submitLoginCode(server, receiveLoginCode(server)).RequireSuccess()
}

func TestFiftyParallelGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveLoginCode(server)

	statuses := parallel.Times(50, func(int) int { return submitWrongCodes(server, code, 1).Status })

	// The fifth comparison also answers 429.
	assert.Equal(t, map[int]int{http.StatusBadRequest: 4, http.StatusTooManyRequests: 46}, lo.CountValues(statuses))
}

func TestParallelCorrectCodesStartOneSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveLoginCode(server)

	statuses := parallel.Times(5, func(int) int { return submitLoginCode(server, code).Status })

	assert.Equal(t, 1, lo.Count(statuses, http.StatusOK))
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveLoginCode(server)
	server.Clock.AdvanceTime(5 * time.Minute)

	submitLoginCode(server, code).RequireProblem(http.StatusGone, api.ErrorCodeCodeExpired)
}

func TestCodeIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := receiveLoginCode(server)

	hashes := apitest.QueryColumn[string](server, "SELECT code_hash FROM otp_challenges")
	require.Len(t, hashes, 1)
	assert.NotContains(t, hashes[0], code)
}

func TestEarlyResendReportsTheRemainingDelay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	receiveLoginCode(server)
	server.Clock.AdvanceTime(13 * time.Second)

	response := requestLoginCode(server)

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeResendTooEarly)
	assert.Equal(t, "47", response.Header.Get("Retry-After"))
}

func TestFailedSendCanBeRepeatedAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Fakes.SMS.SetError(errors.New("provider is down"))
	requestLoginCode(server).RequireProblem(http.StatusBadGateway, api.ErrorCodeSmsFailed)
	server.Fakes.SMS.SetError(nil)

	requestLoginCode(server).RequireSuccess()
}

func TestCodeLimits(t *testing.T) {
	t.Parallel()
	for name, setLimit := range map[string]func(*app.Dependencies){
		"per phone":        func(d *app.Dependencies) { d.Settings.CodeLimits.CodesPerPhonePerDay = 1 },
		"per organisation": func(d *app.Dependencies) { d.Settings.CodeLimits.CodesPerOrganisationPerDay = 1 },
		"per IP address":   func(d *app.Dependencies) { d.Settings.CodeLimits.LoginCodesPerIPPerHour = 1 },
	} {
		t.Run(name+" applies until its window ends", func(t *testing.T) {
			server := apitest.NewServer(t, setLimit)
			receiveLoginCode(server)

			server.Clock.AdvanceTime(time.Minute)
			requestLoginCode(server).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
			server.Clock.AdvanceTime(24 * time.Hour)
			requestLoginCode(server).RequireSuccess()
		})
	}
}
