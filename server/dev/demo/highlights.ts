import type { DemoContext } from './context.ts';

export async function createDemoHighlights(_context: DemoContext): Promise<void> {}
