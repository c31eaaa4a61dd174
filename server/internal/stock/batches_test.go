package stock_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/stock"
	"miyar.app/server/test/apitest"
	"miyar.app/server/test/fixture"
	"miyar.app/server/test/vectors"
)

func buildRow(product api.Product, direction api.StockDirection, quantity string) api.StockRow {
	return api.StockRow{ProductID: product.ID, Direction: direction, Qty: decimal.RequireFromString(quantity)}
}

func saveRows(server *apitest.Server, rows ...api.StockRow) api.StockBatch {
	return apitest.DecodeBody[api.StockBatch](server.Staff.Post("/stock-batches", server.PrepareStockBatch(rows...)))
}

func listResultingStocks(moves []api.StockMove) []string {
	return lo.Map(moves, func(move api.StockMove, _ int) string { return move.ResultingStock.String() })
}

type previewCase struct {
	Name  string
	Stock map[string]decimal.Decimal
	Rows  []struct {
		Product   string
		Direction api.StockDirection
		Qty       decimal.Decimal
	}
	ResultingStocks []string `json:"resulting_stocks"`
	NegativeCount   int      `json:"negative_count"`
}

func TestLevelsMatchTheSharedVectors(t *testing.T) {
	for _, testCase := range vectors.LoadCases[previewCase](t, "stock.json", "previews") {
		t.Run(testCase.Name, func(t *testing.T) {
			levels, productIDs := stock.Levels{}, map[string]uuid.UUID{}
			for name, quantity := range testCase.Stock {
				productIDs[name] = uuid.New()
				levels[productIDs[name]] = quantity
			}
			var rows []api.StockRow
			for _, row := range testCase.Rows {
				rows = append(rows, api.StockRow{ProductID: productIDs[row.Product], Direction: row.Direction, Qty: row.Qty})
			}

			actual := lo.Map(levels.ApplyRows(rows), func(quantity decimal.Decimal, _ int) string { return quantity.String() })

			assert.Equal(t, testCase.ResultingStocks, actual)
			assert.Equal(t, testCase.NegativeCount, levels.CountNegative())
		})
	}
}

func TestARepeatedProductAccumulatesInRowOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()

	batch := saveRows(server, buildRow(product, api.StockDirectionIn, "10.5"), buildRow(product, api.StockDirectionOut, "0.125"))

	assert.Equal(t, []string{"10.5", "10.375"}, listResultingStocks(batch.Moves))
	assert.Equal(t, "10.375", server.GetStock(product.ID))
}

func TestAnUnconfirmedNegativeResultWritesNoRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()
	request := server.PrepareStockBatch(buildRow(product, api.StockDirectionIn, "1"), buildRow(server.CreateProduct(), api.StockDirectionOut, "5"))

	server.Staff.Post("/stock-batches", request).RequireProblem(http.StatusConflict, api.ErrorCodeStockNegative)

	assert.Equal(t, "0", server.GetStock(product.ID))
}

func TestAConfirmedNegativeResultIsSaved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()
	saveRows(server, buildRow(product, api.StockDirectionIn, "2"))
	request := server.PrepareStockBatch(buildRow(product, api.StockDirectionOut, "5"))
	request.AllowNegative = new(true)

	server.Staff.Post("/stock-batches", request).RequireSuccess()

	assert.Equal(t, "-3", server.GetStock(product.ID))
}

func TestAnInvalidQuantityNamesItsRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	coin := server.CreateProduct(makeCoin)

	for quantity, expectedCode := range map[string]api.FieldErrorCode{
		"0":       api.FieldErrorCodeTooSmall,
		"-1":      api.FieldErrorCodeTooSmall,
		"1000001": api.FieldErrorCodeTooLarge,
		"1.5":     api.FieldErrorCodeTooPrecise,
	} {
		request := server.PrepareStockBatch(buildRow(coin, api.StockDirectionIn, "1"), buildRow(coin, api.StockDirectionIn, quantity))

		server.Staff.Post("/stock-batches", request).RequireFieldError("rows.1.qty", expectedCode)
	}
}

func TestABatchHoldsAtMost500Rows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rows := slices.Repeat([]api.StockRow{buildRow(server.CreateProduct(), api.StockDirectionIn, "1")}, 501)

	server.Staff.Post("/stock-batches", server.PrepareStockBatch(rows...)).RequireFieldError("rows", api.FieldErrorCodeTooLong)
	assert.Len(t, saveRows(server, rows[:500]...).Moves, 500)
}

func TestABatchCannotNameAnotherOrganisationsProduct(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherShop := server.CreateShop(fixture.ShopOptions{})
	request := server.PrepareStockBatch(buildRow(server.CreateProduct(), api.StockDirectionIn, "1"))
	request.BranchID = otherShop.Branches[0].ID

	server.NewClient(otherShop.Manager.Token).Post("/stock-batches", request).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestARepeatedBatchMovesStockOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()
	request := server.PrepareStockBatch(buildRow(product, api.StockDirectionIn, "7"))

	for range 2 {
		server.Staff.Post("/stock-batches", request).RequireSuccess()
	}

	assert.Equal(t, "7", server.GetStock(product.ID))
}

func TestConcurrentBatchesInOppositeRowOrderAllApply(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := buildRow(server.CreateProduct(), api.StockDirectionIn, "1"), buildRow(server.CreateProduct(), api.StockDirectionIn, "1")

	var requests sync.WaitGroup
	for _, rows := range slices.Repeat([][]api.StockRow{{first, second}, {second, first}}, 15) {
		requests.Go(func() {
			assert.Equal(t, http.StatusCreated, server.Staff.Post("/stock-batches", server.PrepareStockBatch(rows...)).Status)
		})
	}
	requests.Wait()

	assert.Equal(t, "30", server.GetStock(first.ProductID))
}

func TestStockIsKeptPerBranch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	saveRows(server, buildRow(server.CreateProduct(), api.StockDirectionIn, "7"))

	assert.Equal(t, "0", listProducts(server.OtherBranchManager)[0].Stock.String())
}

func TestMovesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	row := buildRow(server.CreateProduct(), api.StockDirectionIn, "1")
	saveRows(server, row, row, row)
	path := "/products/" + row.ProductID.String() + "/moves?limit=2"

	firstPage := apitest.DecodeBody[api.StockMovePage](server.Manager.Get(path))
	secondPage := apitest.DecodeBody[api.StockMovePage](server.Manager.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"3", "2"}, listResultingStocks(firstPage.Items))
	assert.Equal(t, []string{"1"}, listResultingStocks(secondPage.Items))
}
