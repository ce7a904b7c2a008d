import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCareer } from '@data/stats/queries';
import { Card, StatGroup } from '@ui/shared/components';
import { formatPercentage, formatRecord } from '@ui/shared/format/stats';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';

const MAX_LARGE_RECORD_LENGTH = 9;

/** It shows dashes until the career has loaded. CareerSection shows the state of that request. */
export function CareerTotalsCard({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const record = useCareer(userId).data?.overall;
  const isNarrow = useIsNarrowLayout();
  const noValue = t('common.noValue');
  const recordText = record ? formatRecord(record) : noValue;
  return (
    <Card>
      <StatGroup
        variant={isNarrow || recordText.length > MAX_LARGE_RECORD_LENGTH ? 'stat' : 'statLarge'}
        stats={[
          { label: t('profile.record.games', { count: record?.gameCount ?? 0 }), value: record?.gameCount ?? noValue },
          { label: t('profile.record.record'), value: recordText },
          { label: t('profile.record.winRate'), value: formatPercentage(record?.winPercentage ?? null) },
        ]}
      />
    </Card>
  );
}
