import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { readTimer } from '@domain/games/timer';
import type { Game } from '@domain/generated/api';
import { IconButton, Row, Text } from '@ui/shared/components';
import { mdiPause, mdiPlay, mdiRestore } from '@ui/shared/generated/icons';
import { applyOpacity, createThemedStyles, scaleTextStyle } from '@ui/shared/theme';
import { formatClock } from '../formatClock';
import { useChangeEffect } from '../hooks/useChangeEffect';
import { useElapsedSec } from '../hooks/useElapsedSec';
import type { ScoreboardControls } from '../hooks/useScoreboard';

/** A longer text is scaled down to the width of this one. */
const MAX_FULL_SIZE_LENGTH = '0:00:00'.length;

type TimerProps = Pick<Game, 'sport' | 'targetScore' | 'timer'>;

function TimerText({ sport, targetScore, timer }: TimerProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { displayedSec, isOvertime } = readTimer({ sport, targetScore }, useElapsedSec(timer));
  const time = formatClock(displayedSec);
  const text = isOvertime ? `+${time}` : time;
  const direction = targetScore === null ? 'remaining' : 'elapsed';
  const runningColor = isOvertime ? 'warning' : 'text';

  useChangeEffect(isOvertime, () => {
    if (isOvertime) {
      haptics.playHaptic('alarm');
    }
  });

  return (
    <Text
      role="timer"
      aria-label={t(`scoreboard.timer.${isOvertime ? 'overtime' : direction}`, { time })}
      variant="timer"
      color={timer.runningSince === null ? 'textSecondary' : runningColor}
      style={scaleTextStyle('timer', Math.min(1, MAX_FULL_SIZE_LENGTH / text.length))}
    >
      {text}
    </Text>
  );
}

export const TimerRow = memo(function TimerRow({
  controls,
  ...timerProps
}: TimerProps & { controls?: ScoreboardControls }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRunning = timerProps.timer.runningSince !== null;
  return (
    <Row gap="lg" justify="center">
      {controls && (
        <IconButton
          icon={mdiRestore}
          label={t('scoreboard.timer.reset')}
          style={styles.button}
          onPress={() => controls.openSheet({ name: 'resetTimer' })}
        />
      )}
      <TimerText {...timerProps} />
      {controls && (
        <IconButton
          icon={isRunning ? mdiPause : mdiPlay}
          label={t(isRunning ? 'scoreboard.timer.pause' : 'scoreboard.timer.start')}
          style={styles.button}
          onPress={isRunning ? controls.pauseTimer : controls.resumeTimer}
        />
      )}
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({ button: { backgroundColor: applyOpacity(colors.text, 0.1) } }));
