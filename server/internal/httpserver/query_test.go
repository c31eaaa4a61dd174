package httpserver_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func TestEmptyQueryValuesAreAbsent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()

	page := apitest.DecodeBody[api.VerificationPage](server.Manager.Get("/verifications?branch_id=&limit=&status="))

	assert.Len(t, page.Items, 1)
}
