import { t } from 'i18next';
import { hasExcludedGames } from '@domain/career';
import type { CareerSplit } from '@domain/generated/api';

/** The plural name of a stat, such as "Rebounds". */
export function formatStatName(statKey: string): string {
  return t(`profile.statNames.${statKey}`, { defaultValue: statKey });
}

export function formatAveragesCaption(split: CareerSplit): string {
  return hasExcludedGames(split)
    ? t('profile.career.perGameFrom', { count: split.averagedGameCount })
    : t('profile.career.perGame');
}
