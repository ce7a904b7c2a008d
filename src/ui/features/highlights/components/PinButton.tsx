import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@data/api/errors';
import { setHighlightPinned } from '@data/highlights/mutations';
import { useSession } from '@data/session/contexts';
import { IconButton } from '@ui/shared/components';
import { mdiPin, mdiPinOutline } from '@ui/shared/generated/icons';
import { usePlan } from '@ui/shared/highlights/usePlan';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function PinButton({ highlightId, isPinned }: { highlightId: string; isPinned: boolean }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { isPro } = usePlan();

  const changePin = useAction(async (shouldPin: boolean) => {
    session.device.haptics.playHaptic('selection');
    try {
      await setHighlightPinned(session, { highlightId, isPinned: shouldPin });
    } catch (error) {
      if (isPro || !hasErrorCode(error, 'pin_limit_reached')) {
        throw error;
      }
      navigation.navigate('Paywall', { reason: 'pinLimit' });
    }
  });

  return (
    <IconButton
      icon={isPinned ? mdiPin : mdiPinOutline}
      iconSize={26}
      color={isPinned ? 'primary' : 'text'}
      label={t(isPinned ? 'highlights.player.unpin' : 'highlights.player.pin')}
      onPress={() => changePin.run(!isPinned)}
    />
  );
}
