import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRun } from '@data/runs/queries';
import { useSquads } from '@data/squads/queries';
import { canEditRun } from '@domain/runs/timing';
import {
  getVisibleData,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
  type QueryState,
} from '@ui/shared/components';
import { mdiLockOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { EditRunForm } from '../components/EditRunForm';
import { NewRunForm } from '../components/NewRunForm';
import { NoSquadState } from '../components/NoSquadState';

/** Shows the state of `query` until it has data, and then `children`, which say why there is no form. */
function EditorFallback({
  title,
  query,
  children,
}: PropsWithChildren<{ title: string; query: QueryState<unknown> }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={title} backButton="close" />} offlineMessage={null}>
      <ScrollContent>
        <QueryContent
          query={query}
          goneTitle={t('runs.goneTitle')}
          skeleton={<Skeleton cardHeights={[96, 64, 64, 64, 64]} />}
        >
          {() => children}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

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
    <EditorFallback title={t('runs.newRun')} query={squadsQuery}>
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
    <EditorFallback title={t('runs.editor.editTitle')} query={runQuery}>
      <StateView
        icon={mdiLockOutline}
        iconColor="textSecondary"
        title={t('runs.editor.lockedTitle')}
        message={t('runs.editor.lockedMessage')}
      />
    </EditorFallback>
  );
}

export function RunEditorScreen({ route }: ScreenProps<'RunEditor'>): ReactNode {
  const { runId, squadId } = route.params ?? {};
  return runId ? <SavedRunEditor runId={runId} /> : <NewRunEditor squadId={squadId} />;
}
