import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { NotificationKind, NotificationSettings } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';

/** A request carries every disabled kind, so the changes of all kinds run one at a time, each on the last response. */
export function useKindEnabledMutation(kind: NotificationKind): UseMutationResult<void, Error, boolean> {
  const { api, queryClient } = useSession();
  const queryKey = queryKeys.notifications.settings;

  async function setKindEnabled(isEnabled: boolean): Promise<void> {
    const settings = queryClient.getQueryData<NotificationSettings>(queryKey);
    const otherKinds = settings?.disabledKinds.filter(disabledKind => disabledKind !== kind) ?? [];
    const body = { disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind] };
    const savedSettings = await readBody(api.PUT('/me/notification-settings', { body }));
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, savedSettings);
  }

  return useMutation({
    mutationFn: setKindEnabled,
    scope: { id: 'notificationSettings' },
    networkMode: 'always',
    gcTime: 0,
  });
}
