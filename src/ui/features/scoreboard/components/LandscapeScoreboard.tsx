import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Game } from '@domain/generated/api';
import { Column, IconButton, Screen, ScreenHeader } from '@ui/shared/components';
import { mdiUndoVariant } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { ToastOutlet } from '@ui/shared/toast/ToastOutlet';
import type { ScoreboardControls } from '../hooks/useScoreboard';
import { ScoreboardBackground } from './ScoreboardBackground';
import { ScorePanel } from './ScorePanel';
import { TargetPrompt } from './TargetPrompt';
import { TeamPointButtons } from './TeamPointButtons';
import { TimerRow } from './TimerRow';

/** The timer, the team names, the progress bars, one row of buttons and the system bars. */
const RESERVED_HEIGHT = 170;

export function LandscapeScoreboard({ game, controls }: { game: Game; controls?: ScoreboardControls }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { sport, targetScore, timer, events } = game;
  const [noticesHeight, setNoticesHeight] = useState(0);
  const undoButton = controls && (
    <IconButton
      icon={mdiUndoVariant}
      label={t('scoreboard.undo')}
      isDisabled={events.length === 0}
      onPress={controls.undoLastEvent}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          backButton="minimize"
          title={<TimerRow sport={sport} targetScore={targetScore} timer={timer} controls={controls} />}
          actions={undoButton}
        />
      }
      hasFixedContent
      background={<ScoreboardBackground />}
      offlineMessage={controls ? null : t('scoreboard.watchingOffline')}
    >
      <Column fill justify="center" style={styles.content}>
        <ScorePanel game={game} variant="landscapeScore" maxTextHeight={height - RESERVED_HEIGHT - noticesHeight} />
        <Column onLayout={event => setNoticesHeight(event.nativeEvent.layout.height)}>
          <ToastOutlet isInline />
          {controls && <TargetPrompt game={game} controls={controls} />}
        </Column>
        {controls && <TeamPointButtons sport={sport} controls={controls} />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.sm } });
