import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useGame, useSyncStatus } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { canEditGame } from '@domain/games/lifecycle';
import type { Game } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import {
  Column,
  getVisibleData,
  QueryFallback,
  ReadOnlyState,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  Tabs,
} from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { DetailsEditor } from '../components/DetailsEditor';
import { EditorFooter } from '../components/EditorFooter';
import { EditorScore } from '../components/EditorScore';
import { PlayersEditor } from '../components/PlayersEditor';
import { PlaysEditor } from '../components/PlaysEditor';
import { EDITOR_TABS, type EditorTab } from '../editorTabs';

function GameEditor({ game, isLocal }: { game: Game; isLocal: boolean }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<EditorTab>('plays');
  const isRejected = useSyncStatus(game.id) === 'rejected';
  const edit = useAction((writeGame: () => Promise<void>) => writeGame());
  // Only a write to a game that has no record on this phone waits for a request.
  const isSaving = edit.isPending && !isLocal;
  const tabProps = { game, runEdit: edit.run };
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('gameEditor.title')}
          subtitle={t(isRejected ? 'games.sync.rejected' : 'gameEditor.subtitle')}
        />
      }
      footer={<EditorFooter tab={tab} isSaving={isSaving} {...tabProps} />}
      offlineMessage={isLocal ? null : t('gameEditor.offline')}
    >
      <EditorScore game={game} />
      <Tabs
        tabs={EDITOR_TABS.map(key => ({ key, label: t(`gameEditor.tabs.${key}`) }))}
        selectedKey={tab}
        onSelect={setTab}
      />
      <Column fill style={isSaving && styles.saving}>
        {tab === 'plays' && <PlaysEditor {...tabProps} />}
        {tab === 'players' && <PlayersEditor {...tabProps} />}
        {tab === 'details' && <DetailsEditor {...tabProps} />}
      </Column>
    </Screen>
  );
}

/** Serves a live game and a final one. Each change takes effect at once. */
export function GameEditorScreen({ route }: ScreenProps<'GameEditor'>): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const now = useCurrentTime();
  const query = useGame(route.params.gameId);
  const game = getVisibleData(query);

  if (game && canEditGame(game, userId, now)) {
    return <GameEditor game={game} isLocal={query.isLocal} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('gameEditor.title')} />}>
      <ScrollContent>
        {game ? (
          <ReadOnlyState
            title={t('gameEditor.lockedTitle')}
            message={t('gameEditor.lockedMessage', { hours: LIMITS.game.editWindowHours })}
          />
        ) : (
          <QueryFallback query={query} skeleton={<Skeleton cardHeights={[96]} rowCount={6} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ saving: { pointerEvents: 'none' } });
