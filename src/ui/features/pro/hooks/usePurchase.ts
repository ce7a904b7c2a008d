import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasePro, restorePro, sendCurrentProof, type PurchaseOutcome } from '@data/billing/mutations';
import { useSession } from '@data/session/contexts';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

export type InactiveOutcome = Exclude<PurchaseOutcome, 'active'>;

export interface Purchase {
  /** The result of the last attempt that did not activate Pro. */
  outcome: InactiveOutcome | null;
  subscribe: Action;
  /** Sends the proof of an unverified purchase again. */
  verify: Action;
  restore: Action;
}

export function usePurchase(onActivated: () => void): Purchase {
  const { t } = useTranslation();
  const session = useSession();
  const [outcome, setOutcome] = useState<InactiveOutcome | null>(null);

  function handleOutcome(newOutcome: PurchaseOutcome): void {
    if (newOutcome === 'active') {
      session.device.haptics.playHaptic('success');
      showSuccessToast(t('pro.outcomes.active'));
      onActivated();
    } else {
      setOutcome(newOutcome);
    }
  }

  const subscribe = useAction(async () => {
    setOutcome(null);
    handleOutcome(await purchasePro(session));
  });
  const verify = useAction(async () => handleOutcome(await sendCurrentProof(session)));
  const restore = useAction(async () => handleOutcome(await restorePro(session)));

  return { outcome, subscribe, verify, restore };
}
