import type { ReactNode } from 'react';

export function GameHighlights(_props: { gameId: string }): ReactNode {
  return null;
}
