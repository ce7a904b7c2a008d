import { EMPTY_DRAFT, hasDraftContent } from '@data/chat/draftStore';
import { useMessageDraft } from '@data/chat/queries';
import { useSession } from '@data/session/contexts';
import { countRemainingCharacters, type MessageDraft } from '@domain/chat/messages';
import { useAction } from '@ui/shared/hooks/useAction';

interface DraftState extends MessageDraft {
  remainingCharacterCount: number;
  canSend: boolean;
  setText: (text: string) => void;
  pickImage: () => void;
  removeImage: () => void;
  sendDraft: () => void;
}

export function useDraft(channelId: string): DraftState {
  const { chat, device } = useSession();
  const draft = useMessageDraft(channelId);

  const pickImage = useAction(async () => {
    const pickedImage = await device.imagePicker.pickImage();
    if (pickedImage) {
      await chat.drafts.replaceImage(channelId, pickedImage);
    }
  });

  const removeImage = useAction(() => chat.drafts.replaceImage(channelId, null));

  function sendDraft(): void {
    const currentDraft = chat.drafts.getDraft(channelId);
    if (isSendable(currentDraft)) {
      device.haptics.playHaptic('selection');
      void chat.enqueueMessage(channelId, currentDraft);
      chat.drafts.updateDraft(channelId, EMPTY_DRAFT);
    }
  }

  return {
    ...draft,
    remainingCharacterCount: countRemainingCharacters(draft.text),
    canSend: isSendable(draft),
    setText: text => chat.drafts.updateDraft(channelId, { text }),
    pickImage: pickImage.run,
    removeImage: removeImage.run,
    sendDraft,
  };
}

function isSendable(draft: MessageDraft): boolean {
  return hasDraftContent(draft) && countRemainingCharacters(draft.text) >= 0;
}
