DROP VIEW active_memberships;
DROP TABLE memberships, household_invites, children, households, groups;
