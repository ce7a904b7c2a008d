import type { DemoContext } from './context.ts';

export async function createDemoFriends(_context: DemoContext): Promise<void> {}
