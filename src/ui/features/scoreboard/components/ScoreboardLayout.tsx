import type { ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Game } from '@domain/generated/api';
import { Screen } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { useChangeEffect } from '../hooks/useChangeEffect';
import type { ScoreboardControls } from '../hooks/useScoreboard';
import { useScoreboardDisplay } from '../hooks/useScoreboardDisplay';
import { LandscapeScoreboard } from './LandscapeScoreboard';
import { LastPlay } from './LastPlay';
import { Rosters } from './Rosters';
import { ScoreboardHeader } from './ScoreboardHeader';
import { ScorePanel } from './ScorePanel';
import { TargetPrompt } from './TargetPrompt';
import { TeamPointButtons } from './TeamPointButtons';
import { TimerRow } from './TimerRow';

const MAX_SCORE_HEIGHT_RATIO = 0.16;

interface ScoreboardLayoutProps {
  game: Game;
  /** Without them, the scoreboard is read-only. */
  controls?: ScoreboardControls;
  headerActions: ReactNode;
  /** Scrolls with the rosters. */
  notice: ReactNode;
  footer: ReactNode;
}

export function ScoreboardLayout({ game, controls, headerActions, notice, footer }: ScoreboardLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { sport, targetScore, winByTwo, timer, scoreA, scoreB } = game;
  const announcement = t('scoreboard.scoreAnnouncement', { scoreA, scoreB });

  useScoreboardDisplay();
  useChangeEffect(announcement, () => AccessibilityInfo.announceForAccessibility(announcement));

  if (width > height) {
    return <LandscapeScoreboard game={game} controls={controls} />;
  }
  return (
    <Screen
      header={<ScoreboardHeader sport={sport} targetScore={targetScore} winByTwo={winByTwo} actions={headerActions} />}
      footer={footer}
      offlineMessage={controls ? null : t('scoreboard.watchingOffline')}
    >
      <TimerRow sport={sport} targetScore={targetScore} timer={timer} controls={controls} />
      <ScorePanel score={game} variant="liveScore" maxTextHeight={height * MAX_SCORE_HEIGHT_RATIO} />
      {controls && <TeamPointButtons sport={sport} controls={controls} />}
      <ScrollView style={styles.rosters} contentContainerStyle={styles.rostersContent}>
        {notice}
        <Rosters game={game} controls={controls} />
      </ScrollView>
      <LastPlay game={game} controls={controls} />
      {controls && <TargetPrompt game={game} controls={controls} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rosters: { marginTop: spacing.md },
  rostersContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
