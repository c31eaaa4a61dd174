package operations

import (
	"crypto/rand"

	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

// These operations are public, so their cases have no scope.
func init() {
	Cases["SendCode"] = func(server *apitest.Server) Case {
		return Case{Path: "/auth/otp", Body: api.CodeRequest{Phone: server.Shop.Staff.Phone}}
	}
	Cases["VerifyCode"] = func(server *apitest.Server) Case {
		phone := server.Shop.Staff.Phone
		server.Anonymous.Post("/auth/otp", api.CodeRequest{Phone: phone}).RequireSuccess()
		return Case{Path: "/auth/verify", Body: api.CodeAttempt{Phone: phone, Code: lo.Must(server.Fakes.SMS.FindLatestMessage(phone)).Code}}
	}
	Cases["SignInWithPassword"] = func(server *apitest.Server) Case {
		password := rand.Text()
		server.Staff.Put("/me/password", api.PasswordChange{NewPassword: password}).RequireSuccess()
		return Case{Path: "/auth/password", Body: api.PasswordAttempt{Phone: server.Shop.Staff.Phone, Password: password}}
	}
}
