import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mdiLockOutline } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { QueryContent, type QueryState } from './QueryContent';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

interface EditorFallbackProps {
  title: string;
  goneTitle: string;
  query: QueryState<unknown>;
}

/** Shows the state of `query` until it has data, and then `children`, which say why there is no form. */
export function EditorFallback({
  title,
  goneTitle,
  query,
  children,
}: PropsWithChildren<EditorFallbackProps>): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} backButton="close" />} offlineMessage={null}>
      <ScrollContent>
        <QueryContent query={query} goneTitle={goneTitle} skeleton={<Skeleton cardHeights={[96, 64, 64, 64, 64]} />}>
          {() => children}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

export function ReadOnlyState({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon={mdiLockOutline}
      iconColor="textSecondary"
      title={title}
      message={message}
      action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
