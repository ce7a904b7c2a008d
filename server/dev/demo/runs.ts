import type { DemoContext } from './context.ts';

export async function createDemoRuns(_context: DemoContext): Promise<void> {}
