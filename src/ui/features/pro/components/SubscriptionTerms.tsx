import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { Column, Row, Text, TextButton } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { spacing } from '@ui/shared/theme';
import { useIsCompactPaywall } from '../hooks/useIsCompactPaywall';

export function SubscriptionTerms(): ReactNode {
  const { t } = useTranslation();
  const { config, links } = useDevice();
  const isCompact = useIsCompactPaywall();
  const openUrl = useAction((url: string) => links.openUrl(url));
  return (
    <Column>
      <Text variant="secondary" color="textSecondary" align="center">
        {t(isCompact ? 'pro.shortRenewal' : 'pro.renewal')}
      </Text>
      <Row wrap justify="center" style={styles.links}>
        <TextButton
          label={t('settings.termsOfUse')}
          color="textSecondary"
          onPress={() => openUrl.run(config.termsOfUseUrl)}
        />
        <TextButton
          label={t('settings.privacyPolicy')}
          color="textSecondary"
          onPress={() => openUrl.run(config.privacyPolicyUrl)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { columnGap: spacing.xl, marginBottom: -spacing.md } });
