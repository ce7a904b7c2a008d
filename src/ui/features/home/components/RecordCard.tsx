import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareerRecord } from '@domain/generated/api';
import { Card, StatGroup } from '@ui/shared/components';
import { formatPercentage, formatRecord } from '@ui/shared/format/stats';
import { RecentForm } from '@ui/shared/stats/RecentForm';

export function RecordCard({ record }: { record: CareerRecord }): ReactNode {
  const { t } = useTranslation();
  const { recentOutcomes } = record;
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
