import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { HighlightSource } from '@domain/highlights';
import { StateView } from '../components';
import { mdiMovieOpenOutline } from '../generated/icons';

export function EmptyHighlights({ source, isCompact }: { source: HighlightSource; isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const listName = source.type === 'game' ? 'game' : 'reel';
  const isOtherReel = source.type === 'reel' && source.userId !== userId;
  return (
    <StateView
      icon={mdiMovieOpenOutline}
      title={t(`highlights.${listName}.emptyTitle`)}
      message={t(isOtherReel ? 'highlights.reel.otherEmptyMessage' : `highlights.${listName}.emptyMessage`)}
      isCompact={isCompact}
    />
  );
}
