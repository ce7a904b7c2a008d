import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPlayerStats } from '@domain/games/boxScore';
import type { Game } from '@domain/generated/api';
import { Column, Text, TextButton } from '@ui/shared/components';
import { formatEditDeadline } from '@ui/shared/games/gameText';
import { RemoveSelfSheet } from '@ui/shared/games/RemoveSelfSheet';

export function GameFootnote({ game, canEdit }: { game: Game; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isRemovingSelf, setIsRemovingSelf] = useState(false);
  const { editableUntil, host } = game;
  return (
    <Column align="center">
      {!hasPlayerStats(game) && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('summary.noPlayerStats')}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary" align="center">
        {canEdit && editableUntil
          ? formatEditDeadline(editableUntil)
          : t('summary.scorekeeper', { name: host?.displayName ?? t('games.formerPlayer') })}
      </Text>
      {game.canRemoveSelf && (
        <TextButton label={t('games.removeSelf.action')} color="danger" onPress={() => setIsRemovingSelf(true)} />
      )}
      {isRemovingSelf && <RemoveSelfSheet gameId={game.id} onClose={() => setIsRemovingSelf(false)} />}
    </Column>
  );
}
