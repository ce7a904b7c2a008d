import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { Button, DiscardGuard, Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { BannerColorField } from '../components/BannerColorField';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useProfileForm(user, () => {
    showSuccessToast(t('profileEditor.saved'));
    navigation.goBack();
  });
  const { control, isDirty, submit } = form;
  return (
    <Screen
      header={<ScreenHeader title={t('profileEditor.editTitle')} />}
      footer={<Button label={t('common.save')} onPress={submit.run} isPending={submit.isPending} />}
      offlineMessage={t('common.states.offlineForm')}
    >
      <ScrollContent gap="lg">
        <ProfileFields form={form} avatarUrl={user.avatarUrl}>
          <BannerColorField control={control} isPro={user.isPro} />
        </ProfileFields>
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={isDirty && !submit.isPending} />
    </Screen>
  );
}
