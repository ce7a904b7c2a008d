import { expectSignedIn } from '../table.ts';

export const rows = [{ route: 'DELETE /me', expected: expectSignedIn(204) }];
