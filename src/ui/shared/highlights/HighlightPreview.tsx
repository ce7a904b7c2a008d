import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useClipDrafts, useHighlights } from '@data/highlights/queries';
import { LIMITS } from '@domain/generated/catalog';
import type { HighlightSource } from '@domain/highlights';
import { Button, Column, getVisibleData, QueryFallback, Row } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { EmptyHighlights } from './EmptyHighlights';
import { GameHighlightCaption } from './GameHighlightCaption';
import { GRID_GAP, GridCell, GridSkeleton, useColumnCount } from './Grid';
import { HighlightTile } from './HighlightTile';

/** Every pin of a Pro user fits. */
const MAX_TILE_COUNT = LIMITS.plans.pro.maxPinCount;

/** The first highlights of `source` as a section of a scrolling screen, with a button that opens the full list. */
export function HighlightPreview({ source }: { source: HighlightSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const columnCount = useColumnCount(source);
  const query = useHighlights(source);
  const hasDraft = useClipDrafts(source).length > 0;
  const highlights = getVisibleData(query);
  // Rounded down, so that a rounding error cannot wrap the last column.
  const columnPercentage = Math.floor(10_000 / columnCount) / 100;

  if (highlights === undefined) {
    return <QueryFallback query={query} skeleton={<GridSkeleton columnCount={columnCount} rowCount={1} />} isCompact />;
  }
  if (highlights.length === 0) {
    return !hasDraft && <EmptyHighlights source={source} isCompact />;
  }
  return (
    <Column gap="md">
      <Row wrap style={styles.grid}>
        {highlights.slice(0, MAX_TILE_COUNT).map((highlight, index) => (
          <View key={highlight.id} style={{ width: `${columnPercentage}%` }}>
            <GridCell index={index} columnCount={columnCount}>
              <HighlightTile highlight={highlight} source={source} />
              {source.type === 'game' && <GameHighlightCaption highlight={highlight} />}
            </GridCell>
          </View>
        ))}
      </Row>
      {highlights.length > MAX_TILE_COUNT && (
        <Button
          label={t('highlights.seeAll')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('HighlightList', { source })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ grid: { marginBottom: -GRID_GAP } });
