package access_test

import (
	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fake"
	"miyar.app/server/test/fixture"
)

func init() {
	const path = "/integrations/sms"
	accessCases["ConnectSmsAccount"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: path, body: fixture.NewSMSCredentials()}
	}
	for operationID, request := range map[string]accessCase{
		"GetSmsIntegration":    {scope: sessionScope, path: path, marker: fake.SMSSenderName},
		"DisconnectSmsAccount": {scope: sessionScope, path: path},
		"GetSmsBalance":        {scope: sessionScope, path: path + "/balance", marker: "credit_count"},
		"TestSmsAccount":       {scope: sessionScope, path: path + "/test", body: api.SmsTest{Language: api.LanguageTr}},
	} {
		accessCases[operationID] = func(server *apitest.Server) accessCase {
			server.Manager.Put(path, fixture.NewSMSCredentials()).RequireSuccess()
			return request
		}
	}
}
