package contacts_test

import (
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/contacts"
	"miyar.app/server/test/apitest"
)

func listContacts(server *apitest.Server, query string) api.ContactPage {
	return apitest.DecodeBody[api.ContactPage](server.Staff.Get("/contacts?" + query))
}

func listNames(page api.ContactPage) []string {
	return lo.Map(page.Items, func(contact api.Contact, _ int) string { return contact.Name })
}

func TestPagesFollowNameOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, name := range []string{"Zeynep", "Çağla", "ayşe"} {
		createNamedContact(server, name)
	}

	firstPage := listContacts(server, "limit=2")
	secondPage := listContacts(server, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"ayşe", "Çağla"}, listNames(firstPage))
	assert.Equal(t, []string{"Zeynep"}, listNames(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestSearchMatchesNameTaxIDAndPhoneAsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createNamedContact(server, "Burcu Demir")
	server.CreateContact(func(request *api.NewContact) {
		request.Name, request.TaxID, request.Phone = "Burak IŞIK", "4540536920", new("+905321234567")
	})

	for _, term := range []string{"isik", "ışı bur", "454053", "0532 123 45", "532123", "+90 (532) 123 45 67"} {
		assert.Equal(t, []string{"Burak IŞIK"}, listNames(listContacts(server, "search="+url.QueryEscape(term))), term)
	}
}

func TestSearchMergesLongAndShortNamesInNameOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := []string{"Ali Altın", "Alibey Altın Kuyumculuk Sanayi ve Ticaret A.Ş.", "Aliye Altınel"}
	for _, name := range append([]string{"Ali Demir"}, expected...) {
		createNamedContact(server, name)
	}

	assert.Equal(t, expected, listNames(listContacts(server, "search=altin+ali")))
}

func TestSearchUsesTheNameAfterAnUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := createNamedContact(server, "Ayşe Yıldırım")
	contact.Name = "Ayşe Demir"
	server.Staff.Put(formatPath(contact), prepareUpdate(contact)).RequireSuccess()

	assert.Empty(t, listContacts(server, "search=yildirim").Items)
	assert.Len(t, listContacts(server, "search=demir").Items, 1)
}

func TestMatchParties(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	contact := createNamedContact(server, "Burak Işık")
	createNamedContact(server, "Mehmet Yılmaz")
	createNamedContact(server, "MEHMET YILMAZ")

	for name, testCase := range map[string]struct {
		party    contacts.Party
		expected *api.Contact
	}{
		"a tax ID matches under any name":           {contacts.Party{Name: "B. ISIK", TaxID: contact.TaxID}, &contact},
		"a folded name matches":                     {contacts.Party{Name: "BURAK  ISIK"}, &contact},
		"a masked tax ID is ignored":                {contacts.Party{Name: "BURAK ISIK", TaxID: "100*****146"}, &contact},
		"a name with another tax ID does not match": {contacts.Party{Name: "Burak Işık", TaxID: "4540536920"}, nil},
		"a name of two contacts does not match":     {contacts.Party{Name: "Mehmet Yılmaz"}, nil},
		"a party with no name or ID does not match": {contacts.Party{}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			matches, err := contacts.MatchParties(t.Context(), server.Pool, server.Shop.OrgID, []contacts.Party{testCase.party})

			require.NoError(t, err)
			assert.Equal(t, []*api.Contact{testCase.expected}, matches)
		})
	}
}
