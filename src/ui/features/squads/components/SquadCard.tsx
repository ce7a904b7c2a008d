import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from 'i18next';
import { useNextSquadRun } from '@data/runs/queries';
import type { Channel, RunSummary } from '@domain/generated/api';
import type { SquadActivity } from '@domain/squads/activity';
import { Badge, Card, Column, Icon, ListRow, Row, Text, Touchable } from '@ui/shared/components';
import { mdiCalendarBlankOutline } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatUnreadCount } from '@ui/shared/notifications/unreadCount';
import { formatHeadcount, formatRelativeStart, getRunBadge } from '@ui/shared/runs/runLabels';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { useChatPreview, type ChatPreview } from '../hooks/useChatPreview';
import { SquadBanner } from './SquadBanner';

function describeActivity({ squad, channel }: SquadActivity, preview: ChatPreview | null): string {
  const { unreadCount = 0, isMuted } = channel ?? {};
  const parts = [
    squad.name,
    t('squads.memberCount', { count: squad.memberCount }),
    unreadCount > 0 && t('squads.list.unreadCount', { count: unreadCount }),
    isMuted && t('squads.list.muted'),
    preview?.text,
    preview?.time,
  ];
  return parts.filter(Boolean).join(', ');
}

function ChatPreviewRow({ preview, channel }: { preview: ChatPreview; channel: Channel | undefined }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { icon, text, time, isError } = preview;
  const { unreadCount = 0, isMuted } = channel ?? {};
  const hasUnread = unreadCount > 0;
  const accentColor = hasUnread && !isMuted ? 'primary' : 'textSecondary';
  const textColor = hasUnread ? 'text' : 'textSecondary';
  return (
    <Row gap="md" style={styles.chat}>
      <Icon path={icon} size={20} color={isError ? 'danger' : accentColor} />
      <Text variant="secondary" color={isError ? 'danger' : textColor} numberOfLines={2} style={styles.message}>
        {text}
      </Text>
      <Column align="flex-end" gap="xxs">
        {time && !hasLargeText && (
          <Text variant="caption" color={accentColor}>
            {time}
          </Text>
        )}
        {hasUnread && <Badge isSolid color={accentColor} label={formatUnreadCount(unreadCount)} />}
      </Column>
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

export function SquadCard({ activity, now }: { activity: SquadActivity; now: Date }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { squad, channel } = activity;
  const chatPreview = useChatPreview(activity);
  const nextRun = useNextSquadRun(squad.id, now);
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={describeActivity(activity, chatPreview)}
        onPress={() => navigation.navigate('SquadDetail', { squadId: squad.id })}
      >
        <SquadBanner squad={squad} />
        {chatPreview && <ChatPreviewRow preview={chatPreview} channel={channel} />}
      </Touchable>
      {nextRun && <NextRunRow run={nextRun} now={now} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, marginBottom: spacing.md },
  chat: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { flex: 1 },
  nextRun: { borderTopWidth: sizes.border, borderColor: colors.border },
}));
