import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { Button, Column, TextButton } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function SubscriberControls({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const openStore = useAction(() => links.openUrl(STORE_SUBSCRIPTIONS_URL));
  return (
    <Column gap="xs">
      <Button variant="pro" label={t('common.done')} onPress={onDone} />
      <TextButton label={t('pro.manage')} color="text" onPress={openStore.run} />
    </Column>
  );
}
