import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useHostedGames, usePlayerQueue } from '@data/draft/queries';
import { createDraft } from '@domain/draft/draft';
import { isSamePlayDay } from '@domain/draft/playDay';
import type { Game } from '@domain/generated/api';
import { Button, Row } from '@ui/shared/components';
import { useRematch } from '@ui/shared/games/useRematch';
import { mdiReplay } from '@ui/shared/generated/icons';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';

/** The host's actions after the final `game`. The player queue, and so team rotation, follows only today's latest game. */
export function HostActions({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const hasLaterGame = useHostedGames().some(({ startedAt }) => Date.parse(startedAt) > Date.parse(game.startedAt));
  const canRotateTeams = isSamePlayDay(game.startedAt, useCurrentTime()) && !hasLaterGame;
  const startRematch = useRematch(gameId => navigation.replace('Game', { gameId }));
  const isRotationExpected = createDraft(game.players, usePlayerQueue()).playerQueue.length > 0 && canRotateTeams;
  return (
    <Row wrap gap="sm">
      <Button label={t('common.done')} variant="secondary" style={styles.button} onPress={() => navigation.goBack()} />
      {canRotateTeams && (
        <Button
          label={t('startGame.winnerStays')}
          variant={isRotationExpected ? 'primary' : 'secondary'}
          style={styles.button}
          onPress={() => navigation.navigate('NextGame', { gameId: game.id })}
        />
      )}
      <Button
        label={t('startGame.rematch')}
        icon={isNarrowLayout ? undefined : mdiReplay}
        variant={isRotationExpected ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={() => startRematch(game)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.xs } });
