import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';
import type { Action } from '@ui/shared/hooks/useAction';
import type { RunFormState } from '../hooks/useRunForm';
import { RunFormFields } from './RunFormFields';
import { RunPreview } from './RunPreview';

interface RunFormLayoutProps {
  title: string;
  squadName: string;
  form: RunFormState;
  submitLabel: string;
  submit: Action;
}

/** The editor's screen. `children` come before the common fields. */
export function RunFormLayout({
  title,
  squadName,
  form,
  submitLabel,
  submit,
  children,
}: PropsWithChildren<RunFormLayoutProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={title} backButton="close" />}
      footer={<Button label={submitLabel} onPress={submit.run} isPending={submit.isPending} />}
      offlineMessage={t('common.states.offlineForm')}
    >
      <ScrollContent gap="lg">
        <RunPreview control={form.control} squadName={squadName} />
        {children}
        <RunFormFields form={form} />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={form.hasChanges && !submit.isPending} />
    </Screen>
  );
}
