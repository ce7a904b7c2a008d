import sql, { type Sql } from 'sql-template-tag';

/** True while the subscription of the `users` row in scope has not expired at `now`. */
export function buildProCondition(now: Date): Sql {
  return sql`coalesce(users.pro_expires_at > ${now}, false)`;
}

/** Selects `isPro` and `bannerColor` of the `users` row in scope. Expiry hides the banner color and keeps it stored. */
export function buildProColumns(now: Date): Sql {
  return sql`${buildProCondition(now)} AS "isPro",
    CASE WHEN ${buildProCondition(now)} THEN users.banner_color END AS "bannerColor"`;
}
