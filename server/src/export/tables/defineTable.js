export const selectName = (idColumn, table = 'users') =>
  `(SELECT name FROM ${table} WHERE ${table}.id = ${idColumn})`;

/**
 * Defines the CSV file `name`. Its query reads rows of the table `source` as `page`, followed by `clauses`.
 * A column is `name: expression` for text, or `name: [expression, type, ...keyPrefixes]` (see csvFormat.js).
 */
export function defineTable(name, source, columnsByName, clauses = '') {
  const columns = Object.entries(columnsByName).map(([columnName, definition]) => {
    const [expression, type = 'text', ...keyPrefixes] = [definition].flat();
    return { name: columnName, expression, type, keyPrefixes };
  });
  const expressions = columns.map(({ expression }) => expression).join(', ');
  return { name, source, columns, sql: `SELECT ${expressions} FROM page ${clauses}` };
}
