import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import type { ChatMessage } from '@domain/chat/messages';

interface UnreadDividerState {
  /** True while the divider is above the screen and has never been on it. */
  isUnseen: boolean;
  scrollToDivider: () => void;
  handleViewableItemsChange: (change: { viewableItems: ViewToken<ChatMessage>[] }) => void;
}

/** A list that is too short to scroll reports only its last row as viewable, so this compares heights instead. */
function isOnLastScreen(list: FlashListRef<ChatMessage>, index: number): boolean {
  const rowOffset = list.getLayout(index)?.y ?? 0;
  return list.getChildContainerDimensions().height - rowOffset <= list.getWindowSize().height;
}

/** `dividerIndex` is the index of the first unread message, or -1 without one. */
export function useUnreadDivider(
  listRef: RefObject<FlashListRef<ChatMessage> | null>,
  dividerIndex: number,
): UnreadDividerState {
  const [status, setStatus] = useState<'unmeasured' | 'unseen' | 'seen'>('unmeasured');
  const hasLayoutRef = useRef(false);

  // The read position can arrive after the list has reported its rows. Before its first layout, FlashList would throw.
  useEffect(() => {
    if (hasLayoutRef.current) {
      listRef.current?.recomputeViewableItems();
    }
  }, [listRef, dividerIndex]);

  return {
    isUnseen: dividerIndex >= 0 && status === 'unseen',
    scrollToDivider: () => void listRef.current?.scrollToIndex({ index: dividerIndex, animated: false }),
    handleViewableItemsChange({ viewableItems }) {
      hasLayoutRef.current = true;
      if (listRef.current && dividerIndex >= 0) {
        const isSeen =
          viewableItems.some(({ index }) => index === dividerIndex) || isOnLastScreen(listRef.current, dividerIndex);
        setStatus(previousStatus => (isSeen || previousStatus === 'seen' ? 'seen' : 'unseen'));
      }
    },
  };
}
