import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { RunFilter } from '@domain/generated/api';
import { Chip, Row } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { NewRunButton } from '../components/NewRunButton';
import { RunList } from '../components/RunList';

const FILTERS = ['upcoming', 'past'] as const;

export function SquadRunsTab({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<RunFilter>('upcoming');
  return (
    <>
      <Row wrap gap="xs" justify="space-between" style={styles.toolbar}>
        <Row gap="sm">
          {FILTERS.map(filter => (
            <Chip
              key={filter}
              label={t(`runs.filters.${filter}`)}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </Row>
        <NewRunButton squadId={squadId} />
      </Row>
      <RunList filter={selectedFilter} onSelectFilter={setSelectedFilter} squadId={squadId} />
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md } });
