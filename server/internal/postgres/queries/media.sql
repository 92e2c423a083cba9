-- name: SetRecapAudioKey :exec
UPDATE recaps SET audio_remote_key = @media_key::text, changed_at = @changed_at
WHERE user_id = @user_id AND id = @id AND audio_remote_key IS DISTINCT FROM @media_key::text;

-- name: SetCardImageKey :exec
UPDATE cards SET image_remote_key = @media_key::text, changed_at = @changed_at
WHERE user_id = @user_id AND id = @id AND image_remote_key IS DISTINCT FROM @media_key::text;
