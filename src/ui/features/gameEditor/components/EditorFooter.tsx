import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { Button, Row } from '@ui/shared/components';
import { mdiAccountPlusOutline, mdiPlus } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import type { EditorTab, EditorTabProps } from '../editorTabs';
import { PlayPickerSheet } from './PlayPickerSheet';

interface EditorFooterProps extends EditorTabProps {
  tab: EditorTab;
  isSaving: boolean;
}

/** Done, beside the main action of `tab` when it has one. */
export function EditorFooter({ game, runEdit, tab, isSaving }: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { games } = useSession();
  const [isAddingPlay, setIsAddingPlay] = useState(false);

  if (isSaving) {
    return <Button label={t('gameEditor.saving')} isPending onPress={() => navigation.goBack()} />;
  }
  return (
    <Row wrap gap="sm">
      <Button
        label={t('common.done')}
        variant={tab === 'details' ? 'primary' : 'secondary'}
        onPress={() => navigation.goBack()}
        style={styles.done}
      />
      {tab === 'plays' && (
        <Button
          label={t('gameEditor.plays.add')}
          icon={mdiPlus}
          onPress={() => setIsAddingPlay(true)}
          style={styles.action}
        />
      )}
      {tab === 'players' && (
        <Button
          label={t('gameEditor.players.add')}
          icon={mdiAccountPlusOutline}
          onPress={() => navigation.navigate('AddPlayers', { gameId: game.id })}
          style={styles.action}
        />
      )}
      {isAddingPlay && (
        <PlayPickerSheet
          game={game}
          subtitle={t(game.status === 'live' ? 'gameEditor.plays.addedNow' : 'gameEditor.plays.addedAtEnd')}
          onSelect={input => runEdit(() => games.addEvent(game.id, input))}
          onClose={() => setIsAddingPlay(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ done: { flexGrow: 1 }, action: { flexGrow: 2 } });
