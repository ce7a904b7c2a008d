import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { IconButton } from '@ui/shared/components';
import { mdiTrashCanOutline } from '@ui/shared/generated/icons';
import { DiscardClipSheet } from './DiscardClipSheet';

/** Discards a clip that has not been uploaded, after a confirmation. */
export function DiscardClipButton({ clipId, onDiscard }: { clipId: string; onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clips } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardClip(): Promise<void> {
    onDiscard();
    return clips.discardClip(clipId);
  }

  return (
    <>
      <IconButton
        icon={mdiTrashCanOutline}
        label={t('highlights.upload.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardClipSheet
          confirmLabel={t('highlights.discard.confirm')}
          onConfirm={discardClip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
