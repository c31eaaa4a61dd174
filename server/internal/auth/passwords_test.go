package auth_test

import (
	"crypto/rand"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/test/apitest"
)

var (
	correctPassword = "gümüş " + rand.Text()
	otherPassword   = rand.Text()
)

func newServerWithPassword(t *testing.T, overrides ...func(*app.Dependencies)) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, overrides...)
	server.Staff.Put("/me/password", api.PasswordChange{NewPassword: correctPassword}).RequireSuccess()
	return server
}

func submitPassword(server *apitest.Server, password string) apitest.Response {
	return server.Anonymous.Post("/auth/password", api.PasswordAttempt{Phone: server.Shop.Staff.Phone, Password: password})
}

func submitWrongPasswords(server *apitest.Server, attemptCount int) (last apitest.Response) {
	for range attemptCount {
		last = submitPassword(server, otherPassword)
	}
	return last
}

func signInByCode(server *apitest.Server) apitest.Client {
	return server.NewClient(*apitest.DecodeBody[api.CodeResult](submitLoginCode(server, receiveLoginCode(server))).Token)
}

func TestCorrectPasswordStartsASession(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)

	session := apitest.DecodeBody[api.SessionToken](submitPassword(server, correctPassword))

	assert.Equal(t, server.Shop.Staff.UserID, apitest.DecodeBody[api.Profile](server.NewClient(session.Token).Get("/me")).ID)
}

func TestPasswordMatchesInDecomposedForm(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)

	submitPassword(server, norm.NFD.String(correctPassword)).RequireSuccess()
}

func TestWrongPasswordReportsTheRemainingAttempts(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)

	details := submitPassword(server, otherPassword).RequireProblem(http.StatusBadRequest, api.ErrorCodePasswordWrong)

	assert.EqualValues(t, 4, (*details.Params)["attempts_left"])
}

func TestUserWithNoPasswordCannotSignInByPassword(t *testing.T) {
	t.Parallel()

	submitPassword(apitest.NewServer(t), correctPassword).RequireProblem(http.StatusBadRequest, api.ErrorCodePasswordWrong)
}

func TestUnknownNumberGetsTheAnswerOfAWrongPassword(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)

	response := server.Anonymous.Post("/auth/password", api.PasswordAttempt{Phone: "0555 000 00 00", Password: correctPassword})

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodePasswordWrong)
}

func TestFiveWrongPasswordsLockOutTheCorrectOne(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)

	submitWrongPasswords(server, 5).RequireProblem(http.StatusTooManyRequests, api.ErrorCodePasswordLocked)

	submitPassword(server, correctPassword).RequireProblem(http.StatusTooManyRequests, api.ErrorCodePasswordLocked)
}

func TestParallelPasswordsGetNoExtraAttempts(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)

	statuses := parallel.Times(12, func(int) int { return submitPassword(server, otherPassword).Status })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 4, http.StatusTooManyRequests: 8}, lo.CountValues(statuses))
}

func TestPasswordLockEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)
	submitWrongPasswords(server, 5)

	server.Clock.AdvanceTime(15 * time.Minute)

	submitPassword(server, correctPassword).RequireSuccess()
}

func TestCorrectPasswordResetsTheAttemptCount(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)
	submitWrongPasswords(server, 4)

	submitPassword(server, correctPassword).RequireSuccess()

	submitPassword(server, otherPassword).RequireProblem(http.StatusBadRequest, api.ErrorCodePasswordWrong)
}

func TestPasswordLockDoesNotBlockSignInByCode(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)

	submitWrongPasswords(server, 5)

	signInByCode(server).Get("/me").RequireSuccess()
}

func TestPasswordAttemptsAreLimitedPerIPAddress(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t, func(d *app.Dependencies) { d.Settings.CodeLimits.LoginCodesPerIPPerHour = 2 })

	submitWrongPasswords(server, 3).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestPasswordNeedsEightCharacters(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Staff.Put("/me/password", api.PasswordChange{NewPassword: "şşşşşşş"})

	response.RequireFieldError("new_password", api.FieldErrorCodeTooShort)
}

func TestOlderSessionNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)
	server.Clock.AdvanceTime(time.Hour)

	response := server.Staff.Put("/me/password", api.PasswordChange{NewPassword: otherPassword})

	response.RequireFieldError("current_password", api.FieldErrorCodeRequired)
}

func TestWrongCurrentPasswordIsRejected(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)
	server.Clock.AdvanceTime(time.Hour)

	response := server.Staff.Put("/me/password", api.PasswordChange{CurrentPassword: new(otherPassword), NewPassword: otherPassword})

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodePasswordWrong)
}

func TestCurrentPasswordAllowsAChange(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)
	server.Clock.AdvanceTime(time.Hour)

	server.Staff.Put("/me/password", api.PasswordChange{CurrentPassword: new(correctPassword), NewPassword: otherPassword}).RequireSuccess()

	submitPassword(server, otherPassword).RequireSuccess()
}

func TestForgottenPasswordCanBeReplacedAfterSignInByCode(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)
	server.Clock.AdvanceTime(time.Hour)

	signInByCode(server).Put("/me/password", api.PasswordChange{NewPassword: otherPassword}).RequireSuccess()

	submitPassword(server, otherPassword).RequireSuccess()
}

func TestReplacingAPasswordRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := newServerWithPassword(t)
	secondPhone := signInByCode(server)

	secondPhone.Put("/me/password", api.PasswordChange{NewPassword: otherPassword}).RequireSuccess()

	server.Staff.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	secondPhone.Get("/me").RequireSuccess()
}
