import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { Game } from '@domain/generated/api';
import { Button, Row } from '../components';
import { mdiReplay } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useRematch } from './useRematch';

function HostActions({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startRematch = useRematch(gameId => navigation.replace('Game', { gameId }));
  return (
    <Row gap="sm" align="stretch">
      <Button
        label={t('startGame.winnerStays')}
        variant="secondary"
        style={styles.secondaryButton}
        onPress={() => navigation.navigate('NextGame', { gameId: game.id })}
      />
      <Button
        label={t('startGame.rematch')}
        icon={mdiReplay}
        style={styles.primaryButton}
        onPress={() => startRematch(game)}
      />
    </Row>
  );
}

/** The two ways to follow the final `game`. Renders nothing unless the signed-in user hosted it. */
export function NextGameActions({ game }: { game: Game }): ReactNode {
  const { userId } = useSession();
  return game.hostId === userId && <HostActions game={game} />;
}

const styles = StyleSheet.create({ secondaryButton: { flex: 5 }, primaryButton: { flex: 6 } });
