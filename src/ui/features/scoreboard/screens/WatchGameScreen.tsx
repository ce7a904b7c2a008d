import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { findPlayerByUserId } from '@domain/games/players';
import type { Game } from '@domain/generated/api';
import { Banner, Button, IconButton, MenuSheet, Row } from '@ui/shared/components';
import { RemoveSelfSheet } from '@ui/shared/games/RemoveSelfSheet';
import {
  mdiAccountRemoveOutline,
  mdiCellphone,
  mdiDotsHorizontal,
  mdiTrashCanOutline,
} from '@ui/shared/generated/icons';
import { HighlightButton } from '@ui/shared/highlights/HighlightButton';
import { DiscardGameSheet } from '../components/DiscardGameSheet';
import { EndGameSheet } from '../components/EndGameSheet';
import { ScoreboardLayout } from '../components/ScoreboardLayout';

type SheetName = 'menu' | 'endGame' | 'discardGame' | 'removeSelf';

/** A live game that another phone scores. Its host can still end or discard it here. */
export function WatchGameScreen({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const isHost = game.hostId === userId;
  const canRecord = isHost || findPlayerByUserId(game, userId) !== undefined;
  const otherPhoneWarning = <Banner icon={mdiCellphone} message={t('scoreboard.otherPhone.warning')} />;

  function closeSheet(): void {
    setSheetName(null);
  }

  return (
    <>
      <ScoreboardLayout
        game={game}
        headerActions={
          (isHost || game.canRemoveSelf) && (
            <IconButton icon={mdiDotsHorizontal} label={t('common.moreOptions')} onPress={() => setSheetName('menu')} />
          )
        }
        footer={
          canRecord && (
            <Row wrap gap="sm">
              <HighlightButton gameId={game.id} style={styles.button} />
              {isHost && (
                <Button
                  label={t('scoreboard.end.action')}
                  onPress={() => setSheetName('endGame')}
                  style={styles.button}
                />
              )}
            </Row>
          )
        }
      />
      {sheetName === 'menu' && (
        <MenuSheet
          title={t('scoreboard.menu.title')}
          items={[
            isHost && {
              icon: mdiTrashCanOutline,
              label: t('scoreboard.menu.discard'),
              isDestructive: true,
              onPress: () => setSheetName('discardGame'),
            },
            game.canRemoveSelf && {
              icon: mdiAccountRemoveOutline,
              label: t('games.removeSelf.action'),
              isDestructive: true,
              onPress: () => setSheetName('removeSelf'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'endGame' && (
        <EndGameSheet game={game} onClose={closeSheet}>
          {otherPhoneWarning}
        </EndGameSheet>
      )}
      {sheetName === 'discardGame' && (
        <DiscardGameSheet game={game} onClose={closeSheet}>
          {otherPhoneWarning}
        </DiscardGameSheet>
      )}
      {sheetName === 'removeSelf' && <RemoveSelfSheet gameId={game.id} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
