// Package rules stores the warnings that must be confirmed before a document is created.
package rules

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"miyar.app/server/internal/access"
	"miyar.app/server/internal/api"
	"miyar.app/server/internal/audit"
	"miyar.app/server/internal/changes"
	"miyar.app/server/internal/clock"
	"miyar.app/server/internal/database"
	"miyar.app/server/internal/idempotency"
	"miyar.app/server/internal/problem"
	"miyar.app/server/internal/rules/store"
	"miyar.app/server/internal/turkish"
)

const (
	// maxRuleCount bounds the work of a Matcher, which holds all of an organisation's rules.
	maxRuleCount = 1000
	// minMatchTextLength rejects a text that nearly every description contains.
	minMatchTextLength = 2
)

// Service implements the rule operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// ListRules returns the organisation's rules, newest first.
func (s *Service) ListRules(ctx context.Context, actor access.Actor) (api.RuleList, error) {
	items, err := listRules(ctx, s.Pool, actor.OrgID)
	return api.RuleList{Items: items}, err
}

// CreateRule stores a rule. Repeating the request returns that rule.
func (s *Service) CreateRule(ctx context.Context, actor access.Actor, request api.NewRule) (api.Rule, error) {
	rule, err := normalizeRule(request)
	if err != nil {
		return api.Rule{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Rule, error) {
		isReplay, err := idempotency.ClaimID(ctx, tx, actor.OrgID, rule.ID, rule)
		if err != nil {
			return api.Rule{}, err
		}
		if !isReplay {
			if err := s.insertRule(ctx, tx, actor, rule); err != nil {
				return api.Rule{}, err
			}
		}
		return lockRule(ctx, tx, actor.OrgID, rule.ID)
	})
}

func (s *Service) insertRule(ctx context.Context, tx pgx.Tx, actor access.Actor, rule api.NewRule) error {
	queries := store.New(tx)
	err := queries.InsertRule(ctx, store.InsertRuleParams{
		ID: rule.ID, OrgID: actor.OrgID, PartyName: rule.PartyName, PartyTaxID: rule.PartyTaxID, MatchText: rule.MatchText, Warning: rule.Warning,
	})
	if err != nil {
		return fmt.Errorf("insert rule %s: %w", rule.ID, err)
	}
	ruleCount, err := queries.CountRules(ctx, actor.OrgID)
	if err != nil {
		return fmt.Errorf("count rules: %w", err)
	}
	if err := problem.CheckItemLimit("rule", ruleCount, maxRuleCount); err != nil {
		return err
	}
	return s.reportChange(ctx, tx, actor, api.AuditActionRuleCreated, rule.ID)
}

// UpdateRule replaces the fields of a rule.
func (s *Service) UpdateRule(ctx context.Context, actor access.Actor, id uuid.UUID, request api.RuleUpdate) (api.Rule, error) {
	rule, err := normalizeRule(api.NewRule{
		PartyName: request.PartyName, PartyTaxID: request.PartyTaxID, MatchText: request.MatchText, Warning: request.Warning,
	})
	if err != nil {
		return api.Rule{}, err
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.Rule, error) {
		if err := lockVersion(ctx, tx, actor.OrgID, id, request.ExpectedVersion); err != nil {
			return api.Rule{}, err
		}
		row, err := store.New(tx).UpdateRule(ctx, store.UpdateRuleParams{
			ID: id, PartyName: rule.PartyName, PartyTaxID: rule.PartyTaxID, MatchText: rule.MatchText, Warning: rule.Warning,
		})
		if err != nil {
			return api.Rule{}, fmt.Errorf("update rule %s: %w", id, err)
		}
		return convertRule(row), s.reportChange(ctx, tx, actor, api.AuditActionRuleUpdated, id)
	})
}

// DeleteRule deletes a rule.
func (s *Service) DeleteRule(ctx context.Context, actor access.Actor, id uuid.UUID, expectedVersion int) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := lockVersion(ctx, tx, actor.OrgID, id, expectedVersion); err != nil {
			return err
		}
		if err := store.New(tx).DeleteRule(ctx, id); err != nil {
			return fmt.Errorf("delete rule %s: %w", id, err)
		}
		return s.reportChange(ctx, tx, actor, api.AuditActionRuleDeleted, id)
	})
}

func normalizeRule(rule api.NewRule) (api.NewRule, error) {
	rule.PartyName = turkish.NormalizeOptionalText(rule.PartyName)
	rule.MatchText = turkish.NormalizeOptionalText(rule.MatchText)
	rule.Warning = turkish.NormalizeText(rule.Warning)
	switch {
	case rule.PartyName == nil && rule.PartyTaxID == nil && rule.MatchText == nil:
		return rule, problem.NewInvalidField("party_name", api.FieldErrorCodeRequired)
	case rule.PartyName != nil && turkish.FoldText(*rule.PartyName) == "":
		return rule, problem.NewInvalidField("party_name", api.FieldErrorCodeInvalid)
	case rule.MatchText != nil && utf8.RuneCountInString(turkish.FoldText(*rule.MatchText)) < minMatchTextLength:
		return rule, problem.NewInvalidField("match_text", api.FieldErrorCodeTooShort)
	default:
		return rule, nil
	}
}

func listRules(ctx context.Context, db database.Querier, orgID uuid.UUID) ([]api.Rule, error) {
	rows, err := store.New(db).ListRules(ctx, orgID)
	if err != nil {
		return nil, fmt.Errorf("list rules: %w", err)
	}
	return lo.Map(rows, func(row store.Rule, _ int) api.Rule { return convertRule(row) }), nil
}

func lockRule(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID) (api.Rule, error) {
	row, err := store.New(tx).LockRule(ctx, orgID, id)
	if database.IsNoRows(err) {
		return api.Rule{}, problem.NewNotFound("rule", id)
	}
	if err != nil {
		return api.Rule{}, fmt.Errorf("lock rule %s: %w", id, err)
	}
	return convertRule(row), nil
}

func lockVersion(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID, expectedVersion int) error {
	rule, err := lockRule(ctx, tx, orgID, id)
	if err != nil {
		return err
	}
	return problem.CheckVersion(expectedVersion, rule.Version)
}

func convertRule(row store.Rule) api.Rule {
	return api.Rule{
		ID: row.ID, Version: row.Version, PartyName: row.PartyName, PartyTaxID: row.PartyTaxID, MatchText: row.MatchText, Warning: row.Warning,
	}
}

func (s *Service) reportChange(ctx context.Context, tx pgx.Tx, actor access.Actor, action api.AuditAction, id uuid.UUID) error {
	return changes.ReportChange(ctx, tx, actor, api.LiveEventTypeRule, audit.Event{Action: action, SubjectID: id, OccurredAt: s.Clock.Now()})
}
