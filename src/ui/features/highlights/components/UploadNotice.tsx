import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getClipStatus, type ClipRecord } from '@data/highlights/clipRecord';
import { useUploadPercentage } from '@data/highlights/queries';
import { useSession } from '@data/session/contexts';
import { Button, Card, Column, Icon, ProgressBar, Row, Text } from '@ui/shared/components';
import { formatErrorCode } from '@ui/shared/format/errors';
import { CLIP_STATUS_STYLES } from '@ui/shared/highlights/UploadBadge';
import { spacing } from '@ui/shared/theme';

/** The upload state of a clip that only this phone has. */
export function UploadNotice({ clip }: { clip: ClipRecord }): ReactNode {
  const { t } = useTranslation();
  const { clips } = useSession();
  const percentage = useUploadPercentage(clip.id);
  const status = getClipStatus(clip);

  if (percentage !== null) {
    return (
      <Card style={styles.card}>
        <Text variant="secondaryStrong">{t('highlights.upload.uploading', { percentage })}</Text>
        <ProgressBar fraction={percentage / 100} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon path={CLIP_STATUS_STYLES[status].icon} color={CLIP_STATUS_STYLES[status].color} />
        <Column fill>
          <Text variant="bodyStrong">{t(`highlights.upload.titles.${status}`)}</Text>
        </Column>
        {status !== 'queued' && (
          <Button
            label={t('common.retry')}
            accessibilityLabel={t('highlights.upload.retry')}
            variant="secondary"
            isCompact
            onPress={() => void clips.retryClip(clip.id)}
          />
        )}
      </Row>
      <Text variant="secondary" color="textSecondary">
        {clip.rejectionCode === null
          ? t('highlights.upload.pendingMessage')
          : t('highlights.upload.rejectedMessage', { reason: formatErrorCode(clip.rejectionCode) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
