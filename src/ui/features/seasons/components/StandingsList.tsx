import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { Season } from '@domain/generated/api';
import { listTopStandings } from '@domain/seasons';
import {
  CardRow,
  QueryList,
  SectionHeader,
  StateView,
  TextButton,
  type ButtonProps,
  type QueryState,
} from '@ui/shared/components';
import { mdiFormatListNumbered, mdiPlay } from '@ui/shared/generated/icons';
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
  /** Lists only the top players until the user expands the table, so that `footer` is within reach. */
  startsCollapsed?: boolean;
  /** Adds an edit button to the card of an active season. */
  onEditSeason?: () => void;
}

/** A season's card above its virtualized standings. */
export function StandingsList({
  season,
  query,
  otherQueries,
  notice,
  footer,
  startsCollapsed = false,
  onEditSeason,
}: StandingsListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  const standings = isCollapsed ? listTopStandings(season.standings, userId) : season.standings;
  const hasHiddenRows = standings.length < season.standings.length;
  // The standing of a deleted user has no id.
  const rows = standings.map((standing, index) => ({ standing, key: standing.user?.id ?? String(index) }));
  // The card also has a row for the header, and one for the button that expands it.
  const cardRowCount = rows.length + (hasHiddenRows ? 2 : 1);
  const gameLogAction = {
    label: t('seasons.gameLog'),
    onPress: () => navigation.push('GameLog', { seasonId: season.id }),
  };
  const startGameAction: ButtonProps = {
    variant: 'primary',
    icon: mdiPlay,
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
            <SeasonProgressCard season={season} progress={season.progress} onEdit={onEditSeason} />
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
            <CardRow index={0} rowCount={cardRowCount}>
              <RecordTableHeader />
            </CardRow>
          )}
          <CardRow index={index + 1} rowCount={cardRowCount}>
            <RecordTableRow rank={standing.rank} user={standing.user} record={standing} sortColumn="winCount" />
          </CardRow>
          {hasHiddenRows && index === rows.length - 1 && (
            <CardRow index={cardRowCount - 1} rowCount={cardRowCount}>
              <TextButton
                label={t('seasons.showAllPlayers', { count: season.standings.length })}
                onPress={() => setIsCollapsed(false)}
              />
            </CardRow>
          )}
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
