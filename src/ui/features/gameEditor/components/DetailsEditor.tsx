import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteGame } from '@data/draft/mutations';
import { useSession } from '@data/session/contexts';
import { toGameSquad } from '@domain/draft/preselection';
import type { GameChanges } from '@domain/games/lifecycle';
import type { Game } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import {
  CardList,
  ConfirmationSheet,
  Field,
  Icon,
  ListRow,
  ScrollContent,
  SportTile,
  Stepper,
  SwitchRow,
  Text,
} from '@ui/shared/components';
import { formatRelativeDay, formatTime } from '@ui/shared/format/dates';
import { formatEditDeadline } from '@ui/shared/games/gameText';
import { TargetScoreChips } from '@ui/shared/games/TargetScoreChips';
import { mdiTrashCanOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { SquadAndRunField } from '@ui/shared/roster/SquadAndRunField';
import type { EditorTabProps } from '../editorTabs';

/** The editor, and the screen of the game below it. */
const GAME_SCREEN_COUNT = 2;

function RulesEditor({ game, onChange }: { game: Game; onChange: (changes: GameChanges) => void }): ReactNode {
  const { t } = useTranslation();
  const { sport, targetScore, winByTwo } = game;

  function changeTargetScore(newTargetScore: number | null): void {
    onChange({ targetScore: newTargetScore, winByTwo: winByTwo && newTargetScore !== null });
  }

  return (
    <Field label={t('startGame.options.targetScore')}>
      <TargetScoreChips sport={sport} targetScore={targetScore} onSelect={changeTargetScore} />
      {targetScore !== null && (
        <CardList>
          <ListRow
            title={t('gameEditor.firstTo')}
            actions={
              <Stepper
                label={t('startGame.options.targetScore')}
                value={targetScore}
                min={1}
                max={LIMITS.game.maxTargetScore}
                onChange={changeTargetScore}
              />
            }
          />
          <SwitchRow
            title={t('startGame.options.winByTwo')}
            value={winByTwo}
            onChange={value => onChange({ winByTwo: value })}
          />
        </CardList>
      )}
    </Field>
  );
}

export function DetailsEditor({ game, runEdit }: EditorTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function updateGame(changes: GameChanges): void {
    runEdit(() => session.games.updateGame(game.id, changes));
  }

  async function confirmDeletion(): Promise<void> {
    await deleteGame(session, game);
    navigation.pop(GAME_SCREEN_COUNT);
  }

  return (
    <ScrollContent gap="lg">
      <CardList>
        <ListRow
          title={getSportConfig(game.sport).label}
          subtitle={`${formatRelativeDay(game.startedAt)} · ${formatTime(game.startedAt)}`}
          leading={<SportTile sport={game.sport} />}
        />
      </CardList>
      {game.status === 'live' && <RulesEditor game={game} onChange={updateGame} />}
      <SquadAndRunField
        squadId={game.squadId}
        squadName={game.squadName}
        runId={game.runId}
        startedAt={game.startedAt}
        onChangeSquad={squad => updateGame({ ...toGameSquad(squad), runId: null })}
        onChangeRun={runId => updateGame({ runId })}
      />
      <CardList>
        <ListRow
          title={t('gameEditor.deletion.action')}
          titleColor="danger"
          leading={<Icon path={mdiTrashCanOutline} color="danger" />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </CardList>
      {game.editableUntil !== null && (
        <Text variant="secondary" color="textSecondary" align="center">
          {formatEditDeadline(game.editableUntil)}
        </Text>
      )}
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('gameEditor.deletion.title')}
          message={t('gameEditor.deletion.message', { scoreA: game.scoreA, scoreB: game.scoreB })}
          confirmLabel={t('gameEditor.deletion.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ScrollContent>
  );
}
