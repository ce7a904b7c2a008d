import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useMapRegions } from '@data/runs/useMapRegions';
import type { Coordinates } from '@domain/runs/coordinates';
import { placeCityLabels, type Rectangle } from '@domain/runs/mapLabels';
import { buildMapScene } from '@domain/runs/mapScene';
import { Text } from '@ui/shared/components';
import { scaleTextStyle, spacing, useTheme } from '@ui/shared/theme';

const MAP_HEIGHT = 132;

/** The tip of the pin is at the origin. */
const PIN = { width: 22, height: 31, path: 'M0 0C-4-6-11-13-11-20a11 11 0 0 1 22 0C11-13 4-6 0 0z' };
const CREDIT_SIZE = { width: 120, height: 14 };

interface MapProps extends Coordinates {
  pinColor: string;
}

function listObstacles(mapWidth: number): Rectangle[] {
  return [
    { x: (mapWidth - PIN.width) / 2, y: MAP_HEIGHT / 2 - PIN.height, width: PIN.width, height: PIN.height },
    { x: mapWidth - CREDIT_SIZE.width, y: MAP_HEIGHT - CREDIT_SIZE.height, ...CREDIT_SIZE },
  ];
}

/** Memoized, because each render decodes the outlines. */
const MapDrawing = memo(function MapDrawing({ lat, lng, pinColor, width }: MapProps & { width: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const regions = useMapRegions();
  const size = { width, height: MAP_HEIGHT };
  const scene = buildMapScene(regions, { lat, lng }, size);
  const labels = placeCityLabels(scene.cities, size, listObstacles(width));
  return (
    <View aria-hidden>
      <Svg {...size}>
        <G fill="none" fillRule="evenodd" stroke={colors.mapOutline} strokeLinejoin="round" strokeLinecap="round">
          <Path d={scene.land} fill={colors.mapLand} />
          <Path d={scene.rivers} stroke={colors.teamA} strokeOpacity={0.3} strokeWidth={1.5} />
          <Path d={scene.lakes} fill={colors.mapWater} />
          <Path d={scene.grid} stroke={colors.textSecondary} strokeOpacity={0.1} />
          <Path d={scene.borders} stroke={colors.textSecondary} strokeOpacity={0.45} strokeDasharray="3 4" />
        </G>
        {labels.map(({ city }, index) => (
          <Circle key={index} cx={city.x} cy={city.y} r={2} fill={colors.textSecondary} />
        ))}
        <G transform={`translate(${width / 2} ${MAP_HEIGHT / 2})`}>
          <Path d={PIN.path} fill={pinColor} stroke={colors.onArtwork} strokeWidth={1.5} strokeLinejoin="round" />
          <Circle cy={-20} r={4} fill={colors.onArtwork} />
        </G>
      </Svg>
      {labels.map(({ city, frame, textAlign }, index) => (
        <Text
          key={index}
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, { left: frame.x, top: frame.y, width: frame.width, textAlign }]}
        >
          {city.name}
        </Text>
      ))}
      <Text variant="secondary" color="textSecondary" allowFontScaling={false} style={styles.credit}>
        {t('runs.detail.mapCredit')}
      </Text>
    </View>
  );
});

/** A pin on bundled outlines of the region around it. */
export function StaticMap({ label, ...props }: MapProps & { label: string }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.map, { backgroundColor: colors.mapWater }]}
    >
      {width > 0 && <MapDrawing {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, overflow: 'hidden' },
  label: { position: 'absolute' },
  credit: { ...scaleTextStyle('secondary', 0.65), position: 'absolute', right: spacing.sm, bottom: spacing.xxs },
});
