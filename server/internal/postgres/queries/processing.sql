-- These queries leave updated_at alone, because it is the user's edit time.

-- name: UpdateRecapProcessing :one
UPDATE recaps
SET run_id = $3, status = $4, failed_step = $5, error_code = $6, error_message = $7,
    vendor_name = $8, transcript_original = $9, transcript_english = $10,
    transcript_original_edited = $11, transcript_english_edited = $12, changed_at = $13
WHERE user_id = $1 AND id = $2
RETURNING *;

-- name: ListHighlightsForExtraction :many
SELECT * FROM highlights WHERE user_id = $1 AND recap_id = $2
ORDER BY removed_by_extraction, position, id;

-- name: ListActionItemsForExtraction :many
SELECT * FROM action_items WHERE user_id = $1 AND recap_id = $2
ORDER BY removed_by_extraction, position, id;

-- name: UpsertExtractedHighlight :batchexec
INSERT INTO highlights (
    user_id, id, recap_id, position, kind, text, amount, currency, unit, source_quote,
    amount_verified, extraction_hash, updated_at, changed_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
ON CONFLICT (user_id, id) DO UPDATE
SET position = excluded.position, text = excluded.text, currency = excluded.currency,
    unit = excluded.unit, source_quote = excluded.source_quote,
    amount_verified = excluded.amount_verified, deleted = false, removed_by_extraction = false,
    changed_at = excluded.changed_at;

-- name: UpdateHighlightVerification :batchexec
UPDATE highlights SET source_quote = $3, amount_verified = $4, changed_at = $5
WHERE user_id = $1 AND id = $2;

-- name: UpsertExtractedActionItem :batchexec
INSERT INTO action_items (
    user_id, id, recap_id, position, text, due_hint, extraction_hash, updated_at, changed_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (user_id, id) DO UPDATE
SET position = excluded.position, text = excluded.text, due_hint = excluded.due_hint,
    deleted = false, removed_by_extraction = false, changed_at = excluded.changed_at;

-- Removes the untouched items that the transaction with this changed_at has not written.
-- name: RemoveOutdatedItems :exec
WITH removed_highlights AS (
    UPDATE highlights AS highlight SET deleted = true, removed_by_extraction = true, changed_at = $3
    WHERE highlight.user_id = $1 AND highlight.recap_id = $2 AND highlight.changed_at <> $3
      AND NOT highlight.user_touched AND NOT highlight.deleted)
UPDATE action_items AS item SET deleted = true, removed_by_extraction = true, changed_at = $3
WHERE item.user_id = $1 AND item.recap_id = $2 AND item.changed_at <> $3
  AND NOT item.user_touched AND NOT item.deleted;

-- name: UpdateCardProcessing :one
UPDATE cards
SET run_id = $3, status = $4, error_code = $5, error_message = $6, name = $7, company = $8,
    title = $9, phone = $10, email = $11, website = $12, changed_at = $13
WHERE user_id = $1 AND id = $2
RETURNING *;
