import { useState, type ReactNode } from 'react';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useRun } from '@data/runs/queries';
import { Screen, ScreenHeader, ScrollContent, Skeleton } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { DraftGuard } from '../components/DraftGuard';
import { DraftStep } from '../components/DraftStep';
import { OptionsStep } from '../components/OptionsStep';
import { SportStep } from '../components/SportStep';
import type { GameOrigin } from '../hooks/useGameOptions';
import { useStartGame } from '../hooks/useStartGame';

type StepParams = Record<'Sport' | 'Draft' | 'Options', undefined>;
type StepProps = NativeStackScreenProps<StepParams>;

/** The steps are a stack of their own, so that Android back and the iOS swipe each go back one step. */
const StepStack = createNativeStackNavigator<StepParams>();

function StartGameSteps(origin: GameOrigin): ReactNode {
  const appNavigation = useAppNavigation();
  const [hasSportStep] = useState(origin.run === undefined);
  const [createdGameId, setCreatedGameId] = useState<string | null>(null);
  const state = useStartGame(origin, setCreatedGameId);
  return (
    <>
      <StepStack.Navigator screenOptions={{ headerShown: false }}>
        {hasSportStep && (
          <StepStack.Screen name="Sport">
            {({ navigation }: StepProps) => (
              <SportStep
                state={state}
                onRematchCreated={setCreatedGameId}
                onSelect={sport => {
                  state.selectSport(sport);
                  navigation.navigate('Draft');
                }}
              />
            )}
          </StepStack.Screen>
        )}
        <StepStack.Screen name="Draft">
          {({ navigation }: StepProps) => (
            <DraftStep state={state} origin={origin} onNext={() => navigation.navigate('Options')} />
          )}
        </StepStack.Screen>
        <StepStack.Screen name="Options">{() => <OptionsStep state={state} />}</StepStack.Screen>
      </StepStack.Navigator>
      <DraftGuard
        origin={origin}
        sport={state.sport}
        draft={state.draft}
        options={state.options.storedOptions}
        isChanged={state.hasDraftedPlayers}
        createdGameId={createdGameId}
        onOpenGame={gameId => appNavigation.replace('Game', { gameId })}
      />
    </>
  );
}

/** Waits for one attempt to load the run. Without it, the steps start at the sport and still attach `runId`. */
function RunGameSteps({ runId, squadId }: { runId: string; squadId?: string }): ReactNode {
  const { t } = useTranslation();
  const { data: run, isLoading, failureCount } = useRun(runId);
  const [isWaiting, setIsWaiting] = useState(isLoading);
  if (isWaiting && (!isLoading || failureCount > 0)) {
    setIsWaiting(false);
  }

  if (isWaiting) {
    return (
      <Screen header={<ScreenHeader title={t('startGame.draft.title')} backButton="close" />}>
        <ScrollContent>
          <Skeleton cardHeights={[88, 52]} rowCount={5} />
        </ScrollContent>
      </Screen>
    );
  }
  return <StartGameSteps run={run} runId={runId} squadId={run?.squadId ?? squadId} />;
}

export function StartGameScreen({ route }: ScreenProps<'StartGame'>): ReactNode {
  const { runId, squadId } = route.params ?? {};
  return runId ? <RunGameSteps runId={runId} squadId={squadId} /> : <StartGameSteps squadId={squadId} />;
}
