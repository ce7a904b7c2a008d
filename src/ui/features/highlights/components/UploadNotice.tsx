import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { VIDEO_MIME_TYPE } from '@data/highlights/clipFiles';
import { getClipStatus, type ClipRecord } from '@data/highlights/clipRecord';
import { useUploadPercentage } from '@data/highlights/queries';
import { useSession } from '@data/session/contexts';
import { Button, Card, Column, Icon, ProgressBar, Row, Text } from '@ui/shared/components';
import { CLIP_STATUS_STYLES } from '@ui/shared/highlights/UploadBadge';
import { useAction } from '@ui/shared/hooks/useAction';
import { spacing } from '@ui/shared/theme';
import { DiscardClipSheet } from './DiscardClipSheet';

function UploadStatus({ clip }: { clip: ClipRecord }): ReactNode {
  const { t } = useTranslation();
  const percentage = useUploadPercentage(clip.id);
  const status = getClipStatus(clip);

  if (percentage !== null) {
    return (
      <Column gap="sm">
        <Text variant="bodyStrong">{t('highlights.upload.uploading', { percentage })}</Text>
        <ProgressBar fraction={percentage / 100} />
      </Column>
    );
  }
  return (
    <Row gap="md" align="flex-start">
      <Icon path={CLIP_STATUS_STYLES[status].icon} color={CLIP_STATUS_STYLES[status].color} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{t(`highlights.upload.titles.${status}`)}</Text>
        <Text variant="secondary" color="textSecondary">
          {clip.rejectionCode === null
            ? t('highlights.upload.pendingMessage')
            : t('highlights.upload.rejectedMessage', { reason: t([`errors.${clip.rejectionCode}`, 'errors.unknown']) })}
        </Text>
      </Column>
    </Row>
  );
}

/** The upload state of a clip that only this phone has, with Discard, Save and Retry. */
export function UploadNotice({ clip, onDiscard }: { clip: ClipRecord; onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clips, device } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const share = useAction((uri: string) => device.sharing.shareFile(uri, VIDEO_MIME_TYPE));
  const { videoUri } = clips.getClipUris(clip.id);
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;

  function discardClip(): Promise<void> {
    onDiscard();
    return clips.discardClip(clip.id);
  }

  return (
    <Card style={styles.card}>
      <UploadStatus clip={clip} />
      <Row wrap gap="sm">
        <Button {...buttonProps} label={t('highlights.upload.discard')} onPress={() => setIsConfirming(true)} />
        {videoUri !== null && (
          <Button
            {...buttonProps}
            label={t('common.save')}
            accessibilityLabel={t('highlights.upload.save')}
            onPress={() => share.run(videoUri)}
          />
        )}
        {getClipStatus(clip) !== 'queued' && (
          <Button
            {...buttonProps}
            label={t('common.retry')}
            accessibilityLabel={t('highlights.upload.retry')}
            onPress={() => void clips.retryClip(clip.id)}
          />
        )}
      </Row>
      {isConfirming && (
        <DiscardClipSheet
          confirmLabel={t('highlights.discard.confirm')}
          onConfirm={discardClip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md }, button: { flexGrow: 1 } });
