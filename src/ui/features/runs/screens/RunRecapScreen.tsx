import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRun, useRunRecap } from '@data/runs/queries';
import {
  Button,
  getVisibleData,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
} from '@ui/shared/components';
import { mdiExportVariant } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { RecapList } from '../components/RecapList';
import { RecapShareSheet } from '../components/RecapShareSheet';

export function RunRecapScreen({ route }: ScreenProps<'RunRecap'>): ReactNode {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  const runQuery = useRun(route.params.runId);
  const recapQuery = useRunRecap(route.params.runId);
  const run = getVisibleData(runQuery);
  const recap = getVisibleData(recapQuery);
  const header = <ScreenHeader title={t('runs.recap.title')} />;

  if (!run || !recap) {
    return (
      <Screen header={header} offlineMessage={null}>
        <ScrollContent>
          <QueryFallback
            query={run ? recapQuery : runQuery}
            goneTitle={t('runs.goneTitle')}
            skeleton={<Skeleton cardHeights={[171, 90]} rowCount={5} />}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const shareButton = (
    <Button label={t('runs.recap.share')} icon={mdiExportVariant} onPress={() => setIsSharing(true)} />
  );
  return (
    <Screen header={header} footer={recap.games.length > 0 && shareButton}>
      <RecapList run={run} recap={recap} recapQuery={recapQuery} />
      {isSharing && <RecapShareSheet run={run} recap={recap} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
