import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import type { Permissions } from '@device/permissions';
import { Button, ConfirmationSheet } from '../components';
import { mdiRecordCircle } from '../generated/icons';
import { useAction } from '../hooks/useAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useHighlightLimit } from './useHighlightLimit';

type CapturePermission = 'camera' | 'microphone';

/** Returns the first denied permission. It requests both, because iOS Settings lists only the requested ones. */
async function requestCapturePermissions(permissions: Permissions): Promise<CapturePermission | null> {
  const hasCamera = await permissions.requestPermission('camera');
  const hasMicrophone = await permissions.requestPermission('microphone');
  if (!hasCamera) {
    return 'camera';
  }
  return hasMicrophone ? null : 'microphone';
}

/** Opens the camera. Show it only to the host and the players of a live game. */
export function HighlightButton({ gameId, style }: { gameId: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const navigation = useAppNavigation();
  const { isLimitReached, showLimitNotice } = useHighlightLimit(gameId);
  const [deniedPermission, setDeniedPermission] = useState<CapturePermission | null>(null);

  const openCamera = useAction(async () => {
    const permission = await requestCapturePermissions(permissions);
    setDeniedPermission(permission);
    if (permission === null) {
      navigation.navigate('HighlightCapture', { gameId });
    }
  });

  return (
    <>
      <Button
        label={t('highlights.button')}
        variant="secondary"
        icon={mdiRecordCircle}
        iconColor="danger"
        onPress={isLimitReached ? showLimitNotice : openCamera.run}
        style={style}
      />
      {deniedPermission && (
        <ConfirmationSheet
          title={t(`highlights.permission.titles.${deniedPermission}`)}
          message={t('highlights.permission.message')}
          confirmLabel={t('highlights.permission.openSettings')}
          cancelLabel={t('highlights.permission.cancel')}
          variant="primary"
          onConfirm={() => permissions.openSettings()}
          onClose={() => setDeniedPermission(null)}
        />
      )}
    </>
  );
}
