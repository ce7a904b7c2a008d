import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import type { WinPercentagePoint } from '@domain/generated/api';
import { Card, Column, Row, Text } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { formatPercentage } from '@ui/shared/format/stats';
import { getTint, spacing, useTheme } from '@ui/shared/theme';

const PLOT_HEIGHT = 148;
/** Leaves room for the marker at 0% and 100%, and at both ends. */
const PLOT_INSET = 8;
const AXIS_PERCENTAGES = [100, 75, 50, 25, 0];

function getY(percentage: number): number {
  return PLOT_INSET + (1 - percentage / 100) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

interface PlotProps {
  points: WinPercentagePoint[];
  markedPoint: WinPercentagePoint;
  /** Receives the point nearest to the touch, and undefined when the touch ends. */
  onTouchPoint: (point: WinPercentagePoint | undefined) => void;
}

function Plot({ points, markedPoint, onTouchPoint }: PlotProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = points.length - 1;
  const pointSpacing = (width - 2 * PLOT_INSET) / lastIndex;

  function getX(index: number): number {
    return PLOT_INSET + index * pointSpacing;
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const nearestIndex = Math.round((nativeEvent.locationX - PLOT_INSET) / pointSpacing);
    onTouchPoint(points[Math.min(Math.max(nearestIndex, 0), lastIndex)]);
  }

  const lineVertices = points.map((point, index) => `${getX(index)},${getY(point.winPercentage)}`).join(' ');
  const areaVertices = `${getX(0)},${getY(0)} ${lineVertices} ${getX(lastIndex)},${getY(0)}`;
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={() => onTouchPoint(undefined)}
      onResponderTerminate={() => onTouchPoint(undefined)}
      style={styles.plot}
    >
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT}>
          {AXIS_PERCENTAGES.map(getY).map(y => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Polygon points={areaVertices} fill={getTint(colors.primary)} />
          <Polyline
            points={lineVertices}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(points.indexOf(markedPoint))}
            cy={getY(markedPoint.winPercentage)}
            r={5.5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

/** Renders nothing for fewer than two points. The heading shows the touched point, and otherwise the last one. */
export function WinPercentageChart({ points }: { points: WinPercentagePoint[] }): ReactNode {
  const { t } = useTranslation();
  const [touchedPoint, setTouchedPoint] = useState<WinPercentagePoint>();
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }

  const markedPoint = touchedPoint ?? lastPoint;
  const description = t('profile.trends.chartDescription', {
    firstValue: formatPercentage(firstPoint.winPercentage),
    firstDate: formatDate(firstPoint.startedAt),
    lastValue: formatPercentage(lastPoint.winPercentage),
    lastDate: formatDate(lastPoint.startedAt),
  });
  return (
    <Card>
      <Column accessible>
        <Text variant="label" color="textSecondary">
          {t('profile.trends.chartTitle')}
        </Text>
        <Row wrap align="baseline" style={styles.heading}>
          <Text variant="statLarge">{formatPercentage(markedPoint.winPercentage)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('profile.trends.chartPoint', { count: markedPoint.gameCount, date: formatDate(markedPoint.startedAt) })}
          </Text>
        </Row>
      </Column>
      <Row accessible role="img" aria-label={description} gap="sm" align="flex-start">
        <Column justify="space-between" style={styles.axis}>
          {AXIS_PERCENTAGES.map(percentage => (
            <Text
              key={percentage}
              aria-hidden
              variant="caption"
              color="textSecondary"
              align="right"
              allowFontScaling={false}
            >
              {percentage}%
            </Text>
          ))}
        </Column>
        <Column fill>
          <Plot points={points} markedPoint={markedPoint} onTouchPoint={setTouchedPoint} />
          <Row wrap justify="space-between">
            {[firstPoint, lastPoint].map(({ gameCount, startedAt }) => (
              <Text key={gameCount} variant="caption" color="textSecondary">
                {formatDate(startedAt)}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.sm },
  axis: { height: PLOT_HEIGHT },
  // The view is the touch target, so that `locationX` is relative to it.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});
