import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { GamePlayer, Team, UserSummary } from '@domain/generated/api';
import { Chip, Column, Row, Text } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { mdiCheck, mdiPlus } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';

interface TagPickerProps {
  players: GamePlayer[];
  taggedUsers: UserSummary[];
  onChange: (taggedUsers: UserSummary[]) => void;
}

function TeamTags({ team, players, taggedUsers, onChange }: TagPickerProps & { team: Team }): ReactNode {
  const { t } = useTranslation();
  const users = players.flatMap(player => (player.team === team && player.user ? [player.user] : []));
  if (users.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <Text variant="label" color={TEAM_COLORS[team]}>
        {t(`common.teams.${team}`)}
      </Text>
      <Row wrap style={styles.chips}>
        {users.map(user => {
          const isTagged = taggedUsers.some(({ id }) => id === user.id);
          return (
            <Chip
              key={user.id}
              role="checkbox"
              label={user.displayName}
              icon={isTagged ? mdiCheck : mdiPlus}
              isSelected={isTagged}
              onPress={() =>
                onChange(isTagged ? taggedUsers.filter(({ id }) => id !== user.id) : [...taggedUsers, user])
              }
            />
          );
        })}
      </Row>
    </Column>
  );
}

export function TagPicker(props: TagPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Column gap="xxs">
        <Text role="heading" variant="sectionTitle">
          {t('highlights.review.tagTitle')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('highlights.review.tagHint')}
        </Text>
      </Column>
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

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
