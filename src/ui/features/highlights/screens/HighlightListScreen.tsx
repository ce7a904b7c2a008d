import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHighlights } from '@data/highlights/queries';
import { QueryList, Screen, ScreenHeader } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { EmptyHighlights } from '@ui/shared/highlights/EmptyHighlights';
import { GameHighlightCaption } from '@ui/shared/highlights/GameHighlightCaption';
import { formatGameName } from '@ui/shared/highlights/gameLabels';
import { GridCell, GridSkeleton, useColumnCount } from '@ui/shared/highlights/Grid';
import { HighlightTile } from '@ui/shared/highlights/HighlightTile';
import type { ScreenProps } from '@ui/shared/navigation/types';

/** Every highlight of a game or a reel. */
export function HighlightListScreen({ route }: ScreenProps<'HighlightList'>): ReactNode {
  const { t } = useTranslation();
  const { source } = route.params;
  const query = useHighlights(source);
  const columnCount = useColumnCount(source);
  const isGameList = source.type === 'game';
  const game = isGameList ? query.data?.[0]?.game : undefined;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isGameList ? 'highlights.game.title' : 'highlights.reel.title')}
          subtitle={game && `${formatGameName(game)} · ${formatRelativeDay(game.startedAt)}`}
        />
      }
    >
      <QueryList
        query={query}
        layout="plain"
        numColumns={columnCount}
        getKey={highlight => highlight.id}
        renderItem={(highlight, index) => (
          <GridCell index={index} columnCount={columnCount}>
            <HighlightTile highlight={highlight} source={source} />
            {isGameList && <GameHighlightCaption highlight={highlight} />}
          </GridCell>
        )}
        skeleton={<GridSkeleton columnCount={columnCount} rowCount={4} />}
        emptyState={<EmptyHighlights source={source} />}
      />
    </Screen>
  );
}
