import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from 'i18next';
import type { RequestErrorCode } from '@data/api/errors';
import { useRejectionCode } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { Button, Card, Column, ConfirmationSheet, Icon, Row, Text } from '../components';
import { formatErrorCode } from '../format/errors';
import { mdiCloudAlertOutline } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';

function describeRejection(code: RequestErrorCode): { title: string; message: string; retryLabel: string } {
  if (code === 'edit_conflict') {
    return {
      title: t('games.editConflict.title'),
      message: t('games.editConflict.message'),
      retryLabel: t('games.editConflict.keep'),
    };
  }
  // A game is always visible to its host, so not_found means that it was deleted.
  const reasonCode = code === 'not_found' ? 'game_deleted' : code;
  const reason = code === 'conflict' ? t('games.rejection.conflict') : formatErrorCode(reasonCode);
  return {
    title: t('games.rejection.title'),
    message: t('games.rejection.message', { reason }),
    retryLabel: t('common.retry'),
  };
}

/** Renders nothing unless the sync of the game has stopped. */
export function RejectedGameNotice({ gameId }: { gameId: string }): ReactNode {
  const { games } = useSession();
  const navigation = useAppNavigation();
  const rejectionCode = useRejectionCode(gameId);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardGame(): Promise<void> {
    // After any other rejection, the server may have no game for this screen to show.
    if (rejectionCode !== 'edit_conflict') {
      navigation.goBack();
    }
    return games.discardRejectedGame(gameId);
  }

  if (rejectionCode === null) {
    return null;
  }
  const { title, message, retryLabel } = describeRejection(rejectionCode);
  return (
    <Card role="alert">
      <Row gap="md" align="flex-start">
        <Icon path={mdiCloudAlertOutline} color="danger" />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button
          label={t('games.rejection.discard')}
          variant="secondary"
          isCompact
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button
          label={retryLabel}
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
