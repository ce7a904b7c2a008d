import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGame } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { hasPlayTimes, listPlays } from '@domain/games/gameFlow';
import type { StatEvent } from '@domain/generated/api';
import { ConfirmationSheet, MenuSheet, QueryList, StateView } from '@ui/shared/components';
import { formatDuration } from '@ui/shared/format/dates';
import { PlayRow } from '@ui/shared/games/PlayRow';
import { formatPlay } from '@ui/shared/games/plays';
import { createPointsSchema } from '@ui/shared/games/pointsSchema';
import {
  mdiAccountSwitchOutline,
  mdiClockPlusOutline,
  mdiFormatListBulleted,
  mdiPencilOutline,
  mdiTrashCanOutline,
} from '@ui/shared/generated/icons';
import type { EditorTabProps } from '../editorTabs';
import { FieldSheet } from './FieldSheet';
import { PlayPickerSheet } from './PlayPickerSheet';

interface OpenSheet {
  name: 'menu' | 'points' | 'reassign' | 'insert' | 'delete';
  event: StatEvent;
}

export function PlaysEditor({ game, runEdit }: EditorTabProps): ReactNode {
  const { t } = useTranslation();
  const { games } = useSession();
  const playsQuery = { ...useGame(game.id), data: listPlays(game.events).reverse() };
  const hasTimes = hasPlayTimes(game);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function describeEvent(event: StatEvent): { play: string; time: string } {
    return { play: formatPlay(event, game.players), time: formatDuration(event.atSec) };
  }

  return (
    <>
      <QueryList
        query={playsQuery}
        getKey={play => play.event.id}
        renderItem={play => (
          <PlayRow
            game={game}
            play={play}
            isTimeHidden={!hasTimes}
            onPress={() => setSheet({ name: 'menu', event: play.event })}
          />
        )}
        emptyState={
          <StateView
            icon={mdiFormatListBulleted}
            title={t('gameEditor.plays.emptyTitle')}
            message={t('gameEditor.plays.emptyMessage')}
          />
        }
      />
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={formatPlay(sheet.event, game.players)}
          items={[
            sheet.event.playerRef === null && {
              icon: mdiPencilOutline,
              label: t('gameEditor.plays.changePoints'),
              onPress: () => setSheet({ ...sheet, name: 'points' }),
            },
            {
              icon: mdiAccountSwitchOutline,
              label: t('gameEditor.plays.reassign'),
              onPress: () => setSheet({ ...sheet, name: 'reassign' }),
            },
            hasTimes && {
              icon: mdiClockPlusOutline,
              label: t('gameEditor.plays.insert', describeEvent(sheet.event)),
              onPress: () => setSheet({ ...sheet, name: 'insert' }),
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
      {sheet?.name === 'points' && (
        <FieldSheet
          title={t('gameEditor.plays.changePoints')}
          label={t('gameEditor.plays.pointsLabel', { team: t(`common.teams.${sheet.event.team}`) })}
          initialText={String(sheet.event.points)}
          schema={createPointsSchema(1)}
          inputMode="numeric"
          selectTextOnFocus
          onSave={text =>
            games.reassignEvent(game.id, sheet.event.id, { team: sheet.event.team, points: Number(text) })
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'reassign' && (
        <PlayPickerSheet
          game={game}
          subtitle={t('gameEditor.plays.replaces', describeEvent(sheet.event))}
          onSelect={input => runEdit(() => games.reassignEvent(game.id, sheet.event.id, input))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'insert' && (
        <PlayPickerSheet
          game={game}
          subtitle={t('gameEditor.plays.addedAt', describeEvent(sheet.event))}
          onSelect={input => runEdit(() => games.insertEvent(game.id, sheet.event, input))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'delete' && (
        <ConfirmationSheet
          title={t('gameEditor.plays.deleteTitle')}
          message={t('gameEditor.plays.deleteMessage', describeEvent(sheet.event))}
          confirmLabel={t('common.delete')}
          onConfirm={() => games.deleteEvent(game.id, sheet.event.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
