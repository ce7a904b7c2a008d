import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isToday } from 'date-fns/isToday';
import { t } from 'i18next';
import { useSession } from '@data/session/contexts';
import type { Message } from '@domain/generated/api';
import type { SquadActivity } from '@domain/squads/activity';
import { Badge, Column, Icon, Row, Text, Touchable } from '@ui/shared/components';
import { formatRelativeDay, formatTime } from '@ui/shared/format/dates';
import { mdiBellOffOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { SquadAvatar } from '@ui/shared/squads/SquadAvatar';
import { spacing } from '@ui/shared/theme';

const MAX_BADGE_COUNT = 99;

function formatMessagePreview({ sender, text }: Message, userId: string): string {
  const senderName = sender?.id === userId ? t('common.you') : sender?.displayName;
  const content = text.replace(/\s+/g, ' ') || t('squads.list.photoMessage');
  return senderName ? `${senderName}: ${content}` : content;
}

function formatMessageTime({ createdAt }: Message): string {
  return isToday(createdAt) ? formatTime(createdAt) : formatRelativeDay(createdAt);
}

export function SquadRow({ squad, channel }: SquadActivity): ReactNode {
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { lastMessage = null, unreadCount = 0, isMuted = false } = channel ?? {};
  const hasUnread = unreadCount > 0;
  const subtitle = lastMessage
    ? formatMessagePreview(lastMessage, userId)
    : t('squads.memberCount', { count: squad.memberCount });
  const timeText = lastMessage && formatMessageTime(lastMessage);
  const labelParts = [
    squad.name,
    hasUnread && t('squads.list.unreadCount', { count: unreadCount }),
    isMuted && t('squads.list.muted'),
    subtitle,
    timeText,
  ];

  return (
    <Touchable
      role="button"
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SquadDetail', { squadId: squad.id })}
    >
      <Row gap="md" style={styles.row}>
        <SquadAvatar squad={squad} size={56} />
        <Column fill gap="xxs">
          <Row gap="sm" justify="space-between">
            <Text variant="sectionTitle" numberOfLines={2} style={styles.text}>
              {squad.name}
            </Text>
            <Text variant="caption" color={hasUnread && !isMuted ? 'primary' : 'textSecondary'}>
              {timeText}
            </Text>
          </Row>
          <Row gap="sm">
            <Text
              variant="secondary"
              color={hasUnread ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={styles.text}
            >
              {subtitle}
            </Text>
            {isMuted && <Icon path={mdiBellOffOutline} size={18} color="textSecondary" />}
            {hasUnread && (
              <Badge
                isSolid
                color={isMuted ? 'textSecondary' : 'primary'}
                label={unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount)}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md + spacing.xxs }, text: { flex: 1 } });
