DROP VIEW invites;
DROP VIEW active_memberships;
DROP TABLE memberships, household_invites, children, households, groups;
DROP FUNCTION fold_text;
DROP EXTENSION unaccent;
