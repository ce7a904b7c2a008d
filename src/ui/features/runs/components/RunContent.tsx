import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGames } from '@data/games/queries';
import type { Run } from '@domain/generated/api';
import { findCoordinates } from '@domain/runs/coordinates';
import { canStartGameEarly, isOverdue } from '@domain/runs/timing';
import { Card, Column, QueryList, Tabs, Text, type QueryState } from '@ui/shared/components';
import { listAttendeeItems, listAttendeeTabs, type AttendeeGroup } from '../attendees';
import { AttendeeRow } from './AttendeeRow';
import { LocationCard } from './LocationCard';
import { OverdueActions } from './OverdueActions';
import { RunGames } from './RunGames';
import { RunHero } from './RunHero';
import { StartGameButton } from './StartGameButton';

interface RunContentProps {
  run: Run;
  runQuery: QueryState<Run>;
  now: Date;
}

function OverdueCard({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Text role="heading" variant="sectionTitle">
          {t('runs.overdue.title')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('runs.overdue.message')}
        </Text>
      </Column>
      <OverdueActions run={run} />
    </Card>
  );
}

/** The RSVP list of a run, under everything else about it. */
export function RunContent({ run, runQuery, now }: RunContentProps): ReactNode {
  const [selectedGroup, setSelectedGroup] = useState<AttendeeGroup>('going');
  const gamesQuery = useGames({ runId: run.id });
  return (
    <QueryList
      query={{ ...runQuery, data: listAttendeeItems(run, selectedGroup) }}
      otherQueries={[gamesQuery]}
      getKey={item => (item.type === 'member' ? item.user.id : item.type)}
      getItemType={item => item.type}
      renderItem={item => <AttendeeRow item={item} run={run} />}
      emptyState={null}
      header={
        <>
          <RunHero run={run} now={now} />
          {run.canManage && isOverdue(run, now) && <OverdueCard run={run} />}
          <RunGames run={run} query={gamesQuery} />
          <LocationCard run={run} pin={findCoordinates(run)} />
          {canStartGameEarly(run, now) && <StartGameButton run={run} variant="secondary" />}
          <Tabs tabs={listAttendeeTabs(run)} selectedKey={selectedGroup} onSelect={setSelectedGroup} isInsideGutter />
        </>
      }
    />
  );
}
