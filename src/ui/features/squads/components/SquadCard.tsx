import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isToday } from 'date-fns/isToday';
import { t } from 'i18next';
import { useSession } from '@data/session/contexts';
import type { Channel, Message, RunSummary, Squad } from '@domain/generated/api';
import type { SquadActivity } from '@domain/squads/activity';
import { Badge, Card, Column, HeroCard, Icon, ListRow, Row, Text, Touchable } from '@ui/shared/components';
import { formatRelativeDay, formatTime } from '@ui/shared/format/dates';
import { mdiBellOffOutline, mdiCalendarBlankOutline, mdiMessageTextOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatUnreadCount } from '@ui/shared/notifications/unreadCount';
import { formatHeadcount, formatRelativeStart, getRunBadge } from '@ui/shared/runs/runLabels';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { FramedSquadAvatar } from './FramedSquadAvatar';

function formatMessagePreview({ sender, text }: Message, userId: string): string {
  const senderName = sender?.id === userId ? t('common.you') : sender?.displayName;
  const content = text.replace(/\s+/g, ' ') || t('squads.list.photoMessage');
  return senderName ? `${senderName}: ${content}` : content;
}

function formatMessageTime({ createdAt }: Message): string {
  return isToday(createdAt) ? formatTime(createdAt) : formatRelativeDay(createdAt);
}

function describeActivity({ squad, channel }: SquadActivity, userId: string): string {
  const { lastMessage, unreadCount = 0, isMuted } = channel ?? {};
  const parts = [
    squad.name,
    unreadCount > 0 && t('squads.list.unreadCount', { count: unreadCount }),
    isMuted && t('squads.list.muted'),
    lastMessage ? formatMessagePreview(lastMessage, userId) : t('squads.memberCount', { count: squad.memberCount }),
    lastMessage && formatMessageTime(lastMessage),
  ];
  return parts.filter(Boolean).join(', ');
}

function SquadBanner({ squad }: { squad: Squad }): ReactNode {
  const styles = useStyles();
  return (
    <HeroCard sport={squad.sport} style={styles.banner}>
      <FramedSquadAvatar squad={squad} size={48} />
      <Column fill>
        <Text variant="cardTitle" color="onArtwork" numberOfLines={2}>
          {squad.name}
        </Text>
        <Text variant="secondaryStrong" color="onArtwork">
          {t('squads.memberCount', { count: squad.memberCount })}
        </Text>
      </Column>
    </HeroCard>
  );
}

function ChatPreview({ channel }: { channel: Channel }): ReactNode {
  const styles = useStyles();
  const { userId } = useSession();
  const { lastMessage, unreadCount, isMuted } = channel;
  const hasUnread = unreadCount > 0;
  const accentColor = hasUnread && !isMuted ? 'primary' : 'textSecondary';
  return (
    <Row gap="md" style={styles.chat}>
      <Icon path={isMuted ? mdiBellOffOutline : mdiMessageTextOutline} size={20} color={accentColor} />
      <Text variant="secondary" color={hasUnread ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.message}>
        {lastMessage ? formatMessagePreview(lastMessage, userId) : t('squads.list.noMessages')}
      </Text>
      {lastMessage && (
        <Column align="flex-end" gap="xxs">
          <Text variant="caption" color={accentColor}>
            {formatMessageTime(lastMessage)}
          </Text>
          {hasUnread && <Badge isSolid color={accentColor} label={formatUnreadCount(unreadCount)} />}
        </Column>
      )}
    </Row>
  );
}

function NextRunRow({ run, now }: { run: RunSummary; now: Date }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const title = formatRelativeStart(run);
  const subtitle = formatHeadcount(run);
  const badge = getRunBadge(run, now);
  return (
    <View style={styles.nextRun}>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[t('runs.nextRun'), run.squadName, title, subtitle, badge.label].join(', ')}
        leading={<Icon path={mdiCalendarBlankOutline} size={20} color="textSecondary" />}
        trailing={<Badge {...badge} />}
        onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      />
    </View>
  );
}

interface SquadCardProps {
  activity: SquadActivity;
  nextRun: RunSummary | undefined;
  now: Date;
}

export function SquadCard({ activity, nextRun, now }: SquadCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { squad, channel } = activity;
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={describeActivity(activity, userId)}
        onPress={() => navigation.navigate('SquadDetail', { squadId: squad.id })}
      >
        <SquadBanner squad={squad} />
        {channel && <ChatPreview channel={channel} />}
      </Touchable>
      {nextRun && <NextRunRow run={nextRun} now={now} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, marginBottom: spacing.md },
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  chat: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { flex: 1 },
  nextRun: { borderTopWidth: sizes.border, borderColor: colors.border },
}));
