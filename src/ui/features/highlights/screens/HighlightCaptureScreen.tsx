import { useCallback, type ReactNode } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGame } from '@data/games/queries';
import { useDevice } from '@data/session/contexts';
import { DiscardGuard, QueryFallback, Skeleton } from '@ui/shared/components';
import { DarkTheme } from '@ui/shared/media/DarkTheme';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ClipReview } from '../components/ClipReview';
import { StateScreen } from '../components/StateScreen';
import { Viewfinder } from '../components/Viewfinder';
import { useCaptureFlow } from '../hooks/useCaptureFlow';

export function HighlightCaptureScreen({ route }: ScreenProps<'HighlightCapture'>): ReactNode {
  const { t } = useTranslation();
  const { keepAwake } = useDevice();
  const flow = useCaptureFlow(route.params.gameId);
  const gameQuery = useGame(route.params.gameId);
  // The cached game stays in use after a rejection, so that a game deleted on another phone does not close the recording.
  const game = gameQuery.data;

  useFocusEffect(useCallback(() => keepAwake.acquireWakeLock(), [keepAwake]));

  function renderStep(): ReactNode {
    if (flow.clip) {
      return <ClipReview clip={flow.clip} game={game} flow={flow} />;
    }
    if (game) {
      return (
        <Viewfinder
          game={game}
          onStart={flow.handleRecordingStart}
          onFinish={recording => flow.handleRecordingFinish(game, recording)}
        />
      );
    }
    return (
      <StateScreen>
        <QueryFallback query={gameQuery} skeleton={<Skeleton cardHeights={[420]} />} />
      </StateScreen>
    );
  }

  return (
    <DarkTheme>
      {renderStep()}
      <DiscardGuard
        hasUnsavedChanges={flow.hasUnsavedClip}
        title={t('highlights.discard.title')}
        message={t('highlights.discard.message')}
        cancelLabel={t('highlights.discard.cancel')}
        onDiscard={flow.discardClip}
      />
    </DarkTheme>
  );
}
