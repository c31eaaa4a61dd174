package apitest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"miyar.app/server/internal/api"
)

// PrepareProduct returns a valid request for 22-karat jewellery, with a name that no other product has.
func PrepareProduct() api.NewProduct {
	id := uuid.New()
	return api.NewProduct{
		ID: id, Name: "22 ayar bilezik " + id.String()[:8], Unit: api.ProductUnitGram, Metal: api.MetalGold,
		Purity: decimal.RequireFromString("0.916"), TaxTreatment: api.TaxTreatmentSpecialBase,
	}
}

// CreateProduct saves a product as the manager, after applying each edit.
func (s *Server) CreateProduct(edits ...func(*api.NewProduct)) api.Product {
	s.t.Helper()
	request := PrepareProduct()
	for _, edit := range edits {
		edit(&request)
	}
	return DecodeBody[api.Product](s.Manager.Post("/products", request))
}

// PrepareStockBatch returns a request for the shop's first branch.
func (s *Server) PrepareStockBatch(rows ...api.StockRow) api.NewStockBatch {
	return api.NewStockBatch{ID: uuid.New(), BranchID: s.Shop.Branches[0].ID, Rows: rows}
}

// GetStock returns a product's stock in the shop's first branch, without trailing zeros.
func (s *Server) GetStock(productID uuid.UUID) string {
	s.t.Helper()
	products := DecodeBody[api.ProductList](s.Manager.Get("/products?branch_id=" + s.Shop.Branches[0].ID.String()))
	product, ok := lo.Find(products.Items, func(product api.Product) bool { return product.ID == productID })
	require.True(s.t, ok, "product %s is not listed", productID)
	return product.Stock.String()
}

// PrepareProductUpdate returns a request that keeps every field of the product.
func PrepareProductUpdate(product api.Product) api.ProductUpdate {
	return api.ProductUpdate{
		ExpectedVersion: product.Version, Name: product.Name, Unit: product.Unit, UnitGrams: product.UnitGrams,
		Metal: product.Metal, Purity: product.Purity, TaxTreatment: product.TaxTreatment, IsArchived: product.IsArchived,
	}
}
