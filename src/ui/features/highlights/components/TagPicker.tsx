import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { GamePlayer, Team, UserSummary } from '@domain/generated/api';
import { isUserTagged } from '@domain/highlights';
import { Card, Column, Row, SectionIntro, Text } from '@ui/shared/components';
import { getShortPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { spacing } from '@ui/shared/theme';
import { TagOption } from './TagOption';

interface TagPickerProps {
  players: GamePlayer[];
  taggedUsers: UserSummary[];
  onChange: (taggedUsers: UserSummary[]) => void;
}

function TeamTags({ team, players, taggedUsers, onChange }: TagPickerProps & { team: Team }): ReactNode {
  const { t } = useTranslation();
  const options = players.flatMap(player =>
    player.team === team && player.user ? [{ user: player.user, shortName: getShortPlayerName(player, players) }] : [],
  );
  if (options.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text variant="label" color={TEAM_COLORS[team]} style={styles.teamName}>
        {t(`common.teams.${team}`)}
      </Text>
      <Row wrap>
        {options.map(({ user, shortName }) => {
          const isTagged = isUserTagged({ taggedUsers }, user.id);
          return (
            <TagOption
              key={user.id}
              user={user}
              shortName={shortName}
              isTagged={isTagged}
              onPress={() =>
                onChange(isTagged ? taggedUsers.filter(({ id }) => id !== user.id) : [...taggedUsers, user])
              }
            />
          );
        })}
      </Row>
    </Card>
  );
}

export function TagPicker(props: TagPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionIntro title={t('highlights.review.tagTitle')} message={t('highlights.review.tagHint')} />
      <TeamTags team="A" {...props} />
      <TeamTags team="B" {...props} />
      {props.players.some(player => player.user === null) && (
        <Text variant="secondary" color="textSecondary">
          {t('highlights.review.guestHint')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  teamName: { marginLeft: spacing.sm + spacing.xxs },
});
