import { useCallback, useState, type ReactNode } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useGame } from '@data/games/queries';
import { useDevice, useSession } from '@data/session/contexts';
import type { RecordedClip } from '@device/media';
import type { Game, UserSummary } from '@domain/generated/api';
import { DiscardGuard, QueryFallback, Skeleton } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { ClipReview } from '../components/ClipReview';
import { DarkTheme } from '../components/DarkTheme';
import { StateScreen } from '../components/StateScreen';
import { Viewfinder } from '../components/Viewfinder';

type CaptureStep = { name: 'idle' | 'recording' } | { name: 'review'; clipId: string; recording: RecordedClip };

function CaptureFlow({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { clips } = useSession();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<CaptureStep>({ name: 'idle' });

  const save = useAction(async (taggedUsers: UserSummary[]) => {
    if (step.name === 'review') {
      await clips.addClip({ id: step.clipId, game, recording: step.recording, taggedUsers });
      showSuccessToast(t('highlights.review.saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  function handleRecordingFinish(recording: RecordedClip | null): void {
    setStep(recording ? { name: 'review', clipId: generateUuid(), recording } : { name: 'idle' });
  }

  return (
    <>
      {step.name === 'review' ? (
        <ClipReview
          recording={step.recording}
          players={game.players}
          save={save}
          onRetake={() => setStep({ name: 'idle' })}
        />
      ) : (
        <Viewfinder game={game} onStart={() => setStep({ name: 'recording' })} onFinish={handleRecordingFinish} />
      )}
      <DiscardGuard
        hasUnsavedChanges={step.name !== 'idle' && !save.isPending}
        title={t('highlights.discard.title')}
        message={t('highlights.discard.message')}
        cancelLabel={t('highlights.discard.cancel')}
      />
    </>
  );
}

export function HighlightCaptureScreen({ route }: ScreenProps<'HighlightCapture'>): ReactNode {
  const { keepAwake } = useDevice();
  const gameQuery = useGame(route.params.gameId);

  useFocusEffect(useCallback(() => keepAwake.acquireWakeLock(), [keepAwake]));

  // The cached game stays in use after a rejection, so that a game deleted on another phone does not close the recording.
  return (
    <DarkTheme>
      {gameQuery.data ? (
        <CaptureFlow game={gameQuery.data} />
      ) : (
        <StateScreen>
          <QueryFallback query={gameQuery} skeleton={<Skeleton cardHeights={[420]} />} />
        </StateScreen>
      )}
    </DarkTheme>
  );
}
