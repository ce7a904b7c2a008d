import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import type { PaywallReason } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

/** Leaves the paywall when `isPro` becomes true: after a purchase, a restore, or the approval of a pending purchase. */
export function useCloseOnActivation(isPro: boolean, reason: PaywallReason | undefined): void {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const navigation = useAppNavigation();
  const [wasProAtMount] = useState(isPro);
  const isActivated = isPro && !wasProAtMount;

  useFocusEffect(
    useCallback(() => {
      if (!isActivated) {
        return;
      }
      haptics.playHaptic('success');
      showSuccessToast(t('pro.outcomes.active'));
      if (reason === 'filmRoom') {
        navigation.replace('FilmRoom');
      } else {
        navigation.goBack();
      }
    }, [isActivated, reason, haptics, navigation, t]),
  );
}
