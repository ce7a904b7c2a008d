import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ChatMessage } from '@domain/chat/messages';
import type { RowLayout } from '@domain/chat/rows';
import type { UserSummary } from '@domain/generated/api';
import { Avatar, Column, Icon, Row, Text, Touchable } from '@ui/shared/components';
import { formatRelativeDay, formatTime, formatWeekdayDate } from '@ui/shared/format/dates';
import { mdiCancel } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { MessageBubbles } from './MessageBubbles';
import type { MessageSelection } from './MessageSheet';
import { UnsentStatus } from './UnsentStatus';

const AVATAR_SIZE = 32;

interface MessageRowProps extends RowLayout {
  message: ChatMessage;
  isFirstUnread: boolean;
  onSelect: (selection: MessageSelection) => void;
}

function UnreadDivider(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.separator}>
      <View style={styles.unreadLine} />
      <Text role="heading" variant="label" color="primary">
        {t('chat.newMessages')}
      </Text>
      <View style={styles.unreadLine} />
    </Row>
  );
}

function Tombstone({ status }: { status: 'deleted' | 'hidden' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" justify="center">
      <Icon path={mdiCancel} size={14} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" align="center" style={styles.shrinking}>
        {t(`chat.message.${status}`)}
      </Text>
    </Row>
  );
}

function OwnMessage({ message, startsGroup, endsGroup, onSelect }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" align="flex-end" style={styles.ownMessage}>
      <MessageBubbles
        message={message}
        senderName={t('common.you')}
        isOwn
        startsGroup={startsGroup}
        onOpenMenu={() => onSelect({ sheet: 'menu', message })}
      />
      {message.status === 'unsent' && (
        <UnsentStatus message={message} onDiscard={() => onSelect({ sheet: 'discard', message })} />
      )}
      {message.status !== 'unsent' && endsGroup && (
        <Text variant="caption" color="textSecondary">
          {formatTime(message.createdAt)}
        </Text>
      )}
    </Column>
  );
}

function ReceivedMessage({ sender, ...row }: MessageRowProps & { sender: UserSummary }): ReactNode {
  const { message, startsGroup, endsGroup, onSelect } = row;
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row align="flex-end" style={styles.receivedMessage}>
      {endsGroup ? (
        <Touchable
          role="button"
          label={sender.displayName}
          onPress={() => navigation.push('PlayerProfile', { userId: sender.id })}
          style={styles.avatarSlot}
        >
          <Avatar name={sender.displayName} url={sender.avatarUrl} size={AVATAR_SIZE} />
        </Touchable>
      ) : (
        <View style={styles.avatarSlot} />
      )}
      <Column fill gap="xs" align="flex-start">
        {startsGroup && (
          <Row style={styles.senderLine}>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
              {sender.displayName}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.senderTime}>
              {` · ${formatTime(message.createdAt)}`}
            </Text>
          </Row>
        )}
        <MessageBubbles
          message={message}
          senderName={sender.displayName}
          isOwn={false}
          startsGroup={startsGroup}
          onOpenMenu={() => onSelect({ sheet: 'menu', message })}
        />
      </Column>
    </Row>
  );
}

function MessageContent(row: MessageRowProps): ReactNode {
  const { message } = row;
  if (message.status === 'deleted' || message.status === 'hidden') {
    return <Tombstone status={message.status} />;
  }
  if (message.status === 'unsent' || row.isOwn) {
    return <OwnMessage {...row} />;
  }
  return message.sender && <ReceivedMessage {...row} sender={message.sender} />;
}

export const MessageRow = memo(function MessageRow(row: MessageRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, row.endsGroup && styles.lastOfGroup]}>
      {row.startsDay && (
        <Text role="heading" variant="label" color="textSecondary" align="center" style={styles.separator}>
          {formatRelativeDay(row.message.createdAt, formatWeekdayDate)}
        </Text>
      )}
      {row.isFirstUnread && <UnreadDivider />}
      <MessageContent {...row} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxs },
  lastOfGroup: { paddingBottom: spacing.md },
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  unreadLine: { flex: 1, height: sizes.border, backgroundColor: colors.primary },
  ownMessage: { marginLeft: sizes.row },
  // The avatar, not its touch target, aligns with the gutter.
  receivedMessage: { marginLeft: (AVATAR_SIZE - sizes.touchTarget) / 2, marginRight: spacing.xxl },
  avatarSlot: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'flex-end' },
  senderLine: { alignSelf: 'stretch', paddingLeft: spacing.md },
  senderTime: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
}));
