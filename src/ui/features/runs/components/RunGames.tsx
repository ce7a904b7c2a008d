import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedGame } from '@data/games/queries';
import type { Run } from '@domain/generated/api';
import { CardList, QueryContent, SectionHeader, Skeleton, type QueryState } from '@ui/shared/components';
import { RunGameRow } from '@ui/shared/games/GameRow';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

const MAX_GAME_COUNT = 3;

/** The latest games of the run. The recap lists all of them. */
export function RunGames({ run, query }: { run: Run; query: QueryState<ListedGame[]> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const gameCount = query.data?.length ?? run.gameCount;
  if (gameCount === 0) {
    return null;
  }
  const recapAction = {
    label: t('runs.detail.seeRecap'),
    onPress: () => navigation.push('RunRecap', { runId: run.id }),
  };
  return (
    <>
      <SectionHeader
        title={t('common.gameCount', { count: Math.max(gameCount, run.gameCount) })}
        action={query.data?.some(game => game.status === 'final') ? recapAction : undefined}
      />
      <QueryContent query={query} isCompact skeleton={<Skeleton rowCount={Math.min(gameCount, MAX_GAME_COUNT)} />}>
        {games => (
          <CardList>
            {games.slice(0, MAX_GAME_COUNT).map((game, index) => (
              <RunGameRow key={game.id} game={game} gameNumber={games.length - index} />
            ))}
          </CardList>
        )}
      </QueryContent>
    </>
  );
}
