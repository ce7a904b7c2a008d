import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getTeamSize, listParticipants, resizeTeams, type Draft, type DraftGroup } from '@domain/draft/draft';
import type { Team } from '@domain/generated/api';
import { Badge, Card, Column, Row, Stepper, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { GROUP_COLORS } from '@ui/shared/roster/groupColors';
import { sizes, spacing, useTheme } from '@ui/shared/theme';
import { ParticipantRow, type ParticipantListProps } from './ParticipantRow';

interface GroupCardProps {
  draft: Draft;
  group: DraftGroup;
  emptyMessage: string;
  isStaying?: boolean;
}

function GroupCard({ draft, group, emptyMessage, isStaying, children }: PropsWithChildren<GroupCardProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const color = GROUP_COLORS[group];
  return (
    <Card style={[styles.card, { borderTopColor: colors[color] }]}>
      <Row style={styles.header}>
        <Row fill wrap gap="sm">
          <Text role="heading" variant="label" color={color}>
            {t(`startGame.destinations.${group}`)}
          </Text>
          {isStaying && !hasLargeText && <Badge label={t('startGame.nextGame.stays')} color={color} />}
        </Row>
        <Text variant="secondary" color="textSecondary">
          {draft[group].length}
        </Text>
      </Row>
      {draft[group].length === 0 && (
        <Column justify="center" style={styles.emptyMessage}>
          <Text variant="secondary" color="textSecondary">
            {emptyMessage}
          </Text>
        </Column>
      )}
      {children}
    </Card>
  );
}

export function TeamCard({
  team,
  isStaying,
  ...props
}: ParticipantListProps & { team: Team; isStaying: boolean }): ReactNode {
  const { t } = useTranslation();
  const { draft } = props;
  return (
    <Column fill>
      <GroupCard draft={draft} group={team} emptyMessage={t('startGame.draft.emptyTeam')} isStaying={isStaying}>
        {draft[team].map(participant => (
          <ParticipantRow key={participant.id} participant={participant} group={team} {...props} />
        ))}
      </GroupCard>
    </Column>
  );
}

export function PlayerQueueCard({
  onChange,
  ...props
}: ParticipantListProps & { onChange: (draft: Draft) => void }): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const { draft } = props;
  return (
    <GroupCard draft={draft} group="playerQueue" emptyMessage={t('startGame.playerQueue.empty')}>
      <Row wrap>
        {draft.playerQueue.map(participant => (
          <Column key={participant.id} style={{ width: isNarrowLayout ? '100%' : '50%' }}>
            <ParticipantRow participant={participant} group="playerQueue" {...props} />
          </Column>
        ))}
      </Row>
      <Row gap="sm" style={styles.teamSize}>
        <Column fill>
          <Text variant="secondaryStrong" color="textSecondary">
            {t('startGame.playerQueue.teamSize')}
          </Text>
        </Column>
        <Stepper
          label={t('startGame.playerQueue.teamSize')}
          value={getTeamSize(draft)}
          min={1}
          max={Math.ceil(listParticipants(draft).length / 2)}
          onChange={teamSize => onChange(resizeTeams(draft, teamSize))}
        />
      </Row>
    </GroupCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, paddingBottom: spacing.xs, borderTopWidth: 3 },
  header: { minHeight: 36, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  emptyMessage: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  teamSize: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
