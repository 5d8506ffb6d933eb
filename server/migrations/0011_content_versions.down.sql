DROP FUNCTION replace_content_version, create_content_version CASCADE;
DROP TABLE content_versions;
