import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { hasDraftContent } from '@data/chat/draftStore';
import { useMessageDraft, useUnsentMessages } from '@data/chat/queries';
import { useSession } from '@data/session/contexts';
import type { SquadActivity } from '@domain/squads/activity';
import { formatRelativeDay, formatTime } from '@ui/shared/format/dates';
import {
  mdiAlertCircleOutline,
  mdiBellOffOutline,
  mdiClockOutline,
  mdiMessageTextOutline,
  mdiPencilOutline,
} from '@ui/shared/generated/icons';
import { formatMessagePreview, getSenderName } from '@ui/shared/squads/messageText';

export interface ChatPreview {
  icon: string;
  text: string;
  time?: string;
  /** True when the server has rejected a message of the user. */
  isError?: boolean;
}

function formatMessageTime(createdAt: string): string {
  return isToday(createdAt) ? formatTime(createdAt) : formatRelativeDay(createdAt);
}

/** What the user has not sent takes precedence over the last message. */
export function useChatPreview({ squad, channel }: SquadActivity): ChatPreview | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const draft = useMessageDraft(squad.chatChannelId);
  const unsentMessages = useUnsentMessages(squad.chatChannelId);
  const rejectedMessage = unsentMessages.find(({ rejectionCode }) => rejectionCode !== null);
  const pendingMessage = unsentMessages.at(-1);

  if (rejectedMessage) {
    const text = formatMessagePreview(t('squads.list.notSent'), rejectedMessage.text);
    return { icon: mdiAlertCircleOutline, text, isError: true };
  }
  if (hasDraftContent(draft)) {
    return { icon: mdiPencilOutline, text: formatMessagePreview(t('squads.list.draft'), draft.text) };
  }
  if (pendingMessage) {
    return { icon: mdiClockOutline, text: formatMessagePreview(t('chat.message.pending'), pendingMessage.text) };
  }
  if (!channel) {
    return null;
  }
  const { lastMessage, isMuted } = channel;
  const icon = isMuted ? mdiBellOffOutline : mdiMessageTextOutline;
  if (!lastMessage) {
    return { icon, text: t('squads.list.noMessages') };
  }
  const text = formatMessagePreview(getSenderName(lastMessage, userId), lastMessage.text);
  return { icon, text, time: formatMessageTime(lastMessage.createdAt) };
}
