import type { ReactNode } from 'react';
import { t } from 'i18next';
import { useRoster } from '@data/roster/queries';
import { useRun } from '@data/runs/queries';
import { assignParticipants, removeParticipant } from '@domain/draft/draft';
import type { GameSquad } from '@domain/draft/preselection';
import { listGoingMembers, type RosterMember } from '@domain/draft/roster';
import type { Run } from '@domain/generated/api';
import { formatTeamSizes } from '@ui/shared/roster/draftText';
import type { RosterSection } from '@ui/shared/roster/useRosterSections';
import type { GameOrigin } from '../hooks/useGameOptions';
import type { StartGameState } from '../hooks/useStartGame';
import { DraftEditor } from './DraftEditor';
import { StepHeader } from './StepHeader';

function createRunSection(run: Run): RosterSection {
  return {
    title: t('startGame.draft.going', { count: run.guestCount }),
    members: listGoingMembers(run),
    canAddAll: true,
  };
}

function createSquadSection({ squadId, squadName }: GameSquad, roster: RosterMember[]): RosterSection | undefined {
  if (squadId === null || squadName === null) {
    return undefined;
  }
  return { title: squadName, members: roster.filter(member => member.squadIds.includes(squadId)) };
}

interface DraftStepProps {
  state: StartGameState;
  origin: GameOrigin;
  onNext: () => void;
}

export function DraftStep({ state: { sport, draft, options, setDraft }, origin, onNext }: DraftStepProps): ReactNode {
  const roster = useRoster();
  const run = useRun(origin.runId ?? options.runId ?? undefined).data;
  const squadSection = origin.squadId ? createSquadSection(options, roster) : undefined;
  return (
    <DraftEditor
      header={<StepHeader title={t('startGame.draft.title')} subtitle={formatTeamSizes(draft)} />}
      sport={sport}
      draft={draft}
      firstSection={run ? createRunSection(run) : squadSection}
      onAdd={(participants, destination) => setDraft(assignParticipants(draft, participants, destination))}
      onRemove={participant => setDraft(removeParticipant(draft, participant))}
      onChange={setDraft}
      submitButton={{ label: t('common.next'), onPress: onNext }}
    />
  );
}
