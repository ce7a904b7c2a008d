import { formatRelativeDay, formatTime } from '@ui/shared/format/dates';

/** "Yesterday, 6:30 PM". */
export function formatSentTime(createdAt: string): string {
  return `${formatRelativeDay(createdAt)}, ${formatTime(createdAt)}`;
}
