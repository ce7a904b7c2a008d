import type { ReactNode } from 'react';
import { Column } from '../components';
import { ClipDraftList } from './ClipDraftList';
import { HighlightPreview } from './HighlightPreview';

export function GameHighlights({ gameId }: { gameId: string }): ReactNode {
  const source = { type: 'game', gameId } as const;
  return (
    <Column gap="md">
      <ClipDraftList source={source} />
      <HighlightPreview source={source} />
    </Column>
  );
}
