import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLastHostedGame, useRecentRuns } from '@data/draft/queries';
import { useSquads } from '@data/squads/queries';
import {
  preselectRules,
  preselectRunId,
  preselectSquad,
  toGameSquad,
  type GameSquad,
} from '@domain/draft/preselection';
import type { GameRules } from '@domain/games/score';
import type { Run, Sport, Squad } from '@domain/generated/api';
import { hasStarted, isOverdue } from '@domain/runs/timing';
import { useResultForm, useRulesForm, type ResultForm, type RulesForm } from './useGameForms';

/** The squad or run from which Start Game was opened. `run` is undefined until `runId` has loaded. */
export interface GameOrigin {
  squadId?: string;
  runId?: string;
  run?: Run;
}

export type GameMode = 'live' | 'finished';

export interface GameOptions extends GameSquad {
  mode: GameMode;
  runId: string | null;
  startedAt: Date;
  preselectedRules: GameRules;
  rulesForm: RulesForm;
  resultForm: ResultForm;
  selectMode: (mode: GameMode) => void;
  selectSquad: (squad: Squad | null) => void;
  selectRun: (runId: string | null) => void;
  restorePreselection: () => void;
}

export function useGameOptions(sport: Sport, origin: GameOrigin): GameOptions {
  const { run } = origin;
  const squads = useSquads().data;
  const runs = useRecentRuns();
  const lastGame = useLastHostedGame(sport);
  const [openedAt] = useState(() => new Date());
  const [mode, selectMode] = useState<GameMode>(run && isOverdue(run, openedAt) ? 'finished' : 'live');
  const [selectedSquad, setSelectedSquad] = useState<GameSquad>();
  const [selectedRunId, setSelectedRunId] = useState<string | null>();

  const preselectedRules = preselectRules(sport, lastGame);
  const rulesForm = useRulesForm(preselectedRules);
  const resultForm = useResultForm(run && hasStarted(run, openedAt) ? new Date(run.startsAt) : openedAt);
  const loggedStartedAt = useWatch({ control: resultForm.control, name: 'startedAt' });
  const startedAt = mode === 'live' ? openedAt : loggedStartedAt;

  const originSquad = origin.squadId ? { squadId: origin.squadId, squadName: run?.squadName ?? null } : undefined;
  const squad = selectedSquad ?? preselectSquad(originSquad ?? lastGame, squads);
  const originRunId = squad.squadId === origin.squadId ? origin.runId : undefined;
  const preselectedRunId = originRunId ?? preselectRunId(runs, { ...squad, sport }, startedAt);

  return {
    ...squad,
    runId: selectedRunId === undefined ? preselectedRunId : selectedRunId,
    mode,
    startedAt,
    preselectedRules,
    rulesForm,
    resultForm,
    selectMode,
    selectRun: setSelectedRunId,
    selectSquad(newSquad) {
      setSelectedSquad(toGameSquad(newSquad));
      setSelectedRunId(undefined);
    },
    restorePreselection() {
      setSelectedSquad(undefined);
      setSelectedRunId(undefined);
      rulesForm.reset(undefined, { keepDirtyValues: false });
    },
  };
}
