import { useEffect, useState } from 'react';
import { requestNotificationPermission } from '@data/notifications/permission';
import { useIsForeground } from '@data/query/useIsForeground';
import { useSession } from '@data/session/contexts';
import { useAction } from '@ui/shared/hooks/useAction';

interface NotificationPermission {
  isMissing: boolean;
  /** Opens the system settings when the prompt does not grant the permission. */
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const session = useSession();
  const { permissions } = session.device;
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState(true);

  // The user can change the permission in the system settings.
  useEffect(() => {
    if (isForeground) {
      permissions.hasPermission('notifications').then(setIsGranted, session.reportError);
    }
  }, [isForeground, permissions, session]);

  const request = useAction(async () => {
    if (await requestNotificationPermission(session)) {
      setIsGranted(true);
    } else {
      await permissions.openSettings();
    }
  });

  return { isMissing: !isGranted, requestPermission: request.run };
}
