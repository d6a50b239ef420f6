-- The token that names an entry's chat no longer starts like a word. The server fills the new index when it starts.
DROP TABLE message_search_terms;
DROP TABLE message_search;
CREATE VIRTUAL TABLE message_search USING fts5 (text, content = '', contentless_delete = 1, tokenize = 'unicode61');
CREATE VIRTUAL TABLE message_search_terms USING fts5vocab (message_search, instance);
UPDATE message_search_progress SET message_id = 0;
