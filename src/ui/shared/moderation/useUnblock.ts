import { useTranslation } from 'react-i18next';
import { unblockUser } from '@data/people/mutations';
import { useSession } from '@data/session/contexts';
import type { UserSummary } from '@domain/generated/api';
import { useAction, type Action } from '../hooks/useAction';
import { showSuccessToast } from '../toast/toastStore';

export function useUnblock(user: UserSummary): Action {
  const { t } = useTranslation();
  const session = useSession();
  return useAction(async () => {
    await unblockUser(session, user.id);
    showSuccessToast(t('moderation.unblock.done', { name: user.displayName }));
  });
}
