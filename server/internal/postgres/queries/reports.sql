-- name: ListDayRecaps :many
SELECT * FROM recaps WHERE user_id = $1 AND day_key = $2 AND NOT deleted ORDER BY recorded_at, id;

-- name: ListRecapDayKeys :many
SELECT DISTINCT day_key FROM recaps WHERE user_id = $1 AND NOT deleted ORDER BY day_key;

-- name: ListHighlightsOfRecaps :many
SELECT * FROM highlights
WHERE user_id = $1 AND recap_id = ANY(@recap_ids::text[]) AND NOT deleted
ORDER BY position, id;

-- name: ListActionItemsOfRecaps :many
SELECT * FROM action_items
WHERE user_id = $1 AND recap_id = ANY(@recap_ids::text[]) AND NOT deleted
ORDER BY position, id;

-- name: ListCardsByID :many
SELECT * FROM cards WHERE user_id = $1 AND id = ANY(@ids::text[]) AND NOT deleted;

-- name: ListCardsAfterID :many
SELECT * FROM cards WHERE user_id = $1 AND id > @after_id AND NOT deleted ORDER BY id LIMIT @page_size::integer;
