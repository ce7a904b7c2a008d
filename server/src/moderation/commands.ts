import { ConfigurationError } from '../config.ts';
import type { Dependencies } from '../dependencies.ts';
import { idSchema } from '../lib/schemas.ts';
import { deleteAccount } from '../routes/account/service.ts';
import { deleteHighlight } from '../routes/highlights/service.ts';
import { deleteMessage } from '../routes/messages/deletion.ts';
import { findReport } from '../routes/reports/queries.ts';
import type { Report } from '../routes/reports/schemas.ts';
import { formatReport } from './formatReport.ts';
import { deleteMessageReports, deleteReport, listQueuedReports } from './queries.ts';

const USAGE = `Usage: npm run moderate -- <command>

  list                 Print the open reports, oldest first
  remove <report id>   Permanently delete the reported message, highlight or account, and close its reports
  dismiss <report id>  Close the report and keep what was reported`;

async function getReport({ database }: Dependencies, reportId: string): Promise<Report> {
  const report = idSchema.safeParse(reportId).success ? await findReport(database, reportId) : undefined;
  if (!report) {
    throw new ConfigurationError(`No open report has the id ${reportId}.`);
  }
  return report;
}

async function listReports({ database, urlSigner }: Dependencies): Promise<string> {
  const reports = await listQueuedReports(database);
  return reports.length === 0
    ? 'No open reports.'
    : reports.map(report => formatReport(urlSigner, report)).join('\n\n');
}

async function removeSubject(dependencies: Dependencies, reportId: string): Promise<string> {
  const { subjectType, subjectId } = await getReport(dependencies, reportId);
  switch (subjectType) {
    case 'user':
      await deleteAccount(dependencies, subjectId);
      break;
    case 'highlight':
      await deleteHighlight(dependencies, subjectId);
      break;
    case 'message':
      await deleteMessage(dependencies, subjectId);
      // A deleted message keeps its row, so no cascade deletes its reports.
      await deleteMessageReports(dependencies.database, subjectId);
      break;
  }
  return `Deleted ${subjectType} ${subjectId}.`;
}

async function dismissReport(dependencies: Dependencies, reportId: string): Promise<string> {
  const { id } = await getReport(dependencies, reportId);
  await deleteReport(dependencies.database, id);
  return `Dismissed report ${id}.`;
}

/** Returns the text to print. Throws a ConfigurationError for invalid `commandArguments`. */
export async function runModerationCommand(dependencies: Dependencies, commandArguments: string[]): Promise<string> {
  const [commandName, reportId, ...extraArguments] = commandArguments;
  const hasOneReportId = reportId !== undefined && extraArguments.length === 0;
  if (commandName === 'list' && reportId === undefined) {
    return listReports(dependencies);
  }
  if (commandName === 'remove' && hasOneReportId) {
    return removeSubject(dependencies, reportId);
  }
  if (commandName === 'dismiss' && hasOneReportId) {
    return dismissReport(dependencies, reportId);
  }
  throw new ConfigurationError(USAGE);
}
