import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClipDrafts } from '@data/highlights/queries';
import type { HighlightSource } from '@domain/highlights';
import { CardList, IconTile, ListRow } from '../components';
import { formatRelativeDay } from '../format/dates';
import { mdiMovieOpenOutline } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { formatGameName } from './gameLabels';

/** Links to the review of each draft that belongs in `source`, or of every draft. Draws nothing when there is none. */
export function ClipDraftList({ source }: { source?: HighlightSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = useClipDrafts(source);

  return (
    drafts.length > 0 && (
      <CardList>
        {drafts.map(({ id, game, recordedAt }) => (
          <ListRow
            key={id}
            title={t('highlights.review.restoredTitle')}
            subtitle={`${formatGameName(game)} · ${formatRelativeDay(recordedAt)}`}
            leading={<IconTile icon={mdiMovieOpenOutline} color="warning" />}
            hasChevron
            onPress={() => navigation.navigate('HighlightCapture', { gameId: game.id })}
          />
        ))}
      </CardList>
    )
  );
}
