import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@data/api/errors';
import { useCurrentUserQuery } from '@data/currentUser/queries';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import { useFilmRoomFilters, useHighlights } from '@data/highlights/queries';
import type { FilmRoomFilter, HighlightSource } from '@domain/highlights';
import { QueryList, ScrollContent, StateView } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { mdiFilterOffOutline, mdiMovieOpenOutline } from '@ui/shared/generated/icons';
import { formatGameName, formatGameScore } from '@ui/shared/highlights/gameLabels';
import { GridCell, GridSkeleton, useColumnCount } from '@ui/shared/highlights/Grid';
import { HighlightTile } from '@ui/shared/highlights/HighlightTile';
import { TileCaption } from '@ui/shared/highlights/TileCaption';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

function GameCaption({ highlight: { game, recordedAt, taggedUsers } }: { highlight: ListedHighlight }): ReactNode {
  const names = taggedUsers.map(user => user.displayName).join(', ');
  const subtitle = [formatRelativeDay(recordedAt), names].filter(Boolean).join(' · ');
  return <TileCaption title={formatGameName(game)} score={formatGameScore(game)} subtitle={subtitle} />;
}

export function EmptyFilmRoom(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon={mdiMovieOpenOutline}
      title={t('highlights.filmRoom.emptyTitle')}
      message={t('highlights.filmRoom.emptyMessage')}
      action={{ label: t('highlights.filmRoom.emptyAction'), onPress: () => navigation.navigate('StartGame') }}
    />
  );
}

export function FilmRoomGrid({
  filter,
  onClearFilter,
}: {
  filter: FilmRoomFilter;
  onClearFilter: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const source: HighlightSource = { type: 'filmRoom', filter };
  const columnCount = useColumnCount(source);
  const query = useHighlights(source);
  const filtersQuery = useFilmRoomFilters();
  const { refetch: refetchCurrentUser } = useCurrentUserQuery();
  const isProDenied = hasErrorCode(query.error, 'pro_required');
  const isFiltered = Object.values(filter).some(value => value !== undefined);
  const skeleton = <GridSkeleton columnCount={columnCount} rowCount={3} />;

  // The cached user is still Pro after a revocation. Once refetched, it makes the Film Room open the paywall.
  useEffect(() => {
    if (isProDenied) {
      void refetchCurrentUser();
    }
  }, [isProDenied, refetchCurrentUser]);

  if (isProDenied) {
    return <ScrollContent>{skeleton}</ScrollContent>;
  }

  const noMatchState = (
    <StateView
      icon={mdiFilterOffOutline}
      title={t('highlights.filmRoom.noMatchTitle')}
      message={t('highlights.filmRoom.noMatchMessage')}
      action={{ label: t('highlights.filmRoom.clearFilters'), onPress: onClearFilter }}
    />
  );
  return (
    <QueryList
      query={query}
      otherQueries={[filtersQuery]}
      layout="plain"
      numColumns={columnCount}
      getKey={highlight => highlight.id}
      renderItem={(highlight, index) => (
        <GridCell index={index} columnCount={columnCount}>
          <HighlightTile highlight={highlight} source={source} />
          <GameCaption highlight={highlight} />
        </GridCell>
      )}
      skeleton={skeleton}
      emptyState={isFiltered ? noMatchState : <EmptyFilmRoom />}
    />
  );
}
