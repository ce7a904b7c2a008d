import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { HighlightSource } from '@domain/highlights';
import { Column, Row, Skeleton } from '../components';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme';
import { TILE_ASPECT_RATIO } from './HighlightTile';

const REEL_COLUMN_COUNT = 3;
export const GRID_GAP = spacing.sm;

/** Only the tiles of a reel have no caption. */
export function useColumnCount(source: HighlightSource): number {
  const captionedColumnCount = useHasLargeText() ? 1 : 2;
  return source.type === 'reel' ? REEL_COLUMN_COUNT : captionedColumnCount;
}

/** Shares the gaps of a row among its cells, so that every cell's content has the same width. */
export function GridCell({
  index,
  columnCount,
  children,
}: PropsWithChildren<{ index: number; columnCount: number }>): ReactNode {
  const columnIndex = index % columnCount;
  const paddingLeft = (GRID_GAP * columnIndex) / columnCount;
  const paddingRight = (GRID_GAP * (columnCount - 1 - columnIndex)) / columnCount;
  return <View style={{ paddingLeft, paddingRight, paddingBottom: GRID_GAP }}>{children}</View>;
}

export function GridSkeleton({ columnCount, rowCount }: { columnCount: number; rowCount: number }): ReactNode {
  const { width } = useWindowDimensions();
  const tileWidth = (width - 2 * spacing.gutter + GRID_GAP) / columnCount - GRID_GAP;
  const cardHeights = Array.from({ length: rowCount }, () => tileWidth / TILE_ASPECT_RATIO);
  return (
    <Row gap="sm">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Column key={columnIndex} fill aria-hidden={columnIndex > 0}>
          <Skeleton cardHeights={cardHeights} />
        </Column>
      ))}
    </Row>
  );
}
