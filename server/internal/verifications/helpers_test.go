package verifications_test

import (
	"fmt"

	"github.com/google/uuid"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/verifications"
	"miyar.app/server/test/apitest"
)

func formatPath(id uuid.UUID) string { return "/verifications/" + id.String() }

func formatFilePath(id uuid.UUID, kind api.FileKind, hash string) string {
	return fmt.Sprintf("%s/files/%s/%s", formatPath(id), kind, hash)
}

func uploadFile(client apitest.Client, id uuid.UUID, kind api.FileKind, content []byte) apitest.Response {
	return client.Put(formatFilePath(id, kind, verifications.ComputeFileHash(content)), content)
}

func saveFields(client apitest.Client, verification api.Verification) apitest.Response {
	return client.Put(formatPath(verification.ID), api.VerificationUpdate{ExpectedVersion: verification.Version, Fields: verification.Fields})
}

func deleteVerification(server *apitest.Server, verification api.Verification) apitest.Response {
	return server.Manager.Delete(fmt.Sprintf("%s?expected_version=%d", formatPath(verification.ID), verification.Version))
}

func listObjectKeys(server *apitest.Server) []string {
	return apitest.QueryColumn[string](server, "SELECT object_key FROM verification_files")
}

func listVerifications(client apitest.Client, query string) api.VerificationPage {
	return apitest.DecodeBody[api.VerificationPage](client.Get("/verifications?" + query))
}

func omitPhone(request *api.NewVerification) { request.Fields.Phone, request.PhoneProof = nil, nil }
