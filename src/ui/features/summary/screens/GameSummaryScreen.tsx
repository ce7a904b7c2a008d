import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useGame, useSyncStatus } from '@data/games/queries';
import { useHighlights } from '@data/highlights/queries';
import { useSession } from '@data/session/contexts';
import { hasPlayTimes, listPlays } from '@domain/games/gameFlow';
import { canEditGame } from '@domain/games/lifecycle';
import { TEAMS } from '@domain/games/score';
import type { Game } from '@domain/generated/api';
import { Button, CardRow, Column, Screen, ScrollInset, StateView, Tabs } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { PlayRow } from '@ui/shared/games/PlayRow';
import { RejectedGameNotice } from '@ui/shared/games/RejectedGameNotice';
import { mdiFormatListBulleted } from '@ui/shared/generated/icons';
import { GameHighlights } from '@ui/shared/highlights/GameHighlights';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';
import { BoxScore } from '../components/BoxScore';
import { FinalScoreCard } from '../components/FinalScoreCard';
import { GameFlowCard } from '../components/GameFlowCard';
import { GameFootnote } from '../components/GameFootnote';
import { HostActions } from '../components/HostActions';
import { PendingSyncBanner } from '../components/PendingSyncBanner';
import { SummaryHeader } from '../components/SummaryHeader';
import { useViewerButton } from '../hooks/useViewerButton';

const TAB_KEYS = ['boxScore', 'plays', 'highlights'] as const;

export function GameSummaryScreen({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const viewerButton = useViewerButton(game);
  const canEdit = canEditGame(game, userId, useCurrentTime());
  const syncStatus = useSyncStatus(game.id);
  const highlightsQuery = useHighlights({ type: 'game', gameId: game.id });
  const highlightCount = highlightsQuery.data?.length ?? 0;
  const refreshControl = useRefreshControl([useGame(game.id), highlightsQuery]);
  const [tab, setTab] = useState<(typeof TAB_KEYS)[number]>('boxScore');
  const plays = tab === 'plays' ? listPlays(game.events) : [];

  const overview = (
    <Column gap="md" style={styles.overview}>
      {syncStatus === 'pending' && <PendingSyncBanner />}
      <RejectedGameNotice gameId={game.id} />
      <FinalScoreCard game={game} dateText={formatRelativeDay(game.startedAt)} />
      <GameFlowCard events={game.events} />
      <Tabs
        tabs={TAB_KEYS.map(key => ({
          key,
          label: t(`summary.tabs.${key}`),
          count: key === 'highlights' ? highlightCount : 0,
        }))}
        selectedKey={tab}
        onSelect={setTab}
        isInsideGutter
      />
    </Column>
  );

  const tabContent = (
    <Column gap="md">
      {tab === 'boxScore' && TEAMS.map(team => <BoxScore key={team} game={game} team={team} />)}
      {tab === 'boxScore' && <GameFootnote game={game} canEdit={canEdit} />}
      {tab === 'plays' && plays.length === 0 && (
        <StateView
          icon={mdiFormatListBulleted}
          title={t('summary.noPlays.title')}
          message={t('summary.noPlays.message')}
          isCompact
        />
      )}
      {tab === 'highlights' && <GameHighlights gameId={game.id} />}
    </Column>
  );

  return (
    <Screen
      header={<SummaryHeader game={game} canEdit={canEdit} />}
      footer={game.hostId === userId ? <HostActions game={game} /> : viewerButton && <Button {...viewerButton} />}
      offlineMessage={syncStatus === 'synced' ? undefined : null}
    >
      <FlashList
        data={plays}
        keyExtractor={play => play.event.id}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={plays.length}>
            <PlayRow game={game} play={item} isTimeHidden={!hasPlayTimes(game)} />
          </CardRow>
        )}
        ListHeaderComponent={overview}
        ListFooterComponent={
          <>
            {tabContent}
            <ScrollInset />
          </>
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  overview: { paddingBottom: spacing.md },
});
