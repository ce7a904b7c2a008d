import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from 'i18next';
import type { GameListItem, RunRecap, RunRecapPlayer, RunSummary } from '@domain/generated/api';
import { CardRow, QueryList, StateView, Text, type QueryState } from '@ui/shared/components';
import { RunGameRow } from '@ui/shared/games/GameRow';
import { mdiScoreboardOutline } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { RecapSummary } from './RecapSummary';
import { RecapTableHeader, RecapTableRow } from './RecapTable';

type RecapItem = { key: string } & (
  | { type: 'tableHeader' | 'gamesTitle' }
  | { type: 'player'; player: RunRecapPlayer; index: number }
  | { type: 'game'; game: GameListItem; index: number }
);

interface RecapListProps {
  run: RunSummary;
  recap: RunRecap;
  recapQuery: QueryState<RunRecap>;
}

function buildRecapItems({ players, games }: RunRecap): RecapItem[] {
  if (games.length === 0) {
    return [];
  }
  return [
    { type: 'tableHeader', key: 'tableHeader' },
    ...players.map<RecapItem>((player, index) => ({ type: 'player', key: `player${index}`, player, index })),
    { type: 'gamesTitle', key: 'gamesTitle' },
    ...games.map<RecapItem>((game, index) => ({ type: 'game', key: game.id, game, index })),
  ];
}

function renderRecapItem(item: RecapItem, { players, games }: RunRecap): ReactElement {
  const tableRowCount = players.length + 1;
  switch (item.type) {
    case 'tableHeader':
      return (
        <CardRow index={0} rowCount={tableRowCount}>
          <RecapTableHeader />
        </CardRow>
      );
    case 'player':
      return (
        <CardRow index={item.index + 1} rowCount={tableRowCount}>
          <RecapTableRow player={item.player} />
        </CardRow>
      );
    case 'gamesTitle':
      return (
        <Text role="heading" variant="sectionTitle" style={styles.gamesTitle}>
          {t('runs.recap.games')}
        </Text>
      );
    case 'game':
      return (
        <CardRow index={item.index} rowCount={games.length}>
          <RunGameRow game={{ ...item.game, syncStatus: 'synced', isLocal: false }} gameNumber={item.index + 1} />
        </CardRow>
      );
  }
}

export function RecapList({ run, recap, recapQuery }: RecapListProps): ReactNode {
  const items = buildRecapItems(recap);
  return (
    <QueryList
      query={{ ...recapQuery, data: items }}
      layout="plain"
      getKey={item => item.key}
      getItemType={item => item.type}
      renderItem={item => renderRecapItem(item, recap)}
      header={items.length > 0 && <RecapSummary run={run} recap={recap} />}
      emptyState={
        <StateView
          icon={mdiScoreboardOutline}
          title={t('runs.recap.emptyTitle')}
          message={t('runs.recap.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ gamesTitle: { paddingTop: spacing.xl, paddingBottom: spacing.md } });
