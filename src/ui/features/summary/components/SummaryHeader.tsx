import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game } from '@domain/generated/api';
import { IconButton, ScreenHeader } from '@ui/shared/components';
import { mdiExportVariant, mdiPencilOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { ShareGameSheet } from './ShareGameSheet';

export function SummaryHeader({ game, canEdit }: { game: Game; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const actions = (
    <>
      {canEdit && (
        <IconButton
          icon={mdiPencilOutline}
          label={t('summary.edit')}
          onPress={() => navigation.navigate('GameEditor', { gameId: game.id })}
        />
      )}
      <IconButton icon={mdiExportVariant} label={t('summary.share')} onPress={() => setIsSharing(true)} />
      {isSharing && <ShareGameSheet game={game} onClose={() => setIsSharing(false)} />}
    </>
  );
  return <ScreenHeader title={t('summary.title')} actions={actions} />;
}
