import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { useCurrentUser } from '@data/currentUser/queries';
import { requestNotificationPermissionOnce } from '@data/notifications/permission';
import { createRun } from '@data/runs/mutations';
import { useLastRun, useRuns } from '@data/runs/queries';
import { useSession } from '@data/session/contexts';
import type { Squad } from '@domain/generated/api';
import { suggestStartTime } from '@domain/runs/runFields';
import { skipScheduledWeeks } from '@domain/runs/scheduledWeeks';
import { Chip } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { useRunForm } from '../hooks/useRunForm';
import { buildNewRunValues } from '../runForm';
import { ChipField } from './ChipField';
import { RunFormLayout } from './RunFormLayout';

export function NewRunForm({ squads, initialSquad }: { squads: Squad[]; initialSquad: Squad }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const [openedAt] = useState(() => new Date());
  // A stored run cannot change its squad, so another squad takes another id.
  const [{ squad, runId }, setTarget] = useState(() => ({ squad: initialSquad, runId: createId() }));
  const lastRun = useLastRun(squad.id);
  // After a lost response the list holds this form's own run, which must not move the suggested start.
  const otherRuns = useRuns({ filter: 'upcoming', squadId: squad.id }).data?.filter(run => run.id !== runId) ?? [];
  const suggestedStart =
    skipScheduledWeeks(suggestStartTime(lastRun, openedAt), otherRuns) ?? suggestStartTime(undefined, openedAt);
  const form = useRunForm(buildNewRunValues(lastRun, squad.sport ?? user.sports[0] ?? 'basketball', suggestedStart));

  const submit = useAction(() =>
    form.submitForm(async fields => {
      await createRun(session, { ...fields, id: runId, squadId: squad.id });
      showSuccessToast(t('runs.editor.created'));
      navigation.replace('RunDetail', { runId });
      requestNotificationPermissionOnce(session).catch(session.reportError);
    }),
  );

  function selectSquad(newSquad: Squad): void {
    if (newSquad.id !== squad.id) {
      setTarget({ squad: newSquad, runId: createId() });
    }
  }

  return (
    <RunFormLayout
      title={t('runs.newRun')}
      squadName={squad.name}
      form={form}
      submitLabel={t('runs.editor.create')}
      submit={submit}
    >
      {squads.length > 1 && (
        <ChipField
          label={t('runs.editor.squad.label')}
          hint={t(lastRun ? 'runs.editor.squad.prefilledHint' : 'runs.editor.squad.hint')}
        >
          {squads.map(option => (
            <Chip
              key={option.id}
              label={option.name}
              isSelected={option.id === squad.id}
              onPress={() => selectSquad(option)}
            />
          ))}
        </ChipField>
      )}
    </RunFormLayout>
  );
}
