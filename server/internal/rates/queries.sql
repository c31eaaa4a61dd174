-- name: ListReferenceRates :many
SELECT metal, rate FROM reference_rates WHERE org_id = @org_id AND business_date = @business_date ORDER BY metal;

-- name: SetReferenceRate :execrows
-- Affects no row if the day has another rate and may_replace is false.
INSERT INTO reference_rates AS r (org_id, business_date, metal, rate) VALUES (@org_id, @business_date, @metal, @rate)
ON CONFLICT (org_id, business_date, metal) DO UPDATE SET rate = excluded.rate
WHERE @may_replace::boolean OR r.rate = excluded.rate;

-- name: ListRecentTrades :many
SELECT * FROM recent_trades WHERE org_id = @org_id ORDER BY traded_at DESC, metal;

-- name: SaveRecentTrade :exec
INSERT INTO recent_trades AS t (org_id, side, metal, product_id, pure_rate, traded_at)
VALUES (@org_id, @side, @metal, @product_id, @pure_rate, @traded_at)
ON CONFLICT (org_id, side, metal) DO UPDATE SET
    product_id = coalesce(excluded.product_id, t.product_id), pure_rate = excluded.pure_rate, traded_at = excluded.traded_at
WHERE t.traded_at <= excluded.traded_at;
