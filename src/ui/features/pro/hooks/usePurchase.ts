import { useState } from 'react';
import { purchasePro, restorePro, sendCurrentProof, type PurchaseOutcome } from '@data/billing/mutations';
import { useSession } from '@data/session/contexts';
import { useAction, type Action } from '@ui/shared/hooks/useAction';

interface Purchase {
  /** The result of the last attempt. */
  outcome: PurchaseOutcome | null;
  subscribe: Action;
  /** Sends the proof of an unverified purchase again. */
  verify: Action;
  restore: Action;
}

export function usePurchase(): Purchase {
  const session = useSession();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const subscribe = useAction(async () => {
    setOutcome(null);
    setOutcome(await purchasePro(session));
  });
  const verify = useAction(async () => setOutcome(await sendCurrentProof(session)));
  const restore = useAction(async () => setOutcome(await restorePro(session)));

  return { outcome, subscribe, verify, restore };
}
