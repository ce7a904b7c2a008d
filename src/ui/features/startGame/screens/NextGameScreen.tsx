import { useState, type ReactNode } from 'react';
import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGame } from '@data/games/queries';
import type { Game, Team } from '@domain/generated/api';
import { getVisibleData, QueryContent, Screen, ScreenHeader, ScrollContent, Skeleton } from '@ui/shared/components';
import { mdiPlay } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatTeamSizes } from '@ui/shared/roster/draftText';
import { DraftEditor } from '../components/DraftEditor';
import { DraftGuard } from '../components/DraftGuard';
import { StayingTeamPicker } from '../components/StayingTeamPicker';
import { useNextGame } from '../hooks/useNextGame';

/** Replaces this screen and the summary under it, so that the stack does not grow with each game. */
function replaceWithGame(state: NavigationState, gameId: string): NavigationAction {
  const routes = [...state.routes.slice(0, -2), { key: gameId, name: 'Game', params: { gameId } }];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

function NextGameDraft({ game, stayingTeam }: { game: Game; stayingTeam: Team }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createdGameId, setCreatedGameId] = useState<string | null>(null);
  const nextGame = useNextGame(game, stayingTeam, setCreatedGameId);
  return (
    <>
      <DraftEditor
        header={<ScreenHeader title={t('startGame.nextGame.title')} subtitle={formatTeamSizes(nextGame.draft)} />}
        sport={game.sport}
        draft={nextGame.draft}
        stayingTeam={stayingTeam}
        onAdd={nextGame.addParticipants}
        onRemove={nextGame.removeParticipant}
        onChange={nextGame.adjustDraft}
        submitButton={{ label: t('startGame.nextGame.start'), icon: mdiPlay, onPress: nextGame.startGame }}
      />
      <DraftGuard
        origin={{ previousGameId: game.id }}
        sport={game.sport}
        draft={nextGame.draft}
        isChanged={nextGame.isAdjusted}
        createdGameId={createdGameId}
        onOpenGame={gameId => navigation.dispatch(state => replaceWithGame(state, gameId))}
      />
    </>
  );
}

export function NextGameScreen({ route }: ScreenProps<'NextGame'>): ReactNode {
  const { t } = useTranslation();
  const query = useGame(route.params.gameId);
  const game = getVisibleData(query);
  const [selectedTeam, setSelectedTeam] = useState<Team>();
  const stayingTeam = game?.winner === 'tie' ? selectedTeam : game?.winner;

  if (game && stayingTeam) {
    return <NextGameDraft game={game} stayingTeam={stayingTeam} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('startGame.nextGame.title')} />} offlineMessage={null}>
      <ScrollContent gap="lg">
        <QueryContent
          query={query}
          skeleton={<Skeleton cardHeights={[240, 120]} />}
          goneTitle={t('startGame.nextGame.gone')}
        >
          {tiedGame => <StayingTeamPicker game={tiedGame} onSelect={setSelectedTeam} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
