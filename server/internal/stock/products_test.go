package stock_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func makeCoin(request *api.NewProduct) {
	request.Unit, request.UnitGrams = api.ProductUnitPiece, new(decimal.RequireFromString("1.754"))
}

func listProducts(client apitest.Client) []api.Product {
	return apitest.DecodeBody[api.ProductList](client.Get("/products")).Items
}

func updateProduct(server *apitest.Server, product api.Product) apitest.Response {
	return server.Staff.Put("/products/"+product.ID.String(), apitest.PrepareProductUpdate(product))
}

func TestAPieceNeedsItsWeight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.PrepareProduct()
	request.Unit = api.ProductUnitPiece

	server.Staff.Post("/products", request).RequireFieldError("unit_grams", api.FieldErrorCodeRequired)
}

func TestTheSpecialBaseNeedsAPurity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.PrepareProduct()
	request.Purity = decimal.Zero

	server.Staff.Post("/products", request).RequireFieldError("purity", api.FieldErrorCodeTooSmall)
}

func TestProductNamesAreUniqueAfterFolding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateProduct(func(request *api.NewProduct) { request.Name = "Çeyrek altın" })
	request := apitest.PrepareProduct()
	request.Name = "CEYREK ALTIN"

	server.Staff.Post("/products", request).RequireFieldError("name", api.FieldErrorCodeDuplicate)
}

func TestTheCatalogueSizeIsLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL(`INSERT INTO products (id, org_id, name, folded_name, unit, metal, purity, tax_treatment)
		SELECT gen_random_uuid(), $1, n, n, 'gram', 'gold', 1, 'exempt' FROM generate_series(1, 1000) n`, server.Shop.OrgID)

	server.Staff.Post("/products", apitest.PrepareProduct()).RequireProblem(http.StatusConflict, api.ErrorCodeItemLimitReached)
}

func TestAnUpdateReplacesTheFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct(makeCoin)
	product.Name, product.Unit, product.UnitGrams, product.IsArchived = "Hurda", api.ProductUnitGram, nil, true

	updateProduct(server, product).RequireSuccess()

	product.Version++
	assert.Equal(t, []api.Product{product}, listProducts(server.Staff))
}

func TestAStaleProductUpdateConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()
	updateProduct(server, product).RequireSuccess()

	updateProduct(server, product).RequireProblem(http.StatusConflict, api.ErrorCodeVersionConflict)
}

func TestTheUnitIsLockedOnceStockHasMoved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct(makeCoin)
	saveRows(server, buildRow(product, api.StockDirectionIn, "2"))
	product.Unit = api.ProductUnitGram

	updateProduct(server, product).RequireFieldError("unit", api.FieldErrorCodeLocked)
}

func TestTheStarterCatalogueCountsCoinsByThePiece(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Staff.Post("/products/starter-catalogue", nil).RequireSuccess()

	coin, _ := lo.Find(listProducts(server.Staff), func(product api.Product) bool { return product.Name == "Çeyrek altın" })
	require.Equal(t, api.ProductUnitPiece, coin.Unit)
	assert.Equal(t, "1.754", coin.UnitGrams.String())
}

func TestTheStarterCatalogueSkipsExistingNames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Staff.Post("/products/starter-catalogue", nil).RequireSuccess()
	expected := listProducts(server.Staff)

	server.Staff.Post("/products/starter-catalogue", nil).RequireSuccess()

	assert.Equal(t, expected, listProducts(server.Staff))
}

func TestTheUnitIsLockedWhileADraftHasTheProduct(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()
	server.CreateDraft(api.DocumentTypeInvoice, func(request *api.NewDocument) { request.Fields.Lines[0].ProductID = product.ID })
	update := apitest.PrepareProductUpdate(product)
	update.Unit, update.UnitGrams = api.ProductUnitPiece, apitest.NewDecimal("1.754")

	server.Staff.Put("/products/"+product.ID.String(), update).RequireFieldError("unit", api.FieldErrorCodeLocked)
}
