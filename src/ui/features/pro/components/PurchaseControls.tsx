import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PurchaseOutcome } from '@data/billing/mutations';
import { useProduct } from '@data/billing/queries';
import { useIsOnline } from '@data/query/useIsOnline';
import { Banner, Button, Column, TextButton, type ButtonProps } from '@ui/shared/components';
import {
  mdiAlertCircleOutline,
  mdiClockOutline,
  mdiCloudOffOutline,
  mdiInformationOutline,
} from '@ui/shared/generated/icons';
import { usePurchase } from '../hooks/usePurchase';

function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome }): ReactNode {
  const { t } = useTranslation();
  const isPending = outcome === 'pending' || outcome === 'unverified';
  return (
    <Banner
      icon={isPending ? mdiClockOutline : mdiInformationOutline}
      color={isPending ? 'warning' : 'text'}
      message={t(`pro.outcomes.${outcome}`)}
    />
  );
}

export function PurchaseControls(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const product = useProduct();
  const { outcome, subscribe, verify, restore } = usePurchase();
  const isStoreUnreachable = product.data === undefined && product.fetchStatus !== 'fetching';

  function getPrimaryButton(): ButtonProps {
    if (outcome === 'unverified') {
      return { label: t('pro.activate'), onPress: verify.run, isPending: verify.isPending };
    }
    if (product.data) {
      const label = t('pro.subscribe', { price: product.data.displayPrice });
      return { label, onPress: subscribe.run, isPending: subscribe.isPending };
    }
    if (!isOnline) {
      return { label: t('pro.subscribeWithoutPrice'), onPress: subscribe.run };
    }
    const label = t(isStoreUnreachable ? 'common.retry' : 'pro.loadingPrice');
    return { label, onPress: () => void product.refetch(), isPending: !isStoreUnreachable };
  }

  return (
    <Column gap="sm">
      {!isOnline && <Banner icon={mdiCloudOffOutline} message={t('pro.offline')} />}
      {isOnline && isStoreUnreachable && (
        <Banner icon={mdiAlertCircleOutline} color="danger" message={t('errors.store_unavailable')} />
      )}
      {outcome !== null && outcome !== 'active' && <OutcomeBanner outcome={outcome} />}
      <Column gap="xs">
        <Button variant="pro" isDisabled={!isOnline || restore.isPending} {...getPrimaryButton()} />
        <TextButton
          label={t(restore.isPending ? 'pro.restoring' : 'pro.restore')}
          color="text"
          onPress={restore.run}
          isDisabled={!isOnline || [subscribe, verify, restore].some(action => action.isPending)}
        />
      </Column>
    </Column>
  );
}
