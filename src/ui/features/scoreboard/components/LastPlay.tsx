import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { listScoringStatTypes } from '@domain/games/statTypes';
import type { Game } from '@domain/generated/api';
import { Text, Touchable } from '@ui/shared/components';
import { formatDuration } from '@ui/shared/format/dates';
import { PlayBadge } from '@ui/shared/games/PlayRow';
import { formatPlay } from '@ui/shared/games/plays';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import type { ScoreboardControls } from '../hooks/useScoreboard';

interface LastPlayProps {
  game: Game;
  controls?: ScoreboardControls;
}

/** With `controls`, team points that one stat could have scored are a button that credits them to a player. */
export function LastPlay({ game, controls }: LastPlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const event = game.events.at(-1);

  if (!event) {
    return (
      controls && (
        <View style={styles.row}>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('scoreboard.firstPlayHint')}
          </Text>
        </View>
      )
    );
  }

  const { playerRef, points, atSec } = event;
  const sentence = formatPlay(event, game.players);
  const isCreditable = controls && playerRef === null && listScoringStatTypes(game.sport, points).length > 0;
  const shortText = isCreditable ? t(`common.teams.${event.team}`) : sentence;
  const content = (
    <>
      <PlayBadge sport={game.sport} event={event} />
      <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.sentence}>
        {hasLargeText ? shortText : `${sentence} · ${formatDuration(atSec)}`}
      </Text>
    </>
  );

  if (!isCreditable) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role="button"
      label={`${sentence}. ${t('scoreboard.credit.action')}`}
      onPress={() => controls.openSheet({ name: 'credit', event })}
      style={styles.row}
    >
      {content}
      <Text variant="secondaryStrong" color="primary">
        {t('scoreboard.credit.action')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  sentence: { flexShrink: 1 },
}));
