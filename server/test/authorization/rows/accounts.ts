import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { createFileForm, createSolidImage, uploadImage } from '../../support/images.ts';
import { expectPublic, expectSignedIn } from '../table.ts';

export const rows = [
  { route: 'GET /health', expected: expectPublic(200) },
  {
    route: 'POST /auth/start',
    expected: expectPublic(204),
    prepareRequest: ({ admin }) => ({ body: { email: admin.email } }),
  },
  {
    route: 'POST /auth/verify',
    expected: expectPublic(200),
    async prepareRequest({ server, admin }) {
      await admin.post('/auth/start', { email: admin.email });
      const { database } = server.dependencies;
      return { body: await database.queryRow(sql`SELECT email, code FROM sign_in_codes WHERE email = ${admin.email}`) };
    },
  },
  { route: 'POST /auth/sign-out', expected: expectSignedIn(204) },
  { route: 'GET /me', expected: expectSignedIn(200) },
  { route: 'PATCH /me', expected: expectSignedIn(200), prepareRequest: () => ({ body: { displayName: 'Ana Bell' } }) },
  { route: 'GET /me/league-interest', expected: expectSignedIn(200) },
  {
    route: 'PUT /me/league-interest',
    expected: expectSignedIn(200),
    prepareRequest: () => ({ body: { isInterested: true } }),
  },
  {
    route: 'POST /images/{id}',
    expected: expectSignedIn(201),
    prepareRequest: async () => ({
      url: `/images/${randomUUID()}?kind=avatar`,
      body: createFileForm(await createSolidImage().toBuffer()),
    }),
  },
  {
    route: 'GET /media/{tableName}/{id}/{fileName}',
    expected: expectPublic(200),
    prepareRequest: async ({ admin }) => ({ url: (await uploadImage(admin)).body.url }),
  },
];
