import { enUS } from 'date-fns/locale/en-US';
import { t } from 'i18next';
import type { WinLossRecord } from '@domain/generated/api';

/** "41–23", or "41–23–2" with ties. */
export function formatRecord({
  winCount,
  lossCount,
  tieCount,
}: Pick<WinLossRecord, 'winCount' | 'lossCount' | 'tieCount'>): string {
  return (tieCount > 0 ? [winCount, lossCount, tieCount] : [winCount, lossCount]).join('–');
}

export function formatDecimal(value: number | null): string {
  return value === null ? t('common.noValue') : value.toFixed(1);
}

export function formatPercentage(value: number | null): string {
  return value === null ? t('common.noValue') : `${value.toFixed(1)}%`;
}

/** "2nd". The ordinals of i18next need Intl.PluralRules, which Hermes lacks. */
export function formatOrdinal(rank: number): string {
  return enUS.localize.ordinalNumber(rank);
}
