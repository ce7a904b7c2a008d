import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { NewClip } from '@data/highlights/clipRecord';
import type { Game } from '@domain/generated/api';
import { Button, IconButton, Row, Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';
import { mdiRestore } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import type { CaptureFlow } from '../hooks/useCaptureFlow';
import { DiscardClipSheet } from './DiscardClipSheet';
import { RecordingPreview } from './RecordingPreview';
import { TagPicker } from './TagPicker';

interface ClipReviewProps {
  clip: NewClip;
  /** Undefined when the game of a restored clip is deleted or has not loaded. */
  game: Game | undefined;
  flow: CaptureFlow;
}

export function ClipReview({ clip, game, flow }: ClipReviewProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);
  const { save } = flow;
  const title = t(flow.isRestored ? 'highlights.review.restoredTitle' : 'highlights.review.title');

  const retakeProps = {
    label: t('highlights.review.retake'),
    icon: mdiRestore,
    isDisabled: save.isPending,
    onPress: () => setIsConfirmingRetake(true),
  };
  const retakeButton = hasLargeText ? (
    <IconButton {...retakeProps} isFilled />
  ) : (
    <Button {...retakeProps} variant="secondary" style={styles.retake} />
  );

  const footer = (
    <Row gap="sm">
      {game?.status === 'live' && retakeButton}
      <Button label={t('highlights.review.save')} isPending={save.isPending} onPress={save.run} style={styles.save} />
    </Row>
  );

  return (
    <Screen header={<ScreenHeader backButton="close" title={title} />} footer={footer} offlineMessage={null}>
      <ScrollContent gap="sm">
        <RecordingPreview recording={clip.recording} />
        {game && <TagPicker players={game.players} taggedUsers={clip.taggedUsers} onChange={flow.updateTags} />}
      </ScrollContent>
      {isConfirmingRetake && (
        <DiscardClipSheet
          confirmLabel={t('highlights.review.retakeConfirm')}
          onConfirm={flow.retakeClip}
          onClose={() => setIsConfirmingRetake(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ retake: { flexGrow: 1 }, save: { flexGrow: 4, flexShrink: 1 } });
