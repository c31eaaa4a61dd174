package stock_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
	"miyar.app/server/internal/stock"
	"miyar.app/server/test/apitest"
)

func prepareSale(server *apitest.Server, product api.Product) stock.DocumentMove {
	return stock.DocumentMove{
		OrgID: server.Shop.OrgID, BranchID: server.Shop.Branches[0].ID, DocumentID: uuid.New(), UserID: server.Shop.Staff.UserID,
		Number: "KPC2027000000001", Rows: []api.StockRow{buildRow(product, api.StockDirectionOut, "12")}, MovedAt: apitest.StartTime,
	}
}

func moveStock(t *testing.T, server *apitest.Server, move stock.DocumentMove) {
	t.Helper()
	require.NoError(t, server.RunTransaction(func(tx pgx.Tx) error { return stock.MoveForDocument(t.Context(), tx, move) }))
}

func reverseMove(t *testing.T, server *apitest.Server, move stock.DocumentMove) {
	t.Helper()
	require.NoError(t, server.RunTransaction(func(tx pgx.Tx) error {
		return stock.ReverseDocumentMove(t.Context(), tx, move.OrgID, move.DocumentID, move.UserID, apitest.StartTime)
	}))
}

func TestADocumentMovesStockOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()
	sale := prepareSale(server, product)

	moveStock(t, server, sale)
	moveStock(t, server, sale)

	assert.Equal(t, "-12", server.GetStock(product.ID))
}

func TestACancellationRestoresStockOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()
	sale := prepareSale(server, product)
	moveStock(t, server, sale)

	reverseMove(t, server, sale)
	reverseMove(t, server, sale)

	assert.Equal(t, "0", server.GetStock(product.ID))
}

func TestCancellingADocumentThatMovedNothingKeepsTheStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := server.CreateProduct()

	reverseMove(t, server, prepareSale(server, product))

	assert.Equal(t, "0", server.GetStock(product.ID))
}
