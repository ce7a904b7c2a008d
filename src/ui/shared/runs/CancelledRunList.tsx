import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuns } from '@data/runs/queries';
import { listCancelledRuns } from '@domain/runs/timing';
import { CardList, IconTile, ListRow } from '../components';
import { mdiCalendarRemoveOutline } from '../generated/icons';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { formatRelativeStart } from './runLabels';

export function CancelledRunList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: ownRuns = [] } = useRuns({ filter: 'mine' });
  const runs = listCancelledRuns(ownRuns, useCurrentTime());
  if (runs.length === 0) {
    return null;
  }
  return (
    <CardList>
      {runs.map(run => (
        <ListRow
          key={run.id}
          title={t('runs.cancelledStart', { start: formatRelativeStart(run) })}
          subtitle={run.squadName}
          leading={<IconTile icon={mdiCalendarRemoveOutline} color="danger" />}
          hasChevron
          onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
        />
      ))}
    </CardList>
  );
}
