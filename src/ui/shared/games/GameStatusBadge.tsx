import type { ReactNode } from 'react';
import { t } from 'i18next';
import { isUnfinished } from '@domain/games/listItems';
import type { Game } from '@domain/generated/api';
import { Badge } from '../components';

type LiveGame = Pick<Game, 'status' | 'startedAt'>;

export function formatLiveStatus(game: LiveGame): string {
  return t(isUnfinished(game, new Date()) ? 'home.liveGame.unfinished' : 'home.liveGame.live');
}

export function GameStatusBadge({ game }: { game: LiveGame }): ReactNode {
  const isInProgress = !isUnfinished(game, new Date());
  return <Badge label={formatLiveStatus(game)} color={isInProgress ? 'primary' : 'warning'} isSolid={isInProgress} />;
}
