import { t } from 'i18next';
import { findStatType } from '@domain/games/statTypes';
import type { GameListItem, Sport } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { formatRelativeDay, formatTime } from '../format/dates';

const SUMMARY_PHRASE_COUNT = 3;

/** The squad's name, or else "Pickleball with Jo" or "Basketball vs Ben". */
export function formatGameTitle({ sport, squadName, otherPlayerName, isOtherPlayerOpponent }: GameListItem): string {
  const { label } = getSportConfig(sport);
  const titleKey = isOtherPlayerOpponent ? 'home.gameRow.titleWithOpponent' : 'home.gameRow.titleWithPlayer';
  return squadName ?? (otherPlayerName ? t(titleKey, { sport: label, name: otherPlayerName }) : label);
}

/** ["7 pts", "3 reb", "1 assist"]. Zero points are omitted when there is another stat. */
export function listStatPhrases(sport: Sport, points: number, statCounts: Record<string, number>): string[] {
  const countPhrases = getSportConfig(sport)
    .statTypes.filter(statType => statType.points === 0 && statType.key in statCounts)
    .map(({ key, abbreviation }) =>
      t(`games.statCounts.${key}`, { count: statCounts[key], defaultValue: `${statCounts[key]} ${abbreviation}` }),
    );
  const pointsPhrase = t(findStatType(sport, 'goal') ? 'home.gameRow.goals' : 'home.gameRow.points', { count: points });
  return points === 0 && countPhrases.length > 0 ? countPhrases : [pointsPhrase, ...countPhrases];
}

/** "7 pts · 3 reb · 1 assist". A line can break only between two stats. */
export function formatStatSummary(sport: Sport, points: number, statCounts: Record<string, number>): string {
  return listStatPhrases(sport, points, statCounts)
    .slice(0, SUMMARY_PHRASE_COUNT)
    .map(phrase => phrase.replace(/ /g, '\u00a0'))
    .join(' · ');
}

/** "You can edit this game until tomorrow at 6:30 PM." */
export function formatEditDeadline(editableUntil: string): string {
  return t('games.editableUntil', {
    day: formatRelativeDay(editableUntil).toLowerCase(),
    time: formatTime(editableUntil),
  });
}
