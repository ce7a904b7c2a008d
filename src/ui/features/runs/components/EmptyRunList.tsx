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

export function EmptyRunList({ filter, squadId }: { filter: RunFilter; squadId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: squads } = useSquads();
  if (!squadId && squads?.length === 0) {
    return <NoSquadState />;
  }

  // New Run, above the list, is the screen's primary button.
  const action: ButtonProps = {
    label: t('runs.empty.scheduleRun'),
    variant: 'secondary',
    onPress: () => navigation.navigate('RunEditor', { squadId }),
  };
  return (
    <StateView
      icon={ICON_BY_FILTER[filter]}
      title={t(`runs.empty.${filter}.title`)}
      message={t(`runs.empty.${filter}.message`)}
      action={filter === 'overdue' ? undefined : action}
    />
  );
}
