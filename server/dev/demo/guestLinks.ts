import type { DemoContext } from './context.ts';

export async function createDemoGuestLinks(_context: DemoContext): Promise<void> {}
