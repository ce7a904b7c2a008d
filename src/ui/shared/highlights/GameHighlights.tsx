import type { ReactNode } from 'react';
import { HighlightPreview } from './HighlightPreview';

export function GameHighlights({ gameId }: { gameId: string }): ReactNode {
  return <HighlightPreview source={{ type: 'game', gameId }} />;
}
