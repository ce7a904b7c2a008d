import sql from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../lib/userSummary.ts';
import { REPORT_COLUMNS } from '../routes/reports/queries.ts';
import type { Report } from '../routes/reports/schemas.ts';

export interface QueuedReport extends Report {
  /** Null when the reporter deleted their account. */
  reporter: UserSummaryRow | null;
  reportedUser: UserSummaryRow;
  messageText: string | null;
  messageImageId: string | null;
  isMessageDeleted: boolean | null;
}

export function listQueuedReports(database: Queryable): Promise<QueuedReport[]> {
  return database.queryRows(sql`
    SELECT ${REPORT_COLUMNS}, ${buildUserSummaryJson('reporter')} AS reporter,
      ${buildUserSummaryJson('reported_user')} AS "reportedUser",
      messages.text AS "messageText", messages.image_id AS "messageImageId", messages.is_deleted AS "isMessageDeleted"
    FROM reports
    JOIN users reported_user ON reported_user.id = reports.reported_user_id
    LEFT JOIN users reporter ON reporter.id = reports.reporter_id
    LEFT JOIN messages ON messages.id = reports.message_id
    ORDER BY reports.created_at, reports.id`);
}

export async function deleteReport(database: Queryable, reportId: string): Promise<void> {
  await database.executeStatement(sql`DELETE FROM reports WHERE id = ${reportId}`);
}

export async function deleteMessageReports(database: Queryable, messageId: string): Promise<void> {
  await database.executeStatement(sql`DELETE FROM reports WHERE message_id = ${messageId}`);
}
