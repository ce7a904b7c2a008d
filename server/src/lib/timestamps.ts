import sql, { type Sql } from 'sql-template-tag';

/** Formats `timestamp` as `Date.toISOString` does, for JSON that SQL builds. PostgreSQL's own form ends in +00:00. */
export function buildIsoTimestamp(timestamp: Sql): Sql {
  return sql`to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
