import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { VIDEO_MIME_TYPE } from '@data/highlights/clipFiles';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import { useSession } from '@data/session/contexts';
import type { VideoPlayerHandle } from '@device/media';
import { isInReel, type HighlightSource } from '@domain/highlights';
import { Column, ScreenHeader } from '@ui/shared/components';
import { ShareFileButton } from '@ui/shared/media/ShareFileButton';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';
import type { HighlightPager } from '../hooks/useHighlightPager';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { usePlayback } from '../hooks/usePlayback';
import { ClipVideo } from './ClipVideo';
import { DiscardClipButton } from './DiscardClipButton';
import { HighlightDetails } from './HighlightDetails';
import { HighlightMenu } from './HighlightMenu';
import { PinButton } from './PinButton';
import { PlayerLayout } from './PlayerLayout';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';
import { UploadNotice } from './UploadNotice';

const MIN_SWIPE_DISTANCE = 32;

interface HighlightPageProps {
  highlight: ListedHighlight;
  source: HighlightSource;
  pager: HighlightPager;
}

/** One highlight with its controls. A swipe up shows the next highlight, and a swipe down the previous one. */
export function HighlightPage({ highlight, source, pager }: HighlightPageProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const navigation = useAppNavigation();
  const isLandscape = useIsLandscape();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const playback = usePlayback(playerRef, highlight.videoUrl);
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const { id, videoUrl, thumbnailUrl, durationSec, isPinned, localClip } = highlight;
  const isInOwnReel = isInReel(highlight, userId);

  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    onDeactivate: ({ translationY, canceled }) => {
      if (canceled) {
        return;
      }
      if (translationY < 0) {
        pager.showNext();
      } else {
        pager.showPrevious();
      }
    },
  });

  function closeIfOnlyHighlight(): void {
    if (pager.loadedCount === 1 && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const position = t(pager.query.hasNextPage ? 'highlights.player.pagedPosition' : 'highlights.player.position', {
    number: pager.index + 1,
    total: pager.loadedCount,
  });

  const actions = (
    <>
      {isInOwnReel && videoUrl !== null && (
        <ShareFileButton uri={videoUrl} mimeType={VIDEO_MIME_TYPE} label={t('highlights.player.share')} />
      )}
      {localClip ? (
        <DiscardClipButton clipId={id} onDiscard={closeIfOnlyHighlight} />
      ) : (
        <HighlightMenu highlight={highlight} source={source} onRemoved={closeIfOnlyHighlight} />
      )}
    </>
  );
  const header = <ScreenHeader backButton="close" title={pager.loadedCount > 1 && position} actions={actions} />;

  const footer = (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.details} contentContainerStyle={styles.detailsContent}>
        {localClip && <UploadNotice clip={localClip} />}
        {!isLandscape && <HighlightDetails highlight={highlight} />}
      </ScrollView>
      <Column style={styles.controls}>
        <Scrubber playback={playback} durationSec={durationSec} />
        <TransportControls
          playback={playback}
          pager={pager}
          trailing={isInOwnReel && !localClip && <PinButton highlightId={id} isPinned={isPinned} />}
        />
      </Column>
    </>
  );

  return (
    <PlayerLayout header={header} footer={footer} areControlsHidden={areControlsHidden}>
      <GestureDetector gesture={swipe}>
        <View style={StyleSheet.absoluteFill}>
          <ClipVideo
            key={videoUrl}
            ref={playerRef}
            videoUri={videoUrl}
            thumbnailUri={thumbnailUrl}
            playback={playback}
            label={t(areControlsHidden ? 'highlights.playback.showControls' : 'highlights.playback.hideControls')}
            onPress={() => setAreControlsHidden(!areControlsHidden)}
            refreshUri={localClip ? undefined : pager.query.refetch}
          />
        </View>
      </GestureDetector>
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  detailsContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  controls: { paddingHorizontal: spacing.gutter },
});
