import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { RecordedClip, VideoPlayerHandle } from '@device/media';
import type { GamePlayer, UserSummary } from '@domain/generated/api';
import { Button, Column, Icon, Row, Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';
import { mdiPlay, mdiRestore } from '@ui/shared/generated/icons';
import type { Action } from '@ui/shared/hooks/useAction';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { usePlayback } from '../hooks/usePlayback';
import { ClipVideo } from './ClipVideo';
import { DiscardClipSheet } from './DiscardClipSheet';
import { Scrubber } from './Scrubber';
import { TagPicker } from './TagPicker';

const VIDEO_HEIGHT_FRACTION = 0.4;

function RecordingPreview({ recording }: { recording: RecordedClip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const playback = usePlayback(playerRef);
  return (
    <Column>
      <Column align="center" justify="center" style={[styles.video, { height: height * VIDEO_HEIGHT_FRACTION }]}>
        <ClipVideo
          ref={playerRef}
          videoUri={recording.videoUri}
          thumbnailUri={recording.thumbnailUri}
          playback={playback}
          label={t(playback.isPausedByUser ? 'highlights.playback.play' : 'highlights.playback.pause')}
          onPress={playback.togglePause}
        />
        {playback.isPausedByUser && (
          <View style={styles.playMark}>
            <Icon path={mdiPlay} size={32} color="artworkShade" />
          </View>
        )}
      </Column>
      <Scrubber playback={playback} durationSec={recording.durationSec} />
    </Column>
  );
}

interface ClipReviewProps {
  recording: RecordedClip;
  players: GamePlayer[];
  save: Action<[taggedUsers: UserSummary[]]>;
  onRetake: () => void;
}

export function ClipReview({ recording, players, save, onRetake }: ClipReviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [taggedUsers, setTaggedUsers] = useState<UserSummary[]>([]);
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);

  const footer = (
    <Row wrap gap="sm">
      <Button
        label={t('highlights.review.retake')}
        variant="secondary"
        icon={mdiRestore}
        isDisabled={save.isPending}
        onPress={() => setIsConfirmingRetake(true)}
        style={styles.retake}
      />
      <Button
        label={t('highlights.review.save')}
        isPending={save.isPending}
        onPress={() => save.run(taggedUsers)}
        style={styles.save}
      />
    </Row>
  );

  return (
    <Screen
      header={<ScreenHeader backButton="close" title={t('highlights.review.title')} />}
      footer={footer}
      offlineMessage={null}
    >
      <ScrollContent gap="sm">
        <RecordingPreview recording={recording} />
        <TagPicker players={players} taggedUsers={taggedUsers} onChange={setTaggedUsers} />
      </ScrollContent>
      {isConfirmingRetake && (
        <DiscardClipSheet
          confirmLabel={t('highlights.review.retakeConfirm')}
          onConfirm={onRetake}
          onClose={() => setIsConfirmingRetake(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  video: { borderRadius: radius.card, backgroundColor: colors.scrim, overflow: 'hidden' },
  playMark: {
    padding: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.onArtwork,
    pointerEvents: 'none',
  },
  retake: { flexGrow: 1 },
  save: { flexGrow: 4 },
}));
