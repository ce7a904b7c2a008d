import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGames } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import type { Sport } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import { Column, QueryList, Screen, ScreenHeader, Skeleton, SportChips, StateView } from '@ui/shared/components';
import { GameRow } from '@ui/shared/games/GameRow';
import { mdiScoreboardOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { spacing } from '@ui/shared/theme';

export function GameLogScreen({ route, navigation }: ScreenProps<'GameLog'>): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const filter = route.params ?? {};
  const [sport, setSport] = useState<Sport>();
  const gamesQuery = useGames({ ...filter, sport, status: 'final' });
  const isOtherPlayersLog = filter.userId !== undefined && filter.userId !== userId;
  const emptyTitle = sport
    ? t('home.gameLog.emptySportTitle', { sport: getSportConfig(sport).label.toLowerCase() })
    : t('home.gameLog.emptyTitle');
  const startGame = {
    label: t('home.startGame'),
    onPress: () => navigation.navigate('StartGame', { squadId: filter.squadId }),
  };

  return (
    <Screen header={<ScreenHeader title={t('home.gameLog.title')} />}>
      <Column style={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.xs }}>
        <SportChips
          sports={SPORTS}
          selectedSport={sport ?? null}
          onSelect={setSport}
          onSelectAll={() => setSport(undefined)}
        />
      </Column>
      <QueryList
        key={sport}
        query={gamesQuery}
        getKey={game => game.id}
        renderItem={game => <GameRow game={game} />}
        skeleton={<Skeleton rowCount={9} />}
        emptyState={
          <StateView
            icon={mdiScoreboardOutline}
            title={emptyTitle}
            message={t(isOtherPlayersLog ? 'home.gameLog.emptyVisibleMessage' : 'home.gameLog.emptyMessage')}
            action={isOtherPlayersLog ? undefined : startGame}
          />
        }
      />
    </Screen>
  );
}
