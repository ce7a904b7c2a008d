import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { LIMITS } from '@domain/generated/catalog';
import { Column, Screen, ScreenHeader, ScrollContent, Text } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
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
  const { isPro, proExpiresAt } = useCurrentUser();
  const isCompact = useIsCompactPaywall();
  const reason = route.params?.reason;
  const status = proExpiresAt && t(isPro ? 'pro.activeUntil' : 'pro.endedOn', { date: formatDate(proExpiresAt) });
  const reasonText = reason && !isPro ? t(`pro.reasons.${reason}`, LIMITS.plans.free) : null;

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
        <PaywallHeading hasArtwork={!isCompact}>
          {reasonText && <Text align="center">{reasonText}</Text>}
          {status && <Text align="center">{status}</Text>}
          {!reasonText && !status && <Text align="center">{t('pro.tagline')}</Text>}
        </PaywallHeading>
        <BenefitTable />
        {isCompact && <SubscriptionTerms />}
      </ScrollContent>
    </Screen>
  );
}
