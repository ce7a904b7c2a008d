import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGame } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { canEditGame } from '@domain/games/lifecycle';
import type { Game } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import {
  Button,
  Column,
  getVisibleData,
  QueryFallback,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
  Tabs,
  Text,
} from '@ui/shared/components';
import { mdiLockOutline } from '@ui/shared/generated/icons';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { DetailsEditor } from '../components/DetailsEditor';
import { PlayersEditor } from '../components/PlayersEditor';
import { PlaysEditor } from '../components/PlaysEditor';

const TAB_KEYS = ['plays', 'players', 'details'] as const;

function GameEditor({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const canEdit = canEditGame(game, userId, useCurrentTime());
  const [tab, setTab] = useState<(typeof TAB_KEYS)[number]>('plays');
  const { scoreA, scoreB } = game;

  if (!canEdit) {
    return (
      <ScrollContent>
        <StateView
          icon={mdiLockOutline}
          iconColor="textSecondary"
          title={t('errors.edit_window_expired')}
          message={t('gameEditor.lockedMessage', { hours: LIMITS.game.editWindowHours })}
        />
      </ScrollContent>
    );
  }
  return (
    <Column fill>
      <Row
        accessible
        role="heading"
        aria-label={t('gameEditor.score', { scoreA, scoreB })}
        aria-live="polite"
        gap="md"
        justify="center"
      >
        <Text variant="timer" color="teamA">
          {scoreA}
        </Text>
        <Text variant="stat" color="textSecondary">
          –
        </Text>
        <Text variant="timer" color="teamB">
          {scoreB}
        </Text>
      </Row>
      <Tabs
        tabs={TAB_KEYS.map(key => ({ key, label: t(`gameEditor.tabs.${key}`) }))}
        selectedKey={tab}
        onSelect={setTab}
      />
      {tab === 'plays' && <PlaysEditor game={game} />}
      {tab === 'players' && <PlayersEditor game={game} />}
      {tab === 'details' && <DetailsEditor game={game} />}
    </Column>
  );
}

/** Serves a live game and a final one. Each change takes effect at once. */
export function GameEditorScreen({ route, navigation }: ScreenProps<'GameEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useGame(route.params.gameId);
  const game = getVisibleData(query);
  return (
    <Screen
      header={<ScreenHeader title={t('gameEditor.title')} />}
      footer={game && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      offlineMessage={query.isLocal ? null : t('gameEditor.offline')}
    >
      {game ? (
        <GameEditor game={game} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<Skeleton cardHeights={[96]} rowCount={6} />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
