-- FTS5 would merge hundreds of pages at a time, which stalls every call. The server merges a few after each batch.
INSERT INTO message_search (message_search, rank) VALUES ('automerge', 0);
