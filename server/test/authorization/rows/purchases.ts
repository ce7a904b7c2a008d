import { buildPurchase } from '../../support/purchases.ts';
import { expectPublic, expectSignedIn } from '../table.ts';

export const rows = [
  {
    route: 'POST /purchases',
    expected: expectSignedIn(200),
    prepareRequest: ({ caller }) => ({ body: buildPurchase(caller) }),
  },
  {
    route: 'POST /purchases/app-store-notifications',
    expected: expectPublic(204),
    prepareRequest: ({ admin }) => ({ body: { signedPayload: buildPurchase(admin).proof } }),
  },
];
