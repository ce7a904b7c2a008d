import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveSeason } from '@data/seasons/queries';
import { EditorFallback, getVisibleData, ReadOnlyState } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { SeasonForm } from '../components/SeasonForm';

function ActiveSeasonEditor({ squadId, seasonId }: { squadId: string; seasonId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useActiveSeason(squadId);
  const season = getVisibleData(query);
  if (season?.id === seasonId) {
    return <SeasonForm squadId={squadId} season={season} />;
  }
  return (
    <EditorFallback title={t('seasons.editor.editTitle')} goneTitle={t('seasons.goneTitle')} query={query}>
      <ReadOnlyState title={t('seasons.editor.endedTitle')} message={t('seasons.editor.endedMessage')} />
    </EditorFallback>
  );
}

export function SeasonEditorScreen({ route }: ScreenProps<'SeasonEditor'>): ReactNode {
  const { squadId, seasonId } = route.params;
  return seasonId ? <ActiveSeasonEditor squadId={squadId} seasonId={seasonId} /> : <SeasonForm squadId={squadId} />;
}
