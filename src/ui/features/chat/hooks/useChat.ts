import { useEffect, useMemo, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useMessageHistory, useSquadChannel, useUnsentMessages } from '@data/chat/queries';
import { requestNotificationPermissionOnce } from '@data/notifications/permission';
import { useIsForeground } from '@data/query/useIsForeground';
import { useSession } from '@data/session/contexts';
import { getLastSequenceNumber, type MessageHistory } from '@domain/chat/history';
import type { ChatMessage } from '@domain/chat/messages';
import { findFirstUnreadIndex, listChatMessages, type ReadSnapshot } from '@domain/chat/rows';
import type { Channel, Squad } from '@domain/generated/api';
import { getVisibleData, type QueryState } from '@ui/shared/components';
import { useOlderMessages, type OlderMessagesState } from './useOlderMessages';

export interface ChatState {
  historyQuery: QueryState<MessageHistory>;
  /** Oldest first. The unsent messages come last. */
  messages: ChatMessage[];
  olderMessages: OlderMessagesState;
  /** An index into `messages`, or -1. */
  firstUnreadIndex: number;
  unreadCount: number;
  isAtLatest: boolean;
  setIsAtLatest: (isAtLatest: boolean) => void;
}

/** True while the user is looking at the chat, which also suppresses its notifications. */
function useChatVisibility(squadId: string): boolean {
  const { visibleSquadIds } = useSession().chat;
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  useEffect(() => {
    if (isVisible) {
      visibleSquadIds.add(squadId);
      return () => void visibleSquadIds.delete(squadId);
    }
  }, [isVisible, squadId, visibleSquadIds]);
  return isVisible;
}

function useFirstUnreadIndex(history: MessageHistory | undefined, channel: Channel | undefined): number {
  const { userId } = useSession();
  const [snapshot, setSnapshot] = useState<ReadSnapshot>();
  // A chat that a link opens can render before the channels have loaded.
  if (channel && !snapshot) {
    const { lastReadSequenceNumber } = channel;
    setSnapshot({ viewerId: userId, lastReadSequenceNumber, openedAt: new Date().toISOString() });
  }
  return useMemo(
    () => (history && snapshot ? findFirstUnreadIndex(history.messages, snapshot) : -1),
    [history, snapshot],
  );
}

export function useChat({ id: squadId, chatChannelId: channelId }: Squad): ChatState {
  const session = useSession();
  const historyQuery = useMessageHistory(channelId);
  const history = getVisibleData(historyQuery);
  const unsentMessages = useUnsentMessages(channelId);
  const channel = useSquadChannel(squadId);
  const isVisible = useChatVisibility(squadId);
  const [isAtLatest, setIsAtLatest] = useState(true);

  const lastSequenceNumber = history ? getLastSequenceNumber(history) : 0;
  const hasUnread = channel !== undefined && lastSequenceNumber > channel.lastReadSequenceNumber;
  const shouldMarkRead = isVisible && isAtLatest && hasUnread;
  useEffect(() => {
    if (shouldMarkRead) {
      session.chat.markChannelRead(channelId, lastSequenceNumber);
    }
  }, [shouldMarkRead, session, channelId, lastSequenceNumber]);

  // A user's first squad is the first moment at which the prompt has an obvious purpose.
  useEffect(() => {
    requestNotificationPermissionOnce(session).catch(session.reportError);
  }, [session]);

  return {
    historyQuery,
    messages: useMemo(() => listChatMessages(history?.messages ?? [], unsentMessages), [history, unsentMessages]),
    olderMessages: useOlderMessages(channelId, history),
    firstUnreadIndex: useFirstUnreadIndex(history, channel),
    unreadCount: channel?.unreadCount ?? 0,
    isAtLatest,
    setIsAtLatest,
  };
}
