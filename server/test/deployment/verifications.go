package deployment

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
)

// SaveVerification uploads the signature, verifies the customer's phone and saves a complete record.
func (d *Deployment) SaveVerification(client apitest.Client, customerPhone string, signature []byte) api.Verification {
	d.t.Helper()
	id, signatureHash := uuid.New(), verifications.ComputeFileHash(signature)
	client.Put("/verifications/"+id.String()+"/files/signature/"+signatureHash, signature).RequireSuccess()

	purpose := new(api.CodePurposeVerification)
	client.Post("/auth/otp", api.CodeRequest{Phone: customerPhone, Purpose: purpose}).RequireSuccess()
	code := lo.Must(d.Verimor.Outbox.FindLatestMessage(customerPhone)).Code
	result := apitest.DecodeBody[api.CodeResult](client.Post("/auth/verify", api.CodeAttempt{Phone: customerPhone, Code: code, Purpose: purpose}))

	return apitest.DecodeBody[api.Verification](client.Post("/verifications", api.NewVerification{
		ID:         id,
		BranchID:   apitest.DecodeBody[api.Profile](client.Get("/me")).Branches[0].ID,
		CapturedAt: time.Now(),
		PhoneProof: result.PhoneProof,
		Fields: api.VerificationFields{
			Identity: fixture.NewIdentity(), Phone: &customerPhone, Form: fixture.NewFormAnswers(signatureHash),
		},
	}))
}
