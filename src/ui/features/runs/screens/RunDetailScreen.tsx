import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRejection } from '@data/api/errors';
import { useListedRun, useRun } from '@data/runs/queries';
import type { Run, RunSummary } from '@domain/generated/api';
import { isActive, isRsvpOpen, isUpcoming } from '@domain/runs/timing';
import { getVisibleData, QueryFallback, Screen, ScreenHeader, ScrollContent, Skeleton } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { LocationCard } from '../components/LocationCard';
import { RsvpBar } from '../components/RsvpBar';
import { RunActions } from '../components/RunActions';
import { RunContent } from '../components/RunContent';
import { RunHero } from '../components/RunHero';
import { StartGameButton } from '../components/StartGameButton';

function renderFooter(run: Run | undefined, summary: RunSummary, now: Date): ReactNode {
  if (isRsvpOpen(summary, now)) {
    return run && <RsvpBar run={run} />;
  }
  return isActive(summary) && isUpcoming(summary, now) && <StartGameButton run={summary} />;
}

export function RunDetailScreen({ route }: ScreenProps<'RunDetail'>): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const runQuery = useRun(route.params.runId);
  const listedRun = useListedRun(route.params.runId);
  const run = getVisibleData(runQuery);
  const summary = isRejection(runQuery.error) ? undefined : (run ?? listedRun);

  return (
    <Screen
      header={<ScreenHeader title={t('runs.detail.title')} actions={run && <RunActions run={run} now={now} />} />}
      footer={summary && renderFooter(run, summary, now)}
    >
      {run ? (
        <RunContent run={run} runQuery={runQuery} now={now} />
      ) : (
        <ScrollContent>
          {summary && <RunHero run={summary} now={now} />}
          {summary && <LocationCard run={summary} pin={null} />}
          <QueryFallback
            query={runQuery}
            goneTitle={t('runs.goneTitle')}
            isCompact={summary !== undefined}
            skeleton={<Skeleton cardHeights={summary ? [44] : [111, 198, 44]} rowCount={4} />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
