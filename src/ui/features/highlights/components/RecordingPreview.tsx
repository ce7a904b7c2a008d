import { useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { RecordedClip, VideoPlayerHandle } from '@device/media';
import { Column, Icon, IconButton } from '@ui/shared/components';
import { mdiArrowCollapse, mdiArrowExpand, mdiPause, mdiPlay } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';
import { usePlayback } from '../hooks/usePlayback';
import { ClipVideo } from './ClipVideo';
import { Scrubber } from './Scrubber';

/** The video's share of the window height. Unless it is expanded, the first players to tag stay in view. */
const HEIGHT_FRACTIONS = { narrow: 0.28, regular: 0.34, expanded: 0.64 };

export function RecordingPreview({ recording }: { recording: RecordedClip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { videoUri, thumbnailUri, durationSec } = recording;
  const playerRef = useRef<VideoPlayerHandle>(null);
  const playback = usePlayback(playerRef, videoUri);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedSize = useIsNarrowLayout() ? 'narrow' : 'regular';
  const height = useWindowDimensions().height * HEIGHT_FRACTIONS[isExpanded ? 'expanded' : collapsedSize];

  return (
    <Column>
      <View style={[styles.frame, { height }]}>
        <Image source={{ uri: thumbnailUri }} blurRadius={24} style={[StyleSheet.absoluteFill, styles.backdrop]} />
        <ClipVideo
          ref={playerRef}
          videoUri={videoUri}
          thumbnailUri={thumbnailUri}
          playback={playback}
          label={t(playback.isPausedByUser ? 'highlights.playback.play' : 'highlights.playback.pause')}
          onPress={playback.togglePause}
        />
        <Column align="center" justify="center" style={styles.playMark}>
          <Icon path={playback.isPausedByUser ? mdiPlay : mdiPause} color="artworkShade" />
        </Column>
        <View style={styles.sizeButton}>
          <IconButton
            icon={isExpanded ? mdiArrowCollapse : mdiArrowExpand}
            iconSize={20}
            label={t(isExpanded ? 'highlights.review.collapse' : 'highlights.review.expand')}
            isFilled
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      </View>
      <Scrubber playback={playback} durationSec={durationSec} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radius.card, backgroundColor: colors.scrim, overflow: 'hidden' },
  backdrop: { opacity: 0.5 },
  playMark: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
    backgroundColor: colors.onArtwork,
    pointerEvents: 'none',
  },
  sizeButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
