package operations

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

func init() {
	const path = "/integrations/sms"
	Cases["ConnectSmsAccount"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: path, Body: fixture.NewSMSCredentials()}
	}
	for operationID, request := range map[string]Case{
		"GetSmsIntegration":    {Scope: SessionScope, Path: path, Marker: fake.SMSSenderName},
		"DisconnectSmsAccount": {Scope: SessionScope, Path: path},
		"GetSmsBalance":        {Scope: SessionScope, Path: path + "/balance", Marker: "credit_count"},
		"TestSmsAccount":       {Scope: SessionScope, Path: path + "/test", Body: api.SmsTest{Language: api.LanguageTr}},
	} {
		Cases[operationID] = func(server *apitest.Server) Case {
			server.Manager.Put(path, fixture.NewSMSCredentials()).RequireSuccess()
			return request
		}
	}
}
