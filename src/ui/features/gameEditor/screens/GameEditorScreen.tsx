import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useGame } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { canEditGame } from '@domain/games/lifecycle';
import { LIMITS } from '@domain/generated/catalog';
import {
  Button,
  Column,
  getVisibleData,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
  Tabs,
} from '@ui/shared/components';
import { mdiLockOutline } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { DetailsEditor } from '../components/DetailsEditor';
import { EditorScore } from '../components/EditorScore';
import { PlayersEditor } from '../components/PlayersEditor';
import { PlaysEditor } from '../components/PlaysEditor';
import type { EditorTabProps } from '../editorTabProps';

const TAB_KEYS = ['plays', 'players', 'details'] as const;

function GameEditor({ game, runEdit, isSaving }: EditorTabProps & { isSaving: boolean }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const canEdit = canEditGame(game, userId, useCurrentTime());
  const [tab, setTab] = useState<(typeof TAB_KEYS)[number]>('plays');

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
      <EditorScore game={game} />
      <Tabs
        tabs={TAB_KEYS.map(key => ({ key, label: t(`gameEditor.tabs.${key}`) }))}
        selectedKey={tab}
        onSelect={setTab}
      />
      <Column fill style={isSaving && styles.saving}>
        {tab === 'plays' && <PlaysEditor game={game} runEdit={runEdit} />}
        {tab === 'players' && <PlayersEditor game={game} runEdit={runEdit} />}
        {tab === 'details' && <DetailsEditor game={game} runEdit={runEdit} />}
      </Column>
    </Column>
  );
}

/** Serves a live game and a final one. Each change takes effect at once. */
export function GameEditorScreen({ route, navigation }: ScreenProps<'GameEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useGame(route.params.gameId);
  const game = getVisibleData(query);
  const edit = useAction((writeGame: () => Promise<void>) => writeGame());
  // Only a write to a game that has no record on this phone waits for a request.
  const isSaving = edit.isPending && !query.isLocal;
  return (
    <Screen
      header={<ScreenHeader title={t('gameEditor.title')} />}
      footer={
        game && (
          <Button
            label={t(isSaving ? 'gameEditor.saving' : 'common.done')}
            isPending={isSaving}
            onPress={() => navigation.goBack()}
          />
        )
      }
      offlineMessage={query.isLocal ? null : t('gameEditor.offline')}
    >
      {game ? (
        <GameEditor game={game} runEdit={edit.run} isSaving={isSaving} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<Skeleton cardHeights={[96]} rowCount={6} />} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ saving: { pointerEvents: 'none' } });
