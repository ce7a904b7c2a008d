import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@data/api/errors';
import { setHighlightPinned } from '@data/highlights/mutations';
import { useSession } from '@data/session/contexts';
import { IconButton } from '@ui/shared/components';
import { mdiPin, mdiPinOutline } from '@ui/shared/generated/icons';
import { usePlan } from '@ui/shared/highlights/usePlan';
import { useOptimisticToggle } from '@ui/shared/hooks/useOptimisticToggle';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function PinButton({ highlightId, isPinned }: { highlightId: string; isPinned: boolean }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { isPro } = usePlan();

  const pin = useOptimisticToggle(isPinned, async shouldPin => {
    try {
      await setHighlightPinned(session, { highlightId, isPinned: shouldPin });
    } catch (error) {
      if (isPro || !hasErrorCode(error, 'pin_limit_reached')) {
        throw error;
      }
      navigation.navigate('Paywall', { reason: 'pinLimit' });
    }
  });

  function togglePin(): void {
    session.device.haptics.playHaptic('selection');
    pin.setValue(!pin.value);
  }

  return (
    <IconButton
      icon={pin.value ? mdiPin : mdiPinOutline}
      isFilled
      color={pin.value ? 'primary' : 'text'}
      label={t(pin.value ? 'highlights.player.unpin' : 'highlights.player.pin')}
      onPress={togglePin}
    />
  );
}
