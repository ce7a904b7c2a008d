import type { DemoContext } from './context.ts';

export async function createDemoSubscriptions(_context: DemoContext): Promise<void> {}
