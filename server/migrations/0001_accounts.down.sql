DROP TABLE share_links, blocks, verification_codes, sessions, uploads, users;
