import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRun } from '@data/runs/queries';
import { useSquads } from '@data/squads/queries';
import { canEditRun } from '@domain/runs/timing';
import { EditorFallback, getVisibleData, ReadOnlyState } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { EditRunForm } from '../components/EditRunForm';
import { NewRunForm } from '../components/NewRunForm';
import { NoSquadState } from '../components/NoSquadState';

function NewRunEditor({ squadId }: { squadId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const squadsQuery = useSquads();
  const squads = squadsQuery.data ?? [];
  const initialSquad =
    squads.find(({ id }) => id === squadId) ?? squads.find(({ role }) => role === 'admin') ?? squads[0];
  if (initialSquad) {
    return <NewRunForm squads={squads} initialSquad={initialSquad} />;
  }
  return (
    <EditorFallback title={t('runs.newRun')} goneTitle={t('runs.goneTitle')} query={squadsQuery}>
      <NoSquadState />
    </EditorFallback>
  );
}

function SavedRunEditor({ runId }: { runId: string }): ReactNode {
  const { t } = useTranslation();
  const runQuery = useRun(runId);
  const run = getVisibleData(runQuery);
  if (run && canEditRun(run)) {
    return <EditRunForm run={run} />;
  }
  return (
    <EditorFallback title={t('runs.editor.editTitle')} goneTitle={t('runs.goneTitle')} query={runQuery}>
      <ReadOnlyState title={t('runs.editor.lockedTitle')} message={t('runs.editor.lockedMessage')} />
    </EditorFallback>
  );
}

export function RunEditorScreen({ route }: ScreenProps<'RunEditor'>): ReactNode {
  const { runId, squadId } = route.params ?? {};
  return runId ? <SavedRunEditor runId={runId} /> : <NewRunEditor squadId={squadId} />;
}
