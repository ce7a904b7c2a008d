import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { getTeamAtTarget } from '@domain/games/score';
import type { Game } from '@domain/generated/api';
import { Banner, Touchable } from '@ui/shared/components';
import { mdiFlagCheckered } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { useChangeEffect } from '../hooks/useChangeEffect';
import type { ScoreboardControls } from '../hooks/useScoreboard';

/** Offers to end the game once a team has reached the target score. Scoring stays possible. */
export function TargetPrompt({ game, controls }: { game: Game; controls: ScoreboardControls }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const team = getTeamAtTarget(game);

  useChangeEffect(team, () => {
    if (team) {
      haptics.playHaptic('success');
    }
  });

  if (!team || game.targetScore === null) {
    return null;
  }
  const message = t('scoreboard.targetReached', { team: t(`common.teams.${team}`), targetScore: game.targetScore });
  return (
    <Touchable
      role="button"
      label={message}
      onPress={() => controls.openSheet({ name: 'endGame' })}
      style={styles.prompt}
    >
      <Banner icon={mdiFlagCheckered} message={message} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ prompt: { marginHorizontal: spacing.gutter } });
