import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { IconButton, Screen, TabHeader } from '@ui/shared/components';
import { mdiCogOutline, mdiPencilOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = (
    <>
      <IconButton
        icon={mdiPencilOutline}
        label={t('profileEditor.editTitle')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconButton icon={mdiCogOutline} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
    </>
  );
  return <Screen header={<TabHeader title={useCurrentUser().displayName} actions={actions} />} />;
}
