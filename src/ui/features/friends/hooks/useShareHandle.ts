import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { useDevice } from '@data/session/contexts';
import { useAction, type Action } from '@ui/shared/hooks/useAction';

export function useShareHandle(): Action {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { handle } = useCurrentUser();
  return useAction(() => sharing.shareText(t('friends.list.shareText', { handle })));
}
