import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/errors.ts';
import { findReport, findVisibleSubject, insertReport } from './queries.ts';
import type { NewReport, Report } from './schemas.ts';

/** A retry returns the stored report, also when the reporter can no longer see its subject. */
export async function createReport(
  { database, clock }: Dependencies,
  reporterId: string,
  newReport: NewReport,
): Promise<Report> {
  const subject = await findVisibleSubject(database, newReport, reporterId);
  if (subject?.reportedUserId === reporterId) {
    throw createFieldError('subjectId', 'belongs to the signed-in user');
  }
  if (subject) {
    await insertReport(database, { ...newReport, ...subject, reporterId, createdAt: clock.getCurrentTime() });
  }

  const report = await findReport(database, newReport.id);
  if (!report) {
    throw createNotFoundError(newReport.subjectType, newReport.subjectId);
  }
  if (report.reporterId !== reporterId) {
    throw new ApiError('id_in_use', `report ${report.id} belongs to another user`);
  }
  return report;
}
