import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endSeason } from '@data/seasons/mutations';
import { useSession } from '@data/session/contexts';
import type { Season, UserSummary } from '@domain/generated/api';
import { Button, ConfirmationSheet } from '@ui/shared/components';
import { mdiCrown } from '@ui/shared/generated/icons';
import { UncountedGameWarnings } from './UncountedGameWarnings';

/** Ends `season` after a confirmation. `champion` is null for a season without standings. */
export function EndSeasonButton({ season, champion }: { season: Season; champion: UserSummary | null }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmEnd(): Promise<void> {
    await endSeason(session, { id: season.id, championUserId: champion?.id ?? null });
    session.device.haptics.playHaptic('success');
  }

  return (
    <>
      {champion ? (
        <Button
          label={t('seasons.end.withChampion', { name: champion.displayName })}
          variant="pro"
          icon={mdiCrown}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button label={t('seasons.end.withoutChampion')} variant="secondary" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={t('seasons.end.confirmTitle', { name: season.name })}
          message={
            champion
              ? t('seasons.end.confirmWithChampion', { name: champion.displayName })
              : t('seasons.end.confirmWithoutChampion')
          }
          confirmLabel={t('seasons.end.confirm')}
          variant="primary"
          onConfirm={confirmEnd}
          onClose={() => setIsConfirming(false)}
        >
          <UncountedGameWarnings season={season} />
        </ConfirmationSheet>
      )}
    </>
  );
}
