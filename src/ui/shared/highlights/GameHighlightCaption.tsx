import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import { formatTime } from '../format/dates';
import { TileCaption } from './TileCaption';

/** Distinguishes `highlight` from the others of its game. */
export function GameHighlightCaption({ highlight }: { highlight: ListedHighlight }): ReactNode {
  const { t } = useTranslation();
  const { taggedUsers, uploader, recordedAt } = highlight;
  return (
    <TileCaption
      title={taggedUsers.map(user => user.displayName).join(', ') || t('highlights.tile.untaggedTitle')}
      subtitle={`${formatTime(recordedAt)} · ${t('highlights.player.recordedBy', { name: uploader.displayName })}`}
    />
  );
}
