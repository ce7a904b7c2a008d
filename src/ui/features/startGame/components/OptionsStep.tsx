import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScrollContent, Tabs } from '@ui/shared/components';
import { mdiCheck, mdiPlay } from '@ui/shared/generated/icons';
import { formatDraftSummary } from '@ui/shared/roster/draftText';
import { SquadAndRunField } from '@ui/shared/roster/SquadAndRunField';
import type { GameMode } from '../hooks/useGameOptions';
import type { StartGameState } from '../hooks/useStartGame';
import { MatchupCard } from './MatchupCard';
import { ResultFields } from './ResultFields';
import { RulesFields } from './RulesFields';
import { StepHeader } from './StepHeader';

const GAME_MODES: GameMode[] = ['live', 'finished'];

/** In a shorter window, or with larger text, the matchup would push the first field under the keyboard. */
const MIN_MATCHUP_WINDOW_HEIGHT = 700;

export function OptionsStep({ state: { sport, draft, options, submit } }: { state: StartGameState }): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isMatchupShown = height / fontScale >= MIN_MATCHUP_WINDOW_HEIGHT;
  const isLive = options.mode === 'live';
  return (
    <Screen
      header={
        <StepHeader
          title={t('startGame.options.title')}
          subtitle={isMatchupShown ? undefined : formatDraftSummary(sport, draft)}
        />
      }
      footer={
        <Button
          label={t(isLive ? 'startGame.start' : 'startGame.options.save')}
          icon={isLive ? mdiPlay : mdiCheck}
          onPress={submit.run}
        />
      }
      offlineMessage={null}
    >
      <ScrollContent gap="lg">
        {isMatchupShown && <MatchupCard sport={sport} draft={draft} />}
        <Tabs
          tabs={GAME_MODES.map(key => ({ key, label: t(`startGame.options.modes.${key}`) }))}
          selectedKey={options.mode}
          onSelect={options.selectMode}
          isInsideGutter
        />
        {isLive ? <RulesFields sport={sport} form={options.rulesForm} /> : <ResultFields form={options.resultForm} />}
        <SquadAndRunField
          squadId={options.squadId}
          squadName={options.squadName}
          runId={options.runId}
          startedAt={options.startedAt}
          onChangeSquad={options.selectSquad}
          onChangeRun={options.selectRun}
        />
      </ScrollContent>
    </Screen>
  );
}
