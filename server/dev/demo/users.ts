import type { App } from '../../src/app.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createAccount, type HttpMethod } from '../accounts.ts';

export const TEST_LOGINS = [
  { email: 'maya@example.com', description: 'Pro, with games, friends and squads' },
  { email: 'sam@example.com', description: 'free, in the same squads' },
  { email: 'rookie@example.com', description: 'no data' },
] as const;

const DISPLAY_NAME_BY_HANDLE = {
  maya: 'Maya Chen',
  sam: 'Sam Okafor',
  devp: 'Dev Patel',
  joreyes: 'Jo Reyes',
  tess: 'Tess Novak',
  omar: 'Omar Diaz',
  kaib: 'Kai Brooks',
  benito: 'Ben Ito',
  lena: 'Lena Fox',
  priya: 'Priya Raman',
  marcus: 'Marcus Webb',
  ines: 'Inês Costa',
  rookie: 'Riley Park',
};

export type DemoHandle = keyof typeof DISPLAY_NAME_BY_HANDLE;

export interface DemoUser {
  id: string;
  /** Returns the JSON body. Throws unless the status is 2xx. */
  sendRequest<Body = unknown>(method: HttpMethod, url: string, body?: object): Promise<Body>;
}

async function createDemoUser(app: App, dependencies: Dependencies, handle: string): Promise<DemoUser> {
  const account = await createAccount(app, dependencies, `${handle}@example.com`);
  return {
    id: account.id,
    async sendRequest<Body>(method: HttpMethod, url: string, body?: object) {
      const response = await account.injectRequest(method, url, body);
      if (response.statusCode >= 300) {
        throw new Error(`${method} ${url} as ${handle} returned ${response.statusCode}: ${response.body}`);
      }
      return JSON.parse(response.body || 'null') as Body;
    },
  };
}

export async function createDemoUsers(app: App, dependencies: Dependencies): Promise<Record<DemoHandle, DemoUser>> {
  const entries: [string, DemoUser][] = [];
  for (const [handle, displayName] of Object.entries(DISPLAY_NAME_BY_HANDLE)) {
    const user = await createDemoUser(app, dependencies, handle);
    await user.sendRequest('PATCH', '/me', { handle, displayName, sports: ['basketball', 'soccer'] });
    entries.push([handle, user]);
  }
  return Object.fromEntries(entries) as Record<DemoHandle, DemoUser>;
}
