import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { LIMITS } from '@domain/generated/catalog';
import { Column, Screen, ScreenHeader, ScrollContent } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { usePlan } from '@ui/shared/highlights/usePlan';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { BenefitTable } from '../components/BenefitTable';
import { GlowArtwork } from '../components/GlowArtwork';
import { PaywallHeading } from '../components/PaywallHeading';
import { ProWordmark } from '../components/ProWordmark';
import { PurchaseControls } from '../components/PurchaseControls';
import { SubscriberControls } from '../components/SubscriberControls';
import { SubscriptionTerms } from '../components/SubscriptionTerms';
import { useCloseOnActivation } from '../hooks/useCloseOnActivation';
import { useIsCompactPaywall } from '../hooks/useIsCompactPaywall';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { proExpiresAt } = useCurrentUser();
  const { isPro } = usePlan();
  const isCompact = useIsCompactPaywall();
  const reason = route.params?.reason;
  const offer = reason ? t(`pro.reasons.${reason}`, LIMITS.plans.free) : t('pro.tagline');

  useCloseOnActivation(isPro, reason);

  const footer = (
    <Column>
      {isPro ? <SubscriberControls onDone={() => navigation.goBack()} /> : <PurchaseControls />}
      {!isCompact && <SubscriptionTerms />}
    </Column>
  );

  return (
    <Screen
      background={<GlowArtwork />}
      header={<ScreenHeader backButton="close" title={isCompact && <ProWordmark variant="wordmark" />} />}
      footer={footer}
      offlineMessage={null}
    >
      <ScrollContent gap={isCompact ? 'sm' : 'lg'}>
        <PaywallHeading
          hasArtwork={!isCompact}
          message={isPro && proExpiresAt ? t('pro.activeUntil', { date: formatDate(proExpiresAt) }) : offer}
        />
        <BenefitTable />
        {isCompact && <SubscriptionTerms />}
      </ScrollContent>
    </Screen>
  );
}
