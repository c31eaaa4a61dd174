package verifications_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func createNamedVerification(server *apitest.Server, firstName, lastName string) api.Verification {
	server.Clock.AdvanceTime(time.Minute)
	return server.CreateVerification(func(r *api.NewVerification) {
		r.Fields.Identity.FirstName, r.Fields.Identity.LastName = firstName, lastName
	})
}

func getLastNames(page api.VerificationPage) []string {
	return lo.Map(page.Items, func(item api.VerificationListItem, _ int) string { return item.LastName })
}

func TestPagesRunFromNewestToOldest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, lastName := range []string{"BİR", "İKİ", "ÜÇ"} {
		createNamedVerification(server, "ALİ", lastName)
	}

	firstPage := listVerifications(server.Staff, "limit=2")
	secondPage := listVerifications(server.Staff, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"ÜÇ", "İKİ"}, getLastNames(firstPage))
	assert.Equal(t, []string{"BİR"}, getLastNames(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestSearchMatchesFoldedWordPrefixes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createNamedVerification(server, "BURAK", "IŞIK")
	createNamedVerification(server, "İSMAİL", "ÖZDOĞAN")
	for term, expected := range map[string][]string{
		"isik":        {"IŞIK"},
		"İ":           {"ÖZDOĞAN", "IŞIK"},
		"ozdogan ism": {"ÖZDOĞAN"},
		"ozdoganlar":  {},
		"urak":        {},
		"b_rak":       {},
	} {
		page := listVerifications(server.Staff, "search="+url.QueryEscape(term))

		assert.Equal(t, expected, getLastNames(page), term)
	}
}

func TestSearchOfSeveralWordsNeedsEachOfThem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createNamedVerification(server, "MEHMET ALİ", "YILMAZ")
	createNamedVerification(server, "MEHTAP NUR SU ELA NAZ", "YILDIZ")
	createNamedVerification(server, "YILMAZ", "YILDIRIM")
	for term, expected := range map[string][]string{
		"m y":            {"YILDIZ", "YILMAZ"},
		"yil mehmet":     {"YILMAZ"},
		"yilmaz yild":    {"YILDIRIM"},
		"yil yilmaz":     {"YILDIRIM", "YILMAZ"},
		"ali yilmaz me":  {"YILMAZ"},
		"ali yildiz meh": {},
		"mehmut yilmaz":  {},
	} {
		page := listVerifications(server.Staff, "search="+url.QueryEscape(term))

		assert.Equal(t, expected, getLastNames(page), term)
	}
}

func TestSearchFollowsACorrectedName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	verification := createNamedVerification(server, "ALİ", "KAYA")
	verification.Fields.Identity.LastName, verification.Fields.Form = "DEMİR", nil

	saveFields(server.Staff, verification).RequireSuccess()

	assert.Empty(t, listVerifications(server.Staff, "search=kaya").Items)
	assert.Len(t, listVerifications(server.Staff, "search=demir").Items, 1)
}

func TestStatusFilterAppliesWithAndWithoutASearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()
	server.CreateVerification(omitPhone)

	assert.Len(t, listVerifications(server.Staff, "status=draft").Items, 1)
	assert.Len(t, listVerifications(server.Staff, "status=draft&search=gulsah").Items, 1)
}

func TestSearchByStatusFollowsASeal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SealVerification(server.CreateVerification())

	assert.Empty(t, listVerifications(server.Staff, "status=pending_seal&search=gulsah").Items)
	assert.Len(t, listVerifications(server.Staff, "status=sealed&search=gulsah").Items, 1)
}

func TestUnfilteredListOmitsOtherBranches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateVerification()

	assert.Empty(t, listVerifications(server.OtherBranchManager, "").Items)
}

func TestCorruptRecordDoesNotHideItsPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	corrupt := createNamedVerification(server, "ALİ", "KAYA")
	createNamedVerification(server, "ALİ", "DEMİR")

	server.ExecuteSQL("UPDATE verifications SET encrypted_list_fields = '' WHERE id = $1", corrupt.ID)

	assert.Equal(t, []string{"DEMİR", ""}, getLastNames(listVerifications(server.Staff, "")))
}

func TestSummaryCountsUnsealedRecordsByStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SealVerification(server.CreateVerification())
	server.CreateVerification()
	server.CreateVerification()
	server.CreateVerification(omitPhone)

	summary := apitest.DecodeBody[api.VerificationSummary](server.Staff.Get("/verifications/summary"))

	assert.Equal(t, 2, summary.PendingSealCount)
	assert.Equal(t, 1, summary.DraftCount)
}
