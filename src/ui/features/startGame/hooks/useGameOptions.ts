import { useMemo, useState } from 'react';
import type { StoredOptions } from '@data/draft/gameDraftStore';
import { useLastHostedGame, useRecentRuns } from '@data/draft/queries';
import { useRuns } from '@data/runs/queries';
import { useSquads } from '@data/squads/queries';
import {
  findCurrentRun,
  preselectRules,
  preselectRunId,
  preselectSquad,
  toGameSquad,
  type GameSquad,
} from '@domain/draft/preselection';
import type { GameRules } from '@domain/games/score';
import type { Run, Sport, Squad } from '@domain/generated/api';
import { hasStarted, isOverdue } from '@domain/runs/timing';
import { useFormValues, useResultForm, useRulesForm, type ResultForm, type RulesForm } from './useGameForms';

/** The squad or run from which Start Game was opened. `run` is undefined until `runId` has loaded. */
export interface GameOrigin {
  squadId?: string;
  runId?: string;
  run?: Run;
}

export type GameMode = StoredOptions['mode'];

export interface GameOptions extends GameSquad {
  mode: GameMode;
  runId: string | null;
  startedAt: Date;
  preselectedRules: GameRules;
  rulesForm: RulesForm;
  resultForm: ResultForm;
  storedOptions: StoredOptions;
  selectMode: (mode: GameMode) => void;
  selectSquad: (squad: Squad | null) => void;
  selectRun: (runId: string | null) => void;
  restorePreselection: () => void;
}

export function useGameOptions(sport: Sport, origin: GameOrigin, restored: StoredOptions | undefined): GameOptions {
  const { run } = origin;
  const squads = useSquads().data;
  const runs = useRecentRuns();
  const ownRuns = useRuns({ filter: 'mine' }).data ?? [];
  const lastGame = useLastHostedGame(sport);
  const [openedAt] = useState(() => new Date());
  const [mode, selectMode] = useState(restored?.mode ?? (run && isOverdue(run, openedAt) ? 'finished' : 'live'));
  const [selection, setSelection] = useState(restored?.selection);
  const [restoredRules, setRestoredRules] = useState(restored?.rules);

  const preselectedRules = preselectRules(sport, lastGame);
  const rulesForm = useRulesForm(preselectedRules, restoredRules);
  const resultForm = useResultForm(
    run && hasStarted(run, openedAt) ? new Date(run.startsAt) : openedAt,
    restored?.result,
  );
  const formValues = useFormValues(rulesForm, resultForm);
  const storedOptions = useMemo(() => ({ mode, selection, ...formValues }), [mode, selection, formValues]);
  const startedAt = mode === 'live' ? openedAt : formValues.result.startedAt;

  const originSquad = origin.squadId ? { squadId: origin.squadId, squadName: run?.squadName ?? null } : undefined;
  const currentRun = findCurrentRun(ownRuns, sport, startedAt);
  const squad = preselectSquad(selection ?? originSquad ?? currentRun ?? lastGame, squads);
  const originRunId = squad.squadId === origin.squadId ? origin.runId : undefined;
  const preselectedRunId = originRunId ?? preselectRunId(runs, { ...squad, sport }, startedAt);
  const selectedRunId = squad.squadId === selection?.squadId ? selection.runId : undefined;

  return {
    ...squad,
    runId: selectedRunId === undefined ? preselectedRunId : selectedRunId,
    mode,
    startedAt,
    preselectedRules,
    rulesForm,
    resultForm,
    storedOptions,
    selectMode,
    selectSquad: newSquad => setSelection(toGameSquad(newSquad)),
    selectRun: runId => setSelection({ ...squad, runId }),
    restorePreselection() {
      setSelection(undefined);
      setRestoredRules(undefined);
      rulesForm.reset(undefined, { keepDirtyValues: false });
    },
  };
}
