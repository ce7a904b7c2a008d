import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGame } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { listPlays } from '@domain/games/gameFlow';
import type { StatEvent } from '@domain/generated/api';
import { Button, ConfirmationSheet, MenuSheet, QueryList, StateView } from '@ui/shared/components';
import { PlayRow } from '@ui/shared/games/PlayRow';
import { formatPlay } from '@ui/shared/games/plays';
import {
  mdiAccountSwitchOutline,
  mdiFormatListBulleted,
  mdiPlus,
  mdiTrashCanOutline,
} from '@ui/shared/generated/icons';
import type { EditorTabProps } from '../editorTabProps';
import { PlayPickerSheet } from './PlayPickerSheet';

type OpenSheet = { name: 'add' } | { name: 'menu' | 'reassign' | 'delete'; event: StatEvent };

export function PlaysEditor({ game, runEdit }: EditorTabProps): ReactNode {
  const { t } = useTranslation();
  const { games } = useSession();
  const playsQuery = { ...useGame(game.id), data: listPlays(game.events).reverse() };
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <QueryList
        query={playsQuery}
        getKey={play => play.event.id}
        renderItem={play => (
          <PlayRow game={game} play={play} onPress={() => setSheet({ name: 'menu', event: play.event })} />
        )}
        header={
          <Button
            label={t('gameEditor.plays.add')}
            icon={mdiPlus}
            variant="secondary"
            onPress={() => setSheet({ name: 'add' })}
          />
        }
        emptyState={
          <StateView
            icon={mdiFormatListBulleted}
            title={t('gameEditor.plays.emptyTitle')}
            message={t('gameEditor.plays.emptyMessage')}
          />
        }
      />
      {sheet?.name === 'add' && (
        <PlayPickerSheet
          game={game}
          onSelect={input => runEdit(() => games.addEvent(game.id, input))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={formatPlay(sheet.event, game.players)}
          items={[
            {
              icon: mdiAccountSwitchOutline,
              label: t('gameEditor.plays.reassign'),
              onPress: () => setSheet({ ...sheet, name: 'reassign' }),
            },
            {
              icon: mdiTrashCanOutline,
              label: t('gameEditor.plays.delete'),
              isDestructive: true,
              onPress: () => setSheet({ ...sheet, name: 'delete' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'reassign' && (
        <PlayPickerSheet
          game={game}
          onSelect={input => runEdit(() => games.reassignEvent(game.id, sheet.event.id, input))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'delete' && (
        <ConfirmationSheet
          title={t('gameEditor.plays.deleteTitle')}
          message={t('gameEditor.plays.deleteMessage', { play: formatPlay(sheet.event, game.players) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => games.deleteEvent(game.id, sheet.event.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
