import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endSeason } from '@data/seasons/mutations';
import { useSession } from '@data/session/contexts';
import type { Season, UserSummary } from '@domain/generated/api';
import { Banner, Button, ConfirmationSheet } from '@ui/shared/components';
import { mdiCalendarClock, mdiCrown } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { UncountedGameWarnings } from './UncountedGameWarnings';

/** Ends `season` after a confirmation. `champion` is null for a season without standings. */
export function EndSeasonButton({ season, champion }: { season: Season; champion: UserSummary | null }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isNarrow = useIsNarrowLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingDayCount = season.progress?.remainingDayCount ?? 0;

  async function confirmEnd(): Promise<void> {
    await endSeason(session, { id: season.id, championUserId: champion?.id ?? null });
    session.device.haptics.playHaptic('success');
  }

  return (
    <>
      {champion ? (
        <Button
          label={t(isNarrow ? 'seasons.end.withChampionShort' : 'seasons.end.withChampion', {
            name: champion.displayName,
          })}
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
          {remainingDayCount > 0 && (
            <Banner icon={mdiCalendarClock} message={t('seasons.end.early', { count: remainingDayCount })} />
          )}
          <UncountedGameWarnings season={season} />
        </ConfirmationSheet>
      )}
    </>
  );
}
