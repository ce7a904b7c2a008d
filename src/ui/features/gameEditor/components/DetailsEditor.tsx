import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { GameChanges } from '@domain/games/lifecycle';
import type { Game, Squad } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import { CardList, ConfirmationSheet, Icon, ListRow, ScrollContent, Stepper, SwitchRow } from '@ui/shared/components';
import { mdiTrashCanOutline } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { RunPicker } from '@ui/shared/roster/RunPicker';
import { SquadPicker } from '@ui/shared/roster/SquadPicker';

/** For a sport that has no default target score. */
const INITIAL_TARGET_SCORE = 21;

/** The editor, and the screen of the game below it. */
const GAME_SCREEN_COUNT = 2;

function RuleRows({ game, onChange }: { game: Game; onChange: (changes: GameChanges) => void }): ReactNode {
  const { t } = useTranslation();
  const { sport, targetScore, winByTwo } = game;
  const initialTargetScore = getSportConfig(sport).defaultTargetScore ?? INITIAL_TARGET_SCORE;
  return (
    <CardList>
      <SwitchRow
        title={t('gameEditor.hasTargetScore')}
        value={targetScore !== null}
        onChange={hasTarget => onChange({ targetScore: hasTarget ? initialTargetScore : null, winByTwo: false })}
      />
      {targetScore !== null && (
        <ListRow
          title={t('startGame.options.targetScore')}
          actions={
            <Stepper
              label={t('startGame.options.targetScore')}
              value={targetScore}
              min={1}
              max={LIMITS.game.maxTargetScore}
              onChange={value => onChange({ targetScore: value })}
            />
          }
        />
      )}
      {targetScore !== null && (
        <SwitchRow
          title={t('startGame.options.winByTwo')}
          value={winByTwo}
          onChange={value => onChange({ winByTwo: value })}
        />
      )}
    </CardList>
  );
}

export function DetailsEditor({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { games } = useSession();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const updateGame = useAction((changes: GameChanges) => games.updateGame(game.id, changes));

  function changeSquad(squad: Squad | null): void {
    const { id: squadId = null, name: squadName = null } = squad ?? {};
    updateGame.run({ squadId, squadName, runId: squadId === game.squadId ? game.runId : null });
  }

  async function deleteGame(): Promise<void> {
    await games.deleteGame(game.id);
    navigation.pop(GAME_SCREEN_COUNT);
  }

  return (
    <ScrollContent>
      <CardList>
        <SquadPicker squadId={game.squadId} squadName={game.squadName} onChange={changeSquad} />
        {game.squadId !== null && (
          <RunPicker
            squadId={game.squadId}
            runId={game.runId}
            date={game.startedAt}
            onChange={runId => updateGame.run({ runId })}
          />
        )}
      </CardList>
      {game.status === 'live' && <RuleRows game={game} onChange={updateGame.run} />}
      <CardList>
        <ListRow
          title={t('gameEditor.deletion.action')}
          titleColor="danger"
          leading={<Icon path={mdiTrashCanOutline} color="danger" />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </CardList>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('gameEditor.deletion.title')}
          message={t('gameEditor.deletion.message', { scoreA: game.scoreA, scoreB: game.scoreB })}
          confirmLabel={t('gameEditor.deletion.confirm')}
          onConfirm={deleteGame}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ScrollContent>
  );
}
