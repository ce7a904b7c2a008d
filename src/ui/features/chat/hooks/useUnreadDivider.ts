import { useState } from 'react';
import type { ViewToken } from '@shopify/flash-list';
import type { ChatMessage } from '@domain/chat/messages';

interface UnreadDividerState {
  /** True from the list's first layout until the first unread message has been on screen. */
  isUnseen: boolean;
  handleViewableItemsChange: (change: { viewableItems: ViewToken<ChatMessage>[] }) => void;
}

export function useUnreadDivider(firstUnreadMessageId: string | undefined): UnreadDividerState {
  const [status, setStatus] = useState<'unmeasured' | 'unseen' | 'seen'>('unmeasured');
  return {
    isUnseen: firstUnreadMessageId !== undefined && status === 'unseen',
    handleViewableItemsChange({ viewableItems }) {
      const isViewable = viewableItems.some(({ key }) => key === firstUnreadMessageId);
      setStatus(previousStatus => (isViewable || previousStatus === 'seen' ? 'seen' : 'unseen'));
    },
  };
}
