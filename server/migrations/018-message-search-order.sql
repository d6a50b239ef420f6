-- Entries are numbered so that the newest comes first. The server fills the index again when it starts.
INSERT INTO message_search (message_search) VALUES ('delete-all');
UPDATE message_search_progress SET message_id = 0;
