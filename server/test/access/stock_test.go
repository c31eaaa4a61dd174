package access_test

import (
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func init() {
	accessCases["ListProducts"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/products" + formatBranchQuery(server)}
	}
	accessCases["CreateProduct"] = func(server *apitest.Server) accessCase {
		request := apitest.PrepareProduct()
		server.Manager.Post("/products", request).RequireSuccess()
		return accessCase{scope: sessionScope, path: "/products", body: request, marker: request.Name}
	}
	accessCases["AddStarterCatalogue"] = func(*apitest.Server) accessCase {
		return accessCase{scope: sessionScope, path: "/products/starter-catalogue"}
	}
	accessCases["UpdateProduct"] = func(server *apitest.Server) accessCase {
		product := server.CreateProduct()
		return accessCase{scope: organisationScope, path: "/products/" + product.ID.String(), body: apitest.PrepareProductUpdate(product)}
	}
	accessCases["ListStockMoves"] = func(server *apitest.Server) accessCase {
		return accessCase{path: "/products/" + server.CreateProduct().ID.String() + "/moves" + formatBranchQuery(server)}
	}
	accessCases["CreateStockBatch"] = func(server *apitest.Server) accessCase {
		row := api.StockRow{ProductID: server.CreateProduct().ID, Direction: api.StockDirectionIn, Qty: decimal.NewFromInt(1)}
		return accessCase{path: "/stock-batches", body: server.PrepareStockBatch(row)}
	}
}
