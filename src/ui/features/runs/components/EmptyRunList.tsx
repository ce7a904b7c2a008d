import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquads } from '@data/squads/queries';
import type { RunFilter } from '@domain/generated/api';
import { StateView, type ButtonProps } from '@ui/shared/components';
import { mdiCalendarAccountOutline, mdiCalendarPlus, mdiCheckAll, mdiHistory } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { NoSquadState } from './NoSquadState';

const ICON_BY_FILTER: Record<RunFilter, string> = {
  upcoming: mdiCalendarPlus,
  mine: mdiCalendarAccountOutline,
  overdue: mdiCheckAll,
  past: mdiHistory,
};

interface EmptyRunListProps {
  filter: RunFilter;
  onSelectFilter: (filter: RunFilter) => void;
  squadId?: string;
}

export function EmptyRunList({ filter, onSelectFilter, squadId }: EmptyRunListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: squads } = useSquads();
  if (!squadId && squads?.length === 0) {
    return <NoSquadState />;
  }

  const action: ButtonProps =
    filter === 'upcoming'
      ? { label: t('runs.empty.scheduleRun'), onPress: () => navigation.navigate('RunEditor', { squadId }) }
      : { label: t('runs.empty.showUpcoming'), onPress: () => onSelectFilter('upcoming') };
  return (
    <StateView
      icon={ICON_BY_FILTER[filter]}
      title={t(`runs.empty.${filter}.title`)}
      message={t(`runs.empty.${filter}.message`)}
      // New Run, above the list, is the screen's primary button.
      action={{ ...action, variant: 'secondary' }}
    />
  );
}
