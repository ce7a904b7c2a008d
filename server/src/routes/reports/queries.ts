import sql, { type Sql } from 'sql-template-tag';
import { buildGameVisibilityCondition, buildMemberCondition } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import type { NewReport, Report } from './schemas.ts';

export const REPORT_COLUMNS = sql`
  reports.id, reports.subject_type AS "subjectType",
  coalesce(reports.message_id, reports.highlight_id, reports.reported_user_id) AS "subjectId",
  reports.reason, reports.note, reports.created_at AS "createdAt"`;

/** Blocks are ignored, so that a user can block an author first and report the content afterwards. */
function buildSubjectStatement({ subjectType, subjectId }: NewReport, reporterId: string): Sql {
  switch (subjectType) {
    case 'user':
      return sql`SELECT id AS "reportedUserId" FROM users WHERE id = ${subjectId} AND handle IS NOT NULL`;
    case 'message':
      return sql`
        SELECT messages.sender_id AS "reportedUserId"
        FROM messages
        JOIN channels ON channels.id = messages.channel_id
        WHERE messages.id = ${subjectId} AND NOT messages.is_deleted
          AND ${buildMemberCondition(sql`channels.squad_id`, reporterId)}`;
    case 'highlight':
      return sql`
        SELECT highlights.uploader_id AS "reportedUserId"
        FROM highlights
        JOIN games ON games.id = highlights.game_id
        WHERE highlights.id = ${subjectId} AND highlights.upload_state = 'uploaded'
          AND ${buildGameVisibilityCondition(reporterId)}`;
  }
}

export function findVisibleSubject(
  database: Queryable,
  report: NewReport,
  reporterId: string,
): Promise<{ reportedUserId: string } | undefined> {
  return database.queryOptionalRow(buildSubjectStatement(report, reporterId));
}

/** Does nothing when `report.id` is in use. */
export async function insertReport(
  database: Queryable,
  report: NewReport & { reporterId: string; reportedUserId: string; createdAt: Date },
): Promise<void> {
  const { id, reporterId, subjectType, subjectId, reportedUserId, reason, note = '', createdAt } = report;
  const messageId = subjectType === 'message' ? subjectId : null;
  const highlightId = subjectType === 'highlight' ? subjectId : null;
  await database.executeStatement(sql`
    INSERT INTO reports (
      id, reporter_id, subject_type, reported_user_id, message_id, highlight_id, reason, note, created_at
    ) VALUES (
      ${id}, ${reporterId}, ${subjectType}, ${reportedUserId}, ${messageId}, ${highlightId}, ${reason}, ${note}, ${createdAt}
    )
    ON CONFLICT (id) DO NOTHING`);
}

export function findReport(
  database: Queryable,
  reportId: string,
): Promise<(Report & { reporterId: string | null }) | undefined> {
  return database.queryOptionalRow(
    sql`SELECT ${REPORT_COLUMNS}, reporter_id AS "reporterId" FROM reports WHERE id = ${reportId}`,
  );
}
