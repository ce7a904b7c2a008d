import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelRun } from '@data/runs/mutations';
import { useSession } from '@data/session/contexts';
import type { Run, RunScope } from '@domain/generated/api';
import { Chip, ConfirmationSheet } from '@ui/shared/components';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { ChipField } from './ChipField';

const SCOPES: RunScope[] = ['single', 'following'];

interface CancellationSheetProps {
  run: Run;
  onClose: () => void;
}

export function CancelRunSheet({ run, onClose }: CancellationSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [selectedScope, setSelectedScope] = useState<RunScope>('single');

  async function confirmCancellation(): Promise<void> {
    await cancelRun(session, run.id, selectedScope);
    showSuccessToast(t('runs.cancellation.saved'));
  }

  return (
    <ConfirmationSheet
      title={t('runs.cancellation.title')}
      message={t('runs.cancellation.message')}
      confirmLabel={t('runs.cancellation.action')}
      cancelLabel={t('runs.cancellation.keep')}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      {run.repeatsWeekly && (
        <ChipField label={t('runs.cancellation.scope')} hint={t(`runs.cancellation.${selectedScope}`)}>
          {SCOPES.map(scope => (
            <Chip
              key={scope}
              label={t(`runs.scopes.${scope}`)}
              isSelected={scope === selectedScope}
              onPress={() => setSelectedScope(scope)}
            />
          ))}
        </ChipField>
      )}
    </ConfirmationSheet>
  );
}

/** For a weekly run that was cancelled on its own, whose series continues. */
export function StopSeriesSheet({ run, onClose }: CancellationSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

  async function stopSeries(): Promise<void> {
    await cancelRun(session, run.id, 'following');
    showSuccessToast(t('runs.stopSeries.saved'));
  }

  return (
    <ConfirmationSheet
      title={t('runs.stopSeries.title')}
      message={t('runs.stopSeries.message')}
      confirmLabel={t('runs.stopSeries.confirm')}
      onConfirm={stopSeries}
      onClose={onClose}
    />
  );
}
