-- name: FindPageBound :one
-- Returns the changed_at of the row at position page_size among all rows changed after since.
SELECT changed.changed_at
FROM (
    (SELECT r.changed_at FROM recaps r
     WHERE r.user_id = @user_id AND r.changed_at > @since ORDER BY r.changed_at LIMIT sqlc.arg(page_size)::integer)
    UNION ALL
    (SELECT h.changed_at FROM highlights h
     WHERE h.user_id = @user_id AND h.changed_at > @since ORDER BY h.changed_at LIMIT sqlc.arg(page_size)::integer)
    UNION ALL
    (SELECT a.changed_at FROM action_items a
     WHERE a.user_id = @user_id AND a.changed_at > @since ORDER BY a.changed_at LIMIT sqlc.arg(page_size)::integer)
    UNION ALL
    (SELECT c.changed_at FROM cards c
     WHERE c.user_id = @user_id AND c.changed_at > @since ORDER BY c.changed_at LIMIT sqlc.arg(page_size)::integer)
) AS changed
ORDER BY changed.changed_at
LIMIT 1 OFFSET sqlc.arg(page_size)::integer - 1;

-- name: ListChangedRecaps :many
SELECT * FROM recaps
WHERE user_id = @user_id AND changed_at > @since AND changed_at <= @until ORDER BY changed_at;

-- name: ListChangedHighlights :many
SELECT * FROM highlights
WHERE user_id = @user_id AND changed_at > @since AND changed_at <= @until ORDER BY changed_at;

-- name: ListChangedActionItems :many
SELECT * FROM action_items
WHERE user_id = @user_id AND changed_at > @since AND changed_at <= @until ORDER BY changed_at;

-- name: ListChangedCards :many
SELECT * FROM cards
WHERE user_id = @user_id AND changed_at > @since AND changed_at <= @until ORDER BY changed_at;

-- name: CountChangedRecaps :one
SELECT count(*)::integer FROM recaps WHERE user_id = @user_id AND changed_at > @since;

-- name: SavePushedRecap :exec
INSERT INTO recaps (
    user_id, id, recorded_at, day_key, utc_offset_minutes, event, vendor_name, booth,
    audio_remote_key, duration_sec, waveform_levels, language, transcript_original,
    transcript_english, transcript_original_edited, transcript_english_edited, card_ids, deleted,
    updated_at, changed_at, change_hashes
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21
)
ON CONFLICT (user_id, id) DO UPDATE SET
    recorded_at = $3, day_key = $4, utc_offset_minutes = $5, event = $6, vendor_name = $7,
    booth = $8, audio_remote_key = $9, duration_sec = $10, waveform_levels = $11, language = $12,
    transcript_original = $13, transcript_english = $14, transcript_original_edited = $15,
    transcript_english_edited = $16, card_ids = $17, deleted = $18, updated_at = $19,
    changed_at = $20, change_hashes = $21;

-- name: SavePushedHighlight :exec
INSERT INTO highlights (
    user_id, id, recap_id, position, kind, text, amount, currency, unit, source_quote, deleted,
    updated_at, changed_at, change_hashes, user_touched
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, true)
ON CONFLICT (user_id, id) DO UPDATE SET
    position = $4, kind = $5, text = $6, amount = $7, currency = $8, unit = $9, source_quote = $10,
    deleted = $11, updated_at = $12, changed_at = $13, change_hashes = $14,
    amount_verified = true, user_touched = true, removed_by_extraction = false;

-- name: SavePushedActionItem :exec
INSERT INTO action_items (
    user_id, id, recap_id, position, text, due_hint, done, deleted, updated_at, changed_at,
    change_hashes, user_touched
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, true)
ON CONFLICT (user_id, id) DO UPDATE SET
    position = $4, text = $5, due_hint = $6, done = $7, deleted = $8, updated_at = $9,
    changed_at = $10, change_hashes = $11, user_touched = true, removed_by_extraction = false;

-- name: SavePushedCard :exec
INSERT INTO cards (
    user_id, id, image_remote_key, name, company, title, phone, email, website, typed_fields,
    saved_to_device, created_at, deleted, updated_at, changed_at, change_hashes
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
ON CONFLICT (user_id, id) DO UPDATE SET
    image_remote_key = $3, name = $4, company = $5, title = $6, phone = $7, email = $8,
    website = $9, typed_fields = $10, saved_to_device = $11, created_at = $12, deleted = $13,
    updated_at = $14, changed_at = $15, change_hashes = $16;

-- name: SavePushedSettings :exec
UPDATE users SET
    preferred_language = $2, default_recipient = $3, current_event = $4, settings_updated_at = $5,
    settings_changed_at = $6, settings_change_hashes = $7
WHERE id = $1;

-- name: EraseRecapHighlights :exec
UPDATE highlights SET
    text = '', amount = NULL, currency = NULL, unit = NULL, source_quote = NULL,
    extraction_hash = NULL, removed_by_extraction = false, deleted = true, changed_at = $3
WHERE user_id = $1 AND recap_id = $2;

-- name: EraseRecapActionItems :exec
UPDATE action_items SET
    text = '', due_hint = NULL,
    extraction_hash = NULL, removed_by_extraction = false, deleted = true, changed_at = $3
WHERE user_id = $1 AND recap_id = $2;

-- name: UnlinkCard :exec
UPDATE recaps SET card_ids = array_remove(card_ids, @card_id::text), changed_at = @changed_at
WHERE user_id = @user_id AND @card_id::text = ANY(card_ids);

-- name: ListDeletedCardIDs :many
SELECT id FROM cards WHERE user_id = @user_id AND id = ANY(@card_ids::text[]) AND deleted;

-- name: GetNextItemPosition :one
-- Returns a position after every highlight and action item of the recap.
SELECT (coalesce(greatest(
    (SELECT max(h.position) FROM highlights h WHERE h.user_id = $1 AND h.recap_id = $2),
    (SELECT max(a.position) FROM action_items a WHERE a.user_id = $1 AND a.recap_id = $2)
), -1) + 1)::integer;
