import type { DemoContext } from './context.ts';

export async function createDemoGames(_context: DemoContext): Promise<void> {}
