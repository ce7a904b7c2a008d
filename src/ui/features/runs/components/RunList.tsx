import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRuns } from '@data/runs/queries';
import type { RunFilter, RunSummary } from '@domain/generated/api';
import { matchesRunFilter } from '@domain/runs/timing';
import { groupRunsByWeek } from '@domain/runs/weeks';
import { getSportConfig } from '@domain/sports';
import { QueryList, Skeleton, Text } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { Refetchable } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';
import { formatWeek } from '../runText';
import { EmptyRunList } from './EmptyRunList';
import { OverdueActions } from './OverdueActions';
import { RunCard } from './RunCard';

const SKELETON_CARD_HEIGHTS = [103, 103, 103, 103];

type ListItem = { type: 'week'; key: string; weekStart: Date } | { type: 'run'; key: string; run: RunSummary };

interface RunListProps {
  filter: RunFilter;
  onSelectFilter: (filter: RunFilter) => void;
  squadId?: string;
  /** Pull to refresh also refetches these. */
  otherQueries?: Refetchable[];
}

function buildListItems(runs: RunSummary[]): ListItem[] {
  return groupRunsByWeek(runs).flatMap<ListItem>(section => [
    { type: 'week', key: section.weekStart.toISOString(), weekStart: section.weekStart },
    ...section.runs.map<ListItem>(run => ({ type: 'run', key: run.id, run })),
  ]);
}

/** Run cards in week sections. */
export function RunList({ filter, onSelectFilter, squadId, otherQueries }: RunListProps): ReactNode {
  const now = useCurrentTime();
  const query = useRuns({ filter, squadId });
  const runs = query.data?.filter(run => matchesRunFilter(run, filter, now));

  function renderItem(item: ListItem): ReactElement {
    if (item.type === 'week') {
      return (
        <Text role="heading" variant="sectionTitle" style={styles.weekTitle}>
          {formatWeek(item.weekStart, now)}
        </Text>
      );
    }
    const { run } = item;
    return (
      <RunCard run={run} title={squadId ? getSportConfig(run.sport).label : run.squadName} now={now}>
        {/* The key keeps a pending action with its run when the list recycles the card. */}
        {filter === 'overdue' && <OverdueActions key={run.id} run={run} />}
      </RunCard>
    );
  }

  return (
    <QueryList
      key={filter}
      query={{ ...query, data: runs && buildListItems(runs) }}
      otherQueries={otherQueries}
      layout="plain"
      getKey={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      skeleton={<Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />}
      emptyState={<EmptyRunList filter={filter} onSelectFilter={onSelectFilter} squadId={squadId} />}
    />
  );
}

const styles = StyleSheet.create({ weekTitle: { paddingTop: spacing.xs, paddingBottom: spacing.md } });
