import type { PropsWithChildren, ReactNode } from 'react';
import { DiscardGuard, EditorLayout, ScrollContent } from '@ui/shared/components';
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
  return (
    <EditorLayout title={title} submitLabel={submitLabel} submit={submit}>
      <ScrollContent gap="lg">
        <RunPreview control={form.control} squadName={squadName} />
        {children}
        <RunFormFields form={form} />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={form.hasChanges && !submit.isPending} />
    </EditorLayout>
  );
}
