import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateRun } from '@data/runs/mutations';
import { useSession } from '@data/session/contexts';
import type { Run, RunScope } from '@domain/generated/api';
import { getChangedFields } from '@domain/runs/runFields';
import { MenuSheet, type MenuItem } from '@ui/shared/components';
import { mdiCalendarTodayOutline, mdiRepeat } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { useRunForm } from '../hooks/useRunForm';
import { toFormValues } from '../runForm';
import { RunFormLayout } from './RunFormLayout';

export function EditRunForm({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const form = useRunForm(toFormValues(run), run);
  const [isChoosingScope, setIsChoosingScope] = useState(false);

  const submit = useAction((scope?: RunScope) =>
    form.submitForm(async fields => {
      const changes = getChangedFields(run, fields);
      const needsScope = run.repeatsWeekly && fields.repeatsWeekly && Object.keys(changes).length > 0;
      if (needsScope && !scope) {
        setIsChoosingScope(true);
        return;
      }
      await updateRun(session, { runId: run.id, changes, scope: scope ?? 'single' });
      showSuccessToast(t('runs.editor.saved'));
      navigation.goBack();
    }),
  );

  function buildScopeItem(scope: RunScope, icon: string): MenuItem {
    const description = t(`runs.editor.scopes.${scope}`);
    return { icon, label: t(`runs.scopes.${scope}`), description, onPress: () => submit.run(scope) };
  }

  return (
    <RunFormLayout
      title={t('runs.editor.editTitle')}
      squadName={run.squadName}
      form={form}
      submitLabel={t('common.save')}
      submit={submit}
    >
      {isChoosingScope && (
        <MenuSheet
          title={t('runs.editor.scopeTitle')}
          items={[buildScopeItem('single', mdiCalendarTodayOutline), buildScopeItem('following', mdiRepeat)]}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </RunFormLayout>
  );
}
