import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { ProgressBar, Row, Text } from '@ui/shared/components';
import { formatDuration } from '@ui/shared/format/dates';
import { MAX_OVERLAY_FONT_SCALE } from '@ui/shared/highlights/videoText';
import { createThemedStyles, radius, sizes } from '@ui/shared/theme';
import type { Playback } from '../hooks/usePlayback';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP_SEC = 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Scrubber({ playback, durationSec }: { playback: Playback; durationSec: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  // `durationSec` is rounded, so the file can be slightly longer.
  const positionSec = Math.min(playback.positionSec, durationSec);
  const times = { position: formatDuration(positionSec), duration: formatDuration(durationSec) };

  function scrubToTouch({ x }: { x: number }): void {
    playback.setIsScrubbing(true);
    playback.seekTo(clamp(x / trackWidth, 0, 1) * durationSec);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepSec = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC;
    playback.seekTo(clamp(positionSec + stepSec, 0, durationSec));
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: scrubToTouch,
    onUpdate: scrubToTouch,
    onFinalize: () => playback.setIsScrubbing(false),
  });

  return (
    <Row gap="lg">
      <Text aria-hidden variant="tableCell" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {times.position}
      </Text>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('highlights.playback.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.floor(positionSec)}
          aria-valuetext={t('highlights.playback.positionValue', times)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <ProgressBar fraction={positionSec / durationSec} color="onArtwork" />
          <View style={[styles.thumb, { left: `${(100 * positionSec) / durationSec}%` }]} />
        </View>
      </GestureDetector>
      <Text aria-hidden variant="tableCell" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {times.duration}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.onArtwork,
  },
}));
