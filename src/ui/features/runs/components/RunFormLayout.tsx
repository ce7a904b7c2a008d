import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';
import type { Action } from '@ui/shared/hooks/useAction';
import type { RunFormState } from '../hooks/useRunForm';
import { RunFormFields } from './RunFormFields';

interface RunFormLayoutProps {
  title: string;
  form: RunFormState;
  submitLabel: string;
  submit: Action;
}

/** The editor's screen. `children` come before the common fields. */
export function RunFormLayout({
  title,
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
        {children}
        <RunFormFields form={form} />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={form.hasChanges && !submit.isPending} />
    </Screen>
  );
}
