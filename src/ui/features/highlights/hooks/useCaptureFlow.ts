import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import type { NewClip } from '@data/highlights/clipRecord';
import { useSession } from '@data/session/contexts';
import type { RecordedClip } from '@device/media';
import type { Game, UserSummary } from '@domain/generated/api';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showErrorToast, showSuccessToast } from '@ui/shared/toast/toastStore';

export interface CaptureFlow {
  /** The clip in review. */
  clip: NewClip | undefined;
  /** True when `clip` was recorded before this screen opened. */
  isRestored: boolean;
  hasUnsavedClip: boolean;
  save: Action;
  handleRecordingStart: () => void;
  handleRecordingFinish: (game: Game, recording: RecordedClip | null) => Promise<void>;
  updateTags: (taggedUsers: UserSummary[]) => void;
  /** Also discards a recording in progress, once it has finished. */
  discardClip: () => void;
  retakeClip: () => void;
}

/** Starts in review when the game has a draft. */
export function useCaptureFlow(gameId: string): CaptureFlow {
  const { t } = useTranslation();
  const { addClip, drafts } = useSession().clips;
  const navigation = useAppNavigation();
  const [restoredClip] = useState(() => drafts.listDrafts().find(draft => draft.game.id === gameId));
  const [clip, setClip] = useState(restoredClip);
  const [isRecording, setIsRecording] = useState(false);
  const isRecordingDiscardedRef = useRef(false);

  const save = useAction(async () => {
    if (clip) {
      await addClip(clip);
      showSuccessToast(t('highlights.review.saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  async function startReview(game: Game, recording: RecordedClip): Promise<void> {
    const recordedAt = new Date().toISOString();
    const draft = await drafts.createDraft({ id: createId(), game, recording, recordedAt, taggedUsers: [] });
    if (isRecordingDiscardedRef.current) {
      await drafts.discardDraft(draft);
    } else {
      setClip(draft);
    }
  }

  function discardClip(): void {
    if (clip) {
      drafts.discardDraft(clip).catch(showErrorToast);
    } else {
      isRecordingDiscardedRef.current = true;
    }
  }

  return {
    clip,
    isRestored: restoredClip !== undefined && restoredClip.id === clip?.id,
    hasUnsavedClip: (isRecording || clip !== undefined) && !save.isPending,
    save,
    handleRecordingStart: () => setIsRecording(true),
    async handleRecordingFinish(game, recording) {
      if (recording) {
        await startReview(game, recording);
      }
      setIsRecording(false);
    },
    updateTags(taggedUsers) {
      if (clip) {
        setClip({ ...clip, taggedUsers });
        void drafts.updateTags(clip.id, taggedUsers);
      }
    },
    discardClip,
    retakeClip() {
      discardClip();
      setClip(undefined);
    },
  };
}
