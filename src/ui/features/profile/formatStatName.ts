import { t } from 'i18next';

/** The plural name of a stat, such as "Rebounds". */
export function formatStatName(statKey: string): string {
  return t(`profile.statNames.${statKey}`, { defaultValue: statKey });
}
