import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import type { Squad } from '@domain/generated/api';
import { formatInviteCode } from '@domain/squads/inviteCodes';
import type { ButtonProps } from '@ui/shared/components';
import { mdiExportVariant } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';

export function useShareInviteButton({ name, inviteUrl, inviteCode }: Squad): ButtonProps {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const share = useAction(() =>
    sharing.shareText(t('squads.invite.message', { name, url: inviteUrl, code: formatInviteCode(inviteCode) })),
  );
  return { icon: mdiExportVariant, label: t('squads.invite.share'), onPress: share.run };
}
