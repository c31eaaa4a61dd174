// Package stock stores the product catalogue and each branch's stock.
//
// Stock changes only by a batch of moves, and a move is never edited or deleted.
package stock

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/stock/store"
	"miyar.app/server/internal/turkish"
)

// maxProductCount lets the app hold the whole catalogue, so that its pickers need no request.
const maxProductCount = 1000

// Service implements the product and stock operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// GetProducts returns products by ID, archived ones included, without their stock. Any ID that the
// organisation lacks is a not-found error.
func GetProducts(ctx context.Context, db database.Querier, orgID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]api.Product, error) {
	rows, err := store.New(db).ListProductsByID(ctx, orgID, ids)
	if err != nil {
		return nil, fmt.Errorf("get %d product(s): %w", len(ids), err)
	}
	productsByID := lo.SliceToMap(rows, func(row store.Product) (uuid.UUID, api.Product) { return row.ID, convertProduct(row, decimal.Zero) })
	if missingIDs := lo.Without(ids, lo.Keys(productsByID)...); len(missingIDs) > 0 {
		return nil, problem.NewNotFound("product", missingIDs[0])
	}
	return productsByID, nil
}

// ListProducts returns the catalogue in creation order, with the stock of the selected branches.
func (s *Service) ListProducts(ctx context.Context, actor access.Actor, branchFilter *uuid.UUID) (api.ProductList, error) {
	branchIDs, err := actor.SelectBranches(branchFilter)
	if err != nil {
		return api.ProductList{}, err
	}
	products, err := listProducts(ctx, s.Pool, store.ListProductsParams{OrgID: actor.OrgID, BranchIds: branchIDs})
	return api.ProductList{Items: products}, err
}

// CreateProduct stores a product. Repeating the request returns that product.
func (s *Service) CreateProduct(ctx context.Context, actor access.Actor, request api.NewProduct) (api.Product, error) {
	product, err := normalizeProduct(request)
	if err != nil {
		return api.Product{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Product, error) {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, product.ID, product)
		if err != nil {
			return api.Product{}, err
		}
		if isReplay {
			return getProduct(ctx, tx, actor, product.ID)
		}
		isInserted, err := s.insertProduct(ctx, tx, actor, product)
		if err != nil {
			return api.Product{}, err
		}
		if !isInserted {
			return api.Product{}, problem.NewInvalidField("name", api.FieldErrorCodeDuplicate)
		}
		return getProduct(ctx, tx, actor, product.ID)
	})
}

// insertProduct returns false if the organisation has a product of that name.
func (s *Service) insertProduct(ctx context.Context, tx pgx.Tx, actor access.Actor, product api.NewProduct) (isInserted bool, err error) {
	queries := store.New(tx)
	insertedCount, err := queries.InsertProduct(ctx, store.InsertProductParams{
		ID: product.ID, OrgID: actor.OrgID, Name: product.Name, FoldedName: turkish.FoldText(product.Name),
		Unit: string(product.Unit), UnitGrams: product.UnitGrams, Metal: string(product.Metal),
		Purity: product.Purity, TaxTreatment: string(product.TaxTreatment),
	})
	if err != nil {
		return false, fmt.Errorf("insert product %s: %w", product.ID, err)
	}
	if insertedCount == 0 {
		return false, nil
	}
	productCount, err := queries.CountProducts(ctx, actor.OrgID)
	if err != nil {
		return false, fmt.Errorf("count products: %w", err)
	}
	if err := problem.CheckItemLimit("product", productCount, maxProductCount); err != nil {
		return false, err
	}
	return true, s.reportProductChange(ctx, tx, actor, api.AuditActionProductCreated, product.ID)
}

