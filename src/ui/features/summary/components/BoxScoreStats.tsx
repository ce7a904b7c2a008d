import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { TeamBoxScore } from '@domain/games/boxScore';
import type { GamePlayer } from '@domain/generated/api';
import { Icon, Text } from '@ui/shared/components';
import { mdiChevronRight } from '@ui/shared/generated/icons';
import { createThemedStyles, type TextVariant } from '@ui/shared/theme';
import { useBoxScoreRowStyle } from '../hooks/useBoxScoreRowStyle';

const CELL_WIDTH = 38;
const END_PADDING = 10;
/** The part of the window's width that the stats can take from the names. */
const MAX_WIDTH_RATIO = 0.43;

/** Shows a whole number of columns, and scrolls sideways to the others. Screen readers get them from the names. */
export function BoxScoreStats({ rows, goalStatType, columns, uncreditedPoints, total }: TeamBoxScore): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headerStyle, getRowStyle } = useBoxScoreRowStyle();
  const { width, fontScale } = useWindowDimensions();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const cellWidth = CELL_WIDTH * fontScale;
  const pointsHeading = goalStatType?.abbreviation ?? t('summary.boxScore.pointsAbbreviation');
  const headings = [pointsHeading, ...columns.map(column => column.abbreviation)];
  const visibleCount = Math.min(headings.length, Math.floor((width * MAX_WIDTH_RATIO) / cellWidth));

  function renderCell(value: string | number, variant: TextVariant, key?: string): ReactNode {
    const color = variant === 'tableCellStrong' ? 'text' : 'textSecondary';
    return (
      <Text key={key} variant={variant} color={color} align="center" style={{ width: cellWidth }}>
        {value}
      </Text>
    );
  }

  function renderRow({ points, statCounts }: TeamBoxScore['total'], player?: GamePlayer): ReactNode {
    return (
      <View key={player?.id} style={[getRowStyle(player), styles.cells]}>
        {renderCell(points, 'tableCellStrong')}
        {columns.map(({ key }) => renderCell(statCounts[key] ?? 0, player ? 'tableCell' : 'tableCellStrong', key))}
      </View>
    );
  }

  return (
    <View style={{ width: visibleCount * cellWidth + END_PADDING }}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        snapToInterval={cellWidth}
        onScroll={event => setFirstVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / cellWidth))}
      >
        <View aria-hidden>
          <View style={headerStyle}>{headings.map(heading => renderCell(heading, 'label', heading))}</View>
          {rows.map(row => renderRow(row, row.player))}
          {uncreditedPoints > 0 && <View style={getRowStyle()}>{renderCell(uncreditedPoints, 'tableCellStrong')}</View>}
          {rows.length > 1 && renderRow(total)}
        </View>
      </ScrollView>
      {firstVisibleIndex + visibleCount < headings.length && (
        <View style={[headerStyle, styles.scrollHint]}>
          <Icon path={mdiChevronRight} size={14} color="primary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { paddingRight: END_PADDING },
  scrollHint: { position: 'absolute', right: 0, backgroundColor: colors.surface, pointerEvents: 'none' },
}));
