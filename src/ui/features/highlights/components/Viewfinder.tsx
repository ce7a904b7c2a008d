import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import type { CameraHandle } from '@device/media';
import type { Game } from '@domain/generated/api';
import { Icon, IconButton, Row, StateView, Text } from '@ui/shared/components';
import { formatDuration } from '@ui/shared/format/dates';
import { mdiCameraFlipOutline, mdiRecordCircle, mdiVideoOffOutline } from '@ui/shared/generated/icons';
import { useHighlightLimit } from '@ui/shared/highlights/useHighlightLimit';
import { useRecorder, type RecorderCallbacks } from '../hooks/useRecorder';
import { RecordButton } from './RecordButton';
import { ScoreOverlay } from './ScoreOverlay';
import { StateScreen } from './StateScreen';
import { ViewfinderLayout } from './ViewfinderLayout';

function CameraError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateScreen>
      <StateView
        icon={mdiVideoOffOutline}
        iconColor="danger"
        title={t('highlights.capture.cameraErrorTitle')}
        message={t('highlights.capture.cameraErrorMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </StateScreen>
  );
}

function Countdown({ remainingSec }: { remainingSec: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon path={mdiRecordCircle} size={16} color="recording" />
      <Text role="timer" variant="stat">
        {t('highlights.capture.remaining', { time: formatDuration(Math.ceil(Math.max(remainingSec, 0))) })}
      </Text>
    </Row>
  );
}

export function Viewfinder({ game, ...callbacks }: { game: Game } & RecorderCallbacks): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useDevice();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const { plan, usedCount, isLimitReached, showLimitNotice } = useHighlightLimit(game.id);
  const { isRecording, elapsedSec, startRecording, stopRecording } = useRecorder(cameraRef, callbacks);
  const { maxHighlightsPerGame: maxCount, maxClipDurationSec: maxDurationSec } = plan;

  function handleRecordPress(): void {
    if (isRecording) {
      stopRecording();
    } else if (isLimitReached) {
      // The game's highlights can finish loading after this screen has opened.
      showLimitNotice();
    } else {
      startRecording(maxDurationSec);
    }
  }

  function handleCameraError(): void {
    setCameraStatus('failed');
    stopRecording();
  }

  function flipCamera(): void {
    setCameraStatus('starting');
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  if (cameraStatus === 'failed' && !isRecording) {
    return <CameraError onRetry={() => setCameraStatus('starting')} />;
  }

  const status = isRecording ? (
    <Countdown remainingSec={maxDurationSec - elapsedSec} />
  ) : (
    <Text variant="secondaryStrong" align="center">
      {t('highlights.capture.allowance', { number: Math.min(usedCount + 1, maxCount), maxCount, maxDurationSec })}
    </Text>
  );

  return (
    <ViewfinderLayout
      score={<ScoreOverlay game={game} />}
      status={status}
      recordButton={
        <RecordButton
          isRecording={isRecording}
          fraction={elapsedSec / maxDurationSec}
          isDisabled={cameraStatus === 'starting'}
          onPress={handleRecordPress}
        />
      }
      flipButton={
        !isRecording && (
          <IconButton icon={mdiCameraFlipOutline} label={t('highlights.capture.flip')} isFilled onPress={flipCamera} />
        )
      }
    >
      {(isFocused || isRecording) && (
        <CameraView
          ref={cameraRef}
          facing={facing}
          style={StyleSheet.absoluteFill}
          onReady={() => setCameraStatus('ready')}
          onError={handleCameraError}
        />
      )}
    </ViewfinderLayout>
  );
}
