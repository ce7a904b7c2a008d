import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/generated/catalog';
import { CardList, Column, Icon, Row, Text } from '@ui/shared/components';
import { mdiCheck } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { spacing } from '@ui/shared/theme';
import { useIsCompactPaywall } from '../hooks/useIsCompactPaywall';

interface BenefitRowProps {
  benefit: string;
  /** Omit both values for a benefit that only Pro includes. */
  free?: string | number;
  pro?: string | number;
}

function useTableStyles(): Record<'rowStyle' | 'valueStyle', StyleProp<ViewStyle>> {
  return {
    rowStyle: [styles.row, useIsCompactPaywall() && styles.compactRow],
    valueStyle: useHasLargeText() ? styles.largeTextValue : styles.value,
  };
}

function BenefitRow({ benefit, free, pro }: BenefitRowProps): ReactNode {
  const { t } = useTranslation();
  const { rowStyle, valueStyle } = useTableStyles();
  const label = t('pro.benefitLabel', { benefit, free: free ?? t('pro.notIncluded'), pro: pro ?? t('pro.included') });
  return (
    <Row accessible role="group" aria-label={label} style={rowStyle}>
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
  const { rowStyle, valueStyle } = useTableStyles();
  const { free, pro } = LIMITS.plans;
  return (
    <CardList>
      <Row aria-hidden justify="flex-end" style={rowStyle}>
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
  compactRow: { minHeight: 38 },
  benefit: { flex: 1 },
  value: { minWidth: 56 },
  largeTextValue: { minWidth: 76 },
});
