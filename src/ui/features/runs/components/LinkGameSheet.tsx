import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { linkGame } from '@data/runs/mutations';
import { useSession } from '@data/session/contexts';
import type { GameListItem, RunSummary } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import {
  Button,
  CardList,
  ListRow,
  QueryContent,
  Sheet,
  Skeleton,
  SportTile,
  StateView,
  Text,
  TextButton,
} from '@ui/shared/components';
import { mdiScoreboardOutline } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { useLinkableGames } from '../hooks/useLinkableGames';
import { formatDateTime } from '../runText';

interface LinkGameSheetProps {
  run: RunSummary;
  onClose: () => void;
}

function LinkableGameRow({ game, run, onClose }: LinkGameSheetProps & { game: GameListItem }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const link = useAction(async () => {
    await linkGame(session, run.id, game.id);
    showSuccessToast(t('runs.linkGame.saved'));
    onClose();
  });
  const title = `${getSportConfig(game.sport).label} ${game.scoreA}–${game.scoreB}`;
  return (
    <ListRow
      title={title}
      subtitle={formatDateTime(game.startedAt)}
      leading={<SportTile sport={game.sport} />}
      actions={
        <Button
          label={t('runs.linkGame.action')}
          accessibilityLabel={t('runs.linkGame.actionLabel', { title })}
          variant="secondary"
          isCompact
          isPending={link.isPending}
          onPress={link.run}
        />
      }
    />
  );
}

export function LinkGameSheet({ run, onClose }: LinkGameSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, hasMore, showMore } = useLinkableGames(run, useSession().userId);

  function logGame(): void {
    navigation.navigate('StartGame', { squadId: run.squadId, runId: run.id });
  }

  return (
    <Sheet title={t('runs.overdue.linkGame')} onClose={onClose}>
      <QueryContent query={query} isCompact skeleton={<Skeleton rowCount={3} />}>
        {games =>
          games.length > 0 ? (
            <>
              <Text color="textSecondary">{t('runs.linkGame.message', { squadName: run.squadName })}</Text>
              <CardList>
                {games.map(game => (
                  <LinkableGameRow key={game.id} game={game} run={run} onClose={onClose} />
                ))}
              </CardList>
            </>
          ) : (
            <StateView
              isCompact
              icon={mdiScoreboardOutline}
              title={t('runs.linkGame.emptyTitle')}
              message={t('runs.linkGame.emptyMessage')}
              action={{ label: t('runs.linkGame.logGame'), onPress: logGame }}
            />
          )
        }
      </QueryContent>
      {hasMore && <TextButton label={t('runs.linkGame.showMore')} onPress={showMore} />}
    </Sheet>
  );
}