// UpdateProduct replaces the fields of a product.
func (s *Service) UpdateProduct(ctx context.Context, actor access.Actor, id uuid.UUID, request api.ProductUpdate) (api.Product, error) {
	product, err := normalizeProduct(api.NewProduct{
		Name: request.Name, Unit: request.Unit, UnitGrams: request.UnitGrams,
		Metal: request.Metal, Purity: request.Purity, TaxTreatment: request.TaxTreatment,
	})
	if err != nil {
		return api.Product{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Product, error) {
		if err := lockEditableProduct(ctx, tx, actor.OrgID, id, request); err != nil {
			return api.Product{}, err
		}
		err := store.New(tx).UpdateProduct(ctx, store.UpdateProductParams{
			ID: id, Name: product.Name, FoldedName: turkish.FoldText(product.Name), IsArchived: request.IsArchived,
			Unit: string(product.Unit), UnitGrams: product.UnitGrams, Metal: string(product.Metal),
			Purity: product.Purity, TaxTreatment: string(product.TaxTreatment),
		})
		if database.ViolatesConstraint(err, "products_name") {
			return api.Product{}, problem.NewInvalidField("name", api.FieldErrorCodeDuplicate)
		}
		if err != nil {
			return api.Product{}, fmt.Errorf("update product %s: %w", id, err)
		}
		if err := s.reportProductChange(ctx, tx, actor, api.AuditActionProductUpdated, id); err != nil {
			return api.Product{}, err
		}
		return getProduct(ctx, tx, actor, id)
	})
}

// lockEditableProduct rejects a stale version, and a unit change that would turn grams into pieces.
func lockEditableProduct(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID, request api.ProductUpdate) error {
	queries := store.New(tx)
	current, err := queries.LockProduct(ctx, orgID, id)
	if database.IsNoRows(err) {
		return problem.NewNotFound("product", id)
	}
	if err != nil {
		return fmt.Errorf("lock product %s: %w", id, err)
	}
	hasQuantities, err := queries.HasQuantities(ctx, id)
	if err != nil {
		return fmt.Errorf("find quantities of product %s: %w", id, err)
	}
	if hasQuantities && current.Unit != string(request.Unit) {
		return problem.NewInvalidField("unit", api.FieldErrorCodeLocked)
	}
	return problem.CheckVersion(request.ExpectedVersion, current.Version)
}

func normalizeProduct(product api.NewProduct) (api.NewProduct, error) {
	product.Name = turkish.NormalizeText(product.Name)
	if product.Unit == api.ProductUnitGram {
		product.UnitGrams = nil
	} else if product.UnitGrams == nil {
		return product, problem.NewInvalidField("unit_grams", api.FieldErrorCodeRequired)
	}
	// The special base and the exemption apply only to goods that contain precious metal.
	if product.TaxTreatment != api.TaxTreatmentStandard && product.Purity.IsZero() {
		return product, problem.NewInvalidField("purity", api.FieldErrorCodeTooSmall)
	}
	return product, nil
}

func getProduct(ctx context.Context, db database.Querier, actor access.Actor, id uuid.UUID) (api.Product, error) {
	products, err := listProducts(ctx, db, store.ListProductsParams{OrgID: actor.OrgID, BranchIds: actor.BranchIDs, ID: &id})
	if err != nil {
		return api.Product{}, err
	}
	if len(products) == 0 {
		return api.Product{}, problem.NewNotFound("product", id)
	}
	return products[0], nil
}

func listProducts(ctx context.Context, db database.Querier, filter store.ListProductsParams) ([]api.Product, error) {
	rows, err := store.New(db).ListProducts(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list products: %w", err)
	}
	return lo.Map(rows, func(row store.ListProductsRow, _ int) api.Product { return convertProduct(row.Product, row.Stock) }), nil
}

func convertProduct(row store.Product, stock decimal.Decimal) api.Product {
	return api.Product{
		ID: row.ID, Version: row.Version, Name: row.Name, Unit: api.ProductUnit(row.Unit), UnitGrams: row.UnitGrams,
		Metal: api.Metal(row.Metal), Purity: row.Purity, TaxTreatment: api.TaxTreatment(row.TaxTreatment),
		IsArchived: row.IsArchived, Stock: stock,
	}
}

func (s *Service) reportProductChange(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, id uuid.UUID) error {
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeProduct, audit.Event{Action: action, SubjectID: id, OccurredAt: s.Clock.Now()})
}
