import { t } from 'i18next';
import type { WinLossRecord } from '@domain/generated/api';
import { formatPercentage } from '../format/stats';

/** "won 26, lost 12, 68.4%, 38 games", for screen readers. */
export function describeRecord({ winCount, lossCount, winPercentage, gameCount }: WinLossRecord): string {
  return t('profile.recordDescription', {
    winCount,
    lossCount,
    percentage: formatPercentage(winPercentage),
    count: gameCount,
  });
}
