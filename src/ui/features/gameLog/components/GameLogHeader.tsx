import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserProfile } from '@data/people/queries';
import { useSeason } from '@data/seasons/queries';
import { useSquad } from '@data/squads/queries';
import type { GameFilter } from '@domain/games/listItems';
import { ScreenHeader } from '@ui/shared/components';

function LogHeader({ name }: { name?: string }): ReactNode {
  const { t } = useTranslation();
  return <ScreenHeader title={t('home.gameLog.title')} subtitle={name} />;
}

function SeasonLogHeader({ seasonId }: { seasonId: string }): ReactNode {
  return <LogHeader name={useSeason(seasonId).data?.name} />;
}

function SquadLogHeader({ squadId }: { squadId: string }): ReactNode {
  return <LogHeader name={useSquad(squadId).data?.name} />;
}

function PlayerLogHeader({ userId }: { userId: string }): ReactNode {
  return <LogHeader name={useUserProfile(userId).data?.displayName} />;
}

/** Names the season, the squad or the player whose games the log lists. */
export function GameLogHeader({ seasonId, squadId, userId }: GameFilter): ReactNode {
  if (seasonId) {
    return <SeasonLogHeader seasonId={seasonId} />;
  }
  if (squadId) {
    return <SquadLogHeader squadId={squadId} />;
  }
  return userId ? <PlayerLogHeader userId={userId} /> : <LogHeader />;
}
