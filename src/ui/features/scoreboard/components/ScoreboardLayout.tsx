import type { ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Game } from '@domain/generated/api';
import { Screen } from '@ui/shared/components';
import { ToastOutlet } from '@ui/shared/toast/ToastOutlet';
import { useChangeEffect } from '../hooks/useChangeEffect';
import type { ScoreboardControls } from '../hooks/useScoreboard';
import { useScoreboardDisplay } from '../hooks/useScoreboardDisplay';
import { LandscapeScoreboard } from './LandscapeScoreboard';
import { LastPlay } from './LastPlay';
import { ScoreboardBackground } from './ScoreboardBackground';
import { ScoreboardBody } from './ScoreboardBody';
import { ScoreboardHeader } from './ScoreboardHeader';
import { ScorePanel } from './ScorePanel';
import { TargetPrompt } from './TargetPrompt';
import { TeamPointButtons } from './TeamPointButtons';
import { TimerRow } from './TimerRow';

const MAX_SCORE_HEIGHT_RATIO = 0.16;
/** Below this height, relative to the text size, a pinned score would leave no room for the rosters. */
const MIN_PINNED_SCORE_HEIGHT = 500;
/** With more players, the rosters push the recent plays out of view, and a watcher gets the last play pinned. */
const MAX_SHORT_ROSTER_PLAYER_COUNT = 8;

interface ScoreboardLayoutProps {
  game: Game;
  /** Without them, the scoreboard is read-only. */
  controls?: ScoreboardControls;
  headerActions: ReactNode;
  footer: ReactNode;
}

export function ScoreboardLayout({ game, controls, headerActions, footer }: ScoreboardLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const { sport, startedAt, targetScore, winByTwo, timer, scoreA, scoreB } = game;
  const announcement = t('scoreboard.scoreAnnouncement', { scoreA, scoreB });

  useScoreboardDisplay();
  useChangeEffect(announcement, () => AccessibilityInfo.announceForAccessibility(announcement));

  if (width > height) {
    return <LandscapeScoreboard game={game} controls={controls} />;
  }

  const isScorePinned = height / fontScale >= MIN_PINNED_SCORE_HEIGHT;
  const isLastPlayPinned = controls !== undefined || game.players.length > MAX_SHORT_ROSTER_PLAYER_COUNT;
  const scoreSection = (
    <>
      <TimerRow sport={sport} targetScore={targetScore} timer={timer} controls={controls} />
      <ScorePanel game={game} variant="liveScore" maxTextHeight={height * MAX_SCORE_HEIGHT_RATIO} />
      {controls && <TeamPointButtons sport={sport} controls={controls} />}
    </>
  );
  return (
    <Screen
      header={
        <ScoreboardHeader
          sport={sport}
          startedAt={startedAt}
          targetScore={targetScore}
          winByTwo={winByTwo}
          actions={headerActions}
        />
      }
      footer={footer}
      hasFixedContent={isLastPlayPinned}
      background={<ScoreboardBackground />}
      offlineMessage={controls ? null : t('scoreboard.watchingOffline')}
    >
      {isScorePinned && scoreSection}
      <ScoreboardBody game={game} controls={controls} header={!isScorePinned && scoreSection} />
      {isLastPlayPinned && <LastPlay game={game} controls={controls} />}
      {controls && <TargetPrompt game={game} controls={controls} />}
      {/* A toast covers the last play rather than the timer and the score. */}
      {isLastPlayPinned && <ToastOutlet />}
    </Screen>
  );
}
