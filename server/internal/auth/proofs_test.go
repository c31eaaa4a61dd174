package auth_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/app"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

func newCustomerCodeRequest(phone string) api.CodeRequest {
	return api.CodeRequest{Phone: phone, Purpose: new(api.CodePurposeVerification)}
}

func receiveCustomerMessage(server *apitest.Server, phone string) fake.SentMessage {
	server.Staff.Post("/auth/otp", newCustomerCodeRequest(phone)).RequireSuccess()
	return lo.Must(server.Fakes.SMS.FindLatestMessage(phone))
}

func TestCustomerCodeNeedsASession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Anonymous.Post("/auth/otp", newCustomerCodeRequest(fixture.CustomerPhone))

	response.RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestCustomerMessageNamesTheBusiness(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Contains(t, receiveCustomerMessage(server, fixture.CustomerPhone).Text, "Örnek Kuyumculuk")
}

func TestCustomerCodeGivesAProofAndNoSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveCustomerMessage(server, fixture.CustomerPhone)

	result := apitest.DecodeBody[api.CodeResult](server.Staff.Post("/auth/verify",
		api.CodeAttempt{Phone: message.Phone, Code: message.Code, Purpose: new(api.CodePurposeVerification)}))

	assert.NotEmpty(t, result.PhoneProof)
	assert.Nil(t, result.Token)
}

func TestCustomerCodeCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveCustomerMessage(server, server.Shop.Staff.Phone)

	submitLoginCode(server, message.Code).RequireProblem(http.StatusGone, api.ErrorCodeCodeExpired)
}

func TestCustomerCodesDoNotCountAgainstSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(d *app.Dependencies) { d.Settings.CodeLimits.CodesPerPhonePerDay = 1 })
	receiveCustomerMessage(server, server.Shop.Staff.Phone)

	requestLoginCode(server).RequireSuccess()
}

func TestCountryOutsideTheAllowListIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Staff.Post("/auth/otp", newCustomerCodeRequest("+81 90 1234 5678"))

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodePhoneCountryNotAllowed)
}

func TestVoucherCodeGivesNoPhoneProof(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	attempt := api.CodeAttempt{Phone: fixture.CustomerPhone, Code: "123456", Purpose: new(api.CodePurposeEExpense)}

	server.Staff.Post("/auth/verify", attempt).RequireFieldError("purpose", api.FieldErrorCodeInvalid)
}
