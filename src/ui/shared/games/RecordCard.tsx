import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareerRecord } from '@domain/generated/api';
import { Card, StatGroup } from '../components';
import { formatPercentage, formatRecord } from '../format/stats';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { RecentForm } from '../stats/RecentForm';

const NARROW_OUTCOME_COUNT = 3;

export function RecordCard({ record }: { record: CareerRecord }): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const recentOutcomes = isNarrowLayout ? record.recentOutcomes.slice(0, NARROW_OUTCOME_COUNT) : record.recentOutcomes;
  return (
    <Card>
      <StatGroup
        variant="stat"
        stats={[
          { label: t('home.record.record'), value: formatRecord(record) },
          { label: t('home.record.winRate'), value: formatPercentage(record.winPercentage) },
          {
            label: t('home.record.recentForm', { count: recentOutcomes.length }),
            value: <RecentForm outcomes={recentOutcomes} />,
          },
        ]}
      />
    </Card>
  );
}
