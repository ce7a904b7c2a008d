import { t } from 'i18next';
import type { Draft } from '@domain/draft/draft';
import type { Sport, Team } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { getShortPlayerName } from '../games/playerNames';

/** "3 vs 2". */
export function formatTeamSizes(draft: Draft): string {
  return t('startGame.teamSizes', { sizeA: draft.A.length, sizeB: draft.B.length });
}

/** "Basketball · 3 vs 2". */
export function formatDraftSummary(sport: Sport, draft: Draft): string {
  return `${getSportConfig(sport).label} · ${formatTeamSizes(draft)}`;
}

/** "Maya, Dev, Big Mike", with the names that the scoreboard uses. */
export function formatTeamNames(draft: Draft, team: Team): string {
  return draft[team].map(participant => getShortPlayerName(participant, [...draft.A, ...draft.B])).join(', ');
}
