import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { Game } from '@domain/generated/api';
import { Text } from '@ui/shared/components';

/** Says why a scoreboard is read-only. */
export function ScorekeeperNotice({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {game.hostId === userId
        ? t('scoreboard.otherPhone.notice')
        : t('scoreboard.scorekeeper', { name: game.host?.displayName ?? t('games.formerPlayer') })}
    </Text>
  );
}
