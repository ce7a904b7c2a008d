import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { useCurrentUser } from '@data/currentUser/queries';
import { logDraftedGame, startDraftedGame } from '@data/draft/mutations';
import { useSession } from '@data/session/contexts';
import type { Draft } from '@domain/draft/draft';
import { createUserParticipant, excludeParticipants } from '@domain/draft/participants';
import type { Sport } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { useGameOptions, type GameOptions, type GameOrigin } from './useGameOptions';

/** The state that the steps of Start Game share. */
export interface StartGameState {
  sport: Sport;
  draft: Draft;
  hasDraftedPlayers: boolean;
  options: GameOptions;
  selectSport: (sport: Sport) => void;
  setDraft: (draft: Draft) => void;
  submit: Action;
}

export function useStartGame(origin: GameOrigin, onCreated: (gameId: string) => void): StartGameState {
  const session = useSession();
  const user = useCurrentUser();
  const [gameId] = useState(() => createId());
  const storedDraft = session.gameDrafts.findDraft(origin);
  const [sport, setSport] = useState<Sport>(storedDraft?.sport ?? origin.run?.sport ?? SPORTS[0]);
  const host = createUserParticipant(user);
  const [initialQueue] = useState(() => excludeParticipants(session.playerQueue.getRecentQueue(), [host]));
  const [draft, setDraft] = useState(storedDraft?.draft ?? { A: [host], B: [], playerQueue: initialQueue });
  const options = useGameOptions(sport, origin, storedDraft?.options);
  const setup = { id: gameId, sport, squadId: options.squadId, squadName: options.squadName, runId: options.runId };

  const startLiveGame = options.rulesForm.handleSubmit(({ targetScore, winByTwo }) => {
    startDraftedGame(session, draft, { ...setup, targetScore, winByTwo: winByTwo && targetScore !== null });
    onCreated(gameId);
  });
  const logFinishedGame = options.resultForm.handleSubmit(result => {
    // The next game preselects the rules of this one.
    logDraftedGame(session, draft, { ...setup, ...options.preselectedRules, ...result });
    onCreated(gameId);
  });
  const submit = useAction(options.mode === 'live' ? startLiveGame : logFinishedGame);

  function selectSport(newSport: Sport): void {
    if (newSport !== sport) {
      setSport(newSport);
      options.restorePreselection();
    }
  }

  const draftedParticipants = [...draft.A, ...draft.B, ...excludeParticipants(draft.playerQueue, initialQueue)];
  const hasDraftedPlayers = draftedParticipants.some(({ id }) => id !== host.id);
  return { sport, draft, hasDraftedPlayers, options, selectSport, setDraft, submit };
}
