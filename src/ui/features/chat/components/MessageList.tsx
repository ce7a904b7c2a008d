import { useEffect, useRef, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { ChatMessage } from '@domain/chat/messages';
import { getRowLayout } from '@domain/chat/rows';
import { Column, Row, Text, TextButton } from '@ui/shared/components';
import { formatUnreadCount } from '@ui/shared/notifications/unreadCount';
import { sizes, spacing, useTheme } from '@ui/shared/theme';
import type { ChatState } from '../hooks/useChat';
import type { OlderMessagesState } from '../hooks/useOlderMessages';
import { useUnreadDivider } from '../hooks/useUnreadDivider';
import { JumpButton } from './JumpButton';
import { MessageRow } from './MessageRow';
import type { MessageSelection } from './MessageSheet';

/** Within this fraction of its height from the end, the list follows new messages. */
const LATEST_THRESHOLD = 0.25;

const BOTTOM_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: LATEST_THRESHOLD,
  // The scroll events of an animation would take the list out of the threshold when a tall message arrives.
  animateAutoScrollToBottom: false,
};

/** A row counts as seen also when the user scrolls quickly past it. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

function OlderMessagesStatus({ status, loadPage }: OlderMessagesState): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="sm" justify="center" style={styles.olderMessagesStatus}>
      {status === 'available' && <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />}
      {(status === 'failed' || status === 'offline') && (
        <Text variant="secondary" color="textSecondary" align="center" style={styles.statusText}>
          {t(`chat.olderMessages.${status}`)}
        </Text>
      )}
      {status === 'failed' && <TextButton label={t('common.retry')} onPress={loadPage} />}
    </Row>
  );
}

/** `remainingHeight` is the height of the content from the top of the list to its end. */
function isNearEnd(remainingHeight: number, listHeight: number): boolean {
  return remainingHeight - listHeight <= LATEST_THRESHOLD * listHeight;
}

interface MessageListProps {
  chat: ChatState;
  onSelect: (selection: MessageSelection) => void;
}

export function MessageList({ chat, onSelect }: MessageListProps): ReactNode {
  const { messages, olderMessages, firstUnreadIndex, unreadCount } = chat;
  const { t } = useTranslation();
  const { userId } = useSession();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const unreadDivider = useUnreadDivider(listRef, firstUnreadIndex);

  const measurementsRef = useRef({ remainingHeight: 0, listHeight: 0 });
  const firstUnread = messages[firstUnreadIndex];
  const lastMessage = messages.at(-1);
  const lastUnsentMessageId = lastMessage?.status === 'unsent' ? lastMessage.id : null;
  useEffect(() => {
    if (lastUnsentMessageId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastUnsentMessageId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const remainingHeight = contentSize.height - contentOffset.y;
    measurementsRef.current.remainingHeight = remainingHeight;
    chat.setIsAtLatest(isNearEnd(remainingHeight, layoutMeasurement.height));
  }

  /** FlashList loses its anchor when the keyboard shrinks the list just after a scroll. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { remainingHeight, listHeight } = measurementsRef.current;
    measurementsRef.current.listHeight = layout.height;
    if (layout.height < listHeight && isNearEnd(remainingHeight, listHeight)) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Column fill onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={message => message.id}
        getItemType={message => (message.image ? 'image' : 'text')}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            {...getRowLayout(item, { previous: messages[index - 1], next: messages[index + 1], firstUnread }, userId)}
            isFirstUnread={item === firstUnread}
            onSelect={onSelect}
          />
        )}
        ListHeaderComponent={<OlderMessagesStatus {...olderMessages} />}
        maintainVisibleContentPosition={BOTTOM_ANCHORING}
        onStartReached={olderMessages.loadPage}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={unreadDivider.handleViewableItemsChange}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {chat.isAtLatest && unreadDivider.isUnseen && (
        <JumpButton
          direction="up"
          label={t('chat.jumpToFirstUnread')}
          text={t('chat.newMessages')}
          onPress={unreadDivider.scrollToDivider}
        />
      )}
      {!chat.isAtLatest && (
        <JumpButton
          direction="down"
          label={t('chat.jumpToLatest')}
          text={unreadCount > 0 ? t('chat.newCount', { countText: formatUnreadCount(unreadCount) }) : undefined}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height is the same in every status, so that a change of status does not move the messages.
  olderMessagesStatus: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  statusText: { flexShrink: 1 },
});
