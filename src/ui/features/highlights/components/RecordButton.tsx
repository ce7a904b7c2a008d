import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { Touchable } from '@ui/shared/components';
import { radius, useTheme } from '@ui/shared/theme';

const SIZE = 80;
const RING_WIDTH = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - RING_WIDTH) / 2, strokeWidth: RING_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface RecordButtonProps {
  isRecording: boolean;
  /** The share of the maximum duration that has been recorded, from 0 to 1. */
  fraction: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, fraction, isDisabled, onPress }: RecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      label={t(isRecording ? 'highlights.capture.stop' : 'highlights.capture.record')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...RING}
            fill={colors.scrim}
            fillOpacity={0.4}
            stroke={colors.onArtwork}
            strokeOpacity={isRecording ? 0.6 : 1}
          />
          {isRecording && (
            <Circle
              {...RING}
              stroke={colors.recording}
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
            />
          )}
        </Svg>
      </View>
      <View style={[isRecording ? styles.stopMark : styles.recordMark, { backgroundColor: colors.recording }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center' },
  disabled: { opacity: 0.4 },
  recordMark: { width: 62, height: 62, borderRadius: radius.round },
  stopMark: { width: 32, height: 32, borderRadius: radius.badge },
});
