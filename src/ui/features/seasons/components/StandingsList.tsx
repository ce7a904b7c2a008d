import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Season } from '@domain/generated/api';
import { CardRow, QueryList, SectionHeader, StateView, type QueryState } from '@ui/shared/components';
import { mdiFormatListNumbered } from '@ui/shared/generated/icons';
import type { Refetchable } from '@ui/shared/hooks/useRefreshControl';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { RecordTableHeader, RecordTableRow } from '@ui/shared/stats/RecordTable';
import { SeasonProgressCard } from './SeasonProgressCard';
import { SeasonResultCard } from './SeasonResultCard';

interface StandingsListProps {
  season: Season;
  /** The query that `season` comes from. */
  query: QueryState<unknown>;
  otherQueries?: Refetchable[];
  /** Drawn between the season's card and the table. */
  notice?: ReactNode;
  footer?: ReactNode;
}

/** A season's card above its virtualized standings. */
export function StandingsList({ season, query, otherQueries, notice, footer }: StandingsListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The standing of a deleted user has no id.
  const rows = season.standings.map((standing, index) => ({ standing, key: standing.user?.id ?? String(index) }));
  const rowCountWithHeader = rows.length + 1;
  const gameLogAction = {
    label: t('seasons.gameLog'),
    onPress: () => navigation.push('GameLog', { seasonId: season.id }),
  };
  const startGameAction = {
    label: t('squads.menu.startGame'),
    onPress: () => navigation.navigate('StartGame', { squadId: season.squadId }),
  };

  return (
    <QueryList
      query={{ ...query, data: rows }}
      otherQueries={otherQueries}
      layout="plain"
      getKey={row => row.key}
      header={
        <>
          {season.progress ? (
            <SeasonProgressCard season={season} progress={season.progress} />
          ) : (
            <SeasonResultCard season={season} />
          )}
          {notice}
          <SectionHeader
            title={t(season.status === 'ended' ? 'seasons.finalStandings' : 'seasons.standings')}
            action={season.gameCount > 0 ? gameLogAction : undefined}
          />
        </>
      }
      renderItem={({ standing }, index) => (
        <View>
          {index === 0 && (
            <CardRow index={0} rowCount={rowCountWithHeader}>
              <RecordTableHeader />
            </CardRow>
          )}
          <CardRow index={index + 1} rowCount={rowCountWithHeader}>
            <RecordTableRow rank={standing.rank} user={standing.user} record={standing} sortColumn="winCount" />
          </CardRow>
        </View>
      )}
      emptyState={
        <>
          <StateView
            isCompact
            icon={mdiFormatListNumbered}
            title={t(`seasons.noGames.${season.status}.title`)}
            message={t(`seasons.noGames.${season.status}.message`)}
            action={season.progress?.phase === 'in_progress' ? startGameAction : undefined}
          />
          {footer}
        </>
      }
      footer={footer}
    />
  );
}
