import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalGames } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { findPlayerByUserId } from '@domain/games/players';
import { Banner } from '@ui/shared/components';
import { mdiCloudAlertOutline } from '@ui/shared/generated/icons';

/** The server computes the career, which therefore omits the final games that are only on this phone. */
export function UnsyncedGamesNotice(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const gameCount = useLocalGames().filter(game => game.status === 'final' && findPlayerByUserId(game, userId)).length;
  return (
    gameCount > 0 && <Banner icon={mdiCloudAlertOutline} message={t('profile.unsyncedGames', { count: gameCount })} />
  );
}
