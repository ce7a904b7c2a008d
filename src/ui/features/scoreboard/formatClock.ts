import { formatDuration } from '@ui/shared/format/dates';

/** "08:42". The constant width keeps the timer's buttons in place. */
export function formatClock(durationSec: number): string {
  return formatDuration(durationSec).padStart('00:00'.length, '0');
}
