import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHighlights } from '@data/highlights/queries';
import { QueryList, Screen, ScreenHeader } from '@ui/shared/components';
import { EmptyHighlights } from '@ui/shared/highlights/EmptyHighlights';
import { GridCell, GridSkeleton, REEL_COLUMN_COUNT } from '@ui/shared/highlights/Grid';
import { HighlightTile } from '@ui/shared/highlights/HighlightTile';
import type { ScreenProps } from '@ui/shared/navigation/types';

/** Every highlight of a game or a reel. */
export function HighlightListScreen({ route }: ScreenProps<'HighlightList'>): ReactNode {
  const { t } = useTranslation();
  const { source } = route.params;
  const query = useHighlights(source);
  return (
    <Screen
      header={<ScreenHeader title={t(source.type === 'game' ? 'highlights.game.title' : 'highlights.reel.title')} />}
    >
      <QueryList
        query={query}
        layout="plain"
        numColumns={REEL_COLUMN_COUNT}
        getKey={highlight => highlight.id}
        renderItem={(highlight, index) => (
          <GridCell index={index} columnCount={REEL_COLUMN_COUNT}>
            <HighlightTile highlight={highlight} source={source} />
          </GridCell>
        )}
        skeleton={<GridSkeleton columnCount={REEL_COLUMN_COUNT} rowCount={4} />}
        emptyState={<EmptyHighlights source={source} />}
      />
    </Screen>
  );
}
