import type { DemoContext } from './context.ts';

export async function createDemoSeasons(_context: DemoContext): Promise<void> {}
