import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalGames } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import type { Season } from '@domain/generated/api';
import { canCountTowardSeason } from '@domain/seasons';
import { Banner } from '@ui/shared/components';
import { mdiAlertOutline, mdiCloudAlertOutline } from '@ui/shared/generated/icons';

/** Warns of the games that ending `season` now would leave out. */
export function UncountedGameWarnings({ season }: { season: Season }): ReactNode {
  const { t } = useTranslation();
  const { isGameOnServer } = useSession().games;
  // `liveGameCount` already includes this phone's live games that the server has.
  const unsentGames = useLocalGames().filter(
    game => canCountTowardSeason(game, season) && (game.status === 'final' || !isGameOnServer(game.id)),
  );
  return (
    <>
      {season.liveGameCount > 0 && (
        <Banner icon={mdiAlertOutline} message={t('seasons.end.liveGames', { count: season.liveGameCount })} />
      )}
      {unsentGames.length > 0 && (
        <Banner icon={mdiCloudAlertOutline} message={t('seasons.end.unsentGames', { count: unsentGames.length })} />
      )}
    </>
  );
}
