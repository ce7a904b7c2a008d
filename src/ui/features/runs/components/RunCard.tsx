import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import type { RunSummary } from '@domain/generated/api';
import { isFull } from '@domain/runs/rsvps';
import { isActive, isUpcoming } from '@domain/runs/timing';
import { getSportIcon } from '@ui/shared/artwork/sportIcons';
import { AvatarStack, Badge, Card, Column, HeroCard, Icon, Row, Text, Touchable } from '@ui/shared/components';
import { formatTime } from '@ui/shared/format/dates';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatHeadcount, getRunBadge } from '@ui/shared/runs/runLabels';
import { radius, spacing } from '@ui/shared/theme';
import { formatDateTime, formatSportAndSquad } from '../runText';

interface RunCardProps {
  run: RunSummary;
  /** Follows the start time. */
  title: string;
  now: Date;
}

function formatShortHeadcount(run: RunSummary, now: Date): string {
  const { headcount, capacity } = run;
  if (!isUpcoming(run, now)) {
    return t('runs.headcount.past', { count: headcount });
  }
  if (capacity === null) {
    return formatHeadcount(run);
  }
  return isFull(run) ? t('runs.headcount.full') : t('runs.headcount.ofCapacity', { headcount, capacity });
}

function DateTile({ run }: { run: RunSummary }): ReactNode {
  return (
    <HeroCard sport={run.sport} courtPlacement="none" style={styles.dateTile}>
      <Text variant="label" color="onArtwork">
        {format(run.startsAt, 'EEE')}
      </Text>
      <Text variant="cardTitle" color="onArtwork">
        {format(run.startsAt, 'd')}
      </Text>
      <Icon path={getSportIcon(run.sport)} size={16} color="onArtwork" />
    </HeroCard>
  );
}

/** Opens the run. `children` are controls, drawn under the pressable area. */
export function RunCard({ run, title, now, children }: PropsWithChildren<RunCardProps>): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  // A past run's headcount and status are longer, and need the space of the avatars.
  const hasAvatars = run.firstGoingUsers.length > 0 && (!isNarrow || isUpcoming(run, now));
  const badge = getRunBadge(run, now);
  const labelParts = [
    formatSportAndSquad(run),
    formatDateTime(run.startsAt),
    run.locationText,
    formatHeadcount(run),
    badge.label,
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={labelParts.join(', ')}
        onPress={() => navigation.push('RunDetail', { runId: run.id })}
      >
        <Row gap="md" align="stretch" style={styles.summary}>
          <DateTile run={run} />
          <Column fill gap="xxs">
            <Text
              variant="bodyStrong"
              numberOfLines={hasLargeText ? 3 : 2}
              style={!isActive(run) && styles.inactiveTitle}
            >
              {[formatTime(run.startsAt), title].join(hasLargeText ? '\n' : ' · ')}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={hasLargeText ? 2 : 1}>
              {run.locationText}
            </Text>
            <Row wrap gap="xs" justify="space-between" style={styles.attendance}>
              {isActive(run) && (
                <Row gap="sm">
                  {hasAvatars && <AvatarStack users={run.firstGoingUsers} />}
                  <Text variant="secondary" color="textSecondary">
                    {formatShortHeadcount(run, now)}
                  </Text>
                </Row>
              )}
              <Badge {...badge} />
            </Row>
          </Column>
        </Row>
      </Touchable>
      {children ? <Column style={styles.controls}>{children}</Column> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: spacing.md },
  summary: { padding: spacing.md },
  dateTile: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm - spacing.xxs,
    borderRadius: radius.chip,
  },
  inactiveTitle: { textDecorationLine: 'line-through' },
  attendance: { flexGrow: 1, alignContent: 'flex-end', marginTop: spacing.xs },
  controls: { padding: spacing.md, paddingTop: 0 },
});
