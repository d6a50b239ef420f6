-- Catalogs that the operator has replaced. Without a row, the shipped one applies.
CREATE TABLE catalogs (
  name TEXT PRIMARY KEY,
  version INTEGER NOT NULL,
  entries TEXT NOT NULL
) STRICT;
