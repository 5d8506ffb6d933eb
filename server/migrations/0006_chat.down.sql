DROP VIEW thread_unread_counts;
DROP TABLE thread_states, messages, threads;
