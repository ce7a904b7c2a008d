import { useEffect, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@data/query/useIsOnline';
import { useDevice } from '@data/session/contexts';
import type { VideoPlayerHandle } from '@device/media';
import { Button, Card, Column, Icon, Text, Touchable } from '@ui/shared/components';
import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@ui/shared/generated/icons';
import { spacing, useTheme } from '@ui/shared/theme';
import type { Playback } from '../hooks/usePlayback';

interface ClipVideoProps {
  ref: Ref<VideoPlayerHandle>;
  /** Null when the file is missing. */
  videoUri: string | null;
  thumbnailUri: string | null;
  playback: Playback;
  /** Names what `onPress` does. */
  label: string;
  onPress: () => void;
  /** Called after a playback error, which an expired URL causes. The error shows only once it settles. */
  refreshUri?: () => Promise<unknown>;
}

function PlaybackError({ isOffline, onRetry }: { isOffline: boolean; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="alert" style={styles.error}>
      {isOffline ? (
        <Icon path={mdiCloudOffOutline} size={32} color="warning" />
      ) : (
        <Icon path={mdiAlertCircleOutline} size={32} color="danger" />
      )}
      <Text variant="bodyStrong" align="center">
        {t(isOffline ? 'highlights.playback.offline' : 'highlights.playback.failed')}
      </Text>
      {onRetry && !isOffline && (
        <Button label={t('common.retry')} variant="secondary" isCompact onPress={onRetry} style={styles.retry} />
      )}
    </Card>
  );
}

/** Fills its parent with a clip. The thumbnail shows until the first frame. */
export function ClipVideo({
  ref,
  videoUri,
  thumbnailUri,
  playback,
  label,
  onPress,
  refreshUri,
}: ClipVideoProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoPlayer } = useDevice();
  const isOnline = useIsOnline();
  const { loadStatus, setLoadStatus } = playback;
  const isPlayable = videoUri !== null && loadStatus !== 'failed';

  useEffect(
    () =>
      onlineManager.subscribe(hasReconnected => {
        if (hasReconnected && loadStatus === 'failed') {
          setLoadStatus('loading');
        }
      }),
    [loadStatus, setLoadStatus],
  );

  async function handleError(): Promise<void> {
    if (isOnline && refreshUri) {
      setLoadStatus('loading');
      await refreshUri();
    }
    setLoadStatus('failed');
  }

  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      {isPlayable && (
        <VideoPlayer
          ref={ref}
          uri={videoUri}
          isPaused={playback.isPaused}
          playbackRate={playback.rate}
          style={StyleSheet.absoluteFill}
          onReady={() => setLoadStatus('ready')}
          onProgress={playback.handleProgress}
          onError={() => void handleError()}
        />
      )}
      {loadStatus !== 'ready' && thumbnailUri !== null && (
        <Image
          source={{ uri: thumbnailUri }}
          resizeMode="contain"
          style={[StyleSheet.absoluteFill, !isPlayable && styles.dimmed]}
        />
      )}
      <Touchable role="button" label={label} onPress={onPress} style={StyleSheet.absoluteFill} />
      {isPlayable && loadStatus === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onArtwork} />
      )}
      {!isPlayable && (
        <PlaybackError
          isOffline={!isOnline && refreshUri !== undefined}
          onRetry={videoUri === null ? undefined : () => setLoadStatus('loading')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The margin lifts the card above the player's controls.
  error: { alignItems: 'center', width: 272, marginBottom: 3 * spacing.xxl },
  dimmed: { opacity: 0.35 },
  retry: { alignSelf: 'stretch' },
});
