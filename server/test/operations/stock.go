package operations

import (
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/api"
	"miyar.app/server/test/apitest"
)

func init() {
	Cases["ListProducts"] = func(server *apitest.Server) Case {
		return Case{Path: "/products" + formatBranchQuery(server)}
	}
	Cases["CreateProduct"] = func(server *apitest.Server) Case {
		request := apitest.PrepareProduct()
		server.Manager.Post("/products", request).RequireSuccess()
		return Case{Scope: SessionScope, Path: "/products", Body: request, Marker: request.Name}
	}
	Cases["AddStarterCatalogue"] = func(*apitest.Server) Case {
		return Case{Scope: SessionScope, Path: "/products/starter-catalogue"}
	}
	Cases["UpdateProduct"] = func(server *apitest.Server) Case {
		product := server.CreateProduct()
		return Case{Scope: OrganisationScope, Path: "/products/" + product.ID.String(), Body: apitest.PrepareProductUpdate(product)}
	}
	Cases["ListStockMoves"] = func(server *apitest.Server) Case {
		return Case{Path: "/products/" + server.CreateProduct().ID.String() + "/moves" + formatBranchQuery(server)}
	}
	Cases["CreateStockBatch"] = func(server *apitest.Server) Case {
		row := api.StockRow{ProductID: server.CreateProduct().ID, Direction: api.StockDirectionIn, Qty: decimal.NewFromInt(1)}
		return Case{Path: "/stock-batches", Body: server.PrepareStockBatch(row)}
	}
}
