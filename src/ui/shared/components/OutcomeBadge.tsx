import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '@domain/generated/api';
import type { ColorName } from '../theme';
import { Badge } from './Badge';

const COLOR_BY_OUTCOME: Record<Outcome, ColorName> = { win: 'primary', loss: 'danger', tie: 'textSecondary' };

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`common.outcomes.${outcome}`)}>
      <Badge label={t(`common.outcomeLetters.${outcome}`)} color={COLOR_BY_OUTCOME[outcome]} />
    </View>
  );
}
