import { EMPTY_DRAFT, hasDraftContent } from '@data/chat/draftStore';
import type { MessageDraft } from '@data/chat/outbox';
import { useMessageDraft } from '@data/chat/queries';
import { useSession } from '@data/session/contexts';
import { countRemainingCharacters } from '@domain/chat/messages';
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

  function updateDraft(change: Partial<MessageDraft>): void {
    chat.drafts.updateDraft(channelId, change);
  }

  const pickImage = useAction(async () => {
    const image = await device.imagePicker.pickImage();
    if (image) {
      updateDraft({ image });
    }
  });

  const sendDraft = useAction(async () => {
    const sentDraft = chat.drafts.getDraft(channelId);
    if (!isSendable(sentDraft)) {
      return;
    }
    device.haptics.playHaptic('selection');
    updateDraft(EMPTY_DRAFT);
    try {
      await chat.enqueueMessage(channelId, sentDraft);
    } catch (error) {
      updateDraft(sentDraft);
      throw error;
    }
  });

  return {
    ...draft,
    remainingCharacterCount: countRemainingCharacters(draft.text),
    canSend: isSendable(draft),
    setText: text => updateDraft({ text }),
    pickImage: pickImage.run,
    removeImage: () => updateDraft({ image: null }),
    sendDraft: sendDraft.run,
  };
}

function isSendable(draft: MessageDraft): boolean {
  return hasDraftContent(draft) && countRemainingCharacters(draft.text) >= 0;
}
