import sql, { type Sql } from 'sql-template-tag';

/** A JSON array with one object per row of `query`, in its order. Node parses it faster than as many rows. */
export function buildJsonArray(query: Sql): Sql {
  return sql`to_json(ARRAY(SELECT json_row FROM (${query}) json_row))`;
}
