import { useMemo, useState } from 'react';
import { useSession } from '@data/session/contexts';
import type { Session } from '@data/session/session';
import type { EventInput } from '@domain/games/events';
import { pauseTimer, resumeTimer } from '@domain/games/timer';
import type { GamePlayer, StatEvent } from '@domain/generated/api';
import { showErrorToast } from '@ui/shared/toast/toastStore';

export type ScoreboardSheet =
  | { name: 'stats'; player: GamePlayer }
  | { name: 'credit'; event: StatEvent }
  | { name: 'menu' | 'resetTimer' | 'endGame' | 'discardGame' };

export interface ScoreboardControls {
  addEvent: (input: EventInput) => void;
  undoLastEvent: () => void;
  pauseTimer: () => void;
  resumeTimer: () => void;
  openSheet: (sheet: ScoreboardSheet) => void;
  closeSheet: () => void;
}

function createControls(
  { games, device }: Session,
  gameId: string,
  setSheet: (sheet: ScoreboardSheet | null) => void,
): ScoreboardControls {
  return {
    addEvent(input) {
      device.haptics.playHaptic('impact');
      games.addEvent(gameId, input).catch(showErrorToast);
    },
    undoLastEvent() {
      device.haptics.playHaptic('selection');
      games.undoLastEvent(gameId).catch(showErrorToast);
    },
    pauseTimer: () => void games.updateTimer(gameId, pauseTimer).catch(showErrorToast),
    resumeTimer: () => void games.updateTimer(gameId, resumeTimer).catch(showErrorToast),
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
  };
}

/** `controls` keeps its identity, so that a tap renders only the memoized components whose values changed. */
export function useScoreboard(gameId: string): { sheet: ScoreboardSheet | null; controls: ScoreboardControls } {
  const session = useSession();
  const [sheet, setSheet] = useState<ScoreboardSheet | null>(null);
  const controls = useMemo(() => createControls(session, gameId, setSheet), [session, gameId]);
  return { sheet, controls };
}
