import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { useSession } from '@data/session/contexts';
import type { DraftGroup } from '@domain/draft/draft';
import type { RosterMember } from '@domain/draft/roster';
import { Avatar, Icon, ListRow, Text, Touchable, UserRow } from '../components';
import { formatDate } from '../format/dates';
import { getPlayerName } from '../games/playerNames';
import { mdiClockPlusOutline } from '../generated/icons';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { getTint, radius, spacing, useTheme } from '../theme';
import { GROUP_COLORS } from './groupColors';

function formatPlayedDay(playedAt: string): string {
  const ageInDays = differenceInCalendarDays(new Date(), playedAt);
  if (ageInDays <= 1) {
    return t(ageInDays === 1 ? 'startGame.roster.yesterday' : 'startGame.roster.today');
  }
  return ageInDays < daysInWeek ? format(playedAt, 'EEEE') : formatDate(playedAt);
}

function describeGuest({ lastPlayedAt }: RosterMember, isShort: boolean): string {
  return lastPlayedAt === null
    ? t('startGame.roster.newGuest')
    : t(isShort ? 'startGame.roster.shortGuestPlayed' : 'startGame.roster.guestPlayed', {
        day: formatPlayedDay(lastPlayedAt),
      });
}

function AddButton({ name, group, onPress }: { name: string; group: DraftGroup; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const color = GROUP_COLORS[group];
  return (
    <Touchable
      role="button"
      label={t('startGame.roster.add', { name, group: t(`startGame.destinations.${group}`) })}
      onPress={onPress}
      style={[styles.addButton, { backgroundColor: getTint(colors[color]) }]}
    >
      {group === 'playerQueue' ? (
        <Icon path={mdiClockPlusOutline} size={20} color={color} />
      ) : (
        <Text variant="button" color={color} maxFontSizeMultiplier={1.3}>
          {t('startGame.roster.addToTeam', { team: group })}
        </Text>
      )}
    </Touchable>
  );
}

interface RosterRowProps {
  member: RosterMember;
  /** True for the guest that the search text would create. */
  isNewGuest?: boolean;
  groups: readonly DraftGroup[];
  onAdd: (group: DraftGroup) => void;
}

export function RosterRow({ member, isNewGuest, groups, onAdd }: RosterRowProps): ReactNode {
  const { userId } = useSession();
  const isNarrowLayout = useIsNarrowLayout();
  const hasQueueButton = groups.includes('playerQueue');
  const isAvatarHidden = isNarrowLayout && hasQueueButton;
  const name = getPlayerName(member);
  const accessibleName = isNewGuest ? t('startGame.roster.newGuestName', { name }) : name;
  const rowProps = {
    leading: !isAvatarHidden && <Avatar name={name} url={member.user?.avatarUrl} size={36} />,
    actions: groups.map(group => (
      <AddButton key={group} name={accessibleName} group={group} onPress={() => onAdd(group)} />
    )),
  };

  if (member.id === userId) {
    return <ListRow title={t('common.you')} subtitle={t('startGame.roster.keepingScore')} {...rowProps} />;
  }
  return member.user ? (
    <UserRow user={member.user} {...rowProps} />
  ) : (
    <ListRow title={name} subtitle={describeGuest(member, isNarrowLayout || hasQueueButton)} {...rowProps} />
  );
}

const styles = StyleSheet.create({
  addButton: { alignItems: 'center', paddingHorizontal: spacing.xs, borderRadius: radius.chip },
});
