import { buildPurchase } from '../../support/purchases.ts';
import { expectSignedIn } from '../table.ts';

export const rows = [
  {
    route: 'POST /purchases',
    expected: expectSignedIn(200),
    prepareRequest: ({ caller }) => ({ body: buildPurchase(caller) }),
  },
];
