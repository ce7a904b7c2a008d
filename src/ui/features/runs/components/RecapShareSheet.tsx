import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunRecap, RunSummary } from '@domain/generated/api';
import { CardList, Text } from '@ui/shared/components';
import { ShareImageSheet } from '@ui/shared/sharing/ShareImageSheet';
import { RecapSummary } from './RecapSummary';
import { RecapTableHeader, RecapTableRow } from './RecapTable';

const MAX_PLAYER_COUNT = 4;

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
      <CardList>
        <RecapTableHeader />
        {recap.players.slice(0, MAX_PLAYER_COUNT).map((player, index) => (
          <RecapTableRow key={index} player={player} />
        ))}
      </CardList>
      {otherPlayerCount > 0 && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('runs.recap.otherPlayers', { count: otherPlayerCount })}
        </Text>
      )}
    </ShareImageSheet>
  );
}
