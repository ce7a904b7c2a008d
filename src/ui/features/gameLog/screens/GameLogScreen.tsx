import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGames } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { useCareer } from '@data/stats/queries';
import type { Sport } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import { Column, Screen, SportChips, StateView } from '@ui/shared/components';
import { RecordCard } from '@ui/shared/games/RecordCard';
import { mdiScoreboardOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { spacing } from '@ui/shared/theme';
import { GameDayList } from '../components/GameDayList';
import { GameLogHeader } from '../components/GameLogHeader';

export function GameLogScreen({ route, navigation }: ScreenProps<'GameLog'>): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const filter = route.params ?? {};
  const [sport, setSport] = useState<Sport>();
  const gamesQuery = useGames({ ...filter, sport, status: 'final' });
  const isOtherPlayersLog = filter.userId !== undefined && filter.userId !== userId;
  const isSquadLog = (filter.squadId ?? filter.seasonId) !== undefined;
  const career = useCareer(userId).data;
  const ownRecord = sport ? career?.splits.find(split => split.sport === sport) : career?.overall;
  const isRecordShown = !isOtherPlayersLog && !isSquadLog && ownRecord !== undefined && ownRecord.gameCount > 0;
  const emptyTitle = sport
    ? t('home.gameLog.emptySportTitle', { sport: getSportConfig(sport).label.toLowerCase() })
    : t('home.gameLog.emptyTitle');
  const startGame = {
    label: t('home.startGame'),
    onPress: () => navigation.navigate('StartGame', { squadId: filter.squadId }),
  };

  return (
    <Screen header={<GameLogHeader {...filter} />}>
      <Column style={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.xs }}>
        <SportChips
          sports={SPORTS}
          selectedSport={sport ?? null}
          onSelect={setSport}
          onSelectAll={() => setSport(undefined)}
        />
      </Column>
      <GameDayList
        key={sport}
        query={gamesQuery}
        isNumbered={isSquadLog}
        header={isRecordShown && <RecordCard record={ownRecord} />}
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
