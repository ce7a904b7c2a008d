import { getImageUrl } from '../lib/images.ts';
import { getMediaUrl } from '../lib/mediaStore.ts';
import type { UrlSigner } from '../lib/urlSigner.ts';
import { toUserSummary, type UserSummaryRow } from '../lib/userSummary.ts';
import { getClipKey, getThumbnailKey } from '../routes/highlights/highlightRow.ts';
import type { QueuedReport } from './queries.ts';

type ValuesByLabel = Record<string, string | null>;

/** Characters that start a terminal control sequence, break a line or reorder the text around them. */
const CONTROL_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

function escapeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, character => `\\u{${character.charCodeAt(0).toString(16)}}`);
}

function formatUser({ handle, displayName }: UserSummaryRow): string {
  return `@${handle} (${displayName})`;
}

function describeSubject(urlSigner: UrlSigner, report: QueuedReport): ValuesByLabel {
  const { subjectId, reportedUser, messageText, messageImageId } = report;
  switch (report.subjectType) {
    case 'user':
      return { Account: formatUser(reportedUser), Avatar: toUserSummary(urlSigner, reportedUser).avatarUrl };
    case 'message':
      return {
        Sender: formatUser(reportedUser),
        Text: messageText,
        Image: messageImageId && getImageUrl(urlSigner, messageImageId),
        State: report.isMessageDeleted ? 'already deleted' : null,
      };
    case 'highlight':
      return {
        Uploader: formatUser(reportedUser),
        Clip: getMediaUrl(urlSigner, getClipKey(subjectId)),
        Thumbnail: getMediaUrl(urlSigner, getThumbnailKey(subjectId)),
      };
  }
}

/** Writes one line for each value that is not empty. The result is safe to print to a terminal. */
export function formatReport(urlSigner: UrlSigner, report: QueuedReport): string {
  const valuesByLabel: ValuesByLabel = {
    Report: report.id,
    Created: report.createdAt,
    Reporter: report.reporter ? formatUser(report.reporter) : 'deleted account',
    Reason: report.reason,
    Note: report.note,
    Subject: `${report.subjectType} ${report.subjectId}`,
    ...describeSubject(urlSigner, report),
  };
  return Object.entries(valuesByLabel)
    .flatMap(([label, value]) => (value ? [`${label}: ${escapeControlCharacters(value)}`] : []))
    .join('\n');
}
