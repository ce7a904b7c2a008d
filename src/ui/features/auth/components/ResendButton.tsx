import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '@data/session/contexts';
import { TextButton } from '@ui/shared/components';
import { formatDuration } from '@ui/shared/format/dates';
import { useAction } from '@ui/shared/hooks/useAction';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { useCountdown } from '../hooks/useCountdown';

/** Gives the mail time to arrive, so that repeated taps do not use up the hourly limit of codes. */
const RESEND_DELAY_SEC = 30;

export function ResendButton({ email, onResent }: { email: string; onResent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { requestCode } = useAuth();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);
  const resendCode = useAction(async () => {
    await requestCode(email);
    restartCountdown();
    showSuccessToast(t('auth.code.resent'));
    onResent();
  });

  const isWaiting = remainingSec > 0;
  return (
    <TextButton
      label={isWaiting ? t('auth.code.resendIn', { time: formatDuration(remainingSec) }) : t('auth.code.resend')}
      onPress={resendCode.run}
      isDisabled={isWaiting || resendCode.isPending}
    />
  );
}
