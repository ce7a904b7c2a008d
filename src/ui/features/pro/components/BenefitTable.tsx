import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/generated/catalog';
import { CardList, Column, Icon, Row, Text } from '@ui/shared/components';
import { mdiCheck } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { spacing } from '@ui/shared/theme';

interface BenefitRowProps {
  benefit: string;
  /** Omit both values for a benefit that only Pro includes. */
  free?: string | number;
  pro?: string | number;
}

function useValueColumnStyle(): ViewStyle {
  return useHasLargeText() ? styles.largeTextValue : styles.value;
}

function BenefitRow({ benefit, free, pro }: BenefitRowProps): ReactNode {
  const { t } = useTranslation();
  const valueStyle = useValueColumnStyle();
  const label = t('pro.benefitLabel', { benefit, free: free ?? t('pro.notIncluded'), pro: pro ?? t('pro.included') });
  return (
    <Row accessible role="group" aria-label={label} style={styles.row}>
      <Text variant="bodyStrong" style={styles.benefit}>
        {benefit}
      </Text>
      <Text variant="tableCell" color="textSecondary" align="center" style={valueStyle}>
        {free ?? t('common.noValue')}
      </Text>
      <Column align="center" style={valueStyle}>
        {pro === undefined ? (
          <Icon path={mdiCheck} size={22} color="warning" />
        ) : (
          <Text variant="tableCellStrong" color="warning" align="center">
            {pro}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function BenefitTable(): ReactNode {
  const { t } = useTranslation();
  const valueStyle = useValueColumnStyle();
  const { free, pro } = LIMITS.plans;
  return (
    <CardList>
      <Row aria-hidden justify="flex-end" style={styles.row}>
        <Text variant="label" color="textSecondary" align="center" style={valueStyle}>
          {t('pro.plans.free')}
        </Text>
        <Text variant="label" color="warning" align="center" style={valueStyle}>
          {t('pro.plans.pro')}
        </Text>
      </Row>
      <BenefitRow
        benefit={t('pro.benefits.highlightCount')}
        free={free.maxHighlightsPerGame}
        pro={pro.maxHighlightsPerGame}
      />
      <BenefitRow
        benefit={t('pro.benefits.clipLength')}
        free={t('pro.seconds', { count: free.maxClipDurationSec })}
        pro={t('pro.seconds', { count: pro.maxClipDurationSec })}
      />
      <BenefitRow benefit={t('pro.benefits.pinCount')} free={free.maxPinCount} pro={pro.maxPinCount} />
      <BenefitRow benefit={t('pro.benefits.filmRoom')} />
      <BenefitRow benefit={t('pro.benefits.profile')} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.xs },
  benefit: { flex: 1 },
  value: { minWidth: 56 },
  largeTextValue: { minWidth: 72 },
});
