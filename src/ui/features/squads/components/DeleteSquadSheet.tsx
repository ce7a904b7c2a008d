import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { deleteSquad } from '@data/squads/mutations';
import type { Squad } from '@domain/generated/api';
import { ConfirmationSheet } from '@ui/shared/components';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

interface DeleteSquadSheetProps {
  squad: Squad;
  title: string;
  message: string;
  onClose: () => void;
}

export function DeleteSquadSheet({ squad, ...sheetProps }: DeleteSquadSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();

  async function confirmDeletion(): Promise<void> {
    await deleteSquad(session, squad);
    navigation.popTo('Tabs', { screen: 'Squads' });
    showSuccessToast(t('squads.delete.done', { name: squad.name }));
  }

  return <ConfirmationSheet confirmLabel={t('squads.delete.action')} onConfirm={confirmDeletion} {...sheetProps} />;
}
