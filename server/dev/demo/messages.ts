import type { DemoContext } from './context.ts';

export async function createDemoMessages(_context: DemoContext): Promise<void> {}
