import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent, StateView } from '@ui/shared/components';
import { mdiWhistleOutline } from '@ui/shared/generated/icons';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen offlineMessage={null}>
      <ScrollContent>
        <StateView
          icon={mdiWhistleOutline}
          iconColor="danger"
          title={t('common.states.crashTitle')}
          message={t('common.states.crashMessage')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </Screen>
  );
}
