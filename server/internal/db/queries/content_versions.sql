-- name: IsContentVersionCurrent :one
SELECT EXISTS (SELECT FROM content_versions WHERE group_id = @group_id AND version = @version);
