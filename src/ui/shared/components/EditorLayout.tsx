import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../hooks/useAction';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface EditorLayoutProps {
  title: string;
  submitLabel: string;
  submit: Action;
}

/** The screen of a form that needs a connection to save. */
export function EditorLayout({
  title,
  submitLabel,
  submit,
  children,
}: PropsWithChildren<EditorLayoutProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={title} backButton="close" />}
      footer={<Button label={submitLabel} onPress={submit.run} isPending={submit.isPending} />}
      offlineMessage={t('common.states.offlineForm')}
    >
      {children}
    </Screen>
  );
}
