import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getClipStatus, type ClipRecord } from '@data/highlights/clipRecord';
import { useUploadPercentage } from '@data/highlights/queries';
import { useSession } from '@data/session/contexts';
import { Badge, Column, ProgressBar, Touchable } from '../components';
import { mdiClockOutline, mdiCloudAlertOutline, mdiCloudUploadOutline, mdiRefresh } from '../generated/icons';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme';

export const CLIP_STATUS_STYLES = {
  queued: { icon: mdiClockOutline, color: 'textSecondary' },
  failed: { icon: mdiRefresh, color: 'warning' },
  rejected: { icon: mdiCloudAlertOutline, color: 'danger' },
} as const;

/** Covers the bottom of a tile. The badge of a failed upload is a button that retries it. */
export function UploadBadge({ clip }: { clip: ClipRecord }): ReactNode {
  const { t } = useTranslation();
  const { clips } = useSession();
  const percentage = useUploadPercentage(clip.id);
  const status = getClipStatus(clip);
  const { icon, color } = CLIP_STATUS_STYLES[status];
  const hasLargeText = useHasLargeText();
  const badge = (
    <Badge
      isSolid
      label={t(`highlights.upload.badges.${status}`)}
      color={color}
      icon={hasLargeText ? undefined : icon}
    />
  );

  if (percentage !== null) {
    return (
      <Column
        accessible
        role="progressbar"
        aria-label={t('highlights.upload.uploading', { percentage })}
        gap="xs"
        style={[styles.overlay, styles.inert]}
      >
        <ProgressBar fraction={percentage / 100} color="onArtwork" />
        <Badge
          isSolid
          label={t('highlights.upload.percentage', { percentage })}
          icon={mdiCloudUploadOutline}
          color="primary"
        />
      </Column>
    );
  }
  if (status === 'failed') {
    return (
      <Touchable
        role="button"
        label={t('highlights.upload.retry')}
        onPress={() => void clips.retryClip(clip.id)}
        style={styles.overlay}
      >
        {badge}
      </Touchable>
    );
  }
  return <Column style={[styles.overlay, styles.inert]}>{badge}</Column>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    padding: spacing.sm - spacing.xxs,
  },
  inert: { pointerEvents: 'none' },
});
