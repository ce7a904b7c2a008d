import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useRejectionCode } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { Button, Card, Column, ConfirmationSheet, Icon, Row, Text } from '../components';
import { mdiCloudAlertOutline } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Renders nothing unless the server has rejected the game. Discarding the game leaves the screen. */
export function RejectedGameNotice({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const { games } = useSession();
  const navigation = useAppNavigation();
  const rejectionCode = useRejectionCode(gameId);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardGame(): Promise<void> {
    navigation.goBack();
    return games.discardRejectedGame(gameId);
  }

  if (rejectionCode === null) {
    return null;
  }
  // A game is always visible to its host, so not_found means that it was deleted.
  const reasonCode = rejectionCode === 'not_found' ? 'game_deleted' : rejectionCode;
  const reason =
    reasonCode === 'conflict' ? t('games.rejection.conflict') : t([`errors.${reasonCode}`, 'errors.unknown']);
  return (
    <Card role="alert">
      <Row gap="md" align="flex-start">
        <Icon path={mdiCloudAlertOutline} color="danger" />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t('games.rejection.title')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('games.rejection.message', { reason })}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          label={t('games.rejection.discard')}
          variant="secondary"
          isCompact
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          isCompact
          onPress={() => void games.retryRejectedGame(gameId)}
          style={styles.button}
        />
      </Row>
      {isConfirming && (
        <ConfirmationSheet
          title={t('games.rejection.discardTitle')}
          message={t('games.rejection.discardMessage')}
          confirmLabel={t('games.rejection.discardConfirm')}
          onConfirm={discardGame}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
