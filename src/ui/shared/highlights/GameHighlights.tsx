import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import { Column } from '../components';
import { formatTime } from '../format/dates';
import { ClipDraftList } from './ClipDraftList';
import { useCaptionedColumnCount } from './Grid';
import { HighlightPreview } from './HighlightPreview';
import { TileCaption } from './TileCaption';

export function GameHighlights({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const columnCount = useCaptionedColumnCount();
  const source = { type: 'game', gameId } as const;

  function renderCaption({ taggedUsers, uploader, recordedAt }: ListedHighlight): ReactNode {
    return (
      <TileCaption
        title={taggedUsers.map(user => user.displayName).join(', ') || t('highlights.tile.untaggedTitle')}
        subtitle={`${formatTime(recordedAt)} · ${t('highlights.player.recordedBy', { name: uploader.displayName })}`}
      />
    );
  }

  return (
    <Column gap="md">
      <ClipDraftList source={source} />
      <HighlightPreview source={source} columnCount={columnCount} renderCaption={renderCaption} />
    </Column>
  );
}
