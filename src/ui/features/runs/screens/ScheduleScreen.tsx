import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useRuns } from '@data/runs/queries';
import { useSquads } from '@data/squads/queries';
import type { RunFilter } from '@domain/generated/api';
import { Badge, Chip, ChipRow, Screen, TabHeader } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { NewRunButton } from '../components/NewRunButton';
import { RunList } from '../components/RunList';
import { useOverdueCountText } from '../hooks/useOverdueCountText';

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<RunFilter>('upcoming');
  const squadsQuery = useSquads();
  const overdueQuery = useRuns({ filter: 'overdue' });
  const overdueCountText = useOverdueCountText();

  const hasNoSquad = squadsQuery.data?.length === 0;
  const isOverdueSelected = selectedFilter === 'overdue';

  function renderFilterChip(filter: RunFilter): ReactNode {
    return (
      <Chip
        label={t(`runs.filters.${filter}`)}
        isSelected={filter === selectedFilter}
        onPress={() => setSelectedFilter(filter)}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.Schedule')} actions={!hasNoSquad && <NewRunButton />} />}>
      {!hasNoSquad && (
        <View style={styles.filters}>
          <ChipRow>
            {renderFilterChip('upcoming')}
            {renderFilterChip('mine')}
            {(overdueCountText !== null || isOverdueSelected) && (
              <Chip
                label={t('runs.filters.overdue')}
                accessibilityLabel={`${t('runs.filters.overdue')}, ${overdueCountText ?? 0}`}
                isSelected={isOverdueSelected}
                trailing={
                  overdueCountText !== null && (
                    <Badge label={overdueCountText} color={isOverdueSelected ? 'onPrimary' : 'danger'} />
                  )
                }
                onPress={() => setSelectedFilter('overdue')}
              />
            )}
            {renderFilterChip('past')}
          </ChipRow>
        </View>
      )}
      <RunList filter={selectedFilter} onSelectFilter={setSelectedFilter} otherQueries={[overdueQuery, squadsQuery]} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs } });
