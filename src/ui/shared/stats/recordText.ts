import { t } from 'i18next';
import type { WinLossRecord } from '@domain/generated/api';
import { formatPercentage, formatRecord } from '../format/stats';

/** "26–12 · 38 games". */
export function formatRecordWithGameCount(record: WinLossRecord): string {
  return `${formatRecord(record)} · ${t('common.gameCount', { count: record.gameCount })}`;
}

/** "won 26, lost 12, 68.4%, 38 games", for screen readers. */
export function describeRecord({ winCount, lossCount, winPercentage, gameCount }: WinLossRecord): string {
  return t('profile.recordDescription', {
    winCount,
    lossCount,
    percentage: formatPercentage(winPercentage),
    count: gameCount,
  });
}
