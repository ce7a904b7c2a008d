import { randomUUID } from 'node:crypto';
import { expectSignedIn } from '../table.ts';

export const rows = [
  { route: 'GET /notifications', expected: expectSignedIn(200) },
  { route: 'GET /notifications/unread-count', expected: expectSignedIn(200) },
  { route: 'GET /notifications/pending', expected: expectSignedIn(200) },
  { route: 'POST /notifications/read', expected: expectSignedIn(204), prepareRequest: () => ({ body: {} }) },
  {
    route: 'POST /notifications/acknowledge',
    expected: expectSignedIn(204),
    prepareRequest: () => ({ body: { ids: [randomUUID()] } }),
  },
  { route: 'GET /me/notification-settings', expected: expectSignedIn(200) },
  {
    route: 'PUT /me/notification-settings',
    expected: expectSignedIn(200),
    prepareRequest: () => ({ body: { disabledKinds: ['chat'] } }),
  },
  {
    route: 'POST /devices',
    expected: expectSignedIn(204),
    prepareRequest: () => ({ body: { token: randomUUID(), platform: 'android' } }),
  },
];
