import { t } from 'i18next';
import type { ChatMessage } from '@domain/chat/messages';

export function getSenderName(message: ChatMessage, viewerId: string): string {
  if (message.status === 'unsent' || message.sender?.id === viewerId) {
    return t('common.you');
  }
  return message.sender?.displayName ?? t('games.formerPlayer');
}

/** One line for a message or a draft: "Ben Cole: See you at seven". Empty `text` stands for a photo. */
export function formatMessagePreview(label: string, text: string): string {
  return `${label}: ${text.trim().replace(/\s+/g, ' ') || t('chat.message.photo')}`;
}
