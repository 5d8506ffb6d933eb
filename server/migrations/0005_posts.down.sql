DROP VIEW schedule_entries, post_links, post_viewers;
DROP TABLE comments, poll_votes, poll_options, polls, attachments, posts;
