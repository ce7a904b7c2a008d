import type { DemoContext } from './context.ts';

export async function createDemoSquads(_context: DemoContext): Promise<void> {}
