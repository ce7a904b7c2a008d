import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '@data/session/contexts';
import type { CurrentUser } from '@domain/generated/api';
import { Button, Column, Screen, ScrollContent, TabHeader, Text, TextButton, Wordmark } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen({ user }: { user: CurrentUser }): ReactNode {
  const { t } = useTranslation();
  const signOut = useAction(useAuth().signOut);
  const form = useProfileForm(user);
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Screen
      header={
        <TabHeader
          title={<Wordmark />}
          actions={<TextButton label={t('settings.signOut.action')} color="textSecondary" onPress={signOut.run} />}
        />
      }
      footer={
        <Button label={t('profileEditor.finishSetup')} onPress={form.submit.run} isPending={form.submit.isPending} />
      }
      offlineMessage={t('common.states.offlineForm')}
    >
      <ScrollContent gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="screenTitle">
            {t('profileEditor.setupTitle')}
          </Text>
          {!isNarrowLayout && <Text color="textSecondary">{t('profileEditor.setupMessage')}</Text>}
        </Column>
        <ProfileFields form={form} avatarUrl={user.avatarUrl} />
      </ScrollContent>
    </Screen>
  );
}
