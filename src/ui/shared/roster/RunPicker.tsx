import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentRuns } from '@data/draft/queries';
import { listAttachableRuns } from '@domain/draft/preselection';
import type { Game } from '@domain/generated/api';
import { SportTile } from '../components';
import { mdiCalendarBlankOutline } from '../generated/icons';
import { formatRelativeStart } from '../runs/runLabels';
import { OptionPicker } from './OptionPicker';

const MAX_OPTION_COUNT = 6;

interface RunPickerProps extends Pick<Game, 'squadId' | 'runId'> {
  /** The start of the game. The squad's runs nearest to it are offered. */
  date: Date | string;
  onChange: (runId: string | null) => void;
}

export function RunPicker({ squadId, runId, date, onChange }: RunPickerProps): ReactNode {
  const { t } = useTranslation();
  const runs = useRecentRuns();
  const selectedRun = runs.find(run => run.id === runId);
  const nearestRuns = listAttachableRuns(runs, squadId, new Date(date))
    .slice(0, MAX_OPTION_COUNT)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  return (
    <OptionPicker
      icon={mdiCalendarBlankOutline}
      label={t('startGame.run.label')}
      selectedId={runId}
      selectedTitle={selectedRun ? formatRelativeStart(selectedRun) : t('startGame.run.unlisted')}
      noneTitle={t('startGame.run.none')}
      options={nearestRuns.map(run => ({
        id: run.id,
        title: formatRelativeStart(run),
        subtitle: run.locationText,
        leading: <SportTile sport={run.sport} />,
      }))}
      emptyMessage={t('startGame.run.empty')}
      onSelect={onChange}
    />
  );
}
