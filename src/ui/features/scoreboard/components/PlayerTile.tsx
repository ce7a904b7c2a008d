import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { GamePlayer } from '@domain/generated/api';
import { Avatar, Text, Touchable } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';

interface PlayerTileProps {
  player: GamePlayer;
  shortName: string;
  points: number;
  onPress?: (player: GamePlayer) => void;
}

export const PlayerTile = memo(function PlayerTile({ player, shortName, points, onPress }: PlayerTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const name = getPlayerName(player);
  const label = t('scoreboard.player', {
    // Only the short name tells two guests with the same name apart.
    name: player.user ? name : shortName,
    team: t(`common.teams.${player.team}`),
    count: points,
  });
  const content = (
    <>
      {!isNarrowLayout && <Avatar name={name} url={player.user?.avatarUrl} size={32} />}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {shortName}
      </Text>
      <Text variant="stat" color={points > 0 ? TEAM_COLORS[player.team] : 'textSecondary'}>
        {points}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable role="button" label={label} onPress={() => onPress(player)} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.tile}>
      {content}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
}));
