import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerQueue } from '@data/draft/queries';
import { excludeParticipants, toParticipant } from '@domain/draft/participants';
import type { GamePlayer } from '@domain/generated/api';
import { Badge, Column, Row, Text } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';

/** Names who waits for the next game. `players` can include someone who joined this game from the queue. */
export function PlayerQueueRow({ players }: { players: GamePlayer[] }): ReactNode {
  const { t } = useTranslation();
  const playerQueue = excludeParticipants(usePlayerQueue(), players.map(toParticipant));
  return (
    playerQueue.length > 0 && (
      <Row gap="sm">
        <Badge label={t('scoreboard.playerQueue')} />
        <Column fill>
          <Text variant="secondaryStrong">{playerQueue.map(getPlayerName).join(', ')}</Text>
        </Column>
      </Row>
    )
  );
}
