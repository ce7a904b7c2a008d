import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { RunRecap, RunSummary } from '@domain/generated/api';
import { Card, Row, Text } from '@ui/shared/components';
import { formatRecord } from '@ui/shared/format/stats';
import { ShareImageSheet } from '@ui/shared/sharing/ShareImageSheet';
import { spacing } from '@ui/shared/theme';
import { getRecapPlayerName } from '../runText';
import { RecapSummary } from './RecapSummary';

const MAX_PLAYER_COUNT = 20;

interface RecapShareSheetProps {
  run: RunSummary;
  recap: RunRecap;
  onClose: () => void;
}

export function RecapShareSheet({ run, recap, onClose }: RecapShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const otherPlayerCount = recap.players.length - MAX_PLAYER_COUNT;
  return (
    <ShareImageSheet title={t('runs.recap.share')} onClose={onClose}>
      <RecapSummary run={run} recap={recap} />
      <Card style={styles.records}>
        {recap.players.slice(0, MAX_PLAYER_COUNT).map((player, index) => (
          <Row key={index} accessible gap="xs" style={styles.record}>
            <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
              {getRecapPlayerName(player)}
            </Text>
            <Text variant="tableCellStrong" color={player.winCount > player.lossCount ? 'primary' : 'textSecondary'}>
              {formatRecord(player)}
            </Text>
          </Row>
        ))}
      </Card>
      {otherPlayerCount > 0 && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('runs.recap.otherPlayers', { count: otherPlayerCount })}
        </Text>
      )}
    </ShareImageSheet>
  );
}

const styles = StyleSheet.create({
  records: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  record: { width: '46%' },
  name: { flex: 1 },
});
