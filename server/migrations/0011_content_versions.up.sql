-- A random value that every transaction replaces when it changes what the server caches of a group: its posts,
-- sign-ups, stored messages or the order of its feed. RSVPs and new messages are not cached, and leave it unchanged.
-- It is not a column of groups, whose row lock is held for the whole of a membership change.
CREATE TABLE content_versions (
    group_id uuid PRIMARY KEY REFERENCES groups ON DELETE CASCADE,
    version  uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE FUNCTION create_content_version() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
    INSERT INTO content_versions (group_id) VALUES (NEW.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER create_content_version AFTER INSERT ON groups FOR EACH ROW EXECUTE FUNCTION create_content_version();

-- Replaces the version of each group whose content includes the changed row.
-- A row that was deleted with its parent finds no group; the parent's trigger replaces the version.
CREATE FUNCTION replace_content_version() RETURNS trigger
LANGUAGE plpgsql
AS $$
DECLARE
    changed          record := coalesce(NEW, OLD);
    group_ids        uuid[];
    changed_group_id uuid;
BEGIN
    CASE TG_TABLE_NAME
    WHEN 'attachments', 'polls', 'comments' THEN
        group_ids := ARRAY(SELECT group_id FROM posts WHERE id = changed.post_id);
    WHEN 'poll_options', 'poll_votes' THEN
        group_ids := ARRAY(SELECT p.group_id FROM polls JOIN posts p ON p.id = polls.post_id WHERE polls.id = changed.poll_id);
    WHEN 'slots' THEN
        group_ids := ARRAY(SELECT group_id FROM sign_ups WHERE id = changed.sign_up_id);
    WHEN 'claims' THEN
        group_ids := ARRAY(SELECT s.group_id FROM slots JOIN sign_ups s ON s.id = slots.sign_up_id WHERE slots.id = changed.slot_id);
    WHEN 'messages' THEN
        group_ids := ARRAY(SELECT group_id FROM threads WHERE id = changed.thread_id);
    WHEN 'blocks' THEN
        group_ids := ARRAY(SELECT group_id FROM memberships WHERE user_id = changed.user_id ORDER BY group_id);
    WHEN 'users' THEN
        -- A user's posts and messages outlast their membership.
        group_ids := ARRAY(SELECT group_id FROM memberships WHERE user_id = changed.id
                           UNION SELECT group_id FROM posts WHERE author_id = changed.id
                           UNION SELECT t.group_id FROM messages m JOIN threads t ON t.id = m.thread_id WHERE m.author_id = changed.id
                           ORDER BY group_id);
    ELSE
        group_ids := ARRAY[changed.group_id];
    END CASE;
    -- group_ids is sorted, so concurrent transactions lock the versions of shared groups in the same order.
    FOREACH changed_group_id IN ARRAY group_ids LOOP
        -- The xmin condition skips a version that this transaction has already replaced.
        UPDATE content_versions SET version = DEFAULT WHERE group_id = changed_group_id AND xmin <> pg_current_xact_id()::xid;
    END LOOP;
    RETURN NULL;
END
$$;

-- The triggers run at commit, so the version's row lock is the last that a transaction takes.
DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY[
        'memberships', 'households', 'blocks', 'series', 'events', 'sign_ups', 'slots', 'claims',
        'posts', 'attachments', 'polls', 'poll_options', 'poll_votes', 'comments'
    ] LOOP
        EXECUTE format('CREATE CONSTRAINT TRIGGER replace_content_version AFTER INSERT OR UPDATE OR DELETE ON %I
                        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION replace_content_version()', table_name);
    END LOOP;
END
$$;

CREATE CONSTRAINT TRIGGER replace_content_version AFTER UPDATE OF author_id, text ON messages
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION replace_content_version();

CREATE CONSTRAINT TRIGGER replace_content_version AFTER UPDATE ON users
INITIALLY DEFERRED FOR EACH ROW
WHEN ((OLD.display_name, OLD.photo_upload_id) IS DISTINCT FROM (NEW.display_name, NEW.photo_upload_id))
EXECUTE FUNCTION replace_content_version();
